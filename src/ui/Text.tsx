import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorToken } from './theme';
import { getTextStyle, type TextVariant } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

const CENTERED = { textAlign: 'center' } as const;

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  return (
    <NativeText
      // getTextStyle applies the font scale, with a limit for each variant.
      allowFontScaling={false}
      style={[getTextStyle(variant, fontScale), { color: colors[color] }, isCentered && CENTERED, style]}
      {...props}
    />
  );
}
