import type { DatasetSource } from './dataset';

export const inventoryDatasetSource: DatasetSource = {
  createSample: () => ({}),
  createGenerated: () => ({}),
  createExtreme: () => ({}),
};
