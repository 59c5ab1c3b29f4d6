import type { today as english } from '../en/today';
import type { TranslationWithoutSingulars } from '../types';

export const today: TranslationWithoutSingulars<typeof english> = {};
