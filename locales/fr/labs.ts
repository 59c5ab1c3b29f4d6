import type { labs as english } from '../en/labs';
import type { Translation } from '../types';

export const labs: Translation<typeof english> = {};
