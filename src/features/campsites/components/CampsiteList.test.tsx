import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { openCampLog, STALE_FIX } from '../../../../test/support/campLog';
import { fillFields, pressButton, pressControl } from '../../../../test/support/interactions';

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
  const { location } = await openCampLog({ campsites: [buildCampsite()], lastFix: [STALE_FIX] });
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
  await openCampLog({ campsites: [buildCampsite()], lastFix: [STALE_FIX] });
  expect(await screen.findByText('Measured from where you were 3 h ago')).toBeOnTheScreen();
});

test('finds a campsite by its nearest town', async () => {
  await openCampLog({
    campsites: [
      buildCampsite({ name: 'Camp A' }),
      buildCampsite({ name: 'Camp B', lat: 38.696, lon: -109.707 }),
    ],
  });
  await fillFields({ 'Search sites': 'moab' });
  await screen.findByText('12 mi NW of Moab, UT');
  expect(listRowNames(/^Camp [AB]$/)).toEqual(['Camp B']);
});

test('opens the map with the matches of a search', async () => {
  await openCampLog({ campsites: [buildCampsite(), buildCampsite({ name: 'Fruita' })] });
  await fillFields({ 'Search sites': 'fruita' });
  await pressButton('Show map');
  expect(await screen.findByText('1 of 2 sites')).toBeOnTheScreen();
});
