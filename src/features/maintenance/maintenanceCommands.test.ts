import { buildItem } from '../../../test/builders/buildItem';
import { buildServiceRecord, buildTask, buildTaskSpare } from '../../../test/builders/buildTask';
import { buildMeterReading, buildVehicle } from '../../../test/builders/buildVehicle';
import { createTestStore } from '../../../test/support/createTestStore';
import { deleteItem, stepItemQuantity } from '../inventory/inventoryCommands';
import { selectItemById } from '../inventory/inventorySelectors';
import {
  addMeterReading,
  correctMeterReading,
  deleteVehicle,
  updateVehicle,
} from '../vehicles/vehiclesCommands';
import { completeTask, deleteRecord, undoCompletion, updateRecord, updateTask } from './maintenanceCommands';
import { selectSpareTaskCount, selectTaskSummaries, selectTaskSummary } from './maintenanceSelectors';
import { selectCurrentMeter } from './meterSelectors';
import { selectServiceHistory, selectTaskRecords } from './taskSelectors';

const TASK_ID = 'task-Oil change';
const VEHICLE_ID = 'vehicle-Truck';
const ITEM_ID = 'item-Oil filter';

/** A truck at 43,000 mi whose oil change is due at 48,000 mi and uses 2 filters. */
async function createTruckStore({ stock = 1, ...dataset } = {}) {
  const { store } = await createTestStore({
    items: [buildItem({ name: 'Oil filter', quantity: stock })],
    vehicles: [buildVehicle()],
    meterReadings: [buildMeterReading({ value: 43_000 })],
    maintenanceTasks: [
      buildTask({ vehicleId: VEHICLE_ID, intervalDays: 180, meterInterval: 5000, initialOdometer: 43_000 }),
    ],
    taskSpares: [buildTaskSpare({ quantity: 2 })],
    ...dataset,
  });
  return store;
}

function completeOilChange(store, fields = {}) {
  const values = {
    doneAt: '2027-05-14',
    odometer: null,
    odometerUnit: 'mi',
    cost: null,
    note: null,
    ...fields,
  };
  return store.dispatch(completeTask({ taskId: TASK_ID, values }));
}

const getStock = (store) => selectItemById(store.getState(), ITEM_ID).quantity;
const getMeter = (store) => selectCurrentMeter(store.getState(), VEHICLE_ID).value;
const getSummary = (store) => selectTaskSummary(store.getState(), TASK_ID);

describe('spares', () => {
  test.each([
    [5, 3],
    [1, 0],
    [0, 0],
    [2.3, 0.3],
  ])('a completion that requires 2 takes a stock of %d to %d', async (stock, expectedStock) => {
    const store = await createTruckStore({ stock });

    await completeOilChange(store);

    expect(getStock(store)).toBe(expectedStock);
  });

  test('Undo restores the deducted quantity after later changes', async () => {
    const store = await createTruckStore({ stock: 1 });
    const { result } = await completeOilChange(store);
    await store.dispatch(stepItemQuantity({ itemId: ITEM_ID, delta: 1 }));

    await store.dispatch(undoCompletion(result));

    expect(getStock(store)).toBe(2);
  });

  test('a failed completion deducts nothing', async () => {
    const store = await createTruckStore({ stock: 5 });

    const outcome = await completeOilChange(store, { doneAt: '2027-02-31' });

    expect([outcome.isCommitted, getStock(store)]).toEqual([false, 5]);
  });

  test('deleting an item removes it from the spares of its tasks', async () => {
    const store = await createTruckStore();
    expect(selectSpareTaskCount(store.getState(), ITEM_ID)).toBe(1);

    await store.dispatch(deleteItem(ITEM_ID));

    expect(selectSpareTaskCount(store.getState(), ITEM_ID)).toBe(0);
  });
});

