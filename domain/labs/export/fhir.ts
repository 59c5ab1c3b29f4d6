import { decimalsOf } from '../numbers';
import {
  BIOMARKER_SYSTEM,
  LOINC_SYSTEM,
  PRECISION_EXTENSION,
  TEXT_UNIT_EXTENSION,
} from '../records/fhir/systems';
import type { LabResult } from '../types';
import { loincOf, SPECIMEN_NAMES } from './coding';

const LABORATORY = {
  system: 'http://terminology.hl7.org/CodeSystem/observation-category',
  code: 'laboratory',
  display: 'Laboratory',
};

// FHIR allows no null, empty text or empty list. JSON.stringify leaves out what is undefined.
const quantity = (value: number | null, unit: string): object | undefined =>
  value === null ? undefined : { value, unit: unit || undefined };

function valueFields({ value, decimals, comparator, textValue, unit }: LabResult): object {
  if (value === null) {
    const extension = unit ? [{ url: TEXT_UNIT_EXTENSION, valueString: unit }] : undefined;
    return { valueString: textValue, extension };
  }
  const precision = { extension: [{ url: PRECISION_EXTENSION, valueInteger: decimals }] };
  return {
    valueQuantity: {
      ...quantity(value, unit),
      _value: decimals > decimalsOf(value) ? precision : undefined,
      comparator: comparator ?? undefined,
    },
  };
}

function referenceRange({ rangeText, rangeLow, rangeHigh, unit }: LabResult): object[] | undefined {
  const range = {
    low: quantity(rangeLow, unit),
    high: quantity(rangeHigh, unit),
    text: rangeText || undefined,
  };
  return Object.values(range).some(Boolean) ? [range] : undefined;
}

function toObservation(result: LabResult): object {
  const loinc = loincOf(result);
  const coding = [
    ...(loinc ? [{ system: LOINC_SYSTEM, code: loinc }] : []),
    { system: BIOMARKER_SYSTEM, code: result.biomarkerId ?? 'other' },
  ];
  return {
    resourceType: 'Observation',
    id: result.id,
    status: result.confirmed ? 'final' : 'preliminary',
    category: [{ coding: [LABORATORY] }],
    code: { coding, text: result.name },
    effectiveDateTime: result.collectedOn,
    ...valueFields(result),
    specimen: { display: SPECIMEN_NAMES[result.specimen] },
    referenceRange: referenceRange(result),
  };
}

/** A FHIR R4 bundle of Observations. It names no patient. */
export function labsToFhir(results: readonly LabResult[]): string {
  const entries = results.map((result) => ({
    fullUrl: `urn:uuid:${result.id}`,
    resource: toObservation(result),
  }));
  const entry = entries.length > 0 ? entries : undefined;
  return JSON.stringify({ resourceType: 'Bundle', type: 'collection', entry });
}
