import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { FieldRow } from '../../../ui/fields/Field';
import { FormChoiceField, FormNumberField, FormTextField } from '../../../ui/forms/FormFields';
import type { Form } from '../../../ui/forms/useZodForm';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { useFormatter } from '../../../ui/useFormatter';
import { LOAD_PRESETS, type LoadPreset } from '../presets';
import { toLoadFormInput, type LoadFormInput, type LoadFormOutput } from '../solarForms';
import { LOAD_SCHEDULES } from '../solarSetup';
import { describeLoadUsage, SCHEDULE_LABELS } from '../solarText';

type LoadForm = Form<LoadFormInput, LoadFormOutput>;

const SCHEDULE_OPTIONS = LOAD_SCHEDULES.map((value) => ({ value, label: SCHEDULE_LABELS[value] }));

function PresetButton({ form }: { form: LoadForm }): ReactNode {
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyPreset(preset: LoadPreset): void {
    for (const [name, value] of Object.entries(toLoadFormInput(preset, formatter)))
      form.setValue(name as keyof LoadFormInput, value, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Button
        label="Choose a device"
        variant="secondary"
        icon={ListPlus}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Typical devices"
          options={LOAD_PRESETS.map((preset) => ({
            value: preset,
            label: preset.name,
            detail: describeLoadUsage(preset, formatter),
          }))}
          onSelect={applyPreset}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function LoadFields({ form, hasPresets }: { form: LoadForm; hasPresets: boolean }): ReactNode {
  return (
    <>
      {hasPresets && <PresetButton form={form} />}
      <FormTextField form={form} name="name" label="Device name" nextName="watts" />
      <FieldRow>
        <FormNumberField
          form={form}
          name="watts"
          label="Watts"
          suffix="W"
          hint="Check the device’s label or manual."
          nextName="hoursPerDay"
        />
        <FormNumberField
          form={form}
          name="hoursPerDay"
          label="Hours per day"
          suffix="h"
          hint="Only the time it draws power."
        />
      </FieldRow>
      <FormChoiceField form={form} name="schedule" label="When it runs" options={SCHEDULE_OPTIONS} />
    </>
  );
}
