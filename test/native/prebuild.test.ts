import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@/domain/language';
import { readSource } from './files';
import { prebuildCopy } from './prebuild';

const TARGETS = ['Nadilo', 'ExpoWidgetsTarget', 'NadiloWatch', 'NadiloComplication'];

let folder: string;
beforeAll(() => void (folder = prebuildCopy()));
afterAll(() => rmSync(folder, { recursive: true }));

const generated = (path: string) => readFileSync(join(folder, path), 'utf8');

describe('the Xcode project', () => {
  function target(name: string) {
    const project = XcodeProject.open(join(folder, 'ios/Nadilo.xcodeproj/project.pbxproj'));
    return project.rootObject.props.targets.find(({ props }) => props.name === name);
  }

  const setting = (name: string, key: string) => target(name).getDefaultBuildSetting(key);
  const entitlements = (name: string) =>
    plist.parse(generated(`ios/${setting(name, 'CODE_SIGN_ENTITLEMENTS')}`));
  const info = () => plist.parse(generated('ios/Nadilo/Info.plist'));
  const filesIn = (name: string, phase: string) =>
    target(name)
      .props.buildPhases.filter(({ isa }) => isa === `PBX${phase}BuildPhase`)
      .flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props));
  const pathsIn = (name: string, phase: string) => filesIn(name, phase).map(({ path }) => path);

  it('embeds the widgets and the watch app in the phone app', () => {
    expect(pathsIn('Nadilo', 'CopyFiles')).toEqual(['ExpoWidgetsTarget.appex', 'NadiloWatch.app']);
  });

  it('embeds the complication in the watch app', () => {
    expect(pathsIn('NadiloWatch', 'CopyFiles')).toEqual(['NadiloComplication.appex']);
  });

  it('nests each bundle id under that of its host', () => {
    expect(TARGETS.map((name) => setting(name, 'PRODUCT_BUNDLE_IDENTIFIER'))).toEqual([
      'app.nadilo',
      'app.nadilo.widgets',
      'app.nadilo.watch',
      'app.nadilo.watch.complication',
    ]);
  });

  it.each(TARGETS)('puts %s in the App Group', (name) => {
    expect(entitlements(name)['com.apple.security.application-groups']).toEqual([
      'group.app.nadilo',
    ]);
  });

  it('entitles the app to HealthKit and the group alone, with no push', () => {
    expect(Object.keys(entitlements('Nadilo')).sort()).toEqual([
      'com.apple.developer.healthkit',
      'com.apple.security.application-groups',
    ]);
  });

  it.each(['NadiloWatch', 'NadiloComplication'])('gives %s the shared Swift', (name) => {
    const folders = target(name).props.fileSystemSynchronizedGroups.map(({ props }) => props.path);
    expect(folders).toContain('_shared');
  });

  it('compiles the intents in the app target', () => {
    expect(pathsIn('Nadilo', 'Sources')).toContain('Nadilo/Shortcuts.swift');
  });

  it('offers the widget on the Home Screen and the Lock Screen', () => {
    expect(generated('ios/ExpoWidgetsTarget/ReadWidget.swift')).toContain(
      '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
    );
  });

  it('compiles the translations into the widgets', () => {
    expect(filesIn('ExpoWidgetsTarget', 'Resources')).toMatchObject([
      { lastKnownFileType: 'text.json.xcstrings' },
    ]);
  });

  it('allows Live Activities and background refresh', () => {
    expect(info()).toMatchObject({
      NSSupportsLiveActivities: true,
      UIBackgroundModes: expect.arrayContaining(['processing']),
    });
  });

  it.each(LANGUAGES)('explains every permission in %s', (language) => {
    const strings = generated(`ios/Nadilo/Supporting/${language}.lproj/InfoPlist.strings`);
    const untranslated = Object.keys(info()).filter(
      (key) => key.endsWith('UsageDescription') && !strings.includes(key),
    );
    // The development client's own, which it strips from a release.
    expect(untranslated).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it.each(LANGUAGES)('ships Siri phrases in %s that each name the app', (language) => {
    const path = `${language}.lproj/AppShortcuts.strings`;
    expect(pathsIn('Nadilo', 'Resources')).toContain(path);
    for (const line of generated(`ios/Nadilo/Supporting/${path}`).trim().split('\n')) {
      expect(line.split(' = ')[1]).toContain('${applicationName}');
    }
  });

  it('declares no tracking and no collected data', () => {
    expect(plist.parse(generated('ios/Nadilo/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('builds SQLite with encryption', () => {
    expect(JSON.parse(generated('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe(
      'true',
    );
  });
});

describe('the Android project', () => {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const manifest = () =>
    parser.parse(generated('android/app/src/main/AndroidManifest.xml')).manifest;
  const permissions = () =>
    manifest()
      ['uses-permission'].filter(({ node }) => node !== 'remove')
      .map(({ name }) => name.replace('android.permission.', ''));

  it('only reads from Health Connect', () => {
    expect(permissions().filter((name) => name.startsWith('health.'))).toEqual([
      'health.READ_BLOOD_GLUCOSE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_HEART_RATE_VARIABILITY',
      'health.READ_MENSTRUATION',
      'health.READ_RESTING_HEART_RATE',
      'health.READ_SLEEP',
      'health.READ_STEPS',
    ]);
  });

  it('asks for no other permission that the app does not use', () => {
    expect(permissions().filter((name) => !name.startsWith('health.'))).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('stays out of cloud backups and transfers to another phone', () => {
    expect(manifest().application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/no_data_extraction',
    });
  });

  it('removes the components through which ML Kit uploads', () => {
    const { service, receiver } = manifest().application;
    const removed = [service, receiver].flat().filter(({ node }) => node === 'remove');
    expect(removed.map(({ name }) => name.split('.').at(-1))).toEqual([
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  it('lists the shortcuts on the launcher activity', () => {
    expect(manifest().application.activity['meta-data']).toEqual({
      name: 'android.app.shortcuts',
      resource: '@xml/shortcuts',
    });
  });

  it.each(['ACTION_SHOW_PERMISSIONS_RATIONALE', 'VIEW_PERMISSION_USAGE'])(
    'leaves Health Connect’s %s to the activity that opens the privacy page',
    (action) => {
      expect(readSource('modules/android-system/android/src/main/AndroidManifest.xml')).toContain(
        action,
      );
      expect(generated('android/app/src/main/AndroidManifest.xml')).not.toContain(action);
    },
  );

  it.each(LANGUAGES)('fills every string that the module names, in %s', (language) => {
    const names = (xml: string) => parser.parse(xml).resources.string.map(({ name }) => name);
    const translated = generated(
      `android/app/src/main/res/values-b+${language.replace('-', '+')}/strings.xml`,
    );
    expect(names(translated)).toEqual(
      names(readSource('modules/android-system/android/src/main/res/values/values.xml')),
    );
  });

  it('needs Android 8, as Health Connect’s client does', () => {
    expect(generated('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  it('builds SQLite with encryption', () => {
    expect(generated('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  });
});
