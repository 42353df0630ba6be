import type { Cluster } from './clusters';
import type { Point } from './mercator';
import { toFramePoint, type Frame } from './viewport';

/** `x` and `y` are the center, in dp from the frame's top left corner. */
export interface Marker extends Point {
  cluster: Cluster;
  diameter: number;
}

export const DOT_DIAMETER = 18;

function getDiameter({ members }: Cluster): number {
  if (members.length === 1) return DOT_DIAMETER;
  return members.length < 100 ? 30 : 38;
}

/** A cluster has no exact location, so it moves aside if it would hide the position's dot. */
export function layoutMarker(cluster: Cluster, frame: Frame, positionCenter: Point | undefined): Marker {
  const { x, y } = toFramePoint(cluster, frame);
  const marker = { x, y, cluster, diameter: getDiameter(cluster) };
  if (!positionCenter || cluster.members.length === 1) return marker;

  const minDistance = (marker.diameter + DOT_DIAMETER) / 2 - 2;
  if (Math.hypot(x - positionCenter.x, y - positionCenter.y) >= minDistance) return marker;
  const angle = Math.atan2(y - positionCenter.y, x - positionCenter.x);
  return {
    ...marker,
    x: positionCenter.x + minDistance * Math.cos(angle),
    y: positionCenter.y + minDistance * Math.sin(angle),
  };
}
