import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { useTheme } from './theme';
import { useScreenSize } from './useScreenSize';

interface ReadoutCardProps {
  label: string;
  /** Null when there is nothing to show; never a substitute 0. */
  value: string | null;
  detail: string;
}

/** One measured value, which a screen reader reads together with its label and detail. */
export function ReadoutCard({ label, value, detail }: ReadoutCardProps): ReactNode {
  const { hasLargeText } = useTheme();
  const { isNarrow } = useScreenSize();
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="section" color="textMuted">
          {label}
        </Text>
        <Text
          variant={isNarrow || hasLargeText ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {value ?? '–'}
        </Text>
        <Text variant="detail" color="textMuted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

/** Cards of equal width and height, side by side. */
export function ReadoutRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingLeft: 14, paddingRight: 6, paddingVertical: 11 },
  row: { flexDirection: 'row', gap: 12 },
});
