import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { WordingContext } from '@/components/wording';
import type { Settings } from '@/domain/settings';
import { useServices } from '@/hooks/useServices';
import { SettingsContext } from '@/hooks/useSettings';
import { translatorFor } from '@/locales/translator';
import { colorsFor } from '@/theme/colors';
import { ThemeContext } from '@/theme/theme';
import { wordingFor } from '@/workflows/wording';

interface Props {
  settings: Settings;
  children: ReactNode;
}

/** Turns the settings into a theme and a language, and lifts the splash off them. */
export function Presentation({ settings, children }: Props): ReactNode {
  const services = useServices();
  const { appearance, accent, language } = settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(
    () => ({ scheme, colors: colorsFor(scheme, accent), language }),
    [scheme, accent, language],
  );
  const wording = useMemo(() => wordingFor(services, language), [services, language]);

  useEffect(() => {
    hideSplash();
  }, []);

  return (
    <SettingsContext value={settings}>
      <ThemeContext value={theme}>
        <I18nextProvider i18n={translatorFor(language)}>
          <WordingContext value={wording}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
          </WordingContext>
        </I18nextProvider>
      </ThemeContext>
    </SettingsContext>
  );
}
