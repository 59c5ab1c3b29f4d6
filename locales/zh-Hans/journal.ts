import type { journal as english } from '../en/journal';
import type { TranslationWithoutSingulars } from '../types';

export const journal: TranslationWithoutSingulars<typeof english> = {};
