import type { Vehicle } from '../vehicles/vehicle';
import {
  calculateHitchError,
  createHitchStep,
  hasDimensions,
  listAnnouncedSteps,
  MAX_CORRECTABLE_ANGLE,
  type StepOptions,
} from './levelingSteps';
import { describeHighSide, formatAngle, isLevel, isWithinLimit, type LevelReading } from './tilt';

export interface LevelSummary {
  text: string;
  /** True when `text` holds amounts, which change with each tenth of a degree. */
  hasAmounts: boolean;
}

/** Null while the sensor starts, and when the reading is usable. */
export function describeReadingError(reading: LevelReading | null, hasTimedOut: boolean): string | null {
  if (hasTimedOut) return 'No reading';
  return reading && !reading.isFlat ? 'Lay the phone flat' : null;
}

/** The result of a flat `reading` for a screen reader. `hitchPitch` is null unless it is being recalled. */
export function summarizeReading(
  reading: LevelReading,
  vehicle: Vehicle | undefined,
  hitchPitch: number | null,
  options: StepOptions,
): LevelSummary {
  if (vehicle && hitchPitch !== null) {
    const step = createHitchStep(calculateHitchError(reading.pitch, hitchPitch), vehicle, options);
    return { text: step.title, hasAmounts: step.part !== null };
  }
  if (isLevel(reading)) return { text: 'Level', hasAmounts: false };
  if (vehicle && hasDimensions(vehicle) && isWithinLimit(reading, MAX_CORRECTABLE_ANGLE))
    return { text: listAnnouncedSteps(reading, vehicle, options).join('. '), hasAmounts: true };

  const sentences = (['roll', 'pitch'] as const)
    .filter((axis) => reading[axis] !== 0)
    .map(
      (axis) =>
        `${describeHighSide(axis, reading[axis])} ${formatAngle(Math.abs(reading[axis]), options.formatter)}`,
    );
  return { text: sentences.join('. '), hasAmounts: true };
}
