import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';

/** The native spinner keeps turning while a synchronous step blocks the progress bar. */
export function ProgressState({ label, fraction }: { label: string; fraction: number }): ReactNode {
  useAnnouncement(label);
  return (
    <ScrollArea contentContainerStyle={styles.content}>
      <Spinner label={label} />
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="rowTitle" style={styles.label}>
            {label}
          </Text>
          <Text variant="quantity">{Math.round(fraction * 100)}%</Text>
        </View>
        <ProgressBar fraction={fraction} height={8} />
      </Card>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 24 },
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
