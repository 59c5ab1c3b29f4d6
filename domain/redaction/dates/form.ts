import type { Languages } from '../text/languages';
import type { Match } from '../text/patterns';

/** One way in which a date is written. */
export interface DateForm {
  /** Its groups are `day`, `month` and `year`, or `first` and `second` where the order is open. */
  pattern: RegExp;
  accepts: (text: string, match: Match, languages: Languages) => boolean;
}

export const DAY = '(?:[12]\\d|3[01]|0?[1-9])';
export const MONTH = '(?:1[0-2]|0?[1-9])';

export function form(source: string, accepts: DateForm['accepts'] = () => true): DateForm {
  return { pattern: new RegExp(source, 'g'), accepts };
}
