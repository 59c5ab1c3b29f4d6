import type { data as english } from '../en/data';
import type { Translation } from '../types';

export const data: Translation<typeof english> = {};
