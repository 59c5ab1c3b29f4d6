import packages from './packages.json';
import type { Credit } from './types';

const CHANGED = 'The list was filtered, merged with others, and stripped of case and accents.';

const DATA: Credit[] = [
  {
    name: 'LOINC',
    licence: 'LOINC License',
    text: 'This material contains content from LOINC (http://loinc.org). LOINC is copyright © Regenstrief Institute, Inc. and the Logical Observation Identifiers Names and Codes (LOINC) Committee and is available at no cost under the license at http://loinc.org/license. LOINC® is a registered United States trademark of Regenstrief Institute, Inc.',
  },
  {
    name: 'FrequencyWords',
    licence: 'CC BY-SA 3.0',
    text: `By Hermit Dave, from the OpenSubtitles corpus of OPUS. ${CHANGED}`,
  },
  {
    name: 'Wikipedia',
    licence: 'CC BY-SA 4.0',
    text: `Word frequencies from the work of Wikipedia’s contributors. ${CHANGED}`,
  },
  {
    name: 'EFF Long Wordlist',
    licence: 'CC BY 4.0',
    text: `By the Electronic Frontier Foundation. ${CHANGED}`,
  },
];

/** `npm run licences` writes the packages' part. */
export const CREDITS: Credit[] = [...DATA, ...packages];
