import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { selectIsAccuracyLow, selectIsCompassStarting, selectMagneticHeading } from '../compassSlice';
import { describeNorth, type Declination } from '../declination';
import { formatBearing } from '../heading';

export function HeadingReadout({ declination }: { declination: Declination | undefined }): ReactNode {
  const headingText = useAppSelector((state) => {
    const heading = selectMagneticHeading(state);
    return heading === null ? null : formatBearing(heading + (declination?.degrees ?? 0));
  });
  const hasNoReading = !useAppSelector(selectIsCompassStarting) && headingText === null;
  return (
    <View accessible>
      <Text variant="hero" isCentered numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7}>
        {hasNoReading ? 'No reading' : (headingText ?? '–')}
      </Text>
      <Text variant="detail" color="textMuted" isCentered>
        {hasNoReading ? 'Hold the phone flat, away from magnets' : describeNorth(declination)}
      </Text>
    </View>
  );
}

export function CalibrationHint(): ReactNode {
  if (!useAppSelector(selectIsAccuracyLow)) return null;
  return (
    <Notice
      tone="warning"
      title="The compass needs calibrating"
      message="Step away from the rig and any magnets, and wave the phone in a figure 8."
    />
  );
}
