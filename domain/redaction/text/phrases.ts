import type { Vocabulary } from '@/data/redaction/vocabulary';
import { groupBy } from '@/domain/collections';
import type { Languages } from './languages';
import { WORD, type Word } from './passage';
import { termsOf } from './patterns';

/** Gives the word at the phrase's other end. With `languages`, only their phrases count. */
type Finder = (word: Word | undefined, languages?: Languages) => Word | undefined;

interface Phrase {
  keys: string[];
  language: string;
}

const INSIDE_A_PHRASE = /^[ .'/(-]{1,2}$/;

function farEnd(word: Word, keys: string[], direction: 'next' | 'previous'): Word | undefined {
  let current = word;
  for (const key of keys.slice(1)) {
    const neighbour = current[direction];
    if (neighbour?.key !== key) return undefined;
    if (!INSIDE_A_PHRASE.test(direction === 'next' ? neighbour.gap : current.gap)) return undefined;
    current = neighbour;
  }
  return current;
}

function finder(all: Phrase[], direction: 'next' | 'previous'): Finder {
  const byNearestKey = groupBy(all, ({ keys }) => keys[0]);
  return (word, languages) => {
    const candidates = word && byNearestKey.get(word.key);
    if (!candidates) return undefined;
    return candidates
      .filter(({ language }) => languages?.some((each) => each === language) ?? true)
      .map(({ keys }) => farEnd(word, keys, direction))
      .find(Boolean);
  };
}

/** Finds a vocabulary's longest phrase that starts or ends at a word. */
export function phrases(...vocabularies: Vocabulary[]): { startingAt: Finder; endingAt: Finder } {
  const forwards = vocabularies
    .flatMap((vocabulary) => Object.entries(vocabulary))
    .flatMap(([language, list]) =>
      termsOf(list).map((term) => ({ keys: [...(term.match(WORD) ?? [])], language })),
    )
    .sort((a, b) => b.keys.length - a.keys.length);
  const backwards = forwards.map(({ keys, language }) => ({ keys: [...keys].reverse(), language }));
  return { startingAt: finder(forwards, 'next'), endingAt: finder(backwards, 'previous') };
}

const FIELD_GAP = /^[.)]? ?(?:[:=|]-?[ \t]?\n?|\t)$/;

/** Whether a word stands where a form field's value does, after a colon or a column gap. */
export function isFieldValue(word: Word): boolean {
  return FIELD_GAP.test(word.gap);
}

/** Whether a colon follows, as on a form after "Age" or "Age/Sex". */
export function isFieldName(word: Word): boolean {
  const last = word.next?.gap.startsWith('/') ? word.next : word;
  return /^\.? ?:/.test(last.next?.gap ?? '');
}
