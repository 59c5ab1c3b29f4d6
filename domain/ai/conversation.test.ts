import { MAX_TITLE_LENGTH, titleFor } from './conversation';

test('a title is the first question', () => {
  expect(titleFor('  Why is my HRV low? It was fine last week.')).toBe('Why is my HRV low?');
});

test('a long title ends on a whole word', () => {
  expect(titleFor('wondering '.repeat(20))).toMatch(/wondering…$/);
});

test('a title without spaces is cut to length', () => {
  expect(titleFor('睡'.repeat(200))).toHaveLength(MAX_TITLE_LENGTH);
});
