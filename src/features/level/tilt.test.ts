import { createOrientationSamples } from '../../../dev/fakes/orientationSamples';
import { normalizeAccelerometerSample } from '../../lib/motionSamples';
import { createLevelReading, isLevel } from './tilt';

const NO_OFFSET = { pitch: 0, roll: 0 };

function readTilt(pitch, roll, { offset = NO_OFFSET, previousReading = null } = {}) {
  const { accelerometer } = createOrientationSamples({ pitch, roll, heading: 0 }, 0);
  return createLevelReading(accelerometer, offset, previousReading);
}

test.each([
  ['android', { x: 0, y: 0.342, z: 9.801 }, 2, 0],
  ['android', { x: 0.342, y: 0, z: 9.801 }, 0, 2],
  ['android', { x: -0.342, y: -0.171, z: 9.799 }, -1, -2],
  ['ios', { x: 0, y: -0.0349, z: -0.9994 }, 2, 0],
  ['ios', { x: -0.0349, y: 0, z: -0.9994 }, 0, 2],
  ['ios', { x: 0.0349, y: 0.0175, z: -0.9992 }, -1, -2],
])('reads the raw %s sample %j as pitch %d and roll %d', (platform, sample, pitch, roll) => {
  const acceleration = normalizeAccelerometerSample({ ...sample, timestamp: 0 }, platform);

  expect(createLevelReading(acceleration, NO_OFFSET, null)).toEqual({ pitch, roll, isFlat: true });
});

test('subtracts the calibration offset', () => {
  expect(readTilt(2, -1, { offset: { pitch: 0.8, roll: -0.3 } })).toMatchObject({ pitch: 1.2, roll: -0.7 });
});

test('never returns negative zero', () => {
  expect(readTilt(-0.04, 0).pitch).toBe(0);
});

test('clamps an angle beyond 45° and marks the phone as not flat', () => {
  expect(readTilt(-70, 0)).toEqual({ pitch: -45, roll: 0, isFlat: false });
});

test('isLevel is false for a face-down phone', () => {
  expect(isLevel(createLevelReading({ x: 0, y: 0, z: -9.81 }, NO_OFFSET, null))).toBe(false);
});

test.each([
  [0.5, -0.5, true],
  [0.54, 0, true],
  [0.56, 0, false],
  [0, -0.6, false],
])('isLevel at pitch %d and roll %d is %s', (pitch, roll, expected) => {
  expect(isLevel(readTilt(pitch, roll))).toBe(expected);
});

test.each([
  [1.46, 1.4],
  [1.48, 1.5],
])('after a displayed 1.4°, a measured %d° displays as %d°', (pitch, expected) => {
  expect(readTilt(pitch, 0, { previousReading: readTilt(1.4, 0) }).pitch).toBe(expected);
});
