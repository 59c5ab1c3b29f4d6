import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { handouts, pendingRevocations } from '@/db/schema/handouts';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { printHandout } from '@/workflows/handout/print';
import { loadPrinted, type PrintedHandout } from '@/workflows/handout/printed';

interface HandoutState {
  handout: PrintedHandout | null | undefined;
  printing: boolean;
  printError: Error | null;
  printAgain: () => void;
}

/** The last print at once, brought up to date each time that the screen opens. */
export function useHandout(prepDocId: string): HandoutState {
  const services = useServices();
  const visit = useId();
  const handout = useStored({
    key: ['handout', prepDocId],
    tables: [handouts, pendingRevocations],
    load: () => loadPrinted(services, prepDocId),
  });
  const { isFetching, error, refetch } = useQuery({
    queryKey: ['printHandout', prepDocId, visit],
    queryFn: () => printHandout(services, prepDocId).then(() => null),
  });
  return { handout, printing: isFetching, printError: error, printAgain: () => void refetch() };
}
