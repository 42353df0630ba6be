import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'react-redux';
import { useAppDispatch } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { useDependencies } from '../../../store/useDependencies';
import { Button, ButtonRow } from '../../../ui/Button';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { LoadFields } from '../components/LoadFields';
import { LoadPreviewHeader } from '../components/LoadPreviewHeader';
import { addLoad, deleteLoad, updateLoad } from '../solarCommands';
import { createLoadFormSchema, NEW_LOAD_FORM_INPUT, toLoadFormInput } from '../solarForms';
import { selectDraftLoadById } from '../solarSelectors';
import type { DraftLoad } from '../solarSetup';

/** `loadId` is undefined for a new load. */
export function LoadEditScreen({ loadId }: { loadId?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { decimalSeparator } = useDependencies().locale;
  const getStoredLoad = (): DraftLoad | undefined =>
    loadId === undefined ? undefined : selectDraftLoadById(store.getState(), loadId);
  const [initialLoad] = useState(getStoredLoad);
  const schema = useMemo(() => createLoadFormSchema(decimalSeparator), [decimalSeparator]);
  const form = useZodForm(
    schema,
    initialLoad ? toLoadFormInput(initialLoad, formatter) : NEW_LOAD_FORM_INPUT,
  );
  const submitForm = useFormSubmit(form);
  const { isDirty } = form.formState;
  const [hasAddedLoad, setHasAddedLoad] = useState(false);
  const leaveScreen = useUnsavedChangesGuard(isDirty);

  function saveLoad(onSaved: (name: string) => void): Promise<void> {
    return submitForm(async (values) => {
      // Another tab can replace the loads while this form is open; the edit then becomes a new load.
      const storedLoad = getStoredLoad();
      const { isCommitted } = await dispatch(
        storedLoad
          ? updateLoad({ loadId: storedLoad.id, changes: values })
          : addLoad({ ...values, isEnabled: true }),
      );
      if (isCommitted) onSaved(values.name);
      return isCommitted;
    });
  }

  async function saveAndLeave(): Promise<void> {
    // The blank form that follows "Save and add another" has nothing to save.
    if (hasAddedLoad && !isDirty) leaveScreen();
    else await saveLoad(() => leaveScreen());
  }

  function startNextLoad(savedName: string): void {
    form.reset(NEW_LOAD_FORM_INPUT);
    setHasAddedLoad(true);
    showToast({ message: `Added ${savedName}` });
  }

  async function confirmAndDelete(load: DraftLoad): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${load.name}?`,
      message: 'It will be removed from the calculator. Saved profiles keep their own loads.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(deleteLoad(load.id))).isCommitted) leaveScreen();
  }

  const footer = (
    <ButtonRow>
      {!initialLoad && (
        <Button label="Save and add another" variant="secondary" onPress={() => saveLoad(startNextLoad)} />
      )}
      <Button label="Save" onPress={saveAndLeave} />
    </ButtonRow>
  );
  return (
    <Screen
      title={initialLoad ? 'Edit load' : 'New load'}
      headerContent={<LoadPreviewHeader form={form} schema={schema} editedLoad={initialLoad} />}
      footer={footer}
    >
      <ScrollArea>
        <LoadFields form={form} hasPresets={!initialLoad} />
        {initialLoad && (
          <Button
            label="Delete load"
            variant="dangerText"
            icon={Trash}
            onPress={() => confirmAndDelete(initialLoad)}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}
