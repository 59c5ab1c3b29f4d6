import type { common as english } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof english> = {
  appName: 'Nadilo',
  tabs: {
    Labs: 'Labor',
    Ask: 'Fragen',
    Today: 'Heute',
    Journal: 'Tagebuch',
    Prepare: 'Termin',
  },
  save: 'Speichern',
  saved: 'Gespeichert',
  cancel: 'Abbrechen',
  close: 'Schließen',
  back: 'Zurück',
  done: 'Fertig',
  continue: 'Weiter',
  add: 'Hinzufügen',
  edit: 'Bearbeiten',
  delete: 'Löschen',
  deleted: 'Gelöscht',
  share: 'Teilen',
  clear: 'Leeren',
  tryAgain: 'Erneut versuchen',
  openSettings: 'Systemeinstellungen öffnen',
  loading: 'Wird geladen',
  chooseDate: 'Datum wählen',
  about: 'Info: {{subject}}',
  aiGenerated: 'KI-generiert',
  notAdvice: 'Allgemeine Information, kein ärztlicher Rat.',
  failed: 'Das hat nicht geklappt, aber nichts ging verloren. Bitte versuchen Sie es erneut.',
  outOfSpace:
    'Der Speicher ist voll, daher wurde nichts gespeichert. Schaffen Sie Platz und versuchen Sie es erneut.',
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Eingaben wurden noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  broken: {
    title: 'Hier ist etwas schiefgelaufen',
    line: 'Ihre gespeicherten Daten sind sicher. Versuchen Sie es erneut oder machen Sie woanders in der App weiter.',
  },
};
