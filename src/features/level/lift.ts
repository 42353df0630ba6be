import { toRadians } from '../../lib/angles';
import type { Formatter } from '../../lib/formatter';
import { CM_PER_LENGTH_UNIT, type LengthUnit } from '../../lib/length';
import { appendUnit } from '../../lib/text';
import type { Tilt } from './tilt';

const LIFT_RESOLUTIONS: Record<LengthUnit, number> = { in: 0.25, cm: 0.5 };
const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

export const WHEELS = ['frontLeft', 'frontRight', 'rearLeft', 'rearRight'] as const;
export type Wheel = (typeof WHEELS)[number];

export interface VehicleDimensions {
  trackWidthCm: number;
  /** For a trailer, the distance from the axle to the coupler. */
  wheelbaseCm: number;
}

/** The height in cm of one end of a span above the other; it has the sign of `angle`. */
export function calculateRise(spanCm: number, angle: number): number {
  return spanCm * Math.tan(toRadians(angle));
}

/** Returns the lift in cm that brings each wheel to the height of the highest one. */
export function calculateWheelLifts(tilt: Tilt, dimensions: VehicleDimensions): Record<Wheel, number> {
  const frontRise = calculateRise(dimensions.wheelbaseCm, tilt.pitch);
  const rightRise = calculateRise(dimensions.trackWidthCm, tilt.roll);
  const front = Math.max(0, -frontRise);
  const rear = Math.max(0, frontRise);
  const left = Math.max(0, rightRise);
  const right = Math.max(0, -rightRise);
  return {
    frontLeft: front + left,
    frontRight: front + right,
    rearLeft: rear + left,
    rearRight: rear + right,
  };
}

/** Converts `liftCm` to `unit`, to the nearest ¼ in or 0.5 cm. */
export function roundLift(liftCm: number, unit: LengthUnit): number {
  const resolution = LIFT_RESOLUTIONS[unit];
  return Math.round(liftCm / CM_PER_LENGTH_UNIT[unit] / resolution) * resolution;
}

/** `3¼ in` or `8.5 cm`. `liftCm` must not be negative. */
export function formatLift(liftCm: number, unit: LengthUnit, { formatNumber }: Formatter): string {
  const lift = roundLift(liftCm, unit);
  if (unit === 'cm') return appendUnit(formatNumber(lift), unit);
  const wholeInches = Math.floor(lift);
  const fraction = QUARTER_GLYPHS[(lift - wholeInches) * 4];
  return appendUnit(
    wholeInches === 0 && fraction ? fraction : `${formatNumber(wholeInches)}${fraction}`,
    unit,
  );
}

/** Gives the nearest whole number of layers. */
export function describeLayers(liftCm: number, blockHeightCm: number, { formatCount }: Formatter): string {
  const layerCount = Math.round(liftCm / blockHeightCm);
  return layerCount === 0 ? 'No block' : `${formatCount(layerCount, 'block')} high`;
}
