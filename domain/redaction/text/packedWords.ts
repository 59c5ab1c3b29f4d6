/**
 * Keeps the long word lists small in the app's bundle. Each word is written as the number of letters
 * that it shares with the word before, and then the rest. The whole is deflated, in base64.
 */
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** The number is one digit. */
const MOST_SHARED = 9;
const AS_BYTES = true;

export function packWords(words: string[]): string {
  const entries = words.map((word, index) => {
    const before = words[index - 1] ?? '';
    const limit = Math.min(MOST_SHARED, word.length);
    let shared = 0;
    while (shared < limit && word[shared] === before[shared]) shared += 1;
    return `${shared}${word.slice(shared)}`;
  });
  return btoa(strFromU8(deflateSync(strToU8(entries.join(' ')), { level: 9 }), AS_BYTES));
}

export function unpackWords(packed: string): string[] {
  const entries = strFromU8(inflateSync(strToU8(atob(packed), AS_BYTES))).split(' ');
  const words = [];
  let word = '';
  for (const entry of entries) {
    word = word.slice(0, Number(entry[0])) + entry.slice(1);
    words.push(word);
  }
  return words;
}
