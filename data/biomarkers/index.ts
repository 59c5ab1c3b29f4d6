import lipids from './lipids.json';
import metabolic from './metabolic.json';
import type { Biomarker, BiomarkerEntry, BiomarkerGroup } from './types';

function inGroup(group: BiomarkerGroup, entries: BiomarkerEntry[]): Biomarker[] {
  const specimen = group === 'urine' ? 'urine' : 'blood';
  return entries.map((entry) => ({ ...entry, group, specimen }));
}

export const BIOMARKERS: readonly Biomarker[] = [
  ...inGroup('metabolic', metabolic),
  ...inGroup('lipids', lipids),
];
