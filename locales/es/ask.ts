import type { ask as english } from '../en/ask';
import type { Translation } from '../types';

export const ask: Translation<typeof english> = {
  subtitle: 'Tus conversaciones',
  new: 'Nueva',
  newTitle: 'Nueva conversación',
  emptyTitle: 'Pregunta sobre tus datos',
  emptyLine: 'Las respuestas se basan en tu historial. Ves lo que se enviará antes de que salga.',
  draft: 'Borrador',
  field: 'Tu pregunta',
  send: 'Enviar',
  tooLong: 'Es demasiado largo para una pregunta. Redúcelo a {{limit}} caracteres.',
  sentAs: 'Enviado como',
  copy: 'Copiar',
  copied: 'Copiado',
  stopped: 'Detuviste esta respuesta.',
  withdrawn: 'Esto se basaba en un registro que eliminaste, así que no volverá a enviarse.',
  toLatest: 'Ir al último mensaje',
  options: 'Renombrar o eliminar',
  conversation: 'Conversación',
  name: 'Título',
  suggestions: {
    recovery: '¿Qué tal me he recuperado esta semana?',
    sleep: '¿Cómo he dormido últimamente?',
    changes: '¿Qué ha cambiado a largo plazo?',
    labs: '¿Qué resultados debería consultar?',
  },
  about: {
    read: '¿Cómo interpreto mi último resumen?',
    sleepMin: '¿Cómo interpreto mi sueño?',
    hrv: '¿Cómo interpreto mi VFC?',
    restingHr: '¿Cómo interpreto mi pulso en reposo?',
    glucose: '¿Cómo interpreto mi glucosa?',
    steps: '¿Cómo interpreto mis pasos?',
  },
  emergency: {
    medical:
      'Puede ser una emergencia. Llama ahora al número local de emergencias y no esperes una respuesta aquí.',
    selfHarm:
      'No tienes que afrontar esto a solas. Llama ahora a emergencias o a una línea de crisis, o habla con alguien de confianza.',
  },
};
