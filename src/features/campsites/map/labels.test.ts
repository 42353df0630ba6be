import townData from '../towns/towns.generated.json';
import { listTownCandidates, layoutLabels } from './labels';
import { projectLatLon } from './mercator';

const AREA = { left: 0, top: 0, right: 300, bottom: 300 };

function buildTown(text, x, y) {
  return { key: text, kind: 'town', text, x, y };
}

function listTownNames(lat, lon, zoom) {
  const frame = { viewport: { ...projectLatLon({ lat, lon }), zoom }, width: 400, height: 400 };
  return listTownCandidates(townData, frame).map(({ text }) => text);
}

test.each([
  [100, 'right'],
  [290, 'left'],
])('lays out the label of a town at x = %d on its %s', (x, expectedSide) => {
  expect(layoutLabels([buildTown('Moab', x, 100)], [], AREA, 1)[0].side).toBe(expectedSide);
});

test('omits the later of two labels that collide', () => {
  const labels = layoutLabels([buildTown('Denver', 100, 100), buildTown('Aurora', 115, 102)], [], AREA, 1);

  expect(labels.map(({ text }) => text)).toEqual(['Denver']);
});

test('omits a town that is under a marker', () => {
  const markerBounds = { left: 90, top: 90, right: 110, bottom: 110 };

  expect(layoutLabels([buildTown('Moab', 100, 100)], [markerBounds], AREA, 1)).toEqual([]);
});

test.each([
  [4, false],
  [8, true],
])('at zoom %d, Moab being labelled is %s', (zoom, expectedResult) => {
  expect(listTownNames(38.57, -109.55, zoom).includes('Moab')).toBe(expectedResult);
});

test('lists towns on both sides of the antimeridian', () => {
  expect(listTownNames(-18, 180, 7)).toEqual(expect.arrayContaining(['Labasa', 'Tubou']));
});
