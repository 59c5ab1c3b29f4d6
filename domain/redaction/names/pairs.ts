/** Two words that make a name together, though neither need be one alone. */
import {
  isCapitalised,
  opensSentence,
  wordAfter,
  wordBefore,
  type Passage,
  type Word,
} from '../text/passage';
import { DOUBTFUL_TITLES } from './cues';
import {
  capitalsTell,
  isEponym,
  isInitial,
  looksLikeName,
  meansNothingElse,
  namesACondition,
  namesAMedicine,
} from './likeness';
import { isAbbreviation } from './lone';

const AFTER_AN_INITIAL = /^\. ?$/;
const BETWEEN_INITIALS = /^[. -]{1,2}$/;
/** In German letters these stand for Arteria, Musculus, Nervus and Vena. */
const ANATOMICAL_INITIALS = 'amnv';

function isOnlyAName(word: Word): boolean {
  if (!isCapitalised(word) || !meansNothingElse(word) || isEponym(word)) return false;
  const isFamiliar = word.entry.isGiven || word.entry.isSurname;
  return !isAbbreviation(word) || (isFamiliar && word.key.length > 3);
}

/** "Mark Taylor", "Hope Adeyemi". */
function isGivenThenSurname(passage: Passage, { entry }: Word, next: Word): boolean {
  if (!entry.isGiven || entry.isFunction) return false;
  return next.entry.isSurname || (isOnlyAName(next) && !entry.isMedical && capitalsTell(passage));
}

/** "DUPONT Marie". The capitals mark the surname, even one that is an ordinary word. */
function isSurnameInCapitals(word: Word, next: Word): boolean {
  const { isFunction, isMedical, isReserved } = word.entry;
  if (word.shape !== 'upper' || word.key.length < 4 || isFunction || isMedical || isReserved)
    return false;
  if (
    !/^,? $/.test(next.gap) ||
    !looksLikeName(next) ||
    next.entry.isFunction ||
    next.entry.isMedical
  )
    return false;
  if (isOnlyAName(word))
    return (
      next.entry.isGiven || (next.entry.isListed && next.shape === 'capital' && isOnlyAName(next))
    );
  return next.gap === ' ' && next.shape === 'capital' && next.entry.isGiven && isOnlyAName(next);
}

/** "Dupont Marie", "Toshiro Abiko". */
function isUnusualPair(passage: Passage, word: Word, next: Word): boolean {
  if (namesACondition(passage, next) || namesAMedicine(passage, next)) return false;
  if (next.entry.isGiven && isOnlyAName(next)) {
    return isOnlyAName(word) || (word.entry.isSurname && word.shape === 'upper');
  }
  if (!isOnlyAName(word) || next.gap !== ' ') return false;
  if (word.entry.isSurname && word.shape === 'upper') return !next.entry.isFunction;
  if (!capitalsTell(passage)) return word.entry.isListed && isOnlyAName(next);
  return (
    word.shape === 'capital' && (isOnlyAName(next) || (next.entry.isSurname && !isEponym(next)))
  );
}

/** "DUPONT, Marie". */
function isReversedName(word: Word, next: Word): boolean {
  if (word.shape === 'upper' && word.entry.isSurname)
    return !word.entry.isOrdinary || next.entry.isGiven;
  const standsOut = word.shape === 'upper' || opensSentence(word);
  return standsOut && isOnlyAName(word) && next.entry.isGiven && isOnlyAName(next);
}

/** "J. Smith", "K.-H. Bauer". */
function isInitialThenSurname(passage: Passage, word: Word, next: Word): boolean {
  const isUnit = wordBefore(word)?.shape === 'number' || /[°/.-]$/.test(word.gap);
  const surname = isInitial(next) && BETWEEN_INITIALS.test(next.gap) ? next.next : next;
  const isGrade = word.previous !== undefined && word.gap === ' ' && isEponym(word.previous);
  if (isUnit || isGrade || DOUBTFUL_TITLES.startingAt(word, passage.languages)) return false;
  if (!surname || !AFTER_AN_INITIAL.test(surname.gap)) return false;
  if (!looksLikeName(surname) || isEponym(surname) || surname.entry.isFunction) return false;
  if (surname.entry.isListed) return true;
  return (
    !isAbbreviation(surname) && (capitalsTell(passage) || !ANATOMICAL_INITIALS.includes(word.key))
  );
}

/** "Jack B.", "Oona G Mikkelsen". */
function isNameThenInitial({ text }: Passage, word: Word, initial: Word): boolean {
  if (initial.gap !== ' ' || isAbbreviation(word)) return false;
  if (word.entry.isGiven && text[initial.end] === '.') return true;
  const { next } = initial;
  return next !== undefined && /^\.? $/.test(next.gap) && isOnlyAName(next) && isOnlyAName(word);
}

/** "mark jenkins". */
function isLowerCasePair(word: Word): boolean {
  const { isGiven, isListed, isOrdinary, isFunction, isReserved } = word.entry;
  if (!isListed || isFunction || isReserved || (isOrdinary && !isGiven)) return false;
  const next = wordAfter(word);
  if (!next || !meansNothingElse(next) || isEponym(next)) return false;
  return next.entry.isSurname || (next.entry.isListed && !isOrdinary);
}

export function opensNamePair(passage: Passage, word: Word): boolean {
  const { next } = word;
  if (!next) return false;
  if (word.shape === 'lower') return isLowerCasePair(word);
  if (isInitial(word)) return isInitialThenSurname(passage, word, next);
  if (isSurnameInCapitals(word, next)) return true;
  if (!looksLikeName(word)) return false;
  if (isInitial(next)) return isNameThenInitial(passage, word, next);
  if (!looksLikeName(next)) return false;
  if (next.gap === ', ') return isReversedName(word, next);
  if (next.gap !== ' ' && next.gap !== '-') return false;
  return isGivenThenSurname(passage, word, next) || isUnusualPair(passage, word, next);
}
