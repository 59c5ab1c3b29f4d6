import { cleanAddress, cleanKey, providerSuggestedBy } from './account';
import { chatModels } from './models';

test.each([' sk-ant-abc\n', '"sk-ant-abc"', 'Bearer sk-ant-abc', 'sk-ant-\nabc'])(
  'reads the key in %j',
  (pasted) => expect(cleanKey(pasted)).toBe('sk-ant-abc'),
);

test('refuses a key that was copied with its middle hidden', () => {
  expect(cleanKey('sk-ant-…abc')).toBeNull();
});

test.each([
  ['sk-ant-api03-abc', 'anthropic'],
  ['sk-proj-abc', 'openai'],
  ['sk-or-v1-abc', null],
  ['sk-0123abcd', null],
])('the key %s suggests %s', (key, provider) => {
  expect(providerSuggestedBy(key)).toBe(provider);
});

test.each([
  'https://ai.example/v1/',
  ' AI.example/v1 ',
  'https://ai.example/v1/chat/completions',
  'https://ai.example/v1/models',
])('reads the base address in %j', (typed) => {
  expect(cleanAddress(typed)).toBe('https://ai.example/v1');
});

test.each([
  '',
  'http://ai.example/v1',
  'ftp://ai.example',
  'https://ai.example@other.example',
  'not an address',
])('refuses the address %j', (typed) => expect(cleanAddress(typed)).toBeNull());

test('allows plain HTTP to the phone itself', () => {
  expect(cleanAddress('http://localhost:11434/v1')).toBe('http://localhost:11434/v1');
});

test('starts with the newest mid-priced model', () => {
  expect(chatModels(['claude-opus-5', 'claude-sonnet-5', 'claude-sonnet-4'])[0]).toBe(
    'claude-sonnet-5',
  );
});

test('leaves out models that cannot chat', () => {
  expect(chatModels(['text-embedding-3', 'whisper-1', 'llama-4'])).toEqual(['llama-4']);
});
