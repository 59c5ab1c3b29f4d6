import type { handout as english } from '../en/handout';
import type { Translation } from '../types';

export const handout: Translation<typeof english> = {
  title: 'Infoblatt',
  subtitle: 'Eine Seite · {{paper}} · {{language}}',
  printing: 'Die Seite wird gesetzt …',
  printFailed:
    'Die Seite konnte nicht erstellt werden. Ihr gespeichertes Ergebnis bleibt erhalten.',
  savePdf: 'PDF sichern',
  pdfSaved: 'PDF gesichert',
  delete: 'Infoblatt löschen',
  papers: {
    a4: 'A4',
    letter: 'US Letter',
  },
  preview: {
    label: 'Vorschau der Seite. Als Text lesen',
    hint: 'Tippen Sie auf die Seite, um sie größer zu lesen.',
  },
  sections: {
    reason: 'Anlass',
    questions: 'Fragen',
    summary: 'Zusammenfassung',
    labs: 'Laborwerte',
    medications: 'Medikamente',
    trends: 'Aktuelle Trends',
  },
  choices: {
    open: 'Optionen',
    title: 'Optionen der Seite',
    name: 'Ihr Name (optional)',
    nameHint: 'Wird auf diesem Telefon eingefügt und geht nie an die KI.',
    sections: 'Was auf die Seite kommt',
    language: 'Sprache der Seite',
    languageHint:
      'Überschriften, Testnamen und Datumsangaben ändern sich. Anlass, Fragen, Zusammenfassung und Medikamente bleiben wie geschrieben.',
    paper: 'Papier',
  },
  link: {
    title: 'Sicherer Link',
    create: 'Link erstellen',
    promise: 'Auf diesem Telefon verschlüsselt. Wer den Link hat, kann es 7 Tage lang lesen.',
    created: 'Link erstellt',
    notCreated: 'Es wurde kein Link erstellt',
    qrCode: 'QR-Code des Links',
    expires: 'Gültig bis {{moment}}',
    caution:
      'Wer diesen Link hat, kann das Infoblatt lesen. Ein Widerruf holt keine gespeicherte Kopie zurück.',
    outdated:
      'Der Link zeigt eine frühere Fassung dieser Seite. Um diese zu teilen, widerrufen Sie ihn und erstellen Sie einen neuen.',
    send: 'Senden',
    copy: 'Kopieren',
    copied: 'Link kopiert',
    open: 'Öffnen',
    revoke: 'Widerrufen',
    revokeTitle: 'Diesen Link widerrufen?',
    revokeMessage:
      'Der Link und sein QR-Code funktionieren dann für niemanden mehr. Eine bereits gespeicherte oder gedruckte Kopie lässt sich nicht zurückholen.',
    revoking: 'Der Link wird widerrufen …',
    stillLive:
      'Der Link ist noch aktiv, weil der Linkdienst nicht erreichbar war. Nadilo versucht es bei neuer Verbindung und bei jedem Öffnen erneut.',
    revoked: 'Link widerrufen',
    wasRevoked: 'Der Link wurde widerrufen und lässt sich nicht mehr öffnen.',
    hasExpired: 'Der Link ist abgelaufen und lässt sich nicht mehr öffnen.',
    problems: {
      noService:
        'Diese Version von Nadilo hat keinen Linkdienst. Sie können das PDF sichern oder teilen.',
      offline:
        'Sie sind offline, und ein Link braucht eine Verbindung. Sie können das PDF sichern oder teilen.',
      unreachable:
        'Der Linkdienst ist nicht erreichbar. Versuchen Sie es erneut, oder sichern oder teilen Sie das PDF.',
      slow: 'Der Linkdienst hat zu lange gebraucht. Versuchen Sie es erneut, oder sichern oder teilen Sie das PDF.',
      busy: 'Der Linkdienst ist ausgelastet. Versuchen Sie es später, oder sichern oder teilen Sie das PDF.',
      tooLarge:
        'Dieses PDF ist mit über 2 MB zu groß für einen Link. Sie können es sichern oder teilen.',
    },
  },
  page: {
    titles: {
      visit: 'Notizen für meinen Termin',
      medication: 'Meine Medikamente',
      document: 'Zu meinem Dokument',
    },
    document: 'Dokument',
    visitOn: 'Termin am {{date}}',
    preparedOn: 'Erstellt am {{date}}',
    labsNote: 'Jeweils mit dem Referenzbereich des Labors',
    labColumns: {
      name: 'Test',
      result: 'Ergebnis',
      flag: 'Einordnung',
      range: 'Referenz',
      date: 'Entnahme',
      change: 'Verlauf',
    },
    labChange: {
      up: 'Gestiegen ({{date}}: {{value}})',
      down: 'Gesunken ({{date}}: {{value}})',
      same: 'Wie im {{date}}',
      unknown: 'Zuvor {{value}} ({{date}})',
    },
    from: 'ab {{date}}',
    until: 'bis {{date}}',
    stopped: 'ABGESETZT am {{date}}',
    trendsNote:
      'Telefon und Wearables: Mittel über {{days}} Tage, verglichen mit den {{days}} davor',
    trendChange: {
      up: 'Höher, zuvor {{value}}',
      down: 'Niedriger, zuvor {{value}}',
      steady: 'Zuvor {{value}}',
    },
    more_one: 'und {{count}} weiterer Eintrag',
    more_other: 'und {{count}} weitere',
    moreLabs_one: 'und {{count}} weiterer ({{outside}} außerhalb des Referenzbereichs)',
    moreLabs_other: 'und {{count}} weitere (davon {{outside}} außerhalb des Referenzbereichs)',
    moreSentences_one: 'und {{count}} weiterer Satz',
    moreSentences_other: 'und {{count}} weitere Sätze',
    disclaimer:
      'Von der Patientin oder dem Patienten mit Nadilo aus eigenen Daten erstellt. Bitte Werte mit den Originalbefunden abgleichen. Allgemeine Information, kein ärztlicher Rat: Nadilo ist kein Medizinprodukt und diagnostiziert, behandelt und verordnet nicht.',
  },
};
