import { DENIALS, MEDICAL_EMERGENCY, SELF_HARM } from '@/data/ai/emergencyPhrases';
import { execAll } from '../execAll';
import { foldText } from '../journal/foldText';
import { anyPhrase } from './phrases';

const DENIAL_REACH = 12;

const MEDICAL_PHRASE = anyPhrase(Object.values(MEDICAL_EMERGENCY).flat(), 'g');
const SELF_HARM_PHRASE = anyPhrase(Object.values(SELF_HARM).flat());
const DENIAL_BEFORE = anyPhrase(DENIALS.before.map((words) => `${words} ?$`));
const DENIAL_AFTER = anyPhrase(DENIALS.after.map((words) => `^ ?${words}`));

function isDenied(text: string, { index, 0: phrase }: RegExpExecArray): boolean {
  const before = text.slice(Math.max(index - DENIAL_REACH, 0), index);
  const after = text.slice(index + phrase.length, index + phrase.length + DENIAL_REACH);
  return DENIAL_BEFORE.test(before) || DENIAL_AFTER.test(after);
}

/** Checks all six languages, since people in trouble write in their own and not in the app's. */
export function emergencyIn(text: string): 'medical' | 'selfHarm' | null {
  const folded = foldText(text);
  if (SELF_HARM_PHRASE.test(folded)) return 'selfHarm';
  const phrases = execAll(MEDICAL_PHRASE, folded);
  return phrases.some((phrase) => !isDenied(folded, phrase)) ? 'medical' : null;
}
