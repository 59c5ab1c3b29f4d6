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
import { opensSentence, wordBefore, type Passage, type Word } from '../text/passage';
import { spanOf, termsOf } from '../text/patterns';
import { isFieldName, isFieldValue, phrases } from '../text/phrases';
import type { Span } from '../types';

export const TOWNS = phrases({ any: names.towns, hi: places.HINDI_TOWNS });
export const COUNTRIES = phrases({ any: names.countries });
export const RESIDENCE = phrases(places.RESIDENCE_CUES);
const LABELS = phrases(places.TOWN_LABELS);
const INSTITUTIONS = phrases(places.INSTITUTIONS);
const PREPOSITIONS = new Set(termsOf(places.BEFORE_A_TOWN));

const MOST_WORDS = 5;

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

function isAnnouncedTown(word: Word): boolean {
  if (RESIDENCE.endingAt(wordBefore(word))) return true;
  return LABELS.endingAt(word.previous) !== undefined && isFieldValue(word) && !isFieldName(word);
}

function townName(passage: Passage, word: Word): Word[] {
  const listedEnd = TOWNS.startingAt(word);
  if (isAnnouncedTown(word) && (listedEnd || couldBeName(word) || meansNothingElse(word))) {
    return [word, nameAfter(word).at(-1) ?? listedEnd ?? word];
  }
  if (!listedEnd || word.entry.isReserved || word.entry.isMedical) return [];
  const isPlaced = word.shape === 'capital' && PREPOSITIONS.has(wordBefore(word)?.key ?? '');
  if (!isPlaced && word.shape !== 'devanagari') return [];
  return isEponym(word) || namesACondition(passage, listedEnd) ? [] : [word, listedEnd];
}

export function findPlaces(passage: Passage): Span[] {
  const spans: Span[] = [];
  for (const word of passage.words) {
    for (const name of [...institutionNames(passage, word), townName(passage, word)]) {
      const first = name[0];
      if (first && !COUNTRIES.startingAt(first)) spans.push(spanOf('place', first, name.at(-1)));
    }
  }
  return spans;
}
