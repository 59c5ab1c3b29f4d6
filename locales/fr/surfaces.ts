import type { surfaces as english } from '../en/surfaces';
import type { Translation } from '../types';

export const surfaces: Translation<typeof english> = {
  stages: { redacting: 'Anonymisation', sending: 'Envoi', writing: 'Rédaction', done: 'Terminé' },
  openApp: 'Ouvrez Nadilo',
  shortLines: {
    building: 'Référence en cours',
    waiting: 'Mesures en attente',
    stale: 'À actualiser',
  },
  stale: {
    caption: 'Dernier point\u00a0: {{date}}',
    headline: 'Ouvrez Nadilo sur votre téléphone pour le point du jour',
  },
  onDevice: {
    title: 'IA sur l’appareil',
    summary: {
      on: 'Rédige de courts points sur ce téléphone',
      off: 'Désactivée',
      unavailable: 'Indisponible',
    },
    switch: 'Rédiger de courts points sur ce téléphone',
    availability: {
      available:
        'Apple Intelligence ajoute quelques mots à votre point. Il ne faut ni clé ni connexion, et rien ne quitte le téléphone.',
      unsupportedDevice:
        'Ce téléphone n’a pas de modèle utilisable par Nadilo. Il faut un iPhone avec Apple Intelligence et iOS 26 ou ultérieur.',
      switchedOff:
        'Apple Intelligence est désactivé. Activez-le dans les Réglages de votre iPhone, puis revenez ici.',
      downloading: 'Votre iPhone télécharge encore son modèle. Revenez un peu plus tard.',
      unsupportedLanguage: 'Le modèle de cet iPhone ne sait pas encore écrire dans cette langue.',
    },
  },
};
