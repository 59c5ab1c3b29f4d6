import type { today as english } from '../en/today';
import type { Translation } from '../types';

export const today: Translation<typeof english> = {
  goodMorning: 'Guten Morgen',
  refresh: 'Aktualisieren',
  settings: 'Einstellungen',
  earlier: 'Frühere Überblicke',
  readingsSoFar: 'Bisherige Messwerte',
  daysToGo_one: 'Noch {{count}} Tag',
  daysToGo_other: 'Noch {{count}} Tage',
  cycle: 'Tag {{day}} Ihres Zyklus, der diese Werte leicht verschieben kann.',
  subjects: { midday: 'Ihr Tempo', evening: 'Der Tag in Kürze' },
  bars: { steps: 'Schritte je Stunde, grau: üblich', sleep: 'Schlaf je Nacht, grau: üblich' },
  shortNames: {
    sleepMin: 'Schlaf',
    hrv: 'HRV',
    restingHr: 'Ruhepuls',
    glucose: 'Glukose',
    steps: 'Schritte',
  },
  lead: {
    label: 'Das Wichtigste',
    info: 'Jedes Signal wird mit Ihren letzten 28 Tagen verglichen. Was am weitesten vom üblichen Bereich entfernt ist, steht oben. „Etwas“ heißt weniger als zwei Standardabweichungen von Ihrem Mittelwert, „deutlich“ zwei oder mehr.\n\nÜblich heißt üblich für Sie und sagt nichts darüber, was gesund ist. Alles wird auf Ihrem Telefon berechnet.',
  },
  vitality: {
    inRange: 'Im Bereich',
    opens: 'Öffnet die Liste der Messwerte',
    info: 'Die Vitalität zählt die Signale in Ihrem üblichen Bereich: Ihr Mittelwert der 28 Tage davor, plus/minus eine Standardabweichung. Ein Signal zählt, sobald es 7 Tage Verlauf und einen Wert für den Tag hat.\n\nDer Bereich ist eng, an den meisten Tagen liegt mindestens ein Signal außerhalb. Es ist keine Punktzahl, die es zu schlagen gilt.',
  },
  fromYesterday: {
    both: 'Schritte und Glukose sind von gestern.',
    steps: 'Die Schritte sind von gestern.',
    glucose: 'Die Glukose ist von gestern.',
  },
  metabolic: {
    label: 'Stoffwechsel',
    latest: 'Glukose in {{unit}}, {{age}}.',
    info: 'Ihr letzter Glukosewert neben Schlaf, Schritten und Ruhepuls. Ein einzelner Wert steigt und fällt mit den Mahlzeiten, daher wird er gezeigt, aber nicht eingeordnet. Die Vitalität nutzt den Tagesmittelwert.\n\nTreffen Sie anhand dieser Karte keine Therapieentscheidungen: Werte können Stunden später eintreffen.',
  },
  age: {
    minutes_one: 'vor {{count}} Minute',
    minutes_other: 'vor {{count}} Minuten',
    hours_one: 'vor {{count}} Stunde',
    hours_other: 'vor {{count}} Stunden',
    days_one: 'vor {{count}} Tag',
    days_other: 'vor {{count}} Tagen',
  },
  sync: {
    first: 'Ihre Gesundheitsdaten werden gelesen …',
    done: 'Auf dem neuesten Stand',
    slow: 'Ihre Gesundheits-App antwortet langsam. Sie sehen die zuletzt gespeicherten Werte.',
    incomplete:
      'Einige Werte ließen sich nicht aktualisieren. Sie sehen die zuletzt gespeicherten.',
    noAnswer: 'Ihre Gesundheits-App hat nicht geantwortet. Prüfen Sie es gleich noch einmal.',
    noAccess:
      'Nadilo hat keinen Zugriff auf Ihre Gesundheits-App. Diese Werte werden nicht aktualisiert.',
  },
  access: {
    asked:
      'Ihre Gesundheits-App hat nichts Aktuelles geteilt. Vielleicht ist sie leer, oder Nadilo darf sie nicht lesen.',
    notAsked:
      'Lassen Sie Nadilo Ihre Gesundheits-App lesen, um täglich drei kurze Überblicke zu erhalten. Geschrieben wird dort nie etwas.',
    denied:
      'Nadilo darf Ihre Gesundheits-App nicht lesen. Erlauben Sie es, um Ihre Überblicke zu erhalten. Geschrieben wird dort nie etwas.',
    unavailable:
      'Nadilo findet auf diesem Telefon keine Gesundheits-App. Die anderen Tabs funktionieren auch ohne.',
    recheck: 'Zugriff erneut prüfen',
    stillEmpty: 'Weiterhin keine Messwerte',
    openSettings: 'Gesundheits-App öffnen',
    appleHealth: {
      where: 'Tippen Sie in Health auf Ihr Bild, dann auf „Apps“ und „Nadilo“.',
      missing: 'Apple Health ist auf diesem Gerät nicht verfügbar.',
    },
    healthConnect: {
      where: 'Tippen Sie in Health Connect auf „App-Berechtigungen“ und dann auf „Nadilo“.',
      missing: 'Installieren oder aktualisieren Sie Health Connect und prüfen Sie dann erneut.',
    },
  },
  inputs: {
    label: 'Messwerte',
    yesterday: 'Gestern',
    byTime: 'Bis {{time}}',
    notTracked: 'Seit vier Wochen keine Werte',
    noBaseline_one: 'Der Basislinie fehlt noch {{count}} Tag',
    noBaseline_other: 'Der Basislinie fehlen noch {{count}} Tage',
    noValue: 'Kein Messwert',
    partial: 'Teil des Tages',
    none: 'Keine Messwerte für diesen Tag.',
    methods: {
      sdnn: 'SDNN',
      sdnnAsleep: 'SDNN, im Schlaf',
      rmssd: 'RMSSD',
      rmssdAsleep: 'RMSSD, im Schlaf',
    },
  },
  chart: {
    band: 'Ein üblicher Tag: {{range}}',
    summary: 'Diagramm: {{name}}, Tag für Tag. Niedrigster Wert {{lowest}}, höchster {{highest}}.',
    empty: 'In diesem Zeitraum gibt es keine vollständigen Tage.',
  },
  detail: {
    label: 'Tag für Tag',
    info: 'Das Band ist Ihr derzeit üblicher Bereich: Ihr Mittelwert der letzten 28 Tage, plus/minus eine Standardabweichung. Ein Tag ohne Messwert ist eine Lücke, nie eine Null.\n\nGeräte messen HRV und Ruhepuls unterschiedlich, daher zeigt das Diagramm immer nur eines.',
    spans: { fourWeeks: '4 Wochen', threeMonths: '3 Monate', year: '1 Jahr' },
    about: 'Was das ist',
    recent: 'Letzte 7 Tage',
  },
  about: {
    sleepMin:
      'Die Zeit, die Sie geschlafen haben, samt Nickerchen. Wachliegen zählt nicht, und eine Nacht gehört zum Tag des Aufwachens.',
    hrv: 'Die HRV gibt an, wie stark die Zeit zwischen zwei Herzschlägen schwankt. Sie ist von Mensch zu Mensch sehr verschieden und sinkt oft nach kurzem Schlaf, hartem Training, Alkohol oder Stress.',
    restingHr:
      'Wie oft Ihr Herz in Ruhe schlägt. Der Wert ändert sich langsam mit der Fitness und von Tag zu Tag mit Schlaf, Hitze, Stress und Krankheit.',
    glucose:
      'Der Mittelwert der Glukosewerte des Tages. Mahlzeiten, Bewegung und Schlaf beeinflussen ihn, ebenso die Uhrzeit der Messungen.',
    steps:
      'Die Tagessumme Ihrer Gesundheits-App. Schritte, die Telefon und Uhr erfasst haben, zählen einmal. Tagsüber wird sie mit Ihrer üblichen Summe zur selben Stunde verglichen.',
  },
  look: {
    title: '90-Tage-Blick',
    info: 'Der Mittelwert der letzten 28 Tage wird mit dem der ersten 28 verglichen. Merklich ist eine Veränderung ab einer Standardabweichung dieser ersten Tage. Jedes Band ist Ihr üblicher Bereich der letzten 28.\n\nDer Blick rückt einmal pro Woche weiter, denn langsame Veränderungen zeigen sich nicht von heute auf morgen.',
    counting:
      'Der lange Blick öffnet sich, sobald 90 Tage einen Messwert haben. Er zeigt langsame Veränderungen, die einzelne Tage verbergen.',
    refreshes: 'Nächste Aktualisierung: {{date}}',
    lately: 'zuletzt',
    steady: 'Stabil',
    up: 'Gestiegen, zuvor {{from}}',
    down: 'Gesunken, zuvor {{from}}',
  },
};
