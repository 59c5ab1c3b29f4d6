import type { documents as english } from '../en/documents';
import type { Translation } from '../types';

export const documents: Translation<typeof english> = {
  kinds: {
    pdf: 'PDF',
    photo: 'Foto',
    record: 'Archivo',
    typed: 'A mano',
  },
  origins: {
    pdf: {
      title: 'PDF',
      line: 'De tus archivos, también escaneado',
    },
    camera: {
      title: 'Tomar una foto',
      line: 'Con la hoja plana y buena luz',
    },
    library: {
      title: 'Elegir fotos',
      line: 'Una página o varias',
    },
    record: {
      title: 'Archivo de datos',
      line: 'CSV, FHIR, C-CDA o HL7',
    },
    typed: {
      title: 'Escribir un valor',
      line: 'Para un solo resultado',
    },
  },
  readOnPhone: 'Los archivos se leen en este teléfono y nunca se suben.',
  page: 'Página {{page}} de {{pageCount}}',
  photographing: {
    title: 'Tus páginas',
    line: 'Fotografía cada página y luego se leerán todas juntas.',
    add: 'Añadir una página',
    remove: 'Quitar la página {{page}}',
    read_one: 'Leer {{count}} página',
    read_other: 'Leer {{count}} páginas',
  },
  denied: {
    title: 'Sin acceso a fotos',
    line: 'Nadilo no tiene permiso para usar tu cámara o tus fotos. En su lugar, puedes importar un PDF o una imagen desde tus archivos.',
    chooseFile: 'Importar un archivo',
  },
  password: {
    title: 'Este PDF está protegido',
    line: 'La contraseña suele venir en el mensaje con el que llegó. Nadilo no la guarda.',
    label: 'Contraseña',
    wrong: 'Esa contraseña no lo abre.',
    open: 'Desbloquear',
  },
  reading: {
    title: 'Leyendo',
    opening: 'Abriendo el archivo',
  },
  refused: {
    title: 'No se pudo importar',
    chooseAnother: 'Elegir otro',
    reasons: {
      empty: 'Este archivo está vacío o no tiene texto legible.',
      damaged: 'Este archivo está dañado o incompleto. Prueba a descargarlo de nuevo.',
      unsupported:
        'Nadilo no puede leer este tipo de archivo. Lee PDF, fotos, CSV, FHIR, C-CDA y HL7. Si es una hoja de cálculo, guárdala antes como CSV.',
      unrelated:
        'No se encontraron resultados de análisis. Si es una foto, repítela con la hoja entera, plana y enfocada.',
      tooLarge: 'Este archivo supera los {{megabytes}} MB, el máximo que lee Nadilo.',
      tooManyPages: 'Tiene más de {{pages}} páginas. Impórtalo por partes.',
      tooManyResults: 'Este archivo tiene más de {{results}} resultados. Impórtalo por partes.',
      notUtf8:
        'Este archivo no está en UTF-8. Vuelve a guardarlo como UTF-8, o «CSV UTF-8» en una hoja de cálculo.',
      ambiguousColumns:
        'No está claro qué columna tiene los nombres y cuál los valores. Ponles encabezados como Fecha, Prueba, Valor y Unidad.',
    },
  },
  viewer: {
    title: 'Original',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    cut: 'Solo se muestra el principio de este archivo.',
    failed: 'No se pudo abrir este documento. Sus valores no se ven afectados.',
    pageFailed: 'No se pudo mostrar la página {{page}}.',
    notText: 'Este archivo no se puede mostrar aquí. Compártelo para abrirlo en otra app.',
  },
};
