import type { ask as english } from '../en/ask';
import type { TranslationWithoutSingulars } from '../types';

export const ask: TranslationWithoutSingulars<typeof english> = {
  subtitle: '你的对话',
  new: '新建',
  newTitle: '新对话',
  emptyTitle: '问问你的数据',
  emptyLine: '回答基于你自己的历史数据。发送之前，你会先看到要发送的内容。',
  draft: '草稿',
  field: '你的问题',
  send: '发送',
  tooLong: '问题太长了。请缩短到 {{limit}} 个字符以内。',
  sentAs: '实际发送',
  copy: '复制',
  copied: '已复制',
  stopped: '你已停止这条回复。',
  withdrawn: '这条内容基于你已删除的记录，不会再被发送。',
  toLatest: '跳到最新消息',
  options: '重命名或删除',
  conversation: '对话',
  name: '标题',
  suggestions: {
    recovery: '我这周恢复得怎么样？',
    sleep: '我最近睡得怎么样？',
    changes: '长期来看有什么变化？',
    labs: '哪些化验结果值得问医生？',
  },
  about: {
    read: '怎么看我最新的简报？',
    sleepMin: '怎么看我的睡眠？',
    hrv: '怎么看我的心率变异性？',
    restingHr: '怎么看我的静息心率？',
    glucose: '怎么看我的血糖？',
    steps: '怎么看我的步数？',
  },
  emergency: {
    medical: '这可能是紧急情况。请立即拨打当地急救电话，不要在这里等待回答。',
    selfHarm: '你不必独自面对。请立即拨打当地急救电话或心理援助热线，或告诉你信任的人。',
  },
};
