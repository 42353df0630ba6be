import { screen } from '@testing-library/react-native';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { buildVisit } from '../../../../test/builders/buildVisit';
import { openCampLog } from '../../../../test/support/campLog';
import { fillFields, pressButton, pressControl } from '../../../../test/support/interactions';

async function openCampsiteDetail(campsite, visits = []) {
  const dependencies = await openCampLog({ campsites: [campsite], visits });
  await pressButton(/^Calf Creek.+111/);
  return dependencies;
}

test('copies the coordinates', async () => {
  const { system } = await openCampsiteDetail(buildCampsite());
  await pressButton('Copy coordinates');
  expect(system.copyText).toHaveBeenCalledWith('37.79360, -111.41460');
});

test('shares the campsite without its notes', async () => {
  const { system } = await openCampsiteDetail(
    buildCampsite({ rating: 4, water: true, notes: 'Gate code 12' }),
  );
  await pressButton('Share');
  expect(system.shareText.mock.calls[0][0]).toMatch(
    /^Calf Creek\n(.+, UT\n)?37.79360, -111.41460\n4 of 5 stars\s· Water\nhttps:\S+37.79360%2C-111.41460$/,
  );
});

test('reports that no maps app opened', async () => {
  const { system } = await openCampsiteDetail(buildCampsite());
  system.openMapsApp.mockRejectedValue(new Error('No activity handles the geo scheme'));
  await pressButton('Open in Maps');
  expect(await screen.findByText(/^No maps app opened/)).toBeOnTheScreen();
});

test('adds a visit with its nights, site number and cost', async () => {
  await openCampsiteDetail(buildCampsite());
  await pressButton(/^Add stay/);
  await fillFields({ Nights: '3', 'Site number': 'B7', 'Total cost': '45,50' });
  await pressButton('Save stay');
  expect(await screen.findByText('3 nights · Site B7 · $45.50')).toBeOnTheScreen();
});

test('names the visits in the delete confirmation', async () => {
  await openCampsiteDetail(buildCampsite(), [buildVisit()]);
  await pressButton('Edit site');
  await pressButton('Delete site');
  expect(await screen.findByText(/and its 1 stay /)).toBeOnTheScreen();
});

test('returns to the list after a delete', async () => {
  await openCampsiteDetail(buildCampsite());
  await pressButton('Edit site');
  await pressButton('Delete site');
  await pressButton('Delete');
  expect(await screen.findByRole('heading', { name: 'No sites yet' })).toBeOnTheScreen();
});

test('shows the rating of a visit added from the form', async () => {
  await openCampsiteDetail(buildCampsite({ rating: 2 }));
  await pressButton('Edit site');
  await pressButton('Add stay');
  await pressControl('radio', '5 stars');
  await pressButton('Save stay');
  await screen.findByRole('button', { name: 'May 14, 2027' });
  expect(screen.getByRole('radio', { name: '5 stars' })).toBeChecked();
});

test('saves the initial rating when it is selected again after a visit changed it', async () => {
  const { query } = await openCampsiteDetail(buildCampsite({ rating: 2 }));
  await pressButton('Edit site');
  await pressButton('Add stay');
  await pressControl('radio', '5 stars');
  await pressButton('Save stay');
  await screen.findByRole('button', { name: 'May 14, 2027' });
  await pressControl('radio', '2 stars');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Open in Maps' });
  expect(query('SELECT rating FROM campsites')).toEqual([{ rating: 2 }]);
});

test('keeps unrounded coordinates when only the name is edited', async () => {
  const { query } = await openCampsiteDetail(buildCampsite({ lat: 37.12345678, accuracyM: 8 }));
  await pressButton('Edit site');
  await fillFields({ Name: 'Lower Falls' });
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Lower Falls' });
  expect(query('SELECT lat, accuracy_m FROM campsites')).toEqual([{ lat: 37.12345678, accuracy_m: 8 }]);
});

test('offers no second visit while one is unconfirmed', async () => {
  await openCampsiteDetail(buildCampsite(), [buildVisit({ date: '2027-04-24', isOpen: true })]);
  await screen.findByRole('button', { name: 'Edit site' });
  expect(screen.queryByRole('button', { name: 'Start stay' })).not.toBeOnTheScreen();
});
