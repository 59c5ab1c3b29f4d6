import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { useWording } from '@/components/wording';
import { isInside, type JudgedSignal } from '@/domain/reads/signals';
import { arrowOf } from './icons';

export function PositionBadge({ signal }: { signal: JudgedSignal }): ReactNode {
  const { t } = useWording();
  const label = t(`reads.flags.${signal.position}`);
  if (isInside(signal)) return <Badge label={label} tone="inRange" icon="checkmark" />;
  return <Badge label={label} tone="outside" icon={arrowOf(signal)} />;
}
