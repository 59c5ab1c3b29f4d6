import type { system as english } from '../en/system';
import type { Translation } from '../types';
import { common } from './common';

export const system: Translation<typeof english> = {
  permissions: {
    NSHealthShareUsageDescription:
      'Nadilo lee tus pasos, sueño, pulso en reposo, VFC, glucosa y ciclo para calcular tus resúmenes diarios en este teléfono.',
    NSHealthUpdateUsageDescription: 'Nadilo solo lee tus datos de salud. Nunca escribe en Salud.',
    NSCameraUsageDescription:
      'Nadilo usa la cámara para fotografiar un análisis o un documento. La foto se lee en este teléfono.',
    NSPhotoLibraryUsageDescription:
      'Nadilo abre la foto del análisis o documento que elijas. Se lee en este teléfono.',
    NSFaceIDUsageDescription:
      'Nadilo usa Face ID para desbloquear la app cuando activas el bloqueo.',
  },
  labels: {
    getBrief: 'Ver mi resumen',
    startVisitPrep: 'Preparar la consulta',
    widgetName: 'Resumen del día',
    widgetDescription: 'Tu último resumen y tu Vitalidad.',
    widgetEmpty: 'Abre Nadilo para ver tu resumen',
    watchEmpty: 'Abre Nadilo en tu iPhone',
    notAdvice: common.notAdvice,
    jobChannel: 'Progreso de la IA',
  },
  siri: {
    getBrief: 'Muestra mi resumen en Nadilo',
    getBriefVariant: 'Dame mi resumen de Nadilo',
    startVisitPrep: 'Prepara mi consulta con Nadilo',
    startVisitPrepVariant: 'Preparar la consulta en Nadilo',
  },
};
