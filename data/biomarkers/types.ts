/** In the order in which lists show them. */
export const BIOMARKER_GROUPS = [
  'metabolic',
  'lipids',
  'bloodCount',
  'kidney',
  'electrolytes',
  'liver',
  'thyroid',
  'iron',
  'vitamins',
  'inflammation',
  'heart',
  'clotting',
  'hormones',
  'tumourMarkers',
  'urine',
] as const;

export type BiomarkerGroup = (typeof BIOMARKER_GROUPS)[number];

/** Whole blood, serum and plasma are all `blood`: laboratories name them interchangeably. */
export const SPECIMENS = ['blood', 'urine', 'stool', 'saliva', 'spinalFluid', 'other'] as const;

export type Specimen = (typeof SPECIMENS)[number];

export type Translated = Record<'en' | 'fr' | 'de' | 'hi' | 'zh-Hans' | 'es', string>;
