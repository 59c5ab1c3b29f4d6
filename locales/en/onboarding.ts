export const onboarding = {
  step: 'Step {{step}} of {{total}}',
  language: {
    title: 'Welcome to Nadilo',
    line: 'Your health in plain words, kept on your phone. First, choose your language.',
  },
  disclaimer: {
    title: 'Before you begin',
    line: 'Nadilo helps you notice and ask. It doesn’t replace your clinician.',
    accept: 'I understand and accept',
  },
  health: {
    title: 'Read your health data',
    line: 'Your numbers are worked out on this phone and compared only with your own past.',
    note: 'Read only. Nothing is ever written to your health store.',
    steps: {
      name: 'Steps',
      line: 'How much you moved',
    },
    sleepMin: {
      name: 'Sleep',
      line: 'How long you slept',
    },
    restingHr: {
      name: 'Resting heart rate',
      line: 'Your pulse at rest',
    },
    hrv: {
      name: 'HRV',
      line: 'A sign of how you recovered',
    },
    glucose: {
      name: 'Glucose',
      line: 'Only if you track it',
    },
    cycleDay: {
      name: 'Cycle',
      line: 'Context for the morning read',
    },
  },
  ai: {
    title: 'Connect your AI',
    line: 'With a key from your own AI account, Nadilo can answer questions and explain results. You see what is sent first.',
    skip: 'Skip for now',
    note: 'Reads, labs and handouts all work without AI.',
  },
};
