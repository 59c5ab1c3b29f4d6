import { useRef, useState } from 'react';
import { useToast } from '@/components/dialogs/Overlays';
import { useWording } from '@/components/wording';
import { isOutOfSpace } from '@/services/files/isOutOfSpace';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
}

/** Work that a tap starts. A second tap does nothing while it runs, and a failure shows a toast. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { t } = useWording();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  // Two taps can land before React has drawn `busy`.
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      toast(t(isOutOfSpace(error) ? 'common.outOfSpace' : 'common.failed'), 'failed');
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy };
}
