import { buildVehicle } from '../../../test/builders/buildVehicle';
import { createTestStore } from '../../../test/support/createTestStore';
import { createMotionDriver } from '../../../test/support/motionDriver';
import { saveCalibration, saveHitchPosition } from './levelCommands';
import { selectHitchPitch } from './levelSelectors';
import { hitchRecallChanged, selectLevelReading, toneAxisChanged } from './levelSlice';
import { captureTilt, startTones, subscribeToTilt } from './levelThunks';

const SEEDS = [0.1, 0.3, 0.5, 0.7, 0.9];

async function startLevel(noiseOptions) {
  const { store, dependencies } = await createTestStore({
    vehicles: [buildVehicle({ type: 'travelTrailer' })],
  });
  jest.useFakeTimers();
  store.dispatch(subscribeToTilt());
  return {
    store,
    ...dependencies,
    emitOrientation: createMotionDriver(dependencies.motion, noiseOptions),
    getReading: () => selectLevelReading(store.getState()),
  };
}

afterEach(() => jest.useRealTimers());

describe('subscribeToTilt', () => {
  test.each(SEEDS)('stays within 0.1° for 10 s at a noise of 0.02 m/s² (seed %d)', async (seed) => {
    const { store, emitOrientation, getReading } = await startLevel({ noiseSigma: 0.02, seed });
    const errors = [];
    store.subscribe(() =>
      errors.push(Math.abs(getReading().pitch - 1.23), Math.abs(getReading().roll + 0.47)),
    );

    emitOrientation({ pitch: 1.23, roll: -0.47 }, 10_400);

    expect(errors.length).toBeGreaterThanOrEqual(200);
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.1);
  });

  test.each(SEEDS)('is within 0.1° again 1.5 s after a 3° step (seed %d)', async (seed) => {
    const { emitOrientation, getReading } = await startLevel({ noiseSigma: 0.02, seed });
    emitOrientation({ pitch: 0.25 });

    emitOrientation({ pitch: 3.25 }, 1500);

    expect(Math.abs(getReading().pitch - 3.25)).toBeLessThanOrEqual(0.1);
  });

  test('dispatches 10 readings for 50 samples', async () => {
    const { store, emitOrientation } = await startLevel();
    emitOrientation({});
    const listener = jest.fn();
    store.subscribe(listener);

    emitOrientation({ pitch: 5 }, 1000);

    expect(listener).toHaveBeenCalledTimes(10);
  });

  test('drops the reading when samples stop', async () => {
    const { emitOrientation, getReading } = await startLevel();
    emitOrientation({ pitch: 2 });

    jest.advanceTimersByTime(1500);

    expect(getReading()).toBeNull();
  });

  test('takes no reading from a sensor that reports only zeros', async () => {
    const { motion, getReading } = await startLevel();

    for (const timestamp of [0, 500, 1000]) motion.accelerometer.emit({ x: 0, y: 0, z: 0, timestamp });

    expect(getReading()).toBeNull();
  });
});

describe('captureTilt', () => {
  async function startCapture(noiseOptions) {
    const level = await startLevel(noiseOptions);
    const onResult = jest.fn();
    level.store.dispatch(captureTilt(onResult));
    return { ...level, onResult };
  }

  test('accepts sensor noise and the jolt of the starting tap', async () => {
    const { emitOrientation, onResult } = await startCapture({ noiseSigma: 0.02 });

    emitOrientation({ pitch: 4 }, 100);
    emitOrientation({ pitch: 2 });

    expect(onResult.mock.calls).toEqual([
      [{ measurement: expect.objectContaining({ pitch: expect.closeTo(2, 1), roll: expect.closeTo(0, 1) }) }],
    ]);
  });

  test('rejects a phone that shifts by 0.5°', async () => {
    const { emitOrientation, onResult } = await startCapture();

    emitOrientation({ roll: 1 }, 1200);
    emitOrientation({ roll: 1.5 });

    expect(onResult).toHaveBeenCalledWith({ errorCode: 'UNSTEADY' });
  });

  test('rejects a shaking phone', async () => {
    const { emitOrientation, onResult } = await startCapture({ noiseSigma: 0.2 });

    emitOrientation({});

    expect(onResult).toHaveBeenCalledWith({ errorCode: 'UNSTEADY' });
  });

  test('rejects an upright phone', async () => {
    const { emitOrientation, onResult } = await startCapture();

    emitOrientation({ pitch: 80 });

    expect(onResult).toHaveBeenCalledWith({ errorCode: 'NOT_FLAT' });
  });

  test('times out without samples', async () => {
    const { onResult } = await startCapture();

    jest.advanceTimersByTime(1500);

    expect(onResult).toHaveBeenCalledWith({ errorCode: 'NO_READING' });
  });
});

describe('startTones', () => {
  test.each([
    ['roll', 'level'],
    ['pitch', 'approach'],
  ])('follows only the %s axis when it is selected', async (axis, expectedTone) => {
    const { store, tones, emitOrientation } = await startLevel();
    store.dispatch(toneAxisChanged(axis));
    store.dispatch(startTones());

    emitOrientation({ pitch: 2, roll: 0.2 });
    jest.advanceTimersByTime(100);

    expect(tones.playTone.mock.calls).toEqual([[expectedTone]]);
  });

  test.each([
    [3, 1],
    [0.6, 5],
  ])('at a roll of %d° plays %d tones in a second', async (roll, expectedCount) => {
    const { store, tones, emitOrientation } = await startLevel();
    store.dispatch(startTones());

    emitOrientation({ roll });
    jest.advanceTimersByTime(1000);

    expect(tones.playTone).toHaveBeenCalledTimes(expectedCount);
  });

  test('is silent without a reading', async () => {
    const { store, tones } = await startLevel();
    store.dispatch(startTones());

    jest.advanceTimersByTime(5000);

    expect(tones.playTone).not.toHaveBeenCalled();
  });

  test('plays the level tone at the stored pitch while recalling the hitch height', async () => {
    const { store, tones, emitOrientation } = await startLevel();
    await store.dispatch(saveHitchPosition(2));
    store.dispatch(hitchRecallChanged(true));
    store.dispatch(startTones());

    emitOrientation({ pitch: 2, roll: 3 });
    jest.advanceTimersByTime(100);

    expect(tones.playTone.mock.calls).toEqual([['level']]);
  });
});

test('a calibration after unhitching shifts the hitch pitch together with the readings', async () => {
  const { store } = await startLevel();
  await store.dispatch(saveHitchPosition(2));
  store.dispatch(hitchRecallChanged(true));

  await store.dispatch(saveCalibration({ pitch: 0.5, roll: 0 }));

  expect(selectHitchPitch(store.getState())).toBe(1.5);
});
