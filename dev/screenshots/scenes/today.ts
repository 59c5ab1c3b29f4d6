import type { Phone, Scene } from '../scene';

const morning = { time: '08:00' } as const;

const openLook = ({ tap, t }: Phone): Promise<void> => tap(t('today.look.title'));

export const scenes: Scene[] = [
  { name: 'today-morning', scenario: morning },
  { name: 'today-offline', scenario: { ...morning, network: 'offline' } },
  { name: 'today-midday', scenario: { time: '13:00' } },
  { name: 'today-evening', scenario: { time: '20:00' } },
  { name: 'today-after-midnight', scenario: { time: '01:30' } },
  { name: 'today-ten-days', scenario: { ...morning, health: 'tenDays' } },
  { name: 'today-building', scenario: { ...morning, health: 'fiveDays' } },
  { name: 'today-denied', scenario: { ...morning, health: 'denied' } },
  {
    name: 'today-slow',
    scenario: { ...morning, health: 'slow' },
    steps: ({ see, t }) => see(t('today.sync.slow')),
  },
  {
    name: 'today-inputs',
    scenario: morning,
    steps: ({ tap, t }) => tap(t('reads.vitalityInRange', { inside: 4, total: 5 })),
  },
  {
    name: 'today-inputs-ten-days',
    scenario: { time: '13:00', health: 'tenDays' },
    steps: ({ tap, t }) => tap(t('reads.vitalityInRange', { inside: 2, total: 3 })),
  },
  { name: 'today-hrv', scenario: morning, steps: ({ tap, t }) => tap(t('reads.signals.hrv')) },
  {
    name: 'today-steps',
    scenario: { time: '13:00' },
    async steps({ tap, t }) {
      await tap(t('reads.signals.steps'));
      await tap(t('today.detail.spans.threeMonths'), 'radio');
    },
  },
  { name: 'today-look', scenario: morning, steps: openLook },
  { name: 'today-look-counting', scenario: { ...morning, health: 'tenDays' }, steps: openLook },
];
