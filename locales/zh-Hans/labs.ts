import type { labs as english } from '../en/labs';
import type { TranslationWithoutSingulars } from '../types';

export const labs: TranslationWithoutSingulars<typeof english> = {
  flags: { low: '偏低', in: '范围内', high: '偏高' },
  noRange: '无参考范围',
  nameWithSpecimen: '{{name}}（{{specimen}}）',
  specimens: {
    urine: '尿液',
    stool: '粪便',
    saliva: '唾液',
    spinalFluid: '脑脊液',
    other: '其他标本',
  },
};
