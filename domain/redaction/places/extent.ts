/** How far an address reaches on either side of the word that gave it away. */
import * as places from '@/data/redaction/places';
import { isParticle, meansNothingElse } from '../names/likeness';
import { hasUnitAt } from '../numbers/quantities';
import { isCapitalised, wordBefore, type Passage, type Word } from '../text/passage';
import { followedBy, termsOf } from '../text/patterns';
import { isFieldName, phrases } from '../text/phrases';
import { COUNTRIES, TOWNS } from './towns';

const MOST_WORDS_AFTER = 16;
const MOST_WORDS_BEFORE = 6;
const MOST_WORDS_BEFORE_A_POSTCODE = 9;
const LONGEST_ABBREVIATION = 4;

const PARTS = new Set(termsOf(places.ADDRESS_PARTS, places.DWELLINGS, places.STREET_BEFORE_NAME));
const CLOSING_PARTS = new Set(termsOf(places.STREET_AFTER_NAME, places.DOORS));
const STREET_OPENERS = phrases(places.STREET_OPENERS);
const ON_THE_SAME_LINE = /^[ .,#'/°-]{1,3}$/;
const ON_THE_NEXT_LINE = /^[.,]? ?\n[^\n\0]{0,4}$/;
const ADDRESS_NUMBER = /^[a-z]?\d{1,6}[a-z]{0,3}$/;

/** A short line, or one with a postcode. */
const opensAddressLine = followedBy(
  '[^\\n:]{0,40}\\b(?:\\d{4,6}|\\d[a-z]{2})\\b|[^\\n:]{0,24}(?:\\n|$)',
);

/** A house number, a floor or a postcode: "12", "221b", "4o", "28001". */
export function isAddressNumber({ text }: Passage, word: Word | undefined): boolean {
  if (word?.shape !== 'number' || !ADDRESS_NUMBER.test(word.key)) return false;
  return !hasUnitAt(text, word.start + word.key.search(/[a-z]*$/));
}

/** A word that may stand inside an address, but can't end one. */
export function isConnector(word: Word): boolean {
  const isDoorLetter = word.key.length === 1 && word.shape === 'capital';
  return !isDoorLetter && (isParticle(word) || PARTS.has(word.key));
}

function isNamePart(word: Word): boolean {
  const { isReserved, isFunction, isEveryday } = word.entry;
  const opensAnew = word.gap.includes('\n') || word.gap.includes('. ');
  const isPlace = (TOWNS.startingAt(word) ?? COUNTRIES.startingAt(word)) !== undefined;
  if (!isCapitalised(word)) {
    const isSetApart = word.gap !== ' ' || word.previous?.shape === 'number';
    return isPlace ? isSetApart || !isEveryday : meansNothingElse(word) && !opensAnew;
  }
  if (isPlace) return true;
  if (isReserved || word.key === 'i') return false;
  return opensAnew ? !isEveryday : !isFunction || word.shape === 'upper';
}

function isAttached({ gap, previous, shape }: Word): boolean {
  if (!ON_THE_SAME_LINE.test(gap) && !ON_THE_NEXT_LINE.test(gap)) return false;
  const endsSentence = gap.includes('.') && (previous?.key.length ?? 0) > LONGEST_ABBREVIATION;
  return !endsSentence || shape === 'number';
}

/** The º of "2.º", the "on" of "Stow-on-the-Wold". */
function isInsideAPart({ key, gap, previous, next }: Word): boolean {
  if (gap === '.') return /^[oa]$/.test(key) && previous?.shape === 'number';
  return gap === '-' && next?.gap === '-';
}

/** The province in "Getafe (Madrid)". */
function provinceAfter({ next }: Word): Word | undefined {
  if (next?.gap !== ' (' || !isCapitalised(next) || next.entry.isReserved) return undefined;
  return [next, next.next].find((word) => word && (word.next?.gap.startsWith(')') ?? true));
}

export function lastOfAddress(passage: Passage, from: Word): Word {
  let last = from;
  let word = from.next;
  for (let count = 0; word && count < MOST_WORDS_AFTER; count += 1, word = word.next) {
    if (!isAttached(word) || isFieldName(word)) break;
    if (word.gap.includes('\n') && !opensAddressLine(passage.text, word.start)) break;
    if (isAddressNumber(passage, word) || CLOSING_PARTS.has(word.key) || isInsideAPart(word))
      last = word;
    else if (isConnector(word)) continue;
    else if (isNamePart(word)) last = word;
    else break;
  }
  return provinceAfter(last) ?? last;
}

/** The "Flat" of "Flat 3", the "An der" of "An der Linde 12". */
function withOpener(first: Word): Word {
  const previous = wordBefore(first);
  if (previous && first.shape === 'number' && PARTS.has(previous.key)) return previous;
  const opener = STREET_OPENERS.endingAt(previous);
  return opener && isCapitalised(opener) ? opener : first;
}

export function firstOfAddress(passage: Passage, from: Word): Word {
  let first = from;
  let word = from;
  for (let count = 0; word.previous && count < MOST_WORDS_BEFORE; count += 1) {
    const { previous } = word;
    const isNumber = isAddressNumber(passage, previous);
    // Spanish puts a comma before the house number.
    const isHouseNumber = word.gap === ', ' && word.shape === 'number' && word.key.length <= 3;
    if (!isAttached(word) || (/[\n,]/.test(word.gap) && !isNumber && !isHouseNumber)) break;
    if (isNumber || isNamePart(previous)) first = previous;
    else if (!isConnector(previous)) break;
    word = previous;
  }
  return withOpener(first);
}

/** Where the postcode comes last, the parts before it on its line belong to it, commas and all. */
export function firstBeforePostcode(passage: Passage, postcode: Word): Word {
  let first = postcode;
  let word = postcode;
  for (let count = 0; word.previous && count < MOST_WORDS_BEFORE_A_POSTCODE; count += 1) {
    if (!ON_THE_SAME_LINE.test(word.gap) || word.gap.includes('.')) break;
    word = word.previous;
    if (isAddressNumber(passage, word) || isNamePart(word)) first = word;
    else if (
      !isConnector(word) &&
      !isInsideAPart(word) &&
      !(word.key === 'the' && isCapitalised(word))
    )
      break;
  }
  return withOpener(first);
}
