import type { deletion as english } from '../en/deletion';
import type { TranslationWithoutSingulars } from '../types';

export const deletion: TranslationWithoutSingulars<typeof english> = {
  titles: {
    labResult: '删除这条化验结果？',
    sourceDocument: '删除这次导入？',
    note: '删除这条笔记？',
    medication: '删除这种药物？',
    conversation: '删除这段对话？',
    prepDoc: '删除这份已保存的结果？',
    handout: '删除这份就诊单页？',
  },
  alsoGoes: '以下内容将一并删除：',
  also: {
    labResults_other: '{{count}} 条化验结果',
    documents: '来源文档（其中已无其他结果）',
    prepDocs_other: '“就诊准备”中的 {{count}} 份结果',
    handouts_other: '{{count}} 份就诊单页',
    links_other: '{{count}} 个链接（将被撤销）',
    sent_other: '{{count}} 条发送记录',
    queued_other: '{{count}} 个待发送的请求',
  },
  final: '此操作无法撤销。',
  stillLive_other: '已删除。仍有 {{count}} 个链接有效，连上链接服务后会立即撤销。',
};
