/** How far an address reaches on either side of the word that gave it away. */
import * as places from '@/data/redaction/places';
import { isParticle, meansNothingElse } from '../names/likeness';
import { hasUnitAt, UNIT } from '../numbers/quantities';
import { isCapitalised, wordAfter, wordBefore, type Passage, type Word } from '../text/passage';
import { followedBy, precededBy, termsOf } from '../text/patterns';
import { isFieldName, phrases } from '../text/phrases';
import { COUNTRIES, TOWNS } from './towns';

const MOST_WORDS_AFTER = 16;
const MOST_WORDS_BEFORE = 8;
const MOST_WORDS_BEFORE_A_POSTCODE = 9;
const LONGEST_ABBREVIATION = 4;

const PARTS = new Set(termsOf(places.ADDRESS_PARTS, places.DWELLINGS, places.STREET_BEFORE_NAME));
const CLOSING_PARTS = new Set(termsOf(places.STREET_AFTER_NAME, places.DOORS));
const QUARTERS = new Set(termsOf(places.QUARTERS));
const PREPOSITIONS = new Set(termsOf(places.BEFORE_A_TOWN));
const STREET_OPENERS = phrases(places.STREET_OPENERS);
const ON_THE_SAME_LINE = /^[ .,#'/°-]{1,3}$/;
const ON_THE_NEXT_LINE = /^[.,]? ?\n[^\n\0]{0,4}$/;
const ADDRESS_NUMBER = /^[a-z]?\d{1,6}[a-z]{0,3}$/;

/** A short line, or one with a postcode. */
const opensAddressLine = followedBy(
  '[^\\n:]{0,40}\\b(?:\\d{4,6}|\\d[a-z]{2})\\b|[^\\n:]{0,24}(?:\\n|$)',
);

const hasPostcodeOnLineBefore = precededBy('[\\n,] ?(?:[a-z]-\\d{4}|\\d{5}) [a-z -]{2,30}\\n');
const leadsToAPostcode = followedBy(
  `(?: [a-z]{2,12})?,? (?:#\\d|\\d{5,6}(?! ?\\d|${UNIT})|[a-z]{1,2}\\d\\w? \\d[a-z]{2}\\b)`,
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
  const isStateCode = word.shape === 'upper' && word.key.length === 2;
  if (isReserved || word.entry.isMedical || word.key === 'i') return false;
  return opensAnew ? !isEveryday : !isFunction || isStateCode;
}

function isAttached(word: Word): boolean {
  const { gap, previous, shape } = word;
  if (!previous || (!ON_THE_SAME_LINE.test(gap) && !ON_THE_NEXT_LINE.test(gap))) return false;
  const isAbbreviated = previous.key.length <= LONGEST_ABBREVIATION || PARTS.has(previous.key);
  if (!gap.includes('.') || isAbbreviated || shape === 'number') return true;
  const town = TOWNS.startingAt(word);
  return town !== undefined && !wordAfter(town);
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

/** The town in "Hauptstraße 14 in Leipzig". */
function townAfter(last: Word): Word | undefined {
  const link = wordAfter(last);
  const town = link && PREPOSITIONS.has(link.key) ? wordAfter(link) : undefined;
  return town && (TOWNS.startingAt(town) ?? (meansNothingElse(town) ? town : undefined));
}

function belongsToAddress(passage: Passage, word: Word): boolean {
  if (isAddressNumber(passage, word) || CLOSING_PARTS.has(word.key) || isInsideAPart(word))
    return true;
  if (isConnector(word)) return false;
  if (isNamePart(word)) return true;
  if (word.entry.isFunction || word.entry.isReserved || word.entry.isMedical) return false;
  return QUARTERS.has(word.previous?.key ?? '') || leadsToAPostcode(passage.text, word.end);
}

/** After the postcode's line, only a town or a country can follow. */
function continuesOnNextLine({ text }: Passage, word: Word): boolean {
  if (!hasPostcodeOnLineBefore(text, word.start)) return opensAddressLine(text, word.start);
  return (TOWNS.startingAt(word) ?? COUNTRIES.startingAt(word)) !== undefined;
}

export function lastOfAddress(passage: Passage, from: Word): Word {
  let last = from;
  let word = from.next;
  for (let count = 0; word && count < MOST_WORDS_AFTER; count += 1, word = word.next) {
    if (!isAttached(word) || isFieldName(word)) break;
    if (word.gap.includes('\n') && !continuesOnNextLine(passage, word)) break;
    if (belongsToAddress(passage, word)) last = word;
    else if (!isConnector(word)) break;
  }
  return provinceAfter(last) ?? townAfter(last) ?? last;
}

/** The "Flat" of "Flat 3", the "An der" of "An der Linde 12". */
function withOpener(first: Word): Word {
  const previous = wordBefore(first);
  if (previous && (first.shape === 'number' || first.key.length === 1) && PARTS.has(previous.key))
    return previous;
  const opener = STREET_OPENERS.endingAt(previous);
  return opener && isCapitalised(opener) ? opener : first;
}

/** Read backwards from its number, a street's name may be any words with capitals. */
function couldNameAStreet(word: Word, isBesideNumber: boolean): boolean {
  const { isFunction, isReserved, isMedical } = word.entry;
  if (!isCapitalised(word) || isReserved || isMedical) return false;
  return isBesideNumber || (!isFunction && word.next?.shape === 'capital');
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
    if (isNumber || isNamePart(previous) || couldNameAStreet(previous, isHouseNumber))
      first = previous;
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

/** The line above a postcode and its town is the street, when it is short and has a number. */
export function streetLineAbove(passage: Passage, postcode: Word): Word | undefined {
  if (!/^,? ?\n\s?$/.test(postcode.gap)) return undefined;
  const line: Word[] = [];
  for (
    let word = postcode.previous;
    word && line.length < MOST_WORDS_BEFORE;
    word = word.previous
  ) {
    line.push(word);
    if (!word.previous || word.gap.includes('\n'))
      return line.some((part) => isAddressNumber(passage, part)) ? word : undefined;
    if (!ON_THE_SAME_LINE.test(word.gap)) return undefined;
  }
  return undefined;
}

/** A house number, a door or "s/n". */
export function endsAStreet(passage: Passage, word: Word): boolean {
  return isAddressNumber(passage, word) || CLOSING_PARTS.has(word.key) || word.key.length === 1;
}
