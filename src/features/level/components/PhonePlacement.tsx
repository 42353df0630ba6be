import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';

interface PhonePlacementProps {
  instruction: string;
  /** Draws the phone after its half turn. */
  isTurned?: boolean;
}

/** A picture of the phone on a surface, with the instruction for one calibration step. */
export function PhonePlacement({ instruction, isTurned }: PhonePlacementProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Svg width={200} height={132} viewBox="-100 -66 200 132" aria-hidden>
        <Rect
          x={-99}
          y={-65}
          width={198}
          height={130}
          rx={18}
          fill={colors.primaryTint}
          stroke={colors.tintBorder}
        />
        <G fill="none" stroke={colors.primary} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <G transform={isTurned ? 'rotate(180)' : undefined}>
            <Rect x={-26} y={-50} width={52} height={100} rx={10} fill={colors.surface} />
            <Path d="M-7 -42H7" />
            <Path d="M0 -22L15 -2H6V24H-6V-2H-15Z" fill={colors.accent} />
          </G>
          {isTurned && (
            <Path d="M48 -34A59 59 0 0 1 48 34m0 -12v12h12M-48 34A59 59 0 0 1 -48 -34m0 12v-12h-12" />
          )}
        </G>
      </Svg>
      <Text isCentered>{instruction}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', gap: 12 } });
