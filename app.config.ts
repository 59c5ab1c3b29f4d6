// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { LANGUAGES } from './domain/language';
import { APP_LINKS } from './domain/surfaces/appLinks';
import { system as english } from './locales/en/system';
import { version } from './package.json';
import { linkServiceUrl } from './plugins/linkServiceUrl';
import { colorsFor } from './theme/colors';

/** Both stores want a higher one for each upload. */
const BUILD_NUMBER = 1;
const APP_ID = 'app.nadilo';
const APP_GROUP = `group.${APP_ID}`;

const light = colorsFor('light', 'teal');
const dark = colorsFor('dark', 'teal');

/** Apple's codes for why the app and its libraries call each API that could fingerprint a phone. */
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  buildNumber: String(BUILD_NUMBER),
  appleTeamId: process.env.APPLE_TEAM_ID,
  entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
  infoPlist: {
    ...english.permissions,
    CFBundleLocalizations: LANGUAGES,
    // Each title is a key of InfoPlist.strings.
    UIApplicationShortcutItems: [
      {
        UIApplicationShortcutItemType: APP_LINKS.today,
        UIApplicationShortcutItemTitle: 'getBrief',
        UIApplicationShortcutItemIconSymbolName: 'sun.max',
      },
      {
        UIApplicationShortcutItemType: APP_LINKS.visitPrep,
        UIApplicationShortcutItemTitle: 'startVisitPrep',
        UIApplicationShortcutItemIconSymbolName: 'list.clipboard',
      },
    ],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  versionCode: BUILD_NUMBER,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/adaptive-icon.png',
    backgroundColor: light.accent,
  },
  permissions: [
    'android.permission.health.READ_STEPS',
    'android.permission.health.READ_SLEEP',
    'android.permission.health.READ_RESTING_HEART_RATE',
    'android.permission.health.READ_HEART_RATE_VARIABILITY',
    'android.permission.health.READ_BLOOD_GLUCOSE',
    'android.permission.health.READ_MENSTRUATION',
    'android.permission.health.READ_HEALTH_DATA_HISTORY',
    'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    'android.permission.POST_NOTIFICATIONS',
  ],
  // DETECT_SCREEN_CAPTURE is unused too, but expo-screen-capture fails at launch without it.
  blockedPermissions: [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.SYSTEM_ALERT_WINDOW',
  ],
};

const readWidget = {
  name: 'ReadWidget',
  displayName: english.labels.widgetName,
  description: english.labels.widgetDescription,
  ios: {
    supportedFamilies: [
      'systemSmall',
      'systemMedium',
      'accessoryCircular',
      'accessoryRectangular',
      'accessoryInline',
    ],
  },
};

const config: ExpoConfig = {
  name: 'Nadilo',
  slug: 'nadilo',
  scheme: 'nadilo',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: light.accent,
  ios,
  android,
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['@kingstinct/react-native-healthkit', { ...english.permissions, background: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.page },
      },
    ],
    'expo-background-task',
    './plugins/withAndroidPrivacy.ts',
    './plugins/withShortcuts.ts',
    // Plugins edit a file in reverse order, and these two change what expo-widgets wrote.
    './plugins/withSystemStrings.ts',
    './plugins/withoutPush.ts',
    [
      'expo-widgets',
      { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: APP_GROUP, widgets: [readWidget] },
    ],
    '@bacons/apple-targets',
  ],
  experiments: { reactCompiler: true },
  extra: { linkServiceUrl: linkServiceUrl(process.env) },
};

export default config;
