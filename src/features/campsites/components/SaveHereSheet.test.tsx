import { screen } from '@testing-library/react-native';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { openCampLog, STALE_FIX } from '../../../../test/support/campLog';
import { fillFields, pressButton, pressControl } from '../../../../test/support/interactions';

/** 111 m from the position of the fake location source. */
const NEARBY_CAMPSITE = buildCampsite({ lat: 37.901, lon: -111.42 });

async function saveNewCampsite() {
  await pressButton('Save');
  await screen.findByText(/^Saved /);
}

test('records a visit that counts no nights', async () => {
  const { query } = await openCampLog();
  await pressButton('Save here');
  await saveNewCampsite();
  expect(query('SELECT date, is_open, nights FROM visits')).toEqual([
    { date: '2027-05-14', is_open: 0, nights: null },
  ]);
});

test('opens the visit when "Camping here now" is on', async () => {
  await openCampLog();
  await pressButton('Save here');
  await pressControl('switch', /^Camping here now/);
  await saveNewCampsite();
  expect(await screen.findByText('Night 1')).toBeOnTheScreen();
});

test('warns of an inaccurate fix', async () => {
  await openCampLog({}, 'inaccurate');
  await pressButton('Save here');
  expect(await screen.findByText('Weak GPS fix')).toBeOnTheScreen();
});

test('stores the accuracy of the fix', async () => {
  const { query } = await openCampLog({}, 'inaccurate');
  await pressButton('Save here');
  await saveNewCampsite();
  expect(query('SELECT accuracy_m FROM campsites')).toEqual([{ accuracy_m: 450 }]);
});

test('stores no accuracy after a coordinate is edited', async () => {
  const { query } = await openCampLog();
  await pressButton('Save here');
  await fillFields({ Latitude: '37.95' });
  await saveNewCampsite();
  expect(query('SELECT accuracy_m FROM campsites')).toEqual([{ accuracy_m: null }]);
});

test('offers the last fix with its age and accuracy after a timeout', async () => {
  await openCampLog({ lastFix: [STALE_FIX] }, 'timeout');
  await pressButton('Save here');
  await pressButton(/^Use last known position.*3 h old · accurate to 66 ft/);
  expect(await screen.findByLabelText('Latitude')).toHaveDisplayValue('38.5');
});

test.each([
  ['timeout', [], 'No GPS fix after 30 seconds'],
  ['unavailable', [STALE_FIX], 'Location is switched off'],
  ['approximate', [STALE_FIX], 'Precise location is off'],
])('explains outcome %s without offering a last fix', async (outcome, lastFix, expected) => {
  await openCampLog({ lastFix }, outcome);
  await pressButton('Save here');
  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('Use last known position')).not.toBeOnTheScreen();
});

test('opens the form when a retry gets a fix', async () => {
  const { location } = await openCampLog({}, 'timeout');
  await pressButton('Save here');
  await screen.findByText('No GPS fix after 30 seconds');
  location.outcome = 'granted';
  await pressButton('Try again');
  expect(await screen.findByLabelText('Latitude')).toHaveDisplayValue('37.9');
});

test('"Stayed here again" opens a visit at the nearby campsite', async () => {
  const { query } = await openCampLog({ campsites: [NEARBY_CAMPSITE] });
  await pressButton('Save here');
  await pressButton(/^Stayed here again/);
  await screen.findByRole('button', { name: 'Open in Maps' });
  expect(query('SELECT campsite_id, is_open FROM visits')).toEqual([
    { campsite_id: 'campsite-Calf Creek', is_open: 1 },
  ]);
});

test('"New site" opens the form although a campsite is nearby', async () => {
  await openCampLog({ campsites: [NEARBY_CAMPSITE] });
  await pressButton('Save here');
  await pressButton(/^New site/);
  expect(await screen.findByLabelText('Latitude')).toHaveDisplayValue('37.9');
});
