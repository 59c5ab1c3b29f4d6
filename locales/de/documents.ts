import type { documents as english } from '../en/documents';
import type { Translation } from '../types';

export const documents: Translation<typeof english> = {
  kinds: {
    pdf: 'PDF',
    photo: 'Foto',
    record: 'Datei',
    typed: 'Eingetippt',
  },
  origins: {
    pdf: {
      title: 'PDF',
      line: 'Aus Ihren Dateien, auch Scans',
    },
    camera: {
      title: 'Foto aufnehmen',
      line: 'Seite flach hinlegen, bei gutem Licht',
    },
    library: {
      title: 'Fotos auswählen',
      line: 'Eine oder mehrere Seiten',
    },
    record: {
      title: 'Datendatei',
      line: 'CSV, FHIR, C-CDA oder HL7',
    },
    typed: {
      title: 'Wert eintippen',
      line: 'Für einen einzelnen Wert',
    },
  },
  readOnPhone: 'Dateien werden auf diesem Telefon gelesen und nie hochgeladen.',
  page: 'Seite {{page}} von {{pageCount}}',
  photographing: {
    title: 'Ihre Seiten',
    line: 'Fotografieren Sie jede Seite und lassen Sie dann alle zusammen lesen.',
    add: 'Seite hinzufügen',
    remove: 'Seite {{page}} entfernen',
    read_one: '{{count}} Seite lesen',
    read_other: '{{count}} Seiten lesen',
  },
  denied: {
    title: 'Kein Fotozugriff',
    line: 'Nadilo darf Ihre Kamera oder Fotos nicht verwenden. Sie können stattdessen ein PDF oder ein Bild aus Ihren Dateien importieren.',
    chooseFile: 'Datei importieren',
  },
  password: {
    title: 'Dieses PDF ist geschützt',
    line: 'Das Passwort steht meist in der Nachricht, mit der es kam. Nadilo speichert es nicht.',
    label: 'Passwort',
    wrong: 'Dieses Passwort passt nicht.',
    open: 'Entsperren',
  },
  reading: {
    title: 'Wird gelesen',
    opening: 'Datei wird geöffnet',
  },
  refused: {
    title: 'Import nicht möglich',
    chooseAnother: 'Etwas anderes wählen',
    reasons: {
      empty: 'Diese Datei ist leer oder enthält keinen lesbaren Text.',
      damaged: 'Diese Datei ist beschädigt oder unvollständig. Laden Sie sie noch einmal herunter.',
      unsupported:
        'Diesen Dateityp kann Nadilo nicht lesen. Möglich sind PDF, Fotos, CSV, FHIR, C-CDA und HL7. Speichern Sie eine Tabelle zuerst als CSV.',
      unrelated:
        'Darin wurden keine Laborwerte gefunden. Bei einem Foto sollte die ganze Seite flach und scharf zu sehen sein.',
      tooLarge: 'Diese Datei ist größer als {{megabytes}} MB. Mehr kann Nadilo nicht lesen.',
      tooManyPages: 'Das sind mehr als {{pages}} Seiten. Importieren Sie sie in Teilen.',
      tooManyResults:
        'Diese Datei enthält mehr als {{results}} Werte. Importieren Sie sie in Teilen.',
      notUtf8:
        'Diese Datei ist nicht in UTF-8 gespeichert. Speichern Sie sie neu, in einer Tabellenkalkulation als „CSV UTF-8“.',
      ambiguousColumns:
        'Es ist unklar, welche Spalte die Namen und welche die Werte enthält. Ergänzen Sie Überschriften wie Datum, Test, Wert und Einheit.',
    },
  },
  viewer: {
    title: 'Original',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    cut: 'Es wird nur der Anfang dieser Datei angezeigt.',
    failed: 'Dieses Dokument ließ sich nicht öffnen. Seine Werte sind davon nicht betroffen.',
    pageFailed: 'Seite {{page}} ließ sich nicht anzeigen.',
    notText:
      'Diese Datei lässt sich hier nicht anzeigen. Teilen Sie sie, um sie in einer anderen App zu öffnen.',
  },
};
