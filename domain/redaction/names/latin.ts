import { wordAfter, type Passage, type Word } from '../text/passage';
import { isFieldName } from '../text/phrases';
import { isAnnouncedName, isHintedName } from './cued';
import {
  AFTER_A_PERSON,
  DOUBTFUL_TITLES,
  fillsNameField,
  isLetter,
  isNamesake,
  RELATIVES,
} from './cues';
import {
  capitalsTell,
  couldBeName,
  isInitial,
  isParticle,
  looksLikeName,
  meansNothingElse,
  namesACondition,
  namesAMedicine,
} from './likeness';
import { isAbbreviation, isLoneName } from './lone';
import { opensNamePair } from './pairs';
import { signedNameAt } from './signed';

const MOST_WORDS = 7;
const SHORTEST_UNLISTED_SURNAME = 5;
const AFTER_A_LETTER = /^(?:\.?[ -]?|')$/;

interface Name {
  first: Word;
  words: Word[];
  isAnnounced: boolean;
}

const lacksSurname = ({ words }: Name): boolean =>
  words.every((word) => word.entry.isGiven || word.key.length === 1 || isParticle(word));

/** Whatever closes a form's name field with a capital is part of the name. */
function endsNameField({ first }: Name, word: Word): boolean {
  const next = wordAfter(word);
  return (
    fillsNameField(first) &&
    couldBeName(word) &&
    (!next || next.entry.isListed || isFieldName(next))
  );
}

function isJoined({ previous, gap }: Word): boolean {
  return previous?.key.length === 1 ? AFTER_A_LETTER.test(gap) : gap === ' ' || gap === '-';
}

function continuesInLowerCase(name: Name, word: Word): boolean {
  const { isListed, isSurname, isFunction, isReserved } = word.entry;
  if (word.gap === '-' && name.first.shape === 'lower') return true;
  if (meansNothingElse(word) && (isSurname || (isListed && name.first.shape === 'lower')))
    return true;
  if (name.first.shape !== 'lower' || !lacksSurname(name) || isFunction || isReserved) return false;
  const endsPhrase = wordAfter(word)?.entry.isFunction ?? true;
  if (meansNothingElse(word)) return endsPhrase && word.key.length >= SHORTEST_UNLISTED_SURNAME;
  return isSurname && (name.isAnnounced ? endsPhrase : !wordAfter(word));
}

function continuesWithCapital(passage: Passage, name: Name, word: Word): boolean {
  const { isListed, isMedical } = word.entry;
  // "Nieto" is a grandson, and a surname too.
  if (!couldBeName(word))
    return word.entry.isSurname && RELATIVES.startingAt(word) !== undefined && !isFieldName(word);
  const followsInitials = name.isAnnounced && name.words.every(isInitial);
  if (isListed || word.gap === '-' || followsInitials) return true;
  if (isFieldName(word) || isMedical || DOUBTFUL_TITLES.startingAt(word)) return false;
  if (isAbbreviation(word)) return name.isAnnounced || name.first.shape === 'upper';
  if (looksLikeName(word) || endsNameField(name, word)) return true;
  // An ordinary word can be a surname, as in "Anna Pepper". In German it is likelier a noun.
  return capitalsTell(passage)
    ? name.isAnnounced || lacksSurname(name)
    : name.isAnnounced && lacksSurname(name);
}

function continuesName(passage: Passage, name: Name, word: Word): boolean {
  if (namesAMedicine(passage, word) || AFTER_A_PERSON.startingAt(word, passage.languages))
    return false;
  if (isInitial(word)) return !/^(?:i[^.]|n°)/.test(passage.text.slice(word.start, word.end + 1));
  return word.shape === 'lower'
    ? continuesInLowerCase(name, word)
    : continuesWithCapital(passage, name, word);
}

/** The given name in "DUPONT, Marie". */
function followsSurname(name: Name, word: Word): boolean {
  const { first, words, isAnnounced } = name;
  if (word.gap !== ', ' || isFieldName(word)) return false;
  if (isInitial(word)) return fillsNameField(first) && word.next?.gap.startsWith('.') === true;
  if (words.length > 2) return false;
  if (!looksLikeName(word)) return !first.entry.isGiven && endsNameField(name, word);
  if (first.shape === 'upper' || fillsNameField(first)) return !AFTER_A_PERSON.startingAt(word);
  return word.entry.isGiven && !first.entry.isGiven && !isAnnounced;
}

function opensUnannouncedName(passage: Passage, word: Word): boolean {
  if (isHintedName(passage, word)) return true;
  const isDoubleName = word.next?.gap === '-' && !word.next.entry.isGiven;
  if (isDoubleName && isLetter(passage) && isNamesake(word)) return false;
  if (!isLoneName(passage, word) && !opensNamePair(passage, word)) return false;
  return !namesACondition(passage, word) && !namesAMedicine(passage, word);
}

function nameFromItsStart(passage: Passage, first: Word): Word[] {
  const isAnnounced = isAnnouncedName(passage, first);
  if (!isAnnounced && !opensUnannouncedName(passage, first)) return [];

  const name = { first, words: [first], isAnnounced };
  let word = first.next;
  for (let count = 1; word && count < MOST_WORDS; count += 1, word = word.next) {
    const joined = isJoined(word);
    if (joined ? continuesName(passage, name, word) : followsSurname(name, word))
      name.words.push(word);
    else if (!joined || !isParticle(word)) break;
  }
  return name.words.every((part) => part.shape === 'lower' && isParticle(part)) ? [] : name.words;
}

/** The words of the name in Latin letters that starts at `first`, if one does. */
export function latinNameAt(passage: Passage, first: Word): Word[] {
  const name = nameFromItsStart(passage, first);
  const signed = signedNameAt(passage, first);
  return (signed.at(-1)?.end ?? 0) > (name.at(-1)?.end ?? 0) ? signed : name;
}
