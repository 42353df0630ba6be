import { screen, within } from '@testing-library/react-native';
import { fillFields, openTab, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('check 7: lists a site saved here with its coordinates, 4 stars and a water icon', async () => {
  await renderApp();
  await openTab('Camp Log');

  await pressButton('Save here');
  await pressControl('radio', '4 stars');
  await pressControl('checkbox', 'Water');
  await pressButton('Save');

  const row = within(await screen.findByRole('button', { name: /^Site May 14, 2027/ }));
  expect(row.getByText(/37\.9000, -111\.4200/)).toBeOnTheScreen();
  expect(row.getByRole('img', { name: '4 stars' })).toBeOnTheScreen();
  expect(row.getByRole('img', { name: 'Water' })).toBeOnTheScreen();
});

test('check 8: explains a denied permission, allows manual entry and rejects latitude 95', async () => {
  const { dependencies } = await renderApp({}, ({ location }) => (location.outcome = 'denied'));
  await openTab('Camp Log');

  await pressButton('Save here');
  expect(await screen.findByText('Location permission is off')).toBeOnTheScreen();

  await pressButton('Enter coordinates');
  await fillFields({ Latitude: '95', Longitude: '-109.5' });
  await pressButton('Save');
  expect(await screen.findByText('Latitude must be between −90 and 90')).toBeOnTheScreen();
  expect(dependencies.databaseFile.query('SELECT id FROM campsites')).toEqual([]);

  await fillFields({ Latitude: '38.5' });
  await pressButton('Save');
  expect(await screen.findByText(/38\.5000, -109\.5000/)).toBeOnTheScreen();
});
