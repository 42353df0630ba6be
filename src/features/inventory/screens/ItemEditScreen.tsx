import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'react-redux';
import { pickChangedFields } from '../../../lib/collections';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { useDependencies } from '../../../store/useDependencies';
import { Button, ButtonRow } from '../../../ui/Button';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { ItemFields } from '../components/ItemFields';
import { deleteItem, updateItem } from '../inventoryCommands';
import { selectItemById } from '../inventorySelectors';
import { selectItemFilters } from '../inventorySlice';
import { addAndListItems } from '../inventoryThunks';
import type { ItemValues } from '../item';
import { createItemFormSchema, NEW_ITEM_VALUES, toItemFormInput } from '../itemForm';

interface ItemEditScreenProps {
  /** Undefined for a new item. */
  itemId?: string;
  /** The number of maintenance tasks that list the item as a spare. */
  linkedTaskCount: number;
}

/** A new item starts in the category and bin that the list is filtered by. */
function selectInitialValues(state: RootState, itemId?: string): ItemValues {
  const { category, binId } = selectItemFilters(state);
  return (
    (itemId === undefined ? undefined : selectItemById(state, itemId)) ?? {
      ...NEW_ITEM_VALUES,
      category: category ?? NEW_ITEM_VALUES.category,
      binId,
    }
  );
}

export function ItemEditScreen({ itemId, linkedTaskCount }: ItemEditScreenProps): ReactNode {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { decimalSeparator } = useDependencies().locale;
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [initialValues] = useState(() => selectInitialValues(store.getState(), itemId));
  const schema = useMemo(() => createItemFormSchema(decimalSeparator), [decimalSeparator]);
  const form = useZodForm(schema, toItemFormInput(initialValues, formatter));
  const submitForm = useFormSubmit(form);
  const { isDirty } = form.formState;
  const [hasAddedItem, setHasAddedItem] = useState(false);
  // An item that is deleted here stays on screen until the back transition ends.
  const [isDeleting, setIsDeleting] = useState(false);
  const isMissing = useAppSelector((state) => itemId !== undefined && !selectItemById(state, itemId));
  const leaveScreen = useUnsavedChangesGuard(isDirty && !isMissing);
  if (isMissing && !isDeleting) return <MissingRecordScreen recordName="item" />;

  async function saveItem(): Promise<void> {
    // The blank form that follows "Save and add another" has nothing to save.
    if (hasAddedItem && !isDirty) return leaveScreen();
    return submitForm(async (values) => {
      // Only edited fields are written, because another tab can change the quantity while this form is open.
      const { isCommitted } = await (itemId === undefined
        ? dispatch(addAndListItems([values]))
        : dispatch(updateItem({ itemId, changes: pickChangedFields(initialValues, values) })));
      if (isCommitted) leaveScreen();
      return isCommitted;
    });
  }

  function saveAndAddAnother(): Promise<void> {
    return submitForm(async (values) => {
      const { isCommitted } = await dispatch(addAndListItems([values]));
      if (!isCommitted) return false;
      form.reset(
        toItemFormInput({ ...NEW_ITEM_VALUES, category: values.category, binId: values.binId }, formatter),
        // A reset otherwise unregisters the inputs, and `setFocus` would find none.
        { keepFieldsRef: true },
      );
      form.setFocus('name');
      setHasAddedItem(true);
      showToast({ message: `Added ${values.name}` });
      return true;
    });
  }

  async function confirmAndDelete(deletedItemId: string): Promise<void> {
    const spareSuffix =
      linkedTaskCount === 0
        ? ''
        : ` and from the spares of ${formatter.formatCount(linkedTaskCount, 'task')}`;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${initialValues.name}?`,
      message: `It will be removed from your inventory${spareSuffix}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    if ((await dispatch(deleteItem(deletedItemId))).isCommitted) leaveScreen();
    else setIsDeleting(false);
  }

  const footer = (
    <ButtonRow>
      {itemId === undefined && (
        <Button label="Save and add another" variant="secondary" onPress={saveAndAddAnother} />
      )}
      <Button label="Save" onPress={saveItem} />
    </ButtonRow>
  );
  return (
    <Screen title={itemId === undefined ? 'New item' : 'Edit item'} footer={footer}>
      <ScrollArea>
        <ItemFields form={form} itemId={itemId} />
        {itemId !== undefined && (
          <Button
            label="Delete item"
            variant="dangerText"
            icon={Trash}
            onPress={() => confirmAndDelete(itemId)}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}
