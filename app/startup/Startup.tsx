import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { OverlayProvider } from '@/components/dialogs/Overlays';
import { defaultSettings, type Settings } from '@/domain/settings';
import { useServices } from '@/hooks/useServices';
import type { Services } from '@/services/types';
import { loadFonts } from '@/theme/fonts';
import { openDatabase } from '@/workflows/openDatabase';
import { loadSettings } from '@/workflows/settings';
import { Navigation } from '../navigation/Navigation';
import { Duties } from './Duties';
import { Presentation } from './Presentation';

interface Outcome {
  settings: Settings;
  /** Why the database would not open. */
  failure: unknown;
}

async function open(services: Services): Promise<Outcome> {
  try {
    await openDatabase(services);
    return { settings: await loadSettings(services), failure: null };
  } catch (failure) {
    return {
      settings: defaultSettings(services.device.languageTags, services.device.region),
      failure,
    };
  }
}

/** Opens the database behind the splash, then shows the app in the user's language and theme. */
export function Startup(): ReactNode {
  const services = useServices();
  const { data } = useQuery({
    queryKey: ['startup'],
    meta: { settings: true },
    async queryFn() {
      const outcome = await open(services);
      // Text in the system's typeface is better than no app.
      await loadFonts(outcome.settings.language).catch(() => undefined);
      return outcome;
    },
  });

  if (!data) return null;
  return (
    <Presentation settings={data.settings}>
      <OverlayProvider>
        <Navigation />
        <Duties />
      </OverlayProvider>
    </Presentation>
  );
}
