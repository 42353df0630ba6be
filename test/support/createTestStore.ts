import { startApp } from '../../src/app/startApp';
import { prepareDependencies } from './prepareDependencies';

/** Starts the real store on real SQLite, without screens. */
export async function createTestStore(dataset = {}, configure = undefined) {
  const dependencies = await prepareDependencies(dataset, configure);
  return { store: await startApp(dependencies), dependencies };
}