describe('meter', () => {
  test.each([
    ['a higher reading raises the meter', { odometer: 48_001 }, 48_001],
    ['a backdated record never lowers the meter', { doneAt: '2027-01-10', odometer: 39_000 }, 43_000],
  ])('%s', async (_title, fields, expectedMeter) => {
    const store = await createTruckStore();

    await completeOilChange(store, fields);

    expect(getMeter(store)).toBe(expectedMeter);
  });

  test.each([
    ['an added reading', null, { initialOdometer: 3000 }, 3000],
    ['the reading of a later completion', 0, { initialOdometer: 3000, initialDoneAt: '2027-05-14' }, 3000],
    ['a corrected reading', 50_000, { initialOdometer: 5000 }, 8000],
  ])(
    'after a 3,000 mi increment, %s as initialOdometer sets the meter',
    async (_description, initialOdometer, changes, expectedMeter) => {
      const task = buildTask({ vehicleId: VEHICLE_ID, initialOdometer });
      const meterReadings = [buildMeterReading({ kind: 'increment', value: 3000 })];
      const store = await createTruckStore({ maintenanceTasks: [task], meterReadings });

      await store.dispatch(updateTask({ taskId: TASK_ID, values: { ...task, ...changes }, spares: [] }));

      expect(getMeter(store)).toBe(expectedMeter);
    },
  );

  test('Undo removes the record and its reading', async () => {
    const store = await createTruckStore();
    const { result } = await completeOilChange(store, { odometer: 48_001 });

    await store.dispatch(undoCompletion(result));

    expect([selectTaskRecords(store.getState(), TASK_ID), getMeter(store)]).toEqual([[], 43_000]);
  });

  test('correcting a mistyped record corrects the meter and the next due reading', async () => {
    const store = await createTruckStore();
    const { result } = await completeOilChange(store, { odometer: 480_010 });

    await store.dispatch(updateRecord({ recordId: result.recordId, values: { odometer: 48_001 } }));

    expect([getMeter(store), getSummary(store).meter.dueReading]).toEqual([48_001, 53_001]);
  });

  test('correcting a mistyped increment corrects the status after later increments', async () => {
    const mistypedIncrement = buildMeterReading({ kind: 'increment', value: 6000, date: '2027-05-02' });
    const store = await createTruckStore({ meterReadings: [buildMeterReading(), mistypedIncrement] });
    await store.dispatch(
      addMeterReading({ vehicleId: VEHICLE_ID, kind: 'increment', value: 100, unit: 'mi' }),
    );
    expect(getSummary(store).status).toBe('overdue');

    await store.dispatch(
      correctMeterReading({ readingId: mistypedIncrement.id, meterValue: { value: 600, unit: 'mi' } }),
    );

    expect([getMeter(store), getSummary(store).status]).toEqual([43_700, 'onTrack']);
  });
});

test('deleting the newest record recomputes lastDoneAt from the remaining ones', async () => {
  const serviceRecords = [
    buildServiceRecord({ doneAt: '2027-03-01' }),
    buildServiceRecord({ doneAt: '2027-05-01' }),
  ];
  const store = await createTruckStore({ serviceRecords });

  await store.dispatch(deleteRecord('record-2027-05-01'));

  expect(getSummary(store).lastDoneAt).toBe('2027-03-01');
});

test('archiving a vehicle hides its tasks and keeps its history', async () => {
  const store = await createTruckStore({ serviceRecords: [buildServiceRecord()] });

  await store.dispatch(updateVehicle({ vehicleId: VEHICLE_ID, changes: { isArchived: true } }));

  expect(selectTaskSummaries(store.getState())).toEqual([]);
  expect(selectServiceHistory(store.getState(), VEHICLE_ID)).toHaveLength(1);
});

test('deleting a vehicle deletes its tasks and records', async () => {
  const store = await createTruckStore({ serviceRecords: [buildServiceRecord()] });

  await store.dispatch(deleteVehicle(VEHICLE_ID));

  expect([getSummary(store), selectTaskRecords(store.getState(), TASK_ID)]).toEqual([undefined, []]);
});
