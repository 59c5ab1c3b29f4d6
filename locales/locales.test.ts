import { LANGUAGES } from '@/domain/language';
import { translatorFor } from './translator';

function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const stringsOf = (language) =>
  flatten(translatorFor(language).getResourceBundle(language, 'translation'));
const english = Object.fromEntries(stringsOf('en'));

const PLACEHOLDER = /\{\{(\w+)[^}]*\}\}/g;

/** A singular may spell its count out, so `count` need not appear in both. */
function placeholdersOf(text) {
  const names = [...text.matchAll(PLACEHOLDER)].map(([, name]) => name);
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test('fills in the same values as English', () => {
    const different = stringsOf(language).filter(
      ([key, text]) => placeholdersOf(text) !== placeholdersOf(english[key]),
    );
    expect(different).toEqual([]);
  });

  test('leaves no sentence in English', () => {
    const isSentence = (text) =>
      /[a-z]{2,} [a-z]{2,} [a-z]{2,}/i.test(text.replace(PLACEHOLDER, ''));
    expect(
      stringsOf(language).filter(([key, text]) => text === english[key] && isSentence(text)),
    ).toEqual([]);
  });
});

test('counts zero as singular in French', () => {
  expect(translatorFor('fr').t('journal.count', { count: 0 })).toBe('0 note');
});

test('has one form for every count in Chinese', () => {
  expect(translatorFor('zh-Hans').t('journal.count', { count: 1 })).toBe('1 条笔记');
});
