import type { ai as english } from '../en/ai';
import type { TranslationWithoutSingulars } from '../types';

export const ai: TranslationWithoutSingulars<typeof english> = {};
