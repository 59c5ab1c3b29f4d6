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

type Translated = Record<'en' | 'fr' | 'de' | 'hi' | 'zh-Hans' | 'es', string>;

/** One entry of a group's file. */
export interface BiomarkerEntry {
  /** Stored with each result, so it never changes. */
  id: string;
  /** The usual unit. Empty for a ratio, INR or pH. */
  unit: string;
  /**
   * Units of other kinds, each with how much of the usual unit it equals. Null means that the unit
   * is in use but has no fixed conversion. Other prefixes (g/L for mg/dL) need no entry.
   */
  factors?: Partial<Record<string, number | null>>;
  /** Added after a factor, where two scales don't share a zero. */
  offset?: number;
  /** Each LOINC code, with a unit of the kind that it stands for. */
  loinc: Partial<Record<string, string>>;
  names: Translated;
  /** Other printed names. Case, accents, punctuation and word order don't matter. */
  aliases: string[];
  about: Translated;
}

/** An analyte, in one specimen, as one kind of quantity. */
export interface Biomarker extends BiomarkerEntry {
  group: BiomarkerGroup;
  specimen: Specimen;
}
