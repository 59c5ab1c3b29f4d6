import type { common as english } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof english> = {
  appName: 'Nadilo',
  tabs: {
    Labs: 'Análisis',
    Ask: 'Preguntar',
    Today: 'Hoy',
    Journal: 'Diario',
    Prepare: 'Preparar',
  },
  save: 'Guardar',
  saved: 'Guardado',
  cancel: 'Cancelar',
  close: 'Cerrar',
  back: 'Atrás',
  done: 'Listo',
  continue: 'Continuar',
  add: 'Añadir',
  edit: 'Editar',
  delete: 'Eliminar',
  deleted: 'Eliminado',
  share: 'Compartir',
  clear: 'Borrar',
  tryAgain: 'Reintentar',
  openSettings: 'Abrir ajustes del teléfono',
  loading: 'Cargando',
  chooseDate: 'Elige una fecha',
  about: 'Acerca de: {{subject}}',
  aiGenerated: 'Generado por IA',
  notAdvice: 'Información general, no es consejo médico.',
  failed: 'No funcionó, pero no se perdió nada. Inténtalo de nuevo.',
  outOfSpace:
    'Tu teléfono no tiene espacio, así que no se guardó. Libera espacio e inténtalo de nuevo.',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que escribiste aquí no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  broken: {
    title: 'Esta pantalla tuvo un problema',
    line: 'Tus datos guardados están a salvo. Reinténtalo o sigue en otra parte de la app.',
  },
};
