import type { data as english } from '../en/data';
import type { TranslationWithoutSingulars } from '../types';

export const data: TranslationWithoutSingulars<typeof english> = {
  title: '你的数据',
  summary: '备份、恢复、导出或删除',
  recoveryCode: '恢复码',
  backup: {
    title: '备份',
    line: '包含全部记录的一个加密文件',
    explanation:
      '备份包含你的全部记录和文档，但不含 AI 密钥。只有这个恢复码能打开它，丢失后无法找回。请把它保存在这部手机以外的地方。',
    copy: '复制恢复码',
    copied: '恢复码已复制',
    codeIsKept: '我已妥善保存恢复码',
    create: '创建备份',
    didYouSave: '你是否已把文件保存到这部手机以外的地方，比如网盘或电脑？',
    saved: '是的，已保存',
    shareAgain: '还没有，再分享一次',
    done: '备份已保存',
    reminder_other:
      '有 {{count, number}} 条结果只存在这部手机上。备份后，即使手机丢失也不会丢数据。',
  },
  restore: {
    title: '从备份恢复',
    line: '来自这部手机或其他手机',
    explanation: '备份中的记录会添加到这部手机上，现有内容不会被替换。',
    choose: '选择备份文件',
    codeHint: '创建备份时显示的 24 位字母和数字。',
    start: '恢复',
    done: '备份已恢复',
    doneLine:
      '你的记录和文档已在这部手机上。备份不含 AI 密钥和应用锁，如果这是新手机，请重新设置。',
    refusals: {
      notABackup: '这不是 Nadilo 备份。请选择以 .nadilo 结尾的文件。',
      wrongCode: '这个恢复码打不开此备份，请核对全部 24 位字符。数据未作任何更改。',
      damaged: '此备份已损坏或不完整。请重新下载或选择其他备份。数据未作任何更改。',
      newerFormat: '此备份由较新版本的 Nadilo 创建。请更新应用后重试。数据未作任何更改。',
    },
  },
  export: {
    csv: '导出化验结果（CSV）',
    csvLine: '用于电子表格，未加密。',
    fhir: '导出化验结果（FHIR）',
    fhirLine: '用于其他健康应用，未加密。',
    nothing: '还没有可导出的化验结果。',
  },
  deleteAll: {
    title: '删除全部数据',
    question: '删除全部数据？',
    explanation:
      '这将清除 Nadilo 中的全部简报、化验结果、文档、笔记、对话、药物和就诊单页，以及 AI 密钥、恢复码和设置。小组件和手表会被清空，有效的链接会被撤销。\n\n手机自带的健康数据和另存的备份不受影响。此操作无法撤销。',
    confirm: '全部删除',
    unfinished: '删除尚未完成',
    unfinishedLine: '部分数据可能仍在这部手机上。请重试。Nadilo 每次打开时也会自动继续删除。',
  },
  stillLive_other: '仍有 {{count}} 个就诊单页链接有效。连上链接服务后，Nadilo 会立即撤销。',
  lock: {
    title: '应用锁',
    on: '已开启',
    off: '已关闭',
    switch: '锁定 Nadilo',
    line: '每次回到应用时都需要验证面容、指纹或密码。',
    noPasscode: '请先在手机设置中设定锁屏密码。',
    locked: 'Nadilo 已锁定',
    unlock: '解锁',
    prompt: '解锁 Nadilo',
  },
  unreadable: {
    title: '无法打开你的数据',
    unknown: '这通常只是暂时的。请重试或重启手机。',
    missingKey: '这部手机的安全存储中缺少用于解锁数据的密钥。',
    newer: '数据由较新版本的 Nadilo 保存，请更新应用。',
    outOfSpace: '手机存储空间不足，请清理后重试。',
    kept: '没有任何数据被清除。恢复备份时，这些数据会被另行保留。',
  },
};
