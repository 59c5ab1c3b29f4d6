/** How much a word in Latin letters looks like part of a name. */
import * as medical from '@/data/redaction/medical';
import { PARTICLES } from '@/data/redaction/nameCues';
import { hasDoseAt } from '../numbers/quantities';
import { isCapitalised, wordBefore, type Passage, type Word } from '../text/passage';
import { anyOf, followedBy, precededBy, termsOf } from '../text/patterns';
import { phrases } from '../text/phrases';

const EPONYMS = new Set(termsOf(medical.EPONYMS));
const LETTERED = new Set(termsOf(medical.LETTERED));
const NAME_PARTICLES = new Set(termsOf(PARTICLES));
const BEFORE_A_MEDICINE = phrases(medical.BEFORE_A_MEDICINE);

const hasConditionAfter = followedBy(
  `(?:(?:-| and | & )[a-z]{2,20}){0,2}(?:(?:'s|')?[ -]${anyOf(medical.AFTER_AN_EPONYM)}|-[a-z]{3,20}itis)`,
);
const hasConditionBefore = precededBy(
  `${anyOf(medical.BEFORE_AN_EPONYM)} (?:del? |d'|nach |n\\. )?(?:[a-z]{2,20}-){0,2}`,
);

const hasOfBefore = precededBy(" (?:de |d')");
const hasNamedConditionAfter = followedBy(`'s? ${anyOf(medical.NAMED_CONDITIONS)}`);
const hasNamedConditionBefore = precededBy(`${anyOf(medical.NAMED_CONDITIONS)} (?:de |d')`);

export function isInitial(word: Word): boolean {
  const { shape, key, previous } = word;
  return shape === 'capital' && key.length === 1 && !LETTERED.has(previous?.key ?? '');
}

/** As "van", and the folded "ª" of "M.ª José". */
export function isParticle({ key, gap }: Word): boolean {
  return NAME_PARTICLES.has(key) || (key === 'a' && gap === '.');
}

/** German gives every noun a capital, so there a capital says little. */
export function capitalsTell({ languages }: Passage): boolean {
  return languages[0] !== 'de';
}

/** Nothing rules it out, though it may well be an ordinary word with a capital. */
export function couldBeName(word: Word): boolean {
  const { isReserved, isFunction, isListed } = word.entry;
  return isCapitalised(word) && word.key.length > 1 && !isReserved && (isListed || !isFunction);
}

/** With a capital, and either a listed name or no everyday word. */
export function looksLikeName(word: Word): boolean {
  return couldBeName(word) && (word.entry.isListed || !word.entry.isEveryday);
}

/** It has no meaning that the lists know of, other than as a name. */
export function meansNothingElse({ entry, key, shape }: Word): boolean {
  return shape !== 'number' && key.length > 1 && !entry.isOrdinary && !entry.isReserved;
}

export function isEponym({ key }: Word): boolean {
  return EPONYMS.has(key) || (key.endsWith('s') && EPONYMS.has(key.slice(0, -1)));
}

/** As in "Wilson's disease" and "maladie de Still". "Anna's score" is Anna's. */
export function namesACondition({ text }: Passage, word: Word): boolean {
  const { isGiven, isSurname } = word.entry;
  const isOwner = text[word.end] === "'" || hasOfBefore(text, word.start);
  if (isOwner && isGiven && !isEponym(word)) {
    return (
      isSurname &&
      (hasNamedConditionAfter(text, word.end) || hasNamedConditionBefore(text, word.start))
    );
  }
  return hasConditionAfter(text, word.end) || hasConditionBefore(text, word.start);
}

/** As in "taking Yasmin", "Camila 0.35 mg" and, for its maker, "Metformin Lich". */
export function namesAMedicine({ text }: Passage, word: Word): boolean {
  if (hasDoseAt(text, word.end)) return true;
  const previous = wordBefore(word);
  if (previous?.shape === 'capital' && previous.entry.isMedical && !previous.entry.isListed)
    return true;
  const isTakenSomewhere = word.entry.isGiven && word.next?.key === 'to';
  return !isTakenSomewhere && BEFORE_A_MEDICINE.endingAt(previous) !== undefined;
}
