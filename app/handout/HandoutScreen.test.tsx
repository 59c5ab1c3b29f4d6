import { screen } from '@testing-library/react-native';
import { meanwhile, openApp, openTab, press, reopenApp, type } from '@/test/app';
import { createOnboardedServices } from '@/test/fakes/services';
import { storeLinkedHandout, storeMedication, storePrepDoc } from '@/test/handouts';

const PREVIEW = /^Preview of the page/;
const REVOKED = 'The link was revoked, and no longer opens.';

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

async function openHandout() {
  await openApp(services);
  await openTab('Prepare');
  await press(/Tired in the afternoons/);
  await press('Make a handout');
}

async function addName(name: string) {
  await press('Options');
  await type('Your name (optional)', name);
  await press('Save');
  await screen.findByText('Saved');
}

describe('with no link', () => {
  beforeEach(() => storePrepDoc(services));

  test('saves the PDF under a readable name', async () => {
    await openHandout();
    await press('Save PDF');
    await screen.findByText('PDF saved');
    const [{ pdf }] = services.printer.printed;
    expect(services.printer.saved).toEqual([{ pdf, name: 'Notes-for-my-visit-2027-01-07' }]);
  });

  test('shares the PDF as last changed', async () => {
    await openHandout();
    await addName('Ada Okafor');
    await press('Share');
    const { html, pdf } = services.printer.printed.at(-1);
    const shared = services.sharing.files[0].uri.replace('memory://cache/', '');
    expect(html).toContain('Ada Okafor');
    expect(await services.cache.read(shared)).toEqual(pdf);
  });

  test('gives the page as text, for a screen reader', async () => {
    await storeMedication(services);
    await openHandout();
    await press(PREVIEW);
    expect(screen.getByText('500 mg · twice a day')).toBeOnTheScreen();
  });

  test('offers to try again when printing fails', async () => {
    jest.spyOn(services.printer, 'toPdf').mockRejectedValueOnce(new Error('no web view'));
    await openHandout();
    await press('Try again');
    expect(await screen.findByRole('button', { name: PREVIEW })).toBeOnTheScreen();
  });

  test('says that the service is down, and still offers the PDF', async () => {
    services.links.setDown(true);
    await openHandout();
    await press('Create Link');
    expect(await screen.findByText(/The link service can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save PDF' })).toBeEnabled();
  });

  test('explains why a link can’t be made offline', async () => {
    services.network.setOnline(false);
    await openHandout();
    expect(await screen.findByText(/a link needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create Link' })).toBeDisabled();
  });
});

describe('with a link', () => {
  let linkUrl;
  beforeEach(async () => {
    ({ linkUrl } = await storeLinkedHandout(services));
  });

  async function revokeInVain() {
    await openHandout();
    await press('Revoke');
    await press('Revoke');
    await screen.findByText(/The link is still live/);
  }

  test('says when it expires', async () => {
    await openHandout();
    expect(await screen.findByText(/Expires Jan 14, 2027, 8:00/)).toBeOnTheScreen();
  });

  test('copies it', async () => {
    await openHandout();
    await press('Copy');
    expect(services.device.copied).toEqual([linkUrl]);
  });

  test('warns that it shows an earlier version once the page changes', async () => {
    await openHandout();
    expect(screen.queryByText(/earlier version/)).toBeNull();
    await addName('Ada Okafor');
    expect(await screen.findByText(/earlier version/)).toBeOnTheScreen();
  });

  test('offers a new one after it has expired', async () => {
    services.clock.set('2027-01-15T08:00:00Z');
    await openHandout();
    await screen.findByText(/The link has expired/);
    await press('Create Link');
    expect(await screen.findByText(/Expires Jan 22, 2027/)).toBeOnTheScreen();
  });

  test('finishes an offline revoke on reconnecting', async () => {
    services.network.setOnline(false);
    await revokeInVain();
    await meanwhile(() => services.network.setOnline(true));
    expect(await screen.findByText(REVOKED)).toBeOnTheScreen();
  });

  test('finishes a failed revoke at the next launch', async () => {
    services.links.setDown(true);
    await revokeInVain();
    services.links.setDown(false);
    await reopenApp(services);
    expect(await services.links.open(linkUrl)).toBe('not available');
  });

  test('revokes it when the handout is deleted', async () => {
    await openHandout();
    await press('Delete handout');
    await press('Delete');
    await screen.findByText('Deleted');
    expect(await services.links.open(linkUrl)).toBe('not available');
  });
});
