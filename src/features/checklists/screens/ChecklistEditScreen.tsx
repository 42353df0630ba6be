import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { nameSchema } from '../../../lib/fieldSchemas';
import type { RouteProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { Button, ButtonRow } from '../../../ui/Button';
import { TextEntrySheet } from '../../../ui/forms/TextEntrySheet';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { DEPARTURE_CHECKLIST_ID, type Checklist, type ChecklistItem } from '../checklist';
import { deleteChecklist, moveChecklistItem, renameChecklist } from '../checklistEditCommands';
import { selectChecklistById, selectChecklistItems, selectChecklistRuns } from '../checklistSelectors';
import { ChecklistItemSheet } from '../components/ChecklistItemSheet';
import { ReorderableItems } from '../components/ReorderableItems';

interface ChecklistActionsProps {
  checklist: Checklist;
  itemCount: number;
  onDeleted: () => void;
}

function ChecklistActions({ checklist, itemCount, onDeleted }: ChecklistActionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { formatCount } = useFormatter();
  const runCount = useAppSelector((state) => selectChecklistRuns(state, checklist.id).length);
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const runSuffix = runCount === 0 ? '' : ` and ${formatCount(runCount, 'completed run')}`;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${checklist.name}?`,
      message: `This deletes the list and its ${formatCount(itemCount, 'step')}${runSuffix}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(deleteChecklist(checklist.id))).isCommitted) onDeleted();
  }

  return (
    <>
      <ButtonRow>
        <Button label="Rename list" variant="text" icon={Pencil} onPress={() => setIsRenaming(true)} />
        <Button label="Delete list" variant="dangerText" icon={Trash} onPress={confirmAndDelete} />
      </ButtonRow>
      {isRenaming && (
        <TextEntrySheet
          title="Rename list"
          label="Name"
          initialText={checklist.name}
          schema={nameSchema}
          onSubmit={async (name) =>
            (await dispatch(renameChecklist({ checklistId: checklist.id, name }))).isCommitted
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

export function ChecklistEditScreen({ route, navigation }: RouteProps<'ChecklistEdit'>): ReactNode {
  const { checklistId } = route.params;
  const dispatch = useAppDispatch();
  const { system } = useDependencies();
  const checklist = useAppSelector((state) => selectChecklistById(state, checklistId));
  const items = useAppSelector((state) => selectChecklistItems(state, checklistId));
  const [itemSheet, setItemSheet] = useState<{ item?: ChecklistItem }>();
  if (!checklist) return <MissingRecordScreen recordName="list" />;

  async function moveItem(item: ChecklistItem, targetIndex: number): Promise<void> {
    const { isCommitted } = await dispatch(moveChecklistItem({ itemId: item.id, targetIndex }));
    if (isCommitted) system.announceMessage(`${item.label}: step ${targetIndex + 1} of ${items.length}`);
  }

  return (
    <Screen
      title="Edit list"
      subtitle={checklist.name}
      footer={<Button label="Add step" icon={Plus} onPress={() => setItemSheet({})} />}
    >
      <ScrollArea>
        <Text variant="detail" color="textMuted">
          Tap a step to rename or delete it. Drag its handle, or use the arrows, to move it.
        </Text>
        <ReorderableItems items={items} onMove={moveItem} onEdit={(item) => setItemSheet({ item })} />
        {checklistId !== DEPARTURE_CHECKLIST_ID && (
          <ChecklistActions checklist={checklist} itemCount={items.length} onDeleted={navigation.goBack} />
        )}
      </ScrollArea>
      {itemSheet && (
        <ChecklistItemSheet
          checklistId={checklistId}
          item={itemSheet.item}
          onClose={() => setItemSheet(undefined)}
        />
      )}
    </Screen>
  );
}
