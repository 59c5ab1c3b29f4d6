import type { TFunction } from 'i18next';
import type { Finding, Offset } from '@/domain/redaction/types';

function offsetWords({ unit, count }: Offset, t: TFunction): string {
  if (count === 0) return t(`redaction.offset.${unit}.now`);
  return t(`redaction.offset.${unit}.${count < 0 ? 'past' : 'ahead'}`, { count: Math.abs(count) });
}

/** What stands in for hidden words: `[NAME]`, `[NAME 2]`, `[249 days ago]`. */
export function placeholderFor(
  { kind, offset }: Pick<Finding, 'kind' | 'offset'>,
  number: number,
  t: TFunction,
): string {
  if (offset) return `[${offsetWords(offset, t)}]`;
  const word = t(`redaction.placeholder.${kind}`);
  return number === 1 ? `[${word}]` : `[${word} ${number}]`;
}
