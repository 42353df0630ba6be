import Gauge from 'lucide-react-native/icons/gauge';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Card, RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Section, SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { MeterSheet } from '../../vehicles/components/MeterSheet';
import { formatMeterValue } from '../../vehicles/meter';
import type { Vehicle } from '../../vehicles/vehicle';
import { selectRequiredSpares } from '../maintenanceSelectors';
import { selectCurrentMeter } from '../meterSelectors';
import type { TaskSummary } from '../taskSummary';
import { describeSpareStock } from '../taskText';
import { ScheduleCard } from './ScheduleCard';

function MeterSection({ summary, vehicle }: { summary: TaskSummary; vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const currentMeter = useAppSelector((state) => selectCurrentMeter(state, vehicle.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!summary.meter) {
    return (
      <Notice
        title="Going by days only"
        message="This task has no meter reading to count from. Add one now, or when you mark it done."
      >
        <Button
          label="Add a starting reading"
          variant="secondary"
          onPress={() => navigation.navigate('TaskEdit', { taskId: summary.task.id })}
        />
      </Notice>
    );
  }

  return (
    <>
      {summary.meter.progress < 0 && (
        <Notice
          tone="warning"
          message="The last service has a higher reading than the meter. One may be mistyped."
        >
          <Button
            label="Check readings"
            variant="secondary"
            onPress={() => navigation.navigate('MeterLog', { vehicleId: vehicle.id })}
          />
        </Notice>
      )}
      <RowCard>
        <ListRow
          icon={Gauge}
          title="Update meter"
          detail={currentMeter ? `Now at ${formatMeterValue(currentMeter, formatter)}` : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowCard>
      {isSheetOpen && (
        <MeterSheet vehicle={vehicle} currentMeter={currentMeter} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function SparesSection({ taskId }: { taskId: string }): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const spares = useAppSelector((state) => selectRequiredSpares(state, taskId));
  if (spares.length === 0) return null;
  return (
    <Section title="Spares">
      <RowCard>
        {spares.map(({ item, quantity }) => {
          const hasShortage = item.quantity < quantity;
          return (
            <ListRow
              key={item.id}
              icon={hasShortage ? TriangleAlert : Package}
              tone={hasShortage ? 'danger' : 'primary'}
              title={describeSpareStock(item, formatter)}
              // The stock and the bin follow the name, so a long name must not truncate the title.
              maxTitleLineCount={20}
              detail={joinDetails([
                `Uses ${formatter.formatNumber(quantity)}`,
                hasShortage && 'not enough in stock',
              ])}
              onPress={() => navigation.navigate('ItemEdit', { itemId: item.id })}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}

/** The part of the task's detail above its service records. */
export function TaskOverview({
  summary,
  recordCount,
}: {
  summary: TaskSummary;
  recordCount: number;
}): ReactNode {
  const { formatCount } = useFormatter();
  const { task, vehicle } = summary;
  const isActive = !vehicle?.isArchived;
  return (
    <View style={styles.overview}>
      {isActive && <ScheduleCard summary={summary} />}
      {isActive && vehicle && task.meterInterval !== null && (
        <MeterSection summary={summary} vehicle={vehicle} />
      )}
      <SparesSection taskId={task.id} />
      {task.notes ? (
        <Section title="Notes">
          <Card>
            <Text>{task.notes}</Text>
          </Card>
        </Section>
      ) : null}
      <SectionHeader
        title="History"
        detail={recordCount > 0 ? formatCount(recordCount, 'record') : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: 12, paddingTop: 6, paddingBottom: 8 } });
