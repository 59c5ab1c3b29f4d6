import type { labs as english } from '../en/labs';
import type { Translation } from '../types';

export const labs: Translation<typeof english> = {
  flags: { low: 'Bas', in: 'Dans la plage', high: 'Élevé' },
  noRange: 'Sans plage',
  nameWithSpecimen: '{{name}} ({{specimen}})',
  specimens: {
    urine: 'urines',
    stool: 'selles',
    saliva: 'salive',
    spinalFluid: 'liquide céphalorachidien',
    other: 'autre prélèvement',
  },
};
