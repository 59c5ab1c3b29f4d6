import { allLocales, type LocaleDefinition } from '@faker-js/faker';
import { dictionary as common } from '@zxcvbn-ts/language-common';
import { dictionary as de } from '@zxcvbn-ts/language-de';
import { dictionary as en } from '@zxcvbn-ts/language-en';
import { dictionary as es } from '@zxcvbn-ts/language-es-es';
import { dictionary as fr } from '@zxcvbn-ts/language-fr';
import nlp from 'compromise';
import stopwords from 'stopwords-iso';
import { ALSO_WORDS } from '@/data/redaction/alsoWords';
import { MORE_GIVEN_NAMES } from '@/data/redaction/givenNames';
import { INDIAN_GIVEN_NAMES, INDIAN_SURNAMES } from '@/data/redaction/indianNames';
import { termsOf } from '@/domain/redaction/text/patterns';
import { foldTerm } from '@/domain/redaction/text/fold';
import { soundOf } from '@/domain/redaction/text/sound';
import { spellingWeights } from './spelling';

const SOURCES = { en, fr, de, es };
type Code = keyof typeof SOURCES;
const CODES = Object.keys(SOURCES) as Code[];

const HOME_LOCALES = (['en', 'en_IN', 'fr', 'de', 'de_AT', 'es', 'es_MX'] as const).map(
  (code) => allLocales[code],
);
/** Their given names are common in the home countries too. Short ones would match words. */
const NEIGHBOUR_LOCALES = (
  ['de_CH', 'fr_BE', 'fr_CH', 'en_AU', 'en_NG', 'hr', 'pl', 'pt_BR', 'pt_PT', 'tr'] as const
).map((code) => allLocales[code]);
const SHORTEST_NEIGHBOUR_NAME = 5;
const FAMILIAR_SURNAMES = 2500;
const COMMONEST_SURNAMES = 300;
const US_SURNAMES = 50_000;
const WIKIPEDIA_WORDS = 40_000;
const SHORTEST_SOUND = 5;
const FREQUENT_RANK = 3000;
const INFLECTED_FORM_RANK = 12_000;
const FUNCTION_WORD_RANK = 600;
/** The rank given to a word that a language's subtitles lack. */
const UNRANKED = 30_000;
/** A name is about as frequent in every language's subtitles. A word is this much more so in its own. */
const OWN_WORD_RATIO = 6;

const isWord = (key: string): boolean => /^[a-z]{2,}$/.test(key);
const keysOf = (words: string[]): Set<string> => new Set(words.map(foldTerm).filter(isWord));
const listOf = (words: Iterable<string>): string => [...new Set(words)].sort().join(' ');
const byLanguage = <Value>(make: (code: Code) => Value): Record<Code, Value> => ({
  en: make('en'),
  fr: make('fr'),
  de: make('de'),
  es: make('es'),
});

/** Faker keeps some lists flat and others by gender or word class. */
function fromFaker(
  locales: LocaleDefinition[],
  pick: (locale: LocaleDefinition) => object | null | undefined,
): string[] {
  return locales.flatMap((locale) => Object.values(pick(locale) ?? {}).flat());
}

function fromCompromise(tag: RegExp): string[] {
  const { lexicon } = (nlp.model() as { one: { lexicon: Record<string, string | string[]> } }).one;
  return Object.keys(lexicon).filter((word) => tag.test(String(lexicon[word])));
}

const anyWords = keysOf(
  CODES.flatMap((code) => [...SOURCES[code].commonWords, ...SOURCES[code].wikipedia]),
);
const neighbourNames = [
  ...keysOf(fromFaker(NEIGHBOUR_LOCALES, ({ person }) => person?.first_name)),
].filter((key) => key.length >= SHORTEST_NEIGHBOUR_NAME && !anyWords.has(key));

// The French package has its given names and surnames under each other's keys.
const familiarGiven = keysOf([
  ...termsOf(INDIAN_GIVEN_NAMES, MORE_GIVEN_NAMES),
  ...[en.firstnames, de.firstnames, es.firstnames, fr.lastnames].flat(),
  ...fromFaker(HOME_LOCALES, (locale) => locale.person?.first_name),
  ...neighbourNames,
  ...fromCompromise(/MaleName|FemaleName|FirstName/),
]);
const familiarSurnames = keysOf([
  ...termsOf(INDIAN_SURNAMES),
  ...[en.lastnames, de.lastnames, es.lastnames].flatMap((all) => all.slice(0, FAMILIAR_SURNAMES)),
  ...fromFaker(HOME_LOCALES, (locale) => locale.person?.last_name),
  ...fromCompromise(/LastName/),
]);
const worldGiven = keysOf(fromFaker(Object.values(allLocales), ({ person }) => person?.first_name));
const allNames = keysOf([
  ...worldGiven,
  ...[en.lastnames.slice(0, US_SURNAMES), de.lastnames, es.lastnames, fr.firstnames].flat(),
  ...fromFaker(Object.values(allLocales), ({ person }) => person?.last_name),
]);

