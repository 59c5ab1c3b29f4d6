import { redacted } from '@/test/redaction';
import { withHiddenWords } from './hiddenWordList';

test('hides a listed word whatever its case and accents', () => {
  expect(redacted('the CAFE shift', { hiddenWords: ['café'] })).toBe('the [HIDDEN] shift');
});

test('hides a listed phrase across a line break', () => {
  expect(redacted('at the old\nmill', { hiddenWords: ['Old Mill'] })).toBe('at the [HIDDEN]');
});

test('leaves a longer word that contains a listed one', () => {
  expect(redacted('my heart', { hiddenWords: ['art'] })).toBe('my heart');
});

test('hides a listed word inside a Chinese sentence', () => {
  expect(redacted('我在面包店上班', { hiddenWords: ['面包店'] })).toBe('我在[HIDDEN]上班');
});

test('hides a listed word in Devanagari', () => {
  expect(redacted('मैं बैंक में हूँ', { hiddenWords: ['बैंक'] })).toBe('मैं [HIDDEN] में हूँ');
});

test('reads punctuation in a listed word as itself', () => {
  expect(redacted('a.c or abc', { hiddenWords: ['a.c', '('] })).toBe('[HIDDEN] or abc');
});

test('the list takes each typed word once, whatever its case', () => {
  expect(withHiddenWords(['Ann'], ' ann, Old  Mill，面包店,, ')).toEqual([
    'Ann',
    'Old Mill',
    '面包店',
  ]);
});
