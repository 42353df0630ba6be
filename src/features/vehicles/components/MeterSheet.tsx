import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { FormChoiceField, FormNumberField } from '../../../ui/forms/FormFields';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useFormatter } from '../../../ui/useFormatter';
import { selectDistanceUnit } from '../../settings/settingsSelectors';
import { formatMeterValue, getMeterUnit, meterReadingSchema, type MeterValue } from '../meter';
import { createMeterFieldSchema, getIncrementLabel, getMeterLabel } from '../meterInput';
import { useLowerReadingConfirmation } from '../useLowerReadingConfirmation';
import { isTrailer, type Vehicle } from '../vehicle';
import { addMeterReading } from '../vehiclesCommands';

interface MeterSheetProps {
  vehicle: Vehicle;
  currentMeter: MeterValue | null;
  onClose: () => void;
}

export function MeterSheet({ vehicle, currentMeter, onClose }: MeterSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { decimalSeparator } = useDependencies().locale;
  const formatter = useFormatter();
  const confirmReading = useLowerReadingConfirmation();
  const unit = getMeterUnit(vehicle.meterType, useAppSelector(selectDistanceUnit));
  const schema = useMemo(() => {
    const { kind, value } = meterReadingSchema.shape;
    return z.object({ kind, value: createMeterFieldSchema(value, unit, decimalSeparator) });
  }, [unit, decimalSeparator]);
  const form = useZodForm(schema, { kind: isTrailer(vehicle.type) ? 'increment' : 'absolute', value: '' });
  const submitForm = useFormSubmit(form);
  const selectedKind = useWatch({ control: form.control, name: 'kind' });

  function saveReading(): Promise<void> {
    return submitForm(async ({ kind, value }) => {
      if (kind === 'absolute' && !(await confirmReading({ value, unit }, currentMeter))) return false;
      const { isCommitted } = await dispatch(addMeterReading({ vehicleId: vehicle.id, kind, value, unit }));
      if (isCommitted) onClose();
      return isCommitted;
    });
  }

  const kindOptions = [
    { value: 'absolute', label: 'New reading' },
    { value: 'increment', label: `Add ${getIncrementLabel(unit).toLowerCase()}` },
  ] as const;
  return (
    <Sheet
      title={vehicle.name}
      subtitle={currentMeter ? `Now at ${formatMeterValue(currentMeter, formatter)}` : 'No reading yet'}
      onClose={onClose}
      hasUnsavedChanges={Boolean(form.formState.dirtyFields.value)}
      footer={<Button label="Save" onPress={saveReading} />}
    >
      <FormChoiceField form={form} name="kind" label="Update by" options={kindOptions} />
      <FormNumberField
        form={form}
        name="value"
        label={selectedKind === 'absolute' ? getMeterLabel(unit) : getIncrementLabel(unit)}
        suffix={unit}
        autoFocus
        onSubmitEditing={saveReading}
      />
    </Sheet>
  );
}
