import { INDIAN_GIVEN_NAMES, INDIAN_SURNAMES } from '@/data/redaction/indianNames';
import names from '@/data/redaction/lists/names.json';
import { FUNCTION_WORDS } from './languages';
import { termsOf } from './patterns';
import { isDevanagari, soundOf } from './sound';
import {
  cuesIn,
  hasMedicalEnding,
  MEDICAL,
  NEVER_NAMES,
  setOf,
  spokenIn,
  type Entry,
} from './wordLists';
import { remembering } from './remembering';

const SOUNDS = {
  given: () => new Set(termsOf(INDIAN_GIVEN_NAMES).map(soundOf)),
  surnames: () => new Set(termsOf(INDIAN_SURNAMES).map(soundOf)),
  otherNames: () => setOf(names.sounds),
  words: () => new Set([...spokenIn('hi')].filter(isDevanagari).map(soundOf)),
};
const soundsOf = remembering((list: keyof typeof SOUNDS) => SOUNDS[list]());

/** मन्दिर and मंदिर are one word. */
const HALF_NASAL = /[ङञणनम]्(?=[क-घच-झट-ढत-धप-भ])/g;
const ATTACHED_HONORIFIC = /(?<=..[^्])जी$/;
const INFLECTION = /(?:ियां|ा?एं|(?:ें|े|एं|ए|ूं|ऊं)ग[ाीे]|ें|ूं|ऊं|[िइ]ए|त[ाीे]|न[ीे]|कर|े|ए)$/;
/** No name has one. */
const PLURAL = /[ोओ]ं$/;

function isOrdinaryHindi(key: string): boolean {
  const stem = key.replace(INFLECTION, '');
  const forms = stem === key ? [key, `${key}ना`] : [key, stem, `${stem}ा`, `${stem}ी`, `${stem}ना`];
  return PLURAL.test(key) || forms.some((form) => spokenIn('hi').has(form));
}

/** Hindi in Latin letters has no fixed spelling: "gale" and "puri" are forms of गला and पूरा. */
export function soundsLikeHindiWord(key: string): boolean {
  const sound = soundOf(key);
  if (soundsOf('given').has(sound) || soundsOf('surnames').has(sound)) return false;
  return soundsOf('words').has(sound) || soundsOf('words').has(sound.replace(/[ei]$/, 'a'));
}

export function devanagariEntry(key: string): Entry {
  const sound = soundOf(key.replace(ATTACHED_HONORIFIC, ''));
  const isGiven = soundsOf('given').has(sound);
  const isSurname = soundsOf('surnames').has(sound);
  const isFunction = FUNCTION_WORDS.hi.has(key);
  const isMedical = MEDICAL.has(key) || hasMedicalEnding(key, key.length);
  const isOrdinary = isFunction || isMedical || isOrdinaryHindi(key.replace(HALF_NASAL, 'ं'));
  return {
    isFunction,
    isOrdinary,
    isEveryday: isOrdinary,
    isMedical,
    isReserved: NEVER_NAMES.has(key) || cuesIn('hi').has(key),
    isGiven,
    isSurname,
    isListed: isGiven || isSurname || (soundsOf('otherNames').has(sound) && !isOrdinary),
  };
}
