import type { ReactNode } from 'react';
import type { Tone } from '@/theme/colors';
import { Text } from './Text';

interface Props {
  value: string;
  unit?: string;
  /** A card's one big number. */
  big?: boolean;
  tone?: Tone;
}

/** A value with its unit on the same baseline. */
export function Figure({ value, unit, big, tone }: Props): ReactNode {
  return (
    <Text variant={big ? 'bigFigure' : 'figure'} tone={tone}>
      {value}
      {unit ? <Text variant="badge" tone="muted">{` ${unit}`}</Text> : null}
    </Text>
  );
}
