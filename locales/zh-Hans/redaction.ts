import type { redaction as english } from '../en/redaction';
import type { TranslationWithoutSingulars } from '../types';

export const redaction: TranslationWithoutSingulars<typeof english> = {};
