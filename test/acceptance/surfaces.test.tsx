import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveSettings } from '@/db/settings';
import { meanwhile, openApp, openTab, press } from '@/test/app';
import { usually } from '@/test/fakes/health';
import { createFakeServices, createOnboardedServices } from '@/test/fakes/services';
import { loadSettings } from '@/workflows/settings';
import { timestamp } from '@/workflows/time';

const heading = (name: string) => screen.findByRole('heading', { name });

describe('the widgets', () => {
  async function openWithLowHrv() {
    const services = await createOnboardedServices();
    services.health.record('hrv', [...usually(50, 5), 40]);
    await openApp(services);
    await screen.findByText('Your HRV is well below your usual range');
    return services;
  }

  const expectToShow = (services, face) =>
    waitFor(() => expect(services.surfaces[0].shown().fresh).toMatchObject(face));

  it('show the read that Today shows', async () => {
    const services = await openWithLowHrv();
    await expectToShow(services, { headline: 'Your HRV is well below your usual range' });
  });

  it('follow a change of language', async () => {
    const services = await openWithLowHrv();
    await meanwhile(() => saveSettings(services.db, { language: 'fr' }));
    await expectToShow(services, { headline: expect.stringContaining('VFC') });
  });

  it('move on to the next read when the user comes back', async () => {
    const services = await openWithLowHrv();
    services.clock.set('2027-01-07T18:00:00Z');
    await meanwhile(() => services.device.setPresence('active'));
    await expectToShow(services, { caption: expect.stringContaining('Evening recap') });
  });

  it('can fail, along with the Live Activity, without breaking Today', async () => {
    const services = await createOnboardedServices();
    const fail = () => Promise.reject(new Error('Unavailable'));
    services.surfaces[0].show = fail;
    services.jobActivity.dismissAll = fail;
    await openApp(services);
    expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
  });
});

it('an activity left by the last run is cleared at launch', async () => {
  const services = await createOnboardedServices();
  await services.jobActivity.show({ title: 'Nadilo', stage: 'Writing', progress: 0.75 });
  await openApp(services);
  expect(services.jobActivity.jobs[0].state).toBe('dismissed');
});

describe('a link', () => {
  it('starts the app on Visit Prep, and sends nothing', async () => {
    const services = await createOnboardedServices();
    services.incomingLinks.open('nadilo://visit-prep');
    await openApp(services);
    expect(await heading('Visit Prep')).toBeOnTheScreen();
    expect(services.ai.requests).toEqual([]);
  });

  it('goes back to Today each time that it is opened', async () => {
    const services = await createOnboardedServices();
    await openApp(services);
    for (const tab of ['Labs', 'Journal']) {
      await openTab(tab);
      await meanwhile(() => services.incomingLinks.open('nadilo://today'));
      expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    }
  });

  it('closes the screens that cover Today', async () => {
    const services = await createOnboardedServices();
    await openApp(services);
    await press('Settings');
    await meanwhile(() => services.incomingLinks.open('nadilo://today'));
    expect(
      screen.queryByRole('heading', { name: 'Settings', includeHiddenElements: true }),
    ).toBeNull();
  });

  it('waits for onboarding', async () => {
    const services = createFakeServices();
    services.incomingLinks.open('nadilo://visit-prep');
    await openApp(services);
    expect(await heading('Welcome to Nadilo')).toBeOnTheScreen();

    const now = timestamp(services);
    await meanwhile(() =>
      saveSettings(services.db, { disclaimerAcceptedAt: now, onboardedAt: now }),
    );
    expect(await heading('Visit Prep')).toBeOnTheScreen();
  });

  it('opens the privacy page even before onboarding', async () => {
    const services = createFakeServices();
    services.incomingLinks.open('nadilo://privacy');
    await openApp(services);
    expect(await heading('Privacy')).toBeOnTheScreen();
  });

  it('is followed only once', async () => {
    const services = await createOnboardedServices();
    services.incomingLinks.open('nadilo://privacy');
    await openApp(services);
    await press('Back');
    expect(await heading('Good morning')).toBeOnTheScreen();
  });

  it('to nowhere leaves the app on Today', async () => {
    const services = await createOnboardedServices();
    services.incomingLinks.open('nadilo://settings');
    await openApp(services);
    expect(await heading('Good morning')).toBeOnTheScreen();
  });
});

describe('the on-device switch', () => {
  const theSwitch = () => screen.getByRole('switch', { name: 'Write short reads on this phone' });

  async function openSection(availability, settings = {}) {
    const services = await createOnboardedServices(settings);
    services.onDeviceModel.setAvailability(availability);
    await openApp(services);
    await press('Settings');
    await press(/^On-device AI/);
    return services;
  }

  it('turns short reads on where the phone has a model', async () => {
    const services = await openSection('available');
    await meanwhile(() => fireEvent(theSwitch(), 'valueChange', true));
    expect((await loadSettings(services)).onDeviceShort).toBe(true);
  });

  it.each([
    ['unsupportedDevice', /has no model/],
    ['switchedOff', /Apple Intelligence is off/],
    ['downloading', /still downloading/],
    ['unsupportedLanguage', /can’t write in this language/],
  ])('is off and says why: %s', async (availability, reason) => {
    await openSection(availability, { onDeviceShort: true });
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(theSwitch()).not.toBeChecked();
  });

  it('comes on when the user returns from switching the model on', async () => {
    const services = await openSection('switchedOff', { onDeviceShort: true });
    services.onDeviceModel.setAvailability('available');
    await meanwhile(() => services.device.setPresence('active'));
    expect(await screen.findByText('Writes short reads on this phone')).toBeOnTheScreen();
  });
});
