// prettier-ignore
export const SYMPTOM_TAGS = [
  'tired', 'poorSleep', 'stress', 'anxiety', 'lowMood', 'headache', 'pain', 'nausea', 'digestion',
  'dizziness', 'cold', 'fever', 'allergy', 'palpitations', 'breathless',
] as const;

const HABIT_TAGS = ['exercise', 'alcohol', 'caffeine', 'lateMeal', 'travel'] as const;

/** All that a note can tell the AI. The list is closed, so no word of the note can get out. */
export const TAGS = ['feelingWell', ...SYMPTOM_TAGS, ...HABIT_TAGS] as const;

export type Tag = (typeof TAGS)[number];
