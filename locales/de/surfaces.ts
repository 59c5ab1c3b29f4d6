import type { surfaces as english } from '../en/surfaces';
import type { Translation } from '../types';

export const surfaces: Translation<typeof english> = {
  stages: {
    redacting: 'Wird geschwärzt',
    sending: 'Wird gesendet',
    writing: 'Wird geschrieben',
    done: 'Fertig',
  },
  openApp: 'Nadilo öffnen',
  shortLines: {
    building: 'Basislinie entsteht',
    waiting: 'Warten auf Messwerte',
    stale: 'Bitte aktualisieren',
  },
  stale: {
    caption: 'Letzter Überblick: {{date}}',
    headline: 'Öffnen Sie Nadilo am Telefon für den heutigen Überblick',
  },
  onDevice: {
    title: 'KI auf dem Gerät',
    summary: {
      on: 'Schreibt kurze Überblicke auf diesem Telefon',
      off: 'Aus',
      unavailable: 'Nicht verfügbar',
    },
    switch: 'Kurze Überblicke auf diesem Telefon schreiben',
    availability: {
      available:
        'Apple Intelligence ergänzt Ihren Überblick um ein paar Worte. Das braucht weder Schlüssel noch Verbindung, und nichts verlässt das Telefon.',
      unsupportedDevice:
        'Dieses Telefon hat kein Modell, das Nadilo nutzen kann. Nötig ist ein iPhone mit Apple Intelligence und iOS 26 oder neuer.',
      switchedOff:
        'Apple Intelligence ist ausgeschaltet. Schalten Sie es in den Einstellungen Ihres iPhones ein und kehren Sie dann zurück.',
      downloading: 'Ihr iPhone lädt sein Modell noch. Sehen Sie etwas später wieder nach.',
      unsupportedLanguage:
        'Das Modell auf diesem iPhone kann noch nicht in dieser Sprache schreiben.',
    },
  },
};
