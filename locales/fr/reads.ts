import type { reads as english } from '../en/reads';
import type { Translation } from '../types';

export const reads: Translation<typeof english> = {
  kinds: { morning: 'Point du matin', midday: 'Point de midi', evening: 'Bilan du soir' },
  signals: {
    sleepMin: 'Sommeil',
    hrv: 'VFC',
    restingHr: 'Pouls au repos',
    glucose: 'Glycémie',
    steps: 'Pas',
  },
  units: { sleepMin: 'h', hrv: 'ms', restingHr: 'bpm', steps: 'pas' },
  stepCount_one: '{{number}} pas',
  stepCount_other: '{{number}} pas',
  hoursAndMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
  minutes: '{{minutes}}\u00a0min',
  vitality: 'Vitalité',
  vitalityCount: '{{inside}} sur {{total}}',
  vitalityInRange: '{{inside}} sur {{total}} dans la plage',
  usually: 'D’habitude {{range}}',
  flags: {
    wellBelow: 'Nettement en dessous',
    below: 'Un peu en dessous',
    inside: 'Dans la plage',
    above: 'Un peu au-dessus',
    wellAbove: 'Nettement au-dessus',
  },
  positions: {
    wellBelow: 'nettement en dessous de votre plage habituelle',
    below: 'un peu en dessous de votre plage habituelle',
    inside: 'dans votre plage habituelle',
    above: 'un peu au-dessus de votre plage habituelle',
    wellAbove: 'nettement au-dessus de votre plage habituelle',
  },
  statements: {
    sleepMin: 'Votre durée de sommeil est {{position}}',
    hrv: 'Votre VFC est {{position}}',
    restingHr: 'Votre pouls au repos est {{position}}',
    glucose: 'Votre glycémie du jour est {{position}}',
    glucoseYesterday: 'Hier, votre glycémie était {{position}}',
    steps: 'Vos pas de la journée sont {{position}}',
    stepsYesterday: 'Hier, vos pas étaient {{position}}',
    stepsSoFar: 'Pour l’instant, vos pas sont {{position}}',
  },
  sentence: '{{statement}}.',
  betweenSentences: ' ',
  steady: {
    morning: 'Un début de journée stable',
    midday: 'Une journée stable jusqu’ici',
    evening: 'Une journée stable',
  },
  empty: {
    headline: 'Pas encore de mesures',
    body: 'Vos points commenceront dès que l’app de santé du téléphone partagera votre sommeil, vos pas ou vos données cardiaques.',
  },
  building: {
    headline: 'Votre référence se construit',
    body: 'Vos mesures ne sont comparées qu’à votre propre passé. Dès qu’un signal a {{days}} jours d’historique, vos points commencent.',
  },
  waiting: {
    headline: 'Les mesures du jour ne sont pas encore là',
    body: 'Vos plages habituelles sont prêtes. Si vous portez une montre ou une bague, ouvrez son app pour la synchroniser.',
  },
  night: {
    all: 'Sommeil, VFC et pouls au repos sont ceux d’une nuit ordinaire.',
    sleepAndHrv: 'Le sommeil et la VFC sont ceux d’une nuit ordinaire.',
    sleepAndHeart: 'Le sommeil et le pouls au repos sont ceux d’une nuit ordinaire.',
    hrvAndHeart: 'La VFC et le pouls au repos sont ceux d’une nuit ordinaire.',
    sleep: 'Vous avez dormi à peu près autant que d’habitude.',
    hrv: 'Votre VFC est celle d’une nuit ordinaire.',
    heart: 'Votre pouls au repos est celui d’une nuit ordinaire.',
    missing: 'Le sommeil de cette nuit n’a pas encore été transmis.',
  },
  oneDay: {
    below: 'Un jour plus bas est courant\u00a0; plusieurs de suite en disent davantage.',
    above: 'Un jour plus haut est courant\u00a0; plusieurs de suite en disent davantage.',
  },
  run: {
    below: 'Cela fait {{days}} jours de suite en dessous.',
    above: 'Cela fait {{days}} jours de suite au-dessus.',
    week: 'Cela fait au moins une semaine hors de cette plage.',
  },
  weekSteps: 'Ces sept derniers jours, vous avez fait {{steps}} par jour en moyenne.',
  pace: {
    usual: 'Avec {{steps}} à {{time}}, vous êtes dans votre rythme habituel.',
    below: 'Avec {{steps}} à {{time}}, la journée est pour l’instant plus calme que d’habitude.',
    above: 'Avec {{steps}} à {{time}}, la journée est pour l’instant plus active que d’habitude.',
    restOfDay: 'Si la suite est ordinaire, vous finirez autour de {{steps}}.',
    total: 'Vous avez fait {{steps}} jusqu’ici.',
    totalAgainstDay:
      'Vous avez fait {{steps}} jusqu’ici. Une journée entière compte d’habitude {{range}}.',
    none: 'Aucun pas n’a été transmis aujourd’hui\u00a0: il n’y a pas encore de rythme à comparer.',
  },
  recap: {
    steps: 'La journée totalise {{steps}}.',
    stepsAndSleep: 'La journée totalise {{steps}}, après {{sleep}} de sommeil.',
    allInside: 'Rien n’est sorti de votre plage habituelle.',
    noneInside:
      'Cette journée diffère de vos journées habituelles, ce qui arrive de temps en temps.',
    someInside_one: '{{count}} de vos {{total}} signaux est resté dans sa plage habituelle.',
    someInside_other: '{{count}} de vos {{total}} signaux sont restés dans leur plage habituelle.',
  },
  weekSleep: {
    usual: 'Ces sept derniers jours, vous avez dormi {{sleep}} par nuit, comme d’habitude.',
    less: 'Ces sept derniers jours, vous avez dormi {{sleep}} par nuit, soit {{difference}} de moins que d’habitude.',
    more: 'Ces sept derniers jours, vous avez dormi {{sleep}} par nuit, soit {{difference}} de plus que d’habitude.',
  },
  look: {
    up: {
      sleepMin: 'Vous dormez plus qu’il y a trois mois',
      hrv: 'Votre VFC est plus haute qu’il y a trois mois',
      restingHr: 'Votre pouls au repos est plus haut qu’il y a trois mois',
      glucose: 'Votre glycémie est plus haute qu’il y a trois mois',
      steps: 'Vous marchez plus qu’il y a trois mois',
    },
    down: {
      sleepMin: 'Vous dormez moins qu’il y a trois mois',
      hrv: 'Votre VFC est plus basse qu’il y a trois mois',
      restingHr: 'Votre pouls au repos est plus bas qu’il y a trois mois',
      glucose: 'Votre glycémie est plus basse qu’il y a trois mois',
      steps: 'Vous marchez moins qu’il y a trois mois',
    },
    averages:
      'La moyenne quotidienne est passée de {{from}} les quatre premières semaines à {{to}} les quatre dernières.',
    only: 'C’est le seul changement notable.',
    others_one: '{{count}} autre signal a aussi changé de façon notable.',
    others_other: '{{count}} autres signaux ont aussi changé de façon notable.',
    steady: {
      headline: 'Trois mois stables',
      body: 'Vos quatre dernières semaines ressemblent aux quatre premières. Aucun signal n’a bougé plus qu’il ne le fait d’un jour à l’autre.',
    },
    sparse: {
      headline: 'Trop peu de mesures pour comparer',
      body: 'Pour repérer un changement, il faut sept jours de mesures dans les quatre premières semaines comme dans les quatre dernières.',
    },
  },
};
