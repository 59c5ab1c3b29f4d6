import type { data as english } from '../en/data';
import type { Translation } from '../types';

export const data: Translation<typeof english> = {
  title: 'Ihre Daten',
  summary: 'Sichern, wiederherstellen, exportieren, löschen',
  recoveryCode: 'Sicherungscode',
  backup: {
    title: 'Daten sichern',
    line: 'Eine verschlüsselte Datei mit allen Einträgen',
    explanation:
      'Eine Sicherung enthält alle Einträge und Dokumente, aber nicht Ihren KI-Schlüssel. Nur dieser Code öffnet sie, und niemand kann ihn ersetzen. Bewahren Sie ihn außerhalb dieses Telefons auf.',
    copy: 'Code kopieren',
    copied: 'Code kopiert',
    codeIsKept: 'Ich habe den Code sicher verwahrt',
    create: 'Sicherung erstellen',
    didYouSave:
      'Haben Sie die Datei außerhalb dieses Telefons gespeichert, etwa in einer Cloud oder auf einem Computer?',
    saved: 'Ja, sie ist gespeichert',
    shareAgain: 'Noch nicht, erneut teilen',
    done: 'Sicherung gespeichert',
    reminder_one:
      '{{count}} Laborwert liegt nur auf diesem Telefon. Eine Sicherung schützt ihn bei Verlust.',
    reminder_other:
      '{{count, number}} Laborwerte liegen nur auf diesem Telefon. Eine Sicherung schützt sie bei Verlust.',
  },
  restore: {
    title: 'Sicherung einspielen',
    line: 'Von diesem oder einem anderen Telefon',
    explanation:
      'Die Einträge der Sicherung kommen zu denen auf diesem Telefon hinzu. Nichts wird ersetzt.',
    choose: 'Sicherungsdatei wählen',
    codeHint: 'Die 24 Buchstaben und Ziffern, die beim Sichern angezeigt wurden.',
    start: 'Wiederherstellen',
    done: 'Sicherung eingespielt',
    doneLine:
      'Ihre Einträge und Dokumente sind auf diesem Telefon. KI-Schlüssel und App-Sperre gehören nicht zur Sicherung. Richten Sie beides auf einem neuen Telefon wieder ein.',
    refusals: {
      notABackup: 'Das ist keine Nadilo-Sicherung. Suchen Sie eine Datei mit der Endung .nadilo.',
      wrongCode:
        'Dieser Code öffnet die Sicherung nicht. Prüfen Sie alle 24 Zeichen. Es wurde nichts geändert.',
      damaged:
        'Diese Sicherung ist beschädigt oder unvollständig. Laden Sie sie erneut herunter oder wählen Sie eine andere. Es wurde nichts geändert.',
      newerFormat:
        'Diese Sicherung stammt aus einer neueren Nadilo-Version. Aktualisieren Sie die App und versuchen Sie es erneut. Es wurde nichts geändert.',
    },
  },
  export: {
    csv: 'Laborwerte als CSV exportieren',
    csvLine: 'Für Tabellenprogramme. Unverschlüsselt.',
    fhir: 'Laborwerte als FHIR exportieren',
    fhirLine: 'Für andere Gesundheits-Apps. Unverschlüsselt.',
    nothing: 'Es gibt noch keine Laborwerte zum Exportieren.',
  },
  deleteAll: {
    title: 'Alle Daten löschen',
    question: 'Alle Daten löschen?',
    explanation:
      'Alle Überblicke, Laborwerte, Dokumente, Notizen, Gespräche, Medikamente und Infoblätter in Nadilo werden gelöscht, dazu KI-Schlüssel, Sicherungscode und Einstellungen. Widgets und Uhr werden geleert, aktive Links widerrufen.\n\nDie Gesundheitsdaten des Telefons und anderswo gespeicherte Sicherungen bleiben unberührt. Das lässt sich nicht rückgängig machen.',
    confirm: 'Alles löschen',
    unfinished: 'Das Löschen ist nicht abgeschlossen',
    unfinishedLine:
      'Ein Teil Ihrer Daten kann noch auf diesem Telefon sein. Versuchen Sie es erneut. Nadilo macht auch bei jedem Start von selbst weiter.',
  },
  stillLive_one:
    '{{count}} Infoblatt-Link ist noch aktiv. Nadilo widerruft ihn, sobald der Dienst erreichbar ist.',
  stillLive_other:
    '{{count}} Infoblatt-Links sind noch aktiv. Nadilo widerruft sie, sobald der Dienst erreichbar ist.',
  lock: {
    title: 'App-Sperre',
    on: 'Ein',
    off: 'Aus',
    switch: 'Nadilo sperren',
    line: 'Fragt bei jeder Rückkehr nach Gesicht, Fingerabdruck oder Gerätecode.',
    noPasscode: 'Legen Sie zuerst in den Systemeinstellungen einen Gerätecode fest.',
    locked: 'Nadilo ist gesperrt',
    unlock: 'Entsperren',
    prompt: 'Nadilo entsperren',
  },
  unreadable: {
    title: 'Ihre Daten ließen sich nicht öffnen',
    unknown: 'Das ist oft vorübergehend. Versuchen Sie es erneut oder starten Sie das Telefon neu.',
    missingKey: 'Der Schlüssel dazu fehlt im sicheren Speicher dieses Telefons.',
    newer: 'Sie stammen aus einer neueren Nadilo-Version. Aktualisieren Sie die App.',
    outOfSpace: 'Der Speicher ist voll. Schaffen Sie Platz und versuchen Sie es erneut.',
    kept: 'Es wurde nichts gelöscht. Beim Einspielen werden diese Daten beiseitegelegt und aufbewahrt.',
  },
};
