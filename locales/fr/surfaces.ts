import type { surfaces as english } from '../en/surfaces';
import type { Translation } from '../types';

export const surfaces: Translation<typeof english> = {
  stages: { redacting: 'Anonymisation', sending: 'Envoi', writing: 'Rédaction', done: 'Terminé' },
};
