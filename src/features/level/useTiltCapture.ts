import { useCallback, useState } from 'react';
import { useActiveSubscription } from '../../navigation/useActiveSubscription';
import type { CaptureErrorCode, Measurement } from './calibration';
import { captureTilt } from './levelThunks';

export interface TiltCapture {
  isCapturing: boolean;
  /** Why the last capture was rejected. */
  errorCode: CaptureErrorCode | undefined;
  /** Unmounting cancels the capture. */
  startCapture: (onCaptured: (measurement: Measurement) => void) => void;
  /** Lets `onCaptured` reject its measurement. */
  rejectCapture: (errorCode: CaptureErrorCode) => void;
}

export function useTiltCapture(): TiltCapture {
  const [{ onCaptured, errorCode }, setState] = useState<{
    onCaptured?: (measurement: Measurement) => void;
    errorCode?: CaptureErrorCode;
  }>({});

  const subscribe = useCallback(
    () =>
      captureTilt((result) => {
        setState({ errorCode: result.errorCode });
        if (result.measurement) onCaptured?.(result.measurement);
      }),
    [onCaptured],
  );
  const isCapturing = onCaptured !== undefined;
  useActiveSubscription(subscribe, isCapturing);

  return {
    isCapturing,
    errorCode,
    startCapture: (callback) => setState({ onCaptured: callback }),
    rejectCapture: (code) => setState({ errorCode: code }),
  };
}
