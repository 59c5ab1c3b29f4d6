export const labs = {
  flags: { low: 'Low', in: 'In range', high: 'High' },
  noRange: 'No lab range',
  nameWithSpecimen: '{{name}} ({{specimen}})',
  specimens: {
    urine: 'urine',
    stool: 'stool',
    saliva: 'saliva',
    spinalFluid: 'spinal fluid',
    other: 'other specimen',
  },
};
