import { BIOMARKERS } from '@/data/biomarkers';
import { BIOMARKER_GROUPS } from '@/data/biomarkers/types';
import { groupBy } from '@/domain/collections';
import { findBiomarker, searchBiomarkers } from '../catalogue';
import { fold } from '../text';
import type { LabResult } from '../types';

const LIST_GROUPS = [...BIOMARKER_GROUPS, 'other'] as const;

export type ListGroup = (typeof LIST_GROUPS)[number];

/** One biomarker's results, newest first. */
export type Timeline<Result = LabResult> = [Result, ...Result[]];

export const isTimeline = <Result>(results: Result[]): results is Timeline<Result> =>
  results.length > 0;

const CATALOGUE_ORDER = new Map<string | null, number>(
  BIOMARKERS.map(({ id }, place) => [id, place]),
);

/** The catalogue's order, in which related tests sit together, and then the rest by name. */
function inListOrder([a]: Timeline, [b]: Timeline): number {
  const placeOf = ({ biomarkerId }: LabResult): number =>
    CATALOGUE_ORDER.get(biomarkerId) ?? BIOMARKERS.length;
  return placeOf(a) - placeOf(b) || (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1);
}

function groupOf([{ biomarkerId, specimen }]: Timeline): ListGroup {
  return findBiomarker(biomarkerId)?.group ?? (specimen === 'urine' ? 'urine' : 'other');
}

export function groupTimelines<Listed extends Timeline>(
  timelines: readonly Listed[],
): { group: ListGroup; timelines: Listed[] }[] {
  const groups = groupBy([...timelines].sort(inListOrder), groupOf);
  return LIST_GROUPS.map((group) => ({ group, timelines: groups.get(group) ?? [] })).filter(
    (group) => group.timelines.length > 0,
  );
}

/** Matches the catalogue's names in every language, and the names that were printed. */
export function searchTimelines<Listed extends Timeline>(
  timelines: readonly Listed[],
  query: string,
): readonly Listed[] {
  const wanted = fold(query);
  if (wanted === '') return timelines;
  const ids = new Set<string | null>(searchBiomarkers(query).map(({ id }) => id));
  return timelines.filter((timeline) =>
    timeline.some(({ biomarkerId, name }) => ids.has(biomarkerId) || fold(name).includes(wanted)),
  );
}
