import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { DAYS_PER_WEEK, getMonthStart, listCalendarWeeks } from '../../lib/calendar';
import type { LocalDate } from '../../lib/localDate';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentDate } from '../../store/sessionSlice';
import { useDependencies } from '../../store/useDependencies';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { RADIUS, SCREEN_MARGIN, TOUCH_TARGET, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { useFormatter } from '../useFormatter';

export interface DateRange {
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

interface CalendarProps extends DateRange {
  value: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

export function isDateInRange(date: LocalDate, { minDate = date, maxDate = date }: DateRange): boolean {
  return date >= minDate && date <= maxDate;
}

export function Calendar({ value, onSelect, ...range }: CalendarProps): ReactNode {
  const { colors } = useTheme();
  const { formatMonth, formatFullDate } = useFormatter();
  const currentDate = useAppSelector(selectCurrentDate);
  const [monthStart, setMonthStart] = useState(() => getMonthStart(value ?? currentDate));
  // Regions that measure in miles start the week on Sunday.
  const firstWeekday = useDependencies().locale.distanceUnit === 'mi' ? 0 : 1;
  // Seven 48 dp targets do not fit on a narrow screen, which gets the days in rows of six without weekdays.
  const hasWeekColumns = useSafeAreaFrame().width - SCREEN_MARGIN >= DAYS_PER_WEEK * TOUCH_TARGET;

  const isInMonth = (date: LocalDate): boolean => date.startsWith(monthStart.slice(0, 7));
  const gridDates = listCalendarWeeks(monthStart, firstWeekday).flat();
  const cellStyle = hasWeekColumns ? styles.weekColumn : styles.narrowColumn;
  const shiftMonth = (monthOffset: number): void => setMonthStart(getMonthStart(monthStart, monthOffset));

  function renderDay(date: LocalDate): ReactNode {
    if (!isInMonth(date)) return hasWeekColumns && <View key={date} style={[cellStyle, styles.day]} />;
    const isSelected = date === value;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatFullDate(date)}
        disabled={!isDateInRange(date, range)}
        onPress={() => onSelect(date)}
        style={[
          cellStyle,
          styles.day,
          date === currentDate && { borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text variant="chip" color={isSelected ? 'onSolid' : 'text'}>
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.navigation}>
        <IconButton
          variant="plain"
          icon={ChevronsLeft}
          label="Previous year"
          onPress={() => shiftMonth(-12)}
        />
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => shiftMonth(-1)}
        />
        <Text role="heading" variant="cappedRowTitle" isCentered style={styles.month}>
          {formatMonth(monthStart)}
        </Text>
        <IconButton variant="plain" icon={ChevronRight} label="Next month" onPress={() => shiftMonth(1)} />
        <IconButton variant="plain" icon={ChevronsRight} label="Next year" onPress={() => shiftMonth(12)} />
      </View>
      {hasWeekColumns && (
        <View aria-hidden style={styles.grid}>
          {WEEKDAY_INITIALS.map((_, index) => (
            <Text key={index} variant="section" color="textMuted" isCentered style={cellStyle}>
              {WEEKDAY_INITIALS[(index + firstWeekday) % DAYS_PER_WEEK]}
            </Text>
          ))}
        </View>
      )}
      <View style={[styles.grid, styles.days]}>{gridDates.map(renderDay)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 4, marginHorizontal: -SCREEN_MARGIN / 2 },
  navigation: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  days: { minHeight: 6 * TOUCH_TARGET, alignContent: 'flex-start' },
  weekColumn: { width: '14.28%' },
  narrowColumn: { width: '16.66%' },
  day: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
});
