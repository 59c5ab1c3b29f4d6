/** Builds patterns for folded, lower-case text out of vocabularies. */
import type { Vocabulary } from '@/data/redaction/vocabulary';
import { execAll } from '@/domain/execAll';
import type { Kind, Range, Span } from '../types';
import { foldTerm } from './fold';

export const HAN = '\\u4e00-\\u9fff';
/** The letters of the scripts that put spaces between words. `\b` knows only the Latin ones. */
export const LETTERS = 'a-z\\u0900-\\u0963';

export const HAS_HAN = new RegExp(`[${HAN}]`);

type Terms = Vocabulary | string;

export function termsOf(...vocabularies: Terms[]): string[] {
  return vocabularies
    .flatMap((each) => (typeof each === 'string' ? each : Object.values(each)))
    .flatMap((list) => foldTerm(list).match(/\S+/g) ?? [])
    .map((term) => term.replaceAll('_', ' '));
}

/** A pattern for any of the terms, the longest first. */
export function oneOf(terms: string[]): string {
  const patterns = [...terms]
    .sort((a, b) => b.length - a.length)
    .map((term) => term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, '[\\s-]'));
  return patterns.length > 0 ? `(?:${patterns.join('|')})` : '(?!)';
}

/** A pattern for any of the terms as a whole word. */
export function anyOf(...vocabularies: Terms[]): string {
  const terms = termsOf(...vocabularies);
  const spaced = oneOf(terms.filter((term) => !HAS_HAN.test(term)));
  const chinese = oneOf(terms.filter((term) => HAS_HAN.test(term)));
  return `(?:(?<![${LETTERS}])${spaced}(?![${LETTERS}])|${chinese})`;
}

type Context = (text: string, index: number) => boolean;

/** Tests whether the pattern matches from an index on. */
export function followedBy(source: string): Context {
  const pattern = new RegExp(source, 'y');
  return (text, index) => {
    pattern.lastIndex = index;
    return pattern.test(text);
  };
}

/** Tests whether the pattern matches up to an index. */
export function precededBy(source: string): Context {
  return followedBy(`(?<=${source})`);
}

export interface Match extends Range {
  value: string;
  groups: Record<string, string | undefined>;
}

export function matchesOf(pattern: RegExp, text: string): Match[] {
  return execAll(pattern, text).map(({ index: start, 0: value, groups = {} }) => ({
    start,
    end: start + value.length,
    value,
    groups,
  }));
}

export function spanOf(kind: Kind, first: Range, last: Range = first): Span {
  return { kind, start: first.start, end: last.end };
}
