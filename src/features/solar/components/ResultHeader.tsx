import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { joinDetails } from '../../../lib/text';
import { useAppSelector } from '../../../store/hooks';
import { Badge } from '../../../ui/Badge';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { useIsKeyboardVisible } from '../../../ui/useIsKeyboardVisible';
import { useIsCompact } from '../../../ui/useIsCompact';
import type { EnergyBalance } from '../energyBalance';
import type { SolarAnalysis } from '../solarAnalysis';
import { selectSolarAnalysis } from '../solarSelectors';
import {
  describeDepletionPeriod,
  describeVerdict,
  formatEnergy,
  formatRuntime,
  VERDICT_LABELS,
} from '../solarText';

const VERDICT_BADGES = {
  noLoad: { tone: 'primary', icon: PlugZap },
  sustainable: { tone: 'success', icon: TrendingUp },
  deficit: { tone: 'warning', icon: TrendingDown },
} as const;

/** In the `hero` variant, a longer runtime text or a narrower screen leaves no room for its captions. */
const MAX_HERO_LENGTH = 8;
const MIN_HERO_SCREEN_WIDTH = 375;

function VerdictBadge({ balance }: { balance: EnergyBalance }): ReactNode {
  return <Badge label={describeVerdict(balance, useFormatter())} {...VERDICT_BADGES[balance.verdict]} />;
}

/** The verdict and the runtime, in the header of the Solar tab. */
export function ResultHeader({ balance }: { balance: EnergyBalance }): ReactNode {
  const formatter = useFormatter();
  const isNarrow = useSafeAreaFrame().width < MIN_HERO_SCREEN_WIDTH;
  const { hasLargeText } = useTheme();
  const runtime = formatRuntime(balance, formatter);
  const daysWithoutSunText = balance.daysWithoutSun !== null && (
    <Text variant="detail" color="onHeaderMuted">
      {formatter.formatFixed(balance.daysWithoutSun, 1)} days with no sun
    </Text>
  );
  return (
    <View>
      <VerdictBadge balance={balance} />
      <View style={styles.runtimeRow}>
        <Text variant={isNarrow || runtime.length > MAX_HERO_LENGTH ? 'answer' : 'hero'} color="onHeader">
          {runtime}
        </Text>
        <View>
          <Text variant="label" color="onHeader">
            Runtime
          </Text>
          {!hasLargeText && daysWithoutSunText}
        </View>
      </View>
      {hasLargeText && daysWithoutSunText}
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
  const isCompact = useIsCompact();
  const isKeyboardVisible = useIsKeyboardVisible();

  // The keyboard leaves room for only one line of results above the focused field.
  if (isKeyboardVisible && isCompact) {
    return (
      <Text variant="rowTitle" color="onHeader" numberOfLines={1}>
        {hasErrors
          ? 'No result'
          : joinDetails([formatRuntime(balance, formatter), VERDICT_LABELS[balance.verdict]])}
      </Text>
    );
  }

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
  runtimeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, marginTop: 4 },
  compact: { gap: 2, marginTop: -4 },
  compactRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 4 },
  badge: { maxWidth: '100%' },
});
