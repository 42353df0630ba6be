import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { CardRow } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { selectDistanceUnit } from '../../settings/settingsSelectors';
import { MeterSheet } from '../../vehicles/components/MeterSheet';
import { ReadingEditSheet } from '../../vehicles/components/ReadingEditSheet';
import { TruckIllustration } from '../../vehicles/components/TruckIllustration';
import {
  calculateCurrentMeter,
  compareByCreation,
  formatMeterValue,
  getMeterUnit,
  toDisplayValue,
} from '../../vehicles/meter';
import { getIncrementLabel } from '../../vehicles/meterInput';
import type { Vehicle } from '../../vehicles/vehicle';
import { deleteMeterReading } from '../../vehicles/vehiclesCommands';
import { HeaderValue } from '../components/HeaderValue';
import { RecordEditSheet } from '../components/RecordEditSheet';
import { compareLogEntries, type MeterLogEntry } from '../meterLog';
import { selectCurrentMeter, selectMeterLog } from '../meterSelectors';

const ENTRY_ICONS = { absolute: Gauge, increment: Route, lowerBound: Wrench };

const getEntryKey = ({ kind, id }: MeterLogEntry): string => `${kind}:${id}`;

function describeSource(entry: MeterLogEntry): string {
  if (entry.kind === 'lowerBound') return entry.task.name;
  return entry.kind === 'absolute' ? 'Reading' : getIncrementLabel(entry.unit);
}

export function MeterLogScreen({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const distanceUnit = useAppSelector(selectDistanceUnit);
  const currentMeter = useAppSelector((state) => selectCurrentMeter(state, vehicle.id));
  const meterLog = useAppSelector((state) => selectMeterLog(state, vehicle.id));
  const entries = useMemo(() => [...meterLog].sort(compareLogEntries), [meterLog]);
  const [activeSheet, setActiveSheet] = useState<MeterLogEntry | 'update'>();
  const closeSheet = (): void => setActiveSheet(undefined);

  function editEntry(entry: MeterLogEntry): void {
    if (entry.kind === 'lowerBound' && !entry.record)
      navigation.navigate('TaskDetail', { taskId: entry.task.id });
    else setActiveSheet(entry);
  }

  async function confirmAndDelete(readingId: string, valueText: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${valueText}?`,
      message: 'The meter and its tasks are worked out again without this entry.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteMeterReading(readingId));
  }

  function renderEntry({ item: entry, index }: { item: MeterLogEntry; index: number }): ReactElement {
    const sign = entry.kind === 'increment' ? '+' : '';
    const valueText = sign + formatMeterValue(toDisplayValue(entry, distanceUnit), formatter);
    return (
      <CardRow isFirst={index === 0} isLast={index === entries.length - 1}>
        <ListRow
          icon={ENTRY_ICONS[entry.kind]}
          title={valueText}
          detail={joinDetails([formatter.formatDate(entry.date), describeSource(entry)])}
          onPress={() => editEntry(entry)}
          action={
            entry.kind !== 'lowerBound' && (
              <IconButton
                variant="plain"
                icon={Trash}
                label={`Delete ${valueText}`}
                onPress={() => confirmAndDelete(entry.id, valueText)}
              />
            )
          }
        />
      </CardRow>
    );
  }

  function renderSheet(sheet: MeterLogEntry | 'update'): ReactNode {
    if (sheet === 'update')
      return <MeterSheet vehicle={vehicle} currentMeter={currentMeter} onClose={closeSheet} />;
    if (sheet.kind === 'lowerBound')
      return sheet.record && <RecordEditSheet task={sheet.task} record={sheet.record} onClose={closeSheet} />;
    const earlierEntries = entries.filter((entry) => compareByCreation(entry, sheet) < 0);
    const earlierMeter = calculateCurrentMeter(earlierEntries, getMeterUnit(vehicle.meterType, distanceUnit));
    return <ReadingEditSheet reading={sheet} earlierMeter={earlierMeter} onClose={closeSheet} />;
  }

  return (
    <Screen
      title="Meter readings"
      subtitle={vehicle.name}
      headerContent={currentMeter && <HeaderValue text={formatMeterValue(currentMeter, formatter)} />}
      footer={
        !vehicle.isArchived && (
          <Button label="Update meter" icon={Gauge} onPress={() => setActiveSheet('update')} />
        )
      }
    >
      {entries.length > 0 ? (
        <List data={entries} renderItem={renderEntry} keyExtractor={getEntryKey} />
      ) : (
        <ScrollArea>
          <EmptyState
            illustration={<TruckIllustration />}
            title="No readings yet"
            message="Enter what the meter shows, or add each trip, and tasks can come due by use."
          />
        </ScrollArea>
      )}
      {activeSheet && renderSheet(activeSheet)}
    </Screen>
  );
}
