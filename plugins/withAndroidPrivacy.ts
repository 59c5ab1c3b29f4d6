import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Application = AndroidConfig.Manifest.ManifestApplication;

const ANDROID_9 = '28';

/** ML Kit reports usage metrics to Google through these three components. */
function removeUploaders(application: Application): void {
  const removal = (name: string): { $: { 'android:name': string; 'tools:node': string } } => ({
    $: {
      'android:name': `com.google.android.datatransport.runtime.${name}`,
      'tools:node': 'remove',
    },
  });
  application.service = [
    ...(application.service ?? []),
    removal('backends.TransportBackendDiscovery'),
    removal('scheduling.jobscheduling.JobInfoSchedulerService'),
  ];
  application.receiver = [
    ...(application.receiver ?? []),
    removal('scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'),
  ];
}

/** Up to Android 9, expo-image-picker won't open the camera without it. Nothing else uses it. */
function limitStoragePermission({ manifest }: Manifest): void {
  const storage = manifest['uses-permission']?.find(
    ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  if (storage) Object.assign(storage.$, { 'android:maxSdkVersion': ANDROID_9 });
}

const withAndroidPrivacy: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    // From Android 12, `allowBackup: false` no longer stops a transfer to another phone.
    application.$['android:dataExtractionRules'] = '@xml/no_data_extraction';
    removeUploaders(application);
    limitStoragePermission(manifest.modResults);
    return manifest;
  });

export default withAndroidPrivacy;
