/** Devanagari has no capitals, so a name shows only by its sound and its neighbours. */
import { HINDI_INITIALS, HINDI_NAME_ENDINGS } from '@/data/redaction/indianNames';
import { wordAfter, wordBefore, type Passage, type Word } from '../text/passage';
import { followedBy, oneOf, termsOf } from '../text/patterns';
import { isFieldName } from '../text/phrases';
import {
  actsLikeAPerson,
  fillsNameField,
  INTRODUCTIONS,
  isSubject,
  PERSON_CUES,
  TITLES,
} from './cues';
import { meansNothingElse, namesACondition, namesAMedicine } from './likeness';

const MOST_WORDS = 4;
const NAME_ENDING = new RegExp(`..${oneOf(termsOf(HINDI_NAME_ENDINGS))}$`);
const SPELT_LETTERS = new RegExp(`^${oneOf(termsOf(HINDI_INITIALS))}{1,3}$`);
const INSIDE_A_NAME = /^\.? ?$/;
/** A bracket with a date, which is blanked by now. */
const hasLifeDatesAt = followedBy(' ?\\( ?\\0');
const AFTER_A_CUE = /^(?:\.? ?|,?\n\(?)$/;

/** Some letters, such as के, are also function words. Those need their full stop. */
function isInitial({ key, entry, next }: Word): boolean {
  if (!next || !SPELT_LETTERS.test(key) || !INSIDE_A_NAME.test(next.gap)) return false;
  return !entry.isOrdinary || next.gap !== ' ';
}

function couldBeName(word: Word | undefined): word is Word {
  if (word?.shape !== 'devanagari') return false;
  const { isFunction, isReserved, isListed, isOrdinary } = word.entry;
  return !isFunction && !isReserved && (isListed || !isOrdinary);
}

const endsPhrase = (word: Word): boolean => wordAfter(word)?.entry.isFunction ?? true;

function isAnnounced(word: Word): boolean {
  const cue = TITLES.endingAt(word.previous) ?? INTRODUCTIONS.endingAt(word.previous);
  return fillsNameField(word) || (cue !== undefined && AFTER_A_CUE.test(word.gap));
}

function isNameAlone(passage: Passage, word: Word): boolean {
  if (meansNothingElse(word) && (word.entry.isListed || NAME_ENDING.test(word.key))) return true;
  if (actsLikeAPerson(passage, word)) return true;
  const isExpected =
    PERSON_CUES.endingAt(wordBefore(word)) !== undefined ||
    (word.entry.isGiven && wordAfter(word)?.key === 'को');
  return isExpected && isSubject(passage, word);
}

function opensPair(passage: Passage, word: Word, next: Word): boolean {
  if (word.entry.isGiven)
    return next.entry.isSurname || (meansNothingElse(next) && endsPhrase(next));
  if (word.entry.isOrdinary) return false;
  const isLikely = next.entry.isSurname || PERSON_CUES.endingAt(wordBefore(word)) !== undefined;
  if ((isLikely && endsPhrase(next)) || hasLifeDatesAt(passage.text, next.end)) return true;
  return (next.entry.isSurname || !next.entry.isGiven) && isNameAlone(passage, next);
}

function opensName(passage: Passage, word: Word): boolean {
  if (isInitial(word)) {
    const surname = word.next && isInitial(word.next) ? word.next.next : word.next;
    const hasStops = surname?.gap !== ' ' && surname !== word.next;
    return isAnnounced(word) || (couldBeName(surname) && (surname.entry.isListed || hasStops));
  }
  if (!couldBeName(word)) return false;
  if (isAnnounced(word)) return true;
  const next = wordAfter(word);
  const isName =
    isNameAlone(passage, word) || (couldBeName(next) && opensPair(passage, word, next));
  return isName && !namesACondition(passage, word) && !namesAMedicine(passage, word);
}

function continuesName(name: Word[], word: Word): boolean {
  const { previous, gap, entry } = word;
  if (!previous || (gap !== ' ' && !isInitial(previous))) return false;
  if (isInitial(word)) return true;
  if (!couldBeName(word)) return false;
  if (entry.isSurname || NAME_ENDING.test(word.key) || isInitial(previous)) return true;
  if (isFieldName(word)) return false;
  if (entry.isListed) return !entry.isOrdinary || !previous.entry.isSurname;
  // An unknown word is taken for the surname only where the phrase ends with it.
  return name.length <= 2 && (endsPhrase(word) || wordAfter(word)?.entry.isSurname === true);
}

/** A form's name field is a name through to its end, even in ordinary words: छोटे लाल. */
function nameInField(first: Word): Word[] {
  if (!fillsNameField(first)) return [];
  const name: Word[] = [];
  for (let word: Word | undefined = first; word && !isFieldName(word); word = wordAfter(word)) {
    if (word.shape !== 'devanagari' || word.entry.isFunction || word.entry.isReserved) return [];
    if (name.push(word) > MOST_WORDS) return [];
  }
  return name.some(couldBeName) ? name : [];
}

/** The words of the name in Devanagari that starts at `first`, if one does. */
export function devanagariNameAt(passage: Passage, first: Word): Word[] {
  const field = nameInField(first);
  if (field.length > 1 || !opensName(passage, first)) return field;
  const name = [first];
  for (let word = first.next; word && name.length < MOST_WORDS; word = word.next) {
    if (!continuesName(name, word)) break;
    name.push(word);
  }
  return name;
}
