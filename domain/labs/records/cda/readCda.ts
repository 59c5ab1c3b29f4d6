import { LabFileError } from '@/domain/labs/refusal';
import type { PrintedRow } from '@/domain/labs/types';
import { labelsOf, referenceCells, valueCells, wordsIn, type Narrative } from './values';
import { dateCells, specimenCell } from '../fields';
import { child, childrenNamed, elementsById, parseXml, type XmlElement } from './xml';

const LOINC_OID = '2.16.840.1.113883.6.1';
const RESULTS_SECTION_CODES = ['30954-2', '26436-6', '11502-2'];
const VITAL_SIGNS_SECTION_CODE = '8716-3';
/** The results section and the result observation of C-CDA, of CCD 1.0 and of IHE's lab report. */
const RESULT_TEMPLATES = [
  '2.16.840.1.113883.10.20.22.2.3',
  '2.16.840.1.113883.10.20.22.2.3.1',
  '2.16.840.1.113883.10.20.22.4.2',
  '2.16.840.1.113883.10.20.1.14',
  '2.16.840.1.113883.10.20.1.31',
  '1.3.6.1.4.1.19376.1.3.3.2.1',
  '1.3.6.1.4.1.19376.1.3.1.6',
];
const WITHDRAWN_STATUSES = ['nullified', 'obsolete', 'aborted', 'cancelled'];
/** The elements that pass their date, status and specimen down to an observation. */
const GROUPS = ['organizer', 'act'];

/** Where an observation stands. */
interface Context {
  narrative: Narrative;
  writtenAt?: string;
  isResult: boolean;
  /** From its groups, the nearest first. */
  times: (string | undefined)[];
  specimenClues: string[];
}

const codeOf = (element: XmlElement, name: string): string =>
  child(element, name)?.attributes.code ?? '';

function timeOf(element: XmlElement | undefined): string | undefined {
  const time = child(element, 'effectiveTime');
  const parts = [time, ...(time?.children ?? [])];
  return parts.map((part) => part?.attributes.value).find(Boolean);
}

function marksResults(element: XmlElement): boolean {
  if (element.name === 'section' && RESULTS_SECTION_CODES.includes(codeOf(element, 'code'))) {
    return true;
  }
  const templates = childrenNamed(element, 'templateId');
  return templates.some(({ attributes }) => RESULT_TEMPLATES.includes(attributes.root ?? ''));
}

/** Vital signs, goals, orders, and whatever was withdrawn or did not happen. */
function isLeftOut(element: XmlElement): boolean {
  const { moodCode = 'EVN', negationInd } = element.attributes;
  return (
    moodCode !== 'EVN' ||
    negationInd === 'true' ||
    codeOf(element, 'code') === VITAL_SIGNS_SECTION_CODE ||
    WITHDRAWN_STATUSES.includes(codeOf(element, 'statusCode'))
  );
}

function enter(element: XmlElement, outer: Context): Context {
  const specimen = child(element, 'specimen', 'specimenRole', 'specimenPlayingEntity', 'code');
  const clues = [specimen, child(element, 'code')].flatMap((code) =>
    labelsOf(code, outer.narrative),
  );
  const collection = element.children.map((part) => child(part, 'procedure')).find(Boolean);
  return {
    ...outer,
    times: [timeOf(element), timeOf(collection), ...outer.times],
    specimenClues: [...clues, ...outer.specimenClues],
  };
}

function readObservation(observation: XmlElement, context: Context): PrintedRow {
  const { narrative, times, writtenAt, specimenClues } = context;
  const code = child(observation, 'code');
  const codings = [code, ...childrenNamed(code, 'translation')].map((coding) => coding?.attributes);
  const name = labelsOf(code, narrative)[0] ?? wordsIn(child(observation, 'text'), narrative);
  return {
    name: name || codeOf(observation, 'code'),
    loinc: codings.find((coding) => coding?.codeSystem === LOINC_OID)?.code,
    section: specimenCell(specimenClues),
    ...valueCells(child(observation, 'value'), narrative),
    ...referenceCells(observation, narrative),
    ...dateCells(times, [writtenAt]),
  };
}

function readElement(element: XmlElement, outer: Context): PrintedRow[] {
  if (element.children.length === 0 || element.name === 'text' || isLeftOut(element)) return [];
  const isResult = outer.isResult || marksResults(element);
  if (element.name !== 'observation') {
    const context = {
      ...(GROUPS.includes(element.name) ? enter(element, outer) : outer),
      isResult,
    };
    return element.children.flatMap((inner) => readElement(inner, context));
  }
  // Observations inside a result are remarks on it, unless they are marked as results themselves.
  const context = { ...enter(element, outer), isResult: false };
  const nested = childrenNamed(element, 'entryRelationship').flatMap((inner) =>
    readElement(inner, context),
  );
  return isResult ? [readObservation(element, context), ...nested] : nested;
}

/** Reads the results of a C-CDA document, or of a section or entry of one. */
export function readCda(text: string): PrintedRow[] {
  if (!/<(?:\w+:)?(?:ClinicalDocument|observation)\b/.test(text))
    throw new LabFileError('unsupported');
  const document = parseXml(text);
  return readElement(document, {
    narrative: elementsById(document),
    writtenAt: timeOf(child(document, 'ClinicalDocument')),
    isResult: false,
    times: [],
    specimenClues: [],
  });
}
