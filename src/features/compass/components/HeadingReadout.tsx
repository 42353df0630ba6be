import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { selectIsAccuracyLow, selectIsCompassStarting, selectMagneticHeading } from '../compassSlice';
import { describeNorth, type Declination } from '../declination';
import { formatBearing } from '../heading';

export function HeadingReadout({ declination }: { declination: Declination | undefined }): ReactNode {
  const text = useAppSelector((state) => {
    const heading = selectMagneticHeading(state);
    if (heading !== null) return formatBearing(heading + (declination?.degrees ?? 0));
    return selectIsCompassStarting(state) ? '–' : 'No reading';
  });
  return (
    <View accessible>
      <Text variant="hero" isCentered numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </Text>
      <Text variant="detail" color="textMuted" isCentered>
        {describeNorth(declination)}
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
