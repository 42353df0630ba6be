import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppSelector } from '../../../store/hooks';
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
  const { decimalSeparator } = useDependencies().locale;
  const formatter = useFormatter();
  const confirmReading = useLowerReadingConfirmation();
  const { currentDate, distanceUnit } = useAppSelector(selectStatusContext);
  const meterLog = useAppSelector((state) => selectTaskMeterLog(state, task));
  const schema = useMemo(
    () => createRecordFormSchema(initialValues, { currentDate, distanceUnit, decimalSeparator }),
    [initialValues, currentDate, distanceUnit, decimalSeparator],
  );
  const form = useZodForm(schema, toRecordFormInput(initialValues, distanceUnit, formatter));
  const submitForm = useFormSubmit(form);
  const [doneAt, odometerText] = useWatch({ control: form.control, name: ['doneAt', 'odometer'] });
  const draft = schema.safeParse({ doneAt, odometer: odometerText, cost: '', note: '' });
  const unit = getDisplayUnit(initialValues.odometerUnit, distanceUnit);

  async function confirmOdometer(values: RecordValues): Promise<boolean> {
    const odometer = getOdometer(values);
    if (!odometer || odometer.value === initialValues.odometer) return true;
    const earlierEntries = meterLog.filter(({ id, date }) => id !== recordId && date <= values.doneAt);
    return confirmReading(
      toDisplayValue(odometer, distanceUnit),
      calculateCurrentMeter(earlierEntries, unit),
    );
  }

  function saveRecord(): Promise<void> {
    return submitForm(async (values) => {
      const isSaved = (await confirmOdometer(values)) && (await onSubmit(values));
      if (isSaved) onClose();
      return isSaved;
    });
  }

  const { isDirty, dirtyFields } = form.formState;
  const hasStalePrefill =
    recordId === undefined && odometerText !== '' && dirtyFields.doneAt && !dirtyFields.odometer;
  return (
    <Sheet
      title={task.name}
      subtitle={getSubtitle(draft.data ?? { ...initialValues, doneAt })}
      onClose={onClose}
      hasUnsavedChanges={isDirty}
      footer={<Button {...submitButton} onPress={saveRecord} />}
    >
      <DoneDateChips form={form} />
      <FieldRow>
        <FormNumberField
          form={form}
          name="odometer"
          label={getMeterLabel(unit)}
          suffix={unit}
          hint={hasStalePrefill ? 'This is today’s reading' : undefined}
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
