import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import type { Label } from './labels';

const TEXT_PROPS = {
  campsite: { variant: 'badge', color: 'primary' },
  state: { variant: 'section', color: 'textMuted' },
  town: { variant: 'caption', color: 'text' },
} as const;
const TEXT_ALIGNMENTS = { right: 'left', left: 'right', below: 'center', center: 'center' } as const;
const TOWN_DOT_SIZE = 5;

export function MapLabel({ label }: { label: Label }): ReactNode {
  const { colors } = useTheme();
  const { kind, text, side, bounds, x, y } = label;
  const { left, top, right } = bounds;
  return (
    <>
      {kind === 'town' && (
        <View style={[styles.townDot, { left: x, top: y, backgroundColor: colors.textMuted }]} />
      )}
      <Text
        {...TEXT_PROPS[kind]}
        numberOfLines={1}
        style={[styles.text, { left, top, width: right - left, textAlign: TEXT_ALIGNMENTS[side] }]}
      >
        {text}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute' },
  townDot: {
    position: 'absolute',
    width: TOWN_DOT_SIZE,
    height: TOWN_DOT_SIZE,
    marginLeft: -TOWN_DOT_SIZE / 2,
    marginTop: -TOWN_DOT_SIZE / 2,
    borderRadius: TOWN_DOT_SIZE / 2,
  },
});
