import type { Snapshot } from '@/domain/surfaces/snapshot';

export function createFakeSurface() {
  let shown: Snapshot | null = null;
  return {
    show: async (snapshot: Snapshot) => void (shown = snapshot),
    shown: () => shown,
  };
}
