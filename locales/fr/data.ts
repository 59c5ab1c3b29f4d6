import type { data as english } from '../en/data';
import type { Translation } from '../types';

export const data: Translation<typeof english> = {
  title: 'Vos données',
  summary: 'Sauvegarder, restaurer, exporter, supprimer',
  recoveryCode: 'Code de récupération',
  backup: {
    title: 'Sauvegarder',
    line: 'Un fichier chiffré avec toutes vos données',
    explanation:
      'Une sauvegarde contient toutes vos données et tous vos documents, mais pas votre clé d’IA. Seul ce code l’ouvre, et personne ne peut le remplacer s’il est perdu. Gardez-le ailleurs que sur ce téléphone.',
    copy: 'Copier le code',
    copied: 'Code copié',
    codeIsKept: 'J’ai mis ce code en lieu sûr',
    create: 'Créer la sauvegarde',
    didYouSave:
      'Avez-vous enregistré le fichier ailleurs que sur ce téléphone, par exemple en ligne ou sur un ordinateur ?',
    saved: 'Oui, il est enregistré',
    shareAgain: 'Pas encore, le partager à nouveau',
    done: 'Sauvegarde enregistrée',
    reminder_one:
      '{{count}} résultat n’existe que sur ce téléphone. Une sauvegarde le protège en cas de perte.',
    reminder_other:
      '{{count, number}} résultats n’existent que sur ce téléphone. Une sauvegarde les protège en cas de perte.',
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    line: 'De ce téléphone ou d’un autre',
    explanation:
      'Les données de la sauvegarde s’ajoutent à celles de ce téléphone. Rien n’est remplacé.',
    choose: 'Choisir le fichier de sauvegarde',
    codeHint: 'Les 24 lettres et chiffres affichés lors de la sauvegarde.',
    start: 'Restaurer',
    done: 'Sauvegarde restaurée',
    doneLine:
      'Vos données et vos documents sont sur ce téléphone. Une sauvegarde ne contient ni votre clé d’IA ni le verrouillage de l’app. Sur un nouveau téléphone, configurez-les à nouveau.',
    refusals: {
      notABackup:
        'Ce n’est pas une sauvegarde Nadilo. Cherchez un fichier dont le nom se termine par .nadilo.',
      wrongCode:
        'Ce code n’ouvre pas cette sauvegarde. Vérifiez les 24 caractères. Rien n’a été modifié.',
      damaged:
        'Cette sauvegarde est endommagée ou incomplète. Téléchargez-la à nouveau ou choisissez-en une autre. Rien n’a été modifié.',
      newerFormat:
        'Cette sauvegarde vient d’une version plus récente de Nadilo. Mettez l’app à jour, puis réessayez. Rien n’a été modifié.',
    },
  },
  export: {
    csv: 'Exporter les analyses en CSV',
    csvLine: 'Pour un tableur. Non chiffré.',
    fhir: 'Exporter les analyses en FHIR',
    fhirLine: 'Pour d’autres apps de santé. Non chiffré.',
    nothing: 'Il n’y a pas encore de résultat à exporter.',
  },
  deleteAll: {
    title: 'Supprimer toutes les données',
    question: 'Supprimer toutes les données ?',
    explanation:
      'Tous les points, résultats, documents, notes, conversations, médicaments et fiches de Nadilo seront effacés, ainsi que votre clé d’IA, votre code de récupération et vos réglages. Les widgets et la montre seront vidés, et les liens actifs révoqués.\n\nLes données de santé du téléphone et les sauvegardes enregistrées ailleurs restent intactes. Cette action est définitive.',
    confirm: 'Tout supprimer',
    unfinished: 'La suppression n’est pas terminée',
    unfinishedLine:
      'Certaines de vos données sont peut-être encore sur ce téléphone. Réessayez. Nadilo reprend aussi de lui-même à chaque ouverture.',
  },
  stillLive_one:
    '{{count}} lien de fiche est encore actif. Nadilo le révoquera dès que le service sera joignable.',
  stillLive_other:
    '{{count}} liens de fiche sont encore actifs. Nadilo les révoquera dès que le service sera joignable.',
  lock: {
    title: 'Verrouillage de l’app',
    on: 'Activé',
    off: 'Désactivé',
    switch: 'Verrouiller Nadilo',
    line: 'Demande votre visage, votre empreinte ou votre code à chaque retour.',
    noPasscode: 'Définissez d’abord un code dans les réglages du téléphone.',
    locked: 'Nadilo est verrouillé',
    unlock: 'Déverrouiller',
    prompt: 'Déverrouiller Nadilo',
  },
  unreadable: {
    title: 'Impossible d’ouvrir vos données',
    unknown: 'C’est souvent passager. Réessayez ou redémarrez votre téléphone.',
    missingKey: 'La clé qui les déverrouille est absente du stockage sécurisé de ce téléphone.',
    newer:
      'Elles ont été enregistrées par une version plus récente de Nadilo. Mettez l’app à jour.',
    outOfSpace: 'Votre téléphone est plein. Libérez de l’espace et réessayez.',
    kept: 'Rien n’a été effacé. Une restauration met ces données de côté sans les supprimer.',
  },
};
