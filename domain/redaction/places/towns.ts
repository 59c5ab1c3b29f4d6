/** Towns and named institutions. Countries stay: where someone has travelled can matter. */
import names from '@/data/redaction/lists/names.json';
import * as places from '@/data/redaction/places';
import {
  capitalsTell,
  couldBeName,
  isEponym,
  isParticle,
  looksLikeName,
  meansNothingElse,
  namesACondition,
} from '../names/likeness';
import { unpackWords } from '../text/packedWords';
import {
  isCapitalised,
  opensSentence,
  wordAfter,
  wordBefore,
  type Passage,
  type Word,
} from '../text/passage';
import { anyOf, followedBy, precededBy, spanOf, termsOf } from '../text/patterns';
import { isFieldName, isFieldValue, phrases } from '../text/phrases';
import type { Span } from '../types';

export const TOWNS = phrases({ any: unpackWords(names.towns).join(' '), hi: places.HINDI_TOWNS });
export const COUNTRIES = phrases({ any: unpackWords(names.countries).join(' ') });
export const RESIDENCE = phrases(places.RESIDENCE_CUES);
const LABELS = phrases(places.TOWN_LABELS);
const INSTITUTIONS = phrases(places.INSTITUTIONS);
const PREPOSITIONS = new Set(termsOf(places.BEFORE_A_TOWN));

const MOST_WORDS = 5;
const hasResidenceBefore = precededBy(`${anyOf(places.RESIDENCE_VERBS)}[^.\\n]{0,40} (?:in|a|en) `);
const hasResidenceAfter = followedBy(' में रहत');
const POSTCODE = /^\d\d(?!000)\d{3}$/;
/** The date is blanked by now. */
const opensDateLine = followedBy(', (?:den|am|le|a) \\0');
const BEFORE_A_PROVINCE = /^(?:, | \(| ?\/ ?)$/;

function isJoined({ gap, previous }: Word): boolean {
  return /^[ '-]$/.test(gap) || (gap === '. ' && previous?.key === 'st');
}

/** The words with capitals that follow, through any "de la" or "Universitario". */
function nameAfter(from: Word): Word[] {
  const name: Word[] = [];
  let word = from.next;
  for (let count = 0; word && count < MOST_WORDS; count += 1, word = word.next) {
    if (!isJoined(word) || isFieldName(word)) break;
    if (couldBeName(word)) name.push(word);
    else if (!isParticle(word) && !word.key.startsWith('universit')) break;
  }
  return name;
}

/** The words with capitals that come before, through any "'s". */
function nameBefore(from: Word): Word[] {
  const name: Word[] = [];
  let word = from;
  for (let count = 0; word.previous && count < MOST_WORDS && isJoined(word); count += 1) {
    word = word.previous;
    if (opensSentence(word) ? looksLikeName(word) : couldBeName(word)) name.unshift(word);
    else if (word.gap !== "'") break;
  }
  return name;
}

/** The proper names in "Mayo Clinic", "Hospital La Paz" and "अपोलो अस्पताल". */
function institutionNames(passage: Passage, word: Word): Word[][] {
  const end = INSTITUTIONS.startingAt(word);
  if (!end) return [];
  if (word.shape === 'devanagari') {
    const name = wordBefore(word);
    return name && meansNothingElse(name) ? [[name]] : [];
  }
  const isProper = (part: Word): boolean =>
    capitalsTell(passage) || !part.entry.isOrdinary || TOWNS.startingAt(part) !== undefined;
  const nameComesFirst = !passage.languages.includes('es') && !passage.languages.includes('fr');
  return [nameComesFirst ? nameBefore(word) : [], nameAfter(end)].filter((name) =>
    name.some(isProper),
  );
}

function isAnnouncedTown({ text }: Passage, word: Word): boolean {
  const isProper = word.shape === 'devanagari' ? meansNothingElse(word) : looksLikeName(word);
  if (isProper && (hasResidenceBefore(text, word.start) || hasResidenceAfter(text, word.end)))
    return true;
  if (RESIDENCE.endingAt(wordBefore(word))) return true;
  return LABELS.endingAt(word.previous) !== undefined && isFieldValue(word) && !isFieldName(word);
}

function opensTownName(word: Word): boolean {
  return (
    couldBeName(word) ||
    meansNothingElse(word) ||
    (isCapitalised(word) && nameAfter(word).length > 0)
  );
}

/** The last word of "Alcalá de Henares, Madrid" or "Getafe (Madrid)". */
function withProvince(last: Word): Word {
  const { next } = last;
  if (!next || !BEFORE_A_PROVINCE.test(next.gap) || isFieldName(next)) return last;
  const end = nameAfter(next).at(-1) ?? next;
  return isCapitalised(next) && couldBeName(end) && !wordAfter(end) ? end : last;
}

/** As in a letterhead or a date line: "Hospital La Fe. Valencia." and "Lyon, le 9 décembre". */
function standsApart(first: Word, last: Word): boolean {
  if (wordBefore(first) || wordAfter(last) || isFieldName(last) || !first.next) return false;
  return (
    !first.entry.isGiven && !first.entry.isFunction && (!first.entry.isEveryday || last !== first)
  );
}

function townName(passage: Passage, word: Word): Word[] {
  const listedEnd = TOWNS.startingAt(word);
  if (isAnnouncedTown(passage, word) && (listedEnd || opensTownName(word))) {
    return [word, withProvince(nameAfter(word).at(-1) ?? listedEnd ?? word)];
  }
  if (!listedEnd || word.entry.isReserved || word.entry.isMedical) return [];
  const isPlaced =
    word.shape === 'capital' &&
    (PREPOSITIONS.has(wordBefore(word)?.key ?? '') || standsApart(word, listedEnd));
  if (!isPlaced && word.shape !== 'devanagari') return [];
  return isEponym(word) || namesACondition(passage, listedEnd) ? [] : [word, listedEnd];
}

/** No list has every village, but a letter shows its own: after a postcode, or before its date. */
function localTowns({ words, text }: Passage): Span[] {
  const candidates = words.filter(
    (word) => looksLikeName(word) && !word.entry.isEveryday && !word.entry.isGiven,
  );
  const isShown = (word: Word): boolean =>
    POSTCODE.test(wordBefore(word)?.key ?? '') ||
    (!wordBefore(word) && opensDateLine(text, word.end));
  const towns = new Set(candidates.filter(isShown).map(({ key }) => key));
  return candidates.filter(({ key }) => towns.has(key)).map((word) => spanOf('place', word));
}

export function findPlaces(passage: Passage): Span[] {
  const spans = localTowns(passage);
  for (const word of passage.words) {
    for (const name of [...institutionNames(passage, word), townName(passage, word)]) {
      const first = name[0];
      if (first && !COUNTRIES.startingAt(first)) spans.push(spanOf('place', first, name.at(-1)));
    }
  }
  return spans;
}
