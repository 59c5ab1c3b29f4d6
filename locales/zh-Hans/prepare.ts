import type { prepare as english } from '../en/prepare';
import type { TranslationWithoutSingulars } from '../types';

export const prepare: TranslationWithoutSingulars<typeof english> = {};
