import type { prepare as english } from '../en/prepare';
import type { Translation } from '../types';

export const prepare: Translation<typeof english> = {
  subtitle: 'Para tu próxima consulta',
  kinds: {
    visit: 'Preparar la consulta',
    medication: 'Revisar la medicación',
    document: 'Resumir un documento',
  },
  lines: {
    visit: 'Un resumen y preguntas a partir de tus notas y análisis',
    medication: 'Tu lista, explicada con palabras sencillas',
    document: 'Una carta o un informe, fácil de entender',
  },
  saved: 'Resultados guardados',
  empty: {
    title: 'Aún no has preparado nada',
    line: 'Lo que prepares se guarda aquí y puede convertirse en una ficha de una página para tu médico.',
    action: 'Preparar una consulta',
  },
  result: {
    summary: 'Resumen',
    questions: 'Preguntas para tu médico',
    noQuestions: 'Aún no hay preguntas. Toca Editar para añadir las tuyas.',
    questionsHint: 'Una pregunta por línea.',
    byPhone: 'Redactado en este teléfono',
    visitOn: 'Consulta del {{date}}',
    subject: 'Asunto',
    labs: 'Resultados de análisis',
    handout: 'Crear una ficha',
  },
};
