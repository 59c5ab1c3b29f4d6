/** One word that nothing announces as a name: the name lists are weighed against ordinary words. */
import { SURNAME_ENDINGS } from '@/data/redaction/nameCues';
import {
  isCapitalised,
  opensSentence,
  wordAfter,
  wordBefore,
  type Passage,
  type Word,
} from '../text/passage';
import { oneOf, precededBy, termsOf } from '../text/patterns';
import { actsLikeAPerson, followsDeterminer, isSubject } from './cues';
import { capitalsTell, isEponym, looksLikeName } from './likeness';

/** Shorter words, and words in capitals up to this long, are mostly abbreviations. */
const SHORT_WORD = 4;

const hasSurnameEnding = precededBy(`[a-z]{3}${oneOf(termsOf(SURNAME_ENDINGS))}`);

export function isAbbreviation({ shape, key }: Word): boolean {
  return shape === 'upper' && key.length <= SHORT_WORD;
}

/** "Rose" is a name as a sentence's subject, or where nothing else would have a capital. */
function isWordUsedAsName(passage: Passage, word: Word): boolean {
  if (word.shape === 'upper' || word.entry.isMedical || followsDeterminer(passage, word))
    return false;
  if (opensSentence(word)) return !word.entry.isFunction && isSubject(passage, word);
  const isInHeading = [wordBefore(word), wordAfter(word)].some(
    (neighbour) =>
      neighbour &&
      isCapitalised(neighbour) &&
      !neighbour.entry.isFunction &&
      !opensSentence(neighbour),
  );
  return capitalsTell(passage) && !isInHeading;
}

function isCapitalisedName(passage: Passage, word: Word): boolean {
  const { isGiven, isSurname, isListed, isOrdinary, isFunction } = word.entry;
  if (!looksLikeName(word) || isAbbreviation(word)) return false;
  if (actsLikeAPerson(passage, word))
    return isGiven || !(isFunction || followsDeterminer(passage, word));
  if (word.key.length < 3 || isEponym(word)) return false;
  if (isGiven) return !isOrdinary || isWordUsedAsName(passage, word);
  if (word.entry.isEveryday) return false;
  if (passage.text.startsWith("'s ", word.end)) return true;
  if (!capitalsTell(passage))
    return (
      isSurname && !followsDeterminer(passage, word) && wordBefore(word)?.entry.isFunction === true
    );
  return (
    isSurname ||
    (word.key.length >= SHORT_WORD && (isListed || hasSurnameEnding(passage.text, word.end)))
  );
}

function isLowerCaseName(passage: Passage, word: Word): boolean {
  const { isGiven, isListed, isOrdinary, isFunction, isReserved } = word.entry;
  if (!isListed || isFunction || isReserved) return false;
  if (isEponym(word) || followsDeterminer(passage, word)) return false;
  if (actsLikeAPerson(passage, word)) return isGiven || !isOrdinary;
  return isGiven && !isOrdinary && word.key.length >= SHORT_WORD;
}

export function isLoneName(passage: Passage, word: Word): boolean {
  return word.shape === 'lower' ? isLowerCaseName(passage, word) : isCapitalisedName(passage, word);
}
