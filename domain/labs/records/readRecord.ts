import { toCandidates } from '../candidates';
import { LabFileError, MAX_FILE_BYTES, MAX_RESULTS, type RefusalReason } from '../refusal';
import type { LabCandidate, PrintedRow } from '../types';
import { readCda } from './cda/readCda';
import { readCsv } from './csv/readCsv';
import { parseJson } from './fhir/json';
import { readFhir } from './fhir/readFhir';
import { isHl7, readHl7 } from './hl7/readHl7';
import { isZip, unzipRecords } from './zip';

/** What a byte that is not UTF-8 decodes to. */
const LOST_CHARACTER = '\ufffd';
/** An archive also holds indexes, notices and other tables, which are no reason to refuse it. */
const NOT_A_RECORD: RefusalReason[] = ['empty', 'unsupported', 'unrelated'];

const decode = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);
const isJson = (text: string): boolean => /^\s*(?:\{|\[\s*[{[\]])/.test(text);

function readRows(text: string): PrintedRow[] {
  if (!/\S/.test(text)) throw new LabFileError('empty');
  if (isJson(text)) return readFhir(parseJson(text));
  if (/^\s*</.test(text)) return readCda(text);
  if (isHl7(text)) return readHl7(text);
  if (text.includes(LOST_CHARACTER)) throw new LabFileError('notUtf8');
  return readCsv(text);
}

function readRowsIfRecord(text: string): PrintedRow[] {
  try {
    return readRows(text);
  } catch (error) {
    if (error instanceof LabFileError && NOT_A_RECORD.includes(error.reason)) return [];
    throw error;
  }
}

const fingerprint = (found: LabCandidate): string =>
  [
    found.name,
    found.specimen,
    found.collectedOn,
    found.comparator,
    found.value,
    found.textValue,
    found.unit,
  ].join('|');

function readArchive(bytes: Uint8Array): LabCandidate[] {
  const texts = unzipRecords(bytes).map(decode);
  // FHIR files are read together, because a report in one dates the results in others.
  const documents = [
    readFhir(texts.filter(isJson).map(parseJson)),
    ...texts.filter((text) => !isJson(text)).map(readRowsIfRecord),
  ];
  // A portal repeats a result in the summary of every later visit.
  const seen = new Set<string>();
  return documents.flatMap((rows) => {
    const fresh = toCandidates(rows).filter((candidate) => !seen.has(fingerprint(candidate)));
    for (const candidate of fresh) seen.add(fingerprint(candidate));
    return fresh;
  });
}

/**
 * The results in a FHIR, C-CDA, HL7 v2 or CSV file, or in a zip of them. The contents tell which it
 * is. Throws a `LabFileError` when there are none.
 */
export function readRecord(bytes: Uint8Array): LabCandidate[] {
  if (bytes.length > MAX_FILE_BYTES) throw new LabFileError('tooLarge');
  const candidates = isZip(bytes) ? readArchive(bytes) : toCandidates(readRows(decode(bytes)));
  if (candidates.length === 0) throw new LabFileError('unrelated');
  if (candidates.length > MAX_RESULTS) throw new LabFileError('tooManyResults');
  if (candidates.some(({ sourceLine }) => sourceLine.includes(LOST_CHARACTER))) {
    throw new LabFileError('notUtf8');
  }
  return candidates;
}
