import { useWording } from '@/components/wording';
import { useSettings } from '@/hooks/useSettings';
import type { SignalWording } from '@/workflows/reads/signalWords';

export function useSignalWording(): SignalWording {
  return { ...useWording(), glucoseUnit: useSettings().glucoseUnit };
}
