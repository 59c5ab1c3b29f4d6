import type { deletion as english } from '../en/deletion';
import type { Translation } from '../types';

export const deletion: Translation<typeof english> = {
  titles: {
    labResult: 'Supprimer ce résultat ?',
    sourceDocument: 'Supprimer cet import ?',
    note: 'Supprimer cette note ?',
    medication: 'Supprimer ce médicament ?',
    conversation: 'Supprimer cette conversation ?',
    prepDoc: 'Supprimer ce résultat enregistré ?',
    handout: 'Supprimer cette fiche ?',
  },
  alsoGoes: 'Seront aussi supprimés :',
  also: {
    labResults_one: '{{count}} résultat d’analyse',
    labResults_other: '{{count}} résultats d’analyse',
    documents: 'Le document source, qui n’a pas d’autre résultat',
    prepDocs_one: '{{count}} résultat enregistré dans Préparer',
    prepDocs_other: '{{count}} résultats enregistrés dans Préparer',
    handouts_one: '{{count}} fiche',
    handouts_other: '{{count}} fiches',
    links_one: '{{count}} lien, qui sera révoqué',
    links_other: '{{count}} liens, qui seront révoqués',
    sent_one: '{{count}} entrée de l’historique des envois',
    sent_other: '{{count}} entrées de l’historique des envois',
    queued_one: '{{count}} demande en attente d’envoi',
    queued_other: '{{count}} demandes en attente d’envoi',
  },
  final: 'Cette action est définitive.',
  stillLive_one:
    'Supprimé. {{count}} lien est encore actif et sera révoqué dès que le service sera joignable.',
  stillLive_other:
    'Supprimé. {{count}} liens sont encore actifs et seront révoqués dès que le service sera joignable.',
};
