import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { pickChangedFields } from '../../../lib/collections';
import { joinDetails } from '../../../lib/text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { FieldRow } from '../../../ui/fields/Field';
import { FormDateField, FormTextField } from '../../../ui/forms/FormFields';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useFormatter } from '../../../ui/useFormatter';
import { updateVisit } from '../campsitesCommands';
import { selectCampsiteById, selectOpenVisitStatus } from '../campsitesSelectors';
import { countNights } from '../openVisit';
import type { Visit } from '../visit';
import { createEndVisitFormSchema, toVisitFormInput } from '../visitForm';
import { FormRatingField } from './FormRatingField';
import { VisitCostField } from './VisitCostField';

/** Ends and rates an open visit. */
export function EndVisitSheet({ visit, onClose }: { visit: Visit; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { decimalSeparator } = useDependencies().locale;
  const formatter = useFormatter();
  const campsiteName = useAppSelector((state) => selectCampsiteById(state, visit.campsiteId)?.name);
  const status = useAppSelector((state) => selectOpenVisitStatus(state, visit.id));
  const schema = useMemo(() => createEndVisitFormSchema(decimalSeparator), [decimalSeparator]);
  const { cost, rating, notes } = toVisitFormInput(visit, formatter);
  const form = useZodForm(schema, {
    departureDate: status?.defaultDepartureDate ?? null,
    cost,
    rating,
    notes,
  });
  const submitForm = useFormSubmit(form);
  const selectedDate = useWatch({ control: form.control, name: 'departureDate' });

  function endVisit(): Promise<void> {
    return submitForm(async ({ departureDate, ...details }) => {
      const nights = departureDate === null ? null : countNights(visit.date, departureDate);
      const changes = pickChangedFields(visit, { ...visit, ...details, nights, isOpen: false });
      const { isCommitted } = await dispatch(updateVisit({ visitId: visit.id, changes }));
      if (isCommitted) onClose();
      return isCommitted;
    });
  }

  const nightsText =
    selectedDate === null
      ? 'nights not counted'
      : formatter.formatCount(countNights(visit.date, selectedDate), 'night');
  return (
    <Sheet
      title={campsiteName ?? 'Your stay'}
      subtitle={joinDetails([`Arrived ${formatter.formatDate(visit.date)}`, nightsText])}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="End stay" onPress={endVisit} />}
    >
      <FormRatingField form={form} name="rating" />
      <FieldRow>
        <FormDateField
          form={form}
          name="departureDate"
          label="Left on"
          placeholder="Not sure"
          minDate={visit.date}
          maxDate={status?.maxDepartureDate}
          isOptional
        />
        <VisitCostField form={form} name="cost" nextName="notes" />
      </FieldRow>
      <FormTextField form={form} name="notes" label="Notes" multiline />
    </Sheet>
  );
}
