/** What the word lists say of a word. */
import { HINDI_WORDS } from '@/data/redaction/hindiWords';
import { INDIAN_GIVEN_NAMES, INDIAN_SURNAMES } from '@/data/redaction/indianNames';
import names from '@/data/redaction/lists/names.json';
import spokenWords from '@/data/redaction/lists/spokenWords.json';
import writtenWords from '@/data/redaction/lists/writtenWords.json';
import { MEDICAL_ENDINGS, MEDICAL_WORDS, MEDICINES } from '@/data/redaction/medical';
import { NAME_LABELS, NOT_NAMES, PERSON_CUES, TITLES } from '@/data/redaction/nameCues';
import { FUNCTION_WORDS, type Languages, type SpacedLanguage } from './languages';
import { oneOf, precededBy, termsOf } from './patterns';
import { remembering } from './remembering';
import { isDevanagari, soundOf } from './sound';

export interface Entry {
  /** As "the" or "with". */
  isFunction: boolean;
  /** A word of the text's languages. It may be a name as well. */
  isOrdinary: boolean;
  /** One of those that people say, and not only one that an encyclopaedia has. */
  isEveryday: boolean;
  isMedical: boolean;
  /** A medicine, a title or the like, which is never part of a name. */
  isReserved: boolean;
  /** A well-known given name. */
  isGiven: boolean;
  /** A well-known surname. */
  isSurname: boolean;
  /** Either of those, or a rarer name that is no ordinary word. */
  isListed: boolean;
}

const setOf = (list: string): Set<string> => new Set(list.split(' '));

const GIVEN_NAMES = setOf(names.familiarGiven);
const SURNAMES = setOf(names.familiarSurnames);
const RARE_NAMES = setOf(names.rare);
const GIVEN_SOUNDS = new Set(termsOf(INDIAN_GIVEN_NAMES).map(soundOf));
const SURNAME_SOUNDS = new Set(termsOf(INDIAN_SURNAMES).map(soundOf));
const RARE_SOUNDS = setOf(names.sounds);
const NEVER_NAMES = new Set(termsOf(NOT_NAMES, TITLES, MEDICINES));
const MEDICAL = new Set(termsOf(MEDICAL_WORDS));

const cuesIn = remembering(
  (language: SpacedLanguage) =>
    new Set(termsOf(NAME_LABELS[language] ?? '', PERSON_CUES[language] ?? '')),
);

const spokenIn = remembering((language: SpacedLanguage) =>
  language === 'hi' ? new Set(termsOf(HINDI_WORDS)) : setOf(spokenWords[language]),
);
const writtenIn = remembering((language: SpacedLanguage) =>
  language === 'hi' ? new Set() : setOf(writtenWords[language]),
);

const hasMedicalEnding = precededBy(`..${oneOf(termsOf(MEDICAL_ENDINGS))}`);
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

/** "Annas", but not "Eis" or "Preis". */
function isGermanGenitive(key: string): boolean {
  const name = key.slice(0, -1);
  const isWord = spokenIn('de').has(key) || spokenIn('de').has(name);
  return key.endsWith('s') && name.length > 3 && GIVEN_NAMES.has(name) && !isWord;
}

function latinEntry(key: string, languages: Languages): Entry {
  const isGiven = GIVEN_NAMES.has(key) || (languages.includes('de') && isGermanGenitive(key));
  const isSurname = SURNAMES.has(key);
  const isFamiliar = isGiven || isSurname;
  const isRareName = RARE_NAMES.has(key);

  // English words turn up in every language, and Hindi in Latin letters is full of them.
  const sources: Languages =
    isFamiliar && !languages.includes('hi') ? languages : [...languages, 'en'];
  const isFunction = languages.some((language) => FUNCTION_WORDS[language].has(key));
  const isMedical = MEDICAL.has(key) || (!isFamiliar && hasMedicalEnding(key, key.length));
  const isEveryday =
    isFunction || isMedical || sources.some((language) => spokenIn(language).has(key));
  const isOrdinary =
    isEveryday ||
    sources.some((language) => writtenIn(language).has(key)) ||
    (languages.includes('de') && !isFamiliar && !isRareName && isGermanNoun(key));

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

/** मन्दिर and मंदिर are one word. */
const HALF_NASAL = /[ङञणनम]्(?=[क-घच-झट-ढत-धप-भ])/g;
const ATTACHED_HONORIFIC = /(?<=..[^्])जी$/;
const HINDI_INFLECTION = /(?:ियों|ियां|ाओं|ाएं|ों|ें|त[ाीे]|न[ीे]|कर|े)$/;

function isOrdinaryHindi(key: string): boolean {
  const words = spokenIn('hi');
  const stem = key.replace(HINDI_INFLECTION, '');
  const forms = stem === key ? [key] : [key, stem, `${stem}ा`, `${stem}ी`, `${stem}ना`];
  // A name has no plural.
  return /[ोओ]ं$/.test(key) || forms.some((form) => words.has(form));
}

function devanagariEntry(key: string): Entry {
  const sound = soundOf(key.replace(ATTACHED_HONORIFIC, ''));
  const isGiven = GIVEN_SOUNDS.has(sound);
  const isSurname = SURNAME_SOUNDS.has(sound);
  const isFunction = FUNCTION_WORDS.hi.has(key);
  const isMedical = MEDICAL.has(key);
  const isOrdinary = isFunction || isMedical || isOrdinaryHindi(key.replace(HALF_NASAL, 'ं'));
  const isReserved = NEVER_NAMES.has(key) || cuesIn('hi').has(key);
  const isListed = isGiven || isSurname || (RARE_SOUNDS.has(sound) && !isOrdinary);
  return {
    isFunction,
    isOrdinary,
    isEveryday: isOrdinary,
    isMedical,
    isReserved,
    isGiven,
    isSurname,
    isListed,
  };
}

export function entryOf(key: string, languages: Languages): Entry {
  return isDevanagari(key) ? devanagariEntry(key) : latinEntry(key, languages);
}
