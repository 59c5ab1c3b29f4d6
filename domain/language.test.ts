import { closestLanguage } from './language';

test("takes the first of the phone's languages that the app speaks", () => {
  expect(closestLanguage(['pt-BR', 'de-CH', 'en-US'])).toBe('de');
});

test('matches Chinese whatever its region', () => {
  expect(closestLanguage(['zh-CN'])).toBe('zh-Hans');
});

test('falls back to English', () => {
  expect(closestLanguage(['ja-JP'])).toBe('en');
});
