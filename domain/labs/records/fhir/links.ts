import { LabFileError } from '@/domain/labs/refusal';
import { resourceSchema, type Reference, type Resource } from './schema';

/** A resource with its references followed. */
export interface LinkedResource {
  resource: Resource;
  specimens: Resource[];
  /** The panel or report that lists it. */
  parent?: LinkedResource;
}

interface Found extends LinkedResource {
  fullUrl?: string;
  /** The resources that "#id" can refer to from here. */
  contained: Map<string, Found>;
}

const MAX_DEPTH = 32;
/** Loosely, so that a misspelled type fails the schema instead of being passed over. */
const WANTED_TYPE = /^\W*(?:observation|diagnosticreport|specimen)\W*$/i;

const isObject = (json: unknown): json is Record<string, unknown> =>
  typeof json === 'object' && json !== null;

function parseResource(json: unknown): Resource {
  const { data, error } = resourceSchema.safeParse(json);
  if (error) throw new LabFileError('damaged', { cause: error });
  return data;
}

/** Looks through bundles, lists and whatever else an app has wrapped its resources in. */
function findResources(json: unknown, depth: number, fullUrl?: string): Found[] {
  if (!isObject(json) || depth > MAX_DEPTH) return [];
  if (typeof json.resourceType !== 'string' || !WANTED_TYPE.test(json.resourceType)) {
    const url = typeof json.fullUrl === 'string' ? json.fullUrl : undefined;
    return Object.values(json).flatMap((child) => findResources(child, depth + 1, url));
  }
  const inside = findResources(json.contained, depth + 1);
  const contained = new Map(inside.map((found) => [`#${found.resource.id}`, found]));
  for (const found of inside) found.contained = contained;
  return [{ resource: parseResource(json), specimens: [], fullUrl, contained }, ...inside];
}

/** "https://host/fhir/Observation/7/_history/2" is "Observation/7". */
const typeAndId = (url: string): string =>
  url
    .replace(/\/_history\/.*/, '')
    .split('/')
    .slice(-2)
    .join('/');

function membersOf({ result, hasMember, related }: Resource): Reference[] {
  const dstu2Members = related.filter(({ type }) => type === 'has-member');
  return [...result, ...hasMember, ...dstu2Members.flatMap(({ target }) => target ?? [])];
}

export function linkResources(json: unknown): LinkedResource[] {
  const all = findResources(json, 0);
  const byAddress = new Map<string, Found>();
  for (const found of all) {
    byAddress.set(`${found.resource.resourceType}/${found.resource.id}`, found);
    if (found.fullUrl) byAddress.set(found.fullUrl, found);
  }
  for (const found of all) {
    const follow = ({ reference = '' }: Reference): Found | [] =>
      found.contained.get(reference) ??
      byAddress.get(reference) ??
      byAddress.get(typeAndId(reference)) ??
      [];
    found.specimens = found.resource.specimen.flatMap(follow).map(({ resource }) => resource);
    // A result can be listed by both its panel and its report. The panel says more about it.
    const isPanel = found.resource.resourceType === 'Observation';
    for (const member of membersOf(found.resource).flatMap(follow)) {
      if (isPanel || !member.parent) member.parent = found;
    }
  }
  return all;
}

/** The resource, then each panel or report above it. */
export function lineageOf(linked: LinkedResource): LinkedResource[] {
  const lineage = [linked];
  for (let above = linked.parent; above && lineage.length < MAX_DEPTH; above = above.parent) {
    lineage.push(above);
  }
  return lineage;
}
