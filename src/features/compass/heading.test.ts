import { createOrientationSamples } from '../../../dev/fakes/orientationSamples';
import { normalizeAccelerometerSample } from '../../lib/motionSamples';
import { calculateHeading, calculateTurn, formatBearing } from './heading';

const HEADINGS = Array.from({ length: 24 }, (_, index) => index * 15);
const RAW_ACCELERATION_SCALE = { android: 1, ios: -1 / 9.80665 };
const FACE_UP = { x: 0, y: 0, z: 9.81 };

function measureHeading(orientation, platform) {
  const { accelerometer, magnetometer } = createOrientationSamples(orientation, 0);
  const scale = RAW_ACCELERATION_SCALE[platform];
  const rawSample = { x: accelerometer.x * scale, y: accelerometer.y * scale, z: accelerometer.z * scale };
  return calculateHeading(normalizeAccelerometerSample(rawSample, platform), magnetometer) ?? NaN;
}

describe.each(['android', 'ios'])('from raw %s samples', (platform) => {
  test.each([
    [0, 0],
    [30, 20],
    [-25, -30],
    [55, 10],
    [65, 0],
    [90, 0],
    [125, 0],
  ])('the heading is within 1° at every 15° with pitch %d and roll %d', (pitch, roll) => {
    const errors = HEADINGS.map((heading) =>
      Math.abs(calculateTurn(heading, measureHeading({ pitch, roll, heading }, platform))),
    );

    expect(Math.max(...errors)).toBeLessThan(1);
  });
});

test.each([
  [{ x: 0, y: 22, z: -44 }, 0],
  [{ x: -22, y: 0, z: -44 }, 90],
  [{ x: 22, y: 0, z: 44 }, 270],
])('a flat phone in the field %j has the heading %d', (magneticField, expected) => {
  expect(calculateHeading(FACE_UP, magneticField)).toBeCloseTo(expected);
});

test('the heading does not jump while a rolled phone is raised through 60°', () => {
  const [below, above] = [59.9, 60.1].map((pitch) =>
    measureHeading({ pitch, roll: 10, heading: 90 }, 'android'),
  );

  expect(Math.abs(above - below)).toBeLessThan(1);
});

test.each([
  ['a zero field', FACE_UP, { x: 0, y: 0, z: 0 }],
  ['a vertical field', FACE_UP, { x: 0, y: 0, z: -55 }],
  ['a zero acceleration', { x: 0, y: 0, z: 0 }, { x: 0, y: 22, z: -44 }],
  ['a top edge that points down', { x: 0, y: -9.81, z: 0 }, { x: 22, y: 44, z: 0 }],
])('returns null for %s', (_description, acceleration, magneticField) => {
  expect(calculateHeading(acceleration, magneticField)).toBeNull();
});

test.each([
  [312.2, '312° NW'],
  [359.6, '0° N'],
  [-10, '350° N'],
  [450, '90° E'],
])('formats the bearing %d as "%s"', (bearing, expected) => {
  expect(formatBearing(bearing)).toBe(expected);
});
