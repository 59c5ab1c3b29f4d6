import type { settings as english } from '../en/settings';
import type { TranslationWithoutSingulars } from '../types';

export const settings: TranslationWithoutSingulars<typeof english> = {
  title: '设置',
  language: '语言',
  appearance: {
    title: '外观',
    theme: '主题',
    accent: '强调色',
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
    teal: '青色',
    blue: '蓝色',
    green: '绿色',
    violet: '紫色',
    rose: '玫红',
  },
  glucose: {
    title: '血糖单位',
    label: '每日血糖的显示单位',
    hint: '化验结果保留化验单上的单位。',
  },
  readTimes: {
    title: '简报时间',
    morning: '早间简报开始于',
    midday: '午间简报开始于',
    evening: '晚间简报开始于',
    outOfOrder: '早间须早于午间，午间须早于晚间。',
    save: '保存时间',
  },
  about: '关于',
  version: 'Nadilo {{version}}',
  disclaimer: {
    title: '免责声明',
    information: {
      title: '仅提供一般信息',
      text: 'Nadilo 不是医疗器械，不提供诊断、治疗或处方。',
    },
    mistakes: {
      title: '它可能出错',
      text: '传感器、导入的数值和 AI 文字都可能有误。调整治疗前请先咨询医生。',
    },
    emergencies: {
      title: '不适用于紧急情况',
      text: '如果你认为需要紧急救助，请立即拨打当地急救电话。',
    },
  },
  privacy: {
    title: '隐私',
    phone: {
      title: '在这部手机上',
      text: '你的健康数据、化验结果、笔记和对话保存在这部手机的加密数据库中，文档保存在应用的私有文件夹中，都不会进入手机的云备份。没有账户，没有广告，也没有统计分析。',
    },
    health: {
      title: '你的健康数据',
      text: '经你允许，Nadilo 会读取步数、睡眠、静息心率、心率变异性、血糖和月经周期数据，用于生成每日简报。它绝不写入健康数据，也绝不出售读取的内容。你可以在手机设置中撤回授权。',
    },
    ai: {
      title: '使用 AI 时',
      text: '请求从这部手机直接发往你选择的服务商，并适用其条款。请求只包含“睡眠低于平时范围”这类摘要，以及你确认过的文字。已保存的数值、文件、笔记原文和月经周期绝不会发送。每次请求都可在设置中查看。',
    },
    links: {
      title: '分享链接时',
      text: '就诊单页在上传前已在这部手机上加密。密钥只在链接里，因此我们的服务器无法读取内容，但能看到你的 IP 地址。任何拿到链接的人都可在 7 天内查看，除非你提前撤销。',
    },
    deleting: {
      title: '删除数据时',
      text: '删除一条记录时，由它生成的内容也会删除，相关链接会被撤销。设置中的“删除全部数据”会清除所有内容。你或他人另存的副本无法收回。',
    },
  },
  licences: {
    title: '开源许可',
    subtitle: 'Nadilo 所使用的开源成果',
  },
};
