import { HEADING_WORDS as WORDS } from '@/data/labs/reportWords';
import { splitName } from '@/domain/labs/cells';
import { dateRole } from '@/domain/labs/dates';
import { isKnownName } from '@/domain/labs/identity';
import { anyWord, fold } from '@/domain/labs/text';
import { readDateCell } from './dateCell';

/**
 * A report's headings, and those that only exports have. The first that matches decides, so
 * "Result date" is a date and "Reference value" a range.
 */
const HEADINGS = [
  ['biomarkerId', ['nadilo id']],
  ['loinc', ['loinc(?! ?(?:name|desc))']],
  ['comparator', ['comparator|operator|comparateur|comparador']],
  ['ignored', [...WORDS.previous, ...WORDS.target, ...WORDS.method, ...WORDS.code, ...WORDS.other]],
  [
    'ignored',
    ['id|number|pa[tc]iente?|doctor|provider|labor(?:ato[a-z]+)?|notiz|notas?|姓名|医院'],
  ],
  ['date', [...WORDS.date, '^time(?:stamp)?$|datetime|^day$|[a-z]+datum']],
  ['flag', [...WORDS.flag, 'status|flag|abnormal|high ?/ ?low|statut']],
  ['low', [...WORDS.low, 'low|min']],
  ['high', [...WORDS.high, 'high|max']],
  ['unit', WORDS.unit],
  ['range', WORDS.range],
  ['section', [...WORDS.specimen, 'panel|group|section|[ck]ategor[a-z]+|类别']],
  ['name', ['(?:test)?name|nom|nombre|नाम']],
  ['value', WORDS.value],
  ['name', [...WORDS.name, '(?:bio)?marqueur|(?:bio)?marcador']],
] as const;

/** `test` is a biomarker's name, and `day` is a date. Both head a column of values. */
export type Role = (typeof HEADINGS)[number][0] | 'test' | 'day' | 'unknown';

const PATTERNS = HEADINGS.map(([role, words]) => ({ role, pattern: anyWord(words) }));
const MAX_HEADING_LENGTH = 150;

/** "referenceRange" and "reference_range" are "reference range". */
export const spaced = (heading: string): string =>
  heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/_/g, ' ');

function roleOfWords(heading: string): Role {
  const words = fold(spaced(heading));
  const role = PATTERNS.find(({ pattern }) => pattern.test(words))?.role ?? 'unknown';
  const isVague = role === 'unknown' || role === 'section';
  return isVague && dateRole(words) ? 'date' : role;
}

export function roleOf(heading: string): Role {
  if (heading.length > MAX_HEADING_LENGTH) return 'ignored';
  if (readDateCell(heading, null).length > 0) return 'day';
  const { name, unit } = splitName(heading);
  if (isKnownName(name)) return 'test';
  // "Result (mg/dL)" is a value column, but "Zonulin (ng/mL)" is a test.
  const role = roleOfWords(name);
  return role === 'unknown' && unit !== '' ? 'test' : role;
}
