import type { handout as english } from '../en/handout';
import type { Translation } from '../types';

export const handout: Translation<typeof english> = {
  title: 'Fiche',
  subtitle: 'Une page · {{paper}} · {{language}}',
  printing: 'Mise en page en cours…',
  printFailed: 'La page n’a pas pu être créée. Votre résultat enregistré est intact.',
  savePdf: 'Enregistrer',
  pdfSaved: 'PDF enregistré',
  delete: 'Supprimer la fiche',
  papers: {
    a4: 'A4',
    letter: 'Lettre US',
  },
  preview: {
    label: 'Aperçu de la page. La lire sous forme de texte',
    hint: 'Touchez la page pour la lire en plus grand.',
  },
  sections: {
    reason: 'Motif',
    questions: 'Questions',
    summary: 'Résumé',
    labs: 'Résultats d’analyses',
    medications: 'Médicaments',
    trends: 'Tendances récentes',
  },
  choices: {
    open: 'Options',
    title: 'Options de la page',
    name: 'Votre nom (facultatif)',
    nameHint: 'Ajouté sur ce téléphone. Il n’est jamais envoyé à l’IA.',
    sections: 'Contenu de la page',
    language: 'Langue de la page',
    languageHint:
      'Les titres, les noms d’analyses et les dates changent. Le motif, les questions, le résumé et les médicaments restent tels quels.',
    paper: 'Papier',
  },
  link: {
    title: 'Lien sécurisé',
    create: 'Créer un lien',
    promise: 'Chiffrée sur ce téléphone. Quiconque a le lien peut la lire pendant 7 jours.',
    created: 'Lien créé',
    notCreated: 'Aucun lien n’a été créé',
    qrCode: 'Code QR du lien',
    expires: 'Expire le {{moment}}',
    caution:
      'Quiconque a ce lien peut lire la fiche. Le révoquer n’efface pas les copies enregistrées.',
    outdated:
      'Le lien affiche une version antérieure de cette page. Pour partager celle-ci, révoquez-le et créez-en un nouveau.',
    send: 'Envoyer',
    copy: 'Copier',
    copied: 'Lien copié',
    open: 'Ouvrir',
    revoke: 'Révoquer',
    revokeTitle: 'Révoquer ce lien ?',
    revokeMessage:
      'Le lien et son code QR cesseront de fonctionner pour tout le monde. Une copie déjà enregistrée ou imprimée ne peut pas être reprise.',
    revoking: 'Révocation du lien…',
    stillLive:
      'Le lien est toujours actif, car le service de liens est injoignable. Nadilo réessaie à la reconnexion et à chaque ouverture.',
    revoked: 'Lien révoqué',
    wasRevoked: 'Le lien a été révoqué et ne s’ouvre plus.',
    hasExpired: 'Le lien a expiré et ne s’ouvre plus.',
    problems: {
      noService:
        'Cette version de Nadilo n’a pas de service de liens. Vous pouvez enregistrer ou partager le PDF.',
      offline:
        'Vous êtes hors ligne, et un lien exige une connexion. Vous pouvez enregistrer ou partager le PDF.',
      unreachable:
        'Le service de liens est injoignable. Réessayez, ou enregistrez ou partagez le PDF.',
      slow: 'Le service de liens a mis trop de temps. Réessayez, ou enregistrez ou partagez le PDF.',
      busy: 'Le service de liens est saturé. Réessayez plus tard, ou enregistrez ou partagez le PDF.',
      tooLarge:
        'Ce PDF dépasse 2 Mo, ce qui est trop pour un lien. Vous pouvez l’enregistrer ou le partager.',
    },
  },
  page: {
    titles: {
      visit: 'Notes pour ma consultation',
      medication: 'Mes médicaments',
      document: 'À propos de mon document',
    },
    document: 'Document',
    visitOn: 'Consultation du {{date}}',
    preparedOn: 'Préparée le {{date}}',
    labsNote: 'Chacun selon la plage indiquée par son laboratoire',
    labColumns: {
      name: 'Analyse',
      result: 'Résultat',
      flag: 'Position',
      range: 'Plage du labo',
      date: 'Prélèvement',
      change: 'Évolution',
    },
    labChange: {
      up: 'Hausse ({{value}} en {{date}})',
      down: 'Baisse ({{value}} en {{date}})',
      same: 'Comme en {{date}}',
      unknown: 'Avant : {{value}} ({{date}})',
    },
    from: 'début le {{date}}',
    until: 'jusqu’au {{date}}',
    stopped: 'ARRÊTÉ le {{date}}',
    trendsNote:
      'Téléphone et objets connectés : moyenne sur {{days}} jours, comparée aux {{days}} précédents',
    trendChange: {
      up: 'En hausse (avant : {{value}})',
      down: 'En baisse (avant : {{value}})',
      steady: 'Avant : {{value}}',
    },
    more_one: 'et {{count}} de plus',
    more_other: 'et {{count}} de plus',
    moreLabs_one: 'et {{count}} de plus ({{outside}} hors plage)',
    moreLabs_other: 'et {{count}} de plus (dont {{outside}} hors plage)',
    moreSentences_one: 'et {{count}} phrase de plus',
    moreSentences_other: 'et {{count}} phrases de plus',
    disclaimer:
      'Fiche préparée avec Nadilo par la personne concernée, à partir de ses propres données. Vérifiez les valeurs sur les comptes rendus d’origine. Informations générales, pas un avis médical : Nadilo n’est pas un dispositif médical et ne diagnostique, ne traite ni ne prescrit.',
  },
};
