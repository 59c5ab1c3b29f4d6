import type { onboarding as english } from '../en/onboarding';
import type { TranslationWithoutSingulars } from '../types';

export const onboarding: TranslationWithoutSingulars<typeof english> = {};
