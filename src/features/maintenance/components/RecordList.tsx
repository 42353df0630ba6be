import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { CardRow } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { useFormatter } from '../../../ui/useFormatter';
import { selectDistanceUnit } from '../../settings/settingsSelectors';
import { formatMeterValue } from '../../vehicles/meter';
import { deleteRecord } from '../maintenanceCommands';
import { getDisplayOdometer, type HistoryEntry } from '../serviceHistory';
import { RecordEditSheet } from './RecordEditSheet';

interface RecordListProps {
  entries: readonly HistoryEntry[];
  /** The row title. With `task`, the date moves to the detail line. */
  titleField: 'task' | 'date';
  header?: ReactElement;
  emptyState?: ReactElement;
}

const getEntryKey = ({ record }: HistoryEntry): string => record.id;

/** Service records, each of which can be edited and deleted. */
export function RecordList({ entries, titleField, header, emptyState }: RecordListProps): ReactNode {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const distanceUnit = useAppSelector(selectDistanceUnit);
  const [editedEntry, setEditedEntry] = useState<HistoryEntry>();

  async function confirmAndDelete({ task, record }: HistoryEntry): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this record?',
      message: `${task.name}, ${formatter.formatFullDate(record.doneAt)}. The due date is worked out again without it.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteRecord(record.id));
  }

  function renderEntry({ item: entry, index }: { item: HistoryEntry; index: number }): ReactElement {
    const { task, record } = entry;
    const dateText = formatter.formatFullDate(record.doneAt);
    const odometer = getDisplayOdometer(record, distanceUnit);
    const detailText = joinDetails([
      titleField === 'task' && dateText,
      odometer && formatMeterValue(odometer, formatter),
      record.cost !== null && formatter.formatCurrency(record.cost),
    ]);
    return (
      <CardRow isFirst={index === 0} isLast={index === entries.length - 1}>
        <ListRow
          title={titleField === 'task' ? task.name : dateText}
          detail={[detailText, record.note].filter(Boolean).join('\n')}
          onPress={() => setEditedEntry(entry)}
          action={
            <IconButton
              variant="plain"
              icon={Trash}
              label={`Delete ${task.name} on ${dateText}`}
              onPress={() => confirmAndDelete(entry)}
            />
          }
        />
      </CardRow>
    );
  }

  return (
    <>
      <List
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
      {editedEntry && <RecordEditSheet {...editedEntry} onClose={() => setEditedEntry(undefined)} />}
    </>
  );
}
