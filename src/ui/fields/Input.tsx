import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { useTheme } from '../theme';
import { getTextStyle } from '../typography';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInputInstance>;
}

const MULTILINE_MIN_HEIGHT = 84;
const MULTILINE_MAX_HEIGHT = 160;

/** A borderless text input whose cursor, selection and keyboard follow the theme. */
export function Input(props: InputProps): ReactNode {
  const { colors, fontScale, isNight } = useTheme();
  // A lineHeight shifts the text of a single-line input off center on iOS.
  const { fontFamily, fontSize } = getTextStyle('body', fontScale);
  return (
    <TextInput
      allowFontScaling={false}
      autoComplete="off"
      placeholderTextColor={colors.textMuted}
      // iOS draws the cursor in this color and makes the selection translucent; Android uses it as given.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.selection}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      underlineColorAndroid="transparent"
      keyboardAppearance={isNight ? 'dark' : 'light'}
      style={[
        styles.input,
        props.multiline && [
          styles.multiline,
          { minHeight: MULTILINE_MIN_HEIGHT * fontScale, maxHeight: MULTILINE_MAX_HEIGHT * fontScale },
        ],
        { fontFamily, fontSize, color: colors.text },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: 50, paddingHorizontal: 14, paddingVertical: 8 },
  multiline: { paddingTop: 14, paddingBottom: 14, verticalAlign: 'top' },
});
