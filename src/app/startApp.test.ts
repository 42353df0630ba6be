import { buildCampsite } from '../../test/builders/buildCampsite';
import { exportDocument } from '../../test/support/backups';
import { prepareDependencies } from '../../test/support/prepareDependencies';
import { updateCampsite } from '../features/campsites/campsitesCommands';
import { selectCampsites } from '../features/campsites/campsitesSelectors';
import { finishStartup, startApp } from './startApp';

const CAMPSITES = [buildCampsite({ name: 'Calf Creek' }), buildCampsite({ name: 'Deer Creek' })];

/** Returns an app that has not dispatched `finishStartup`. */
async function startPartialApp() {
  const dependencies = await prepareDependencies({ campsites: CAMPSITES });
  return { store: await startApp(dependencies), dependencies };
}

test('a selector throws for a table that has not loaded', async () => {
  const { store } = await startPartialApp();

  expect(() => selectCampsites(store.getState())).toThrow('Table campsites is not loaded');
});

test('a backup that is exported before finishStartup holds the remaining tables', async () => {
  const app = await startPartialApp();

  const document = await exportDocument(app);

  expect(JSON.stringify(document)).toContain('Deer Creek');
});

test('a table that a command writes before finishStartup loads with all its rows', async () => {
  const { store } = await startPartialApp();

  await store.dispatch(updateCampsite({ campsiteId: CAMPSITES[0].id, changes: { name: 'Sand Creek' } }));
  await store.dispatch(finishStartup());

  expect(selectCampsites(store.getState()).map(({ name }) => name)).toEqual(['Sand Creek', 'Deer Creek']);
});

test('finishStartup closes the connection when a table fails to load', async () => {
  const { store, dependencies } = await startPartialApp();
  dependencies.databaseFile.beforeExecute = () => Promise.reject(new Error('SQLITE_CORRUPT'));

  await expect(store.dispatch(finishStartup())).rejects.toThrow('SQLITE_CORRUPT');

  expect(dependencies.databaseFile.openConnectionCount).toBe(0);
});
