import type { TFunction } from 'i18next';
import type { TimeZone } from '@/domain/calendar';
import type { Language } from '@/domain/language';
import { createFormatter, type Formatter } from './format';
import { translatorFor } from './translator';

/** All that it takes to put something into one language's words. */
export interface Wording {
  language: Language;
  t: TFunction;
  format: Formatter;
}

export function createWording(language: Language, region: string | null, zone: TimeZone): Wording {
  return {
    language,
    t: translatorFor(language).t,
    format: createFormatter(language, region, zone),
  };
}
