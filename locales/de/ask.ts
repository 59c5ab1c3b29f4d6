import type { ask as english } from '../en/ask';
import type { Translation } from '../types';

export const ask: Translation<typeof english> = {
  subtitle: 'Ihre Gespräche',
  new: 'Neu',
  newTitle: 'Neues Gespräch',
  emptyTitle: 'Fragen Sie zu Ihren Daten',
  emptyLine: 'Die Antworten stützen sich auf Ihren Verlauf. Sie sehen vorher, was gesendet wird.',
  draft: 'Entwurf',
  field: 'Ihre Frage',
  send: 'Senden',
  tooLong: 'Das ist zu lang für eine Frage. Kürzen Sie auf {{limit}} Zeichen.',
  sentAs: 'Gesendet als',
  copy: 'Kopieren',
  copied: 'Kopiert',
  stopped: 'Sie haben diese Antwort gestoppt.',
  withdrawn: 'Dies beruhte auf einem gelöschten Eintrag und wird nicht erneut gesendet.',
  toLatest: 'Zur neuesten Nachricht',
  options: 'Umbenennen oder löschen',
  conversation: 'Gespräch',
  name: 'Titel',
  suggestions: {
    recovery: 'Wie gut habe ich mich diese Woche erholt?',
    sleep: 'Wie war mein Schlaf in letzter Zeit?',
    changes: 'Was hat sich langfristig verändert?',
    labs: 'Welche Laborwerte sollte ich ansprechen?',
  },
  about: {
    read: 'Was sagt mein neuester Überblick aus?',
    sleepMin: 'Was sagt mein Schlaf aus?',
    hrv: 'Was sagt meine HRV aus?',
    restingHr: 'Was sagt mein Ruhepuls aus?',
    glucose: 'Was sagt meine Glukose aus?',
    steps: 'Was sagen meine Schritte aus?',
  },
  emergency: {
    medical:
      'Das könnte ein Notfall sein. Wählen Sie jetzt den Notruf und warten Sie nicht auf eine Antwort.',
    selfHarm:
      'Sie müssen das nicht allein durchstehen. Wählen Sie jetzt den Notruf oder ein Krisentelefon, oder sprechen Sie mit einer vertrauten Person.',
  },
};
