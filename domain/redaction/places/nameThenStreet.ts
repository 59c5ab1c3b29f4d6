/** Streets as English, German and Hindi write them, with the word for "street" last. */
import * as places from '@/data/redaction/places';
import { capitalsTell, meansNothingElse } from '../names/likeness';
import { isCapitalised, wordBefore, type Passage, type Word } from '../text/passage';
import { oneOf, precededBy, termsOf } from '../text/patterns';
import { firstOfAddress } from './extent';
import { numberAfter, numberBefore, type Stretch } from './houseNumber';

const MOST_NAME_WORDS = 4;

const STREETS = new Set(termsOf(places.STREET_AFTER_NAME));
const DOUBTFUL_STREETS = new Set(termsOf(places.DOUBTFUL_STREET_AFTER_NAME));
const hasStreetEnding = precededBy(`[a-z]{2}[a-z-]${oneOf(termsOf(places.STREET_ENDINGS))}`);
const SURE_ENDING = /(?:strasse|gasse|allee|str)$/;
const COMPASS_POINT = /^[nsew]$/;
const ORDINAL = /^\d+(?:st|nd|rd|th)$/;

/** Before a word such as "walk" or "park", a name has to look more like one. */
function fitsName(word: Word, street: Word): boolean {
  if (ORDINAL.test(word.key) || COMPASS_POINT.test(word.key)) return true;
  if (STREETS.has(street.key))
    return isCapitalised(word) || (word.key.length > 2 && word.key !== 'the');
  if (isCapitalised(street)) return isCapitalised(word) && !word.entry.isFunction;
  return (
    word.shape === 'lower' &&
    !word.entry.isFunction &&
    (street.key.length === 2 || !word.entry.isEveryday)
  );
}

/** "12 Baker Street", "42 elm st". */
function numberedStreet(passage: Passage, street: Word): Stretch | undefined {
  let word = wordBefore(street);
  for (let count = 0; word && count < MOST_NAME_WORDS && fitsName(word, street); count += 1) {
    const number = numberBefore(passage, word);
    if (number) return [firstOfAddress(passage, number), street];
    word = word.previous?.key.length === 1 ? word.previous : wordBefore(word);
  }
  return undefined;
}

/** "Gandhi Nagar", "Berliner Platz 3". */
function namedStreet(passage: Passage, street: Word): Stretch | undefined {
  const name = wordBefore(street);
  if (!name) return undefined;
  const isGerman =
    !capitalsTell(passage) && name.key.endsWith('er') && numberAfter(passage, street);
  const isNamed = isCapitalised(street) ? isCapitalised(name) : meansNothingElse(name);
  const isStreet = isGerman ? !name.entry.isFunction : isNamed && STREETS.has(street.key);
  return isStreet ? [firstOfAddress(passage, name), street] : undefined;
}

/** "Hauptstraße 5", "Karl-Marx-Allee 12". */
function compoundStreet(passage: Passage, street: Word): Stretch | undefined {
  const number = numberAfter(passage, street);
  const isEnglishVerb = street.key.endsWith('ring') && capitalsTell(passage);
  if (!SURE_ENDING.test(street.key) && (!number || isEnglishVerb)) return undefined;
  let first = street;
  for (let count = 0; count < MOST_NAME_WORDS && first.gap === '-' && first.previous; count += 1) {
    first = first.previous;
  }
  return [first, number ?? street];
}

export function nameThenStreet(passage: Passage, word: Word): Stretch | undefined {
  if (word.gap !== '-' && (STREETS.has(word.key) || DOUBTFUL_STREETS.has(word.key))) {
    return numberedStreet(passage, word) ?? namedStreet(passage, word);
  }
  return hasStreetEnding(passage.text, word.end) ? compoundStreet(passage, word) : undefined;
}
