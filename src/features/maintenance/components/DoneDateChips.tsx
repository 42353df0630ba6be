import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import { addDays, type LocalDate } from '../../../lib/localDate';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { Chip, ChipGroup, OptionChip } from '../../../ui/Chip';
import { DatePickerSheet } from '../../../ui/fields/DateField';
import { Field } from '../../../ui/fields/Field';
import type { Form } from '../../../ui/forms/useZodForm';
import { useFormatter } from '../../../ui/useFormatter';
import type { RecordFormInput } from '../recordForm';
import type { RecordValues } from '../serviceRecord';

interface DoneDateChipsProps {
  form: Form<RecordFormInput, RecordValues>;
  /** Called after the form's `doneAt` has changed. */
  onChange: (date: LocalDate) => void;
}

export function DoneDateChips({ form, onChange }: DoneDateChipsProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'doneAt' });
  const { formatDate } = useFormatter();
  const currentDate = useAppSelector(selectCurrentDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const presets = [
    { label: 'Today', date: currentDate },
    { label: 'Yesterday', date: addDays(currentDate, -1) },
  ];
  const isOtherDate = presets.every(({ date }) => date !== field.value);

  const selectDate = useLatestCallback((date: LocalDate) => {
    field.onChange(date);
    onChange(date);
  });

  return (
    <Field label="Date" error={fieldState.error?.message}>
      <ChipGroup>
        {presets.map(({ label, date }) => (
          <OptionChip
            key={label}
            role="radio"
            label={label}
            isSelected={date === field.value}
            value={date}
            onSelect={selectDate}
          />
        ))}
        <Chip
          label={isOtherDate ? formatDate(field.value) : 'Other date'}
          icon={CalendarIcon}
          isSelected={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DatePickerSheet
          title="Date"
          value={field.value}
          maxDate={currentDate}
          onChange={(date) => date !== null && selectDate(date)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
