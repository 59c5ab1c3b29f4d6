import type { ask as english } from '../en/ask';
import type { Translation } from '../types';

export const ask: Translation<typeof english> = {};
