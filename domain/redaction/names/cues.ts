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
const NAME_LABELS = phrases(cues.NAME_LABELS);
const NAMED_THINGS = phrases(cues.NAMED_THINGS);
const DETERMINERS = phrases(cues.DETERMINERS);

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
