import { buildCampsite } from '../../../test/builders/buildCampsite';
import { buildItem } from '../../../test/builders/buildItem';
import { buildSolarDataset } from '../../../test/builders/buildSolarSetup';
import { buildTask, buildTaskSpare } from '../../../test/builders/buildTask';
import { buildTrip } from '../../../test/builders/buildTrip';
import { buildMeterReading, buildVehicle } from '../../../test/builders/buildVehicle';
import { createTestStore } from '../../../test/support/createTestStore';
import { currentDateChanged } from '../../store/sessionSlice';
import { stepItemQuantity } from '../inventory/inventoryCommands';
import { getFindingKeys } from './finding';
import { dismissFindings, saveTrip } from './tripCheckCommands';
import {
  selectCurrentTrip,
  selectPowerResult,
  selectTripFindingCount,
  selectTripReport,
} from './tripCheckSelectors';

// The current date is 2027-05-14, and the default trip runs from 2027-05-20 to 2027-05-24.
async function createTripStore(dataset, tripOverrides = {}) {
  const { store } = await createTestStore({ ...dataset, trip: [buildTrip(tripOverrides)] });
  return store;
}

function getFindings(store) {
  return selectTripReport(store.getState()).entries.flatMap((entry) => entry.finding ?? []);
}

function getSectionStatuses(store) {
  return selectTripReport(store.getState()).entries.flatMap((entry) => entry.status ?? []);
}

/** The task is due 30 days after `initialDoneAt`: on 2027-05-22 by default. */
function buildDueTask(overrides = {}) {
  return buildTask({ intervalDays: 30, initialDoneAt: '2027-04-22', ...overrides });
}

describe('service', () => {
  test.each([
    ['before the current date', '2027-04-13', ['overdue']],
    ['before the departure', '2027-04-19', ['date']],
    ['the day before the return', '2027-04-23', ['date']],
    ['on the return date', '2027-04-24', []],
  ])('reports a task that is due %s', async (_description, initialDoneAt, expectedReasons) => {
    const store = await createTripStore({ maintenanceTasks: [buildDueTask({ initialDoneAt })] });

    expect(getFindings(store).map((finding) => finding.reason)).toEqual(expectedReasons);
  });

  test.each([
    [601, 'mi', ['distance']],
    [599, 'mi', []],
    [970, 'km', ['distance']],
    [960, 'km', []],
    [null, 'mi', []],
  ])(
    'with 600 mi remaining, a trip of %p %s gives the reasons %j',
    async (distance, distanceUnit, expectedReasons) => {
      const dataset = {
        vehicles: [buildVehicle()],
        meterReadings: [buildMeterReading({ value: 44_400 })],
        maintenanceTasks: [
          buildDueTask({
            vehicleId: 'vehicle-Truck',
            intervalDays: 365,
            meterInterval: 5000,
            initialOdometer: 40_000,
          }),
        ],
      };

      const store = await createTripStore(dataset, { distance, distanceUnit });

      expect(getFindings(store).map((finding) => finding.reason)).toEqual(expectedReasons);
    },
  );

  test('reports a spare that covers only one of two due tasks', async () => {
    const store = await createTripStore({
      items: [buildItem({ name: 'Oil filter', quantity: 1 })],
      maintenanceTasks: [buildDueTask({ name: 'A' }), buildDueTask({ name: 'B' })],
      taskSpares: [buildTaskSpare({ taskId: 'task-A' }), buildTaskSpare({ taskId: 'task-B' })],
    });

    expect(getFindings(store)).toMatchObject([
      { type: 'task', missingSpares: [] },
      { type: 'task', missingSpares: [{ missingQuantity: 1 }] },
      { type: 'spare', taskName: 'B', missingQuantity: 1 },
    ]);
  });
});

