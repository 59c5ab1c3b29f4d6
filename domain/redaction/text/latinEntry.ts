import names from '@/data/redaction/lists/names.json';
import { WORD_ENDINGS } from '@/data/redaction/medical';
import { soundsLikeHindiWord } from './hindiEntry';
import { FUNCTION_WORDS, SPACED_LANGUAGES, type Languages } from './languages';
import { oneOf, precededBy, termsOf } from './patterns';
import {
  cuesIn,
  hasMedicalEnding,
  MEDICAL,
  NEVER_NAMES,
  setOf,
  spokenIn,
  writtenIn,
  type Entry,
} from './wordLists';

const GIVEN_NAMES = setOf(names.familiarGiven);
const SURNAMES = setOf(names.familiarSurnames);
const RARE_NAMES = setOf(names.rare);

const hasWordEnding = precededBy(`.{5}${oneOf(termsOf(WORD_ENDINGS))}`);
const hasGermanNounEnding = precededBy('..(?:ung|ungen|heit|keit|ion|ionen|tat|ose|enz|ismus|ik)');
const SHORTEST_COMPOUND_PART = 4;
const LONGEST_COMPOUND_PART = 16;

/** No list has every German compound, but it ends in a word that the list has. */
function isGermanNoun(key: string): boolean {
  const longest = Math.min(key.length - SHORTEST_COMPOUND_PART, LONGEST_COMPOUND_PART);
  for (let length = SHORTEST_COMPOUND_PART; length <= longest; length += 1) {
    if (spokenIn('de').has(key.slice(-length))) return true;
  }
  return hasGermanNounEnding(key, key.length);
}

function isBuiltLikeAWord(key: string, languages: Languages): boolean {
  return hasWordEnding(key, key.length) || (languages.includes('de') && isGermanNoun(key));
}

/** "Annas", but not "Eis" or "Preis". */
function isGermanGenitive(key: string): boolean {
  const name = key.slice(0, -1);
  const isWord = spokenIn('de').has(key) || spokenIn('de').has(name);
  return key.endsWith('s') && name.length > 3 && GIVEN_NAMES.has(name) && !isWord;
}

export function latinEntry(key: string, languages: Languages): Entry {
  const isGiven = GIVEN_NAMES.has(key) || (languages.includes('de') && isGermanGenitive(key));
  const isSurname = SURNAMES.has(key);
  const isFamiliar = isGiven || isSurname;
  const isRareName = RARE_NAMES.has(key);

  // English words turn up in every language, and Hindi in Latin letters is full of them.
  const sources: Languages =
    isFamiliar && !languages.includes('hi') ? languages : [...languages, 'en'];
  const isFunction = languages.some((language) => FUNCTION_WORDS[language].has(key));
  const isMedical = MEDICAL.has(key) || (!isFamiliar && hasMedicalEnding(key, key.length));
  // A short message may not show its language, so a word that is no name may be from any.
  const isEveryday =
    isFunction ||
    isMedical ||
    (isFamiliar || isRareName ? sources : SPACED_LANGUAGES).some((language) =>
      spokenIn(language).has(key),
    ) ||
    (languages.includes('hi') && soundsLikeHindiWord(key));
  const isOrdinary =
    isEveryday ||
    sources.some((language) => writtenIn(language).has(key)) ||
    (!isFamiliar && !isRareName && isBuiltLikeAWord(key, languages));

  const isReserved = NEVER_NAMES.has(key) || sources.some((language) => cuesIn(language).has(key));
  const isListed = isFamiliar || (isRareName && !isOrdinary);
  return {
    isFunction,
    isOrdinary,
    isEveryday,
    isMedical,
    isReserved,
    isGiven,
    isSurname,
    isListed,
  };
}
