import type { settings as english } from '../en/settings';
import type { TranslationWithoutSingulars } from '../types';

export const settings: TranslationWithoutSingulars<typeof english> = {};
