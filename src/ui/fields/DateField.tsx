import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import type { LocalDate } from '../../lib/localDate';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentDate } from '../../store/sessionSlice';
import { Button, ButtonRow } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { useFormatter } from '../useFormatter';
import { Calendar, isDateInRange, type DateRange } from './Calendar';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateSelectionProps extends DateRange {
  value: LocalDate | null;
  /** Receives null only when `isOptional` is true. */
  onChange: (date: LocalDate | null) => void;
  /** Adds a "No date" button. */
  isOptional?: boolean;
}

interface DatePickerSheetProps extends DateSelectionProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  subtitle,
  value,
  onChange,
  isOptional,
  onClose,
  ...range
}: DatePickerSheetProps): ReactNode {
  const currentDate = useAppSelector(selectCurrentDate);

  function selectDate(date: LocalDate | null): void {
    onChange(date);
    onClose();
  }

  const footer = (
    <ButtonRow>
      {isOptional && <Button label="No date" variant="secondary" onPress={() => selectDate(null)} />}
      {isDateInRange(currentDate, range) && (
        <Button label="Today" variant="secondary" onPress={() => selectDate(currentDate)} />
      )}
    </ButtonRow>
  );
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose} footer={footer}>
      <Calendar value={value} onSelect={selectDate} {...range} />
    </Sheet>
  );
}

export type DateFieldProps = FieldProps & DateSelectionProps & { placeholder?: string };

export function DateField({ label, error, hint, placeholder, ...selectionProps }: DateFieldProps): ReactNode {
  const { formatFullDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        error={error}
        hint={hint}
        placeholder={placeholder}
        icon={CalendarIcon}
        valueText={selectionProps.value === null ? null : formatFullDate(selectionProps.value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={label}
          subtitle={hint}
          onClose={() => setIsPickerOpen(false)}
          {...selectionProps}
        />
      )}
    </>
  );
}
