import mapData from './map.generated.json';
import { projectLatLon } from './mercator';
import { layoutTiles } from './tiles';

/** Reads the generator's `Mx yl dx dy ... z` subpaths into absolute points. */
function parseRings(pathData = '') {
  return pathData
    .split('M')
    .slice(1)
    .map((subpath) => {
      const numbers = subpath.match(/-?\d+/g).map(Number);
      const ring = [{ x: numbers[0], y: numbers[1] }];
      for (let index = 2; index < numbers.length; index += 2) {
        ring.push({ x: ring.at(-1).x + numbers[index], y: ring.at(-1).y + numbers[index + 1] });
      }
      return ring;
    });
}

/** The even-odd rule, with which the map is filled. */
function isPointFilled(pathData, x, y) {
  const crossings = parseRings(pathData).flatMap((ring) =>
    ring.filter((start, index) => {
      const end = ring.at(index - 1);
      return (
        start.y > y !== end.y > y && x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)
      );
    }),
  );
  return crossings.length % 2 === 1;
}

function getSurface(lat, lon, zoom) {
  const frame = { viewport: { ...projectLatLon({ lat, lon }), zoom }, width: 0.01, height: 0.01 };
  const [{ tile, left, top, scale }] = layoutTiles(mapData.levels, frame);
  if (isPointFilled(tile.lakes, -left / scale, -top / scale)) return 'lake';
  return isPointFilled(tile.land, -left / scale, -top / scale) ? 'land' : 'sea';
}

describe.each([0.5, 2, 4, 8])('at zoom %d', (zoom) => {
  test.each([
    ['Utah', 'land', 38.7, -109.7],
    ['Brazil', 'land', -10, -55],
    ['Germany', 'land', 51, 10],
    ['Chad', 'land', 15, 19],
    ['Australia', 'land', -24, 134],
    ['Antarctica', 'land', -80, 60],
    ['Chukotka east of the antimeridian', 'land', 66.9, -177],
    ['Chukotka one world to the east', 'land', 66.9, 183],
    ['Lake Superior', 'lake', 47.6, -87.3],
    ['the Caspian Sea', 'sea', 42, 50.5],
    ['the Pacific', 'sea', 10, -140],
    ['the Gulf of Mexico', 'sea', 25, -91],
  ])('draws %s as %s', (_name, expectedSurface, lat, lon) => {
    expect(getSurface(lat, lon, zoom)).toBe(expectedSurface);
  });
});

test('lays out the tiles on both sides of the antimeridian edge to edge', () => {
  const frame = { viewport: { x: 1, y: 0.53, zoom: 5 }, width: 400, height: 100 };

  expect(layoutTiles(mapData.levels, frame).map(({ left }) => left)).toEqual([-312, 200]);
});
