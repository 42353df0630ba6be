import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { buildVisit } from '../../../../test/builders/buildVisit';
import { fillFields, openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

/** 111 m from the position of the fake location source. */
const NEARBY_CAMPSITE = buildCampsite({ lat: 37.901, lon: -111.42 });
const LAST_FIX = {
  id: 'singleton',
  latitude: 38.5,
  longitude: -110,
  accuracy: 20,
  timestamp: Date.parse('2027-05-14T09:00:00'),
};

async function openCampLog(dataset = {}, outcome = 'granted') {
  const { dependencies } = await renderApp(dataset, ({ location }) => (location.outcome = outcome));
  await openTab('Camp Log');
  return { ...dependencies, query: dependencies.databaseFile.query };
}

async function openCampsitePage(campsite, visits = []) {
  const dependencies = await openCampLog({ campsites: [campsite], visits });
  await pressButton(/^Calf Creek.+111/);
  return dependencies;
}

async function saveNewCampsite() {
  await pressButton('Save');
  await screen.findByText(/^Saved /);
}

function getRowOffset(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowOffset(element.parent);
}

/** In screen order, which differs from tree order because the list recycles its rows. */
function listRowNames(namePattern) {
  return screen
    .getAllByText(namePattern)
    .sort((left, right) => getRowOffset(left) - getRowOffset(right))
    .map((element) => element.props.children);
}

describe('Save here', () => {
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

  test('warns of an inaccurate fix and stores its accuracy', async () => {
    const { query } = await openCampLog({}, 'inaccurate');
    await pressButton('Save here');
    expect(await screen.findByText('Weak GPS fix')).toBeOnTheScreen();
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
    await openCampLog({ lastFix: [LAST_FIX] }, 'timeout');
    await pressButton('Save here');
    await pressButton(/^Use last known position.*3 h old · accurate to 66 ft/);
    expect(await screen.findByLabelText('Latitude')).toHaveDisplayValue('38.5');
  });

  test.each([
    ['timeout', [], 'No GPS fix after 30 seconds'],
    ['unavailable', [LAST_FIX], 'Location is switched off'],
    ['approximate', [LAST_FIX], 'Precise location is off'],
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

  test('"New site" opens the form beside a nearby campsite', async () => {
    await openCampLog({ campsites: [NEARBY_CAMPSITE] });
    await pressButton('Save here');
    await pressButton(/^New site/);
    expect(await screen.findByLabelText('Latitude')).toHaveDisplayValue('37.9');
  });
});

describe('list', () => {
  test('does not prompt for location when it opens', async () => {
    const { location } = await openCampLog({ campsites: [buildCampsite()] });
    await screen.findByText('Calf Creek');
    expect(location.hasPrompted).toBe(false);
  });

  test('lists the nearest campsite with a dump station first after two presses', async () => {
    await openCampLog({
      campsites: [
        buildCampsite({ name: 'Camp A', lat: 40, dumpStation: true }),
        buildCampsite({ name: 'Camp B', lat: 38, dumpStation: true }),
        buildCampsite({ name: 'Camp C', lat: 37.9 }),
      ],
    });
    await pressControl('radio', 'Nearest');
    await pressControl('checkbox', 'Dump station');
    await screen.findByText('6.9 mi');
    expect(listRowNames(/^Camp [ABC]$/)).toEqual(['Camp B', 'Camp A']);
  });

  test('does not prompt for location when "Recent" is pressed during the permission check', async () => {
    const { location } = await openCampLog({ campsites: [buildCampsite()], lastFix: [LAST_FIX] });
    let resolvePermission;
    await screen.findByText('Calf Creek');
    jest
      .spyOn(location, 'hasPermission')
      .mockReturnValueOnce(new Promise((resolve) => (resolvePermission = resolve)));
    await act(() => screen.getByRole('radio', { name: 'Nearest' }).props.onClick({ nativeEvent: {} }));
    await pressControl('radio', 'Recent');
    await act(() => resolvePermission(false));
    expect(location.hasPrompted).toBe(false);
  });

  test('shows the age of a fix older than 10 minutes', async () => {
    await openCampLog({ campsites: [buildCampsite()], lastFix: [LAST_FIX] });
    expect(await screen.findByText('Measured from where you were 3 h ago')).toBeOnTheScreen();
  });
});

describe('open visit', () => {
  const createDataset = (date) => ({
    campsites: [buildCampsite({ stayLimitNights: 14 })],
    visits: [buildVisit({ date, isOpen: true })],
  });

  test('ends with one press', async () => {
    const { query } = await openCampLog(createDataset('2027-05-04'));
    await pressButton('End stay');
    await screen.findByText('Stay ended after 10 nights');
    expect(query('SELECT is_open, nights FROM visits')).toEqual([{ is_open: 0, nights: 10 }]);
  });

  test('reopens on Undo', async () => {
    await openCampLog(createDataset('2027-05-04'));
    await pressButton('End stay');
    await pressButton('Undo');
    expect(await screen.findByText('Night 11 of 14')).toBeOnTheScreen();
  });

  test('counts the nights of an unconfirmed visit after "Still here"', async () => {
    await openCampLog(createDataset('2027-04-24'));
    expect(await screen.findByText('1 site')).toBeOnTheScreen();
    await pressButton('Still here');
    expect(await screen.findByText('1 site · 20 nights')).toBeOnTheScreen();
  });

  test('ends an unconfirmed visit without a night count by default', async () => {
    const { query } = await openCampLog(createDataset('2027-01-10'));
    await pressButton('I left');
    await pressButton('End stay');
    await screen.findByText('Jan 10');
    expect(query('SELECT is_open, nights FROM visits')).toEqual([{ is_open: 0, nights: null }]);
  });
});

describe('campsite page', () => {
  test('copies the coordinates', async () => {
    const { system } = await openCampsitePage(buildCampsite());
    await pressButton('Copy coordinates');
    expect(system.copyText).toHaveBeenCalledWith('37.79360, -111.41460');
  });

  test('shares the campsite without its notes', async () => {
    const { system } = await openCampsitePage(
      buildCampsite({ rating: 4, water: true, notes: 'Gate code 12' }),
    );
    await pressButton('Share');
    expect(system.shareText.mock.calls[0][0]).toMatch(
      /^Calf Creek\n(.+, UT\n)?37.79360, -111.41460\n4 of 5 stars\s· Water\nhttps:\S+37.79360%2C-111.41460$/,
    );
  });

  test('reports that no maps app opened', async () => {
    const { system } = await openCampsitePage(buildCampsite());
    system.openMapsApp.mockRejectedValue(new Error('No activity handles the geo scheme'));
    await pressButton('Open in Maps');
    expect(await screen.findByText(/^No maps app opened/)).toBeOnTheScreen();
  });

  test('adds a visit with its nights, site number and cost', async () => {
    await openCampsitePage(buildCampsite());
    await pressButton(/^Add stay/);
    await fillFields({ Nights: '3', 'Site number': 'B7', 'Total cost': '45,50' });
    await pressButton('Save stay');
    expect(await screen.findByText('3 nights · Site B7 · $45.50')).toBeOnTheScreen();
  });

  test('returns to the list after a delete that names the visits', async () => {
    await openCampsitePage(buildCampsite(), [buildVisit()]);
    await pressButton('Edit site');
    await pressButton('Delete site');
    expect(await screen.findByText(/and its 1 stay /)).toBeOnTheScreen();
    await pressButton('Delete');
    expect(await screen.findByRole('heading', { name: 'No sites yet' })).toBeOnTheScreen();
  });

  test('shows the rating of a visit added from the form', async () => {
    await openCampsitePage(buildCampsite({ rating: 2 }));
    await pressButton('Edit site');
    await pressButton('Add stay');
    await pressControl('radio', '5 stars');
    await pressButton('Save stay');
    await screen.findByRole('button', { name: 'May 14, 2027' });
    expect(screen.getByRole('radio', { name: '5 stars' })).toBeChecked();
  });

  test('saves the initial rating when it is selected again after a visit changed it', async () => {
    const { query } = await openCampsitePage(buildCampsite({ rating: 2 }));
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
    const { query } = await openCampsitePage(buildCampsite({ lat: 37.12345678, accuracyM: 8 }));
    await pressButton('Edit site');
    await fillFields({ Name: 'Lower Falls' });
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Lower Falls' });
    expect(query('SELECT lat, accuracy_m FROM campsites')).toEqual([{ lat: 37.12345678, accuracy_m: 8 }]);
  });
});

describe('coordinate entry', () => {
  test('a pair pasted into Latitude fills both fields', async () => {
    await openCampLog();
    await pressButton('Enter coordinates');
    await fillFields({ Latitude: '38.57, -109.55' });
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('38.57');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-109.55');
  });

  test('a shortened link is refused with its cause', async () => {
    await openCampLog();
    await pressButton('Enter coordinates');
    await pressButton('Paste a location');
    await fillFields({ 'Coordinates or map link': 'https://maps.app.goo.gl/a1B2c3' });
    await pressButton('Use these coordinates');
    expect(await screen.findByText(/^A shortened link needs a connection/)).toBeOnTheScreen();
  });
});
