import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  title: 'Réglages',
  language: 'Langue',
  appearance: {
    title: 'Apparence',
    theme: 'Thème',
    accent: 'Couleur d’accent',
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
    teal: 'Turquoise',
    blue: 'Bleu',
    green: 'Vert',
    violet: 'Violet',
    rose: 'Rose',
  },
  glucose: {
    title: 'Unité de glycémie',
    label: 'Afficher la glycémie du jour en',
    hint: 'Les résultats d’analyse gardent l’unité indiquée par le laboratoire.',
  },
  readTimes: {
    title: 'Heures des points',
    morning: 'Début du point du matin',
    midday: 'Début du point de midi',
    evening: 'Début du point du soir',
    outOfOrder: 'Le matin doit précéder midi, et midi le soir.',
    save: 'Enregistrer les heures',
  },
  about: 'À propos',
  version: 'Nadilo {{version}}',
  disclaimer: {
    title: 'Avertissement',
    information: {
      title: 'Information générale uniquement',
      text: 'Nadilo n’est pas un dispositif médical. Il ne pose pas de diagnostic, ne traite pas et ne prescrit rien.',
    },
    mistakes: {
      title: 'Il peut se tromper',
      text: 'Les capteurs, les valeurs importées et les textes de l’IA peuvent contenir des erreurs. Parlez à un médecin avant de modifier un traitement.',
    },
    emergencies: {
      title: 'Pas pour les urgences',
      text: 'Si vous pensez avoir besoin d’une aide urgente, appelez tout de suite le numéro d’urgence local.',
    },
  },
  privacy: {
    title: 'Confidentialité',
    phone: {
      title: 'Sur ce téléphone',
      text: 'Vos mesures, analyses, notes et conversations sont conservées dans une base chiffrée sur ce téléphone. Les documents restent dans le dossier privé de l’app. Rien de cela n’entre dans la sauvegarde en ligne du téléphone. Il n’y a ni compte, ni publicité, ni mesure d’audience.',
    },
    health: {
      title: 'Vos données de santé',
      text: 'Avec votre accord, Nadilo lit les pas, le sommeil, le pouls au repos, la VFC, la glycémie et le cycle pour rédiger vos points quotidiens. Il n’y écrit jamais rien et ne vend rien de ce qu’il lit. Vous pouvez retirer l’accès dans les réglages du téléphone.',
    },
    ai: {
      title: 'Quand vous utilisez l’IA',
      text: 'Une demande va directement de ce téléphone au fournisseur choisi, selon ses conditions. Elle contient des résumés comme « sommeil sous sa plage habituelle » et le texte que vous avez vérifié. Les valeurs enregistrées, les fichiers, le texte de vos notes et votre cycle ne sont jamais envoyés. Chaque demande figure dans les Réglages.',
    },
    links: {
      title: 'Quand vous partagez un lien',
      text: 'La fiche est chiffrée sur ce téléphone avant son envoi. Sa clé ne figure que dans le lien : notre serveur ne peut pas la lire, mais il voit votre adresse IP. Toute personne ayant le lien peut la lire pendant 7 jours, ou jusqu’à ce que vous le révoquiez.',
    },
    deleting: {
      title: 'Quand vous supprimez',
      text: 'Supprimer un élément supprime aussi ce qui en découle et révoque ses liens. « Supprimer toutes les données », dans les Réglages, efface tout. Une copie enregistrée ailleurs, par vous ou par un destinataire, ne peut pas être rappelée.',
    },
  },
  licences: {
    title: 'Licences',
    subtitle: 'Les projets libres sur lesquels repose Nadilo',
  },
};
