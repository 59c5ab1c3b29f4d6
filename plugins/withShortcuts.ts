import {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Siri finds App Intents only in the app's own target, not in a pod. */
const withAppIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'Shortcuts.swift',
    contents: readFileSync(join(__dirname, '../targets/app/Shortcuts.swift'), 'utf8'),
    overwrite: true,
  });

/** Android reads shortcuts only from the launcher activity. The list is in modules/android-system. */
const withLauncherShortcuts: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults), {
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
    return manifest;
  });

const withShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withAppIntents, withLauncherShortcuts]);

export default withShortcuts;
