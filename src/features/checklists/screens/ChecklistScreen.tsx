import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { RouteProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { Button, ButtonRow } from '../../../ui/Button';
import { Chip, ChipRow } from '../../../ui/Chip';
import { FULL_WIDTH_STYLE } from '../../../ui/List';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useIsCompact } from '../../../ui/useIsCompact';
import { DEPARTURE_CHECKLIST_ID, type Completion } from '../checklist';
import { resetChecklist, undoCompletion, undoReset } from '../checklistRunCommands';
import { selectChecklistItems, selectChecklistRuns, selectChecklists } from '../checklistSelectors';
import { ChecklistItems } from '../components/ChecklistItems';
import { ChecklistProgress } from '../components/ChecklistProgress';
import { CompletionState } from '../components/CompletionState';

export function ChecklistScreen({ route, navigation }: RouteProps<'Checklist'>): ReactNode {
  const dispatch = useAppDispatch();
  const { haptics } = useDependencies();
  const showToast = useToast();
  // Where space is short, the buttons scroll with the list so that more steps are in view.
  const isCompact = useIsCompact();
  const checklists = useAppSelector(selectChecklists);
  const checklist = checklists.find(({ id }) => id === route.params?.checklistId);
  const checklistId = checklist?.id ?? DEPARTURE_CHECKLIST_ID;
  const items = useAppSelector((state) => selectChecklistItems(state, checklistId));
  const lastRun = useAppSelector((state) => selectChecklistRuns(state, checklistId)[0]);
  const [completion, setCompletion] = useState<Completion>();
  const checkedItems = items.filter((item) => item.checked);

  useEffect(() => navigation.addListener('blur', () => setCompletion(undefined)), [navigation]);

  const showCompletion = useCallback(
    (nextCompletion: Completion) => {
      haptics.trigger('success');
      setCompletion(nextCompletion);
    },
    [haptics],
  );

  function selectChecklist(id: string): void {
    setCompletion(undefined);
    navigation.setParams({ checklistId: id });
  }

  async function resetChecks(): Promise<void> {
    const { isCommitted } = await dispatch(resetChecklist(checklistId));
    if (isCommitted) showToast({ message: 'Ticks cleared', onUndo: () => dispatch(undoReset(checkedItems)) });
  }

  async function undoRun(undoneCompletion: Completion): Promise<void> {
    if ((await dispatch(undoCompletion(undoneCompletion))).isCommitted) setCompletion(undefined);
  }

  const actions = !completion && (
    <ButtonRow>
      <Button
        label="Reset"
        variant="secondary"
        icon={RotateCcw}
        isDisabled={checkedItems.length === 0}
        onPress={resetChecks}
      />
      <Button
        label="Edit list"
        variant="secondary"
        icon={Pencil}
        onPress={() => navigation.navigate('ChecklistEdit', { checklistId })}
      />
    </ButtonRow>
  );
  return (
    <Screen
      title={checklist && checklistId !== DEPARTURE_CHECKLIST_ID ? checklist.name : 'Departure checklist'}
      headerContent={
        <ChecklistProgress
          checkedCount={completion ? items.length : checkedItems.length}
          itemCount={items.length}
          lastRun={completion ? undefined : lastRun}
        />
      }
      footer={!isCompact && actions}
    >
      <ScrollArea key={completion?.run.id}>
        <View style={FULL_WIDTH_STYLE}>
          <ChipRow>
            {checklists.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === checklistId}
                onPress={() => selectChecklist(id)}
              />
            ))}
            <Chip
              icon={Plus}
              label="Lists and templates"
              onPress={() => navigation.navigate('ChecklistNew')}
            />
          </ChipRow>
        </View>
        {completion ? (
          <CompletionState run={completion.run} onUndo={() => undoRun(completion)} />
        ) : (
          <ChecklistItems
            checklistId={checklistId}
            items={items}
            onReset={resetChecks}
            onComplete={showCompletion}
          />
        )}
        {isCompact && actions}
      </ScrollArea>
    </Screen>
  );
}
