import { MONTH_NAMES } from '@/data/labs/months';
import { dateFromParts, type IsoDate } from '../calendar';
import { execAll } from '../execAll';
import { anyWord, fold, withAsciiDigits } from './text';
import type { DayOrder } from './types';

interface FoundDate {
  start: number;
  end: number;
  text: string;
  /** The date in each order. They are equal when the order is plain, and null if no such day exists. */
  dayFirst: IsoDate | null;
  monthFirst: IsoDate | null;
}

type DateRole = 'collected' | 'reported' | 'birth';

const FULL_YEAR = String.raw`(?<year>(?:19|20)\d\d)`;
const YEAR = String.raw`(?<year>(?:19|20)\d\d|\d\d(?!:\d|[a-z]))`;
const MONTH = String.raw`(?<month>\d\d?)`;
const MONTH_NAME = String.raw`(?<![a-zà-ü])(?<month>[a-zà-ü\u0900-\u0963]{2,10})\.?`;
const DAY = String.raw`(?<day>\d\d?)`;
const ORDINAL = String.raw`(?:st|nd|rd|th|er|º|\.)?`;
const GAP = String.raw`[\s,/-]{0,3}(?:(?:of|del?)\s)?`;

const spelling = (source: string): RegExp => new RegExp(`(?<!\\d[.,/:]?)${source}(?!\\d)`, 'gi');

const EITHER_ORDER = spelling(String.raw`${DAY} ?(?<mark>[-/.]) ?${MONTH} ?\k<mark> ?${YEAR}`);
const SPELLINGS = [
  spelling(String.raw`${FULL_YEAR}\s?[-/.年]\s?${MONTH}\s?[-/.月]\s?${DAY}(?:\s?日)?`),
  EITHER_ORDER,
  spelling(`${DAY}${ORDINAL}${GAP}${MONTH_NAME}${GAP}${YEAR}`),
  spelling(String.raw`${MONTH_NAME}${GAP}${DAY}${ORDINAL}[\s,/-]{1,3}${YEAR}`),
  spelling(`${FULL_YEAR}${GAP}${MONTH_NAME}${GAP}${DAY}`),
];

const MONTHS = new Map(
  MONTH_NAMES.flatMap((names, index) => names.map((name) => [name, index + 1] as const)),
);
const FIRST_SHORT_YEAR_OF_1900S = 70;

function dateOf(year: string, month: string, day: string): IsoDate | null {
  const century = Number(year) < FIRST_SHORT_YEAR_OF_1900S ? 2000 : 1900;
  const fullYear = Number(year) + (year.length === 2 ? century : 0);
  const monthNumber = Number(month) || MONTHS.get(fold(month));
  return monthNumber ? dateFromParts(fullYear, monthNumber, Number(day)) : null;
}

/** Every whole date in the text, in any of the six languages, from left to right. */
export function findDates(text: string): FoundDate[] {
  const searched = withAsciiDigits(text);
  if (!/\d\d/.test(searched)) return [];
  const found: FoundDate[] = [];
  for (const pattern of SPELLINGS) {
    for (const match of execAll(pattern, searched)) {
      const { year = '', month = '', day = '' } = match.groups ?? {};
      const [start, end] = [match.index, match.index + match[0].length];
      const dayFirst = dateOf(year, month, day);
      const monthFirst = pattern === EITHER_ORDER ? dateOf(year, day, month) : dayFirst;
      if (!dayFirst && !monthFirst) continue;
      if (found.some((other) => other.start < end && start < other.end)) continue;
      found.push({ start, end, text: text.slice(start, end), dayFirst, monthFirst });
    }
  }
  return found.sort((a, b) => a.start - b.start);
}

/** What the text's first date could be: nothing, one day, or the day-first and month-first days. */
export function readDate(text: string, order: DayOrder | null): IsoDate[] {
  const [date] = findDates(text);
  if (!date) return [];
  // Where dates are written with dots, the day comes first.
  const knownOrder = order ?? (date.text.includes('.') ? 'dayFirst' : null);
  const settled = knownOrder && date[knownOrder];
  if (settled) return [settled];
  return [...new Set([date.dayFirst, date.monthFirst])].filter((choice) => choice !== null);
}

/** Spanish is no clue: laboratories in the United States and Puerto Rico put the month first. */
const DAY_FIRST_LANGUAGE = anyWord([
  'preleve|prelevement|resultats?|laboratoire',
  'befund|ergebnis|einheit|referenzbereich|geburtsdatum',
  'दिनांक|तिथि|तारीख|परिणाम',
]);
const US_STATE =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';
const US_ADDRESS = new RegExp(String.raw`[A-Za-z], (?:${US_STATE}),? +\d{5}\b`);

/**
 * A date that exists in only one order settles a document. Failing that, the document's own language
 * or a United States address does. Null means that the user has to be asked.
 */
export function inferDayOrder(texts: readonly string[]): DayOrder | null {
  const distinct = [...new Set(texts)];
  const dates = distinct.flatMap(findDates);
  let dayFirst = dates.some((date) => !date.monthFirst);
  let monthFirst = dates.some((date) => !date.dayFirst);
  if (!dayFirst && !monthFirst) {
    dayFirst = distinct.some((text) => DAY_FIRST_LANGUAGE.test(fold(text)));
    monthFirst = distinct.some((text) => US_ADDRESS.test(text));
  }
  if (dayFirst === monthFirst) return null;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

const COLLECTED = [
  'collect(?:ed|ion)|coll|drawn?|sampl(?:ed|ing)|(?:sample|specimen) (?:date|taken)',
  'prelevee?s?|prelevement|recueil(?:li)?|[a-z]*(?:entnahme|abnahme)[a-z]*|(?:ent|abge)nommen',
  'toma|extraccion|recogida|recoleccion|muestreo|obtencion|fecha de (?:la )?muestra',
  '采样|采检|采集|采血|抽血|取样|संग्रह|एकत्र|(?:नमूना|सैंपल) (?:लेने|लिया|दिनांक|तिथि)',
];
const REPORTED = [
  'report(?:ed|ing)?|received|registered|printed|issued|released|resulted|ordered|generated|entered',
  'editee?|edition|valide|imprime|recu|enregistre|compte[ -]rendu',
  '(?:befund|bericht|eingang|ausgang|druck|auftrag)s?(?:datum)?|gedruckt',
  'informe|emision|impresion|recepcion|validacion|ingreso|entrega',
  '报告|打印|接收|签收|收样|送检|审核|检[验测查](?:日期|时间)|रिपोर्ट|प्राप्त|पंजीकरण',
];
const BIRTH = [
  'birth(?:date|day)?|born|d\\.?o\\.?b|naissance|ne(?:e|\\(e\\))? le',
  'geb(?:oren|urtsdatum|urtstag)?|nacimiento|nac|出生|生日|जन्म',
];
export const DATE_LABELS = [COLLECTED, REPORTED, BIRTH];
const ROLES: DateRole[] = ['collected', 'reported', 'birth'];
const ROLE_LABEL = anyWord(
  DATE_LABELS.map((labels) => `(${labels.join('|')})`),
  'g',
);

/** What the words before a date say that it is. The last label counts, as it is the nearest. */
export function dateRole(label: string): DateRole | null {
  const last = execAll(ROLE_LABEL, fold(label)).pop();
  return ROLES.find((_, index) => last?.[index + 1]) ?? null;
}
