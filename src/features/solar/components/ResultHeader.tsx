import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppSelector } from '../../../store/hooks';
import { Badge } from '../../../ui/Badge';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import type { EnergyBalance } from '../energyBalance';
import type { SolarAnalysis } from '../solarAnalysis';
import { selectSolarAnalysis } from '../solarSelectors';
import { describeDepletionPeriod, describeVerdict, formatEnergy, formatRuntime } from '../solarText';

const VERDICT_BADGES = {
  noLoad: { tone: 'primary', icon: PlugZap },
  sustainable: { tone: 'success', icon: TrendingUp },
  deficit: { tone: 'warning', icon: TrendingDown },
} as const;

/** A longer runtime text does not fit one line of the narrowest phone in the `hero` variant. */
const MAX_HERO_LENGTH = 10;

function VerdictBadge({ balance }: { balance: EnergyBalance }): ReactNode {
  return <Badge label={describeVerdict(balance, useFormatter())} {...VERDICT_BADGES[balance.verdict]} />;
}

/** The Solar tab's answer. */
export function ResultHeader({ balance }: { balance: EnergyBalance }): ReactNode {
  const formatter = useFormatter();
  const runtime = formatRuntime(balance, formatter);
  return (
    <View>
      <VerdictBadge balance={balance} />
      <View style={styles.runtimeRow}>
        <Text variant={runtime.length > MAX_HERO_LENGTH ? 'answer' : 'hero'} color="onHeader">
          {runtime}
        </Text>
        {balance.daysWithoutSun !== null && (
          <Text variant="detail" color="onHeaderMuted">
            {formatter.formatFixed(balance.daysWithoutSun, 1)} days with no sun
          </Text>
        )}
      </View>
    </View>
  );
}

interface CompactResultHeaderProps {
  /** Defaults to the analysis of the stored inputs. */
  analysis?: SolarAnalysis;
  hasErrors?: boolean;
}

/** Keeps the result visible above a form and its keyboard. */
export function CompactResultHeader({ analysis, hasErrors }: CompactResultHeaderProps): ReactNode {
  const formatter = useFormatter();
  const { balance, forecast } = useAppSelector((state) => analysis ?? selectSolarAnalysis(state));
  const totals = joinDetails([
    `${formatEnergy(balance.generationWh, formatter)} in`,
    `${formatEnergy(balance.loadWh, formatter)} out`,
    forecast.depletion && `runs out on ${describeDepletionPeriod(forecast.depletion)}`,
  ]);
  return (
    <View style={styles.compact}>
      <View style={styles.compactRow}>
        <Text variant="heading" color="onHeader">
          {hasErrors ? 'No result' : formatRuntime(balance, formatter)}
        </Text>
        <View style={styles.badge}>
          {hasErrors ? (
            <Badge label="Check the marked field" tone="danger" icon={CircleAlert} />
          ) : (
            <VerdictBadge balance={balance} />
          )}
        </View>
      </View>
      <Text variant="detail" color="onHeaderMuted">
        {hasErrors ? 'Your other entries are kept' : totals}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  runtimeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  compact: { gap: 2, marginTop: -4 },
  compactRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  badge: { maxWidth: '100%' },
});
