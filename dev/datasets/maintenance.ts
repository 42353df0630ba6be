import type { DatasetSource } from './dataset';

export const maintenanceDatasetSource: DatasetSource = {
  createSample: () => ({}),
  createGenerated: () => ({}),
  createExtreme: () => ({}),
};
