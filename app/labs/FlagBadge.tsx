import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { useWording } from '@/components/wording';
import { flagOf } from '@/domain/labs/flag';
import type { LabReading } from '@/domain/labs/types';
import { formatFlag } from '@/locales/labResults';

export const FLAG_LOOKS = {
  low: { tone: 'outside', icon: 'arrow-down' },
  in: { tone: 'inRange', icon: 'checkmark' },
  high: { tone: 'outside', icon: 'arrow-up' },
} as const;

/** Draws nothing for a result that has a range and no certain place in it. */
export function FlagBadge({ result }: { result: LabReading }): ReactNode {
  const label = formatFlag(result, useWording());
  const flag = flagOf(result);
  return label === null ? null : <Badge label={label} {...(flag && FLAG_LOOKS[flag])} />;
}
