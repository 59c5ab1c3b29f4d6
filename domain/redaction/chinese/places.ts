import { HAN, matchesOf, oneOf, spanOf, termsOf, type Match } from '../text/patterns';
import type { Range, Span } from '../types';
import { segment } from './segment';

/** How far before its street or house number an address can start. */
const REACH = 24;

const NUMBER = '(?:[a-z]?\\d{1,5}(?:[-、]\\d{1,4}){0,2}|[a-z]|[一二三四五六七八九十]{1,3})';
const HOUSE_PART = `(?:[甲乙丙东南西北]|地下)?${NUMBER} ?(?:号[楼院]?|[栋幢座室楼层弄区]|单元)`;
const STREET = '(?:路|街|大道|巷|胡同|[里村园苑庄条桥门镇区])';
const ESTATE = '(?:小区|花园|家园|公寓|大厦|广场|新村)';
const NUMBERED = new RegExp(
  `(?:${ESTATE}|${STREET})[${HAN}]{0,4}? ?(?=[甲乙丙]?\\d|[a-z]座|[一二三四五六七八九十]{1,3}[号栋])${HOUSE_PART}(?:[${HAN}]{0,8}?${HOUSE_PART}){0,4}(?:\\d{3,4}(?!\\d))?`,
  'g',
);
const ADMINISTRATIVE = new RegExp(
  `[省市][${HAN}]{1,4}?[市区县](?:[${HAN}]{1,6}?(?:街道|[区县镇乡村路街])){0,3}`,
  'g',
);
const INSTITUTION = /医院|诊所|卫生院|保健院|卫生服务中心|体检中心/g;
const ANNOUNCED = new RegExp(
  `(?<=(?:地址|住址)(?:是在|[是在为:]):? ?|家住在?|住在|位于)(?![在是])[${HAN}\\da-z-]{2,50}`,
  'g',
);
const PLACE_NAME = new RegExp(`^.*(?:${ESTATE}|${STREET}|[省市县乡号室层楼])`);

/** Words that no place's name includes, so its name starts after them. */
const BEFORE_A_PLACE = new RegExp(
  `^(?:.?[在是去到于了的]|${oneOf(termsOf('我 我们 你 他 她 家 我家 住 家住 为 从 和 跟 来 回 离 这 那 这家 那家 这个 一家 哪家 哪个 地址 住址 附近 当地 今天 昨天 明天 上周 下周 还是 需要 要 过 去过 大 小 三甲 社区 其他 不同'))})$`,
);
const NAME_CHARACTERS = new RegExp(`[${HAN}]*$`);

/** Reaches back from the end of a place's name to its start. */
function withName(text: string, { start, end }: Match): Range {
  const before = NAME_CHARACTERS.exec(text.slice(Math.max(0, start - REACH), start))?.[0] ?? '';
  const run = { start: start - before.length, end: start };
  const opener = segment(text, run).findLast((word) =>
    BEFORE_A_PLACE.test(text.slice(word.start, word.end)),
  );
  return { start: opener?.end ?? run.start, end };
}

export function findChinesePlaces(text: string): Span[] {
  const addresses = [NUMBERED, ADMINISTRATIVE]
    .flatMap((pattern) => matchesOf(pattern, text))
    .map((match) => withName(text, match));
  const announced = matchesOf(ANNOUNCED, text).flatMap(({ start, value }) => {
    const name = PLACE_NAME.exec(value)?.[0] ?? '';
    return name.length > 2 ? [{ start, end: start + name.length }] : [];
  });
  const institutions = matchesOf(INSTITUTION, text).flatMap((match) => {
    const named = withName(text, match);
    return match.start - named.start >= 2 ? [named] : [];
  });
  return [
    ...[...addresses, ...announced].map((range) => spanOf('address', range)),
    ...institutions.map((range) => spanOf('place', range)),
  ];
}
