import { useRef, useState } from 'react';
import { useToast } from '@/components/dialogs/Overlays';
import { useWording } from '@/components/wording';
import { isOutOfSpace } from '@/services/files/isOutOfSpace';

export interface Action<Args extends unknown[], Result = void> {
  /** Resolves to undefined when the work failed or was already running. */
  run: (...args: Args) => Promise<Result | undefined>;
  busy: boolean;
}

/** Work that a tap starts. A second tap does nothing while it runs, and a failure shows a toast. */
export function useAction<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
): Action<Args, Result> {
  const { t } = useWording();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  // Two taps can land before React has drawn `busy`.
  const running = useRef(false);

  async function run(...args: Args): Promise<Result | undefined> {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    let result;
    try {
      result = await work(...args);
    } catch (error) {
      toast(t(isOutOfSpace(error) ? 'common.outOfSpace' : 'common.failed'), 'failed');
    }
    running.current = false;
    setBusy(false);
    return result;
  }

  return { run, busy };
}
