import { useRevocationRetries } from '../handout/useRevocationRetries';
import { useSurfaces } from '../surfaces/useSurfaces';

/** The work that goes on whichever screen is showing. It draws nothing. */
export function Duties(): null {
  useSurfaces();
  useRevocationRetries();
  return null;
}
