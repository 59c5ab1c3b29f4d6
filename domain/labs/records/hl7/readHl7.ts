import { groupBy } from '@/domain/collections';
import { LabFileError } from '@/domain/labs/refusal';
import type { PrintedRow } from '@/domain/labs/types';
import { isUnit } from '@/domain/labs/units/recognise';
import { dateCells, quantityCells, specimenCell, type ValueCells } from '../fields';
import { components, firstComponent, runsFrom, splitMessages, type Segment } from './segments';

const MSH = { sentAt: 7, type: 9 };
const OBR = { fillerNumber: 3, service: 4, collectedAt: 7, specimen: 15, reportedAt: 22 };
const SPM = { type: 4, collectedAt: 17 };
// prettier-ignore
const OBX = { valueType: 2, code: 3, subId: 4, value: 5, unit: 6, range: 7, status: 11, collectedAt: 14, kind: 29 };

const RESULT_MESSAGES = ['ORU', 'OUL'];
/** Deleted, posted in error, not obtainable, not asked, pending, and a detail of the order. */
const NO_RESULT_STATUSES = ['D', 'W', 'X', 'N', 'I', 'O'];
const QUESTION = 'QST';
/** The codes of HL7's specimen tables that are not words already. */
const SPECIMEN_CODES = new Map([
  ['STL', 'stool'],
  ['SAL', 'saliva'],
  ['FLU', 'fluid'],
]);

/** The segments that an observation belongs under. */
interface Order {
  header?: Segment;
  request?: Segment;
  specimen?: Segment;
}

export function isHl7(text: string): boolean {
  return /^\s*(?:MSH|FHS|BHS)[^\w\s]{4}/.test(text);
}

/** A coded field is a code, its text and its system, then an alternative of each, then more. */
function labelOf([code, text, , otherCode, otherText, , , , original]: string[]): string {
  return original || text || otherText || code || otherCode || '';
}

function loincOf([code, , system, otherCode, , otherSystem]: string[]): string | undefined {
  if (otherSystem === 'LN' && system !== 'LN') return otherCode;
  return !system || system === 'LN' ? code : undefined;
}

function unitOf([code = '', text = '']: string[]): string {
  // Senders forget to escape the caret of "10^9/L", which splits it in two.
  const rejoined = `${code}^${text}`;
  return code.endsWith('10') && isUnit(rejoined) ? rejoined : code || text;
}

function valueCells(observation: Segment): ValueCells {
  const repeats = observation.fields[OBX.value] ?? [];
  const unit = unitOf(components(observation, OBX.unit));
  const joined = (read: (parts: string[]) => string): string => repeats.map(read).join('; ');
  switch (firstComponent(observation, OBX.valueType)) {
    case 'NM':
    case 'SN':
      return quantityCells(
        joined((parts) => parts.join('').replace(/^=/, '')),
        unit,
      );
    case 'NR':
      return { value: joined((parts) => parts.join('-')), unit };
    case 'CE':
    case 'CWE':
    case 'CNE':
      return { value: joined(labelOf), unit };
    case 'ST':
    case 'TX':
    case 'FT':
    case '':
      return { value: joined((parts) => parts.join(' ')), unit };
    default:
      // Attachments, dates, addresses and the like.
      return { value: '' };
  }
}

function readObservation(observation: Segment, { header, request, specimen }: Order): PrintedRow[] {
  if (NO_RESULT_STATUSES.includes(firstComponent(observation, OBX.status))) return [];
  if (firstComponent(observation, OBX.kind) === QUESTION) return [];
  const code = components(observation, OBX.code);
  const collected = [
    firstComponent(observation, OBX.collectedAt),
    firstComponent(request, OBR.collectedAt),
    firstComponent(specimen, SPM.collectedAt),
  ];
  const reported = [firstComponent(request, OBR.reportedAt), firstComponent(header, MSH.sentAt)];
  const specimenClues = [
    ...code,
    ...components(specimen, SPM.type),
    ...components(request, OBR.specimen),
    ...components(request, OBR.service),
  ];
  const row = {
    name: labelOf(code),
    loinc: loincOf(code),
    range: components(observation, OBX.range).join('^'),
    section: specimenCell(specimenClues.map((clue) => SPECIMEN_CODES.get(clue) ?? clue)),
    ...valueCells(observation),
    ...dateCells(collected, reported),
  };
  return [row];
}

/** Each observation's rows, under a key that is the same when a later message sends it again. */
function readMessage(
  segments: Segment[],
  messageIndex: number,
): { key: string; rows: PrintedRow[] }[] {
  const [header] = segments;
  if (!RESULT_MESSAGES.includes(firstComponent(header, MSH.type))) return [];
  return runsFrom(segments, ({ name }) => name === 'MSH' || name === 'OBR').flatMap((run) => {
    const named = (wanted: string): Segment[] => run.filter(({ name }) => name === wanted);
    const order = { header, request: named('OBR')[0], specimen: named('SPM')[0] };
    const orderKey = [
      firstComponent(order.request, OBR.fillerNumber) || `message ${messageIndex}`,
      firstComponent(order.request, OBR.collectedAt),
    ];
    return named('OBX').map((observation) => ({
      key: [
        orderKey,
        components(observation, OBX.code),
        firstComponent(observation, OBX.subId),
      ].join('|'),
      rows: readObservation(observation, order),
    }));
  });
}

/** Nothing marks a message's end, but one that stops inside a result may have lost digits. */
function isCutShort(text: string, last: Segment | undefined): boolean {
  const endsWithLine = /[\r\n]/.test(text.slice(text.trimEnd().length));
  return !endsWithLine && last?.name === 'OBX' && last.fields.length - 1 <= OBX.range;
}

/** Reads HL7 v2 result messages. A later message corrects or withdraws what an earlier one said. */
export function readHl7(text: string): PrintedRow[] {
  const messages = splitMessages(text);
  if (isCutShort(text, messages.at(-1)?.at(-1))) throw new LabFileError('damaged');
  const latest = new Map(
    messages.flatMap((segments, index) => [
      ...groupBy(readMessage(segments, index), ({ key }) => key),
    ]),
  );
  return [...latest.values()].flat().flatMap(({ rows }) => rows);
}
