import type { LocalDate } from '../../src/lib/localDate';
import { campsitesDatasetSource } from './campsites';
import { checklistsDatasetSource } from './checklists';
import type { Dataset, DatasetSource } from './dataset';
import { inventoryDatasetSource } from './inventory';
import { maintenanceDatasetSource } from './maintenance';
import { solarDatasetSource } from './solar';
import { tripCheckDatasetSource } from './tripCheck';

export const DATASET_NAMES = ['empty', 'sample', 'usual', 'large', 'extreme'] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

const SOURCES = [
  inventoryDatasetSource,
  maintenanceDatasetSource,
  campsitesDatasetSource,
  solarDatasetSource,
  checklistsDatasetSource,
  tripCheckDatasetSource,
];

function createFeatureRows(source: DatasetSource, name: DatasetName, currentDate: LocalDate): Dataset {
  switch (name) {
    case 'empty':
      return {};
    case 'sample':
      return source.createSample(currentDate);
    case 'usual':
      return source.createGenerated(currentDate, 1);
    case 'large':
      return source.createGenerated(currentDate, 10);
    case 'extreme':
      return source.createExtreme(currentDate);
  }
}

export function createDataset(name: DatasetName, currentDate: LocalDate): Dataset {
  return Object.assign({}, ...SOURCES.map((source) => createFeatureRows(source, name, currentDate)));
}
