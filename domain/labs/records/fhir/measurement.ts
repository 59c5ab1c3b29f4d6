import { findByLoinc } from '@/domain/labs/catalogue';
import { writeNumber } from '@/domain/labs/numbers';
import type { PrintedRow } from '@/domain/labs/types';
import { boundCell, quantityCells, rangeCells, type ValueCells } from '../fields';
import type { Concept, Measurement, Quantity } from './schema';
import { BIOMARKER_SYSTEM, PRECISION_EXTENSION, TEXT_UNIT_EXTENSION } from './systems';

const LOINC_URL_OR_OID = /loinc|2\.16\.840\.1\.113883\.6\.1$/i;

/** Everything that a concept says in words, its own text first. */
export function labelsOf(concept: Concept | undefined): string[] {
  if (!concept) return [];
  return [concept.text, ...concept.coding.map(({ display }) => display)].flatMap(
    (label) => label || [],
  );
}

export function codesAndLabelsOf(concept: Concept | undefined): string[] {
  return [...(concept?.coding.flatMap(({ code }) => code ?? []) ?? []), ...labelsOf(concept)];
}

const unitOf = (quantity?: Quantity): string | undefined => quantity?.unit || quantity?.code;

function printedNumber({ value = '', _value, comparator = '' }: Quantity): string {
  const precision = _value?.extension.find(({ url }) => url === PRECISION_EXTENSION)?.valueInteger;
  if (!precision || !/^\d$/.test(precision)) return comparator + value;
  return comparator + writeNumber({ value: Number(value), decimals: Number(precision) });
}

function valueCells(measurement: Measurement): ValueCells {
  const { valueQuantity, valueRatio, valueRange, extension } = measurement;
  if (valueQuantity?.value)
    return quantityCells(printedNumber(valueQuantity), unitOf(valueQuantity));

  const { numerator, denominator } = valueRatio ?? {};
  if (numerator?.value && denominator?.value) {
    return { value: `${printedNumber(numerator)}:${denominator.value}` };
  }
  const { low, high } = valueRange ?? {};
  if (low?.value && high?.value) return { value: `${low.value}-${high.value}`, unit: unitOf(high) };
  if (low?.value) return quantityCells(`>=${low.value}`, unitOf(low));
  if (high?.value) return quantityCells(`<=${high.value}`, unitOf(high));

  const { valueInteger, valueString, valueCodeableConcept } = measurement;
  return {
    value: valueInteger ?? valueString ?? labelsOf(valueCodeableConcept)[0] ?? '',
    unit: extension.find(({ url }) => url === TEXT_UNIT_EXTENSION)?.valueString,
  };
}

export function measurementCells(measurement: Measurement): Omit<PrintedRow, 'dates'> {
  const codings = measurement.code?.coding ?? [];
  const loincCodes = codings
    .filter(({ system = '' }) => LOINC_URL_OR_OID.test(system))
    .flatMap(({ code }) => code ?? []);
  const ranges = measurement.referenceRange.map(({ text, low, high, type, meaning }) => ({
    range: text,
    low: boundCell(low?.value, unitOf(low)),
    high: boundCell(high?.value, unitOf(high)),
    isNormal: codesAndLabelsOf(type ?? meaning).some((label) => /^normal/i.test(label)),
  }));
  const biomarkerId = codings.find(({ system }) => system === BIOMARKER_SYSTEM)?.code;
  return {
    name: labelsOf(measurement.code)[0] ?? codings[0]?.code ?? '',
    loinc: loincCodes.find(findByLoinc) ?? loincCodes[0],
    biomarkerId,
    numberStyle: biomarkerId === undefined ? undefined : 'point',
    ...valueCells(measurement),
    ...rangeCells(ranges),
  };
}
