import { findHandout } from '@/db/handouts';
import { handoutDeletionWrites, listPendingRevocations } from '@/db/revocations';
import { writeAll } from '@/db/writes';
import { linkStateOf } from '@/domain/handout/link';
import { createLink } from '@/workflows/handout/createLink';
import { revokeLink, revokePending } from '@/workflows/handout/revoke';
import { createOnboardedServices } from '../fakes/services';
import { printWith, storeLinkedHandout, storePrepDoc } from '../handouts';

let services, doc, handout;
beforeEach(async () => {
  services = await createOnboardedServices();
});

const stored = () => findHandout(services.db, handout.prepDocId);
const linkState = async () => linkStateOf(await stored(), services.clock.now());
const deleteHandout = () => writeAll(services.db, handoutDeletionWrites(services.db, [handout.id]));

function failOnce(service, method: string) {
  jest.spyOn(service, method).mockImplementationOnce(() => {
    throw new Error(`${method} failed`);
  });
}

async function printFirstVersion() {
  doc = await storePrepDoc(services);
  handout = await printWith(services, doc);
}

describe('printing', () => {
  beforeEach(printFirstVersion);

  test.each([
    ['printer', 'toPdf'],
    ['documents', 'openPdf'],
    ['files', 'write'],
    ['db', 'update'],
  ])('keeps the last version when %s.%s fails', async (service, method) => {
    failOnce(services[service], method);
    await expect(printWith(services, doc, { name: 'Ada' })).rejects.toThrow();
    expect(handout).toMatchObject(await stored());
    expect(await services.files.size(handout.pdfPath)).toBeGreaterThan(0);
  });

  test('still makes the PDF when its preview cannot be drawn', async () => {
    jest.spyOn(services.documents, 'drawPdfPage').mockRejectedValue(new Error('out of memory'));
    const { pdfPath, previewUri } = await printWith(services, doc, { name: 'Ada' });
    expect(previewUri).toBeNull();
    expect(await services.files.size(pdfPath)).toBeGreaterThan(0);
  });

  test('leaves nothing behind when a deletion overtakes it', async () => {
    const { toPdf } = services.printer;
    services.printer.toPdf = (...job) => deleteHandout().then(() => toPdf(...job));
    await printWith(services, doc, { name: 'Ada' });
    expect([await stored(), services.files.contents.size]).toEqual([null, 0]);
  });
});

describe.each([
  ['reading the PDF fails', () => failOnce(services.files, 'read')],
  ['encrypting fails', () => failOnce(services.cipher, 'seal')],
  ['storing the token fails', () => failOnce(services.db, 'update')],
  ['the service is down', () => services.links.setDown(true)],
  [
    'the answer is lost',
    () =>
      services.links.setLine((deliver) => deliver().then(() => Promise.reject(new Error('reset')))),
  ],
  [
    'storing the link fails',
    () =>
      services.links.setLine((deliver) => deliver().finally(() => failOnce(services.db, 'update'))),
  ],
])('creating a link when %s', (_, breakIt) => {
  beforeEach(async () => {
    await printFirstVersion();
    breakIt();
    await expect(createLink(services, doc.id)).rejects.toThrow();
    services.links.setDown(false);
  });

  test('shows no link', async () => {
    expect(await linkState()).toBe('none');
  });

  test('works the next time, and leaves only that upload on the service', async () => {
    await createLink(services, doc.id);
    const pdf = await services.links.open((await stored()).linkUrl);
    expect(pdf).toEqual(await services.files.read(handout.pdfPath));
    expect(await services.links.countHosted()).toBe(1);
  });

  test('leaves nothing on the service once the handout is deleted', async () => {
    await deleteHandout();
    await revokePending(services);
    expect(await services.links.countHosted()).toBe(0);
  });
});

test('a deletion that overtakes a slow upload still holds', async () => {
  await printFirstVersion();
  services.links.setLine(async (deliver, { method }) => {
    if (method === 'PUT') await deleteHandout().then(() => revokePending(services));
    return deliver();
  });
  await expect(createLink(services, doc.id)).rejects.toThrow();
  expect(await services.links.countHosted()).toBe(0);
});

test('an upload that never became a link is not counted as live', async () => {
  await printFirstVersion();
  services.links.setDown(true);
  await expect(createLink(services, doc.id)).rejects.toThrow();
  await deleteHandout();
  expect(await revokePending(services)).toBe(0);
});

describe('with the service down', () => {
  beforeEach(async () => {
    handout = await storeLinkedHandout(services);
    services.links.setDown(true);
  });

  test('a link counts as revoked only once the service is back to confirm it', async () => {
    await revokeLink(services, handout.id);
    expect(await linkState()).toBe('live');
    services.links.setDown(false);
    await revokePending(services);
    expect(await linkState()).toBe('revoked');
  });

  test('deleting keeps only the token and the expiry', async () => {
    await deleteHandout();
    expect(await stored()).toBeNull();
    expect(await listPendingRevocations(services.db)).toEqual([
      { ownerToken: handout.ownerToken, expiresAt: '2027-01-14T08:00:00.000Z' },
    ]);
  });

  test('a link that is revoked and then deleted is counted as live once', async () => {
    await revokeLink(services, handout.id);
    await deleteHandout();
    expect(await revokePending(services)).toBe(1);
  });

  test('a deleted link is forgotten when it has expired anyway', async () => {
    await deleteHandout();
    services.clock.set(handout.linkExpiresAt);
    await revokePending(services);
    expect(await listPendingRevocations(services.db)).toEqual([]);
  });
});

test('a phone whose clock runs ahead still revokes', async () => {
  handout = await storeLinkedHandout(services);
  await deleteHandout();
  await revokePending({ ...services, clock: { now: () => new Date('2030-01-01') } });
  expect(await services.links.open(handout.linkUrl)).toBe('not available');
});
