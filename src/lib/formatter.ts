import type { DeviceLocale } from '../platform/DeviceLocale';
import { METERS_PER_FOOT, METERS_PER_UNIT, type DistanceUnit } from './distance';
import { toLocalDate, type LocalDate } from './localDate';
import { roundToDecimals } from './numbers';
import { appendUnit } from './text';

export interface Formatter {
  /** Grouped, with up to `maxDecimalCount` decimals (default 3): `48,210.5`. */
  formatNumber(value: number, maxDecimalCount?: number): string;
  /** Grouped, with exactly `decimalCount` decimals: `3.0`. */
  formatFixed(value: number, decimalCount: number): string;
  /** `formatNumber`, a no-break space and `unit`: `1,200 W`. */
  formatWithUnit(value: number, unit: string, maxDecimalCount?: number): string;
  /** Initial text of a number field, which `parseDecimal` reads back unchanged. Null is blank. */
  formatInput(value: number | null): string;
  /** `1 night`, `2 nights`, with a no-break space. */
  formatCount(count: number, singular: string, plural?: string): string;
  formatCurrency(amount: number): string;
  /** Feet or meters below 0.1 mi or 1 km, one decimal below 10. */
  formatDistance(meters: number, unit: DistanceUnit): string;
  /** Omits the year when it is the year of `currentDate`: `May 9`. */
  formatDate(date: LocalDate): string;
  /** `May 9, 2027`. */
  formatFullDate(date: LocalDate): string;
  /** `May 2027`. */
  formatMonth(date: LocalDate): string;
  /** `9:14 AM`, with a no-break space. */
  formatTime(instant: Date | string | number): string;
  /** `May 9, 9:14 AM`. */
  formatDateTime(instant: Date | string | number): string;
  /** The largest whole unit: `25 min`, `3 h`, `2 days`. */
  formatAge(durationMs: number): string;
  getCurrencySymbol(): string;
}

/** `String` uses exponent notation below 1e-6, which `parseDecimal` rejects. */
function toPlainDigits(value: number): string {
  const digits = String(value);
  return digits.includes('e-') ? value.toFixed(20).replace(/0+$/, '') : digits;
}

/** Defers `create` to the first use; an Intl constructor takes milliseconds on Hermes. */
function createLazyValue<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

export function createFormatter(locale: DeviceLocale, currentDate: LocalDate): Formatter {
  const { languageTag, decimalSeparator, groupingSeparator } = locale;

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
    // A date-only string parses as UTC midnight, so the result is independent of the phone's time zone.
    const getFormat = createLazyValue(
      () => new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }),
    );
    return (date) => getFormat().format(new Date(date));
  }

  const formatDayAndMonth = createDateFormatter({ month: 'short', day: 'numeric' });
  const formatFullDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' });
  const getTimeFormat = createLazyValue(
    () =>
      new Intl.DateTimeFormat(languageTag, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
        timeZone: 'UTC',
      }),
  );
  const getCurrencyFormat = createLazyValue(
    () => new Intl.NumberFormat(languageTag, { style: 'currency', currency: locale.currencyCode }),
  );

  function localizeDigits(digits: string): string {
    const [integerPart = '', fraction] = digits.replace('-', '−').split('.');
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
    return fraction === undefined ? groupedPart : groupedPart + decimalSeparator + fraction;
  }

  function formatNumber(value: number, maxDecimalCount = 3): string {
    return localizeDigits(String(roundToDecimals(value, maxDecimalCount)));
  }

  function formatWithUnit(value: number, unit: string, maxDecimalCount?: number): string {
    return appendUnit(formatNumber(value, maxDecimalCount), unit);
  }

  function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return formatWithUnit(count, count === 1 ? singular : plural);
  }

  /** `Intl` places the symbol and sign. The separators are the phone's, which can differ from its language's. */
  function formatCurrency(amount: number): string {
    const currencyFormat = getCurrencyFormat();
    const digits = Math.abs(amount).toFixed(currencyFormat.resolvedOptions().maximumFractionDigits);
    return currencyFormat.format(amount).replace(/\d(?:[\d.,'’\s]*\d)?/, localizeDigits(digits));
  }

  function formatDistance(meters: number, unit: DistanceUnit): string {
    const distance = meters / METERS_PER_UNIT[unit];
    if (unit === 'mi' && distance < 0.1) return formatWithUnit(meters / METERS_PER_FOOT, 'ft', 0);
    if (unit === 'km' && distance < 1) return formatWithUnit(meters, 'm', 0);
    return formatWithUnit(distance, unit, distance < 10 ? 1 : 0);
  }

  function formatDate(date: LocalDate): string {
    return date.slice(0, 4) === currentDate.slice(0, 4) ? formatDayAndMonth(date) : formatFullDate(date);
  }

  function formatTime(instant: Date | string | number): string {
    // An Intl format keeps the time zone of its construction, which is stale after driving into another.
    const dateTime = new Date(instant);
    return getTimeFormat()
      .format(Date.UTC(2000, 0, 1, dateTime.getHours(), dateTime.getMinutes()))
      .replace(/\s/g, '\u00A0');
  }

  function formatAge(durationMs: number): string {
    const minuteCount = Math.max(1, Math.floor(durationMs / 60_000));
    const hourCount = Math.floor(minuteCount / 60);
    if (hourCount === 0) return formatWithUnit(minuteCount, 'min');
    return hourCount < 48 ? formatWithUnit(hourCount, 'h') : formatCount(Math.floor(hourCount / 24), 'day');
  }

  return {
    formatNumber,
    formatWithUnit,
    formatFixed: (value, decimalCount) =>
      localizeDigits(roundToDecimals(value, decimalCount).toFixed(decimalCount)),
    formatInput: (value) => (value === null ? '' : toPlainDigits(value).replace('.', decimalSeparator)),
    formatCount,
    formatCurrency,
    formatDistance,
    formatDate,
    formatFullDate,
    formatMonth: createDateFormatter({ year: 'numeric', month: 'long' }),
    formatTime,
    formatDateTime: (instant) => `${formatDate(toLocalDate(instant))}, ${formatTime(instant)}`,
    formatAge,
    getCurrencySymbol: () =>
      getCurrencyFormat()
        .format(0)
        .replace(/\d[\d.,]*|\s/g, ''),
  };
}
