import fc from 'fast-check';
import { SCHEMA_VERSION } from '@/db/backup';
import { HEADER_BYTES } from '@/domain/backup/header';
import { BackupError } from '@/domain/backup/refusal';
import { backUp, cutShort, inNewerFormat, OTHER_CODE, restore } from '@/test/backups';
import { pdfOf } from '@/test/documents/pdfOf';
import { everythingStored } from '@/test/storage';
import { createPhoneWithRecords } from '@/test/usedPhone';
import { startArchive } from './archive';

const SEEDED = { seed: 8, numRuns: 300 };
const UNREADABLE = /^(damaged|notABackup)$/;

let backup;
let services;
let before;

beforeEach(async () => {
  backup = await backUp(await createPhoneWithRecords());
  services = await createPhoneWithRecords();
  before = await everythingStored(services);
});

/** Why a restore was refused. It also checks that nothing changed. */
async function refusalOf(changes) {
  const error = await restore(services, { ...backup, ...changes }).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(BackupError);
  expect(await everythingStored(services)).toEqual(before);
  return error.reason;
}

async function archiveOf(...entries) {
  const archive = await startArchive(services, 'made.nadilo', backup.code);
  for (const entry of [...entries, { type: 'end' }]) await archive.addEntry(entry);
  return { bytes: await services.cache.read('made.nadilo') };
}

function framesOf(bytes) {
  const frames = [];
  let rest = Buffer.from(bytes.subarray(HEADER_BYTES));
  while (rest.length > 0) {
    const length = 4 + rest.readUInt32BE();
    frames.push(rest.subarray(0, length));
    rest = rest.subarray(length);
  }
  return frames;
}

test('a wrong code is refused as one', async () => {
  expect(await refusalOf({ code: OTHER_CODE })).toBe('wrongCode');
});

test('a file that lacks its last byte is damaged', async () => {
  expect(await refusalOf(cutShort(backup))).toBe('damaged');
});

test('a newer format is refused as one', async () => {
  expect(await refusalOf(inNewerFormat(backup))).toBe('newerFormat');
});

test('records of a newer database are a newer format', async () => {
  const start = { type: 'start', schemaVersion: SCHEMA_VERSION + 1 };
  expect(await refusalOf(await archiveOf(start))).toBe('newerFormat');
});

test.each([
  ['a PDF', pdfOf(['Glucose'])],
  ['an empty file', new Uint8Array()],
])('%s is not a backup', async (_kind, bytes) => {
  expect(await refusalOf({ bytes })).toBe('notABackup');
});

test.each(['nadilo.db', 'sources/../nadilo.db', 'sources/id/..'])(
  'a backup may not write to %s',
  async (path) => {
    expect(await refusalOf(await archiveOf({ type: 'file', path, pieces: 0 }))).toBe('damaged');
  },
);

test('a backup may not queue requests to the AI', async () => {
  const queued = { type: 'rows', table: 'aiQueue', rows: [] };
  expect(await refusalOf(await archiveOf(queued))).toBe('damaged');
});

test('a backup that lacks any one frame is damaged', async () => {
  const header = backup.bytes.subarray(0, HEADER_BYTES);
  const frames = framesOf(backup.bytes);
  for (const dropped of frames) {
    const bytes = Buffer.concat([header, ...frames.filter((frame) => frame !== dropped)]);
    expect(await refusalOf({ bytes })).toBe('damaged');
  }
});

test('a backup that is cut anywhere is refused', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(backup.bytes.length - 1), async (length) => {
      expect(await refusalOf({ bytes: backup.bytes.slice(0, length) })).toMatch(UNREADABLE);
    }),
    SEEDED,
  );
});

test('a changed byte is never taken for a wrong code or a newer format', async () => {
  const places = fc.oneof(fc.nat(HEADER_BYTES), fc.nat(backup.bytes.length - 1));
  await fc.assert(
    fc.asyncProperty(places, fc.integer({ min: 1, max: 255 }), async (place, flipped) => {
      const bytes = backup.bytes.with(place, backup.bytes[place] ^ flipped);
      expect(await refusalOf({ bytes })).toMatch(UNREADABLE);
    }),
    SEEDED,
  );
});

test('a backup with noise spliced into it is refused', async () => {
  const noises = fc.uint8Array({ minLength: 1, maxLength: 200 });
  await fc.assert(
    fc.asyncProperty(fc.nat(backup.bytes.length - 16), noises, async (place, noise) => {
      const parts = [backup.bytes.subarray(0, place), noise, backup.bytes.subarray(place)];
      expect(await refusalOf({ bytes: Buffer.concat(parts) })).toMatch(UNREADABLE);
    }),
    SEEDED,
  );
});
