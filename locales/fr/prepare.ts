import type { prepare as english } from '../en/prepare';
import type { Translation } from '../types';

export const prepare: Translation<typeof english> = {
  subtitle: 'Pour votre consultation',
  kinds: {
    visit: 'Préparer la consultation',
    medication: 'Bilan des médicaments',
    document: 'Résumé de document',
  },
  lines: {
    visit: 'Un résumé et des questions à partir de vos notes et analyses',
    medication: 'Votre liste, expliquée en mots simples',
    document: 'Un courrier ou un compte rendu, rendu clair',
  },
  saved: 'Résultats enregistrés',
  empty: {
    title: 'Rien de préparé pour l’instant',
    line: 'Ce que vous préparez est conservé ici et peut devenir une fiche d’une page pour votre médecin.',
    action: 'Préparer une consultation',
  },
  result: {
    summary: 'Résumé',
    questions: 'Questions pour votre médecin',
    noQuestions: 'Aucune question pour l’instant. Touchez Modifier pour ajouter les vôtres.',
    questionsHint: 'Une question par ligne.',
    byPhone: 'Rédigé sur ce téléphone',
    visitOn: 'Consultation du {{date}}',
    subject: 'Objet',
    labs: 'Résultats d’analyse',
    handout: 'Créer une fiche',
  },
};
