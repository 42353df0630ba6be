import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../../test/builders/buildItem';
import { buildServiceRecord, buildTask, buildTaskSpare } from '../../../../test/builders/buildTask';
import { buildMeterReading, buildVehicle } from '../../../../test/builders/buildVehicle';
import { fillFields, openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const TRUCK_DATASET = {
  items: [buildItem({ name: 'Oil filter', quantity: 1, binId: 'C2' })],
  vehicles: [buildVehicle()],
  meterReadings: [buildMeterReading({ value: 47_600 })],
};
const OIL_CHANGE = buildTask({
  vehicleId: 'vehicle-Truck',
  meterInterval: 5000,
  initialDoneAt: '2027-05-01',
  initialOdometer: 43_000,
});
const TASK_DATASET = {
  ...TRUCK_DATASET,
  maintenanceTasks: [OIL_CHANGE],
  taskSpares: [buildTaskSpare({ quantity: 2 })],
};

async function openMaintenance(dataset) {
  const { dependencies } = await renderApp(dataset);
  await openTab('Maintenance');
  return dependencies;
}

test('a new task stores its meter interval and spare', async () => {
  await openMaintenance(TRUCK_DATASET);

  await pressButton('Add task');
  await fillFields({ Name: 'Oil change', 'Meter interval': '5,000', 'Starting reading': '43,000' });
  await pressButton('Add spare');
  await pressControl('radio', /^Oil filter/);
  await pressButton('Save');
  await pressButton(/^Oil change.*400 mi left/);

  expect(await screen.findByText('Oil filter: 1 left, bin C2')).toBeOnTheScreen();
});

test('the task detail names the record that the meter interval counts from', async () => {
  await openMaintenance({ ...TASK_DATASET, serviceRecords: [buildServiceRecord({ odometer: 44_000 })] });

  await pressButton(/^Oil change/);

  expect(await screen.findByText('Counting from 44,000 mi, the service on May 1')).toBeOnTheScreen();
});

test('two taps record a completion at the current reading', async () => {
  const { databaseFile } = await openMaintenance(TASK_DATASET);

  await pressButton('Mark Oil change done');
  await pressButton('Mark done');

  expect(await screen.findByText(/Done today/)).toBeOnTheScreen();
  expect(databaseFile.query('SELECT done_at, odometer FROM service_records')).toEqual([
    { done_at: '2027-05-14', odometer: 47_600 },
  ]);
});

test('Undo in the toast restores the status and the stock', async () => {
  const { databaseFile } = await openMaintenance(TASK_DATASET);
  await pressButton('Mark Oil change done');
  await pressButton('Mark done');

  await pressButton('Undo');

  expect(await screen.findByText('400 mi left')).toBeOnTheScreen();
  expect(databaseFile.query('SELECT quantity FROM items')).toEqual([{ quantity: 1 }]);
});

test('the Undo of the previous completion is hidden while the next one commits', async () => {
  const { databaseFile } = await openMaintenance(TASK_DATASET);
  await pressButton('Mark Oil change done');
  await pressButton('Mark done');
  await screen.findByRole('button', { name: 'Undo' });
  await pressButton('Mark Oil change done');
  databaseFile.beforeExecute = () => new Promise(() => {});

  await pressButton('Mark done');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('Mark done asks before it saves a reading below the meter', async () => {
  const { databaseFile } = await openMaintenance(TASK_DATASET);
  await pressButton('Mark Oil change done');

  await fillFields({ Odometer: '4,760' });
  await pressButton('Mark done');
  await pressButton('Change it');

  expect(await screen.findByDisplayValue('4,760')).toBeOnTheScreen();
  expect(databaseFile.query('SELECT id FROM service_records')).toEqual([]);
});

test('a confirmed lower reading becomes the meter', async () => {
  await openMaintenance(TASK_DATASET);
  await pressButton('My rig');
  await pressButton('Update meter of Truck');

  await fillFields({ Odometer: '46,700' });
  await pressButton('Save');
  await pressButton('Save anyway');

  expect(await screen.findByText('Tow vehicle · 46,700 mi')).toBeOnTheScreen();
});

test('deleting a task returns to the dashboard', async () => {
  await openMaintenance({ ...TASK_DATASET, serviceRecords: [buildServiceRecord()] });
  await pressButton(/^Oil change/);
  await pressButton('Edit');

  await pressButton('Delete task');
  await screen.findByText('This removes the task and its 1 service record.');
  await pressButton('Delete');

  expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
});

test('only the checked templates are added', async () => {
  const { databaseFile } = await openMaintenance(TRUCK_DATASET);

  await pressButton('Templates');
  await pressControl('checkbox', /^Air filter/);
  await pressButton('Add 1 task');

  await screen.findByText(/Never done/);
  expect(databaseFile.query('SELECT name, vehicle_id FROM maintenance_tasks')).toEqual([
    { name: 'Air filter', vehicle_id: 'vehicle-Truck' },
  ]);
});

test("the saved history holds only that vehicle's records", async () => {
  const { fileTransfer } = await openMaintenance({
    ...TASK_DATASET,
    maintenanceTasks: [OIL_CHANGE, buildTask({ name: 'Seals' })],
    serviceRecords: [
      buildServiceRecord(),
      buildServiceRecord({ taskId: 'task-Seals', doneAt: '2027-04-01' }),
    ],
  });
  await pressButton('My rig');
  await pressButton(/^Truck/);
  await pressButton(/^Service history/);

  await pressButton('Save CSV');

  await screen.findByText(/^Saved truck/);
  expect(fileTransfer.savedFiles[0].text).toContain('Oil change');
  expect(fileTransfer.savedFiles[0].text).not.toContain('Seals');
});
