/** The word lists as sets. A language's own are built when a text first needs them. */
import { BIOMARKERS } from '@/data/biomarkers';
import { HINDI_WRITTEN_WORDS } from '@/data/redaction/hindiWrittenWords';
import { HINDI_WORDS } from '@/data/redaction/hindiWords';
import spokenWords from '@/data/redaction/lists/spokenWords.json';
import writtenWords from '@/data/redaction/lists/writtenWords.json';
import { MEDICAL_ENDINGS, MEDICAL_WORDS, MEDICINES } from '@/data/redaction/medical';
import { NAME_LABELS, NOT_NAMES, PERSON_CUES, RELATIVES, TITLES } from '@/data/redaction/nameCues';
import type { SpacedLanguage } from './languages';
import { foldTerm } from './fold';
import { unpackWords } from './packedWords';
import { LETTERS, oneOf, precededBy, termsOf } from './patterns';
import { remembering } from './remembering';

/** What the lists say of a word. */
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

export const setOf = (packed: string): Set<string> => new Set(unpackWords(packed));

export const NEVER_NAMES = new Set(termsOf(NOT_NAMES, TITLES, MEDICINES));
/** The shorter words in the names of lab tests are too often something else. */
const LAB_WORD = new RegExp(`[${LETTERS}]{7,}`, 'g');
const LAB_NAMES = BIOMARKERS.flatMap(({ names, aliases }) => [...Object.values(names), ...aliases]);
export const MEDICAL = new Set([
  ...termsOf(MEDICAL_WORDS),
  ...(foldTerm(LAB_NAMES.join(' ')).match(LAB_WORD) ?? []),
]);
export const hasMedicalEnding = precededBy(`..${oneOf(termsOf(MEDICAL_ENDINGS))}`);

export const cuesIn = remembering(
  (language: SpacedLanguage) =>
    new Set(termsOf(...[NAME_LABELS, PERSON_CUES, RELATIVES].map((cues) => cues[language] ?? ''))),
);

export const spokenIn = remembering((language: SpacedLanguage) =>
  language === 'hi'
    ? new Set(termsOf(HINDI_WORDS, HINDI_WRITTEN_WORDS))
    : setOf(spokenWords[language]),
);

export const writtenIn = remembering((language: SpacedLanguage) =>
  language === 'hi' ? new Set() : setOf(writtenWords[language]),
);
