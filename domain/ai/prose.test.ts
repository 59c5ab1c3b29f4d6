import { blocksOf } from './prose';

const plain = (reply) => blocksOf(reply).map(({ pieces }) => pieces.join(''));

test('keeps only the words of a link or an image', () => {
  expect(plain('See [this](https://a.example) ![chart](https://b.example/?q=1)')).toEqual([
    'See this chart',
  ]);
});

test('leaves a placeholder alone', () => {
  expect(plain('Ask [NAME] (your clinician).')).toEqual(['Ask [NAME] (your clinician).']);
});

test('reads bulleted and numbered lists', () => {
  const markers = blocksOf('Two things:\n\n* Sleep\n2. Steps').map(({ marker }) => marker);
  expect(markers).toEqual([null, '•', '2.']);
});

test('sets bold words apart', () => {
  expect(blocksOf('Your **HRV** is *low*')[0].pieces).toEqual(['Your ', 'HRV', ' is low']);
});
