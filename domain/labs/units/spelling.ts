import { fold } from '../text';

/** Applied in order, to text in lower case. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/μ/g, 'u'],
  [/×/g, 'x'],
  [/^x ?e(?=\d)/, '10^'],
  [/(?<=^s\/co) ratio$/, ''],
  [/^mgs\b/, 'mg'],
  [/(?:^| )(?:per(?! cent)|par|pro|por(?! ciento)|प्रति) |每/g, '/'],
  // The standard body surface, in "mL/min/1.73 m²" and its many spellings.
  [
    /[/*·.x ]*[({]?1[.,]73[ _]?(?:m(?:\^|\*\*)?2?|qm|sq\.? ?m|square meters?)?[)}]?(?: ?(?:kof?|bsa))?/,
    '/bsa',
  ],
  // UCUM's annotations, as in "{cells}/uL" and "pg/{cell}".
  [/\/\{[^}]*\}$|\/(?:cell|ery|zelle)$/, ''],
  [/\/100 ?\{[^}]*\}$/, '/100cells'],
  [/\{[^}]*\}/g, ''],
  // What the amount is a share of, or how it was found.
  [/\(calc\.?\)$|(?: a)? \(?37 ?°c\)?$/, ''],
  [/(?<=[%gl]) ?(?:of |de |d\. )?(?:total )?(?:[ck]r(?:ea[a-z]*)?|hg?b|h2o)\.?$/, ''],
  [/(?<=%|mol) ?\(?(?:ngsp|dcct|ifcc)\)?$/, ''],
  // The first hour of a sedimentation rate.
  [
    /^mm[ /]*(?:(?:in|at|at(?: the)? end of|a la) )?(?:1 ?(?:st|ere|a|\.)?|first) ?(?=h|std)/,
    'mm/',
  ],
  [/(?<=m)\^3/, '3'],
  [/[\s.()[\]]/g, ''],
  // "mg%" is an old way to write mg in 100 mL.
  [/(?<=g|gm|gms)%$/, '/dl'],
];

/** One spelling for the many ways in which laboratories print a unit. */
export function plainSpelling(printed: string): string {
  return REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    fold(printed),
  );
}
