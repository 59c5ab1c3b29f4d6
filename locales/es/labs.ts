import type { labs as english } from '../en/labs';
import type { Translation } from '../types';

export const labs: Translation<typeof english> = {
  flags: { low: 'Bajo', in: 'En rango', high: 'Alto' },
  noRange: 'Sin rango',
  nameWithSpecimen: '{{name}} ({{specimen}})',
  specimens: {
    urine: 'orina',
    stool: 'heces',
    saliva: 'saliva',
    spinalFluid: 'líquido cefalorraquídeo',
    other: 'otra muestra',
  },
};
