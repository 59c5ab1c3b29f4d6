/** Reads each lab file named as an argument as the app would, and prints a line of JSON for it. */
import { readFileSync } from 'node:fs';
import { flagOf } from '@/domain/labs/flag';
import { LabFileError } from '@/domain/labs/refusal';
import type { LabCandidate } from '@/domain/labs/types';
import { createMemoryFiles } from '@/test/fakes/files';
import { readLabFile, type LabSource } from '@/workflows/documents/readLabFile';
import { computerDocuments } from '../host/documents';

function sourceOf(path: string): LabSource {
  if (/\.(jpe?g|png|webp)$/i.test(path)) return { kind: 'photo', paths: [path] };
  return { kind: /\.pdf$/i.test(path) ? 'pdf' : 'record', path };
}

function describe(candidate: LabCandidate): object {
  const { name, value, textValue, comparator, unit, rangeLow, rangeHigh, doubts } = candidate;
  return {
    name,
    biomarker: candidate.biomarkerId,
    value: value ?? textValue,
    comparator,
    unit,
    rangeLow,
    rangeHigh,
    flag: flagOf(candidate),
    collectedOn: candidate.collectedOn,
    needsReview: doubts.length > 0,
    doubts,
  };
}

async function read(path: string): Promise<object> {
  const services = { cache: createMemoryFiles('cache'), documents: computerDocuments };
  await services.cache.write(path, readFileSync(path));
  try {
    const candidates = await readLabFile(services, sourceOf(path), {
      askPassword: async () => null,
    });
    return candidates ? { results: candidates.map(describe) } : { results: [], error: 'locked' };
  } catch (error) {
    if (error instanceof LabFileError) return { results: [], error: error.reason };
    throw error;
  }
}

async function main(): Promise<void> {
  for (const path of process.argv.slice(2)) console.log(JSON.stringify(await read(path)));
}

void main();
