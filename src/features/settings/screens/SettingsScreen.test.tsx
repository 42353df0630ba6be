import { screen } from '@testing-library/react-native';
import { METRIC_LOCALE } from '../../../../dev/fakes/locales';
import { buildTask } from '../../../../test/builders/buildTask';
import { fillFields, openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { createDefaultSettings } from '../settings';

test('the distance unit defaults from the locale', async () => {
  await renderApp({}, (fakes) => (fakes.locale = METRIC_LOCALE));

  await pressButton('Settings');

  expect(screen.getByText('Kilometers')).toBeOnTheScreen();
});

test('stores the selected distance unit', async () => {
  const { dependencies } = await renderApp();
  await pressButton('Settings');

  await pressButton(/^Distance unit/);
  await pressControl('radio', /^Kilometers/);

  expect(dependencies.databaseFile.query('SELECT distance_unit FROM settings')).toEqual([
    { distance_unit: 'km' },
  ]);
});

test('a wider Due Soon window changes the status of a task', async () => {
  await renderApp({ maintenanceTasks: [buildTask({ intervalDays: 10, initialDoneAt: '2027-05-14' })] });
  await pressButton('Settings');

  await pressButton(/^Due Soon window/);
  await fillFields({ 'Days before a task is due': '10' });
  await pressButton('Save');
  await openTab('Maintenance');

  expect(await screen.findByRole('checkbox', { name: '1 Due Soon' })).toBeOnTheScreen();
});

test('starts in night mode without ever requesting the light appearance', async () => {
  const { dependencies } = await renderApp({
    settings: [{ ...createDefaultSettings('mi'), nightModeDefault: true }],
  });

  expect(screen.getByRole('switch', { name: 'Night mode' })).toBeChecked();
  expect(dependencies.display.setSystemAppearance).not.toHaveBeenCalledWith('light');
});
