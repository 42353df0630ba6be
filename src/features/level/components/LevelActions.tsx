import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button, ButtonRow } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { updateLevelSettings } from '../levelCommands';
import { selectHitchPitch, selectLevelSettings } from '../levelSelectors';
import { hitchRecallChanged, selectToneAxis, toneAxisChanged } from '../levelSlice';

const AXIS_OPTIONS = [
  { axis: 'roll', label: 'Side to side' },
  { axis: 'pitch', label: 'Front to back' },
] as const;

function ToneAxisChoice(): ReactNode {
  const dispatch = useAppDispatch();
  const toneAxis = useAppSelector(selectToneAxis);
  return (
    <View role="radiogroup" aria-label="Direction that the tones follow" style={styles.axes}>
      {AXIS_OPTIONS.map(({ axis, label }) => (
        <Chip
          key={axis}
          role="radio"
          label={label}
          icon={axis === toneAxis ? Volume2 : undefined}
          isSelected={axis === toneAxis}
          onPress={() => dispatch(toneAxisChanged(axis))}
        />
      ))}
    </View>
  );
}

export function LevelActions({ onCalibrate }: { onCalibrate: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { isSoundEnabled } = useAppSelector(selectLevelSettings);
  const isRecallingHitch = useAppSelector(selectHitchPitch) !== null;
  return (
    <>
      {isSoundEnabled && !isRecallingHitch && <ToneAxisChoice />}
      <ButtonRow>
        <Button
          label={isSoundEnabled ? 'Sound on' : 'Sound off'}
          icon={isSoundEnabled ? Volume2 : VolumeX}
          variant="secondary"
          onPress={() => dispatch(updateLevelSettings({ isSoundEnabled: !isSoundEnabled }))}
        />
        {isRecallingHitch ? (
          <Button label="Done" icon={Check} onPress={() => dispatch(hitchRecallChanged(false))} />
        ) : (
          <Button label="Calibrate" icon={Crosshair} variant="secondary" onPress={onCalibrate} />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  axes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    marginVertical: -4,
  },
});
