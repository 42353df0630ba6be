import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('check 11: checking the three default items shows Ready for departure and records one run', async () => {
  const { dependencies } = await renderApp();
  await openTab('Tools');
  await pressButton(/^Departure checklist/);

  for (const label of ['Gas off', 'Jacks up', 'Hitch secure']) await pressControl('checkbox', label);

  expect(await screen.findByText('Ready for departure')).toBeOnTheScreen();
  expect(dependencies.databaseFile.query('SELECT id FROM checklist_runs')).toHaveLength(1);
});
