import { finishStartup, startApp } from '../../src/app/startApp';
import { prepareDependencies } from './prepareDependencies';

/** Starts the real store on the database of `dependencies`, with every table loaded. */
export async function startStore(dependencies) {
  const store = await startApp(dependencies);
  await store.dispatch(finishStartup());
  return store;
}

/** Starts the real store on real SQLite, without screens. */
export async function createTestStore(dataset = {}, configure = undefined) {
  const dependencies = await prepareDependencies(dataset, configure);
  return { store: await startStore(dependencies), dependencies };
}
