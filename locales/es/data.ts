import type { data as english } from '../en/data';
import type { Translation } from '../types';

export const data: Translation<typeof english> = {
  title: 'Tus datos',
  summary: 'Copiar, restaurar, exportar o eliminar',
  recoveryCode: 'Código de recuperación',
  backup: {
    title: 'Hacer una copia',
    line: 'Un archivo cifrado con todos tus registros',
    explanation:
      'La copia de seguridad contiene todos tus registros y documentos, pero no tu clave de IA. Solo se abre con este código, y nadie puede reponerlo si se pierde. Guárdalo fuera de este teléfono.',
    copy: 'Copiar código',
    copied: 'Código copiado',
    codeIsKept: 'He guardado este código',
    create: 'Crear copia',
    didYouSave:
      '¿Guardaste el archivo fuera de este teléfono, por ejemplo en la nube o en otro equipo?',
    saved: 'Sí, está guardado',
    shareAgain: 'Aún no, compartir de nuevo',
    done: 'Copia guardada',
    reminder_one:
      '{{count}} resultado solo está en este teléfono. Una copia lo protege si lo pierdes.',
    reminder_other:
      '{{count, number}} resultados solo están en este teléfono. Una copia los protege si lo pierdes.',
  },
  restore: {
    title: 'Restaurar una copia',
    line: 'De este teléfono o de otro',
    explanation:
      'Los registros de la copia se añaden a los de este teléfono. No se reemplaza nada.',
    choose: 'Elegir el archivo de la copia',
    codeHint: 'Las 24 letras y cifras que se mostraron al crear la copia.',
    start: 'Restaurar',
    done: 'Copia restaurada',
    doneLine:
      'Tus registros y documentos están en este teléfono. La copia no incluye tu clave de IA ni el bloqueo de la app, así que vuelve a configurarlos en un teléfono nuevo.',
    refusals: {
      notABackup: 'No es una copia de Nadilo. Busca un archivo cuyo nombre termine en .nadilo.',
      wrongCode: 'Este código no abre esta copia. Revisa los 24 caracteres. No se cambió nada.',
      damaged:
        'Esta copia está dañada o incompleta. Descárgala de nuevo o elige otra. No se cambió nada.',
      newerFormat:
        'Esta copia se hizo con una versión más reciente de Nadilo. Actualiza la app y reinténtalo. No se cambió nada.',
    },
  },
  export: {
    csv: 'Exportar análisis en CSV',
    csvLine: 'Para una hoja de cálculo. Sin cifrar.',
    fhir: 'Exportar análisis en FHIR',
    fhirLine: 'Para otras apps de salud. Sin cifrar.',
    nothing: 'Aún no hay resultados que exportar.',
  },
  deleteAll: {
    title: 'Eliminar todos los datos',
    question: '¿Eliminar todos los datos?',
    explanation:
      'Se borrarán todos los resúmenes, resultados, documentos, notas, conversaciones, medicamentos y fichas de Nadilo, junto con tu clave de IA, tu código de recuperación y tus ajustes. Se vaciarán los widgets y el reloj, y se revocarán los enlaces activos.\n\nLos datos de salud del teléfono y las copias guardadas en otro lugar no se tocan. Esto no se puede deshacer.',
    confirm: 'Eliminarlo todo',
    unfinished: 'La eliminación no ha terminado',
    unfinishedLine:
      'Puede que aún queden datos en este teléfono. Reinténtalo. Nadilo también continúa por sí solo cada vez que se abre.',
  },
  stillLive_one:
    '{{count}} enlace de ficha sigue activo. Nadilo lo revocará en cuanto pueda conectar con el servicio.',
  stillLive_other:
    '{{count}} enlaces de ficha siguen activos. Nadilo los revocará en cuanto pueda conectar con el servicio.',
  lock: {
    title: 'Bloqueo de la app',
    on: 'Activado',
    off: 'Desactivado',
    switch: 'Bloquear Nadilo',
    line: 'Pide tu cara, tu huella o tu código cada vez que vuelves.',
    noPasscode: 'Primero configura un código en los ajustes del teléfono.',
    locked: 'Nadilo está bloqueado',
    unlock: 'Desbloquear',
    prompt: 'Desbloquear Nadilo',
  },
  unreadable: {
    title: 'No se pudieron abrir tus datos',
    unknown: 'Suele ser algo pasajero. Reinténtalo o reinicia el teléfono.',
    missingKey: 'La clave que los abre no está en el almacenamiento seguro de este teléfono.',
    newer: 'Se guardaron con una versión más reciente de Nadilo. Actualiza la app.',
    outOfSpace: 'Tu teléfono no tiene espacio. Libera espacio y reinténtalo.',
    kept: 'No se ha borrado nada. Al restaurar, estos datos se apartan y se conservan.',
  },
};
