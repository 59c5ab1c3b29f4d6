import { foldText } from '../journal/foldText';
import { anyWord } from '../labs/text';

/** Finds any entry of a list in `data/ai/` in a text that has been through `foldText`. */
export function anyPhrase(entries: string[], flags = ''): RegExp {
  return anyWord(entries.map(foldText), flags);
}