const ranks = byLanguage(
  (code) => new Map([...keysOf(SOURCES[code].commonWords)].map((key, rank) => [key, rank])),
);
const rankOf = (key: string, code: Code): number => ranks[code].get(key) ?? UNRANKED;

const isFamiliar = (key: string): boolean => familiarGiven.has(key) || familiarSurnames.has(key);

function isOwnWord(key: string, code: Code): boolean {
  const elsewhere = CODES.filter((other) => other !== code).map((other) => rankOf(key, other));
  return rankOf(key, code) * OWN_WORD_RATIO < Math.max(...elsewhere);
}

const isSaidEverywhere = (key: string): boolean =>
  CODES.every((code) => rankOf(key, code) < FREQUENT_RANK);

/** English words from lists that mark or leave out names. Many are words in other languages too. */
const dictionaryWords = keysOf([
  ...common.diceware.filter((word) => !(familiarGiven.has(word) && isSaidEverywhere(word))),
  ...fromCompromise(/^(Singular|Plural|Uncountable|Adjective|Adverb|Infinitive|\w+Tense|Gerund)$/),
]);

const commonestSurnames = keysOf(
  [en.lastnames, de.lastnames, es.lastnames].flatMap((all) => all.slice(0, COMMONEST_SURNAMES)),
);

/** A lesser surname that only one language's subtitles have is there as a word. */
function isLocalWord(key: string, code: Code): boolean {
  if (familiarGiven.has(key) || commonestSurnames.has(key)) return false;
  return CODES.every((other) => other === code || !ranks[other].has(key));
}

/** Other forms that a word would have, and a name would not: "rosas", "dolor", "clair". */
const INFLECTIONS: Record<Code, (key: string) => string[]> = {
  en: (key) => [`${key}s`, `${key}ing`],
  fr: (key) => [`${key}s`, `${key}ment`, key.replace(/s$/, '')],
  de: (key) => [`${key}n`, `${key}en`],
  es: (key) => [`${key}s`, key.replace(/e?s$/, ''), key.replace(/s$/, ''), key.replace(/o$/, 'a')],
};

function isInflected(key: string, code: Code): boolean {
  const isName = code === 'en' ? isFamiliar : (form: string) => familiarGiven.has(form);
  return INFLECTIONS[code](key).some(
    (form) =>
      form !== key && form.length > 3 && rankOf(form, code) < INFLECTED_FORM_RANK && !isName(form),
  );
}

/** Subtitles are full of names, which have to be sifted out. */
function spokenWords(code: Code): string[] {
  const words = [...ranks[code].keys()].filter(
    (key) =>
      !isFamiliar(key) ||
      dictionaryWords.has(key) ||
      isOwnWord(key, code) ||
      isLocalWord(key, code) ||
      isInflected(key, code),
  );
  return [...words, ...termsOf(ALSO_WORDS[code] ?? ''), ...(code === 'en' ? dictionaryWords : [])];
}

function writtenWords(code: Code): string[] {
  return [...keysOf(SOURCES[code].wikipedia.slice(0, WIKIPEDIA_WORDS))].filter(
    (key) => !ranks[code].has(key) && !isFamiliar(key) && !allNames.has(key),
  );
}

/** How the familiar names sound, for finding them in Devanagari. Short ones would match words. */
const sounds = [...familiarGiven, ...familiarSurnames]
  .map(soundOf)
  .filter((sound) => sound.length >= SHORTEST_SOUND);

function functionWords(code: Code): string[] {
  return [...keysOf(stopwords[code])].filter((key) => rankOf(key, code) < FUNCTION_WORD_RANK);
}

const towns = [
  ...fromFaker(HOME_LOCALES, (locale) => locale.location?.city_name),
  ...fromFaker([allLocales.es], (locale) => locale.location?.county),
  ...fromCompromise(/City/),
];
const countries = [
  ...fromFaker(HOME_LOCALES, (locale) => locale.location?.country),
  ...fromCompromise(/Country/),
];
const asPhrase = (name: string): string => foldTerm(name).replace(/[^a-z]+/g, '_');

export function latinLists(): Record<string, Record<string, string>> {
  return {
    names: {
      familiarGiven: listOf(familiarGiven),
      familiarSurnames: listOf(familiarSurnames),
      rare: listOf([...allNames].filter((key) => !isFamiliar(key))),
      sounds: listOf(sounds),
      towns: listOf(towns.map(asPhrase)),
      countries: listOf(countries.map(asPhrase)),
    },
    spelling: spellingWeights(
      [...new Set([...familiarGiven, ...worldGiven])],
      [...new Set(CODES.flatMap(spokenWords))].filter(
        (key) => !isFamiliar(key) && !allNames.has(key),
      ),
    ),
    spokenWords: byLanguage((code) => listOf(spokenWords(code))),
    writtenWords: byLanguage((code) => listOf(writtenWords(code))),
    functionWords: {
      ...byLanguage((code) => listOf(functionWords(code))),
      hi: listOf(stopwords.hi.map(foldTerm)),
    },
  };
}
