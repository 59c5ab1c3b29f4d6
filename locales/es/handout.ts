import type { handout as english } from '../en/handout';
import type { Translation } from '../types';

export const handout: Translation<typeof english> = {
  title: 'Ficha',
  subtitle: 'Una página · {{paper}} · {{language}}',
  printing: 'Ajustándola a una página…',
  printFailed: 'No se ha podido crear la página. Tu resultado guardado sigue intacto.',
  savePdf: 'Guardar PDF',
  pdfSaved: 'PDF guardado',
  delete: 'Eliminar la ficha',
  papers: {
    a4: 'A4',
    letter: 'Carta',
  },
  preview: {
    label: 'Vista previa de la página. Leerla como texto',
    hint: 'Toca la página para leerla con letra más grande.',
  },
  sections: {
    reason: 'Motivo',
    questions: 'Preguntas',
    summary: 'Resumen',
    labs: 'Resultados',
    medications: 'Medicación',
    trends: 'Tendencias recientes',
  },
  choices: {
    open: 'Opciones',
    title: 'Opciones de la página',
    name: 'Tu nombre (opcional)',
    nameHint: 'Se añade en este teléfono. Nunca se envía a la IA.',
    sections: 'Qué incluye la página',
    language: 'Idioma de la página',
    languageHint:
      'Cambian los títulos, los nombres de las pruebas y las fechas. El motivo, las preguntas, el resumen y la medicación quedan como están.',
    paper: 'Papel',
  },
  link: {
    title: 'Enlace seguro',
    create: 'Crear enlace',
    promise: 'Se cifra en este teléfono. Quien tenga el enlace podrá leerla durante 7 días.',
    created: 'Enlace creado',
    notCreated: 'No se ha creado el enlace',
    qrCode: 'Código QR del enlace',
    expires: 'Caduca el {{moment}}',
    caution:
      'Quien tenga este enlace puede leer la ficha. Revocarlo no retira las copias guardadas.',
    outdated:
      'El enlace muestra una versión anterior de esta página. Para compartir esta, revócalo y crea uno nuevo.',
    send: 'Enviar',
    copy: 'Copiar',
    copied: 'Enlace copiado',
    open: 'Abrir',
    revoke: 'Revocar',
    revokeTitle: '¿Revocar este enlace?',
    revokeMessage:
      'El enlace y su código QR dejarán de funcionar para todos. Una copia ya guardada o impresa no se puede retirar.',
    revoking: 'Revocando el enlace…',
    stillLive:
      'El enlace sigue activo porque no se ha podido contactar con el servicio. Nadilo lo reintenta al volver la conexión y cada vez que lo abres.',
    revoked: 'Enlace revocado',
    wasRevoked: 'El enlace se ha revocado y ya no se abre.',
    hasExpired: 'El enlace ha caducado y ya no se abre.',
    problems: {
      noService:
        'Esta versión de Nadilo no tiene servicio de enlaces. Puedes guardar o compartir el PDF.',
      offline: 'No tienes conexión y el enlace la necesita. Puedes guardar o compartir el PDF.',
      unreachable:
        'No se puede contactar con el servicio de enlaces. Reinténtalo, o guarda o comparte el PDF.',
      slow: 'El servicio de enlaces ha tardado demasiado. Reinténtalo, o guarda o comparte el PDF.',
      busy: 'El servicio de enlaces está saturado. Inténtalo más tarde, o guarda o comparte el PDF.',
      tooLarge:
        'Este PDF supera los 2 MB, demasiado para un enlace. Puedes guardarlo o compartirlo.',
    },
  },
  page: {
    titles: {
      visit: 'Notas para mi consulta',
      medication: 'Mi medicación',
      document: 'Sobre mi documento',
    },
    document: 'Documento',
    visitOn: 'Consulta del {{date}}',
    preparedOn: 'Preparada el {{date}}',
    labsNote: 'Cada uno según el rango de su laboratorio',
    labColumns: {
      name: 'Prueba',
      result: 'Resultado',
      flag: 'Estado',
      range: 'Rango',
      date: 'Fecha',
      change: 'Evolución',
    },
    labChange: {
      up: 'Sube desde {{value}} ({{date}})',
      down: 'Baja desde {{value}} ({{date}})',
      same: 'Igual que en {{date}}',
      unknown: 'Antes: {{value}} ({{date}})',
    },
    from: 'desde el {{date}}',
    until: 'hasta el {{date}}',
    stopped: 'SUSPENDIDO el {{date}}',
    trendsNote: 'Teléfono y wearables: media de {{days}} días, frente a los {{days}} anteriores',
    trendChange: {
      up: 'Sube desde {{value}}',
      down: 'Baja desde {{value}}',
      steady: 'Antes: {{value}}',
    },
    more_one: 'y {{count}} más',
    more_other: 'y {{count}} más',
    moreLabs_one: 'y {{count}} más ({{outside}} fuera de rango)',
    moreLabs_other: 'y {{count}} más ({{outside}} fuera de rango)',
    moreSentences_one: 'y {{count}} frase más',
    moreSentences_other: 'y {{count}} frases más',
    disclaimer:
      'Preparada por el paciente con Nadilo a partir de sus propios datos. Conviene cotejar los valores con los informes originales. Información general, no consejo médico: Nadilo no es un producto sanitario y no diagnostica, trata ni prescribe.',
  },
};
