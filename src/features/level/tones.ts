import type { Tone } from '../../platform/TonePlayer';

/** The level tone continues until the error exceeds the tolerance by this many degrees. */
const TONE_HYSTERESIS = 0.15;
const LEVEL_INTERVAL_MS = 2500;
const MIN_APPROACH_INTERVAL_MS = 150;
const MAX_APPROACH_INTERVAL_MS = 1500;
const APPROACH_INTERVAL_MS_PER_DEGREE = 350;

export interface ToneTarget {
  /** The signed distance in degrees from the goal, on the axis being adjusted. */
  error: number;
  tolerance: number;
}

export interface ToneCue {
  tone: Tone;
  intervalMs: number;
}

export function getToneCue({ error, tolerance }: ToneTarget, previousTone: Tone | undefined): ToneCue {
  const excess = Math.abs(error) - tolerance;
  if (excess <= (previousTone === 'level' ? TONE_HYSTERESIS : 0))
    return { tone: 'level', intervalMs: LEVEL_INTERVAL_MS };
  const intervalMs = MIN_APPROACH_INTERVAL_MS + excess * APPROACH_INTERVAL_MS_PER_DEGREE;
  return { tone: 'approach', intervalMs: Math.min(intervalMs, MAX_APPROACH_INTERVAL_MS) };
}
