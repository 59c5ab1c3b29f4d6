import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  language: 'Idioma',
  appearance: {
    title: 'Apariencia',
    theme: 'Tema',
    accent: 'Color de acento',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
    teal: 'Turquesa',
    blue: 'Azul',
    green: 'Verde',
    violet: 'Violeta',
    rose: 'Rosa',
  },
  glucose: {
    title: 'Unidad de glucosa',
    label: 'Mostrar la glucosa diaria en',
    hint: 'Los análisis conservan la unidad que indicó el laboratorio.',
  },
  readTimes: {
    title: 'Horas de los resúmenes',
    morning: 'Inicio del resumen de la mañana',
    midday: 'Inicio del resumen del mediodía',
    evening: 'Inicio del resumen de la noche',
    outOfOrder: 'La mañana debe ir antes del mediodía, y el mediodía antes de la noche.',
    save: 'Guardar horas',
  },
  about: 'Acerca de',
  version: 'Nadilo {{version}}',
  disclaimer: {
    title: 'Aviso importante',
    information: {
      title: 'Solo información general',
      text: 'Nadilo no es un producto sanitario. No diagnostica, no trata ni receta.',
    },
    mistakes: {
      title: 'Puede equivocarse',
      text: 'Los sensores, los valores importados y los textos de la IA pueden tener errores. Habla con un médico antes de cambiar un tratamiento.',
    },
    emergencies: {
      title: 'No sirve para emergencias',
      text: 'Si crees que necesitas ayuda urgente, llama ya al número de emergencias local.',
    },
  },
  privacy: {
    title: 'Privacidad',
    phone: {
      title: 'En este teléfono',
      text: 'Tus mediciones, análisis, notas y conversaciones se guardan en una base de datos cifrada en este teléfono. Los documentos quedan en la carpeta privada de la app. Nada de ello entra en la copia en la nube del teléfono. No hay cuenta, publicidad ni analítica.',
    },
    health: {
      title: 'Tus datos de salud',
      text: 'Con tu permiso, Nadilo lee pasos, sueño, pulso en reposo, VFC, glucosa y ciclo para escribir tus resúmenes diarios. Nunca escribe en tus datos de salud ni vende lo que lee. Puedes retirar el acceso en los ajustes del teléfono.',
    },
    ai: {
      title: 'Cuando usas la IA',
      text: 'Cada solicitud va directa de este teléfono al proveedor que elegiste, según sus condiciones. Contiene síntesis como «sueño por debajo de su rango habitual» y el texto que revisaste. Nunca se envían los valores guardados, los archivos, el texto de tus notas ni tu ciclo. En Ajustes aparece cada solicitud.',
    },
    links: {
      title: 'Cuando compartes un enlace',
      text: 'La ficha se cifra en este teléfono antes de subirse. Su clave solo está en el enlace, así que nuestro servidor no puede leerla, aunque ve tu dirección IP. Quien tenga el enlace puede leerla durante 7 días o hasta que lo revoques.',
    },
    deleting: {
      title: 'Cuando eliminas algo',
      text: 'Al eliminar un registro también se elimina lo que se creó a partir de él y se revocan sus enlaces. «Eliminar todos los datos», en Ajustes, lo borra todo. No es posible retirar una copia que tú u otra persona haya guardado en otro lugar.',
    },
  },
  licences: {
    title: 'Licencias',
    subtitle: 'Los proyectos abiertos en que se basa Nadilo',
  },
};
