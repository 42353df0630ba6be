import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch } from '../../../store/hooks';
import { CardRow } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { ToggleRow } from '../../../ui/ToggleRow';
import { useFormatter } from '../../../ui/useFormatter';
import { calculateLoadWh } from '../energyBalance';
import { updateLoad } from '../solarCommands';
import type { DraftLoad } from '../solarSetup';
import { describeLoadUsage, formatEnergy } from '../solarText';

interface LoadRowProps {
  load: DraftLoad;
  totalLoadWh: number;
  isFirst: boolean;
  isLast: boolean;
}

export const LoadRow = memo(function LoadRow({
  load,
  totalLoadWh,
  isFirst,
  isLast,
}: LoadRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { formatNumber } = formatter;
  const { hasLargeText } = useTheme();
  const loadWh = calculateLoadWh(load);
  const usageText = describeLoadUsage(load, formatter);
  const share = load.isEnabled && totalLoadWh > 0 ? loadWh / totalLoadWh : 0;
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <ToggleRow
        title={load.name}
        detail={hasLargeText ? undefined : usageText}
        isChecked={load.isEnabled}
        onChange={(isEnabled) => dispatch(updateLoad({ loadId: load.id, changes: { isEnabled } }))}
        action={
          <IconButton
            variant="plain"
            icon={Pencil}
            label={`Edit ${load.name}`}
            onPress={() => navigation.navigate('SolarLoadEdit', { loadId: load.id })}
          />
        }
      />
      <View style={[styles.share, !hasLargeText && styles.shareRow]}>
        {hasLargeText && (
          <Text variant="detail" color="textMuted">
            {usageText}
          </Text>
        )}
        <View style={!hasLargeText && styles.bar}>
          <ProgressBar fraction={share} />
        </View>
        <Text variant="badge" color="textMuted" style={!hasLargeText && styles.shareText}>
          {joinDetails([
            formatEnergy(loadWh, formatter),
            load.isEnabled ? `${formatNumber(share * 100, 0)}%` : 'off',
          ])}
        </Text>
      </View>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  share: { gap: 4, paddingHorizontal: 14, paddingBottom: 10 },
  shareRow: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: -6 },
  bar: { flex: 1, minWidth: 24 },
  shareText: { flexShrink: 1, minWidth: 102, textAlign: 'right' },
});
