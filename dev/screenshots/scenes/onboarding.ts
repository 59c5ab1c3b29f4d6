import type { Phone, Scene } from '../scene';

const scenario = { data: 'firstRun', ai: 'noKey' } as const;

const toDisclaimer = ({ tap, t }: Phone): Promise<void> => tap(t('common.continue'));

async function toHealth(phone: Phone): Promise<void> {
  await toDisclaimer(phone);
  await phone.tap(phone.t('onboarding.disclaimer.accept'));
}

async function toAi(phone: Phone): Promise<void> {
  await toHealth(phone);
  await phone.tap(phone.t('common.continue'));
}

export const scenes: Scene[] = [
  { name: 'onboarding-1-language', scenario },
  { name: 'onboarding-2-disclaimer', scenario, steps: toDisclaimer },
  { name: 'onboarding-3-health', scenario, steps: toHealth },
  { name: 'onboarding-4-ai', scenario, steps: toAi },
];
