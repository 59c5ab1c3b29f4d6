import type { Specimen } from '@/data/biomarkers/types';
import { typedCandidate } from '../candidates';
import { isKnownName } from '../identity';
import { writeNumber } from '../numbers';
import { DOUBTS, type Doubt, type LabCandidate, type LabReading } from '../types';
import { splitValue } from '../value';
import { DOUBTED_FIELDS, FIELDS, isAboutUnit, type Field } from './doubts';

/** Only what the user has touched. */
export interface Typing extends Partial<Record<Field, string>> {
  specimen?: Specimen;
}

const HEADINGS: Record<Specimen, string> = {
  blood: 'blood',
  urine: 'urine',
  stool: 'stool',
  saliva: 'saliva',
  spinalFluid: 'spinal fluid',
  other: 'fluid',
};

/** What each field shows: the user's own text, or else what was read. */
export function fieldTexts(
  { name, value, decimals, comparator, textValue, unit, rangeText }: LabCandidate,
  typing: Typing,
  decimalMark = '.',
): Record<Field, string> {
  const number = value === null ? '' : writeNumber({ value, decimals }).replace('.', decimalMark);
  return {
    name: typing.name ?? name,
    value: typing.value ?? textValue ?? (comparator ?? '') + number,
    unit: typing.unit ?? unit,
    range: typing.range ?? rangeText ?? '',
  };
}

function readTyping(original: LabCandidate, typing: Typing): LabCandidate | null {
  const { name, value, unit } = fieldTexts(original, typing);
  const isRenamed = typing.name !== undefined || typing.specimen !== undefined;
  // A new unit can turn a percentage into a count, but a record's code outranks an unknown name.
  const keepsIdentity = !isRenamed && (typing.unit === undefined || !isKnownName(name));
  return typedCandidate({
    name,
    // Untouched numbers stay out, so that their decimal mark doesn't decide how typed ones read.
    value: typing.value === undefined && original.value !== null ? '0' : value,
    range: typing.range,
    unit: splitValue(value)?.unit || unit,
    section: HEADINGS[typing.specimen ?? original.specimen],
    biomarkerId: (keepsIdentity && original.biomarkerId) || undefined,
    dates: [],
  });
}

function combine(before: LabReading, typed: LabReading, typing: Typing): LabReading {
  const { value, decimals, comparator, textValue } = typing.value === undefined ? before : typed;
  const { rangeText, rangeLow, rangeHigh, rangeLowStrict, rangeHighStrict } =
    typing.range === undefined ? before : typed;
  return {
    ...{ value, decimals, comparator, textValue, unit: typed.unit },
    ...{ rangeText, rangeLow, rangeHigh, rangeLowStrict, rangeHighStrict },
  };
}

/**
 * Reads the fields that were typed in, and keeps the others as their document settled them: fixing
 * a unit must not make "1,020" a question again. Null without a name or a value.
 */
export function retype(original: LabCandidate, typing: Typing): LabCandidate | null {
  const isTouched = (field: Field): boolean => typing[field] !== undefined;
  if (!FIELDS.some(isTouched) && !typing.specimen) {
    return (original.value ?? original.textValue) === null ? null : original;
  }
  const typed = readTyping(original, typing);
  if (!typed) return null;

  const readingAt = (choice: number): LabReading =>
    combine(
      original.readingChoices[choice] ?? original,
      typed.readingChoices[choice] ?? typed,
      typing,
    );
  const [withPoint, withComma] = [readingAt(0), readingAt(1)];
  const isAmbiguous = JSON.stringify(withPoint) !== JSON.stringify(withComma);

  const holds = (doubt: Doubt): boolean => {
    if (doubt === 'ambiguousNumber') return isAmbiguous;
    const isJudgedAgain = isAboutUnit(doubt) || DOUBTED_FIELDS[doubt].some(isTouched);
    return (isJudgedAgain ? typed : original).doubts.includes(doubt);
  };
  return {
    ...original,
    ...withPoint,
    name: typed.name,
    biomarkerId: typed.biomarkerId,
    specimen: typed.specimen,
    readingChoices: isAmbiguous ? [withPoint, withComma] : [],
    doubts: DOUBTS.filter(holds),
  };
}
