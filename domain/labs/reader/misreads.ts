import type { Line } from '@/domain/documents/types';
import { flagOf } from '../flag';
import type { LabReading } from '../types';
import { isUnit } from '../units/recognise';
import { kindOf } from './kinds';
import type { Result } from './results';
import { isKnown } from './words';

const MIN_CONFIDENCE = 0.8;
/** A value this many times beyond its range has more likely lost a decimal point, or the range has. */
const IMPLAUSIBLE_FACTOR = 4;

const SPECKS = /^[‘’'"`“”_,]+|[‘’'"`“”_,.]+$/g;

/** Letters that recognisers confuse, where a unit leaves no doubt which is meant. */
const UNIT_REPAIRS: [RegExp, string][] = [
  [/ ?\/ ?/g, '/'],
  [/(?<=\/[dmnuµ]?)[I1|]$/, 'l'],
  [/(?<=^[mµuk]?U)[l1](?=\/)|(?<=^[mµuk]?)[l1](?=U\/)/, 'I'],
  [/(?<=mo)[I1](?=\/)/, 'l'],
  [/(?<=10)[A“”"'](?=\d)/, '^'],
  [/^f[I1]$/, 'fl'],
];

function repair(text: string): string {
  const bare = text.replace(SPECKS, '').replace(/(?<=\d) ?([.,]) ?(?=\d)/g, '$1');
  const unit = UNIT_REPAIRS.reduce((soFar, [from, to]) => soFar.replace(from, to), bare);
  if (isUnit(unit)) return unit;
  return kindOf(bare) === 'text' ? text : bare;
}

/** Takes specks and stray spaces out of figures, and mends units. No digit is ever changed. */
export function repairLine(line: Line): Line {
  const cells = line.cells.map((cell) => ({
    ...cell,
    text: repair(cell.text.replace(/\S+\/\S+/g, repair)),
  }));
  return { ...line, cells };
}

export function isFaint({ row, value }: Result): boolean {
  const { name, bands } = row.main;
  // A name that the catalogue knows was read right, however faint.
  const cells = name && !isKnown(row.name) ? [name, value, ...bands] : [value, ...bands];
  return value.kind === 'text' || cells.some(({ confidence }) => confidence < MIN_CONFIDENCE);
}

/** A value outside its range deserves a look when the laboratory did not mark it, or it is far out. */
export function isImplausible(reading: LabReading, isMarked: boolean): boolean {
  const flag = flagOf(reading);
  if (flag !== 'low' && flag !== 'high') return false;
  const ratio =
    (reading.value ?? 0) / ((flag === 'low' ? reading.rangeLow : reading.rangeHigh) ?? 0);
  return !isMarked || ratio > IMPLAUSIBLE_FACTOR || ratio < 1 / IMPLAUSIBLE_FACTOR;
}
