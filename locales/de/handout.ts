import type { handout as english } from '../en/handout';
import type { Translation } from '../types';

export const handout: Translation<typeof english> = {};
