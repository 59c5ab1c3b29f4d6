import { AND } from '@/data/redaction/nameCues';
import {
  isCapitalised,
  wordAfter,
  opensSentence,
  wordBefore,
  type Passage,
  type Word,
} from '../text/passage';
import { spanOf, termsOf } from '../text/patterns';
import type { Span } from '../types';
import { devanagariNameAt } from './devanagari';
import { latinNameAt } from './latin';
import {
  isEponym,
  isParticle,
  meansNothingElse,
  namesACondition,
  namesAMedicine,
} from './likeness';

/** These are read as part of the name. Longer titles stay, since they say who is meant. */
const SHORT_TITLES = new Set(['dr', 'dra', 'mr', 'mrs', 'ms']);
const BEFORE_A_DIAGNOSIS = new Set(termsOf('has have with hat habe an tiene tengo'));

const MOST_WORDS = 5;
const AND_WORDS = new Set(termsOf(AND));

interface Person {
  identity: string;
  keys: string[];
}

/** A word that is no name alone belongs to one that it leads into: "Mª Ángeles", "Joy Anna Lee". */
function leadsIntoName(word: Word): boolean {
  const { isGiven, isSurname, isFunction, isReserved, isMedical } = word.entry;
  if (isFunction || isReserved || isMedical) return false;
  if (word.shape === 'devanagari') return isSurname || meansNothingElse(word);
  return isCapitalised(word) && (isParticle(word) || (isGiven && !opensSentence(word)));
}

function withLeadingWords(name: Word[], earlierEnd: number): Word[] {
  const [first] = name;
  if (first?.gap === "'" && first.previous?.key === 'o') return [first.previous, ...name];
  const word = first && wordBefore(first);
  if (!word || word.start < earlierEnd || name.length >= MOST_WORDS || !leadsIntoName(word))
    return name;
  // In Hindi, what stands before a given name is likelier a trade or a title.
  if (word.shape === 'devanagari' && first.entry.isGiven && !first.entry.isSurname) return name;
  return withLeadingWords([word, ...name], earlierEnd);
}

function namesIn(passage: Passage): Word[][] {
  const names: Word[][] = [];
  for (let word = passage.words[0]; word; word = word.next) {
    if (word.shape === 'number') continue;
    const name: Word[] =
      word.shape === 'devanagari' ? devanagariNameAt(passage, word) : latinNameAt(passage, word);
    if (name.length > 0) names.push(withLeadingWords(name, names.at(-1)?.at(-1)?.end ?? 0));
    word = name.at(-1) ?? word;
  }
  return names;
}

/** In "Luz y Chema", a given name vouches for the word on the other side of "and". */
function companionsOf(passage: Passage, [word, ...rest]: Word[]): Word[] {
  if (!word?.entry.isGiven || rest.length > 0) return [];
  return [wordBefore, wordAfter].flatMap((neighbourOf) => {
    const link = neighbourOf(word);
    const other = link && AND_WORDS.has(link.key) ? neighbourOf(link) : undefined;
    if (other?.shape !== word.shape || isEponym(other) || namesAMedicine(passage, other)) return [];
    const { isGiven, isListed, isMedical, isReserved } = other.entry;
    if (other.shape === 'lower') return isListed && meansNothingElse(other) ? [other] : [];
    return meansNothingElse(other) || (isGiven && !isMedical && !isReserved) ? [other] : [];
  });
}

/** "Lee" is the "Ann Lee" of an earlier line, and "Tom Lee" is someone else. */
function personCalled(name: Word[], people: Map<string, Person>): Person {
  const keys = name
    .filter((word) => word.key.length > 1 && !isParticle(word))
    .map(({ key }) => key);
  const fits = (person: Person | undefined): boolean =>
    person !== undefined &&
    (keys.every((key) => person.keys.includes(key)) ||
      person.keys.every((key) => keys.includes(key)));
  const known = keys.map((key) => people.get(key)).find(fits);
  const person = known ?? { identity: name.map(({ key }) => key).join(' '), keys };
  if (keys.length > person.keys.length) person.keys = keys;
  for (const key of keys) if (!people.has(key)) people.set(key, person);
  return person;
}

/** Whether a word that is a name elsewhere in the text is that name here too. */
function repeatsName(passage: Passage, word: Word): boolean {
  const isDiagnosis = BEFORE_A_DIAGNOSIS.has(wordBefore(word)?.key ?? '');
  if (isEponym(word) && (isDiagnosis || namesACondition(passage, word))) return false;
  if (!word.entry.isOrdinary) return true;
  return isCapitalised(word) && !(word.entry.isFunction && opensSentence(word));
}

function nameSpan(first: Word, last: Word, { identity }: Person): Span {
  const title = /^\.? ?$/.test(first.gap) ? first.previous : undefined;
  const start = title && SHORT_TITLES.has(title.key) ? title : first;
  return { ...spanOf('name', start, last), identity };
}

/** Names in Latin letters and Devanagari. One that is found once is found everywhere. */
export function findNames(passage: Passage): Span[] {
  const people = new Map<string, Person>();
  const spans: Span[] = [];
  const names = namesIn(passage);
  const companions = names.flatMap((name) => companionsOf(passage, name)).map((word) => [word]);
  for (const name of [...names, ...companions]) {
    const [first] = name;
    if (first) spans.push(nameSpan(first, name.at(-1) ?? first, personCalled(name, people)));
  }
  for (const word of passage.words) {
    const person = people.get(word.key);
    if (person && repeatsName(passage, word)) spans.push(nameSpan(word, word, person));
  }
  return spans;
}
