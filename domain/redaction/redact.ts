import { dateFromParts, daysBetween } from '../calendar';
import type { Finding, Kind, Offset, RedactionOptions, Span } from './types';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const PATTERNS: [Kind, RegExp][] = [
  ['email', /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g],
  ['name', /\b(?:Dr|Dra|Mr|Mrs|Ms|Mme|Herr|Frau|Sr|Sra)\.? \p{Lu}\p{L}+/gu],
  ['date', new RegExp(`\\b(\\d\\d?) (${MONTHS.join('|')})[a-z]*`, 'gi')],
  ['date', /\b\d{1,4}[./-]\d\d?[./-]\d{2,4}\b/g],
  ['phone', /\+?\d(?:[ -]?\d){8,14}/g],
];

function offsetOf([, day, month]: RegExpExecArray, today: string): Offset | undefined {
  if (!month) return undefined;
  const year = Number(today.slice(0, 4));
  const date = [year, year - 1]
    .map((each) => dateFromParts(each, MONTHS.indexOf(month.toLowerCase()) + 1, Number(day)))
    .find((each) => each !== null && each <= today);
  return date ? { unit: 'days', count: daysBetween(today, date) } : undefined;
}

/** What to hide in each text of one request. */
export function findIdentifiers(texts: readonly string[], options: RedactionOptions): Finding[][] {
  const seen: Partial<Record<Kind, string[]>> = {};
  return texts.map((text) => {
    const spans: Span[] = PATTERNS.flatMap(([kind, pattern]) =>
      Array.from(text.matchAll(pattern), (match) => ({
        kind,
        start: match.index,
        end: match.index + match[0].length,
        offset: offsetOf(match, options.today),
      })),
    ).sort((a, b) => a.start - b.start);
    return spans
      .filter((span, index) => spans.slice(0, index).every(({ end }) => end <= span.start))
      .map((span) => {
        const values = (seen[span.kind] ??= []);
        const value = text.slice(span.start, span.end);
        return { ...span, number: values.indexOf(value) + 1 || values.push(value) };
      });
  });
}
