import { screen, waitFor } from '@testing-library/react-native';
import { buildServiceRecord, buildTask } from '../../../../test/builders/buildTask';
import { buildMeterReading, buildVehicle } from '../../../../test/builders/buildVehicle';
import { fillFields, openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const TASK_DATASET = {
  vehicles: [buildVehicle()],
  meterReadings: [buildMeterReading({ value: 47_600 })],
  maintenanceTasks: [buildTask({ vehicleId: 'vehicle-Truck', meterInterval: 5000 })],
};

async function openMarkDoneSheet() {
  const { dependencies } = await renderApp(TASK_DATASET);
  await openTab('Maintenance');
  await pressButton('Mark Oil change done');
  return dependencies;
}

test('a backdated completion does not store the current reading', async () => {
  const { databaseFile } = await openMarkDoneSheet();

  await pressControl('radio', 'Yesterday');
  await pressButton('Mark done');

  await waitFor(() =>
    expect(databaseFile.query('SELECT done_at, odometer FROM service_records')).toEqual([
      { done_at: '2027-05-13', odometer: null },
    ]),
  );
});

test('selecting the current date again restores the prefilled reading', async () => {
  await openMarkDoneSheet();
  await pressControl('radio', 'Yesterday');

  await pressControl('radio', 'Today');

  expect(screen.getByDisplayValue('47,600')).toBeOnTheScreen();
});

test('a date change keeps an edited reading', async () => {
  await openMarkDoneSheet();
  await fillFields({ Odometer: '47,650' });

  await pressControl('radio', 'Yesterday');

  expect(screen.getByDisplayValue('47,650')).toBeOnTheScreen();
});

test('an earlier date keeps the reading of a stored record', async () => {
  const serviceRecords = [buildServiceRecord({ doneAt: '2027-05-14', odometer: 47_500 })];
  await renderApp({ ...TASK_DATASET, serviceRecords });
  await openTab('Maintenance');
  await pressButton(/^Oil change/);
  await pressButton(/^May 14/);

  await pressControl('radio', 'Yesterday');

  expect(screen.getByDisplayValue('47,500')).toBeOnTheScreen();
});

test('a failed completion shows the sheet again with the entered values', async () => {
  const { databaseFile } = await openMarkDoneSheet();
  await fillFields({ Note: 'New filter' });
  databaseFile.beforeExecute = () => {
    throw new Error('SQLITE_FULL');
  };

  await pressButton('Mark done');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('New filter')).toBeOnTheScreen();
});

test('a failed completion can be submitted again', async () => {
  const { databaseFile } = await openMarkDoneSheet();
  databaseFile.beforeExecute = jest.fn().mockImplementationOnce(() => {
    throw new Error('SQLITE_BUSY');
  });
  await pressButton('Mark done');
  await screen.findByText(/^Could not save/);

  await pressButton('Mark done');

  expect(await screen.findByText('Oil change done')).toBeOnTheScreen();
});
