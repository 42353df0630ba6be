import { buildCampsite } from '../../../test/builders/buildCampsite';
import { buildItem } from '../../../test/builders/buildItem';
import { buildSolarDataset } from '../../../test/builders/buildSolarSetup';
import { createTripStore, getFindings, getSectionStatuses } from '../../../test/support/tripStore';
import { stepItemQuantity } from '../inventory/inventoryCommands';
import { selectPowerResult, selectTripFindingCount } from './tripCheckSelectors';

test.each([
  [2, 0],
  [3, 1],
])(
  'a battery that depletes on night 3 gives a trip of %d nights %d findings',
  async (nightCount, expectedCount) => {
    const store = await createTripStore(buildSolarDataset(), { nightCount });

    expect(selectTripFindingCount(store.getState())).toBe(expectedCount);
  },
);

test.each([
  ['typed hours in northern summer', { sunHours: 4 }, 55, []],
  ['typed hours in southern winter', { sunHours: 4 }, -55, [{ estimatedSunHours: 0.8 }]],
  ['typed hours below the estimate', { sunHours: 0.5 }, 55, [{ estimatedSunHours: null }]],
  ['a lower estimate for another campsite', { sunHours: 0.5, isSunHoursEstimated: true }, 55, []],
])('uses the sun at the destination with %s', async (_description, inputs, lat, expectedFindings) => {
  const dataset = {
    ...buildSolarDataset({ panelW: 200, ...inputs }),
    campsites: [buildCampsite({ id: 'campsite', lat })],
  };

  const store = await createTripStore(dataset, { campsiteId: 'campsite' });

  expect(getFindings(store)).toMatchObject(expectedFindings);
});

test('the forecast follows the season during a long trip', async () => {
  const dataset = {
    ...buildSolarDataset({ panelW: 200 }),
    campsites: [buildCampsite({ id: 'campsite', lat: 55 })],
  };

  const store = await createTripStore(dataset, { campsiteId: 'campsite', nightCount: 180 });

  expect(getFindings(store)[0].depletion.dayIndex).toBeGreaterThan(100);
});

test('the battery is not forecast on shore power', async () => {
  const store = await createTripStore(buildSolarDataset(), { hasShorePower: true });

  expect(getSectionStatuses(store).at(-1)).toBe('shorePower');
});

test('the battery is not forecast again after a quantity change', async () => {
  const store = await createTripStore({ ...buildSolarDataset(), items: [buildItem({ id: 'rice' })] });
  const previousResult = selectPowerResult(store.getState());

  await store.dispatch(stepItemQuantity({ itemId: 'rice', delta: -1 }));

  expect(selectPowerResult(store.getState())).toBe(previousResult);
});
