import type { ask as english } from '../en/ask';
import type { Translation } from '../types';

export const ask: Translation<typeof english> = {
  subtitle: 'Vos conversations',
  new: 'Nouvelle',
  newTitle: 'Nouvelle conversation',
  emptyTitle: 'Interrogez vos données',
  emptyLine:
    'Les réponses s’appuient sur votre historique. Vous voyez ce qui sera envoyé avant son départ.',
  draft: 'Brouillon',
  field: 'Votre question',
  send: 'Envoyer',
  tooLong: 'C’est trop long pour une question. Limitez-la à {{limit}} caractères.',
  sentAs: 'Texte envoyé',
  copy: 'Copier',
  copied: 'Copié',
  stopped: 'Vous avez arrêté cette réponse.',
  withdrawn: 'Ceci reposait sur une donnée que vous avez supprimée et ne sera plus envoyé.',
  toLatest: 'Aller au dernier message',
  options: 'Renommer ou supprimer',
  conversation: 'Conversation',
  name: 'Titre',
  suggestions: {
    recovery: 'Ai-je bien récupéré cette semaine ?',
    sleep: 'Comment ai-je dormi ces derniers temps ?',
    changes: 'Qu’est-ce qui a changé sur la durée ?',
    labs: 'Quels résultats d’analyse aborder ?',
  },
  about: {
    read: 'Que penser de mon dernier point ?',
    sleepMin: 'Que penser de mon sommeil ?',
    hrv: 'Que penser de ma VFC ?',
    restingHr: 'Que penser de mon pouls au repos ?',
    glucose: 'Que penser de ma glycémie ?',
    steps: 'Que penser de mon nombre de pas ?',
  },
  emergency: {
    medical:
      'Il peut s’agir d’une urgence. Appelez tout de suite le numéro d’urgence local, sans attendre de réponse ici.',
    selfHarm:
      'Vous n’avez pas à affronter cela sans aide. Appelez tout de suite les urgences ou une ligne d’écoute, ou parlez à une personne de confiance.',
  },
};
