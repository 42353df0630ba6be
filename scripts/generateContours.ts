/** Writes the contour lines of the headers and illustrations, from seeded noise. */
import { writeFileSync } from 'node:fs';
import { contours } from 'd3-contour';
import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

const OUTPUT_PATH = 'src/ui/contours.generated.json';
const SEEDS = [0.11, 0.29, 0.47, 0.63, 0.83];
const WIDTH = 400;
const HEIGHT = 300;
const CELL_SIZE = 5;
/** Cells beyond each edge, so that the segments that close a contour along the grid border are not visible. */
const MARGIN_CELL_COUNT = 3;
const LEVEL_COUNT = 16;
const COLUMN_COUNT = WIDTH / CELL_SIZE + 2 * MARGIN_CELL_COUNT;
const ROW_COUNT = HEIGHT / CELL_SIZE + 2 * MARGIN_CELL_COUNT;

function createElevations(seed: number): number[] {
  const getNoise = createNoise2D(randomLcg(seed));
  return Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
    const x = (index % COLUMN_COUNT) / 58;
    const y = Math.floor(index / COLUMN_COUNT) / 58;
    return getNoise(x, y) + 0.26 * getNoise(x * 2.6 + 9, y * 2.6) + 0.04 * getNoise(x * 6, y * 6 + 9);
  });
}

function isInsideViewBox([x, y]: number[]): boolean {
  return x! >= 0 && x! <= WIDTH && y! >= 0 && y! <= HEIGHT;
}

/** Draws quadratic curves through the midpoints of every fourth vertex, which smooths and shortens the ring. */
function createRingPath(ring: number[][]): string {
  const points = ring
    .filter((_, index) => index % 4 === 1)
    .map((point) => point.map((value) => Math.round((value - MARGIN_CELL_COUNT) * CELL_SIZE)));
  if (points.length < 4) return '';
  const getMidpoint = (index: number): number[] =>
    points.at(index)!.map((value, axis) => (value + points.at(index - 1)![axis]!) / 2);
  const curves = points.map((point, index) => {
    const start = getMidpoint(index);
    return [...point, ...getMidpoint((index + 1) % points.length)].map(
      (value, valueIndex) => value - start[valueIndex % 2]!,
    );
  });
  const isVisible = (index: number): boolean =>
    [-1, 0, 1].some((offset) => isInsideViewBox(points[(index + offset + points.length) % points.length]!));
  return curves
    .map((curve, index) => {
      if (!isVisible(index)) return '';
      const startsSubpath = index === 0 || !isVisible(index - 1);
      return (startsSubpath ? `M${getMidpoint(index).join(' ')}q` : ' ') + curve.join(' ');
    })
    .join('')
    .replaceAll(' -', '-');
}

function createPattern(seed: number): { minorPath: string; majorPath: string } {
  const thresholds = Array.from({ length: LEVEL_COUNT }, (_, index) => (index / LEVEL_COUNT) * 2 - 0.95);
  const levelPaths = contours()
    .size([COLUMN_COUNT, ROW_COUNT])
    .thresholds(thresholds)(createElevations(seed))
    .map((contour) => contour.coordinates.flat().map(createRingPath).join(''));
  return {
    minorPath: levelPaths.filter((_, index) => index % 4 !== 0).join(''),
    majorPath: levelPaths.filter((_, index) => index % 4 === 0).join(''),
  };
}

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({ width: WIDTH, height: HEIGHT, patterns: SEEDS.map(createPattern) }),
);
