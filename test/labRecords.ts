import { strToU8 } from 'fflate';
import { readRecord } from '@/domain/labs/records/readRecord';
import { LabFileError } from '@/domain/labs/refusal';

export const read = (file: string | Uint8Array) =>
  readRecord(typeof file === 'string' ? strToU8(file) : file);

export const namesIn = (file: string | Uint8Array) => read(file).map(({ name }) => name);

/** Null when the file is read. Any error but a refusal is thrown on. */
export function refusalOf(file: string | Uint8Array) {
  try {
    read(file);
    return null;
  } catch (error) {
    if (error instanceof LabFileError) return error.reason;
    throw error;
  }
}

export const fhirObservation = (fields: object = {}) => ({
  resourceType: 'Observation',
  status: 'final',
  code: { text: 'Glucose' },
  effectiveDateTime: '2026-03-01',
  valueQuantity: { value: 105, unit: 'mg/dL' },
  referenceRange: [{ low: { value: 70 }, high: { value: 99 } }],
  ...fields,
});

export const fhirBundle = (resources: object[]) =>
  JSON.stringify({ resourceType: 'Bundle', entry: resources.map((resource) => ({ resource })) });

export function cdaObservation({
  code = '<code displayName="Glucose"/>',
  time = '<effectiveTime value="20260301083000-0800"/>',
  value = '<value xsi:type="PQ" value="105" unit="mg/dL"/>',
  ranges = ['<value xsi:type="IVL_PQ"><low value="70"/><high value="99"/></value>'],
  status = 'completed',
} = {}) {
  const references = ranges.map(
    (range) => `<referenceRange><observationRange>${range}</observationRange></referenceRange>`,
  );
  return `<component><observation classCode="OBS" moodCode="EVN">
    ${code}<statusCode code="${status}"/>${time}${value}${references.join('')}
  </observation></component>`;
}

export function cdaDocument(organizer: string, { sectionCode = '30954-2', narrative = '' } = {}) {
  return `<?xml version="1.0"?>
  <ClinicalDocument xmlns="urn:hl7-org:v3" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
    <effectiveTime value="20260420"/>
    <component><structuredBody><component><section>
      <code code="${sectionCode}"/><text>${narrative}</text>
      <entry><organizer classCode="BATTERY" moodCode="EVN">${organizer}</organizer></entry>
    </section></component></structuredBody></component>
  </ClinicalDocument>`;
}

export const HL7_ORDER = 'OBR|1||A-17|^Chemistry|||202603010830';
export const HL7_GLUCOSE = 'OBX|1|NM|2345-7^Glucose^LN||105|mg/dL|70-99|H|||F';

export const hl7Message = (segments: string[]) =>
  ['MSH|^~\\&|LAB||||202603021200||ORU^R01|1|P|2.5.1', ...segments, ''].join('\r');
