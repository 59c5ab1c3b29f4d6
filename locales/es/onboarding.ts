import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof english> = {
  step: 'Paso {{step}} de {{total}}',
  language: {
    title: 'Te damos la bienvenida',
    line: 'Nadilo te cuenta tu salud con palabras sencillas y la guarda en tu teléfono. Primero, elige tu idioma.',
  },
  disclaimer: {
    title: 'Antes de empezar',
    line: 'Nadilo te ayuda a observar y a preguntar. No sustituye a tu médico.',
    accept: 'Lo entiendo y acepto',
  },
  health: {
    title: 'Lee tus datos de salud',
    line: 'Tus cifras se calculan en este teléfono y se comparan solo con tu propio historial.',
    note: 'Solo lectura. Nunca se escribe nada en tus datos de salud.',
    steps: {
      name: 'Pasos',
      line: 'Cuánto te moviste',
    },
    sleepMin: {
      name: 'Sueño',
      line: 'Cuánto dormiste',
    },
    restingHr: {
      name: 'Pulso en reposo',
      line: 'Tu ritmo cardíaco en calma',
    },
    hrv: {
      name: 'VFC',
      line: 'Un indicio de tu recuperación',
    },
    glucose: {
      name: 'Glucosa',
      line: 'Solo si la registras',
    },
    cycleDay: {
      name: 'Ciclo',
      line: 'Contexto para el resumen de la mañana',
    },
  },
  ai: {
    title: 'Conecta tu IA',
    line: 'Con una clave de tu propia cuenta de IA, Nadilo puede responder preguntas y explicar resultados. Antes verás qué se envía.',
    skip: 'Omitir por ahora',
    note: 'Los resúmenes, los análisis y las fichas funcionan sin IA.',
  },
};
