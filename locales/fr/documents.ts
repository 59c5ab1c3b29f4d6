import type { documents as english } from '../en/documents';
import type { Translation } from '../types';

export const documents: Translation<typeof english> = {
  kinds: {
    pdf: 'PDF',
    photo: 'Photo',
    record: 'Fichier',
    typed: 'Saisi',
  },
  origins: {
    pdf: {
      title: 'PDF',
      line: 'Depuis vos fichiers, même numérisé',
    },
    camera: {
      title: 'Prendre une photo',
      line: 'La page à plat, bien éclairée',
    },
    library: {
      title: 'Choisir des photos',
      line: 'Une ou plusieurs pages',
    },
    record: {
      title: 'Fichier de données',
      line: 'CSV, FHIR, C-CDA ou HL7',
    },
    typed: {
      title: 'Saisir une valeur',
      line: 'Pour un seul résultat',
    },
  },
  readOnPhone: 'Les fichiers sont lus sur ce téléphone et ne sont jamais envoyés.',
  page: 'Page {{page}} sur {{pageCount}}',
  photographing: {
    title: 'Vos pages',
    line: 'Photographiez chaque page, puis lancez la lecture de l’ensemble.',
    add: 'Ajouter une page',
    remove: 'Retirer la page {{page}}',
    read_one: 'Lire {{count}} page',
    read_other: 'Lire {{count}} pages',
  },
  denied: {
    title: 'Pas d’accès aux photos',
    line: 'Nadilo n’a pas accès à votre appareil photo ou à vos photos. Vous pouvez importer un PDF ou une image depuis vos fichiers.',
    chooseFile: 'Importer un fichier',
  },
  password: {
    title: 'Ce PDF est protégé',
    line: 'Le mot de passe figure en général dans le message qui l’accompagnait. Nadilo ne le conserve pas.',
    label: 'Mot de passe',
    wrong: 'Ce mot de passe ne l’ouvre pas.',
    open: 'Déverrouiller',
  },
  reading: {
    title: 'Lecture en cours',
    opening: 'Ouverture du fichier',
  },
  refused: {
    title: 'Import impossible',
    chooseAnother: 'Choisir autre chose',
    reasons: {
      empty: 'Ce fichier est vide ou ne contient aucun texte lisible.',
      damaged: 'Ce fichier est endommagé ou incomplet. Essayez de le télécharger à nouveau.',
      unsupported:
        'Nadilo ne lit pas ce type de fichier. Il lit les PDF, les photos et les formats CSV, FHIR, C-CDA et HL7. Enregistrez d’abord un tableur en CSV.',
      unrelated:
        'Aucun résultat d’analyse n’y a été trouvé. Pour une photo, réessayez avec la page entière, à plat et nette.',
      tooLarge: 'Ce fichier dépasse {{megabytes}} Mo, le maximum que Nadilo peut lire.',
      tooManyPages: 'Ce document compte plus de {{pages}} pages. Importez-le en plusieurs fois.',
      tooManyResults:
        'Ce fichier contient plus de {{results}} résultats. Importez-le en plusieurs fois.',
      notUtf8:
        'Ce fichier n’est pas en UTF-8. Réenregistrez-le en UTF-8, soit « CSV UTF-8 » dans un tableur.',
      ambiguousColumns:
        'On ne sait pas quelle colonne contient les noms et laquelle les valeurs. Ajoutez des en-têtes comme Date, Analyse, Valeur et Unité.',
    },
  },
  viewer: {
    title: 'Original',
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    cut: 'Seul le début de ce fichier est affiché.',
    failed: 'Ce document n’a pas pu être ouvert. Ses valeurs sont intactes.',
    pageFailed: 'La page {{page}} n’a pas pu être affichée.',
    notText:
      'Ce fichier ne peut pas s’afficher ici. Partagez-le pour l’ouvrir dans une autre application.',
  },
};
