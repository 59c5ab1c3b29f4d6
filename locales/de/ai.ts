import type { ai as english } from '../en/ai';
import type { Translation } from '../types';

export const ai: Translation<typeof english> = {
  failures: {
    noKey:
      'Verbinden Sie dafür Ihr eigenes KI-Konto. Überblicke und Laborwerte funktionieren auch ohne.',
    keyRejected:
      'Ihr KI-Anbieter akzeptiert Ihren Schlüssel nicht mehr. Ersetzen Sie ihn, um fortzufahren.',
    usageSpent:
      'Die in Ihrem Tarif enthaltene Nutzung ist aufgebraucht. Ihr Anbieter nennt keinen Zeitpunkt für die Erneuerung.',
    noCredit: 'Ihr KI-Konto hat kein Guthaben mehr. Laden Sie es bei Ihrem Anbieter auf.',
    rateLimited: 'Ihr KI-Anbieter bittet um eine kurze Pause.',
    unreachable: 'Ihr KI-Anbieter ist nicht erreichbar. Anfragen sind deshalb pausiert.',
    offline: 'Sie sind offline. Die KI braucht eine Verbindung, alles andere funktioniert weiter.',
    refused: 'Keine Antwort auf diese Anfrage',
    malformed:
      'Die Antwort der KI war nicht lesbar. Versuchen Sie es erneut oder wählen Sie in den Einstellungen ein anderes Modell.',
    notAccepted:
      'Ihr Anbieter hat diese Anfrage nicht angenommen. Wählen Sie in den Einstellungen ein anderes Modell.',
    notSaved:
      'Die Anfrage konnte nicht gespeichert werden. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
  usageResets:
    'Die in Ihrem Tarif enthaltene Nutzung ist aufgebraucht; wieder verfügbar um {{time}}',
  pauseEnds: 'Ihr KI-Anbieter bittet um eine kurze Pause bis {{time}}.',
  timeOnDate: '{{time}} am {{date}}',
  retry: 'Erneut versuchen',
  checkAgain: 'Erneut prüfen',
  stop: 'Stopp',
  writing: 'Schreibt',
  testName: 'Name eines Labortests',
  connect: {
    title: 'KI verbinden',
    key: 'API-Schlüssel',
    keyHint: 'Bleibt im Schlüsselbund dieses Telefons und geht nur an den hier gewählten Anbieter.',
    provider: 'Anbieter',
    compatible: 'Anderer',
    address: 'API-Adresse',
    addressHint: 'Jeder OpenAI-kompatible Dienst.',
    check: 'Prüfen und verbinden',
    done: 'KI verbunden',
    badKey: 'Das sieht nicht wie ein Schlüssel aus. Kopieren Sie ihn erneut bei Ihrem Anbieter.',
    badAddress: 'Geben Sie eine Adresse ein, die mit https:// beginnt.',
    rejected:
      'Der Anbieter hat diesen Schlüssel nicht akzeptiert. Prüfen Sie Schlüssel und Anbieter.',
    unreachable:
      'Der Anbieter war nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    noModels:
      'Der Anbieter nennt für diesen Schlüssel kein Chat-Modell. Prüfen Sie Schlüssel und Adresse.',
  },
  settings: {
    title: 'KI-Konto',
    none: 'Nicht verbunden',
    about:
      'Nadilo nutzt Ihr eigenes Konto, das Ihr Anbieter abrechnet. Gesendet werden nur Zusammenfassungen und von Ihnen geprüfte Texte.',
    model: 'Modell',
    searchModels: 'Modelle suchen',
    noMatch: 'Kein Modell hat diesen Namen.',
    listFailed: 'Die Liste der Modelle konnte nicht geladen werden.',
    replace: 'Schlüssel ersetzen',
    remove: 'Schlüssel entfernen',
    removeTitle: 'Schlüssel entfernen?',
    removeMessage:
      'Die KI-Funktionen ruhen, bis Sie sich wieder verbinden. Ihre Gespräche bleiben.',
    removed: 'Schlüssel entfernt',
  },
  kinds: {
    chat: 'Frage',
    labs: 'Erklärung von Laborwerten',
    read: 'Überblick in Worten',
  },
  sent: {
    title: 'Was gesendet wurde',
    subtitle: 'Jede KI-Anfrage, Wort für Wort',
    emptyTitle: 'Es wurde nichts gesendet',
    emptyLine: 'Jede Anfrage an Ihren KI-Anbieter erscheint hier genau so, wie sie gesendet wurde.',
    kept: 'Die letzten {{limit}} Anfragen bleiben erhalten. Löschen Sie einen Eintrag, verschwinden seine Anfragen hier, aber nicht bei Ihrem Anbieter.',
    instructions: 'Anweisungen von Nadilo',
    user: 'Von Ihnen',
    assistant: 'Frühere Antwort',
  },
  queue: {
    title: 'Wartet auf Versand',
    added: 'Wird gesendet, sobald Sie online sind',
    waiting: 'Wartet seit {{time}}',
    cancel: 'Nicht senden',
    cancelled: 'Wird nicht gesendet',
    otherRecipient:
      'Sie haben dies für {{recipient}} freigegeben. Dieser Anbieter ist nicht mehr verbunden.',
    sendTo: 'An {{recipient}} senden',
  },
  context: {
    chip_one: '{{count}} Zusammenfassung gesendet: {{names}}',
    chip_other: '{{count}} Zusammenfassungen gesendet: {{names}}',
    labRange: 'Referenzbereich {{range}}',
    title: 'Mitgesendet',
    about:
      'Die KI hat nur erfahren, wie diese Werte einzuordnen sind. Die Zahlen unten blieben auf Ihrem Telefon.',
    tag: 'Stichwort im Tagebuch',
    earlierWeeks: 'Nur frühere Wochen',
  },
  explain: {
    button: 'Erklären',
    question_one: 'Diesen Laborwert erklären',
    question_other: 'Diese {{count}} Laborwerte erklären',
    importTitle: 'Laborwerte vom {{date}}',
    edited: 'Sie haben diesen Wert nach der Erklärung geändert.',
  },
  read: {
    button: 'In Worte fassen',
    onDevice: 'Auf diesem Telefon geschrieben',
    onDeviceFailed:
      'Das Modell dieses Telefons konnte das nicht schreiben. Es wurde nichts gesendet.',
  },
  askAbout: 'Dazu fragen',
  dailyGlucose: 'Tägliche Glukose',
};
