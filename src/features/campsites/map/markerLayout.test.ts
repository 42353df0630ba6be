import { layoutMarker } from './markerLayout';

const WORLD_CENTER = { x: 0.5, y: 0.5 };
const FRAME = { viewport: { ...WORLD_CENTER, zoom: 5 }, width: 400, height: 400 };

test.each([
  [1, 200],
  [2, 222],
])('centers the marker of %d campsites at the position at x = %d', (campsiteCount, expectedX) => {
  const cluster = { ...WORLD_CENTER, members: Array(campsiteCount).fill(WORLD_CENTER) };

  expect(layoutMarker(cluster, FRAME, { x: 200, y: 200 }).x).toBe(expectedX);
});
