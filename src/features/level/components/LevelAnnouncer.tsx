import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { selectHitchPitch, selectLevelVehicle } from '../levelSelectors';
import { selectHasTimedOut, selectLevelReading } from '../levelSlice';
import { describeReadingError, summarizeReading } from '../levelSummary';
import { isWithinLimit, type Tilt } from '../tilt';
import { useStepOptions } from '../useStepOptions';

const SETTLE_DURATION_MS = 1500;
/** New amounts are announced only after the vehicle has moved by more than this many degrees. */
const MIN_ANNOUNCED_CHANGE = 0.25;

/** Announces the result after it has been stable for `SETTLE_DURATION_MS`, and again only when it changes. */
export function LevelAnnouncer(): null {
  const { system } = useDependencies();
  const reading = useAppSelector(selectLevelReading);
  const errorText = describeReadingError(reading, useAppSelector(selectHasTimedOut));
  const vehicle = useAppSelector(selectLevelVehicle);
  const hitchPitch = useAppSelector(selectHitchPitch);
  const options = useStepOptions();
  const lastAnnouncementRef = useRef<{ text?: string; tilt?: Tilt; hitchPitch?: number | null }>({});

  const summary = reading?.isFlat ? summarizeReading(reading, vehicle, hitchPitch, options) : undefined;
  const text = errorText ?? summary?.text;
  const tilt = summary?.hasAmounts && reading ? reading : undefined;

  const announceResult = useEffectEvent((message: string) => {
    const lastAnnouncement = lastAnnouncementRef.current;
    const isSmallChange =
      tilt &&
      lastAnnouncement.tilt &&
      lastAnnouncement.hitchPitch === hitchPitch &&
      isWithinLimit(
        { pitch: tilt.pitch - lastAnnouncement.tilt.pitch, roll: tilt.roll - lastAnnouncement.tilt.roll },
        MIN_ANNOUNCED_CHANGE,
      );
    if (message === lastAnnouncement.text || isSmallChange) return;
    lastAnnouncementRef.current = { text: message, tilt, hitchPitch };
    system.announceMessage(message);
  });

  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(() => announceResult(text), SETTLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return null;
}
