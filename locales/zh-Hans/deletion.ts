import type { deletion as english } from '../en/deletion';
import type { TranslationWithoutSingulars } from '../types';

export const deletion: TranslationWithoutSingulars<typeof english> = {};
