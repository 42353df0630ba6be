import type { DatasetSource } from './dataset';

export const solarDatasetSource: DatasetSource = {
  createSample: () => ({}),
  createGenerated: () => ({}),
  createExtreme: () => ({}),
};
