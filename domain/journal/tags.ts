/** All that a note can tell the AI. The list is closed, so no word of the note can get out. */
// prettier-ignore
export const TAGS = [
  'feelingWell', 'tired', 'poorSleep', 'stress', 'anxiety', 'lowMood',
  'headache', 'pain', 'nausea', 'digestion', 'dizziness', 'cold', 'fever', 'allergy',
  'palpitations', 'breathless', 'exercise', 'alcohol', 'caffeine', 'lateMeal', 'travel',
] as const;

export type Tag = (typeof TAGS)[number];
