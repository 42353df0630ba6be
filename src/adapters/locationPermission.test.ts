import { createFakeLocationLibraries } from '../../test/fakes/fakeLocationLibraries';
import { createLocationSource } from './locationSource';

function createSource(os, status) {
  const libraries = createFakeLocationLibraries(status);
  const showPrompt =
    os === 'ios' ? libraries.geolocation.requestAuthorization : libraries.permissionsAndroid.requestMultiple;
  return { libraries, showPrompt, source: createLocationSource(libraries, os) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['android', 'undetermined'],
  ['ios', 'denied'],
])('on %s', (os, deniedPermission) => {
  test('hasPermission shows no prompt', async () => {
    const { source, showPrompt } = createSource(os, { permission: 'undetermined' });

    await source.hasPermission();

    expect(showPrompt).not.toHaveBeenCalled();
  });

  test('hasPermission follows a revocation in the system settings', async () => {
    const { libraries, source } = createSource(os, { permission: 'precise' });
    const hadPermission = await source.hasPermission();

    libraries.status.permission = deniedPermission;

    expect([hadPermission, await source.hasPermission()]).toEqual([true, false]);
  });

  test('shows no prompt when permission is granted', async () => {
    const { source, showPrompt } = createSource(os, { permission: 'precise' });

    source.getCurrentFix();
    await jest.advanceTimersByTimeAsync(0);

    expect(showPrompt).not.toHaveBeenCalled();
  });

  test.each([
    [deniedPermission, 'PERMISSION_DENIED'],
    ['approximate', 'APPROXIMATE_ONLY'],
  ])('maps the prompt result %s to %s', async (promptResult, errorCode) => {
    const { libraries, source } = createSource(os, { permission: 'undetermined' });
    libraries.promptResult = promptResult;

    expect(await source.getCurrentFix()).toEqual({ errorCode });
  });

  test('returns SERVICES_DISABLED when the system switch is off', async () => {
    const { source } = createSource(os, { isEnabled: false, permission: deniedPermission });

    expect(await source.getCurrentFix()).toEqual({ errorCode: 'SERVICES_DISABLED' });
  });

  test('starts the 30 s timeout after the prompt closes', async () => {
    const { libraries, source, showPrompt } = createSource(os, { permission: 'undetermined' });
    const resolvePrompt = showPrompt.getMockImplementation();
    showPrompt.mockImplementation(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 25_000));
      resolvePrompt(...parameters);
    });

    const result = source.getCurrentFix();
    await jest.advanceTimersByTimeAsync(50_000);
    libraries.emitPosition({ accuracy: 5 });

    expect((await result).fix.accuracy).toBe(5);
  });
});

test('requests the fine and coarse permissions together on Android', async () => {
  const { source, showPrompt } = createSource('android', { permission: 'approximate' });

  source.getCurrentFix();
  await jest.advanceTimersByTimeAsync(0);

  expect(showPrompt).toHaveBeenCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

test('returns PERMISSION_DENIED when Android cannot show the prompt', async () => {
  const { source, showPrompt } = createSource('android', { permission: 'undetermined' });
  showPrompt.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));

  expect(await source.getCurrentFix()).toEqual({ errorCode: 'PERMISSION_DENIED' });
});

test('does not call requestAuthorization again after a denial on iOS', async () => {
  const { source, showPrompt } = createSource('ios', { permission: 'denied' });

  await source.getCurrentFix();

  expect(showPrompt).not.toHaveBeenCalled();
});

test('returns PERMISSION_DENIED when requestAuthorization never calls back on iOS', async () => {
  const { source, showPrompt } = createSource('ios', { permission: 'undetermined' });
  showPrompt.mockImplementation(() => undefined);

  const result = source.getCurrentFix();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toEqual({ errorCode: 'PERMISSION_DENIED' });
});
