import { screen } from '@testing-library/react-native';
import { buildSolarDataset } from '../builders/buildSolarSetup';
import { fillFields, openTab, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('check 9: a load of 50 W for 10 h is a deficit with a runtime of 3.3 days', async () => {
  await renderApp();

  await openTab('Solar');
  await pressButton('Set up solar');
  await fillFields({ 'Battery capacity': '100', 'Usable depth of discharge': '50' });
  await pressControl('radio', '12 V');
  await pressButton('Next: panels');
  await fillFields({ 'Panel watts': '100', 'Peak sun hours': '4', Efficiency: '80' });
  await pressButton('Next: loads');
  await pressButton('Add load');
  await fillFields({ 'Device name': 'Fridge', Watts: '50', 'Hours per day': '10' });
  await pressButton('Save');
  await pressButton('Done');

  expect(await screen.findByText('500 Wh')).toBeOnTheScreen();
  expect(screen.getByText('320 Wh')).toBeOnTheScreen();
  expect(screen.getByText('Deficit · net −180 Wh a day')).toBeOnTheScreen();
  expect(screen.getByText('3.3 days')).toBeOnTheScreen();
  expect(screen.getByText('1.2 days with no sun')).toBeOnTheScreen();
});

test('check 10: a load of 20 W for 10 h is sustainable with an indefinite runtime', async () => {
  await renderApp(buildSolarDataset({}, { name: 'Fridge', watts: 50, hoursPerDay: 10 }));

  await openTab('Solar');
  await pressButton(/^Loads/);
  await pressButton('Edit Fridge');
  await fillFields({ Watts: '20' });
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Loads' });
  await pressButton('Back');

  expect(await screen.findByText('3.0 days with no sun')).toBeOnTheScreen();
  expect(screen.getByText('Sustainable · net +120 Wh a day')).toBeOnTheScreen();
  expect(screen.getByText('indefinite')).toBeOnTheScreen();
});
