import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { selectHitchPitch, selectLevelVehicle } from '../levelSelectors';
import { selectHasTimedOut, selectLevelReading } from '../levelSlice';
import { describeProblem, summarizeReading } from '../levelSummary';
import { isWithinLimit, type Tilt } from '../tilt';
import { useStepOptions } from '../useStepOptions';

const SETTLE_DURATION_MS = 1500;
/** New amounts are spoken only after the vehicle has moved by more than this many degrees. */
const MIN_SPOKEN_CHANGE = 0.25;

/** Has a screen reader speak the result once it has settled, and again only after a real change. */
export function LevelAnnouncer(): null {
  const { system } = useDependencies();
  const reading = useAppSelector(selectLevelReading);
  const problem = describeProblem(reading, useAppSelector(selectHasTimedOut));
  const vehicle = useAppSelector(selectLevelVehicle);
  const hitchPitch = useAppSelector(selectHitchPitch);
  const options = useStepOptions();
  const spokenRef = useRef<{ text?: string; tilt?: Tilt; hitchPitch?: number | null }>({});

  const summary = reading?.isFlat ? summarizeReading(reading, vehicle, hitchPitch, options) : undefined;
  const text = problem ?? summary?.text;
  const tilt = summary?.hasAmounts && reading ? reading : undefined;

  const announceResult = useEffectEvent((message: string) => {
    const spoken = spokenRef.current;
    const isSmallChange =
      tilt &&
      spoken.tilt &&
      spoken.hitchPitch === hitchPitch &&
      isWithinLimit(
        { pitch: tilt.pitch - spoken.tilt.pitch, roll: tilt.roll - spoken.tilt.roll },
        MIN_SPOKEN_CHANGE,
      );
    if (message === spoken.text || isSmallChange) return;
    spokenRef.current = { text: message, tilt, hitchPitch };
    system.announceMessage(message);
  });

  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(() => announceResult(text), SETTLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return null;
}
