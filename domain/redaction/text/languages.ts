import { HINDI_FUNCTION_WORDS } from '@/data/redaction/hindiWords';
import lists from '@/data/redaction/lists/functionWords.json';
import type { Language } from '@/domain/language';
import { LETTERS, termsOf } from './patterns';

/** The languages that are read word by word. Chinese is told by its script. */
export type SpacedLanguage = Exclude<Language, 'zh-Hans'>;
export type Languages = readonly SpacedLanguage[];

export const FUNCTION_WORDS: Record<SpacedLanguage, Set<string>> = {
  en: new Set(lists.en.split(' ')),
  fr: new Set(lists.fr.split(' ')),
  de: new Set(lists.de.split(' ')),
  es: new Set(lists.es.split(' ')),
  hi: new Set(termsOf(lists.hi, HINDI_FUNCTION_WORDS)),
};

export const SPACED_LANGUAGES = Object.keys(FUNCTION_WORDS) as SpacedLanguage[];
const WORD = new RegExp(`[${LETTERS}\\d]{2,}`, 'g');
/** A language counts when it has this share of the leading language's votes. */
const LEAST_SHARE = 0.3;

/** A text's languages, the leading one first. A function word shares its vote among its own. */
export function languagesOf(text: string, appLanguage: Language): Languages {
  const votes = { en: 0, fr: 0, de: 0, es: 0, hi: 0 };
  votes[appLanguage === 'zh-Hans' ? 'en' : appLanguage] = 1;
  for (const word of new Set(text.match(WORD))) {
    const owners = SPACED_LANGUAGES.filter((language) => FUNCTION_WORDS[language].has(word));
    for (const language of owners) votes[language] += 1 / owners.length ** 2;
  }
  const most = Math.max(...Object.values(votes));
  return SPACED_LANGUAGES.filter((language) => votes[language] >= most * LEAST_SHARE).sort(
    (a, b) => votes[b] - votes[a],
  );
}
