import fc from 'fast-check';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { clusterPoints, isClusterSeparable, projectCampsites } from './clusters';
import { getWorldSize } from './mercator';

function createFrame(zoom, x = 0.5) {
  return { viewport: { x, y: 0.5, zoom }, width: 400, height: 400 };
}

function clusterCoordinates(coordinates, frame) {
  const campsites = coordinates.map(([lat, lon], index) =>
    buildCampsite({ name: `Site ${index}`, lat, lon }),
  );
  return clusterPoints(projectCampsites(campsites), frame);
}

function listMemberCounts(clusters) {
  return clusters.map(({ members }) => members.length);
}

const degrees = fc.integer({ min: -1500, max: 1500 }).map((hundredths) => hundredths / 100);
const coordinateLists = fc.array(fc.tuple(degrees, degrees), { maxLength: 300, size: 'max' });
const PROPERTY_OPTIONS = { seed: 5, numRuns: 40 };

test.each([
  [5, [2]],
  [7, [1, 1]],
])('at zoom %d, two campsites a degree apart give clusters of %j', (zoom, expectedCounts) => {
  expect(
    listMemberCounts(
      clusterCoordinates(
        [
          [0, 0],
          [0, 1],
        ],
        createFrame(zoom),
      ),
    ),
  ).toEqual(expectedCounts);
});

test('clusters neighbors across the antimeridian', () => {
  const clusters = clusterCoordinates(
    [
      [0, 179.5],
      [0, -179.5],
    ],
    createFrame(5, 1),
  );

  expect(listMemberCounts(clusters)).toEqual([2]);
});

test('omits campsites outside the frame', () => {
  expect(
    clusterCoordinates(
      [
        [0, 90],
        [60, 0],
      ],
      createFrame(5),
    ),
  ).toEqual([]);
});

test('puts each campsite of the frame in exactly one cluster', () => {
  fc.assert(
    fc.property(coordinateLists, (coordinates) => {
      const ids = clusterCoordinates(coordinates, createFrame(4)).flatMap(({ members }) =>
        members.map(({ campsite }) => campsite.id),
      );

      expect([ids.length, new Set(ids).size]).toEqual([coordinates.length, coordinates.length]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps clusters a touch target apart', () => {
  fc.assert(
    fc.property(coordinateLists, (coordinates) => {
      const clusters = clusterCoordinates(coordinates, createFrame(4));
      const distances = clusters.flatMap((first, index) =>
        clusters
          .slice(index + 1)
          .map((second) => Math.hypot(first.x - second.x, first.y - second.y) * getWorldSize(4)),
      );

      expect(Math.min(...distances)).toBeGreaterThan(47.9);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [0, 5, false],
  [0.01, 5, false],
  [0.1, 5, true],
  [0.1, 12, false],
])('for campsites %d° apart at zoom %d, isClusterSeparable is %s', (lon, zoom, expectedResult) => {
  const [cluster] = clusterCoordinates(
    [
      [0, 0],
      [0, lon],
    ],
    createFrame(5),
  );

  expect(isClusterSeparable(cluster, zoom)).toBe(expectedResult);
});
