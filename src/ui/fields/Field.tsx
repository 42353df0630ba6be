import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Children, createContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type HostInstance, type ViewStyle } from 'react-native';
import { LineIcon } from '../LineIcon';
import { Text } from '../Text';
import { RADIUS, useTheme, type Colors } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
}

/** A label, a control, and its error or hint. */
export function Field({
  label,
  error,
  hint,
  children,
  ref,
}: FieldProps & { children: ReactNode; ref?: Ref<HostInstance> }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View style={styles.error}>
          <LineIcon textVariant="detail" icon={CircleAlert} size={15} color="danger" />
          <Text variant="detail" color="danger" style={styles.cell}>
            {error}
          </Text>
        </View>
      ) : null}
      {!error && hint ? (
        <Text variant="detail" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** True for a field that shares its line with another. */
export const IsHalfWidthContext = createContext(false);

/** Fields of equal width side by side; stacked when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { hasLargeText } = useTheme();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <IsHalfWidthContext value={!hasLargeText}>
        {Children.map(
          children,
          (child) => child && <View style={!hasLargeText && styles.cell}>{child}</View>,
        )}
      </IsHalfWidthContext>
    </View>
  );
}

export function getFieldBoxStyle(
  colors: Colors,
  state: { hasError?: boolean; isFocused?: boolean },
): ViewStyle[] {
  const emphasisColor = state.hasError ? colors.danger : state.isFocused ? colors.primary : undefined;
  const boxColors = { backgroundColor: colors.surface, borderColor: emphasisColor ?? colors.border };
  return emphasisColor
    ? [styles.box, boxColors, { boxShadow: `0 0 0 1px ${emphasisColor}` }]
    : [styles.box, boxColors];
}

const styles = StyleSheet.create({
  field: { gap: 5 },
  error: { flexDirection: 'row', gap: 6 },
  row: { flexDirection: 'row', gap: 12 },
  column: { gap: 12 },
  cell: { flex: 1 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
