import type { Specimen } from '@/data/biomarkers/types';
import { memoise } from './memoise';
import { anyWord, fold } from './text';
import { unitMeanings } from './units/recognise';

/** 尿 is also in the words for uric acid, urea, diabetes and natriuretic peptide. */
export const URINE_WORDS = [
  '[a-z]*urin|urin(?:e|es|ary|alysis|aires?|ari[oa]s?|status|sediment|analyse|untersuchung)|ur',
  'harn(?:status|sediment|analyse)?|orina|ur[oi]analisis',
  // "U-Albumin", "Uri-Glucosa", "Eiweiß i.U."
  '(?<!\\S)(?:u(?:ri)?[-—](?=[a-z]{2})|i\\. ?u)',
  '(?<![糖钠利])尿(?![酸素])液?|小便|मूत्र|पेशाब|यूरिन',
];
const SERUM_WORDS = ['serum|serique|serico|suero|plasma(?:tique)?|ser|血清|血浆|सीरम|प्लाज्मा'];

const SERUM = anyWord(SERUM_WORDS);
const BLOOD = anyWord([
  ...SERUM_WORDS,
  'blood|bld|sang(?:uine?)?|[a-z]*blut(?:bild)?|sangre|全血|血液|血常规|静脉血|रक्त|खून',
]);
const OTHER_SPECIMENS: [Specimen, RegExp][] = [
  ['urine', anyWord([...URINE_WORDS, '[a-z]{4,}uri[ae]'])],
  [
    'stool',
    anyWord(['stool|fa?ec(?:al|ale|es)|selles|stuhl|heces|粪|大便|便常规|(?<!\\S)मल(?!\\S)']),
  ],
  ['saliva', anyWord(['saliv(?:a|e|ary|aire|al)|speichel|唾液(?!酸)|(?<!\\S)लार(?!\\S)'])],
  ['spinalFluid', anyWord(['csf|(?<!p[- ]?)lcr|[a-z]*spinal|liquor|cefalorraquideo|脑脊液'])],
  [
    'other',
    anyWord([
      'fluid|semen|sperm[ae]?|sweat|pleurale?|synoviale?|peritoneal|ascit[a-z]+|dialysate',
      'punktat|ejakulat|精液|胸水|腹水|वीर्य',
    ]),
  ],
];
const URINE_UNIT_KIND = /PowerField$|^(?:mass|substance|charge)\/time$/;

const otherSpecimenIn = (folded: string): Specimen | null =>
  OTHER_SPECIMENS.find(([, pattern]) => pattern.test(folded))?.[0] ?? null;

/** The specimen that a heading names. Null when it names none, or both serum and another. */
export const specimenIn = memoise((text): Specimen | null => {
  const folded = fold(text);
  const other = otherSpecimenIn(folded);
  if (other) return SERUM.test(folded) ? null : other;
  return BLOOD.test(folded) ? 'blood' : null;
});

/** "Blood" in a test's name settles nothing: red blood cells are counted in urine too. */
const specimenInName = memoise((name): Specimen | null => {
  const folded = fold(name);
  return SERUM.test(folded) ? 'blood' : otherSpecimenIn(folded);
});

/** What a row's name, heading or unit says, in that order. Null leaves it to the catalogue. */
export function specimenOfRow(name: string, section: string, unit: string): Specimen | null {
  const ofSection = specimenIn(section);
  // Reports list urine tests under general headings such as "Blood and other tests".
  const stated = specimenInName(name) ?? (ofSection === 'blood' ? null : ofSection);
  if (stated) return stated;
  return unitMeanings(unit).some(({ kind }) => URINE_UNIT_KIND.test(kind)) ? 'urine' : null;
}
