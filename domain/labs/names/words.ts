import { CHINESE_FILLERS, FILLER_WORDS, SYNONYMS } from '@/data/labs/nameWords';
import { URINE_WORDS } from '../specimen';
import { anyWord, fold, wordsOf } from '../text';

/** "Hämoglobin", "Haemoglobin" and a scan's "Hamoglobin" become one. */
const withoutSpelledUmlauts = (text: string): string => text.replace(/([aou])e/g, '$1');

/** Applied in order, to folded text. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  // The eGFR that older reports print for everyone else.
  [/(?:if )?non[- ]?(?:afr[a-z]*\.?[- ]?(?:am[a-z]*)?|black)/g, ' '],
  // LOINC's long names: "Basophils/100 leukocytes in Blood by Automated count".
  [/\[[^\]]*(?:\/|volume|mass|ratio|presence|fraction)[^\]]*\]|\/(?:100 )?leukocytes/g, ' '],
  [/ by (?!.*(?:high sensitivity|cystatin|black)).*|platelet poor/g, ' '],
  // Serum, abbreviated: "S. Creatinine", "Kalium i.S.", "Sodium, S".
  [/^sr?[.-] ?(?=[a-z]{3})|\bi\. ?[sp]\b|, [spb]$/g, ' '],
  // Spain's prefixes for serum, blood and plasma: "Srm-Glucosa".
  [/^(?:srm|san|pla) ?[-—]/, ' '],
  // The kind of quantity after an IUPAC name: "Glucosa; c.sust.".
  [/; ?c\. ?(?:sust|subst|masa|cat|num)\b.*/, ' '],
  // An assay's generation: "TSH 3ème génération".
  [/\b[23](?:nd|rd|e|eme|a|\.)? genera[tc]ion/, ' '],
  [/(?:per )?1[.,]73 ?(?:m2|square met[a-z]+)/, ' '],
  [anyWord(URINE_WORDS, 'g'), ' urine '],
  // "H.D.L."
  [/\b([a-z])\.(?=[a-z]\b)/g, '$1'],
  // Total vitamin D.
  [/d2 ?(?:\+|et|and) ?d3/g, ' d '],
  [/\b[dl]['’]/g, ' '],
  [/比值/g, ' ratio '],
  [new RegExp(`${CHINESE_FILLERS.join('|')}|(?<=细胞|血小板)数`, 'g'), ''],
];

const FILLERS = new Set(FILLER_WORDS.map(withoutSpelledUmlauts));
const MEANINGS = new Map(
  SYNONYMS.flatMap((line) => line.map((word) => [withoutSpelledUmlauts(word), line[0]] as const)),
);

/** The words of a name that say which biomarker it is, each in one spelling. */
export function tellingWords(name: string): string[] {
  const text = REWRITES.reduce((soFar, [from, to]) => soFar.replace(from, to), fold(name));
  return wordsOf(withoutSpelledUmlauts(text))
    .filter((word) => !FILLERS.has(word))
    .map((word) => MEANINGS.get(word) ?? word);
}
