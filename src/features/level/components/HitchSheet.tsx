import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { useFormatter } from '../../../ui/useFormatter';
import { saveHitchPosition } from '../levelCommands';
import { selectHitchPosition } from '../levelSelectors';
import { hitchRecallChanged } from '../levelSlice';
import type { Tilt } from '../tilt';
import { useTiltCapture } from '../useTiltCapture';
import { CaptureButton } from './CaptureButton';
import { PhonePlacement } from './PhonePlacement';

const SAVE_INSTRUCTION =
  'When the coupler has just cleared the hitch, lay the phone on the floor, top edge to the front. Remember the spot for when you leave.';
const RECALL_INSTRUCTION =
  'Lay the phone on the same spot as before, top edge to the front. It guides the jack back to the saved height.';

export function HitchSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { formatDateTime } = useFormatter();
  const hitchPosition = useAppSelector(selectHitchPosition);
  const capture = useTiltCapture();

  async function saveHeight({ pitch }: Tilt): Promise<void> {
    const { isCommitted } = await dispatch(saveHitchPosition(pitch));
    if (!isCommitted) return;
    onClose();
    showToast({ message: 'Hitch height saved' });
  }

  function startRecall(): void {
    dispatch(hitchRecallChanged(true));
    onClose();
  }

  return (
    <Sheet
      title="Hitch height"
      subtitle={hitchPosition && `Saved ${formatDateTime(hitchPosition.savedAt)}`}
      onClose={onClose}
      footer={
        <>
          <CaptureButton
            capture={capture}
            label={hitchPosition ? 'Save a new height' : 'Save this height'}
            variant={hitchPosition ? 'secondary' : 'primary'}
            onCaptured={saveHeight}
          />
          {hitchPosition && <Button label="Guide me back" onPress={startRecall} />}
        </>
      }
    >
      <PhonePlacement instruction={hitchPosition ? RECALL_INSTRUCTION : SAVE_INSTRUCTION} />
    </Sheet>
  );
}
