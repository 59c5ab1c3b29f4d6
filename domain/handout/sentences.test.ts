import fc from 'fast-check';
import { splitSentences } from './sentences';

test.each([
  ['It is low. Is that why? Maybe.', ['It is low. ', 'Is that why? ', 'Maybe.']],
  ['Dr. Lee gave 2.5 mg, e.g. at night. Fine.', ['Dr. Lee gave 2.5 mg, e.g. at night. ', 'Fine.']],
  ['नींद कम है। थकान रहती है।', ['नींद कम है। ', 'थकान रहती है।']],
  ['睡得少。很疲倦。', ['睡得少。', '很疲倦。']],
  ['One\n\nTwo', ['One\n\n', 'Two']],
  ['  ', []],
])('splits %j where its sentences end', (text, sentences) => {
  expect(splitSentences(text)).toEqual(sentences);
});

test('takes a text with no stops in pieces of whole words', () => {
  const pieces = splitSentences('always tired '.repeat(100));
  expect(pieces).toHaveLength(4);
  for (const piece of pieces) expect(piece).toMatch(/(always|tired) ?$/);
});

test('loses nothing of any text', () => {
  const part = fc.constantFrom('Dr', '. ', '.', ' ', '\n', '。', '😀', 'word', 'x'.repeat(399));
  fc.assert(
    fc.property(fc.string({ unit: part }), (text) => {
      expect(splitSentences(text).join('')).toBe(text.trim());
    }),
  );
});
