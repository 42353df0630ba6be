import { listTownsNear, MAIN_TOWN_MAX_ZOOM, type Town, type TownData } from '../towns/townGrid';
import type { Marker } from './markerLayout';
import { projectLatLon, unprojectPoint, type Point } from './mercator';
import type { StateLabel } from './tiles';
import { getFrameBounds, toFramePoint, type Bounds, type Frame } from './viewport';

type LabelKind = 'campsite' | 'state' | 'town';

/** `x` and `y` are the labelled point, in dp from the frame's top left corner. */
export interface LabelCandidate extends Point {
  key: string;
  kind: LabelKind;
  text: string;
}

export interface Label extends LabelCandidate {
  side: 'left' | 'right' | 'below' | 'center';
  bounds: Bounds;
}

interface LabelMetrics {
  /** An upper estimate of the mean character width. */
  characterWidth: number;
  /** The distance from the labelled point to the text. */
  gap: number;
  sides: Label['side'][];
}

const LABEL_METRICS: Record<LabelKind, LabelMetrics> = {
  campsite: { characterWidth: 7, gap: 12, sides: ['right', 'left', 'below'] },
  state: { characterWidth: 11, gap: 0, sides: ['center'] },
  town: { characterWidth: 6.5, gap: 6, sides: ['right', 'left'] },
};
const LINE_HEIGHT = 17;
const MAX_TEXT_WIDTH = 150;
const STATE_ZOOM_RANGE = { min: 3.25, max: 7 };

export function listCampsiteCandidates(markers: readonly Marker[]): LabelCandidate[] {
  return markers
    .filter(({ cluster }) => cluster.members.length === 1)
    .map(({ x, y, cluster }) => {
      const { id, name } = cluster.members[0]!.campsite;
      return { x, y, key: id, kind: 'campsite', text: name };
    });
}

export function listStateCandidates(states: readonly StateLabel[], frame: Frame): LabelCandidate[] {
  const { zoom } = frame.viewport;
  if (zoom < STATE_ZOOM_RANGE.min || zoom > STATE_ZOOM_RANGE.max) return [];
  return states.map((state) => createGeoCandidate(state, 'state', frame));
}

/** In descending order of importance. */
export function listTownCandidates({ mainTowns, allTowns }: TownData, frame: Frame): LabelCandidate[] {
  const zoom = Math.floor(frame.viewport.zoom);
  const { left, top, right, bottom } = getFrameBounds(frame);
  const { lat: north, lon: west } = unprojectPoint({ x: left, y: top });
  const { lat: south, lon: east } = unprojectPoint({ x: right, y: bottom });
  return listTownsNear(zoom <= MAIN_TOWN_MAX_ZOOM ? mainTowns : allTowns, { south, north, west, east })
    .filter(({ minZoom }) => minZoom <= zoom)
    .sort((first, second) => first.minZoom - second.minZoom)
    .map((town) => createGeoCandidate(town, 'town', frame));
}

function createGeoCandidate(feature: Town | StateLabel, kind: LabelKind, frame: Frame): LabelCandidate {
  const { x, y } = toFramePoint(projectLatLon(feature), frame);
  return { x, y, key: `${kind},${feature.lat},${feature.lon}`, kind, text: feature.name };
}

export function getSquareBounds({ x, y }: Point, size: number): Bounds {
  return { left: x - size / 2, top: y - size / 2, right: x + size / 2, bottom: y + size / 2 };
}

function getTextBounds({ x, y, kind, text }: LabelCandidate, side: Label['side'], fontScale: number): Bounds {
  const { characterWidth, gap } = LABEL_METRICS[kind];
  const width = Math.min(MAX_TEXT_WIDTH, (text.length + 1) * characterWidth) * fontScale;
  const height = LINE_HEIGHT * fontScale;
  const left = { right: x + gap, left: x - gap - width, below: x - width / 2, center: x - width / 2 }[side];
  const top = side === 'below' ? y + gap : y - height / 2;
  return { left, top, right: left + width, bottom: top + height };
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Gives each candidate in turn the first side on which it is within `area` and covers nothing. */
export function layoutLabels(
  candidates: readonly LabelCandidate[],
  obstacles: readonly Bounds[],
  area: Bounds,
  fontScale: number,
): Label[] {
  const occupiedBounds = [...obstacles];
  function isFree(bounds: Bounds): boolean {
    const isInArea =
      bounds.left >= area.left &&
      bounds.right <= area.right &&
      bounds.top >= area.top &&
      bounds.bottom <= area.bottom;
    return isInArea && !occupiedBounds.some((occupied) => doBoundsOverlap(bounds, occupied));
  }

  const labels: Label[] = [];
  for (const candidate of candidates) {
    const { gap, sides } = LABEL_METRICS[candidate.kind];
    const dotBounds = getSquareBounds(candidate, gap);
    // A campsite's own marker is among the obstacles.
    if (candidate.kind !== 'campsite' && !isFree(dotBounds)) continue;
    const side = sides.find((side) => isFree(getTextBounds(candidate, side, fontScale)));
    if (!side) continue;
    const bounds = getTextBounds(candidate, side, fontScale);
    occupiedBounds.push(bounds, dotBounds);
    labels.push({ ...candidate, side, bounds });
  }
  return labels;
}
