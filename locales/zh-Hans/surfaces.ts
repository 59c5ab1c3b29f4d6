import type { surfaces as english } from '../en/surfaces';
import type { TranslationWithoutSingulars } from '../types';

export const surfaces: TranslationWithoutSingulars<typeof english> = {
  stages: { redacting: '正在脱敏', sending: '正在发送', writing: '正在撰写', done: '已完成' },
};
