import type { handout as english } from '../en/handout';
import type { TranslationWithoutSingulars } from '../types';

export const handout: TranslationWithoutSingulars<typeof english> = {};
