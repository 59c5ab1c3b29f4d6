import type { onboarding as english } from '../en/onboarding';
import type { TranslationWithoutSingulars } from '../types';

export const onboarding: TranslationWithoutSingulars<typeof english> = {
  step: '第 {{step}} 步，共 {{total}} 步',
  language: {
    title: '欢迎使用 Nadilo',
    line: '用通俗的话读懂你的健康，数据只存在你的手机上。请先选择语言。',
  },
  disclaimer: {
    title: '开始之前',
    line: 'Nadilo 帮你留意变化、提出问题，但不能代替医生。',
    accept: '我已了解并接受',
  },
  health: {
    title: '读取你的健康数据',
    line: '所有数字都在这部手机上计算，只和你自己的过往比较。',
    note: '仅读取，绝不会向你的健康数据写入任何内容。',
    steps: {
      name: '步数',
      line: '你的活动量',
    },
    sleepMin: {
      name: '睡眠',
      line: '你睡了多久',
    },
    restingHr: {
      name: '静息心率',
      line: '安静时的心跳',
    },
    hrv: {
      name: '心率变异性',
      line: '反映身体的恢复情况',
    },
    glucose: {
      name: '血糖',
      line: '仅在你有记录时读取',
    },
    cycleDay: {
      name: '月经周期',
      line: '为早间简报提供背景',
    },
  },
  ai: {
    title: '连接你的 AI',
    line: '使用你自己 AI 账户的密钥，Nadilo 就能回答问题、解释结果。发送前你会先看到要发送的内容。',
    skip: '暂时跳过',
    note: '简报、化验和就诊单页无需 AI 也能使用。',
  },
};
