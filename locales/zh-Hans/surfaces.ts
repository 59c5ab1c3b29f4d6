import type { surfaces as english } from '../en/surfaces';
import type { TranslationWithoutSingulars } from '../types';

export const surfaces: TranslationWithoutSingulars<typeof english> = {
  stages: { redacting: '正在脱敏', sending: '正在发送', writing: '正在撰写', done: '已完成' },
  openApp: '打开 Nadilo',
  shortLines: {
    building: '正在了解你的常态',
    waiting: '等待今日数据',
    stale: '打开以刷新',
  },
  stale: {
    caption: '上次简报：{{date}}',
    headline: '在手机上打开 Nadilo，查看今日简报',
  },
  onDevice: {
    title: '设备端 AI',
    summary: { on: '在这部手机上撰写短简报', off: '已关闭', unavailable: '不可用' },
    switch: '在这部手机上撰写短简报',
    availability: {
      available: 'Apple 智能会为你的简报补充几句话。无需密钥或网络，任何内容都不会离开手机。',
      unsupportedDevice:
        '这部手机没有 Nadilo 可用的模型。需要支持 Apple 智能且运行 iOS 26 或更高版本的 iPhone。',
      switchedOff: 'Apple 智能已关闭。请先在 iPhone 的“设置”中开启，再回到这里。',
      downloading: '你的 iPhone 仍在下载模型，请稍后再看。',
      unsupportedLanguage: '这部 iPhone 上的模型暂时还不能用这种语言撰写。',
    },
  },
};
