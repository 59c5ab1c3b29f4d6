import type { common as english } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof english> = {
  appName: 'Nadilo',
  tabs: {
    Labs: 'Analyses',
    Ask: 'Questions',
    Today: 'Aujourd’hui',
    Journal: 'Journal',
    Prepare: 'Préparer',
  },
  save: 'Enregistrer',
  saved: 'Enregistré',
  cancel: 'Annuler',
  close: 'Fermer',
  back: 'Retour',
  done: 'Terminé',
  continue: 'Continuer',
  add: 'Ajouter',
  edit: 'Modifier',
  delete: 'Supprimer',
  deleted: 'Supprimé',
  share: 'Partager',
  clear: 'Effacer',
  tryAgain: 'Réessayer',
  openSettings: 'Ouvrir les réglages du téléphone',
  loading: 'Chargement',
  chooseDate: 'Choisir une date',
  about: 'À propos : {{subject}}',
  aiGenerated: 'Généré par IA',
  notAdvice: 'Information générale, pas un avis médical.',
  failed: 'L’opération a échoué, mais rien n’est perdu. Veuillez réessayer.',
  outOfSpace:
    'Votre téléphone est plein : rien n’a été enregistré. Libérez de l’espace et réessayez.',
  discard: {
    title: 'Abandonner vos modifications ?',
    message: 'Ce que vous avez saisi ici n’a pas été enregistré.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
  broken: {
    title: 'Cet écran a rencontré un problème',
    line: 'Vos données enregistrées sont intactes. Réessayez ou passez à un autre écran.',
  },
};
