import type { surfaces as english } from '../en/surfaces';
import type { TranslationWithoutSingulars } from '../types';

export const surfaces: TranslationWithoutSingulars<typeof english> = {};
