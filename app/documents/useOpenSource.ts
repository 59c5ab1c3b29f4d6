import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { AskPassword } from '@/workflows/documents/pdf';
import { openSource, type OpenSource, type SourceFiles } from '@/workflows/labs/openSource';

/** Keeps a source open for as long as it is on the screen. Null until it has opened. */
export function useOpenSource(
  files: SourceFiles,
  askPassword: AskPassword,
): OpenSource | 'failed' | null {
  const services = useServices();
  const [source, setSource] = useState<OpenSource | 'failed' | null>(null);

  useEffect(() => {
    const opening = openSource(services, files, askPassword);
    opening.then(setSource, () => setSource('failed'));
    // Pages that can't be cleared now go at the next launch.
    return () => void opening.then((opened) => opened?.close?.()).catch(() => undefined);
  }, [services, files, askPassword]);

  return source;
}
