import { screen } from '@testing-library/react-native';
import { meanwhile, openApp, press } from '@/test/app';
import { daysOf } from '@/test/fakes/health';
import { createOnboardedServices } from '@/test/fakes/services';
import { hrv, NOON, sleep, steps } from '@/test/reads';

let services;

beforeEach(async () => {
  services = await createOnboardedServices();
});

async function openWith(...days) {
  services.health.days = days.flat();
  await openApp(services);
  await screen.findByText(days.length > 0 ? 'One big thing' : 'No readings yet');
}

async function comeBackAt(instant: string) {
  services.clock.set(instant);
  await meanwhile(() => services.device.setPresence('active'));
}

describe('without readings', () => {
  it('shows them once a re-check has gained access', async () => {
    services.health.access = 'notAsked';
    await openWith();
    services.health.days = hrv(40);
    await press('Check access again');
    expect(await screen.findByText(/HRV is well below/)).toBeOnTheScreen();
  });

  it('says so when a re-check finds nothing', async () => {
    await openWith();
    await press('Check access again');
    expect(await screen.findByText('Still no readings')).toBeOnTheScreen();
  });

  it('links to the health store’s settings', async () => {
    await openWith();
    await press('Open health settings');
    expect(services.health.settingsOpened).toBe(1);
  });
});

describe('the read', () => {
  it('says when today’s readings are not in', async () => {
    await openWith(hrv(null));
    expect(screen.getByText('Today’s readings aren’t in yet')).toBeOnTheScreen();
  });

  it('says in the morning that steps are yesterday’s', async () => {
    await openWith(steps(9000, 200));
    expect(screen.getByText('Steps are yesterday’s.')).toBeOnTheScreen();
  });

  it('takes in new readings on Refresh', async () => {
    await openWith(hrv(null));
    services.health.days = hrv(62);
    await press('Refresh');
    expect(await screen.findByText(/HRV is well above/)).toBeOnTheScreen();
  });

  it('moves on when the app returns in another window', async () => {
    await openWith(steps(9000, 3100));
    await comeBackAt(NOON);
    expect(await screen.findByText(/3,100 steps so far/)).toBeOnTheScreen();
  });

  it('can still be opened after its window', async () => {
    await openWith(hrv(40));
    await comeBackAt(NOON);
    await press(/^Morning read/);
    expect(await screen.findByText(/One low day is common/)).toBeOnTheScreen();
  });

  it('stays, with a warning, when access is withdrawn', async () => {
    await openWith(hrv(40));
    services.health.access = 'denied';
    await comeBackAt('2027-01-07T08:30Z');
    await screen.findByText(/these readings won’t update/);
    expect(screen.getByText(/HRV is well below/)).toBeOnTheScreen();
  });
});

describe('the cycle line', () => {
  it('is in the morning read', async () => {
    await openWith(hrv(50), daysOf('cycleDay', [14]));
    expect(screen.getByText(/Day 14 of your cycle/)).toBeOnTheScreen();
  });

  it('is not in the midday check', async () => {
    services.clock.set(NOON);
    await openWith(hrv(50), daysOf('cycleDay', [14]));
    expect(screen.queryByText(/cycle/)).toBeNull();
  });
});

describe('the metabolic card', () => {
  it('gives the age of the latest glucose', async () => {
    services.health.latestGlucose = { value: 96, takenAt: '2027-01-07T05:00:00.000Z' };
    await openWith(hrv(50));
    expect(screen.getByText(/3 hours ago/)).toBeOnTheScreen();
  });

  it('is hidden when that is over 14 days old', async () => {
    services.health.latestGlucose = { value: 96, takenAt: '2026-12-24T07:00:00.000Z' };
    await openWith(hrv(50));
    expect(screen.queryByText('Metabolic')).toBeNull();
  });
});

describe('the inputs list', () => {
  it('names the source of HRV', async () => {
    await openWith(hrv(50).map((day) => ({ ...day, source: 'Ring', method: 'rmssd' })));
    await press('1 of 1 in range');
    expect(await screen.findByText('Ring · RMSSD')).toBeOnTheScreen();
  });

  it('says why a signal was left out', async () => {
    await openWith(sleep(420), daysOf('hrv', [50, 51, 52]));
    await press('1 of 1 in range');
    expect(await screen.findByText('Its baseline needs 5 more days')).toBeOnTheScreen();
  });
});

it('charts a signal over its usual band', async () => {
  await openWith(hrv(40));
  await press(/^HRV, 40 ms/);
  expect(await screen.findByTestId('band 45–55')).toBeOnTheScreen();
});

describe('the 90-day look', () => {
  it('counts down until it opens', async () => {
    await openWith(hrv(50));
    await press('90-day look');
    expect(await screen.findByText('80 days to go')).toBeOnTheScreen();
  });

  it('marks a notable change', async () => {
    await openWith(daysOf('restingHr', [...Array(60).fill(63), ...Array(40).fill(58)]));
    await press('90-day look');
    expect(await screen.findByText('Down from 63 bpm')).toBeOnTheScreen();
  });
});
