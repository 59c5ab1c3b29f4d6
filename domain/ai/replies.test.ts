import { parseExplanation, parseWriting } from './replies';

const explaining = (...items) =>
  JSON.stringify({
    summary: 'All told.',
    questions: [],
    explanations: items.map((item) => ({ item, text: `About ${item}.` })),
  });

test('finds the JSON inside a code fence', () => {
  const reply = 'Here you are:\n```json\n{"summary": "Fine.", "questions": ["Why?"]}\n```';
  expect(parseWriting(reply)).toEqual({ summary: 'Fine.', questions: ['Why?'] });
});

test.each(['', 'Fine.', '{"summary": " ", "questions": []}', '{"summary": "Fine."'])(
  'rejects %j',
  (reply) => expect(parseWriting(reply)).toBeNull(),
);

test('puts explanations in the order of their items', () => {
  expect(parseExplanation(explaining(2, 1), 2).explanations).toEqual(['About 1.', 'About 2.']);
});

test.each([[[1]], [[1, 1]], [[1, 3]], [[1, 2, 3]]])(
  'rejects items %j when two were sent',
  (items) => {
    expect(parseExplanation(explaining(...items), 2)).toBeNull();
  },
);
