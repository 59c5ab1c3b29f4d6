export const today = {
  inputs: {
    yesterday: 'Yesterday',
    byTime: 'By {{time}}',
    notTracked: 'No readings in the four weeks before',
    noBaseline: 'Baseline: {{days}} of {{needed}} days',
    noValue: 'No reading',
    dayNotOver: 'So far today',
    none: 'No readings for this day.',
    methods: {
      sdnn: 'SDNN',
      sdnnAsleep: 'SDNN, asleep',
      rmssd: 'RMSSD',
      rmssdAsleep: 'RMSSD, asleep',
    },
  },
};
