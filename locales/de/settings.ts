import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  title: 'Einstellungen',
  language: 'Sprache',
  appearance: {
    title: 'Darstellung',
    theme: 'Design',
    accent: 'Akzentfarbe',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
    teal: 'Petrol',
    blue: 'Blau',
    green: 'Grün',
    violet: 'Violett',
    rose: 'Rosé',
  },
  glucose: {
    title: 'Glukose-Einheit',
    label: 'Tägliche Glukose anzeigen in',
    hint: 'Laborwerte behalten die Einheit des Labors.',
  },
  readTimes: {
    title: 'Zeiten des Überblicks',
    morning: 'Beginn am Morgen',
    midday: 'Beginn am Mittag',
    evening: 'Beginn am Abend',
    outOfOrder: 'Der Morgen muss vor dem Mittag liegen und der Mittag vor dem Abend.',
    save: 'Zeiten speichern',
  },
  about: 'Über Nadilo',
  version: 'Nadilo {{version}}',
  disclaimer: {
    title: 'Wichtiger Hinweis',
    information: {
      title: 'Nur allgemeine Information',
      text: 'Nadilo ist kein Medizinprodukt. Es stellt keine Diagnosen, behandelt nicht und verordnet nichts.',
    },
    mistakes: {
      title: 'Fehler sind möglich',
      text: 'Sensoren, importierte Werte und KI-Texte können Fehler enthalten. Holen Sie ärztlichen Rat ein, bevor Sie eine Behandlung ändern.',
    },
    emergencies: {
      title: 'Nicht für Notfälle',
      text: 'Wenn Sie dringend Hilfe brauchen, wählen Sie sofort den örtlichen Notruf.',
    },
  },
  privacy: {
    title: 'Datenschutz',
    phone: {
      title: 'Auf diesem Telefon',
      text: 'Ihre Messwerte, Laborwerte, Notizen und Gespräche liegen in einer verschlüsselten Datenbank auf diesem Telefon, Dokumente im privaten Ordner der App. Nichts davon gelangt in die Cloud-Sicherung des Telefons. Es gibt kein Konto, keine Werbung und keine Nutzungsanalyse.',
    },
    health: {
      title: 'Ihre Gesundheitsdaten',
      text: 'Mit Ihrer Erlaubnis liest Nadilo Schritte, Schlaf, Ruhepuls, HRV, Glukose und Zyklusdaten für Ihren täglichen Überblick. Es schreibt nie in Ihre Gesundheitsdaten und verkauft nichts davon. Den Zugriff können Sie in den Systemeinstellungen entziehen.',
    },
    ai: {
      title: 'Wenn Sie KI nutzen',
      text: 'Eine Anfrage geht direkt von diesem Telefon an den gewählten Anbieter, zu dessen Bedingungen. Sie enthält Zusammenfassungen wie „Schlaf unter dem üblichen Bereich“ und von Ihnen geprüften Text. Gespeicherte Werte, Dateien, der Wortlaut Ihrer Notizen und Ihr Zyklus werden nie gesendet. Jede Anfrage steht in den Einstellungen.',
    },
    links: {
      title: 'Wenn Sie einen Link teilen',
      text: 'Das Infoblatt wird vor dem Hochladen auf diesem Telefon verschlüsselt. Der Schlüssel steht nur im Link, daher kann unser Server es nicht lesen; er sieht aber Ihre IP-Adresse. Wer den Link hat, kann es 7 Tage lang lesen oder bis Sie ihn widerrufen.',
    },
    deleting: {
      title: 'Wenn Sie löschen',
      text: 'Mit einem Eintrag wird auch gelöscht, was daraus entstand, und seine Links werden widerrufen. „Alle Daten löschen“ in den Einstellungen entfernt alles. Kopien, die Sie oder andere woanders gespeichert haben, lassen sich nicht zurückholen.',
    },
  },
  licences: {
    title: 'Lizenzen',
    subtitle: 'Die offenen Projekte hinter Nadilo',
  },
};
