import { isKnownName } from '@/domain/labs/identity';
import type { PrintedRow } from '@/domain/labs/types';
import { isTextResult, splitValue } from '@/domain/labs/value';
import { dateCells, specimenCell } from '../fields';
import { lineageOf, linkResources, type LinkedResource } from './links';
import { codesAndLabelsOf, labelsOf, measurementCells } from './measurement';

const WITHDRAWN_STATUS = /^(?:entered.in.error|cancell?ed)$/i;
const LAB_CATEGORY = /^lab/i;
const OTHER_CATEGORY =
  /^(?:vital|survey|social|imaging|exam|activity|therapy|procedure|sdoh|rad(?:iology)?$)|(?:functional|disability|cognitive).status/i;

/** What the nearest resource with a telling category says. Null when none has one. */
function categoryOf(lineage: LinkedResource[]): 'lab' | 'other' | null {
  for (const { resource } of lineage) {
    const labels = resource.category.flatMap(codesAndLabelsOf);
    if (labels.some((label) => LAB_CATEGORY.test(label))) return 'lab';
    if (labels.some((label) => OTHER_CATEGORY.test(label))) return 'other';
  }
  return null;
}

/** With no category, "Never smoked" must not pass for a result in words. */
const looksLikeResult = ({ name, value }: PrintedRow): boolean =>
  splitValue(value) !== null || isTextResult(value) || isKnownName(name);

function collectionTimes({ resource, specimens }: LinkedResource): (string | undefined)[] {
  const { effectiveDateTime, effectiveInstant, effectivePeriod } = resource;
  return [
    effectiveDateTime ?? effectiveInstant ?? effectivePeriod?.start ?? effectivePeriod?.end,
    ...specimens.map(
      ({ collection }) => collection?.collectedDateTime ?? collection?.collectedPeriod?.start,
    ),
  ];
}

function specimenClues({ resource, specimens }: LinkedResource): (string | undefined)[] {
  // A report on several specimens doesn't say which one a result came from.
  if (resource.specimen.length > 1) return [];
  return [
    ...labelsOf(specimens[0]?.type),
    resource.specimen[0]?.display,
    ...labelsOf(resource.code),
  ];
}

function readObservation(observation: LinkedResource): PrintedRow[] {
  const lineage = lineageOf(observation);
  const category = categoryOf(lineage);
  const isWithdrawn = lineage.some(({ resource }) => WITHDRAWN_STATUS.test(resource.status ?? ''));
  if (isWithdrawn || category === 'other') return [];

  const issued = lineage.map(({ resource }) => resource.issued);
  const shared = {
    ...dateCells(lineage.flatMap(collectionTimes), issued),
    section: specimenCell(lineage.flatMap(specimenClues)),
  };
  const { resource } = observation;
  const rows = [resource, ...resource.component].map((part) => ({
    ...measurementCells(part),
    ...shared,
  }));
  return category === 'lab' ? rows : rows.filter(looksLikeResult);
}

/** Reads the Observations in FHIR R4 or DSTU2 JSON. */
export function readFhir(json: unknown): PrintedRow[] {
  return linkResources(json)
    .filter(({ resource }) => resource.resourceType === 'Observation')
    .flatMap(readObservation);
}
