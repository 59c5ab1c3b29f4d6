import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import { createQueryClient, reloadReadersOf } from '@/hooks/useStored';

/** Keeps every `useStored` below it in step with the database. */
export function StoredDataProvider({ children }: { children: ReactNode }): ReactNode {
  const { dbFile } = useServices();
  const [client] = useState(createQueryClient);

  useEffect(
    () => dbFile.onWrite((tables) => void reloadReadersOf(client, tables)),
    [dbFile, client],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
