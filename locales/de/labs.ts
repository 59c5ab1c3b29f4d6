import type { labs as english } from '../en/labs';
import type { Translation } from '../types';

export const labs: Translation<typeof english> = {
  flags: { low: 'Niedrig', in: 'Im Bereich', high: 'Hoch' },
  noRange: 'Ohne Referenz',
  nameWithSpecimen: '{{name}} ({{specimen}})',
  specimens: {
    urine: 'Urin',
    stool: 'Stuhl',
    saliva: 'Speichel',
    spinalFluid: 'Liquor',
    other: 'andere Probe',
  },
};
