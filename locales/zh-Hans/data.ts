import type { data as english } from '../en/data';
import type { TranslationWithoutSingulars } from '../types';

export const data: TranslationWithoutSingulars<typeof english> = {};
