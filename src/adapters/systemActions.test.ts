import { createSystemActions } from './systemActions';

function createActions(os) {
  const linking = { openURL: jest.fn(), openSettings: jest.fn(), sendIntent: jest.fn() };
  return { linking, actions: createSystemActions({ linking }, os) };
}

test.each([
  ['android', 'geo:37.793600,-111.414600?q=37.793600,-111.414600(Oak%20%26%20Pine%20%28%232%29)'],
  ['ios', 'maps://?ll=37.793600,-111.414600&q=Oak%20%26%20Pine%20%28%232%29'],
])('opens the maps app with an encoded name on %s', async (os, expectedUrl) => {
  const { actions, linking } = createActions(os);

  await actions.openMapsApp({ name: 'Oak & Pine (#2)', lat: 37.7936, lon: -111.4146 });

  expect(linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('openLocationSettings opens the location switch on Android', async () => {
  const { actions, linking } = createActions('android');

  await actions.openLocationSettings();

  expect(linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('openLocationSettings opens the app settings on iOS', async () => {
  const { actions, linking } = createActions('ios');

  await actions.openLocationSettings();

  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});
