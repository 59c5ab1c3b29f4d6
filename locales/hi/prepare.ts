import type { prepare as english } from '../en/prepare';
import type { Translation } from '../types';

export const prepare: Translation<typeof english> = {};
