import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { Disclosure } from '../../../ui/Disclosure';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { FieldRow } from '../../../ui/fields/Field';
import { FormDateField, FormNumberField, FormTextField } from '../../../ui/forms/FormFields';
import type { Form } from '../../../ui/forms/useZodForm';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import type { ServiceRecord } from '../serviceRecord';
import { getFormMeterUnit, type TaskFormContext, type TaskFormInput, type TaskFormOutput } from '../taskForm';
import { findRecordBaseline } from '../taskStatus';
import { describeBaseline } from '../taskText';
import { SpareFields } from './SpareFields';

interface TaskFieldsProps {
  form: Form<TaskFormInput, TaskFormOutput>;
  context: TaskFormContext;
  /** Sorted newest first. */
  records: readonly ServiceRecord[];
}

function MeterFields({ form, context, records }: TaskFieldsProps): ReactNode {
  const formatter = useFormatter();
  const { field } = useController({ control: form.control, name: 'vehicleId' });
  const unit = getFormMeterUnit(field.value, context);
  const baseline = unit && findRecordBaseline(records, unit);
  const baselineText = baseline
    ? `${describeBaseline(baseline, context.distanceUnit, formatter)}. It takes the place of the starting reading.`
    : 'The starting reading is the meter when it was last completed.';
  const options = [
    { value: null, label: 'None' },
    ...context.vehicles.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function selectVehicle(vehicleId: string | null): void {
    field.onChange(vehicleId);
    // A distance must not be reread as hours, and a hidden field must not hold an error.
    if (getFormMeterUnit(vehicleId, context) === unit) return;
    form.setValue('meterInterval', '');
    form.setValue('initialOdometer', '');
  }

  return (
    <>
      <ChoiceField label="Vehicle" options={options} value={field.value} onChange={selectVehicle} />
      {unit && (
        <>
          <FieldRow>
            <FormNumberField
              form={form}
              name="meterInterval"
              label="Meter interval"
              suffix={unit}
              nextName="initialOdometer"
            />
            <FormNumberField form={form} name="initialOdometer" label="Starting reading" suffix={unit} />
          </FieldRow>
          <Text variant="detail" color="textMuted">
            Optional. The task is due by days or by meter, whichever comes first.
          </Text>
          <Text variant="detail" color="textMuted">
            {baselineText}
          </Text>
        </>
      )}
    </>
  );
}

export function TaskFields({ form, context, records }: TaskFieldsProps): ReactNode {
  const { formatFullDate } = useFormatter();
  const currentDate = useAppSelector(selectCurrentDate);
  const newestRecordDate = records[0]?.doneAt;
  const hasVehicles = context.vehicles.length > 0;
  return (
    <>
      <FormTextField form={form} name="name" label="Name" nextName="intervalDays" />
      <FormNumberField form={form} name="intervalDays" label="Interval in days" inputMode="numeric" />
      <FormDateField
        form={form}
        name="lastDoneAt"
        label="Last completed"
        placeholder="Never done"
        isOptional={newestRecordDate === undefined}
        minDate={newestRecordDate}
        maxDate={currentDate}
        hint={
          newestRecordDate &&
          `To go before ${formatFullDate(newestRecordDate)}, edit or delete that day’s service record.`
        }
      />
      <FormTextField form={form} name="notes" label="Notes" multiline />
      <Disclosure isInitiallyExpanded={hasVehicles || context.spares.length > 0}>
        {hasVehicles ? (
          <MeterFields form={form} context={context} records={records} />
        ) : (
          <Text variant="detail" color="textMuted">
            To service by distance or hours as well, add a vehicle under My rig.
          </Text>
        )}
        <SpareFields form={form} />
      </Disclosure>
    </>
  );
}
