import type { today as english } from '../en/today';
import type { Translation } from '../types';

export const today: Translation<typeof english> = {
  goodMorning: 'Bonjour',
  refresh: 'Actualiser',
  settings: 'Réglages',
  earlier: 'Points précédents',
  readingsSoFar: 'Mesures du jour',
  daysToGo_one: 'Encore {{count}} jour',
  daysToGo_other: 'Encore {{count}} jours',
  cycle: 'Jour {{day}} de votre cycle, qui peut faire varier un peu ces mesures.',
  subjects: { midday: 'Votre rythme', evening: 'La journée en bref' },
  bars: { steps: 'Pas par heure, habitude en gris', sleep: 'Sommeil par nuit, habitude en gris' },
  shortNames: {
    sleepMin: 'Sommeil',
    hrv: 'VFC',
    restingHr: 'Pouls',
    glucose: 'Glycémie',
    steps: 'Pas',
  },
  lead: {
    label: 'L’essentiel',
    info: 'Chaque signal est comparé à vos 28 derniers jours, et le plus éloigné de sa plage habituelle ouvre le point. «\u00a0Un peu\u00a0» signifie moins de deux écarts-types de votre moyenne, «\u00a0nettement\u00a0» deux ou plus.\n\nHabituel veut dire habituel pour vous, et ne dit rien de ce qui est sain. Tout est calculé sur votre téléphone.',
  },
  vitality: {
    inRange: 'Dans la plage',
    opens: 'Ouvre la liste des mesures',
    info: 'La Vitalité compte les signaux situés dans votre plage habituelle\u00a0: votre moyenne des 28 jours précédents, plus ou moins un écart-type. Un signal compte dès qu’il a 7 jours d’historique et une mesure pour la journée.\n\nLa plage est étroite\u00a0: la plupart des jours, au moins un signal en sort. Ce n’est pas un score à battre.',
  },
  fromYesterday: {
    both: 'Les pas et la glycémie sont ceux d’hier.',
    steps: 'Les pas sont ceux d’hier.',
    glucose: 'La glycémie est celle d’hier.',
  },
  metabolic: {
    label: 'Métabolisme',
    latest: 'Glycémie en {{unit}}, {{age}}.',
    info: 'Votre dernière glycémie, à côté du sommeil, des pas et du pouls au repos. Une mesure isolée monte et descend avec les repas\u00a0: elle est affichée sans être évaluée. La Vitalité utilise la moyenne de la journée.\n\nNe fondez aucune décision de traitement sur cette carte\u00a0: les mesures peuvent arriver avec des heures de retard.',
  },
  age: {
    minutes_one: 'il y a {{count}} min',
    minutes_other: 'il y a {{count}} min',
    hours_one: 'il y a {{count}} heure',
    hours_other: 'il y a {{count}} heures',
    days_one: 'il y a {{count}} jour',
    days_other: 'il y a {{count}} jours',
  },
  sync: {
    first: 'Lecture de vos données de santé…',
    done: 'À jour',
    slow: 'Votre app de santé tarde à répondre. Voici vos dernières mesures enregistrées.',
    incomplete:
      'Certaines mesures n’ont pas pu être actualisées. Voici les dernières enregistrées.',
    noAnswer: 'Votre app de santé n’a pas répondu. Réessayez dans un instant.',
    noAccess:
      'Nadilo n’a pas accès à vos données de santé\u00a0: ces mesures ne seront pas actualisées.',
  },
  access: {
    asked:
      'Votre app de santé n’a rien partagé de récent. Elle est peut-être vide, ou Nadilo n’a pas le droit de la lire.',
    notAsked:
      'Autorisez Nadilo à lire vos données de santé pour recevoir trois points par jour. Rien n’y est jamais écrit.',
    denied:
      'Nadilo n’a pas le droit de lire vos données de santé. Autorisez l’accès pour recevoir vos points. Rien n’y est jamais écrit.',
    unavailable:
      'Nadilo ne trouve pas d’app de santé sur ce téléphone. Les autres onglets fonctionnent sans elle.',
    recheck: 'Revérifier l’accès',
    stillEmpty: 'Toujours aucune mesure',
    openSettings: 'Ouvrir les réglages de santé',
    appleHealth: {
      where: 'Dans Santé, touchez votre photo, puis Apps, puis Nadilo.',
      missing: 'Santé d’Apple n’est pas disponible sur cet appareil.',
    },
    healthConnect: {
      where: 'Dans Santé Connect, touchez Autorisations des applis, puis Nadilo.',
      missing: 'Installez ou mettez à jour Santé Connect, puis revérifiez.',
    },
  },
  inputs: {
    label: 'Mesures utilisées',
    yesterday: 'Hier',
    byTime: 'À {{time}}',
    notTracked: 'Aucune mesure en quatre semaines',
    noBaseline_one: 'Encore {{count}} jour pour sa référence',
    noBaseline_other: 'Encore {{count}} jours pour sa référence',
    noValue: 'Aucune mesure',
    partial: 'Journée partielle',
    none: 'Aucune mesure pour ce jour.',
    methods: {
      sdnn: 'SDNN',
      sdnnAsleep: 'SDNN, pendant le sommeil',
      rmssd: 'RMSSD',
      rmssdAsleep: 'RMSSD, pendant le sommeil',
    },
  },
  chart: {
    band: 'Un jour habituel\u00a0: {{range}}',
    summary: 'Graphique\u00a0: {{name}}, jour par jour. Minimum {{lowest}}, maximum {{highest}}.',
    empty: 'Aucune journée entière à afficher sur cette période.',
  },
  detail: {
    label: 'Jour par jour',
    info: 'La bande est votre plage habituelle actuelle\u00a0: votre moyenne des 28 derniers jours, plus ou moins un écart-type. Un jour sans mesure laisse un vide, jamais un zéro.\n\nChaque appareil mesure la VFC et le pouls au repos à sa façon\u00a0: le graphique n’en montre qu’un à la fois.',
    spans: { fourWeeks: '4 semaines', threeMonths: '3 mois', year: '1 an' },
    about: 'De quoi s’agit-il',
    recent: '7 derniers jours',
  },
  about: {
    sleepMin:
      'Le temps passé à dormir, siestes comprises. Le temps d’éveil au lit ne compte pas, et une nuit appartient au jour du réveil.',
    hrv: 'La variabilité de la fréquence cardiaque mesure à quel point l’intervalle entre deux battements varie. Elle diffère beaucoup d’une personne à l’autre et baisse souvent après une nuit courte, un effort intense, de l’alcool ou du stress.',
    restingHr:
      'Le rythme de votre cœur au repos. Il évolue lentement avec la forme physique, et d’un jour à l’autre avec le sommeil, la chaleur, le stress et la maladie.',
    glucose:
      'La moyenne des glycémies de la journée. Les repas, l’activité et le sommeil la font varier, tout comme l’heure des mesures.',
    steps:
      'Le total du jour selon votre app de santé\u00a0: les pas relevés à la fois par le téléphone et la montre ne comptent qu’une fois. En journée, il est comparé à votre total habituel à la même heure.',
  },
  look: {
    title: 'Vue sur 90 jours',
    info: 'La moyenne des 28 derniers jours est comparée à celle des 28 premiers. Un changement est notable s’il atteint un écart-type de ces premiers jours. Chaque bande est votre plage habituelle des 28 derniers.\n\nLa vue avance une fois par semaine, car les changements lents ne se voient pas d’un jour à l’autre.',
    counting:
      'La vue longue s’ouvre quand 90 jours ont une mesure. Elle révèle les changements lents que les journées isolées cachent.',
    refreshes: 'Prochaine actualisation le {{date}}',
    lately: 'récemment',
    steady: 'Stable',
    up: 'En hausse (avant\u00a0: {{from}})',
    down: 'En baisse (avant\u00a0: {{from}})',
  },
};
