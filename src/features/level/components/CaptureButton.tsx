import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import type { CaptureErrorCode, Measurement } from '../calibration';
import type { TiltCapture } from '../useTiltCapture';

const ERROR_TEXTS: Record<CaptureErrorCode, { title: string; message: string }> = {
  UNSTEADY: {
    title: 'The phone moved',
    message: 'Nothing was saved. Put the phone down, keep still in the rig, and try again.',
  },
  NOT_FLAT: { title: 'The phone is not flat', message: 'Nothing was saved. Lay it face up and try again.' },
  NOT_TURNED: {
    title: 'The phone was not turned',
    message: 'Nothing was saved. Give it a half turn and try again.',
  },
  NO_READING: { title: 'The sensor sent no reading', message: 'Nothing was saved. Try again.' },
};

interface CaptureButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  capture: TiltCapture;
  onCaptured: (measurement: Measurement) => void;
}

/** Starts a capture, and shows its progress and the reason for a rejection. */
export function CaptureButton({ capture, label, variant, onCaptured }: CaptureButtonProps): ReactNode {
  const { isCapturing, errorCode, startCapture } = capture;
  useAnnouncement(isCapturing ? 'Hold still' : undefined);
  return (
    <>
      {errorCode && <Notice tone="danger" {...ERROR_TEXTS[errorCode]} />}
      <Button
        label={isCapturing ? 'Hold still…' : label}
        variant={isCapturing ? 'secondary' : variant}
        onPress={() => !isCapturing && startCapture(onCaptured)}
      />
    </>
  );
}
