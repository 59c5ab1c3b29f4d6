/** A cost is a rounded negative logarithm of a probability. Each list is grouped by cost. */
import { dict } from '@node-rs/jieba/dict';
import { SURNAMES } from '@/data/redaction/chinese';
import { groupBy } from '@/domain/collections';

const LEAST_WORD_COUNT = 4;
/** Below this count, two given-name characters that are tagged as a person are one. */
const RARE_COUNT = 100;
const LEAST_NAMES_WITH_A_CHARACTER = 3;
const COMMON_FOREIGN_CHARACTERS = 300;
const COMMON_GIVEN_CHARACTERS = 900;
/** A character is mainly a surname when this share of the entries that it starts are people. */
const MAINLY_A_SURNAME = 0.75;

type Counts = Map<string, number>;

const entries = new TextDecoder()
  .decode(dict)
  .split('\n')
  .map((line) => line.trim().split(' '))
  .map(([word = '', count, tag = '']) => ({ word, count: Number(count), tag }))
  .filter(({ word }) => /^[\u4e00-\u9fff]+$/.test(word));

type Entry = (typeof entries)[number];

const isPerson = ({ tag }: Entry): boolean => tag.startsWith('nr');
const hasSurname = ({ word }: Entry): boolean => SURNAMES.includes(word.charAt(0));

/** How often each character occurs in the words, the most frequent first. */
function characterCounts(words: string[]): Counts {
  const groups = groupBy(words.join(''), (character) => character);
  const counts = [...groups].map(([character, uses]) => [character, uses.length] as const);
  return new Map(
    counts.filter(([, count]) => count >= LEAST_NAMES_WITH_A_CHARACTER).sort((a, b) => b[1] - a[1]),
  );
}

function madeOfCommonest(counts: Counts, howMany: number): (word: string) => boolean {
  const commonest = new Set([...counts.keys()].slice(0, howMany));
  return (word) => [...word].every((character) => commonest.has(character));
}

function byCost(counts: Counts): Record<number, string> {
  const total = [...counts.values()].reduce((sum, count) => sum + count, 0);
  const groups = groupBy(counts, ([, count]) => Math.round(Math.log(total / count)));
  return Object.fromEntries(
    [...groups].map(([cost, group]) => [cost, group.map(([word]) => word).join(' ')]),
  );
}

const people = entries.filter(isPerson);
const native = people.filter(
  (entry) => entry.tag !== 'nrt' && entry.word.length === 3 && hasSurname(entry),
);
const foreign = people.filter(({ word, tag }) => word.length > (tag === 'nrt' ? 2 : 4));

const surnames = characterCounts(native.map(({ word }) => word.charAt(0)));
const givenCharacters = characterCounts(native.map(({ word }) => word.slice(1)));
const foreignCharacters = characterCounts(foreign.map(({ word }) => word));

const soundsGiven = madeOfCommonest(givenCharacters, COMMON_GIVEN_CHARACTERS);
const soundsForeign = madeOfCommonest(foreignCharacters, COMMON_FOREIGN_CHARACTERS);
const mainlySurnames = new Set(
  [...groupBy(entries.filter(hasSurname), ({ word }) => word.charAt(0))]
    .filter(([, group]) => group.filter(isPerson).length >= group.length * MAINLY_A_SURNAME)
    .map(([character]) => character),
);

/** The dictionary tags many ordinary words as people, so a name also has to be spelt like one. */
function isName(entry: Entry): boolean {
  const { word } = entry;
  if (!isPerson(entry) || word.length === 1) return false;
  if (soundsForeign(word) || word.length === 3) return true;
  if (entry.count < RARE_COUNT && word.length === 2 && soundsGiven(word)) return true;
  return word.length === 2 && mainlySurnames.has(word.charAt(0));
}

export function chineseLists(): Record<string, Record<number, string>> {
  const words = entries.filter(
    (entry) => entry.count >= LEAST_WORD_COUNT && entry.word.length <= 4 && !isName(entry),
  );
  return {
    words: byCost(new Map(words.map(({ word, count }) => [word, count]))),
    surnames: byCost(surnames),
    givenCharacters: byCost(givenCharacters),
    foreignCharacters: byCost(foreignCharacters),
  };
}
