import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../../test/builders/buildItem';
import { buildSolarDataset } from '../../../../test/builders/buildSolarSetup';
import { buildTrip } from '../../../../test/builders/buildTrip';
import { fillFields, openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

async function openTripCheck(dataset) {
  await renderApp(dataset);
  await openTab('Tools');
  await pressButton(/^Trip check/);
}

test('lists the findings of a newly planned trip', async () => {
  await openTripCheck(buildSolarDataset());

  await pressButton('Plan a trip');
  await fillFields({ Nights: '4' });
  await pressButton('Check trip');

  expect(await screen.findByText('Battery runs out on night 3')).toBeOnTheScreen();
  expect(screen.getByText('Add 57 W of panels, or recharge')).toBeOnTheScreen();
});

test('rejects a trip that returns before the current date', async () => {
  await openTripCheck({});
  await pressButton('Plan a trip');

  await pressButton(/^Departure date/);
  await pressControl('radio', 'May 10, 2027');
  await fillFields({ Nights: '2' });
  await pressButton('Check trip');

  expect(await screen.findByText('This trip would already be over')).toBeOnTheScreen();
});

test('Undo restores a dismissed finding', async () => {
  await openTripCheck({ ...buildSolarDataset(), trip: [buildTrip()] });
  await pressButton(/^Dismiss Battery/);
  await screen.findByText('Nothing to sort out');

  await pressButton('Undo');

  expect(await screen.findByText('1 thing to sort out')).toBeOnTheScreen();
});

test('the row of an expiring item opens that item', async () => {
  await openTripCheck({ items: [buildItem({ name: 'Milk', expiry: '2027-05-22' })], trip: [buildTrip()] });

  await pressButton(/^Milk/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Milk');
});
