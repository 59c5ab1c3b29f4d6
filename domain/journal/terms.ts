import { de } from '@/data/journal/de';
import { en } from '@/data/journal/en';
import { es } from '@/data/journal/es';
import { fr } from '@/data/journal/fr';
import { hi } from '@/data/journal/hi';
import { zhHans } from '@/data/journal/zh-Hans';
import { execAll } from '../execAll';
import type { Language } from '../language';
import { foldText } from './foldText';
import { TAGS, type Tag } from './tags';

const GRAMMAR = ['denyNext', 'denyPrevious', 'or', 'breaks', 'ignore'] as const;

type Grammar = (typeof GRAMMAR)[number];
type Vocabulary = Record<Grammar, string> & { tags: Record<Tag, string>; common?: string };

export type Meaning = Tag | Grammar;

/** A stretch of a note that the vocabulary knows. German "nicht" has two meanings. */
export interface Term {
  start: number;
  end: number;
  meanings: Meaning[];
}

const VOCABULARIES: Record<Language, Vocabulary> = { en, fr, de, es, hi, 'zh-Hans': zhHans };
const LATIN_LANGUAGES: Language[] = ['en', 'fr', 'de', 'es'];

/** Folded Latin and Devanagari. Chinese has no spaces, so its terms match anywhere. */
const LETTER = '[a-zœ\\u0900-\\u0963]';

const entries = (list: string): string[] => foldText(list).split(', ');

function patternFor(list: string, language: Language): RegExp {
  const anyEntry = entries(list)
    .sort((a, b) => b.length - a.length)
    .map((entry) => entry.replaceAll('*', `${LETTER}*`).replaceAll('~ ', '(?:[^\\s.,;!?।]+ ){0,2}'))
    .join('|');
  return new RegExp(
    language === 'zh-Hans' ? anyEntry : `(?<!${LETTER})(?:${anyEntry})(?!${LETTER})`,
    'g',
  );
}

const compiled: Partial<Record<Language, [Meaning, RegExp][]>> = {};

function patternsOf(language: Language): [Meaning, RegExp][] {
  const lists = { ...VOCABULARIES[language], ...VOCABULARIES[language].tags };
  return (compiled[language] ??= [...TAGS, ...GRAMMAR].map((meaning) => [
    meaning,
    patternFor(lists[meaning], language),
  ]));
}

/** French "pain" is bread, so only one Latin-script vocabulary may apply. The app's wins a tie. */
function latinLanguageOf(folded: string, appLanguage: Language): Language {
  const words = new Set(folded.split(/[^a-z]+/));
  const scores = LATIN_LANGUAGES.map((language) => {
    const smallWords = entries(VOCABULARIES[language].common ?? '').filter((word) =>
      words.has(word),
    );
    return smallWords.length + (language === appLanguage ? 0.5 : 0);
  });
  return LATIN_LANGUAGES[scores.indexOf(Math.max(...scores))] ?? 'en';
}

/** The known terms of a folded text, in order. Of two that overlap, the earlier and longer stays. */
export function findTerms(folded: string, appLanguage: Language): Term[] {
  const languages: Language[] = [latinLanguageOf(folded, appLanguage), 'hi', 'zh-Hans'];
  const matches = languages
    .flatMap(patternsOf)
    .flatMap(([meaning, pattern]) =>
      execAll(pattern, folded).map((match) => ({
        meaning,
        start: match.index,
        end: match.index + match[0].length,
      })),
    )
    .sort((a, b) => a.start - b.start || b.end - a.end);

  const terms: Term[] = [];
  for (const { meaning, start, end } of matches) {
    const last = terms.at(-1);
    if (last?.start === start && last.end === end) last.meanings.push(meaning);
    else if (!last || start >= last.end) terms.push({ start, end, meanings: [meaning] });
  }
  return terms;
}
