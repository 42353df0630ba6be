import type { Formatter } from '../../lib/formatter';
import type { LengthUnit } from '../../lib/length';
import { roundToDecimals } from '../../lib/numbers';
import { isTrailer, type Vehicle } from '../vehicles/vehicle';
import {
  calculateRise,
  calculateWheelLifts,
  describeLayers,
  formatLift,
  roundLift,
  WHEELS,
  type VehicleDimensions,
  type Wheel,
} from './lift';
import { formatAngle, isWithinLimit, LEVEL_TOLERANCE, type Tilt } from './tilt';

/** Beyond this angle in degrees, blocks and jacks are not a safe way to level. */
export const MAX_CORRECTABLE_ANGLE = 10;
/** In degrees. Tighter than `LEVEL_TOLERANCE`, because the coupler must clear the hitch ball. */
export const HITCH_TOLERANCE = 0.1;

export type MeasuredVehicle = Vehicle & VehicleDimensions;

export interface StepOptions {
  blockHeightCm: number;
  lengthUnit: LengthUnit;
  formatter: Formatter;
}

/** A part of the vehicle's top view. */
export type VehiclePart = Wheel | 'left' | 'right' | 'tongue';

export interface LevelingStep {
  title: string;
  detail: string;
  /** Null when the step needs no action. */
  part: VehiclePart | null;
}

export interface WheelStep extends LevelingStep {
  wheelLabel: string;
}

const WHEEL_LABELS: Record<Wheel, string> = {
  frontLeft: 'Front left',
  frontRight: 'Front right',
  rearLeft: 'Rear left',
  rearRight: 'Rear right',
};

export function hasDimensions(vehicle: Vehicle): vehicle is MeasuredVehicle {
  return vehicle.trackWidthCm !== null && vehicle.wheelbaseCm !== null;
}

/** `pitchError` is positive when the front is too high. Without `wheelbaseCm` the amount is an angle. */
function describeJackMove(
  pitchError: number,
  vehicle: Vehicle,
  { lengthUnit, formatter }: StepOptions,
): string {
  const angle = Math.abs(pitchError);
  const amount =
    vehicle.wheelbaseCm === null
      ? formatAngle(angle, formatter)
      : formatLift(calculateRise(vehicle.wheelbaseCm, angle), lengthUnit, formatter);
  return `${pitchError > 0 ? 'Lower' : 'Raise'} ${vehicle.type === 'fifthWheel' ? 'front' : 'tongue'} ${amount}`;
}

function createSideStep(roll: number, vehicle: MeasuredVehicle, options: StepOptions): LevelingStep {
  if (Math.abs(roll) <= LEVEL_TOLERANCE)
    return { title: 'Sides are level', detail: 'Chock the wheels', part: null };
  const lowSide = roll > 0 ? 'left' : 'right';
  const liftCm = calculateRise(vehicle.trackWidthCm, Math.abs(roll));
  return {
    title: `Raise ${lowSide} ${formatLift(liftCm, options.lengthUnit, options.formatter)}`,
    detail: describeLayers(liftCm, options.blockHeightCm, options.formatter),
    part: lowSide,
  };
}

function createTongueStep(pitch: number, vehicle: MeasuredVehicle, options: StepOptions): LevelingStep {
  if (Math.abs(pitch) <= LEVEL_TOLERANCE)
    return { title: 'Ends are level', detail: 'No jack work needed', part: null };
  return { title: describeJackMove(pitch, vehicle, options), detail: 'After you unhitch', part: 'tongue' };
}

/** Side to side comes first, because the trailer must still be hitched to roll onto blocks. */
export function createTrailerSteps(
  tilt: Tilt,
  vehicle: MeasuredVehicle,
  options: StepOptions,
): LevelingStep[] {
  return [createSideStep(tilt.roll, vehicle, options), createTongueStep(tilt.pitch, vehicle, options)];
}

/** One step for each of `WHEELS`, in that order. A vehicle within the tolerance needs no lift. */
export function createWheelSteps(tilt: Tilt, vehicle: MeasuredVehicle, options: StepOptions): WheelStep[] {
  const lifts = calculateWheelLifts(tilt, vehicle);
  return WHEELS.map((wheel) => {
    const liftCm = isWithinLimit(tilt, LEVEL_TOLERANCE) ? 0 : lifts[wheel];
    return {
      wheelLabel: WHEEL_LABELS[wheel],
      title: formatLift(liftCm, options.lengthUnit, options.formatter),
      detail: describeLayers(liftCm, options.blockHeightCm, options.formatter),
      part: roundLift(liftCm, options.lengthUnit) > 0 ? wheel : null,
    };
  });
}

export function calculateHitchError(pitch: number, hitchPitch: number): number {
  return roundToDecimals(pitch - hitchPitch, 1);
}

export function createHitchStep(hitchError: number, vehicle: Vehicle, options: StepOptions): LevelingStep {
  if (Math.abs(hitchError) <= HITCH_TOLERANCE)
    return { title: 'At hitch height', detail: 'Ready to hitch up', part: null };
  return {
    title: describeJackMove(hitchError, vehicle, options),
    detail: 'Back to hitch height',
    part: 'tongue',
  };
}

/** The steps that need action, as sentences for a screen reader. */
export function listAnnouncedSteps(tilt: Tilt, vehicle: MeasuredVehicle, options: StepOptions): string[] {
  if (isTrailer(vehicle.type))
    return createTrailerSteps(tilt, vehicle, options).flatMap((step) => (step.part ? step.title : []));
  return createWheelSteps(tilt, vehicle, options).flatMap((step) =>
    step.part ? `Raise ${step.wheelLabel.toLowerCase()} ${step.title}` : [],
  );
}
