import { redacted } from '@/test/redaction';

test.each([
  ['王医生说没事', '[NAME]医生说没事'],
  ['我女儿李雨桐发烧了', '我女儿[NAME]发烧了'],
  ['我叫高峰，今年五十', '我叫[NAME]，今年五十'],
  ['小陈说他也拉肚子', '[NAME]说他也拉肚子'],
  ['姓名：钱淑芬  性别：女', '姓名：[NAME]  性别：女'],
  ['检验者 田甜    审核者 江海', '检验者 [NAME]    审核者 [NAME 2]'],
  ['我朋友玛丽·史密斯也有', '我朋友[NAME]也有'],
])('hides a Chinese name: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test('hides a Chinese name everywhere once a field shows it', () => {
  expect(redacted('姓名：白雪\n已告知白雪')).toBe('姓名：[NAME]\n已告知[NAME]');
});

test.each([
  ['我住杭州市西湖区文三路259号3幢502室', '我住[ADDRESS]'],
  ['明天去协和医院做胃镜', '明天去[PLACE]做胃镜'],
])('hides a Chinese address or hospital: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  '吃了阿司匹林和替格瑞洛',
  '我有桥本甲状腺炎和高血压',
  '黄体期失眠，白细胞偏低',
  '马拉松后肌酸激酶很高',
])('leaves medical words that are spelt like names: %j', (text) => {
  expect(redacted(text)).toBe(text);
});
