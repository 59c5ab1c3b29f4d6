import type { ai as english } from '../en/ai';
import type { Translation } from '../types';

export const ai: Translation<typeof english> = {};
