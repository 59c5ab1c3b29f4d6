import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState } from 'react-native';
import type { Device } from './types';

export function createExpoDevice(): Device {
  const locales = getLocales();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    region: locales[0].regionCode,
    appVersion: Constants.expoConfig?.version ?? '',
    onPresenceChange(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active' || state === 'background' ? state : 'inactive'),
      );
      return () => subscription.remove();
    },
    openSettings,
    async openInBrowser(url) {
      await openBrowserAsync(url);
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
