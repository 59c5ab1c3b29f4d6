import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { defaultSettings, type Settings } from '@/domain/settings';
import { useServices } from '@/hooks/useServices';
import type { Services } from '@/services/types';
import { loadFonts } from '@/theme/fonts';
import { launch } from '@/workflows/launch';
import { loadSettings } from '@/workflows/settings';
import { Guard } from '../lock/Guard';
import { Navigation } from '../navigation/Navigation';
import { Duties } from './Duties';
import { Presentation } from './Presentation';
import { StartFailureScreen } from './StartFailureScreen';

/** A new language shows only once its typefaces are in. The system's are better than no app. */
async function withFonts(settings: Settings): Promise<Settings> {
  await loadFonts(settings.language).catch(() => undefined);
  return settings;
}

const phoneDefaults = ({ device }: Services): Settings =>
  defaultSettings(device.languageTags, device.region);

/** Opens the database behind the splash, then shows the app in the user's language and theme. */
export function Startup(): ReactNode {
  const services = useServices();
  const launched = useQuery({
    queryKey: ['launch'],
    queryFn: () => launch(services).then(() => true),
  });
  const stored = useQuery({
    queryKey: ['settings'],
    meta: { settings: true },
    enabled: launched.isSuccess,
    queryFn: async () => withFonts(await loadSettings(services)),
  });
  const failure = stored.data ? null : (launched.error ?? stored.error);
  const fallback = useQuery({
    queryKey: ['defaultSettings'],
    enabled: failure !== null,
    queryFn: () => withFonts(phoneDefaults(services)),
  });

  const settings = failure ? fallback.data : stored.data;
  if (!settings) return null;
  return (
    <Presentation settings={settings}>
      {/* The defaults have no app lock, so the stored settings get a guard of their own. */}
      <Guard key={failure ? 'defaults' : 'stored'}>
        {failure ? (
          <StartFailureScreen failure={failure} />
        ) : (
          <>
            <Navigation />
            <Duties />
          </>
        )}
      </Guard>
    </Presentation>
  );
}
