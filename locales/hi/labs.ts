import type { labs as english } from '../en/labs';
import type { Translation } from '../types';

export const labs: Translation<typeof english> = {
  flags: { low: 'कम', in: 'सीमा में', high: 'ज़्यादा' },
  noRange: 'लैब की सीमा नहीं',
  nameWithSpecimen: '{{name}} ({{specimen}})',
  specimens: {
    urine: 'मूत्र',
    stool: 'मल',
    saliva: 'लार',
    spinalFluid: 'स्पाइनल फ़्लूइड',
    other: 'अन्य नमूना',
  },
};
