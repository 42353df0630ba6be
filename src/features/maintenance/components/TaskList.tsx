import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { List } from '../../../ui/List';
import { SectionHeader } from '../../../ui/SectionHeader';
import type { TaskListEntry } from '../taskList';
import { TASK_STATUS_LABELS } from '../taskStatus';
import { MarkDoneSheet } from './MarkDoneSheet';
import { STATUS_APPEARANCE } from './statusAppearance';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  entries: TaskListEntry[];
  /** False when the screen already names the vehicle of every task. */
  hasVehicleNames?: boolean;
  header: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
  scrollResetKey?: unknown;
}

const getEntryKey = (entry: TaskListEntry): string => `${entry.type}:${entry.id}`;
const getEntryType = (entry: TaskListEntry): string => entry.type;

export function TaskList({
  entries,
  hasVehicleNames = true,
  header,
  footer,
  emptyState,
  scrollResetKey,
}: TaskListProps): ReactNode {
  const navigation = useAppNavigation();
  const [sheetTaskId, setSheetTaskId] = useState<string>();
  // Deferred, so that a counter or a chip paints before the rows are replaced.
  const deferredEntries = useDeferredValue(entries);
  const openTask = useCallback(
    (taskId: string) => navigation.navigate('TaskDetail', { taskId }),
    [navigation],
  );

  const renderEntry = useCallback<ListRenderItem<TaskListEntry>>(
    ({ item: entry }) =>
      entry.type === 'section' ? (
        <View style={styles.sectionHeader}>
          <SectionHeader title={TASK_STATUS_LABELS[entry.id]} icon={STATUS_APPEARANCE[entry.id].icon} />
        </View>
      ) : (
        <TaskRow
          summary={entry.summary}
          hasVehicleName={hasVehicleNames}
          isFirst={entry.isFirst}
          isLast={entry.isLast}
          onOpen={openTask}
          onMarkDone={setSheetTaskId}
        />
      ),
    [hasVehicleNames, openTask],
  );

  return (
    <>
      <List
        data={deferredEntries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        scrollResetKey={scrollResetKey}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
      />
      {sheetTaskId !== undefined && (
        <MarkDoneSheet
          key={sheetTaskId}
          taskId={sheetTaskId}
          // The sheet of another task can open while this one's record is being committed.
          onClose={() => setSheetTaskId((taskId) => (taskId === sheetTaskId ? undefined : taskId))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingTop: 10, paddingBottom: 8 } });
