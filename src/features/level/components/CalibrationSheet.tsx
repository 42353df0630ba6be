import Crosshair from 'lucide-react-native/icons/crosshair';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { useFormatter } from '../../../ui/useFormatter';
import { calculateTwoPositionOffset, isUnturned, type Measurement } from '../calibration';
import { resetCalibration, saveCalibration } from '../levelCommands';
import { selectCalibration, selectOffset } from '../levelSelectors';
import { formatAngle, type Tilt } from '../tilt';
import { useTiltCapture } from '../useTiltCapture';
import { CaptureButton } from './CaptureButton';
import { PhonePlacement } from './PhonePlacement';

type CalibrationMethod = 'twoPosition' | 'zero';

interface MethodSheetProps {
  onMeasured: (offset: Tilt) => void;
  onClose: () => void;
}

function TwoPositionSheet({ onMeasured, onClose }: MethodSheetProps): ReactNode {
  const capture = useTiltCapture();
  const [firstMeasurement, setFirstMeasurement] = useState<Measurement>();

  function acceptMeasurement(measurement: Measurement): void {
    if (!firstMeasurement) setFirstMeasurement(measurement);
    else if (isUnturned(firstMeasurement, measurement)) capture.rejectCapture('NOT_TURNED');
    else onMeasured(calculateTwoPositionOffset(firstMeasurement, measurement));
  }

  return (
    <Sheet
      title={firstMeasurement ? 'Turn the phone 180°' : 'Lay the phone down'}
      subtitle={`Step ${firstMeasurement ? 2 : 1} of 2`}
      onClose={onClose}
      footer={
        <CaptureButton
          capture={capture}
          label={firstMeasurement ? 'Measure again' : 'Measure'}
          onCaptured={acceptMeasurement}
        />
      }
    >
      <PhonePlacement
        isTurned={firstMeasurement !== undefined}
        instruction={
          firstMeasurement
            ? 'Keep it face up on the same spot, with its top edge pointing the opposite way.'
            : 'Any hard, flat surface works, level or not. Tap Measure and hold still for 2 seconds.'
        }
      />
    </Sheet>
  );
}

function ZeroSheet({ onMeasured, onClose }: MethodSheetProps): ReactNode {
  const capture = useTiltCapture();
  return (
    <Sheet
      title="Set as zero"
      onClose={onClose}
      footer={<CaptureButton capture={capture} label="Set as zero" onCaptured={onMeasured} />}
    >
      <Notice
        tone="warning"
        title="The rig must already be level"
        message="Check it with another level first. Any slope it has now will read as level from here on."
      />
      <PhonePlacement instruction="Lay the phone flat, top edge to the front." />
    </Sheet>
  );
}

export function CalibrationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const formatter = useFormatter();
  const isCalibrated = useAppSelector(selectCalibration) !== undefined;
  const currentOffset = useAppSelector(selectOffset);
  const [method, setMethod] = useState<CalibrationMethod>();

  function describeOffset({ pitch, roll }: Tilt): string {
    return `pitch ${formatAngle(pitch, formatter)}, roll ${formatAngle(roll, formatter)}`;
  }

  /** A null `offset` resets the calibration. */
  async function changeCalibration(offset: Tilt | null): Promise<void> {
    const { isCommitted } = await dispatch(offset ? saveCalibration(offset) : resetCalibration());
    if (!isCommitted) return;
    onClose();
    showToast({
      message: offset ? `Calibrated: ${describeOffset(offset)}` : 'Calibration reset',
      onUndo: () => dispatch(isCalibrated ? saveCalibration(currentOffset) : resetCalibration()),
    });
  }

  if (method === 'twoPosition') return <TwoPositionSheet onMeasured={changeCalibration} onClose={onClose} />;
  if (method === 'zero') return <ZeroSheet onMeasured={changeCalibration} onClose={onClose} />;
  return (
    <Sheet
      title="Calibrate"
      subtitle={
        isCalibrated
          ? `Now correcting ${describeOffset(currentOffset)}`
          : 'Corrects for a camera bump or a case'
      }
      onClose={onClose}
    >
      <RowCard>
        <ListRow
          icon={RefreshCw}
          title="Two-position calibration"
          detail="Recommended. Works on any surface, level or not."
          onPress={() => setMethod('twoPosition')}
        />
        <ListRow
          icon={Crosshair}
          title="Set current reading as zero"
          detail="Only when the rig is already level."
          onPress={() => setMethod('zero')}
        />
      </RowCard>
      {isCalibrated && (
        <Button label="Reset calibration" variant="dangerText" onPress={() => changeCalibration(null)} />
      )}
    </Sheet>
  );
}
