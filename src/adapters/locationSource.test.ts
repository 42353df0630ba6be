import { createFakeLocationLibraries } from '../../test/fakes/fakeLocationLibraries';
import { createLocationSource } from './locationSource';

const NOW = Date.UTC(2027, 4, 14, 18);

async function startFixRequest(os) {
  const libraries = createFakeLocationLibraries();
  const source = createLocationSource(libraries, os);
  const result = source.getCurrentFix();
  await jest.advanceTimersByTimeAsync(0);
  return { libraries, source, result };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', (os) => {
  test('returns an accurate fix at once', async () => {
    const { libraries, result } = await startFixRequest(os);

    libraries.emitPosition({ accuracy: 5 });

    expect(await result).toEqual({ fix: { latitude: 37.9, longitude: -111.4, accuracy: 5, timestamp: NOW } });
  });

  test('requests GPS accuracy with no cached fix and no distance filter', async () => {
    const { libraries } = await startFixRequest(os);

    expect(libraries.geolocation.watchPosition.mock.calls[0][2]).toEqual({
      enableHighAccuracy: true,
      maximumAge: 0,
      timeout: 30000,
      distanceFilter: 0,
    });
  });

  test('selects the platform provider instead of Play Services', async () => {
    const { libraries } = await startFixRequest(os);

    expect(libraries.geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ locationProvider: 'android' }),
    );
  });

  test('stops the GPS after the fix', async () => {
    const { libraries, result } = await startFixRequest(os);

    libraries.emitPosition();
    await result;

    expect(libraries.countWatches()).toBe(0);
  });

  test('returns TIMEOUT after 30 s without a fix', async () => {
    const { result } = await startFixRequest(os);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toEqual({ errorCode: 'TIMEOUT' });
  });

  test('waits for an accurate fix after a coarse one', async () => {
    const { libraries, result } = await startFixRequest(os);

    libraries.emitPosition({ accuracy: 1400 });
    await jest.advanceTimersByTimeAsync(29_000);
    libraries.emitPosition({ accuracy: 8 });

    expect((await result).fix.accuracy).toBe(8);
  });

  test('returns the most accurate coarse fix at the deadline', async () => {
    const { libraries, result } = await startFixRequest(os);

    [1400, 180, 450].forEach((accuracy) => libraries.emitPosition({ accuracy }));
    await jest.advanceTimersByTimeAsync(30_000);

    expect((await result).fix.accuracy).toBe(180);
  });

  test('keeps waiting after a transient POSITION_UNAVAILABLE', async () => {
    const { libraries, result } = await startFixRequest(os);

    libraries.emitError(2);
    await jest.advanceTimersByTimeAsync(1000);
    libraries.emitPosition({ accuracy: 5 });

    expect((await result).fix.accuracy).toBe(5);
  });

  test.each([
    [2, { isEnabled: false }, 'SERVICES_DISABLED'],
    [2, { permission: 'approximate' }, 'APPROXIMATE_ONLY'],
    [1, { permission: 'denied' }, 'PERMISSION_DENIED'],
  ])('maps error code %d with status %j to %s', async (code, status, errorCode) => {
    const { libraries, result } = await startFixRequest(os);

    Object.assign(libraries.status, status);
    libraries.emitError(code);

    expect(await result).toEqual({ errorCode });
  });

  test('keeps a watcher running after a concurrent fix request ends', async () => {
    const { libraries, source, result } = await startFixRequest(os);
    const latitudes = [];
    source.watchFixes(({ fix }) => latitudes.push(fix.latitude));

    libraries.emitPosition({ latitude: 38 });
    await result;
    libraries.emitPosition({ latitude: 39 });

    expect(latitudes).toEqual([38, 39]);
  });
});

test.each([
  ['cached', { latitude: 45, ageMs: 60_000 }],
  ['invalid', { latitude: 45, accuracy: -1 }],
])('skips a first fix that is %s on iOS', async (_description, position) => {
  const { libraries, result } = await startFixRequest('ios');

  libraries.emitPosition(position);
  libraries.emitPosition({ latitude: 38 });

  expect((await result).fix.latitude).toBe(38);
});

test('stamps an Android fix with the phone clock when satellite time differs', async () => {
  const { libraries, result } = await startFixRequest('android');

  libraries.emitPosition({ ageMs: 3_600_000 });

  expect((await result).fix.timestamp).toBe(NOW);
});
