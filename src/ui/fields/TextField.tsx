import { memo, use, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { FocusedFieldContext } from '../ScrollArea';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Field, getFieldBoxStyle, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'onFocus' | 'onBlur'> {
  /** Unit shown at the end of the box. */
  suffix?: string;
  /** A control at the end of the box. */
  accessory?: ReactNode;
  onFocus?: () => void;
  onBlur?: () => void;
}

export const TextField = memo(function TextField({
  label,
  error,
  hint,
  suffix,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<HostInstance>(null);
  const setFocusedField = use(FocusedFieldContext);

  return (
    <Field ref={fieldRef} label={label} error={error} hint={hint}>
      <View style={getFieldBoxStyle(colors, { hasError: Boolean(error), isFocused })}>
        <Input
          aria-label={label}
          onFocus={() => {
            setIsFocused(true);
            setFocusedField(fieldRef.current);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            setFocusedField(null);
            onBlur?.();
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="detail" color="textMuted" numberOfLines={1} style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {accessory}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({ suffix: { maxWidth: '40%', paddingRight: 14 } });
