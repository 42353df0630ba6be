import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { DistanceUnit } from '../../../lib/distance';
import { getLengthUnit } from '../../../lib/length';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { FieldRow } from '../../../ui/fields/Field';
import { FormChoiceField, FormNumberField, FormTextField } from '../../../ui/forms/FormFields';
import type { Form } from '../../../ui/forms/useZodForm';
import { Section } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { getMeterUnit } from '../meter';
import { isTrailer, VEHICLE_TYPE_LABELS, VEHICLE_TYPES, type VehicleType } from '../vehicle';
import type { VehicleFormInput, VehicleFormOutput } from '../vehicleForm';

interface VehicleFieldsProps {
  form: Form<VehicleFormInput, VehicleFormOutput>;
  distanceUnit: DistanceUnit;
  isNew: boolean;
  /** True when stored readings or intervals depend on the meter type. */
  isMeterTypeLocked: boolean;
}

const TYPE_OPTIONS = VEHICLE_TYPES.map((type) => ({ value: type, label: VEHICLE_TYPE_LABELS[type] }));
const METER_TYPE_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'hours', label: 'Hours' },
] as const;

export function VehicleFields({
  form,
  distanceUnit,
  isNew,
  isMeterTypeLocked,
}: VehicleFieldsProps): ReactNode {
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const meterType = useWatch({ control: form.control, name: 'meterType' });
  const type = typeField.value;
  const lengthUnit = getLengthUnit(distanceUnit);

  function selectType(nextType: VehicleType): void {
    typeField.onChange(nextType);
    const isGenerator = nextType === 'generator';
    if (isGenerator) {
      form.setValue('trackWidth', '');
      form.setValue('wheelbase', '');
    }
    if (!isMeterTypeLocked && isGenerator !== (type === 'generator'))
      form.setValue('meterType', isGenerator ? 'hours' : 'distance', { shouldDirty: true });
  }

  return (
    <>
      <FormTextField form={form} name="name" label="Name" />
      <ChoiceField label="Type" options={TYPE_OPTIONS} value={type} onChange={selectType} />
      {!isMeterTypeLocked && (
        <FormChoiceField form={form} name="meterType" label="Meter" options={METER_TYPE_OPTIONS} />
      )}
      {isNew && (
        <FormNumberField
          form={form}
          name="reading"
          label="Current reading"
          suffix={getMeterUnit(meterType, distanceUnit)}
          hint={isTrailer(type) ? 'No odometer? Enter 0 or an estimate, then add each trip.' : 'Optional'}
        />
      )}
      {type !== 'generator' && (
        <Section title="For leveling" detail="Optional">
          <FieldRow>
            <FormNumberField
              form={form}
              name="trackWidth"
              label="Track width"
              suffix={lengthUnit}
              nextName="wheelbase"
            />
            <FormNumberField
              form={form}
              name="wheelbase"
              label={isTrailer(type) ? 'Axle to coupler' : 'Wheelbase'}
              suffix={lengthUnit}
            />
          </FieldRow>
          <Text variant="detail" color="textMuted">
            Measure the track from the middle of the left tire to the middle of the right.{' '}
            {isTrailer(type)
              ? 'With two axles, measure to the coupler from the point between them.'
              : 'The wheelbase runs from the front axle to the rear axle.'}
          </Text>
        </Section>
      )}
    </>
  );
}
