import fc from 'fast-check';
import { checked, draftsOf, OPTIONS, redacted } from '@/test/redaction';
import { editDraft, outputOf } from './draft';
import { findIdentifiers } from './redact';

const RUNS = { seed: 20270107, numRuns: 500 };

const IDENTIFIERS = [
  'Dr. Okwuosa',
  'ann@example.org',
  '+44 7700 900412',
  '14 March 2026',
  '李雨桐',
  'सुनीता',
];
// prettier-ignore
const FRAGMENTS = [
  ...IDENTIFIERS, 'Jose\u0301', 'Weiß', 'ﬁona', 'Ｍａｒｉａ', 'İpek', '𠮷', '👩‍👧', '½', '㎎', '३ मई', '5月3日',
  '12 Baker Street', '75013 Paris', 'MRN', '4829137', 'Nombre:', 'Mª', '120/80', 'and', '·', '\u0301',
  '\u093f', '\u200d', '\0',
];

const fragment = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...FRAGMENTS) },
  fc.string({ unit: 'grapheme', maxLength: 3 }),
);
const gap = fc.constantFrom('', ' ', ' ', ', ', '-', '\r\n', '    ');
const text = fc
  .array(fc.tuple(fragment, gap), { maxLength: 12 })
  .map((parts) => parts.flat().join(''));

function forEachText(check) {
  fc.assert(
    fc.property(fc.array(text, { minLength: 1, maxLength: 3 }), (texts) => {
      findIdentifiers(texts, OPTIONS).forEach((spans, index) => check(texts[index], spans));
    }),
    RUNS,
  );
}

test('spans are in order, inside their text, and never overlap', () => {
  forEachText((source, spans) => {
    const edges = [0, ...spans.flatMap(({ start, end }) => [start, end]), source.length];
    expect(edges).toEqual([...edges].sort((a, b) => a - b));
    expect(spans.filter(({ start, end }) => start === end)).toEqual([]);
  });
});

test('no span parts a surrogate pair, or a letter from its marks', () => {
  forEachText((source, spans) => {
    const characters = source.matchAll(/\p{L}\p{M}*|./gsu);
    const boundaries = [...Array.from(characters, ({ index }) => index), source.length];
    expect(boundaries).toEqual(
      expect.arrayContaining(spans.flatMap(({ start, end }) => [start, end])),
    );
  });
});

test('the output is the text without what the spans cover', () => {
  forEachText((source, spans) => {
    const marks = spans.map((span) => ({ ...span, placeholder: '', hidden: true }));
    const uncovered = source
      .split('')
      .filter((_, at) => !spans.some(({ start, end }) => at >= start && at < end));
    expect(outputOf({ source, marks })).toBe(uncovered.join(''));
  });
});

test('an identifier on its own line never survives, whatever stands around it', () => {
  fc.assert(
    fc.property(
      text,
      fc.constantFrom('Mrs Zvirbulis', 'bo@example.net', '219-09-9999', '2025-06-30'),
      text,
      (before, identifier, after) => {
        expect(redacted(`${before}\n${identifier}\n${after}`)).not.toContain(identifier.slice(-5));
      },
    ),
    RUNS,
  );
});

test('after any edit, the output is exactly what was typed', () => {
  fc.assert(
    fc.property(text, fc.nat(40), fc.nat(10), text, (source, at, removed, inserted) => {
      const [draft] = checked(draftsOf(source));
      const typed = outputOf(draft).slice(0, at) + inserted + outputOf(draft).slice(at + removed);
      expect(outputOf(editDraft(draft, typed))).toBe(typed);
    }),
    RUNS,
  );
});
