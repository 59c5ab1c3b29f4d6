import type { reads as english } from '../en/reads';
import type { Translation } from '../types';

export const reads: Translation<typeof english> = {};
