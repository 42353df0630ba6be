import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconProps } from './Icon';
import { useTheme } from './theme';
import { getTextStyle, type TextVariant } from './typography';

/** An icon that is centered on the first line of a neighboring text of `textVariant`. */
export function LineIcon({ textVariant, ...props }: IconProps & { textVariant: TextVariant }): ReactNode {
  const { lineHeight } = getTextStyle(textVariant, useTheme().fontScale);
  return (
    <View style={[styles.line, { height: lineHeight }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
