import type { TFunction } from 'i18next';
import type { Finding, Offset } from '@/domain/redaction/types';

function offsetWords({ unit, count }: Offset, t: TFunction): string {
  if (count === 0) return t(`redaction.offset.${unit}.now`);
  return t(`redaction.offset.${unit}.${count < 0 ? 'past' : 'ahead'}`, { count: Math.abs(count) });
}

/** What stands in for hidden words: `[NAME]`, `[NAME 2]`, `[249 days ago]`. */
export function placeholderFor(
  { kind, number, offset }: Pick<Finding, 'kind' | 'number' | 'offset'>,
  t: TFunction,
): string {
  if (offset) return `[${offsetWords(offset, t)}]`;
  const word = t(`redaction.placeholder.${kind}`);
  return number === 1 ? `[${word}]` : `[${word} ${number}]`;
}
