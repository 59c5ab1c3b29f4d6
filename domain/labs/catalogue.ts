import { BIOMARKERS } from '@/data/biomarkers';
import type { Biomarker } from '@/data/biomarkers/types';
import type { Language } from '../language';
import { fold } from './text';
import type { LabIdentity } from './types';

const BY_ID = new Map(BIOMARKERS.map((biomarker) => [biomarker.id, biomarker]));
const BY_LOINC = new Map(
  BIOMARKERS.flatMap((biomarker) =>
    Object.keys(biomarker.loinc).map((code) => [code, biomarker] as const),
  ),
);

export function findBiomarker(id: string | null): Biomarker | undefined {
  return id === null ? undefined : BY_ID.get(id);
}

export function findByLoinc(code: string): Biomarker | undefined {
  return BY_LOINC.get(code);
}

/** The catalogue's name in that language, or the printed name of a test outside the catalogue. */
export function biomarkerName(
  { biomarkerId, name }: Pick<LabIdentity, 'biomarkerId' | 'name'>,
  language: Language,
): string {
  return findBiomarker(biomarkerId)?.names[language] ?? name;
}

/** One plain sentence on what the biomarker is. Null outside the catalogue. */
export function describeBiomarker(id: string | null, language: Language): string | null {
  return findBiomarker(id)?.about[language] ?? null;
}

export function allNames({ names, aliases }: Biomarker): string[] {
  return [...new Set([...Object.values(names), ...aliases])];
}

let searchable: { biomarker: Biomarker; names: string[] }[] | undefined;

/** Searches every language and alias. Whole names come first, then beginnings, then the rest. */
export function searchBiomarkers(query: string): Biomarker[] {
  const wanted = fold(query);
  if (wanted === '') return [];
  const entries = (searchable ??= BIOMARKERS.map((biomarker) => ({
    biomarker,
    names: allNames(biomarker).map(fold),
  })));
  const where = (matches: (name: string) => boolean): Biomarker[] =>
    entries.filter(({ names }) => names.some(matches)).map(({ biomarker }) => biomarker);
  const parts = wanted.split(' ');
  return [
    ...new Set([
      ...where((name) => name === wanted),
      ...where((name) => name.startsWith(wanted)),
      ...where((name) => parts.every((part) => name.includes(part))),
    ]),
  ];
}
