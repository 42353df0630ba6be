import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import type { LocalDate } from '../../../lib/localDate';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { useDependencies } from '../../../store/useDependencies';
import { Button, type ButtonProps } from '../../../ui/Button';
import { FieldRow } from '../../../ui/fields/Field';
import { FormNumberField, FormTextField } from '../../../ui/forms/FormFields';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useFormatter } from '../../../ui/useFormatter';
import { calculateCurrentMeter, getDisplayUnit, toDisplayValue } from '../../vehicles/meter';
import { getMeterLabel } from '../../vehicles/meterInput';
import { useLowerReadingConfirmation } from '../../vehicles/useLowerReadingConfirmation';
import { selectStatusContext } from '../maintenanceSelectors';
import { selectTaskMeterLog } from '../meterSelectors';
import { createRecordFormSchema, toRecordFormInput } from '../recordForm';
import { getOdometer, type RecordValues } from '../serviceRecord';
import type { MaintenanceTask } from '../task';
import { DoneDateChips } from './DoneDateChips';

interface RecordSheetProps {
  task: MaintenanceTask;
  /** Undefined for a new record. */
  recordId?: string;
  initialValues: RecordValues;
  getSubtitle: (values: RecordValues) => string;
  submitButton: Pick<ButtonProps, 'label' | 'icon'>;
  /** Resolves with true when `values` are saved, which closes the sheet. */
  onSubmit: (values: RecordValues) => Promise<boolean>;
  onClose: () => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** The form of a new or an edited service record. */
export function RecordSheet({
  task,
  recordId,
  initialValues,
  getSubtitle,
  submitButton,
  onSubmit,
  onClose,
  children,
}: RecordSheetProps): ReactNode {
  const store = useStore<RootState>();
  const { decimalSeparator } = useDependencies().locale;
  const formatter = useFormatter();
  const confirmReading = useLowerReadingConfirmation();
  const { currentDate, distanceUnit } = useAppSelector(selectStatusContext);
  const schema = useMemo(
    () => createRecordFormSchema(initialValues, { currentDate, distanceUnit, decimalSeparator }),
    [initialValues, currentDate, distanceUnit, decimalSeparator],
  );
  const initialInput = toRecordFormInput(initialValues, distanceUnit, formatter);
  const form = useZodForm(schema, initialInput);
  const submitForm = useFormSubmit(form);
  const [isSaving, setIsSaving] = useState(false);
  const [doneAt, odometerText] = useWatch({ control: form.control, name: ['doneAt', 'odometer'] });
  const draft = schema.safeParse({ doneAt, odometer: odometerText, cost: '', note: '' });
  const unit = getDisplayUnit(initialValues.odometerUnit, distanceUnit);
  const { isDirty, dirtyFields } = form.formState;
  const hasPrefilledOdometer = recordId === undefined && initialValues.odometer !== null;

  /** The prefill is the current meter, so it is cleared for an earlier `date`. An edited value is kept. */
  function updateOdometerPrefill(date: LocalDate): void {
    if (!hasPrefilledOdometer || dirtyFields.odometer) return;
    form.resetField('odometer', { defaultValue: date < initialValues.doneAt ? '' : initialInput.odometer });
  }

  async function confirmOdometer(values: RecordValues): Promise<boolean> {
    const odometer = getOdometer(values);
    if (!odometer || odometer.value === initialValues.odometer) return true;
    const earlierEntries = selectTaskMeterLog(store.getState(), task).filter(
      ({ id, date }) => id !== recordId && date <= values.doneAt,
    );
    return confirmReading(
      toDisplayValue(odometer, distanceUnit),
      calculateCurrentMeter(earlierEntries, unit),
    );
  }

  function saveRecord(): Promise<void> {
    return submitForm(async (values) => {
      if (!(await confirmOdometer(values))) return false;
      setIsSaving(true);
      const isSaved = await onSubmit(values);
      if (isSaved) onClose();
      else setIsSaving(false);
      return isSaved;
    });
  }

  // The sheet does not wait for the commit. After a failure it returns with the entered values.
  if (isSaving) return null;
  return (
    <Sheet
      title={task.name}
      subtitle={getSubtitle(draft.data ?? { ...initialValues, doneAt })}
      onClose={onClose}
      hasUnsavedChanges={isDirty}
      footer={<Button {...submitButton} onPress={saveRecord} />}
    >
      <DoneDateChips form={form} onChange={updateOdometerPrefill} />
      <FieldRow>
        <FormNumberField
          form={form}
          name="odometer"
          label={getMeterLabel(unit)}
          suffix={unit}
          hint={hasPrefilledOdometer && doneAt < initialValues.doneAt ? 'What it read that day' : undefined}
          nextName="cost"
        />
        <FormNumberField
          form={form}
          name="cost"
          label="Cost"
          suffix={formatter.getCurrencySymbol()}
          nextName="note"
        />
      </FieldRow>
      <FormTextField form={form} name="note" label="Note" />
      {children}
    </Sheet>
  );
}
