import { unzipSync, type UnzipFileInfo } from 'fflate';
import { LabFileError, MAX_FILE_BYTES } from '../refusal';

const MAX_ENTRIES = 60_000;
const RECORD_FILE = /\.(?:(?:nd)?json|xml|ccda?|cda|hl7|[ct]sv)$/i;
const HIDDEN_FILE = /(?:^|\/)(?:__MACOSX\/|\.[^/])/;
/** Marks a Word or Excel file, which is a zip too. */
const OFFICE_INDEX = '[Content_Types].xml';
/** Apple Health's other files hold steps and heartbeats, and can run to gigabytes. */
const APPLE_HEALTH_FILE = /(?:^|\/)(?:export_cda\.xml$|clinical-records\/)/;
const APPLE_HEALTH_RECORD = /(?:^|\/)clinical-records\/(?:Observation|DiagnosticReport)/;

export function isZip(bytes: Uint8Array): boolean {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  return signature === 'PK\x03\x04' || signature === 'PK\x05\x06';
}

function unzip(bytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Uint8Array[] {
  try {
    return Object.values(unzipSync(bytes, { filter }));
  } catch (cause) {
    throw cause instanceof LabFileError ? cause : new LabFileError('damaged', { cause });
  }
}

function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzip(bytes, (entry) => {
    if (entries.push(entry) > MAX_ENTRIES) throw new LabFileError('tooLarge');
    return false;
  });
  return entries;
}

/** The files that may be records. Their total size is checked before any is unpacked. */
export function unzipRecords(bytes: Uint8Array): Uint8Array[] {
  const entries = listEntries(bytes);
  if (entries.some(({ name }) => name === OFFICE_INDEX)) throw new LabFileError('unsupported');

  const isAppleHealth = entries.some(({ name }) => APPLE_HEALTH_FILE.test(name));
  const isWanted = ({ name }: UnzipFileInfo): boolean =>
    (isAppleHealth ? APPLE_HEALTH_RECORD : RECORD_FILE).test(name) && !HIDDEN_FILE.test(name);
  const sizes = entries.filter(isWanted).map((entry) => Math.max(entry.size, entry.originalSize));
  if (sizes.reduce((sum, size) => sum + size, 0) > MAX_FILE_BYTES) {
    throw new LabFileError('tooLarge');
  }
  return unzip(bytes, isWanted);
}
