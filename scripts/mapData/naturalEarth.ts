import { readFileSync } from 'node:fs';
import { geoArea } from 'd3-geo';
import type { LineString, Polygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import { planarTriangleArea, presimplify, simplify } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { projectLatLon, unwrapX } from '../../src/features/campsites/map/mercator';
import type { StateLabel, TileLayer } from '../../src/features/campsites/map/tiles';

type SourceLayer = 'land' | 'lakes' | 'rivers' | 'countries' | 'subunits';
/** `ct` is the centroid as [lon, lat], and `gu` the country's code. */
interface AreaProperties {
  ct: [number, number];
  gu: string;
}
type NaturalEarth = Topology<Record<SourceLayer, GeometryCollection<AreaProperties>>>;
type Triangle = Parameters<typeof planarTriangleArea>[0];

export type Shape = Polygon | LineString;
export type ShapesByLayer = Record<TileLayer, Shape[]>;

/** The area in square world units, so that simplification is uniform on the screen. */
function calculateProjectedArea(triangle: Triangle): number {
  const points = triangle.map(([lon, lat]) => projectLatLon({ lat, lon }));
  return planarTriangleArea(points.map(({ x, y }) => [unwrapX(x, points[0]!.x), y]) as Triangle);
}

export function readNaturalEarth(path: string): NaturalEarth {
  const topology = JSON.parse(readFileSync(path, 'utf8'));
  return presimplify<NaturalEarth['objects']>(topology, calculateProjectedArea);
}

/** Simplification can collapse a small ring, or reverse it so that it encloses the rest of the globe. */
function isValidPolygon(rings: Position[][]): boolean {
  const area = geoArea({ type: 'Polygon', coordinates: rings });
  return area > 1e-9 && area < 2 * Math.PI;
}

function listPolygons(topology: NaturalEarth, layer: SourceLayer): Polygon[] {
  return feature(topology, topology.objects[layer])
    .features.flatMap(({ geometry }) => {
      if (geometry?.type === 'MultiPolygon') return geometry.coordinates;
      return geometry?.type === 'Polygon' ? [geometry.coordinates] : [];
    })
    .filter(isValidPolygon)
    .map((coordinates) => ({ type: 'Polygon', coordinates }));
}

function listLines(
  topology: NaturalEarth,
  layer: SourceLayer,
  filter?: (first: object, second: object) => boolean,
): LineString[] {
  const { coordinates: lines } = mesh(topology, topology.objects[layer], filter ?? (() => true));
  return lines.map((coordinates) => ({ type: 'LineString', coordinates }));
}

/** An arc that only one area uses is a coast. */
function isSharedArc(firstArea: object, secondArea: object): boolean {
  return firstArea !== secondArea;
}

/** Removes each point whose triangle is smaller than `minArea` square world units. */
export function extractShapes(source: NaturalEarth, minArea: number): ShapesByLayer {
  const topology = simplify(source, minArea);
  return {
    land: listPolygons(topology, 'land'),
    lakes: listPolygons(topology, 'lakes'),
    rivers: listLines(topology, 'rivers'),
    stateBorders: listLines(topology, 'subunits', isSharedArc),
    countryBorders: listLines(topology, 'countries', isSharedArc),
  };
}

/** Natural Earth shortens these abbreviations to two letters. */
const STATE_NAMES: Record<string, string> = {
  'AUS.NS': 'NSW',
  'AUS.QL': 'QLD',
  'AUS.TS': 'TAS',
  'AUS.VI': 'VIC',
};
/** Capital districts, which are too small for a label. */
const UNLABELLED_STATES = ['AUS.CT', 'AUS.JB', 'BRA.DF', 'USA.DC'];

export function listStateLabels(source: NaturalEarth): StateLabel[] {
  return feature(source, source.objects.subunits).features.flatMap(({ id, properties }) => {
    const code = `${properties.gu}.${id}`;
    const [lon, lat] = properties.ct;
    return UNLABELLED_STATES.includes(code) ? [] : [{ name: STATE_NAMES[code] ?? String(id), lat, lon }];
  });
}
