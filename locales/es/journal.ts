import type { journal as english } from '../en/journal';
import type { Translation } from '../types';

export const journal: Translation<typeof english> = {};
