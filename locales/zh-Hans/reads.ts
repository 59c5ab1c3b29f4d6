import type { reads as english } from '../en/reads';
import type { TranslationWithoutSingulars } from '../types';

export const reads: TranslationWithoutSingulars<typeof english> = {};
