/** Streets as French and Spanish write them: "12 rue des Lilas", "calle mayor 5", "C/ Alcalá". */
import * as places from '@/data/redaction/places';
import { isCapitalised, wordAfter, type Passage, type Word } from '../text/passage';
import { termsOf } from '../text/patterns';
import { phrases } from '../text/phrases';
import { isAddressNumber, isConnector } from './extent';
import { numberAfter, numberBefore, type Stretch } from './houseNumber';

const MOST_NAME_WORDS = 4;
const LONGEST_ABBREVIATION = 4;

const STREETS = phrases(places.STREET_BEFORE_NAME);
const DOUBTFUL_STREETS = new Set(termsOf(places.DOUBTFUL_STREET_BEFORE_NAME));
const AFTER_AN_ABBREVIATION = /^[./]{1,2} ?$/;
const INSIDE_A_NAME = /^[ './]{1,3}$/;

/** "C/" is "calle" before a name and "cada" before a number. "C/O" is "complains of". */
function isShortCalle({ key, next }: Word): boolean {
  return (
    key === 'c' &&
    next !== undefined &&
    next.gap.startsWith('/') &&
    next.shape !== 'number' &&
    next.key !== 'o'
  );
}

/** The first word of the name, past any "de la". */
function nameAfter(street: Word): Word | undefined {
  let name = street.next;
  if (!name) return undefined;
  const isAbbreviated =
    street.key.length <= LONGEST_ABBREVIATION && AFTER_AN_ABBREVIATION.test(name.gap);
  if (name.gap !== ' ' && !isAbbreviated) return undefined;
  for (let count = 1; count < MOST_NAME_WORDS && name.next && isConnector(name); count += 1) {
    name = name.next;
  }
  const isFiller =
    name.shape === 'lower' &&
    (name.key.length < 3 || (name.entry.isFunction && name.key.length < 5));
  return INSIDE_A_NAME.test(name.gap) && !isFiller && !name.entry.isMedical ? name : undefined;
}

function numberAfterName(passage: Passage, name: Word): Word | undefined {
  let word: Word | undefined = name;
  for (let count = 0; word && count < MOST_NAME_WORDS; count += 1) {
    const number = numberAfter(passage, word);
    if (number) return number;
    word = wordAfter(word);
    if (word?.entry.isFunction && !isConnector(word)) return undefined;
  }
  return undefined;
}

function sureStreet(passage: Passage, street: Word, name: Word): Stretch | undefined {
  const before = numberBefore(passage, street);
  if (name.shape === 'number') {
    return street.key.length > 3 && isAddressNumber(passage, name)
      ? [before ?? street, name]
      : undefined;
  }
  if (before) return [before, name];
  // "AV" and "BD" in capitals are a heart block and a dose.
  if (street.shape === 'upper' && street.key.length === 2 && name.gap === ' ') return undefined;
  const last = numberAfterName(passage, name) ?? (isCapitalised(name) ? name : undefined);
  return last && [street, last];
}

/** "Place" and "vía" mean a street only with a house number and a proper name. */
function doubtfulStreet(passage: Passage, street: Word, name: Word): Stretch | undefined {
  const before = numberBefore(passage, street);
  if (before) {
    return isCapitalised(name) || ['des', 'du'].includes(street.next?.key ?? '')
      ? [before, name]
      : undefined;
  }
  const after = isCapitalised(street) && isCapitalised(name) && numberAfterName(passage, name);
  return after ? [street, after] : undefined;
}

export function streetThenName(passage: Passage, word: Word): Stretch | undefined {
  const sureEnd = isShortCalle(word) ? word : STREETS.startingAt(word);
  if (!sureEnd && !DOUBTFUL_STREETS.has(word.key)) return undefined;
  const name = nameAfter(sureEnd ?? word);
  if (!name) return undefined;
  return sureEnd ? sureStreet(passage, word, name) : doubtfulStreet(passage, word, name);
}
