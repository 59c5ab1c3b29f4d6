import { chunk } from '../collections';

/** Crockford's base 32, which leaves out the letters that pass for digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 4;

/** 120 bits: too many to guess, so the key needs no slow stretching. */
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
  const characters = [...tidied.replaceAll('O', '0').replace(/[IL]/g, '1')];
  const valid =
    characters.length === CODE_LENGTH &&
    characters.every((character) => ALPHABET.includes(character));
  return valid ? inGroups(characters) : null;
}
