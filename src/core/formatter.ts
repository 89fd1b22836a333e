import { getMinuteOfDay, type LocalDate, type LocalTime, MINUTES_PER_HOUR, type Weekday } from './dates';
import type { DeviceLocale, Language } from './locale';
import { getDisplayDecimalCount, MILLIUNITS_PER_UNIT, type Money, toUnits } from './money';

const DATE_STYLES = {
  /** 11 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Mon 11 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 11 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Mon 11 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Monday 11 January */
  longWeekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 11/01/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  language: Language;
  localeTag: string;
  currency: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  /** €60.00, for columns and totals. */
  formatAmount: (amount: Money) => string;
  /** €60 or €60.50, for sentences. */
  formatShortAmount: (amount: Money) => string;
  /** 60.00 without grouping, as it would be typed. */
  formatAmountInput: (amount: Money) => string;
  formatNumber: (value: number, maxDecimalCount?: number) => string;
  /** Also accepts a LocalMonth or LocalDateTime. */
  formatDate: (date: LocalDate, style?: DateStyle) => string;
  formatWeekday: (weekday: Weekday, style?: 'weekday' | 'shortWeekday') => string;
  formatTime: (time: LocalTime) => string;
  /** 15 or 3 pm, for the `hour` of the day from 0 to 23. */
  formatHour: (hour: number) => string;
  /** Returns a copy in the language's alphabetical order. */
  sortByName: <Item>(items: readonly Item[], getName: (item: Item) => string) => Item[];
}

/** Constructing an Intl formatter is slow on Hermes, so each set of options gets one instance. */
function memoizeByOptions<Options, Instance>(
  createInstance: (options: Options) => Instance,
): (options: Options) => Instance {
  const instances = new Map<string, Instance>();
  return (options) => {
    const key = JSON.stringify(options);
    const instance = instances.get(key) ?? createInstance(options);
    instances.set(key, instance);
    return instance;
  };
}

export function createFormatter(language: Language, deviceLocale: DeviceLocale, currency: string): Formatter {
  const { regionCode, firstWeekday, uses24HourClock } = deviceLocale;
  const localeTag = regionCode ? `${language}-${regionCode}` : language;
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(localeTag, options),
  );
  // UTC on both sides keeps wall-clock values independent of the device's time zone.
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' }),
  );
  const collator = new Intl.Collator(localeTag);

  function formatCurrency(amount: Money, decimalCount: number): string {
    const format = getNumberFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    return (amount < 0 ? '−' : '') + format.format(Math.abs(toUnits(amount)));
  }

  function formatDate(date: LocalDate, style: DateStyle = 'medium'): string {
    // The suffix completes a LocalMonth, and is cut off again from anything longer.
    const isoDate = `${date}-01`.slice(0, 10);
    const text = getDateFormat(DATE_STYLES[style]).format(new Date(`${isoDate}T12:00:00Z`));
    // Some platforms do not shorten a Vietnamese month that stands alone.
    return style === 'shortMonth' ? text.replace(/^tháng/i, 'thg') : text;
  }

  function formatClockTime(minuteOfDay: number, minuteOptions: Intl.DateTimeFormatOptions = {}): string {
    const format = getDateFormat({
      hour: 'numeric',
      ...minuteOptions,
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });
    return format.format(new Date(minuteOfDay * 60_000));
  }

  return {
    language,
    localeTag,
    currency,
    firstWeekday,
    uses24HourClock,
    formatDate,
    formatAmount: (amount) => formatCurrency(amount, getDisplayDecimalCount(amount, currency)),
    formatShortAmount: (amount) =>
      formatCurrency(
        amount,
        amount % MILLIUNITS_PER_UNIT === 0 ? 0 : getDisplayDecimalCount(amount, currency),
      ),
    formatAmountInput(amount) {
      const decimalCount = getDisplayDecimalCount(amount, currency);
      return getNumberFormat({
        useGrouping: false,
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      }).format(toUnits(amount));
    },
    formatNumber: (value, maxDecimalCount = 0) =>
      getNumberFormat({ maximumFractionDigits: maxDecimalCount }).format(value),
    // 1 January 2023 was a Sunday.
    formatWeekday: (weekday, style = 'shortWeekday') => formatDate(`2023-01-0${weekday + 1}`, style),
    formatTime: (time) => formatClockTime(getMinuteOfDay(time), { minute: '2-digit' }),
    formatHour: (hour) => formatClockTime(hour * MINUTES_PER_HOUR),
    sortByName: (items, getName) =>
      [...items].sort((left, right) => collator.compare(getName(left), getName(right))),
  };
}
