import { aiState } from '@/db/schema/ai';
import { pauseAt, type Pause } from '@/domain/ai/state';
import { useClock } from '@/hooks/useClock';
import { useOnline } from '@/hooks/useOnline';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { loadConnection, type Connection } from '@/workflows/ai/connection';

interface Ai {
  connection: Connection | null;
  /** Why nothing can be sent. */
  obstacle: Pause | 'offline' | null;
  ready: boolean;
  /** "Send when online" can be offered. */
  canQueue: boolean;
}

/** Whether the AI can be used at this moment. */
export function useAi(): Ai {
  const services = useServices();
  const online = useOnline();
  const connection = useStored({
    key: ['aiConnection'],
    tables: [aiState],
    load: () => loadConnection(services),
  });
  const pause = useClock((now) => (connection ? (pauseAt(connection, now) ?? false) : 'noKey'));

  if (connection === undefined) {
    return { connection: null, obstacle: null, ready: false, canQueue: false };
  }
  const obstacle = online ? pause || null : 'offline';
  return { connection, obstacle, ready: !obstacle, canQueue: !online && connection !== null };
}
