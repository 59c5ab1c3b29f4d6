import { UNIT } from '../numbers/quantities';
import { precededBy } from '../text/patterns';
import { DAY, form, MONTH, type DateForm } from './form';

const ONE_TO_NINE = '一二三四五六七八九';
const YEAR = `(?<year>\\d{4}|\\d\\d|[〇零${ONE_TO_NINE}]{4}) ?年 ?`;
/** In 3月前 and 一月一次, 月 is a length of time. */
const ANY_MONTH = `(?<month>${MONTH}|十[一二]?|[元${ONE_TO_NINE}]) ?月(?![经余后前内]|[一两\\d]次)份?`;
const ANY_DAY = `(?<day>${DAY}(?!\\d)|[${ONE_TO_NINE}十廿]{1,3})`;
const LUNAR_DAY = `[初十廿二三][${ONE_TO_NINE}十]{1,2}`;

const followsStreet = precededBy('[路街道巷弄同里村区园条][^,。;]{0,8}');

export const CHINESE_FORMS: DateForm[] = [
  // 正月十五, 三月初八. A lunar date has no parts, and so gets no offset.
  form(`(?:农历.{1,2}|[正冬腊]|[${ONE_TO_NINE}十]{1,2}(?=月初))月${LUNAR_DAY}`),
  // 2026年5月3日, 五月
  form(`(?<!\\d)(?:${YEAR})?${ANY_MONTH}(?: ?${ANY_DAY}(?: ?[日号]|(?!${UNIT}|[直起样])))?`),
  // 至9日
  form(`(?=\\d)(?<=[日号][至到~-])(?<day>${DAY})日`),
  // 23号, unless it is a house, a bed or a line
  form(
    `(?<![\\d十])${ANY_DAY}号(?![楼院线床门房室窗诊染])`,
    (text, { start }) => !followsStreet(text, start),
  ),
];
