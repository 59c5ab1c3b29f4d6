import { createRequiredContext } from '@/components/requiredContext';

/** Starts the app afresh from whatever is stored: it reopens the database and forgets every screen. */
export const [RestartContext, useRestart] = createRequiredContext<() => void>('restarting');
