import type { redaction as english } from '../en/redaction';
import type { TranslationWithoutSingulars } from '../types';

export const redaction: TranslationWithoutSingulars<typeof english> = {
  title: '发送前请检查',
  youWrote: '你写的内容',
  willBeSent: '将发送的内容',
  willBeSentFor: '将发送的内容：{{label}}',
  summaries: '一并发送的摘要',
  summariesHint: '点按即可去掉某一项。',
  warning: '自动隐藏可能有遗漏。请通读一遍，点按文字即可隐藏或恢复。',
  goesTo: '将通过你自己的账户发送给 {{provider}}。',
  checking: '正在查找个人信息',
  hidMore: '你的修改中含有个人信息，现已隐藏。请再检查一遍。',
  tooLong: '内容太长，无法检查。每次最多发送 {{limit}} 个字符。',
  send: '发送',
  sendWhenOnline: '联网后发送',
  hide: '隐藏“{{words}}”',
  restore: '恢复“{{words}}”',
  part: '第 {{part}} 部分，共 {{total}} 部分',
  previousPart: '上一部分',
  nextPart: '下一部分',
  placeholder: {
    name: '姓名',
    date: '日期',
    birthDate: '出生日期',
    email: '邮箱',
    link: '链接',
    phone: '电话',
    id: '编号',
    address: '地址',
    place: '地点',
    word: '已隐藏',
  },
  offset: {
    days: {
      now: '今天',
      past_other: '{{count}}天前',
      ahead_other: '{{count}}天后',
    },
    months: {
      now: '本月',
      past_other: '{{count}}个月前',
      ahead_other: '{{count}}个月后',
    },
  },
  words: {
    title: '始终隐藏这些词',
    none: '尚未添加',
    count_other: '{{count}} 个词',
    explanation:
      '添加你的姓名、所在城市或工作单位，发给 AI 的文字都会先隐藏这些词。列表只保存在这部手机上。',
    field: '词语或短语',
    hint: '多个词请用逗号分隔。',
    tooMany: '列表最多可存 {{limit}} 个词，请先移除一些。',
    remove: '移除“{{word}}”',
  },
};
