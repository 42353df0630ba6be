import type { ReactNode } from 'react';
import { z } from 'zod';
import { nameSchema } from '../../../lib/fieldSchemas';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/forms/FormFields';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { Sheet } from '../../../ui/overlays/Sheet';
import { addChecklist } from '../checklistEditCommands';

interface BlankChecklistSheetProps {
  onSaved: (checklistId: string) => void;
  onClose: () => void;
}

const newChecklistSchema = z.object({ name: nameSchema, label: nameSchema });

export function BlankChecklistSheet({ onSaved, onClose }: BlankChecklistSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const form = useZodForm(newChecklistSchema, { name: '', label: '' });
  const submitForm = useFormSubmit(form);

  function saveChecklist(): Promise<void> {
    return submitForm(async ({ name, label }) => {
      const outcome = await dispatch(addChecklist({ name, labels: [label] }));
      if (outcome.isCommitted) onSaved(outcome.result);
      return outcome.isCommitted;
    });
  }

  return (
    <Sheet
      title="New list"
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save" onPress={saveChecklist} />}
    >
      <FormTextField form={form} name="name" label="Name" nextName="label" autoFocus />
      <FormTextField form={form} name="label" label="First step" onSubmitEditing={saveChecklist} />
    </Sheet>
  );
}
