import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme, type ColorToken, type Theme } from './theme';
import { getTextStyle, type TextVariant } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

const styleCache = new Map<string, TextStyle>();

/** Text is the most frequent component, and the renderer skips a style whose identity is unchanged. */
function getThemedStyle({ colors, fontScale }: Theme, variant: TextVariant, color: ColorToken): TextStyle {
  const key = `${variant} ${fontScale} ${colors[color]}`;
  const style =
    styleCache.get(key) ??
    StyleSheet.create({ text: { ...getTextStyle(variant, fontScale), color: colors[color] } }).text;
  styleCache.set(key, style);
  return style;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      // getTextStyle applies the font scale, with a limit for each variant.
      allowFontScaling={false}
      style={[getThemedStyle(theme, variant, color), isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
