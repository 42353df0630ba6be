import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useFormatter } from '../../../ui/useFormatter';
import type { EnergyBalance } from '../energyBalance';
import { formatEnergy } from '../solarText';

export function BalanceCard({ balance: { generationWh, loadWh } }: { balance: EnergyBalance }): ReactNode {
  const formatter = useFormatter();
  const { hasLargeText } = useTheme();
  const maxWh = Math.max(generationWh, loadWh);
  const bars = [
    { label: 'Daily generation', energyWh: generationWh, color: 'accent' },
    { label: 'Daily load', energyWh: loadWh, color: 'primary' },
  ] as const;
  return (
    <Card style={styles.card}>
      {bars.map(({ label, energyWh, color }) => (
        <View key={label} accessible style={styles.bar}>
          <View style={!hasLargeText && styles.labelRow}>
            <Text>{label}</Text>
            <Text variant="rowTitle">{formatEnergy(energyWh, formatter)}</Text>
          </View>
          <ProgressBar fraction={maxWh === 0 ? 0 : energyWh / maxWh} color={color} height={10} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  bar: { gap: 4 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
