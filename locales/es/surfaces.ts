import type { surfaces as english } from '../en/surfaces';
import type { Translation } from '../types';

export const surfaces: Translation<typeof english> = {
  stages: {
    redacting: 'Ocultando datos',
    sending: 'Enviando',
    writing: 'Escribiendo',
    done: 'Listo',
  },
  openApp: 'Abre Nadilo',
  shortLines: {
    building: 'Línea base en curso',
    waiting: 'Esperando lecturas',
    stale: 'Abre para actualizar',
  },
  stale: {
    caption: 'Último resumen: {{date}}',
    headline: 'Abre Nadilo en tu teléfono para ver el resumen de hoy',
  },
  onDevice: {
    title: 'IA en el dispositivo',
    summary: {
      on: 'Escribe resúmenes breves en este teléfono',
      off: 'Desactivada',
      unavailable: 'No disponible',
    },
    switch: 'Escribir resúmenes breves en este teléfono',
    availability: {
      available:
        'Apple Intelligence añade unas palabras a tu resumen. No necesita clave ni conexión, y nada sale del teléfono.',
      unsupportedDevice:
        'Este teléfono no tiene un modelo que Nadilo pueda usar. Hace falta un iPhone con Apple Intelligence y iOS 26 o posterior.',
      switchedOff:
        'Apple Intelligence está desactivado. Actívalo en los Ajustes de tu iPhone y vuelve aquí.',
      downloading: 'Tu iPhone aún está descargando su modelo. Vuelve a mirar dentro de un rato.',
      unsupportedLanguage: 'El modelo de este iPhone aún no sabe escribir en este idioma.',
    },
  },
};
