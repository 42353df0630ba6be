import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { usePosition } from '../../../navigation/usePosition';
import { useStaleFixAge } from '../../../navigation/useStaleFixAge';
import { useAppSelector } from '../../../store/hooks';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { FORECAST_NIGHT_COUNT, type SolarAnalysis } from '../solarAnalysis';
import { selectForecastDate, selectForecastLatitude } from '../solarSelectors';
import type { SolarInputs } from '../solarSetup';
import {
  describeDepletionPeriod,
  describeDepletionTime,
  explainDepletion,
  formatLatitude,
} from '../solarText';
import { BatteryChart } from './BatteryChart';

function ForecastAssumptions({ inputs }: { inputs: SolarInputs }): ReactNode {
  const formatter = useFormatter();
  const latitude = useAppSelector(selectForecastLatitude);
  const date = useAppSelector(selectForecastDate);
  const staleFixAge = useStaleFixAge(usePosition());
  return (
    <Text variant="caption" color="textMuted">
      {joinDetails([
        `From ${formatter.formatNumber(inputs.startChargePct)}% at midday`,
        latitude === null
          ? '12\u00A0h of daylight assumed'
          : `sun at ${formatLatitude(latitude, formatter)} on ${formatter.formatDate(date)}`,
        inputs.estimateLatitude === null && staleFixAge && `position ${staleFixAge} old`,
      ])}
    </Text>
  );
}

export function ForecastCard({ analysis }: { analysis: SolarAnalysis }): ReactNode {
  const formatter = useFormatter();
  const { depletion } = analysis.forecast;
  const depletionTime = depletion && describeDepletionTime(depletion);
  return (
    <Card>
      <View style={styles.titleRow}>
        <Text role="heading" variant="section" color="textMuted">
          Usable battery
        </Text>
        <Text variant="rowTitle" color={depletion ? 'danger' : 'success'} style={styles.outcome}>
          {depletion
            ? `First runs out on ${describeDepletionPeriod(depletion)}`
            : `Lasts ${FORECAST_NIGHT_COUNT} nights or more`}
        </Text>
      </View>
      <BatteryChart analysis={analysis} />
      {depletion && (
        <Text variant="detail">
          {depletionTime && `${depletionTime}. `}
          {explainDepletion(analysis, depletion, formatter)}
        </Text>
      )}
      <ForecastAssumptions inputs={analysis.inputs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  outcome: { maxWidth: '100%' },
});
