import { POSTCODE_LABELS, US_STATES } from '@/data/redaction/places';
import { couldBeName, isParticle, looksLikeName } from '../names/likeness';
import { hasUnitAt, isQuantity } from '../numbers/quantities';
import { isCapitalised, wordAfter, type Passage, type Word } from '../text/passage';
import { anyOf, matchesOf, oneOf } from '../text/patterns';
import type { Range } from '../types';
import { endsAStreet, firstBeforePostcode, firstOfAddress, streetLineAbove } from './extent';
import type { Stretch } from './houseNumber';
import { COUNTRIES, TOWNS } from './towns';

const UK_POSTCODE = /\b[a-z]{1,2}\d[a-z\d]? \d(?!st|nd|rd|th|hr|ug|ng|yr|lb)[abd-hjlnp-uw-z]{2}\b/g;
const LABELLED = new RegExp(
  `(?=\\d{3})(?<=${anyOf(POSTCODE_LABELS)}(?:[\\s.:-]|is|ist|es|est|是){0,5})\\d{3} ?\\d{1,3}(?:-\\d{3,4})?(?!\\d)`,
  'g',
);
const STATE_AND_ZIP = new RegExp(
  `\\b${oneOf(US_STATES.split(/\s+/))},? \\d{5}(?:-\\d{4})?\\b`,
  'g',
);

const BESIDE_A_TOWN = /^[ ,.(-]{1,3}$/;
const YEAR = /^(?:19|20)\d\d$/;
const COUNTRY_PREFIXES = new Set(['a', 'd', 'ch', 'f', 'e']);

/** Postcodes that their own form or a label gives away. */
export function findMarkedPostcodes({ text, cased }: Passage): Range[] {
  return [
    ...matchesOf(UK_POSTCODE, text),
    ...matchesOf(LABELLED, text),
    ...matchesOf(STATE_AND_ZIP, cased),
  ].filter(({ end }) => !hasUnitAt(text, end));
}

function isTownAfter(code: Word, town: Word): boolean {
  if (!BESIDE_A_TOWN.test(town.gap) || town.entry.isMedical || YEAR.test(code.key)) return false;
  const isListed = TOWNS.startingAt(town) !== undefined;
  if (code.key.length === 4) return isListed && isCapitalised(town);
  if (code.key.length !== 5) return false;
  if (isListed) return isCapitalised(town) || !code.key.endsWith('000');
  return looksLikeName(town) || (couldBeName(town) && code.gap !== ' ' && town.gap === ' ');
}

/** "75013 Paris", "A-1010 Wien", "Pune 411001". */
export function postcodeWithTown(passage: Passage, code: Word): Stretch | undefined {
  const { shape, key, gap, previous, next } = code;
  if (shape !== 'number' || !/^\d{4,6}$/.test(key) || isQuantity(passage.text, code))
    return undefined;

  const opensPhoneNumber = next?.gap === ' ' && /^\d{5}/.test(next.key);
  if (gap === '/' || opensPhoneNumber) return undefined;
  const placeBefore = TOWNS.endingAt(previous) ?? COUNTRIES.endingAt(previous);
  if (placeBefore && !placeBefore.entry.isMedical && key.length > 4 && BESIDE_A_TOWN.test(gap)) {
    return [firstBeforePostcode(passage, placeBefore), code];
  }
  if (!next) return undefined;
  const hasPrefix = gap === '-' && COUNTRY_PREFIXES.has(previous?.key ?? '') && isCapitalised(next);
  // "A Coruña", "Le Havre".
  const hasArticle = isCapitalised(next) && (isParticle(next) || next.key.length === 1);
  const town = (hasArticle && wordAfter(next)) || next;
  if (!hasPrefix && !isTownAfter(code, town)) return undefined;
  const followsStreet = previous !== undefined && endsAStreet(passage, previous);
  const first =
    streetLineAbove(passage, code) ?? (followsStreet ? firstOfAddress(passage, code) : code);
  return [first, town];
}
