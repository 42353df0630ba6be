import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { useScreenSize } from '../useScreenSize';
import { Field, getFieldBoxStyle, IsHalfWidthContext, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field whose value is selected in a sheet. Its accessible name is "<label>, <value>". */
export function PickerField({
  valueText,
  placeholder = 'None',
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();
  const isHalfWidth = use(IsHalfWidthContext);
  const hasRoomForIcon = !(isNarrow && isHalfWidth) || valueText === null;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[getFieldBoxStyle(colors, { hasError: Boolean(fieldProps.error) }), styles.box]}
      >
        <Text color={valueText === null ? 'textMuted' : 'text'} numberOfLines={2} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        {hasRoomForIcon && <Icon icon={icon} size={20} color="textMuted" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 8, paddingHorizontal: 14, paddingVertical: 4 },
  value: { flex: 1 },
});
