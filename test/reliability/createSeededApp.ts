import { createTestStore } from '../support/createTestStore';
import { DATASET } from './dataset';

/** Location permission is granted, so that `refreshPosition` stores a fix. */
export function createSeededApp() {
  return createTestStore(DATASET, ({ location }) => {
    location.hasPrompted = true;
  });
}
