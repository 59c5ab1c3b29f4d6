import type { labs as english } from '../en/labs';
import type { TranslationWithoutSingulars } from '../types';

export const labs: TranslationWithoutSingulars<typeof english> = {};
