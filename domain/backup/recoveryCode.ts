import { chunk } from '../collections';

/** Letters that pass for another character when copied by hand. A code never has one. */
// prettier-ignore
const LOOK_ALIKES: Record<string, string> = {
  O: '0', D: '0', Q: '0', I: '1', L: '1', Z: '2', S: '5', G: '6', B: '8', U: 'V',
};
const ALPHABET = '0123456789ACEFHJKMNPRTVWXY';
const GROUP_LENGTH = 4;

/** 112 bits: too many to guess, so the key needs no slow stretching. */
export const CODE_LENGTH = 24;

const inGroups = (characters: string[]): string =>
  chunk(characters, GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');

/** Takes one random byte for each character. */
export function makeRecoveryCode(random: Uint8Array): string {
  return inGroups([...random].map((byte) => ALPHABET.charAt(byte % ALPHABET.length)));
}

/** The code as it was issued, however it was copied out. Null when it can't be a code. */
export function readRecoveryCode(typed: string): string | null {
  const tidied = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{P}]/gu, '');
  const characters = [...tidied].map((character) => LOOK_ALIKES[character] ?? character);
  const valid =
    characters.length === CODE_LENGTH &&
    characters.every((character) => ALPHABET.includes(character));
  return valid ? inGroups(characters) : null;
}
