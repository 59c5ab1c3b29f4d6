import type { ask as english } from '../en/ask';
import type { TranslationWithoutSingulars } from '../types';

export const ask: TranslationWithoutSingulars<typeof english> = {};
