/** One word that nothing announces as a name: the name lists are weighed against ordinary words. */
import { SURNAME_ENDINGS } from '@/data/redaction/nameCues';
import { COUNTRIES } from '../places/towns';
import {
  isCapitalised,
  opensSentence,
  wordAfter,
  wordBefore,
  type Passage,
  type Word,
} from '../text/passage';
import { followedBy, oneOf, precededBy, termsOf } from '../text/patterns';
import {
  actsLikeAPerson,
  followsDeterminer,
  isLetter,
  isNamesake,
  isSubject,
  keepsCompany,
  NAME_LABELS,
  speaks,
} from './cues';
import { capitalsTell, isEponym, isParticle, looksLikeName } from './likeness';

/** Shorter words, and words in capitals up to this long, are mostly abbreviations. */
const SHORT_WORD = 4;

const hasSurnameEnding = precededBy(`[a-z]{3}${oneOf(termsOf(SURNAME_ENDINGS))}`);

/** Signs and scales are named after people: "Wagner II", "Murphy (-)", "Fisher 3". */
const hasGradeAfter = followedBy(':? ?(?:\\+(?! ?\\w)|\\([+-]| (?:ii|iii|iv)[abc]?\\b)');
const hasScoreAfter = followedBy(' \\d[abc]?[.,;)](?!\\d)');

export function isAbbreviation({ shape, key }: Word): boolean {
  return shape === 'upper' && key.length <= SHORT_WORD;
}

/** "Rose" is a name as a sentence's subject, or where nothing else would have a capital. */
function isWordUsedAsName(passage: Passage, word: Word): boolean {
  if (word.shape === 'upper' || word.entry.isMedical || followsDeterminer(passage, word))
    return false;
  // Spanish "Ella tiene" has a pronoun for its subject. English "Will has" can only have a name.
  const couldBePronoun = word.entry.isFunction && passage.languages[0] !== 'en';
  if (opensSentence(word)) return !couldBePronoun && isSubject(passage, word);
  const isInHeading = [wordBefore(word), wordAfter(word)].some(
    (neighbour) =>
      neighbour &&
      isCapitalised(neighbour) &&
      !neighbour.entry.isFunction &&
      !opensSentence(neighbour),
  );
  return capitalsTell(passage) && !isInHeading;
}

function isLoneSurname(passage: Passage, word: Word): boolean {
  const { isSurname, isListed, isEveryday } = word.entry;
  if (isEveryday || NAME_LABELS.startingAt(word) || hasScoreAfter(passage.text, word.end))
    return false;
  if (passage.text.startsWith("'s ", word.end)) return true;
  const isLikely = isListed || hasSurnameEnding(passage.text, word.end);
  if (isLikely && keepsCompany(passage, word)) return true;
  if (!capitalsTell(passage)) {
    const previous = wordBefore(word);
    if (!previous?.entry.isFunction || followsDeterminer(passage, word)) return false;
    return isSurname || (isListed && previous.key === 'von');
  }
  if (isSurname) return true;
  // A letter introduces its people. A rare name that it doesn't introduce is a brand or a method.
  const isExpected = !isLetter(passage) || isSubject(passage, word);
  return isLikely && isExpected && word.key.length >= SHORT_WORD;
}

/** "In Kenya" and "in Jordan" say where someone has been. */
function isCountry(word: Word): boolean {
  return (
    /^(?:in|en|au)$/.test(wordBefore(word)?.key ?? '') && COUNTRIES.startingAt(word) !== undefined
  );
}

function isCapitalisedName(passage: Passage, word: Word): boolean {
  const { isGiven, isOrdinary, isFunction } = word.entry;
  if (!looksLikeName(word) || isAbbreviation(word) || isCountry(word)) return false;
  if (actsLikeAPerson(passage, word))
    return isGiven || !(isFunction || followsDeterminer(passage, word));
  if (word.key.length < 3 || isEponym(word) || hasGradeAfter(passage.text, word.end)) return false;
  if ((word.entry.isSurname || !isGiven) && isLetter(passage) && isNamesake(word)) return false;
  return isGiven ? !isOrdinary || isWordUsedAsName(passage, word) : isLoneSurname(passage, word);
}

function isLowerCaseName(passage: Passage, word: Word): boolean {
  const { isGiven, isListed, isOrdinary, isFunction, isReserved } = word.entry;
  if (isFunction || isReserved || (isOrdinary && !isListed)) return false;
  if (isEponym(word) || followsDeterminer(passage, word)) return false;
  if (!isListed) {
    const followsArticle = word.previous !== undefined && isParticle(word.previous);
    return word.key.length > SHORT_WORD && !followsArticle && speaks(passage, word);
  }
  if (actsLikeAPerson(passage, word)) return isGiven || !isOrdinary;
  if (!isGiven || isOrdinary) return false;
  return word.key.length >= SHORT_WORD || (word.key.length > 2 && keepsCompany(passage, word));
}

export function isLoneName(passage: Passage, word: Word): boolean {
  return word.shape === 'lower' ? isLowerCaseName(passage, word) : isCapitalisedName(passage, word);
}
