import type { documents as english } from '../en/documents';
import type { TranslationWithoutSingulars } from '../types';

export const documents: TranslationWithoutSingulars<typeof english> = {};
