/** Names in Latin letters that the words before them announce. */
import { isCapitalised, wordAfter, wordBefore, type Passage, type Word } from '../text/passage';
import { isSpeltLikeAName } from '../text/spelling';
import {
  DOUBTFUL_TITLES,
  fillsNameField,
  followsDeterminer,
  INTRODUCTIONS,
  isSubject,
  PERSON_CUES,
  RELATIVES,
  TITLES,
} from './cues';
import {
  capitalsTell,
  couldBeName,
  isEponym,
  isInitial,
  isParticle,
  looksLikeName,
  meansNothingElse,
  namesAMedicine,
} from './likeness';

const LONGEST_ABBREVIATION = 4;
const AFTER_AN_ABBREVIATION = /^\.?:?\s?$/;
const AFTER_A_CUE = /^(?:[,:]?\s{1,3}| \(|\.: )$/;

/** A full stop ends the sentence after "doctor", but not after "Dr". */
function standsBesideTitle({ previous, gap }: Word): boolean {
  if (gap === ' ' || gap === '\t') return true;
  return (previous?.key.length ?? 0) <= LONGEST_ABBREVIATION && AFTER_AN_ABBREVIATION.test(gap);
}

function opensName(word: Word): boolean {
  const next = word.next?.gap === "'" ? word.next : wordAfter(word);
  if (isInitial(word)) return word.key !== 'i' || !next;
  if (word.next?.gap === '-' && isCapitalised(word) && looksLikeName(word.next)) return true;
  if (isParticle(word) && next && (isParticle(next) || looksLikeName(next))) return true;
  return looksLikeName(word);
}

function couldBeLowerCaseName(word: Word): boolean {
  const { isListed, isFunction, isReserved } = word.entry;
  if (word.shape !== 'lower') return false;
  return meansNothingElse(word) || (isListed && !isFunction && !isReserved);
}

/** "le goff" and "del río", but not "de guardia". */
function opensLowerCaseSurname(word: Word): boolean {
  const surname = wordAfter(word)?.entry;
  if (!isParticle(word) || !surname?.isSurname || surname.isFunction) return false;
  return !surname.isOrdinary || word.key !== 'de';
}

function couldOpenName(word: Word): boolean {
  return (
    opensName(word) ||
    opensLowerCaseSurname(word) ||
    couldBeName(word) ||
    couldBeLowerCaseName(word)
  );
}

/** "Herr Tag", "Mrs So". Inside a sentence, only a German "you" has a capital for another reason. */
function isSmallWordAsName({ shape, gap, key, entry }: Word): boolean {
  return shape === 'capital' && gap === ' ' && !entry.isReserved && !/^(?:i|sie|ih\w+)$/.test(key);
}

function followsTitle(passage: Passage, word: Word): boolean {
  const title = TITLES.endingAt(word.previous);
  if (!title || !standsBesideTitle(word)) return false;
  // "MR" is also a scan, and in "my doctor" and "meine Frau" the title is a plain noun.
  const isScan = title.key === 'mr' && title.shape === 'upper';
  const isNoun = title.key.length > 3 && followsDeterminer(passage, title);
  if (!isScan && !isNoun) return couldOpenName(word) || isSmallWordAsName(word);
  if (isEponym(word) || word.entry.isMedical) return false;
  if (capitalsTell(passage) && opensName(word)) return true;
  return (
    word.entry.isListed && (meansNothingElse(word) || (word.entry.isGiven && couldBeName(word)))
  );
}

/** "Ms" is also milliseconds, and "M." a muscle. */
function followsDoubtfulTitle(passage: Passage, word: Word): boolean {
  const title = DOUBTFUL_TITLES.endingAt(word.previous, passage.languages);
  if (!title || !standsBesideTitle(word)) return false;
  if (title.shape === 'capital') return opensName(word) || (word.gap !== ' ' && couldBeName(word));
  if (wordBefore(title)?.shape === 'number' || !meansNothingElse(word)) return false;
  return word.entry.isListed || isSubject(passage, word);
}

function followsLabel(word: Word): boolean {
  if (!fillsNameField(word)) return false;
  const opensSentence = wordAfter(word)?.shape === 'lower';
  return opensSentence ? opensName(word) || couldBeLowerCaseName(word) : couldOpenName(word);
}

function followsIntroduction(word: Word): boolean {
  // "D.O.B." starts like "d/o", daughter of.
  if (word.key === 'b' && word.gap === '.') return false;
  const isIntroduced = INTRODUCTIONS.endingAt(word.previous) !== undefined;
  return (
    isIntroduced && (AFTER_A_CUE.test(word.gap) || standsBesideTitle(word)) && couldOpenName(word)
  );
}

/** After a title, a form's label or "my name is", nearly any word is a name. */
export function isAnnouncedName(passage: Passage, word: Word): boolean {
  return (
    followsTitle(passage, word) ||
    followsDoubtfulTitle(passage, word) ||
    followsLabel(word) ||
    followsIntroduction(word)
  );
}

/** After "my sister" or "thanks", a word has to look the part. */
export function isHintedName(passage: Passage, word: Word): boolean {
  if (!PERSON_CUES.endingAt(word.previous, passage.languages)) return false;
  if (!AFTER_A_CUE.test(word.gap) || isEponym(word) || namesAMedicine(passage, word)) return false;

  const { isGiven, isListed, isEveryday, isMedical } = word.entry;
  const followsRelative =
    RELATIVES.endingAt(wordBefore(word), passage.languages)?.shape === 'lower';
  if (word.shape === 'capital') {
    if (followsRelative && capitalsTell(passage) && !isMedical) return couldBeName(word);
    const isUnusual =
      capitalsTell(passage) || word.gap !== ', ' ? !isEveryday : meansNothingElse(word);
    return couldBeName(word) && (isGiven || isUnusual);
  }
  if (meansNothingElse(word)) {
    if (isGiven || (isListed && followsRelative)) return word.key.length > 2;
    // Hindi words in Latin letters are spelt much like names.
    if (!passage.languages.includes('hi') && isSpeltLikeAName(word.key)) return true;
  }
  return isSubject(passage, word) && couldBeLowerCaseName(word) && (isGiven || !isEveryday);
}
