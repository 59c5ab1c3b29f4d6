import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Nadilo',
  slug: 'nadilo',
  scheme: 'nadilo',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.nadilo' },
  android: { package: 'app.nadilo', allowBackup: false },
  plugins: [['expo-sqlite', { useSQLCipher: true }]],
  experiments: { reactCompiler: true },
};

export default config;
