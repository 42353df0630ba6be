import { buildItem } from '../../../test/builders/buildItem';
import { buildServiceRecord, buildTask } from '../../../test/builders/buildTask';
import { buildMeterReading, buildVehicle } from '../../../test/builders/buildVehicle';
import { createTestStore } from '../../../test/support/createTestStore';
import { currentDateChanged } from '../../store/sessionSlice';
import { stepItemQuantity } from '../inventory/inventoryCommands';
import { addMeterReading, updateVehicle } from '../vehicles/vehiclesCommands';
import { updateRecord } from './maintenanceCommands';
import { selectOverdueTaskCount, selectTaskSummaries, selectTaskSummary } from './maintenanceSelectors';

const VEHICLE_ID = 'vehicle-Truck';
const TRUCK_DATASET = { vehicles: [buildVehicle()], meterReadings: [buildMeterReading({ value: 43_000 })] };

test('a task that is due on the current date is overdue after midnight', async () => {
  const { store } = await createTestStore({ maintenanceTasks: [buildTask({ initialDoneAt: '2027-04-14' })] });
  expect(selectOverdueTaskCount(store.getState())).toBe(0);

  store.dispatch(currentDateChanged('2027-05-15'));

  expect(selectOverdueTaskCount(store.getState())).toBe(1);
});

test('summaries are sorted by status, then by due date', async () => {
  const metered = { vehicleId: VEHICLE_ID, intervalDays: 365, meterInterval: 1000, initialOdometer: 41_000 };
  const { store } = await createTestStore({
    ...TRUCK_DATASET,
    maintenanceTasks: [
      buildTask({ name: 'Later', initialDoneAt: '2027-05-14' }),
      buildTask({ name: 'Overdue by meter', ...metered }),
      buildTask({ name: 'Soon', initialDoneAt: '2027-04-16' }),
      buildTask({ name: 'Overdue by date', initialDoneAt: '2027-04-01' }),
    ],
  });

  const names = selectTaskSummaries(store.getState()).map(({ task }) => task.name);

  expect(names).toEqual(['Overdue by date', 'Overdue by meter', 'Soon', 'Later']);
});

test('a quantity change does not recompute the summaries', async () => {
  const { store } = await createTestStore({
    items: [buildItem({ id: 'rice' })],
    maintenanceTasks: [buildTask()],
  });
  const summaries = selectTaskSummaries(store.getState());

  await store.dispatch(stepItemQuantity({ itemId: 'rice', delta: 1 }));

  expect(selectTaskSummaries(store.getState())).toBe(summaries);
});

test.each([
  [
    'a record edit',
    updateRecord({ recordId: 'record-2027-05-01', values: { doneAt: '2027-05-02' } }),
    ['Seals'],
  ],
  [
    'a meter reading',
    addMeterReading({ vehicleId: VEHICLE_ID, kind: 'absolute', value: 44_000, unit: 'mi' }),
    ['Oil change'],
  ],
  [
    'a vehicle edit',
    updateVehicle({ vehicleId: VEHICLE_ID, changes: { name: 'Van' } }),
    ['Oil change', 'Seals'],
  ],
])('%s replaces only the summaries that depend on it', async (_description, command, expectedNames) => {
  const maintenanceTasks = [
    buildTask({ name: 'Oil change', vehicleId: VEHICLE_ID, meterInterval: 5000, initialOdometer: 43_000 }),
    buildTask({ name: 'Seals', vehicleId: VEHICLE_ID }),
    buildTask({ name: 'Alarms' }),
  ];
  const serviceRecords = [buildServiceRecord({ taskId: 'task-Seals' })];
  const { store } = await createTestStore({ ...TRUCK_DATASET, maintenanceTasks, serviceRecords });
  const previousSummaries = selectTaskSummaries(store.getState());

  await store.dispatch(command);

  const changedTasks = maintenanceTasks.filter(
    ({ id }) => !previousSummaries.includes(selectTaskSummary(store.getState(), id)),
  );
  expect(changedTasks.map(({ name }) => name)).toEqual(expectedNames);
});
