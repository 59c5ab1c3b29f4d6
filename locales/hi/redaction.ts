import type { redaction as english } from '../en/redaction';
import type { Translation } from '../types';

export const redaction: Translation<typeof english> = {};
