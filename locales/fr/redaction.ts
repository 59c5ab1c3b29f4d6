import type { redaction as english } from '../en/redaction';
import type { Translation } from '../types';

export const redaction: Translation<typeof english> = {
  title: 'Vérifier avant l’envoi',
  youWrote: 'Votre texte',
  willBeSent: 'Sera envoyé',
  willBeSentFor: 'Sera envoyé : {{label}}',
  summaries: 'Résumés joints',
  summariesHint: 'Touchez-en un pour le retirer.',
  warning:
    'Le masquage automatique peut laisser passer des détails. Relisez, et touchez un mot pour le masquer ou le rétablir.',
  goesTo: 'Envoyé à {{provider}}, avec votre propre compte.',
  checking: 'Recherche des données personnelles',
  hidMore:
    'Votre modification contenait des données personnelles, désormais masquées. Relisez une dernière fois.',
  tooLong:
    'Ce texte est trop long pour être vérifié. Envoyez au plus {{limit}} caractères à la fois.',
  send: 'Envoyer',
  sendWhenOnline: 'Envoyer une fois en ligne',
  hide: 'Masquer {{words}}',
  restore: 'Rétablir {{words}}',
  part: 'Partie {{part}} sur {{total}}',
  previousPart: 'Partie précédente',
  nextPart: 'Partie suivante',
  placeholder: {
    name: 'NOM',
    date: 'DATE',
    birthDate: 'DATE DE NAISSANCE',
    email: 'E-MAIL',
    link: 'LIEN',
    phone: 'TÉLÉPHONE',
    id: 'IDENTIFIANT',
    address: 'ADRESSE',
    place: 'LIEU',
    word: 'MASQUÉ',
  },
  offset: {
    days: {
      now: 'aujourd’hui',
      past_one: 'il y a {{count}} jour',
      past_other: 'il y a {{count}} jours',
      ahead_one: 'dans {{count}} jour',
      ahead_other: 'dans {{count}} jours',
    },
    months: {
      now: 'ce mois-ci',
      past_one: 'il y a {{count}} mois',
      past_other: 'il y a {{count}} mois',
      ahead_one: 'dans {{count}} mois',
      ahead_other: 'dans {{count}} mois',
    },
  },
  words: {
    title: 'Toujours masquer ces mots',
    none: 'Aucun pour l’instant',
    count_one: '{{count}} mot',
    count_other: '{{count}} mots',
    explanation:
      'Ajoutez votre nom, votre ville ou votre employeur : ils seront masqués dans tout texte envoyé à l’IA. La liste reste sur ce téléphone.',
    field: 'Mot ou expression',
    hint: 'Séparez-les par des virgules.',
    tooMany: 'La liste contient au plus {{limit}} mots. Retirez-en d’abord.',
    remove: 'Retirer {{word}}',
  },
};
