import type { DatasetSource } from './dataset';

export const tripCheckDatasetSource: DatasetSource = {
  createSample: () => ({}),
  createGenerated: () => ({}),
  createExtreme: () => ({}),
};
