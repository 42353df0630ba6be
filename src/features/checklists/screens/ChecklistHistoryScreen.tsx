import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { toLocalDate } from '../../../lib/localDate';
import { joinDetails } from '../../../lib/text';
import type { RouteProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { CardRow } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { selectChecklistById, selectChecklistRuns } from '../checklistSelectors';
import { FlagIllustration } from '../components/FlagIllustration';

export function ChecklistHistoryScreen({ route, navigation }: RouteProps<'ChecklistHistory'>): ReactNode {
  const { formatCount, formatFullDate, formatTime } = useFormatter();
  const checklist = useAppSelector((state) => selectChecklistById(state, route.params.checklistId));
  const runs = useAppSelector((state) => selectChecklistRuns(state, route.params.checklistId));
  if (!checklist) return <MissingRecordScreen recordName="list" />;

  return (
    <Screen
      title="History"
      subtitle={joinDetails([checklist.name, runs.length > 0 && `done ${formatCount(runs.length, 'time')}`])}
    >
      {runs.length === 0 ? (
        <ScrollArea>
          <EmptyState
            illustration={<FlagIllustration />}
            title="Not completed yet"
            message="Each time you tick the last step, the date and time are kept here."
          >
            <Button label="Back to the list" onPress={navigation.goBack} />
            <Button label="Restore a backup" variant="text" onPress={() => navigation.navigate('Backup')} />
          </EmptyState>
        </ScrollArea>
      ) : (
        <List
          data={runs}
          keyExtractor={(run) => run.id}
          tabIndex={0}
          renderItem={({ item: run, index }) => (
            <CardRow isFirst={index === 0} isLast={index === runs.length - 1}>
              <ListRow
                icon={CircleCheck}
                tone="success"
                title={formatFullDate(toLocalDate(run.completedAt))}
                detail={formatTime(run.completedAt)}
              />
            </CardRow>
          )}
        />
      )}
    </Screen>
  );
}
