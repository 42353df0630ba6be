import { buildCampsite } from '../../../test/builders/buildCampsite';
import { calculateDistanceM, findNearbyCampsite, formatCoordinates, isInaccurate } from './campsiteLocation';

const FIX = { latitude: 38, longitude: -109 };

test('calculateDistanceM uses the shorter arc across the antimeridian', () => {
  expect(calculateDistanceM({ latitude: 0, longitude: 179.5 }, { lat: 0, lon: -179.5 })).toBe(111319);
});

test.each([
  [38.00179, -109, true],
  [38.00181, -109, false],
  [38, -109.0022, true],
  [38, -109.0024, false],
])('findNearbyCampsite for a campsite at %d, %d finds it: %s', (lat, lon, expected) => {
  expect(findNearbyCampsite([buildCampsite({ lat, lon })], FIX) !== undefined).toBe(expected);
});

test('findNearbyCampsite returns the nearer of two campsites', () => {
  const campsites = [
    buildCampsite({ name: 'Far', lat: 38.001, lon: -109 }),
    buildCampsite({ name: 'Near', lat: 38.0002, lon: -109 }),
  ];
  expect(findNearbyCampsite(campsites, FIX).name).toBe('Near');
});

test.each([
  [100, false],
  [100.1, true],
])('isInaccurate(%d) is %s', (accuracyM, expected) => {
  expect(isInaccurate(accuracyM)).toBe(expected);
});

test.each([
  [38.696, -109.707, '38.69600, -109.70700'],
  [-0.000001, 0, '0.00000, 0.00000'],
])('formatCoordinates(%d, %d) is %s', (lat, lon, expected) => {
  expect(formatCoordinates({ lat, lon })).toBe(expected);
});
