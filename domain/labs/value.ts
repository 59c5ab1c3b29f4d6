import { LEADING_COMPARATOR, readComparator } from './comparators';
import { detachPowerOfTen, isNumber, NUMBER, SIMPLE_NUMBER } from './numbers';
import { fold, tidy, wholeText } from './text';
import type { Comparator } from './types';
import { isUnit, looksLikeUnit } from './units/recognise';

/** A numeric result's cell, taken apart. The number is still as printed. */
export interface ValueParts {
  comparator: Comparator | null;
  number: string;
  unit: string;
  flag: string;
}

const HIGH_MARK = wholeText([
  'hh?|hi|(?:very|critical)?high|above(?:range|normal)|升高|[↑▲⬆]+|\\++|elevee?|haute?|hoch|erhoht|alt[oa]|偏?高|उच्च|अधिक',
]);
const LOW_MARK = wholeText([
  'll?|lo|(?:very|critical)?low|below(?:range|normal)|降低|[↓▼⬇]+|bas(?:se)?|niedrig|erniedrigt|baj[oa]|偏?低|निम्न|कम',
]);
const OTHER_MARK = wholeText([
  '[nab]|-+|(?:ab|a)?normale?|critical|borderline|正常|异常|अ?सामान्य',
  '(?:in|within|outof)range',
]);
const FOOTNOTES = /[*!#†‡¹²³⁰-⁹]/g;
const BRACKETED_FOOTNOTE = /^[([]\d[)\]]$/;

const FINDINGS = [
  '(?:weakly |faiblement |schwach )?(?:neg|pos)(?:ati|iti)?(?:ve?|f|v[oa])?',
  '(?:non?|nicht)?[ -]?rea[ck]ti(?:ve?|f|v[oa])',
  '(?:not |none |non |no |un|in)?detect(?:ed|able|ee?|ad[oa]s?)|(?:nicht )?nach(?:weisbar|gewiesen)',
  '(?:absen|ausen|presen)(?:te?s?|ce|cia)|nil|none(?: seen)?|not seen|no se observan?|keine',
  '(?:ab|a)?normale?s?|unauffallig|equivocal|indeterminate|douteux|grenzwertig|(?:non-?)?immune',
  'traces?|trazas|spur(?:en)?|rares?|few|occasional|small|moderate|large|many|vereinzelt|escas[oa]s?|no growth',
  '(?:pale |light |dark )?yellow|straw|amber|jaune(?: clair)?|(?:hell)?gelb|amarillo(?: claro)?',
  'clear|(?:slightly )?(?:cloudy|hazy|turbid)|limpide|trouble|klar|trub|clar[oa]|turbi[oa]',
  '弱?[阴阳]性|未(?:见|检出|见异常)|正常|少量|微量|[淡浅深]?黄色|清[晰亮澈]|透明|[微浑混]浊',
  'नकारात्मक|सकारात्मक|ने?ि?गेटिव|पॉजिटिव|अनुपस्थित|उपस्थित|अ?सामान्य|(?:हल्का )?पीला|साफ',
];
const GRADE = String.raw`\+{1,4}|[1-4]\+|±|\+/?-`;
const TITRE = String.raw`[<>]? ?1 ?[:/] ?\d{1,4}`;
const TEXT_RESULT = wholeText([
  String.raw`(?:${FINDINGS.join('|')})\.?(?: ?\((?:${GRADE}|-)\))?`,
  String.raw`${GRADE}|\((?:${GRADE}|-)\)`,
  TITRE,
]);

const VALUE = new RegExp(`^(\\S{1,4}? ?)??(${LEADING_COMPARATOR})? ?(${NUMBER})(.*)$`, 'i');
const MARK_SYMBOLS =
  /([↑↓▲▼⬆⬇]+|[*!+]+$|偏?[高低]$|\((?:[HL]|.?[阴阳]性)\)|(?<=%|\/[dm]?[lL])[HL]$)/g;
const MAX_VALUE_LENGTH = 80;

const bareMark = (cell: string): string =>
  fold(cell.replace(FOOTNOTES, '')).replace(/[()[\] ]/g, '');

/** Whether the cell is a laboratory's own mark on a result, or a footnote mark. */
export function isFlagMark(cell: string): boolean {
  const mark = bareMark(cell);
  if (mark === '') return cell.search(FOOTNOTES) !== -1;
  return HIGH_MARK.test(mark) || LOW_MARK.test(mark) || OTHER_MARK.test(mark);
}

/** Null for a mark that gives no direction, such as "*". */
export function directionOfMark(cell: string): 'low' | 'high' | null {
  const mark = bareMark(cell);
  if (HIGH_MARK.test(mark)) return 'high';
  return LOW_MARK.test(mark) ? 'low' : null;
}

/** Whether the cell is one of the usual findings in words, a grade ("++") or a titre ("1:80"). */
export function isTextResult(cell: string): boolean {
  return TEXT_RESULT.test(fold(cell));
}

/** A flag, a footnote mark, or what the number means: "0.08 (Negative)". */
function isMark(word: string): boolean {
  const isFinding = word.startsWith('(') && isTextResult(word.slice(1, -1));
  return isFlagMark(word) || BRACKETED_FOOTNOTE.test(word) || isFinding;
}

function splitUnitAndFlag(text: string): Pick<ValueParts, 'unit' | 'flag'> | null {
  if (text === '' || isUnit(text)) return { unit: text, flag: '' };
  const words = text.replace(MARK_SYMBOLS, ' $1 ').split(' ').filter(Boolean);
  const unit = words.filter((word) => !isMark(word)).join(' ');
  if (unit !== '' && !looksLikeUnit(unit)) return null;
  return { unit, flag: words.find(isFlagMark) ?? '' };
}

/** Null when the cell is anything but one number with, at most, a comparator, a unit and a mark. */
export function splitValue(cell: string): ValueParts | null {
  if (SIMPLE_NUMBER.test(cell)) return { comparator: null, number: cell, unit: '', flag: '' };
  const text = detachPowerOfTen(tidy(cell));
  const match = text.length <= MAX_VALUE_LENGTH && VALUE.exec(text);
  if (!match || isTextResult(text)) return null;
  const [, leadingMark, comparator, number = '', rest = ''] = match;
  if (!isNumber(number) || (leadingMark && !isLeadingMark(leadingMark))) return null;
  const after = splitUnitAndFlag(rest.trim());
  if (!after) return null;
  const flag = leadingMark?.trim() ?? after.flag;
  return { comparator: readComparator(comparator), number, unit: after.unit, flag };
}

/** "H 12" is a marked value, but "B12" is a name and "- 12" may be negative. */
function isLeadingMark(text: string): boolean {
  return /^(?:[HL]{1,2} |[↑↓▲▼⬆⬇*!]+ ?)$/.test(text);
}
