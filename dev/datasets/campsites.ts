import type { DatasetSource } from './dataset';

export const campsitesDatasetSource: DatasetSource = {
  createSample: () => ({}),
  createGenerated: () => ({}),
  createExtreme: () => ({}),
};
