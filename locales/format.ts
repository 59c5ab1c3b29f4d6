import {
  wallClock,
  type ClockTime,
  type IsoDate,
  type Timestamp,
  type TimeZone,
} from '@/domain/calendar';
import type { Language } from '@/domain/language';

const DATE_STYLES = {
  /** Dec 14, 2026 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** December 14, 2026 */
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  /** Monday, December 14 */
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Dec 14 */
  day: { month: 'short', day: 'numeric' },
  /** Dec 2026 */
  month: { year: 'numeric', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLE: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

export interface Formatter {
  /** With at most `maxDecimals` places, and at least `minDecimals`. */
  number(value: number, maxDecimals?: number, minDecimals?: number): string;
  date(date: IsoDate, style?: keyof typeof DATE_STYLES): string;
  time(time: ClockTime): string;
  /** An instant's date and time where the phone is. */
  moment(instant: Timestamp): string;
}

/** Making an Intl format is slow on a phone, so each is made once. */
function remembering<Options, Format>(
  make: (locale: string, options: Options) => Format,
): typeof make {
  const made = new Map<string, Format>();
  return (locale, options) => {
    const key = locale + JSON.stringify(options);
    const format = made.get(key) ?? make(locale, options);
    made.set(key, format);
    return format;
  };
}

const numberFormat = remembering(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

// Dates arrive here as wall-clock readings, so no zone may shift them.
const dateFormat = remembering(
  (locale, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
);

/** The region adds its habits to the language, such as day before month in `en-GB`. */
export function createFormatter(
  language: Language,
  region: string | null,
  zone: TimeZone,
): Formatter {
  const locale = region ? `${language}-${region}` : language;
  return {
    number: (value, maximumFractionDigits = 0, minimumFractionDigits = 0) =>
      numberFormat(locale, { maximumFractionDigits, minimumFractionDigits }).format(value),
    date: (date, style = 'medium') => dateFormat(locale, DATE_STYLES[style]).format(new Date(date)),
    time: (time) => dateFormat(locale, TIME_STYLE).format(new Date(`2000-01-01T${time}:00Z`)),
    moment: (instant) =>
      dateFormat(locale, { ...DATE_STYLES.medium, ...TIME_STYLE }).format(
        wallClock(new Date(instant), zone),
      ),
  };
}
