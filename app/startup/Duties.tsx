import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { clearLeftovers } from '@/workflows/deletion/clearLeftovers';
import { useAiUpkeep } from '../ai/useAiUpkeep';
import { useRevocationRetries } from '../handout/useRevocationRetries';
import { useSurfaces } from '../surfaces/useSurfaces';

/** The work that goes on whichever screen is showing. It draws nothing. */
export function Duties(): null {
  const services = useServices();
  useEffect(() => {
    // What can't be cleared now is tried again at the next launch.
    clearLeftovers(services).catch(() => undefined);
  }, [services]);
  useSurfaces();
  useAiUpkeep();
  useRevocationRetries();
  return null;
}
