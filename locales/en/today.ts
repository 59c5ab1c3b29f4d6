export const today = {
  goodMorning: 'Good morning',
  refresh: 'Refresh',
  settings: 'Settings',
  earlier: 'Earlier reads',
  readingsSoFar: 'Readings so far',
  daysToGo_one: '{{count}} day to go',
  daysToGo_other: '{{count}} days to go',
  cycle: 'Day {{day}} of your cycle, which can nudge these numbers.',
  subjects: { midday: 'Momentum', evening: 'The day in short' },
  bars: { steps: 'Steps by the hour, against usual', sleep: 'Sleep by night, against usual' },
  shortNames: {
    sleepMin: 'Sleep',
    hrv: 'HRV',
    restingHr: 'Resting HR',
    glucose: 'Glucose',
    steps: 'Steps',
  },
  lead: {
    label: 'One big thing',
    info: 'Each signal is compared with your own last 28 days, and the one furthest from its usual range leads the read. “A little” is under two standard deviations from your average, and “well” is two or more.\n\nUsual means usual for you. It says nothing about what is healthy. All of this is worked out on your phone.',
  },
  vitality: {
    inRange: 'In range',
    opens: 'Opens the list of inputs',
    info: 'Vitality counts the signals that are inside your usual range: your average over the 28 days before, plus or minus one standard deviation. A signal counts once it has 7 days behind it and a reading for the day.\n\nThe range is narrow, so on most days at least one signal is outside it. It is not a score to beat.',
  },
  fromYesterday: {
    both: 'Steps and glucose are yesterday’s.',
    steps: 'Steps are yesterday’s.',
    glucose: 'Glucose is yesterday’s.',
  },
  metabolic: {
    label: 'Metabolic',
    latest: 'Glucose in {{unit}}, {{age}}.',
    info: 'Your latest glucose reading, beside the sleep, steps and resting heart rate around it. A single reading rises and falls with meals, so it is shown and not judged. Vitality uses the whole day’s average.\n\nDon’t use this card for treatment decisions: readings can reach your health store hours late.',
  },
  age: {
    minutes_one: '{{count}} min ago',
    minutes_other: '{{count}} min ago',
    hours_one: '{{count}} hour ago',
    hours_other: '{{count}} hours ago',
    days_one: '{{count}} day ago',
    days_other: '{{count}} days ago',
  },
  sync: {
    first: 'Reading your health store…',
    done: 'Up to date',
    slow: 'Your health store is slow to answer. These are your last saved readings.',
    incomplete: 'Some readings couldn’t be updated. These are your last saved ones.',
    noAnswer: 'Your health store didn’t answer. Check again in a moment.',
    noAccess: 'Nadilo has no access to your health store, so these readings won’t update.',
  },
  access: {
    asked:
      'Your health store hasn’t shared anything recent. It may be empty, or Nadilo may not be allowed to read it.',
    notAsked:
      'Let Nadilo read your health store to get three short reads a day. It never writes to it.',
    denied:
      'Nadilo isn’t allowed to read your health store. Allow it to get your reads. It never writes to it.',
    unavailable:
      'Nadilo can’t find a health store on this phone. Labs, Ask, Journal and Prepare work without one.',
    recheck: 'Check access again',
    stillEmpty: 'Still no readings',
    openSettings: 'Open health settings',
    appleHealth: {
      where: 'In Health, tap your picture, then Apps, then Nadilo.',
      missing: 'Apple Health isn’t available on this device.',
    },
    healthConnect: {
      where: 'In Health Connect, tap App permissions, then Nadilo.',
      missing: 'Install or update Health Connect, then check again.',
    },
  },
  inputs: {
    label: 'Inputs',
    yesterday: 'Yesterday',
    byTime: 'By {{time}}',
    notTracked: 'No readings in four weeks',
    noBaseline_one: 'Its baseline needs {{count}} more day',
    noBaseline_other: 'Its baseline needs {{count}} more days',
    noValue: 'No reading',
    partial: 'Part of the day',
    none: 'No readings for this day.',
    methods: {
      sdnn: 'SDNN',
      sdnnAsleep: 'SDNN, asleep',
      rmssd: 'RMSSD',
      rmssdAsleep: 'RMSSD, asleep',
    },
  },
  chart: {
    band: 'A usual day: {{range}}',
    summary: 'Chart: {{name}}, day by day. Lowest {{lowest}}, highest {{highest}}.',
    empty: 'No whole days to chart in this period.',
  },
  detail: {
    label: 'Day by day',
    info: 'The band is your usual range now: your average over the last 28 days, plus or minus one standard deviation. A day without a reading is a gap, never a zero.\n\nDevices measure HRV and resting heart rate differently, so the chart shows one device at a time.',
    spans: { fourWeeks: '4 weeks', threeMonths: '3 months', year: '1 year' },
    about: 'What it is',
    recent: 'Last 7 days',
  },
  about: {
    sleepMin:
      'The time you spent asleep, naps included. Lying awake in bed isn’t counted, and a night belongs to the day you woke up.',
    hrv: 'Heart rate variability is how much the time between heartbeats varies. It differs widely between people, and often dips after short sleep, hard exercise, alcohol or stress.',
    restingHr:
      'How often your heart beats when you are at rest. It moves slowly with fitness, and from day to day with sleep, heat, stress and illness.',
    glucose:
      'The average of the day’s glucose readings. Meals, movement and sleep all move it, and so does the time of day at which you measure.',
    steps:
      'Your health store’s total for the day, with steps that both a phone and a watch recorded counted once. During the day, it is compared with your usual total by the same hour.',
  },
  look: {
    title: '90-day look',
    info: 'The average of the last 28 days is compared with that of the first 28. A change is notable when it is at least one standard deviation of those first days. Each band is your usual range over the last 28.\n\nThe look moves on once a week, since slow changes don’t show from one day to the next.',
    counting:
      'The long view opens once 90 days have a reading. It shows the slow changes that single days hide.',
    refreshes: 'Refreshes on {{date}}',
    lately: 'lately',
    steady: 'Steady',
    up: 'Up from {{from}}',
    down: 'Down from {{from}}',
  },
};
