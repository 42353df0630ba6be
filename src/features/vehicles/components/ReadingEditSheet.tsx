import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { TextEntrySheet } from '../../../ui/forms/TextEntrySheet';
import { useFormatter } from '../../../ui/useFormatter';
import { selectDistanceUnit } from '../../settings/settingsSelectors';
import { getDisplayUnit, meterValueSchema, type MeterReading, type MeterValue } from '../meter';
import {
  createMeterFieldSchema,
  formatMeterInput,
  getIncrementLabel,
  getMeterLabel,
  resolveMeterInput,
} from '../meterInput';
import { useLowerReadingConfirmation } from '../useLowerReadingConfirmation';
import { correctMeterReading } from '../vehiclesCommands';

interface ReadingEditSheetProps {
  reading: MeterReading;
  /** The meter before `reading` was entered. */
  earlierMeter: MeterValue | null;
  onClose: () => void;
}

export function ReadingEditSheet({ reading, earlierMeter, onClose }: ReadingEditSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { locale } = useDependencies();
  const formatter = useFormatter();
  const confirmReading = useLowerReadingConfirmation();
  const distanceUnit = useAppSelector(selectDistanceUnit);
  const unit = getDisplayUnit(reading.unit, distanceUnit);
  const isAbsolute = reading.kind === 'absolute';

  async function saveValue(value: number): Promise<boolean> {
    if (isAbsolute && !(await confirmReading({ value, unit }, earlierMeter))) return false;
    const meterValue = resolveMeterInput({ value, unit }, reading);
    return (await dispatch(correctMeterReading({ readingId: reading.id, meterValue }))).isCommitted;
  }

  return (
    <TextEntrySheet
      title="Correct entry"
      subtitle={formatter.formatFullDate(reading.date)}
      label={isAbsolute ? getMeterLabel(unit) : getIncrementLabel(unit)}
      inputMode="decimal"
      suffix={unit}
      initialText={formatMeterInput(reading, distanceUnit, formatter)}
      schema={createMeterFieldSchema(meterValueSchema, unit, locale.decimalSeparator)}
      onSubmit={saveValue}
      onClose={onClose}
    />
  );
}
