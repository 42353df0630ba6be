import { buildLoad, buildSolarDataset } from '../../../test/builders/buildSolarSetup';
import { createTestStore, startStore } from '../../../test/support/createTestStore';
import { requestPosition } from '../../store/position';
import {
  addLoad,
  deleteProfile,
  loadProfile,
  saveProfile,
  updateLoad,
  updateSolarInputs,
} from './solarCommands';
import {
  selectActiveProfile,
  selectForecastLatitude,
  selectHasSolarInputs,
  selectHasUnsavedInputs,
  selectSavedSetups,
  selectSolarSetup,
} from './solarSelectors';

async function createStoreWithProfile() {
  const { store } = await createTestStore(buildSolarDataset());
  await store.dispatch(saveProfile({ name: 'Summer' }));
  return { store, profileId: selectActiveProfile(store.getState()).id };
}

test('a fresh install has no solar inputs', async () => {
  const { store } = await createTestStore();

  expect(selectHasSolarInputs(store.getState())).toBe(false);
});

test('unsaved inputs and loads survive a restart', async () => {
  const { store, dependencies } = await createTestStore();
  await store.dispatch(addLoad(buildLoad({ name: 'Fan' })));
  await store.dispatch(updateSolarInputs({ panelW: 250 }));

  const restartedStore = await startStore(dependencies);

  expect(selectSolarSetup(restartedStore.getState())).toMatchObject({
    inputs: { panelW: 250 },
    loads: [{ name: 'Fan' }],
  });
});

test('loading a profile restores its inputs and loads', async () => {
  const { store, profileId } = await createStoreWithProfile();
  await store.dispatch(updateSolarInputs({ panelW: 250 }));
  await store.dispatch(addLoad(buildLoad({ name: 'Fan' })));

  await store.dispatch(loadProfile(profileId));

  expect(selectSolarSetup(store.getState())).toMatchObject({
    inputs: { panelW: 100 },
    loads: [{ name: 'Fridge' }],
  });
});

test('saving over a profile replaces its loads', async () => {
  const { store, profileId } = await createStoreWithProfile();
  await store.dispatch(updateLoad({ loadId: 'load-Fridge', changes: { watts: 70 } }));

  await store.dispatch(saveProfile({ name: 'Summer', replacedProfileId: profileId }));

  expect(selectSavedSetups(store.getState())).toMatchObject([{ loads: [{ watts: 70 }] }]);
});

test('deleting the active profile keeps the current loads', async () => {
  const { store, profileId } = await createStoreWithProfile();

  await store.dispatch(deleteProfile(profileId));

  expect(selectSolarSetup(store.getState()).loads).toMatchObject([{ name: 'Fridge' }]);
});

test.each([
  ['an input is set to its saved value', () => updateSolarInputs({ panelW: 100 }), false],
  ['the profile is loaded', loadProfile, false],
  ['an input changes', () => updateSolarInputs({ panelW: 101 }), true],
  ['a load is disabled', () => updateLoad({ loadId: 'load-Fridge', changes: { isEnabled: false } }), true],
  ['the profile is deleted', deleteProfile, true],
])('selectHasUnsavedInputs after %s', async (_description, createThunk, expected) => {
  const { store, profileId } = await createStoreWithProfile();

  await store.dispatch(createThunk(profileId));

  expect(selectHasUnsavedInputs(store.getState())).toBe(expected);
});

test.each([
  [null, 37.9],
  [-43.5, -43.5],
])(
  'with a fix at 37.9 and estimateLatitude %p the forecast uses latitude %d',
  async (estimateLatitude, expected) => {
    const { store } = await createTestStore(buildSolarDataset({ estimateLatitude }));

    await store.dispatch(requestPosition());

    expect(selectForecastLatitude(store.getState())).toBe(expected);
  },
);
