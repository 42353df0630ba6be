import { projectLatLon, unprojectPoint } from './mercator';
import { fitViewport, getPointBounds, panViewport, scaleViewport, toFramePoint } from './viewport';

const SIZE = { width: 512, height: 256 };

function fitCoordinates(coordinates) {
  const points = coordinates.map(([lat, lon]) => projectLatLon({ lat, lon }));
  return fitViewport(getPointBounds(points), SIZE, { x: 0, y: 0 }, 7);
}

test('fits the points to the width of the map', () => {
  expect(
    fitCoordinates([
      [0, 0],
      [0, 90],
    ]),
  ).toEqual({ x: 0.625, y: 0.5, zoom: 3 });
});

test('fits points on both sides of the antimeridian by the shorter arc', () => {
  expect(
    fitCoordinates([
      [0, 135],
      [0, -135],
    ]),
  ).toEqual({ x: 1, y: 0.5, zoom: 3 });
});

test('fits a single point at maxZoom', () => {
  expect(fitCoordinates([[0, 0]])).toEqual({ x: 0.5, y: 0.5, zoom: 7 });
});

test('centers on the contiguous US without points', () => {
  const { lat, lon } = unprojectPoint(fitCoordinates([]));

  expect([Math.round(lat), Math.round(lon)]).toEqual([38, -96]);
});

test('projects a pole to the edge of the world', () => {
  expect(projectLatLon({ lat: -90, lon: 0 }).y).toBeCloseTo(1);
});

test('pans across the antimeridian without a jump', () => {
  expect(panViewport({ x: 1, y: 0.5, zoom: 2 }, { x: -256, y: 0 }, SIZE).x).toBe(1.25);
});

test('stops a pan at the north edge of the world', () => {
  expect(panViewport({ x: 0.5, y: 0.5, zoom: 2 }, { x: 0, y: 5000 }, SIZE).y).toBe(0.125);
});

test('keeps the point under the focus still while scaling', () => {
  const viewport = scaleViewport({ x: 0.5, y: 0.5, zoom: 2 }, 4, { x: 384, y: 192 }, SIZE);

  expect(toFramePoint({ x: 0.625, y: 0.5625 }, { ...SIZE, viewport })).toEqual({ x: 384, y: 192 });
});

test.each([
  [1e-6, 1],
  [1e6, 12],
])('limits a scale of %d to zoom %d', (scale, expectedZoom) => {
  expect(scaleViewport({ x: 0.5, y: 0.5, zoom: 5 }, scale, { x: 0, y: 0 }, SIZE).zoom).toBe(expectedZoom);
});
