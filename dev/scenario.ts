import { createListeners } from '@/test/fakes/listeners';

/** What the stand-ins pretend. The first option of each is the default. */
export const SCENARIO_OPTIONS = {
  data: ['sample', 'empty', 'firstRun', 'tenYears'],
  health: ['full', 'tenDays', 'fiveDays', 'denied', 'slow'],
  time: ['now', '08:00', '13:00', '20:00', '01:30'],
  network: ['online', 'offline'],
  ai: [
    'answers',
    'slow',
    'noKey',
    'rejectedKey',
    'quotaSpent',
    'quotaNoReset',
    'rateLimited',
    'unreachable',
    'refused',
    'malformed',
    'real',
  ],
  photos: ['allowed', 'denied'],
  links: ['up', 'down'],
} as const;

export type Scenario = {
  [Name in keyof typeof SCENARIO_OPTIONS]: (typeof SCENARIO_OPTIONS)[Name][number];
};

/** In a browser the address can choose, as in `?health=fiveDays&language=de`. */
export const launchParameters = Object.fromEntries(
  new URLSearchParams(globalThis.location?.search),
);

const listeners = createListeners();
let current = Object.fromEntries(
  Object.entries(SCENARIO_OPTIONS).map(([name, options]) => [
    name,
    launchParameters[name] ?? options[0],
  ]),
) as Scenario;

export const scenario = {
  get: (): Scenario => current,
  onChange: listeners.add,
  change(changes: Partial<Scenario>): void {
    current = { ...current, ...changes };
    listeners.notify();
  },
};
