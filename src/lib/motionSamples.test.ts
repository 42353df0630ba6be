import { normalizeAccelerometerSample, normalizeMagnetometerSample } from './motionSamples';

test.each([
  ['android', 'face up', [0, 0, 9.81], [0, 0, 9.81]],
  ['ios', 'face up', [0, 0, -1], [0, 0, 9.81]],
  ['android', 'with the top edge 30° high', [0, 4.9, 8.49], [0, 4.9, 8.49]],
  ['ios', 'with the top edge 30° high', [0, -0.5, -0.866], [0, 4.9, 8.49]],
  ['android', 'with the right edge 30° high', [4.9, 0, 8.49], [4.9, 0, 8.49]],
  ['ios', 'with the right edge 30° high', [-0.5, 0, -0.866], [4.9, 0, 8.49]],
])('normalizes the acceleration of an %s phone that lies %s', (platform, _pose, [x, y, z], expected) => {
  const sample = normalizeAccelerometerSample({ x, y, z, timestamp: 20 }, platform);

  expect([sample.x, sample.y, sample.z]).toEqual(expected.map((value) => expect.closeTo(value)));
});

test.each([
  ['android', -1, 'unreliable'],
  ['android', 0, 'unreliable'],
  ['android', 1, 'low'],
  ['android', 2, 'medium'],
  ['android', 3, 'high'],
  ['ios', -1, 'unreliable'],
  ['ios', 0, 'low'],
  ['ios', 1, 'medium'],
  ['ios', 2, 'high'],
])('maps %s accuracy code %d to %s and keeps the field', (platform, code, accuracy) => {
  const sample = normalizeMagnetometerSample(
    { x: 1, y: 22, z: -44, timestamp: 20, accuracy: code },
    platform,
  );

  expect(sample).toEqual({ x: 1, y: 22, z: -44, timestamp: 20, accuracy });
});
