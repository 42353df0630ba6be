import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { pickChangedFields } from '../../../lib/collections';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { FieldRow } from '../../../ui/fields/Field';
import { FormDateField, FormNumberField, FormTextField } from '../../../ui/forms/FormFields';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useFormatter } from '../../../ui/useFormatter';
import type { Campsite } from '../campsite';
import { addVisit, deleteVisit, updateVisit } from '../campsitesCommands';
import { createVisitValues, type Visit, type VisitValues } from '../visit';
import { createVisitFormSchema, toVisitFormInput } from '../visitForm';
import { FormRatingField } from './FormRatingField';
import { OpenVisitToggle } from './OpenVisitToggle';
import { VisitCostField } from './VisitCostField';

interface VisitSheetProps {
  campsite: Campsite;
  /** Undefined for a new visit. */
  visit?: Visit;
  onClose: () => void;
}

export function VisitSheet({ campsite, visit, onClose }: VisitSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { decimalSeparator } = useDependencies().locale;
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const currentDate = useAppSelector(selectCurrentDate);
  const [initialValues] = useState<VisitValues>(() => visit ?? createVisitValues(currentDate));
  const schema = useMemo(() => createVisitFormSchema(decimalSeparator), [decimalSeparator]);
  const form = useZodForm(schema, toVisitFormInput(initialValues, formatter));
  const submitForm = useFormSubmit(form);
  const isOpen = useWatch({ control: form.control, name: 'isOpen' });

  function saveVisit(): Promise<void> {
    return submitForm(async (values) => {
      const { isCommitted } = await dispatch(
        visit
          ? updateVisit({ visitId: visit.id, changes: pickChangedFields(initialValues, values) })
          : addVisit({ campsiteId: campsite.id, values }),
      );
      if (isCommitted) onClose();
      return isCommitted;
    });
  }

  async function confirmAndDelete({ id, date }: Visit): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this stay?',
      message: `The stay of ${formatter.formatDate(date)} will be removed with its nights, cost and notes. The site is kept.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(deleteVisit(id))).isCommitted) onClose();
  }

  return (
    <Sheet
      title={visit ? 'Edit stay' : 'New stay'}
      subtitle={campsite.name}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save stay" onPress={saveVisit} />}
    >
      <FieldRow>
        <FormDateField form={form} name="date" label="Arrived" maxDate={currentDate} />
        {(!isOpen || form.formState.errors.nights) && (
          <FormNumberField
            form={form}
            name="nights"
            label="Nights"
            inputMode="numeric"
            nextName="campsiteNumber"
          />
        )}
      </FieldRow>
      <OpenVisitToggle form={form} name="isOpen" />
      <FieldRow>
        <FormTextField
          form={form}
          name="campsiteNumber"
          label="Site number"
          autoCorrect={false}
          nextName="cost"
        />
        <VisitCostField form={form} name="cost" nextName="notes" />
      </FieldRow>
      <FormRatingField form={form} name="rating" />
      <FormTextField form={form} name="notes" label="Notes" multiline />
      {visit && (
        <Button
          label="Delete stay"
          variant="dangerText"
          icon={Trash}
          onPress={() => confirmAndDelete(visit)}
        />
      )}
    </Sheet>
  );
}
