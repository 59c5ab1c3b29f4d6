import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { iosSystem } from '@/modules/ios-system';

/** Covers the widgets' copy of the read too. Android's backups are off in the app's manifest. */
export function keepOutOfBackups(dataFolder: Directory): void {
  if (Platform.OS !== 'ios') return;
  const widgetFolders = Object.values(Paths.appleSharedContainers).map(
    (container) => new Directory(container, 'Library', 'Preferences'),
  );
  // A full disk must not stop the app from opening. The next launch tries again.
  void Promise.allSettled(
    [dataFolder, ...widgetFolders].map(async ({ uri }) => iosSystem().createExcludedFolder(uri)),
  );
}
