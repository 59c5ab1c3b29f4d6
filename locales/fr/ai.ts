import type { ai as english } from '../en/ai';
import type { Translation } from '../types';

export const ai: Translation<typeof english> = {
  failures: {
    noKey:
      'Connectez votre propre compte d’IA pour utiliser cette fonction. Vos points et vos analyses fonctionnent sans.',
    keyRejected: 'Votre fournisseur d’IA n’accepte plus votre clé. Remplacez-la pour continuer.',
    usageSpent:
      'L’utilisation incluse dans votre forfait est épuisée. Votre fournisseur n’indique pas d’heure de réinitialisation.',
    noCredit: 'Votre compte d’IA n’a plus de crédit. Rechargez-le auprès de votre fournisseur.',
    rateLimited: 'Votre fournisseur d’IA demande une courte pause.',
    unreachable: 'Votre fournisseur d’IA est injoignable : les demandes sont en pause.',
    offline: 'Vous êtes hors ligne. L’IA a besoin d’une connexion ; le reste fonctionne.',
    refused: 'Pas de réponse pour cette demande',
    malformed:
      'La réponse de l’IA est illisible. Réessayez ou choisissez un autre modèle dans les Réglages.',
    notAccepted:
      'Votre fournisseur n’a pas accepté cette demande. Essayez un autre modèle dans les Réglages.',
    notSaved:
      'La demande n’a pas pu être enregistrée. Vérifiez l’espace libre du téléphone et réessayez.',
  },
  usageResets: 'L’utilisation incluse dans votre forfait est épuisée ; réinitialisation à {{time}}',
  pauseEnds: 'Votre fournisseur d’IA demande une courte pause, jusqu’à {{time}}.',
  timeOnDate: '{{time}} le {{date}}',
  retry: 'Réessayer',
  checkAgain: 'Vérifier à nouveau',
  stop: 'Arrêter',
  writing: 'Rédaction en cours',
  testName: 'Nom d’une analyse',
  connect: {
    title: 'Connecter l’IA',
    key: 'Clé API',
    keyHint:
      'Conservée dans le trousseau de ce téléphone et envoyée uniquement au fournisseur choisi ici.',
    provider: 'Fournisseur',
    compatible: 'Autre',
    address: 'Adresse de l’API',
    addressHint: 'Tout service compatible avec OpenAI.',
    check: 'Vérifier et connecter',
    done: 'IA connectée',
    badKey: 'Cela ne ressemble pas à une clé. Copiez-la de nouveau chez votre fournisseur.',
    badAddress: 'Saisissez une adresse commençant par https://',
    rejected: 'Le fournisseur n’a pas accepté cette clé. Vérifiez la clé et le fournisseur.',
    unreachable: 'Le fournisseur est injoignable. Vérifiez votre connexion et réessayez.',
    noModels:
      'Le fournisseur ne propose aucun modèle de conversation pour cette clé. Vérifiez la clé et l’adresse.',
  },
  settings: {
    title: 'Compte d’IA',
    none: 'Non connecté',
    about:
      'Nadilo utilise votre propre compte, facturé par votre fournisseur. Seuls des résumés et les textes que vous avez vérifiés sont envoyés.',
    model: 'Modèle',
    searchModels: 'Rechercher un modèle',
    noMatch: 'Aucun modèle ne porte ce nom.',
    listFailed: 'La liste des modèles n’a pas pu être chargée.',
    replace: 'Remplacer la clé',
    remove: 'Retirer la clé',
    removeTitle: 'Retirer votre clé ?',
    removeMessage:
      'Les fonctions d’IA s’arrêtent jusqu’à la prochaine connexion. Vos conversations restent.',
    removed: 'Clé retirée',
  },
  kinds: {
    chat: 'Question',
    labs: 'Explication d’analyses',
    read: 'Point mis en mots',
  },
  sent: {
    title: 'Ce qui a été envoyé',
    subtitle: 'Chaque demande à l’IA, mot pour mot',
    emptyTitle: 'Rien n’a été envoyé',
    emptyLine: 'Chaque demande à votre fournisseur d’IA figurera ici, telle qu’elle est partie.',
    kept: 'Les {{limit}} dernières demandes sont conservées. Supprimer une donnée retire ses demandes ici, mais pas chez votre fournisseur.',
    instructions: 'Consignes de Nadilo',
    user: 'De votre part',
    assistant: 'Réponse précédente',
  },
  queue: {
    title: 'En attente d’envoi',
    added: 'L’envoi se fera dès votre retour en ligne',
    waiting: 'En attente depuis le {{time}}',
    cancel: 'Ne pas envoyer',
    cancelled: 'Envoi annulé',
    otherRecipient: 'Vous aviez approuvé cet envoi pour {{recipient}}, qui n’est plus connecté.',
    sendTo: 'Envoyer à {{recipient}}',
  },
  context: {
    chip_one: '{{count}} résumé envoyé : {{names}}',
    chip_other: '{{count}} résumés envoyés : {{names}}',
    labRange: 'Plage du laboratoire {{range}}',
    title: 'Résumés envoyés',
    about:
      'L’IA a seulement su où se situent ces valeurs. Les chiffres ci-dessous sont restés sur votre téléphone.',
    tag: 'Étiquette du journal',
    earlierWeeks: 'Semaines précédentes uniquement',
  },
  explain: {
    button: 'Expliquer',
    question_one: 'Expliquez ce résultat',
    question_other: 'Expliquez ces {{count}} résultats',
    importTitle: 'Résultats du {{date}}',
    edited: 'Vous avez modifié ce résultat après son explication.',
  },
  read: {
    button: 'Mettre en mots',
    onDevice: 'Rédigé sur ce téléphone',
    onDeviceFailed: 'Le modèle de ce téléphone n’a pas pu le rédiger. Rien n’a été envoyé.',
  },
  askAbout: 'Poser une question',
  dailyGlucose: 'Glycémie quotidienne',
};
