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
  onDelete: () => void;
}

function ChecklistActions({ checklist, itemCount, onDelete }: ChecklistActionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { formatCount } = useFormatter();
  const hasRuns = useAppSelector((state) => selectChecklistRuns(state, checklist.id).length > 0);
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const stepsText = `its ${formatCount(itemCount, 'step')}`;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${checklist.name}?`,
      message: hasRuns
        ? `This deletes the list, ${stepsText} and its history.`
        : `This deletes the list and ${stepsText}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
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
  const storedChecklist = useAppSelector((state) => selectChecklistById(state, checklistId));
  const storedItems = useAppSelector((state) => selectChecklistItems(state, checklistId));
  // A list that is deleted here stays on screen until the back transition ends.
  const [deletedRows, setDeletedRows] = useState<{ checklist?: Checklist; items: ChecklistItem[] }>();
  const { checklist, items } = deletedRows ?? { checklist: storedChecklist, items: storedItems };
  const [itemSheet, setItemSheet] = useState<{ item?: ChecklistItem }>();
  if (!checklist) return <MissingRecordScreen recordName="list" />;

  async function deleteAndGoBack(): Promise<void> {
    setDeletedRows({ checklist, items });
    if ((await dispatch(deleteChecklist(checklistId))).isCommitted) navigation.goBack();
    else setDeletedRows(undefined);
  }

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
          <ChecklistActions checklist={checklist} itemCount={items.length} onDelete={deleteAndGoBack} />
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
