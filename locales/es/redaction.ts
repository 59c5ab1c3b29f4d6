import type { redaction as english } from '../en/redaction';
import type { Translation } from '../types';

export const redaction: Translation<typeof english> = {
  title: 'Revisa antes de enviar',
  youWrote: 'Tu texto',
  willBeSent: 'Se enviará',
  willBeSentFor: 'Se enviará: {{label}}',
  summaries: 'Síntesis adjuntas',
  summariesHint: 'Toca una para quitarla.',
  warning:
    'La ocultación automática puede fallar. Léelo y toca cualquier palabra para ocultarla o recuperarla.',
  goesTo: 'Se envía a {{provider}} con tu propia cuenta.',
  checking: 'Buscando datos personales',
  hidMore: 'Tu cambio tenía datos personales, que ya están ocultos. Revísalo una vez más.',
  tooLong: 'Es demasiado largo para revisarlo. Envía hasta {{limit}} caracteres cada vez.',
  send: 'Enviar',
  sendWhenOnline: 'Enviar cuando haya conexión',
  hide: 'Ocultar {{words}}',
  restore: 'Recuperar {{words}}',
  part: 'Parte {{part}} de {{total}}',
  previousPart: 'Parte anterior',
  nextPart: 'Parte siguiente',
  placeholder: {
    name: 'NOMBRE',
    date: 'FECHA',
    birthDate: 'FECHA DE NACIMIENTO',
    email: 'CORREO',
    link: 'ENLACE',
    phone: 'TELÉFONO',
    id: 'ID',
    address: 'DIRECCIÓN',
    place: 'LUGAR',
    word: 'OCULTO',
  },
  offset: {
    days: {
      now: 'hoy',
      past_one: 'hace {{count}} día',
      past_other: 'hace {{count}} días',
      ahead_one: 'dentro de {{count}} día',
      ahead_other: 'dentro de {{count}} días',
    },
    months: {
      now: 'este mes',
      past_one: 'hace {{count}} mes',
      past_other: 'hace {{count}} meses',
      ahead_one: 'dentro de {{count}} mes',
      ahead_other: 'dentro de {{count}} meses',
    },
  },
  words: {
    title: 'Ocultar siempre estas palabras',
    none: 'Aún no hay ninguna',
    count_one: '{{count}} palabra',
    count_other: '{{count}} palabras',
    explanation:
      'Añade tu nombre, tu ciudad o tu empresa y se ocultarán en cada texto antes de enviarlo a la IA. La lista se queda en este teléfono.',
    field: 'Palabra o frase',
    hint: 'Separa varias con comas.',
    tooMany: 'La lista admite hasta {{limit}} palabras. Quita alguna antes.',
    remove: 'Quitar {{word}}',
  },
};
