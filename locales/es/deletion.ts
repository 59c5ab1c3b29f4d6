import type { deletion as english } from '../en/deletion';
import type { Translation } from '../types';

export const deletion: Translation<typeof english> = {
  titles: {
    labResult: '¿Eliminar este resultado?',
    sourceDocument: '¿Eliminar esta importación?',
    note: '¿Eliminar esta nota?',
    medication: '¿Eliminar este medicamento?',
    conversation: '¿Eliminar esta conversación?',
    prepDoc: '¿Eliminar este resultado guardado?',
    handout: '¿Eliminar esta ficha?',
  },
  alsoGoes: 'También se eliminará:',
  also: {
    labResults_one: '{{count}} resultado',
    labResults_other: '{{count}} resultados',
    documents: 'El documento original, que no tiene más resultados',
    prepDocs_one: '{{count}} resultado guardado en Preparar',
    prepDocs_other: '{{count}} resultados guardados en Preparar',
    handouts_one: '{{count}} ficha',
    handouts_other: '{{count}} fichas',
    links_one: '{{count}} enlace, que se revocará',
    links_other: '{{count}} enlaces, que se revocarán',
    sent_one: '{{count}} entrada del registro de envíos',
    sent_other: '{{count}} entradas del registro de envíos',
    queued_one: '{{count}} solicitud pendiente de envío',
    queued_other: '{{count}} solicitudes pendientes de envío',
  },
  final: 'Esto no se puede deshacer.',
  stillLive_one:
    'Eliminado. {{count}} enlace sigue activo y se revocará en cuanto haya conexión con el servicio.',
  stillLive_other:
    'Eliminado. {{count}} enlaces siguen activos y se revocarán en cuanto haya conexión con el servicio.',
};
