import { useSyncExternalStore, type ReactNode } from 'react';
import { AiTag } from '@/components/AiTag';
import type { RunningJob } from '../useAiJob';
import { Prose } from './Prose';

interface Props {
  running: RunningJob;
  /** Shown until the first word. */
  waiting?: ReactNode;
}

/** A reply as it arrives. Nothing else redraws with each word. */
export function LiveProse({ running, waiting }: Props): ReactNode {
  const text = useSyncExternalStore(running.onText, running.text);
  if (!text.trim()) return waiting;
  return (
    <>
      <Prose text={text} />
      <AiTag />
    </>
  );
}
