import type { surfaces as english } from '../en/surfaces';
import type { Translation } from '../types';

export const surfaces: Translation<typeof english> = {
  stages: {
    redacting: 'Wird geschwärzt',
    sending: 'Wird gesendet',
    writing: 'Wird geschrieben',
    done: 'Fertig',
  },
};
