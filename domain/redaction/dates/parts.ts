import { DAYS_IN_WORDS, MONTHS, SHORT_MONTHS } from '@/data/redaction/dates';
import type { Languages } from '../text/languages';
import { termsOf, type Match } from '../text/patterns';

export interface DateParts {
  day?: number;
  month?: number;
  year?: number;
}

type DayOrder = 'dayFirst' | 'monthFirst' | 'unknown';

const LAST_MONTH = 12;
const CHINESE_DIGITS = '〇一二三四五六七八九';

const numbered = (rows: string[]): [string, number][] =>
  rows.flatMap((row, index) => termsOf(row).map((term): [string, number] => [term, index + 1]));

const DAY_NUMBERS = new Map(numbered(DAYS_IN_WORDS));
const MONTH_NUMBERS = new Map([...numbered(MONTHS), ...numbered(SHORT_MONTHS)]);

function chineseNumber(written: string): number {
  const [tens = '', ones] = written
    .replaceAll('零', '〇')
    .replace('元', '一')
    .replace('廿', '二十')
    .split('十');
  const digits = (part: string): number =>
    Number(Array.from(part, (digit) => CHINESE_DIGITS.indexOf(digit)).join(''));
  return ones === undefined ? digits(tens) : (digits(tens) || 1) * 10 + digits(ones);
}

function numberOf(written: string | undefined, words?: Map<string, number>): number | undefined {
  if (written === undefined) return undefined;
  if (/^\d/.test(written)) return Number(written.replace('.', ''));
  return words?.get(written.replace(/[\s-]/g, ' ')) ?? chineseNumber(written);
}

function orderShownBy({ groups, value }: Match): DayOrder {
  if (groups.first === undefined) return 'unknown';
  if (Number(groups.second) > LAST_MONTH) return 'monthFirst';
  return Number(groups.first) > LAST_MONTH || value.includes('.') ? 'dayFirst' : 'unknown';
}

/** How a text writes 3/5, from its other dates or else its language. English has both orders. */
export function dayOrderOf(dates: Match[], languages: Languages): DayOrder {
  const shown = new Set(dates.map(orderShownBy).filter((order) => order !== 'unknown'));
  if (!languages.includes('en')) shown.add('dayFirst');
  return shown.size === 1 ? ([...shown][0] ?? 'unknown') : 'unknown';
}

/** Undefined for a lunar date, a year in words, or a day that can't be told from its month. */
export function partsOf(date: Match, textOrder: DayOrder): DateParts | undefined {
  const { groups } = date;
  if (Object.keys(groups).length === 0 || /[a-z]/.test(groups.year ?? '')) return undefined;
  const year = numberOf(groups.year);
  if (groups.first === undefined) {
    return {
      day: numberOf(groups.day, DAY_NUMBERS),
      month: numberOf(groups.month, MONTH_NUMBERS),
      year,
    };
  }

  const [first, second] = [Number(groups.first), Number(groups.second)];
  const ownOrder = orderShownBy(date);
  const order = ownOrder === 'unknown' ? textOrder : ownOrder;
  if (order === 'monthFirst') return { day: second, month: first, year };
  return order === 'dayFirst' || first === second ? { day: first, month: second, year } : undefined;
}
