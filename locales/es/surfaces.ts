import type { surfaces as english } from '../en/surfaces';
import type { Translation } from '../types';

export const surfaces: Translation<typeof english> = {
  stages: {
    redacting: 'Ocultando datos',
    sending: 'Enviando',
    writing: 'Escribiendo',
    done: 'Listo',
  },
};
