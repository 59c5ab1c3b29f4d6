import type { system as english } from '../en/system';
import type { Translation } from '../types';
import { common } from './common';

export const system: Translation<typeof english> = {
  permissions: {
    NSHealthShareUsageDescription:
      'Nadilo lit vos pas, votre sommeil, votre pouls au repos, votre VFC, votre glycémie et votre cycle pour calculer vos points du jour sur ce téléphone.',
    NSHealthUpdateUsageDescription:
      'Nadilo ne fait que lire vos données de santé et n’écrit jamais dans Santé.',
    NSCameraUsageDescription:
      'Nadilo utilise l’appareil photo pour photographier un compte rendu d’analyses ou un document. La photo est lue sur ce téléphone.',
    NSPhotoLibraryUsageDescription:
      'Nadilo ouvre la photo de compte rendu ou de document que vous choisissez. Elle est lue sur ce téléphone.',
    NSFaceIDUsageDescription:
      'Nadilo utilise Face ID pour déverrouiller l’app lorsque vous activez le verrouillage.',
  },
  labels: {
    getBrief: 'Voir mon point',
    startVisitPrep: 'Préparer la consultation',
    widgetName: 'Point du jour',
    widgetDescription: 'Votre dernier point et votre Vitalité.',
    widgetEmpty: 'Ouvrez Nadilo pour voir votre point',
    watchEmpty: 'Ouvrez Nadilo sur votre iPhone',
    notAdvice: common.notAdvice,
    jobChannel: 'Progression de l’IA',
  },
  siri: {
    getBrief: 'Affiche mon point dans Nadilo',
    getBriefVariant: 'Fais le point avec Nadilo',
    startVisitPrep: 'Prépare ma consultation avec Nadilo',
    startVisitPrepVariant: 'Préparer la consultation dans Nadilo',
  },
};
