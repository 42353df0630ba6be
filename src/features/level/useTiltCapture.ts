import { useCallback, useState } from 'react';
import { useActiveSubscription } from '../../navigation/useActiveSubscription';
import type { CaptureErrorCode } from './calibration';
import { captureTilt } from './levelThunks';
import type { Tilt } from './tilt';

export interface TiltCapture {
  isCapturing: boolean;
  /** Why the last capture was rejected. */
  errorCode: CaptureErrorCode | undefined;
  /** `onCaptured` receives the uncalibrated tilt. Unmounting cancels the capture. */
  startCapture: (onCaptured: (tilt: Tilt) => void) => void;
}

export function useTiltCapture(): TiltCapture {
  const [{ onCaptured, errorCode }, setState] = useState<{
    onCaptured?: (tilt: Tilt) => void;
    errorCode?: CaptureErrorCode;
  }>({});

  const subscribe = useCallback(
    () =>
      captureTilt((result) => {
        setState({ errorCode: result.errorCode });
        if (result.tilt) onCaptured?.(result.tilt);
      }),
    [onCaptured],
  );
  const isCapturing = onCaptured !== undefined;
  useActiveSubscription(subscribe, isCapturing);

  return { isCapturing, errorCode, startCapture: (callback) => setState({ onCaptured: callback }) };
}
