import type { IconName } from '@/components/Icon';
import type { Signal } from '@/domain/health/types';
import type { ReadKind } from '@/domain/reads/window';

export const SIGNAL_ICONS: Record<Signal, IconName> = {
  sleepMin: 'moon',
  hrv: 'pulse',
  restingHr: 'heart',
  glucose: 'water',
  steps: 'footsteps',
};

export const READ_ICONS: Record<ReadKind, IconName> = {
  morning: 'sunny',
  midday: 'partly-sunny',
  evening: 'moon',
};

export function arrowOf({ z }: { z: number }): IconName {
  return z < 0 ? 'arrow-down' : 'arrow-up';
}
