import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { LocalDate } from '../../../lib/localDate';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { Disclosure } from '../../../ui/Disclosure';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { FieldRow } from '../../../ui/fields/Field';
import { FormDateField, FormNumberField, FormTextField } from '../../../ui/forms/FormFields';
import type { Form } from '../../../ui/forms/useZodForm';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { getFormMeterUnit, type TaskFormContext, type TaskFormInput, type TaskFormOutput } from '../taskForm';
import { SpareFields } from './SpareFields';

type TaskForm = Form<TaskFormInput, TaskFormOutput>;

function VehicleFields({ form, context }: { form: TaskForm; context: TaskFormContext }): ReactNode {
  const { field } = useController({ control: form.control, name: 'vehicleId' });
  const unit = getFormMeterUnit(field.value, context);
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
            Optional. The task is due by days or by meter, whichever comes first. The starting reading is the
            meter when it was last completed.
          </Text>
        </>
      )}
    </>
  );
}

interface TaskFieldsProps {
  form: TaskForm;
  context: TaskFormContext;
  newestRecordDate?: LocalDate;
}

export function TaskFields({ form, context, newestRecordDate }: TaskFieldsProps): ReactNode {
  const { formatFullDate } = useFormatter();
  const currentDate = useAppSelector(selectCurrentDate);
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
          <VehicleFields form={form} context={context} />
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
