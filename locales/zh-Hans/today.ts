import type { today as english } from '../en/today';
import type { TranslationWithoutSingulars } from '../types';

export const today: TranslationWithoutSingulars<typeof english> = {
  goodMorning: '早上好',
  refresh: '刷新',
  settings: '设置',
  earlier: '之前的简报',
  readingsSoFar: '目前的数据',
  daysToGo_other: '还差 {{count}} 天',
  cycle: '月经周期第 {{day}} 天，这些数值可能随周期略有变化。',
  subjects: { midday: '今天的节奏', evening: '一天小结' },
  bars: { steps: '每小时步数，灰色为平时', sleep: '每晚睡眠，灰色为平时' },
  shortNames: {
    sleepMin: '睡眠',
    hrv: '心率变异性',
    restingHr: '静息心率',
    glucose: '血糖',
    steps: '步数',
  },
  lead: {
    label: '重点',
    info: '每项指标都与你自己过去 28 天比较，离平时范围最远的一项排在最前。“略”指与你的平均值相差不到两个标准差，“明显”指两个或以上。\n\n“平时”只代表你自己的常态，并不说明是否健康。所有计算都在你的手机上完成。',
  },
  vitality: {
    inRange: '在范围内',
    opens: '打开数据列表',
    info: '活力统计有几项指标处在你的平时范围内，即此前 28 天的平均值加减一个标准差。一项指标积累满 7 天且当天有数据时才会计入。\n\n这个范围很窄，多数日子至少有一项在范围之外。它不是需要追求的分数。',
  },
  fromYesterday: {
    both: '步数和血糖是昨天的。',
    steps: '步数是昨天的。',
    glucose: '血糖是昨天的。',
  },
  metabolic: {
    label: '代谢',
    latest: '血糖单位为 {{unit}}，测于 {{age}}。',
    info: '你最新的血糖值，以及睡眠、步数和静息心率。单次血糖会随进餐起伏，所以只显示，不作判断。活力使用的是全天平均值。\n\n请勿依据此卡片作治疗决定：数据可能延迟数小时。',
  },
  age: {
    minutes_other: '{{count}} 分钟前',
    hours_other: '{{count}} 小时前',
    days_other: '{{count}} 天前',
  },
  sync: {
    first: '正在读取健康数据…',
    done: '已是最新',
    slow: '健康应用响应较慢。以下是上次保存的数据。',
    incomplete: '部分数据未能更新。以下是上次保存的数据。',
    noAnswer: '健康应用没有响应，请稍后再检查。',
    noAccess: 'Nadilo 无法访问你的健康数据，这些数据不会更新。',
  },
  access: {
    asked: '健康应用没有共享近期数据。可能里面还没有数据，也可能 Nadilo 没有读取权限。',
    notAsked: '允许 Nadilo 读取健康数据，每天就能收到三份简报。它从不写入任何内容。',
    denied: 'Nadilo 没有读取健康数据的权限。允许后即可收到简报。它从不写入任何内容。',
    unavailable: 'Nadilo 在这部手机上找不到健康应用。其他标签页仍可正常使用。',
    recheck: '重新检查权限',
    stillEmpty: '仍然没有数据',
    openSettings: '打开健康设置',
    appleHealth: {
      where: '在“健康”中依次轻点头像、“App”和 Nadilo。',
      missing: '此设备不支持 Apple 健康。',
    },
    healthConnect: {
      where: '在 Health Connect 中依次点按“应用权限”和 Nadilo。',
      missing: '请安装或更新 Health Connect，然后重新检查。',
    },
  },
  inputs: {
    label: '所用数据',
    yesterday: '昨天',
    byTime: '截至 {{time}}',
    notTracked: '四周内没有数据',
    noBaseline_other: '基线还差 {{count}} 天',
    noValue: '没有数据',
    partial: '非全天数据',
    none: '这一天没有数据。',
    methods: {
      sdnn: 'SDNN',
      sdnnAsleep: 'SDNN，睡眠期间',
      rmssd: 'RMSSD',
      rmssdAsleep: 'RMSSD，睡眠期间',
    },
  },
  chart: {
    band: '平常的一天：{{range}}',
    summary: '图表：每日{{name}}。最低 {{lowest}}，最高 {{highest}}。',
    empty: '这段时间没有可绘制的全天数据。',
  },
  detail: {
    label: '每日变化',
    info: '色带是你目前的平时范围，即过去 28 天的平均值加减一个标准差。没有数据的日子会留空，不会算作零。\n\n不同设备测量心率变异性和静息心率的方式不同，所以图表每次只显示一台设备。',
    spans: { fourWeeks: '4 周', threeMonths: '3 个月', year: '1 年' },
    about: '这是什么',
    recent: '最近 7 天',
  },
  about: {
    sleepMin: '你实际睡着的时间，包括小睡。醒着躺在床上的时间不算，一夜的睡眠计入醒来的那一天。',
    hrv: '心率变异性指两次心跳之间的间隔变化有多大。它因人而异，在睡眠不足、剧烈运动、饮酒或压力之后常会下降。',
    restingHr:
      '你在安静状态下的心跳次数。它随体能缓慢变化，也会因睡眠、炎热、压力和生病而每天波动。',
    glucose: '当天各次血糖的平均值。进餐、活动和睡眠都会影响它，测量的时间也会。',
    steps:
      '健康应用给出的当天总步数，手机和手表都记录到的只算一次。白天会与你平时同一时刻的累计步数比较。',
  },
  look: {
    title: '90 天回顾',
    info: '将最近 28 天的平均值与最初 28 天比较。差距达到最初那段时间的一个标准差，就算值得留意。每条色带是你最近 28 天的平时范围。\n\n回顾每周更新一次，因为缓慢的变化不会在一两天内显现。',
    counting: '满 90 天有数据后即可查看。它能显示单看每一天时不易察觉的缓慢变化。',
    refreshes: '下次更新：{{date}}',
    lately: '近期',
    steady: '平稳',
    up: '上升，原为 {{from}}',
    down: '下降，原为 {{from}}',
  },
};
