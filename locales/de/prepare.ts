import type { prepare as english } from '../en/prepare';
import type { Translation } from '../types';

export const prepare: Translation<typeof english> = {
  subtitle: 'Für Ihren Arztbesuch',
  kinds: {
    visit: 'Termin vorbereiten',
    medication: 'Medikamente prüfen',
    document: 'Dokument erklären',
  },
  lines: {
    visit: 'Zusammenfassung und Fragen aus Notizen und Laborwerten',
    medication: 'Ihre Liste, einfach erklärt',
    document: 'Ein Arztbrief oder Befund, leicht verständlich',
  },
  saved: 'Gespeicherte Ergebnisse',
  empty: {
    title: 'Noch nichts vorbereitet',
    line: 'Was Sie vorbereiten, bleibt hier und lässt sich als einseitiges Infoblatt zum Termin mitnehmen.',
    action: 'Ersten Termin vorbereiten',
  },
  result: {
    summary: 'Zusammenfassung',
    questions: 'Fragen für den Termin',
    noQuestions: 'Noch keine Fragen. Über „Bearbeiten“ fügen Sie eigene hinzu.',
    questionsHint: 'Eine Frage pro Zeile.',
    byPhone: 'Auf diesem Telefon erstellt',
    visitOn: 'Termin am {{date}}',
    subject: 'Thema',
    labs: 'Laborwerte',
    handout: 'Infoblatt erstellen',
  },
};
