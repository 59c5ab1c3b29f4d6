import type { Specimen } from '@/data/biomarkers/types';
import { findBiomarker } from '../catalogue';
import type { LabResult } from '../types';
import { unitMeanings } from '../units/recognise';

/** In words that the importer reads back. */
export const SPECIMEN_NAMES: Record<Specimen, string> = {
  blood: 'Blood',
  urine: 'Urine',
  stool: 'Stool',
  saliva: 'Saliva',
  spinalFluid: 'Cerebrospinal fluid',
  other: 'Other fluid',
};

/** LOINC has one code for glucose by mass and another by moles, so the unit picks the code. */
export function loincOf({ biomarkerId, unit }: LabResult): string | undefined {
  const kinds = unitMeanings(unit).map(({ kind }) => kind);
  const codes = Object.entries(findBiomarker(biomarkerId)?.loinc ?? {});
  return codes.find(([, coded = '']) =>
    unitMeanings(coded).some(({ kind }) => kinds.includes(kind)),
  )?.[0];
}
