import type { ai as english } from '../en/ai';
import type { Translation } from '../types';

export const ai: Translation<typeof english> = {
  failures: {
    noKey:
      'Conecta tu propia cuenta de IA para usar esto. Tus resúmenes y resultados funcionan sin ella.',
    keyRejected: 'Tu proveedor de IA ya no acepta tu clave. Cámbiala para continuar.',
    usageSpent:
      'El uso incluido en tu plan se ha agotado. Tu proveedor no indica cuándo se restablece.',
    noCredit: 'Tu cuenta de IA no tiene saldo. Recárgala con tu proveedor.',
    rateLimited: 'Tu proveedor de IA pide una breve pausa.',
    unreachable:
      'No se puede contactar con tu proveedor de IA, así que las solicitudes están en pausa.',
    offline: 'No tienes conexión. La IA la necesita; lo demás sigue funcionando.',
    refused: 'No hay respuesta para esta solicitud',
    malformed: 'No se pudo leer la respuesta de la IA. Reinténtalo o elige otro modelo en Ajustes.',
    notAccepted: 'Tu proveedor no aceptó esta solicitud. Prueba otro modelo en Ajustes.',
    notSaved:
      'No se pudo guardar la solicitud. Revisa el espacio libre del teléfono y reinténtalo.',
  },
  usageResets: 'El uso incluido en tu plan se ha agotado; hora de restablecimiento: {{time}}',
  pauseEnds: 'Tu proveedor de IA pide una breve pausa. Fin de la pausa: {{time}}',
  timeOnDate: '{{time}} del {{date}}',
  retry: 'Reintentar',
  checkAgain: 'Volver a comprobar',
  stop: 'Detener',
  writing: 'Escribiendo',
  testName: 'Nombre de una prueba',
  connect: {
    title: 'Conectar IA',
    key: 'Clave de API',
    keyHint:
      'Se guarda en el llavero de este teléfono y solo se envía al proveedor que elijas aquí.',
    provider: 'Proveedor',
    compatible: 'Otro',
    address: 'Dirección de la API',
    addressHint: 'Cualquier servicio compatible con OpenAI.',
    check: 'Comprobar y conectar',
    done: 'IA conectada',
    badKey: 'Eso no parece una clave. Vuelve a copiarla de tu proveedor.',
    badAddress: 'Escribe una dirección que empiece por https://',
    rejected: 'El proveedor no aceptó esta clave. Revisa la clave y el proveedor.',
    unreachable: 'No se pudo contactar con el proveedor. Revisa tu conexión y reinténtalo.',
    noModels:
      'El proveedor no ofrece ningún modelo de chat para esta clave. Revisa la clave y la dirección.',
  },
  settings: {
    title: 'Cuenta de IA',
    none: 'Sin conectar',
    about:
      'Nadilo usa tu propia cuenta, y tu proveedor te la factura. Solo se envían síntesis y textos que hayas revisado.',
    model: 'Modelo',
    searchModels: 'Buscar modelos',
    noMatch: 'Ningún modelo tiene ese nombre.',
    listFailed: 'No se pudo cargar la lista de modelos.',
    replace: 'Cambiar la clave',
    remove: 'Quitar la clave',
    removeTitle: '¿Quitar tu clave?',
    removeMessage:
      'Las funciones de IA se detienen hasta que vuelvas a conectar. Tus conversaciones se conservan.',
    removed: 'Clave quitada',
  },
  kinds: {
    chat: 'Pregunta',
    labs: 'Explicación de resultados',
    read: 'Resumen en palabras',
  },
  sent: {
    title: 'Lo que se envió',
    subtitle: 'Cada solicitud a la IA, palabra por palabra',
    emptyTitle: 'No se ha enviado nada',
    emptyLine: 'Cada solicitud a tu proveedor de IA aparecerá aquí tal como salió.',
    kept: 'Se conservan las últimas {{limit}} solicitudes. Al eliminar un registro, sus solicitudes se quitan de aquí, pero no de tu proveedor.',
    instructions: 'Instrucciones de Nadilo',
    user: 'De tu parte',
    assistant: 'Respuesta anterior',
  },
  queue: {
    title: 'Pendiente de envío',
    added: 'Se enviará cuando tengas conexión',
    waiting: 'En espera desde el {{time}}',
    cancel: 'No enviar',
    cancelled: 'No se enviará',
    otherRecipient: 'Lo aprobaste para {{recipient}}, que ya no está conectado.',
    sendTo: 'Enviar a {{recipient}}',
  },
  context: {
    chip_one: '{{count}} síntesis enviada: {{names}}',
    chip_other: '{{count}} síntesis enviadas: {{names}}',
    labRange: 'Rango del laboratorio {{range}}',
    title: 'Síntesis enviadas',
    about:
      'A la IA solo se le dijo dónde se sitúan. Las cifras de abajo se quedaron en tu teléfono.',
    tag: 'Etiqueta del diario',
    earlierWeeks: 'Solo semanas anteriores',
  },
  explain: {
    button: 'Explicar',
    question_one: 'Explica este resultado',
    question_other: 'Explica estos {{count}} resultados',
    importTitle: 'Resultados del {{date}}',
    edited: 'Cambiaste este resultado después de su explicación.',
  },
  read: {
    button: 'Ponerlo en palabras',
    onDevice: 'Escrito en este teléfono',
    onDeviceFailed: 'El modelo de este teléfono no pudo escribirlo. No se envió nada.',
  },
  askAbout: 'Preguntar sobre esto',
  dailyGlucose: 'Glucosa diaria',
};
