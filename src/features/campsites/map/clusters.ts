import Supercluster from 'supercluster';
import type { Campsite } from '../campsite';
import { getWorldSize, projectLatLon, unprojectPoint, unwrapX, type Point } from './mercator';
import { getFrameBounds, getPointBounds, MAX_ZOOM, type Frame } from './viewport';

export interface CampsitePoint extends Point {
  campsite: Campsite;
}

/** One or more campsites that share a marker, in world units. */
export interface Cluster extends Point {
  members: CampsitePoint[];
}

/** The least distance between two markers in dp, which is the size of their touch targets. */
const MARKER_SPACING = 48;
const BIN_SIZE = MARKER_SPACING / 2;

export function projectCampsites(campsites: readonly Campsite[]): CampsitePoint[] {
  return campsites.map((campsite) => {
    const { x, y } = projectLatLon(campsite);
    return { x, y, campsite };
  });
}

function mergeClusters(clusters: readonly Cluster[]): Cluster {
  const members = ([] as CampsitePoint[]).concat(...clusters.map((cluster) => cluster.members));
  const merged = { x: 0, y: 0, members };
  for (const cluster of clusters) {
    merged.x += (cluster.x * cluster.members.length) / members.length;
    merged.y += (cluster.y * cluster.members.length) / members.length;
  }
  return merged;
}

/**
 * Groups the points in `frame` by square bins, each at the position of its first point. That bounds
 * the input of Supercluster by the size of the frame; indexing 20,000 points takes seconds without a JIT.
 */
function binPoints(points: readonly CampsitePoint[], frame: Frame): Cluster[] {
  const { left, top, right, bottom } = getFrameBounds(frame);
  const binsPerWorld = getWorldSize(frame.viewport.zoom) / BIN_SIZE;
  const rowCount = Math.ceil(binsPerWorld) + 1;
  const centerX = frame.viewport.x;

  const bins = new Map<number, Cluster>();
  for (const point of points) {
    if (point.y < top || point.y > bottom) continue;
    const x = unwrapX(point.x, centerX);
    if (x < left || x > right) continue;
    const key = Math.floor(x * binsPerWorld) * rowCount + Math.floor(point.y * binsPerWorld);
    const bin = bins.get(key);
    if (bin) bin.members.push(point);
    else bins.set(key, { x, y: point.y, members: [point] });
  }
  return [...bins.values()];
}

function mergeNeighbors(clusters: readonly Cluster[], frame: Frame): Cluster[] {
  // Zoom 0 of an index whose extent is the world size is the frame's fractional zoom.
  const index = new Supercluster<{ cluster_id?: undefined; source: Cluster }>({
    maxZoom: 0,
    extent: getWorldSize(frame.viewport.zoom),
    radius: MARKER_SPACING,
  });
  // Supercluster grows clusters in input order, so the largest come first and stay where the campsites are.
  const sortedClusters = [...clusters].sort((first, second) => second.members.length - first.members.length);
  index.load(
    sortedClusters.map((source) => {
      // Longitudes relative to the frame's center keep neighbors across the antimeridian adjacent.
      const { lat, lon } = unprojectPoint({ x: source.x - frame.viewport.x + 0.5, y: source.y });
      return {
        type: 'Feature',
        properties: { source },
        geometry: { type: 'Point', coordinates: [lon, lat] },
      };
    }),
  );
  return index.getClusters([-180, -90, 180, 90], 0).map(({ properties }) => {
    if (properties.cluster_id === undefined) return properties.source;
    return mergeClusters(
      index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.source),
    );
  });
}

/** Returns the clusters in `frame`, no two of which are closer than `MARKER_SPACING`. */
export function clusterPoints(points: readonly CampsitePoint[], frame: Frame): Cluster[] {
  let clusters = binPoints(points, frame);
  // A merge moves a marker to its members' center, which can be too close to another marker.
  for (let previousCount = Infinity; clusters.length < previousCount;) {
    previousCount = clusters.length;
    clusters = mergeNeighbors(clusters, frame);
  }
  return clusters;
}

/** False when zooming in from `zoom` cannot give the members separate markers. */
export function isClusterSeparable({ members }: Cluster, zoom: number): boolean {
  const { left, top, right, bottom } = getPointBounds(members);
  return zoom < MAX_ZOOM && Math.hypot(right - left, bottom - top) * getWorldSize(MAX_ZOOM) > MARKER_SPACING;
}
