import { packWords, unpackWords } from './packedWords';

test('unpacks the words that were packed', () => {
  const words = ['an', 'anna', 'annabella', 'annabellas', 'annabellass', 'new_york', 'zoë'];
  expect(unpackWords(packWords(words))).toEqual(words);
});