describe('supplies', () => {
  test.each([
    ['low', { quantity: 0 }, ['restock']],
    ['expired', { expiry: '2027-05-13' }, ['restock']],
    ['expiring the day before the return', { expiry: '2027-05-23' }, ['expiry']],
    ['low and expiring', { quantity: 0, expiry: '2027-05-23' }, ['restock']],
    ['expiring on the return date', { expiry: '2027-05-24' }, []],
  ])('reports an item that is %s', async (_description, overrides, expectedTypes) => {
    const store = await createTripStore({ items: [buildItem(overrides)] });

    expect(getFindings(store).map((finding) => finding.type)).toEqual(expectedTypes);
  });
});

describe('power', () => {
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
    ['a lower estimate for another site', { sunHours: 0.5, isSunHoursEstimated: true }, 55, []],
  ])('uses the sun at the destination with %s', async (_description, inputs, lat, expectedFindings) => {
    const dataset = {
      ...buildSolarDataset({ panelW: 200, ...inputs }),
      campsites: [buildCampsite({ id: 'site', lat })],
    };

    const store = await createTripStore(dataset, { campsiteId: 'site' });

    expect(getFindings(store)).toMatchObject(expectedFindings);
  });

  test('follows the season during a long trip', async () => {
    const dataset = {
      ...buildSolarDataset({ panelW: 200 }),
      campsites: [buildCampsite({ id: 'site', lat: 55 })],
    };

    const store = await createTripStore(dataset, { campsiteId: 'site', nightCount: 180 });

    expect(getFindings(store)[0].depletion.dayIndex).toBeGreaterThan(100);
  });

  test('is not forecast on shore power', async () => {
    const store = await createTripStore(buildSolarDataset(), { hasShorePower: true });

    expect(getSectionStatuses(store).at(-1)).toBe('shorePower');
  });

  test('is not forecast again after a quantity change', async () => {
    const store = await createTripStore({ ...buildSolarDataset(), items: [buildItem({ id: 'rice' })] });
    const previousResult = selectPowerResult(store.getState());

    await store.dispatch(stepItemQuantity({ itemId: 'rice', delta: -1 }));

    expect(selectPowerResult(store.getState())).toBe(previousResult);
  });
});

test('each report entry has a unique list key', async () => {
  const store = await createTripStore(buildSolarDataset());

  const keys = selectTripReport(store.getState()).entries.map((entry) => entry.key);

  expect(new Set(keys).size).toBe(keys.length);
});

test('a section without data has the status noData', async () => {
  expect(getSectionStatuses(await createTripStore({}))).toEqual(['noData', 'noData', 'noData']);
});

test.each([
  ['2027-05-24', true],
  ['2027-05-25', false],
])('on %s the presence of a trip that returns on 2027-05-24 is %p', async (currentDate, expected) => {
  const store = await createTripStore({});

  store.dispatch(currentDateChanged(currentDate));

  expect(selectCurrentTrip(store.getState()) !== undefined).toBe(expected);
});

describe('dismissals', () => {
  const dismissedPowerDataset = {
    ...buildSolarDataset(),
    tripDismissals: [{ id: 'dismissal', findingKey: 'power' }],
  };

  test('an item that becomes low after the restock row was dismissed is reported alone', async () => {
    const store = await createTripStore({
      items: [buildItem({ name: 'Rice', quantity: 0 }), buildItem({ name: 'Tea', quantity: 1 })],
    });
    await store.dispatch(dismissFindings(getFindingKeys(getFindings(store)[0])));

    await store.dispatch(stepItemQuantity({ itemId: 'item-Tea', delta: -1 }));

    expect(getFindings(store)).toMatchObject([{ items: [{ name: 'Tea' }] }]);
  });

  test('an edit of the trip keeps them', async () => {
    const store = await createTripStore(dismissedPowerDataset);

    await store.dispatch(saveTrip(buildTrip({ nightCount: 5 })));

    expect(selectTripFindingCount(store.getState())).toBe(0);
  });

  test('a trip that follows an ended one has none', async () => {
    const store = await createTripStore(dismissedPowerDataset, { departureDate: '2027-04-01' });

    await store.dispatch(saveTrip(buildTrip()));

    expect(selectTripFindingCount(store.getState())).toBe(1);
  });
});
