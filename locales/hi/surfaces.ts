import type { surfaces as english } from '../en/surfaces';
import type { Translation } from '../types';

export const surfaces: Translation<typeof english> = {
  stages: {
    redacting: 'निजी जानकारी हटाई जा रही है',
    sending: 'भेजा जा रहा है',
    writing: 'लिखा जा रहा है',
    done: 'हो गया',
  },
};
