import type { deletion as english } from '../en/deletion';
import type { Translation } from '../types';

export const deletion: Translation<typeof english> = {
  titles: {
    labResult: 'Diesen Laborwert löschen?',
    sourceDocument: 'Diesen Import löschen?',
    note: 'Diese Notiz löschen?',
    medication: 'Dieses Medikament löschen?',
    conversation: 'Dieses Gespräch löschen?',
    prepDoc: 'Dieses Ergebnis löschen?',
    handout: 'Dieses Infoblatt löschen?',
  },
  alsoGoes: 'Damit entfällt auch:',
  also: {
    labResults_one: '{{count}} Laborwert',
    labResults_other: '{{count}} Laborwerte',
    documents: 'Das Quelldokument, das keine weiteren Werte hat',
    prepDocs_one: '{{count}} gespeichertes Ergebnis unter „Termin“',
    prepDocs_other: '{{count}} gespeicherte Ergebnisse unter „Termin“',
    handouts_one: '{{count}} Infoblatt',
    handouts_other: '{{count}} Infoblätter',
    links_one: '{{count}} Link, der widerrufen wird',
    links_other: '{{count}} Links, die widerrufen werden',
    sent_one: '{{count}} Eintrag im Sendeprotokoll',
    sent_other: '{{count}} Einträge im Sendeprotokoll',
    queued_one: '{{count}} Anfrage, die auf das Senden wartet',
    queued_other: '{{count}} Anfragen, die auf das Senden warten',
  },
  final: 'Das lässt sich nicht rückgängig machen.',
  stillLive_one:
    'Gelöscht. {{count}} Link ist noch aktiv und wird widerrufen, sobald der Dienst erreichbar ist.',
  stillLive_other:
    'Gelöscht. {{count}} Links sind noch aktiv und werden widerrufen, sobald der Dienst erreichbar ist.',
};
