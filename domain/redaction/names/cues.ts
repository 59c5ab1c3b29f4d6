/** The words around a name, for the detectors of both spaced scripts. */
import * as cues from '@/data/redaction/nameCues';
import { wordAfter, wordBefore, type Passage, type Word } from '../text/passage';
import { isFieldName, isFieldValue, phrases } from '../text/phrases';

export const TITLES = phrases(cues.TITLES);
export const DOUBTFUL_TITLES = phrases(cues.DOUBTFUL_TITLES);
export const INTRODUCTIONS = phrases(cues.INTRODUCTIONS);
export const PERSON_CUES = phrases(cues.PERSON_CUES, cues.RELATIVES);
export const RELATIVES = phrases(cues.RELATIVES);
export const AFTER_A_PERSON = phrases(cues.AFTER_A_PERSON, cues.SPEECH);
const SPEECH = phrases(cues.SPEECH);
const AFTER_A_SUBJECT = phrases(cues.AFTER_A_SUBJECT, cues.AFTER_A_PERSON, cues.SPEECH);
const COMPANY = phrases(cues.COMPANY);
const BELONGINGS = phrases(cues.BELONGINGS, cues.PERSON_CUES, cues.RELATIVES);
export const NAME_LABELS = phrases(cues.NAME_LABELS);
const NAMED_THINGS = phrases(cues.NAMED_THINGS);
const DETERMINERS = phrases(cues.DETERMINERS);

const NAMED_AFTER = new Set(['de', 'd', 'selon', 'segun', 'nach']);
const WORDS_IN_A_LETTER = 60;
const BEFORE_AN_ASIDE = /^,? \(?$/;

export function fillsNameField(word: Word): boolean {
  const label = NAME_LABELS.endingAt(word.previous);
  if (!label || !isFieldValue(word) || isFieldName(word)) return false;
  return !NAMED_THINGS.endingAt(wordBefore(label));
}

export function followsDeterminer({ languages }: Passage, word: Word): boolean {
  return DETERMINERS.endingAt(wordBefore(word), languages) !== undefined;
}

/** As in "Will says" and "Rose, DOB". */
export function actsLikeAPerson({ languages }: Passage, { next }: Word): boolean {
  return (
    AFTER_A_PERSON.startingAt(next, languages) !== undefined &&
    BEFORE_AN_ASIDE.test(next?.gap ?? '')
  );
}

export function isSubject({ languages }: Passage, word: Word): boolean {
  return AFTER_A_SUBJECT.startingAt(wordAfter(word), languages) !== undefined;
}

export function speaks({ languages }: Passage, word: Word): boolean {
  return SPEECH.startingAt(wordAfter(word), languages) !== undefined;
}

export function keepsCompany({ languages }: Passage, word: Word): boolean {
  return COMPANY.endingAt(wordBefore(word), languages) !== undefined;
}

export function isLetter({ words }: Passage): boolean {
  return words.length >= WORDS_IN_A_LETTER;
}

/** Letters name signs and methods after their authors: "ligament de Cooper", "Naht nach Donati". */
export function isNamesake(word: Word): boolean {
  const first = word.gap === '-' ? word.previous : word;
  const link = first?.previous?.key === 'le' ? first.previous.previous : first?.previous;
  if (link?.shape !== 'lower' || !NAMED_AFTER.has(link.key)) return false;
  const thing = wordBefore(link);
  return thing !== undefined && !BELONGINGS.endingAt(thing);
}
