import type { prepare as english } from '../en/prepare';
import type { TranslationWithoutSingulars } from '../types';

export const prepare: TranslationWithoutSingulars<typeof english> = {
  subtitle: '为下次就诊做准备',
  kinds: {
    visit: '就诊准备',
    medication: '用药梳理',
    document: '文档摘要',
  },
  lines: {
    visit: '根据笔记和化验结果整理摘要与问题',
    medication: '用通俗的话说明你的每种药',
    document: '让病历或报告变得好懂',
  },
  saved: '已保存的结果',
  empty: {
    title: '还没有准备内容',
    line: '你准备的内容会保存在这里，并可生成给医生看的就诊单页。',
    action: '开始准备就诊',
  },
  result: {
    summary: '摘要',
    questions: '要问医生的问题',
    noQuestions: '还没有问题。点按“编辑”即可添加。',
    questionsHint: '每行一个问题。',
    byPhone: '由本机整理',
    visitOn: '{{date}}就诊',
    subject: '主题',
    labs: '化验结果',
    handout: '生成就诊单页',
  },
};
