import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileStore } from '@/services/files/types';
import { createExpoPicker } from '@/services/picker/expoPicker';
import { PICKED_FOLDER, type PickedFile, type Picker } from '@/services/picker/types';
import { scenario } from '../scenario';

/** The browser's file chooser plays the camera and the photo library too. */
function createBrowserPicker(cache: FileStore): Picker {
  async function choose(type: string[], multiple = false): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({ type, multiple, base64: false });
    return Promise.all(
      (assets ?? []).map(async ({ uri, name }) => {
        const path = `${PICKED_FOLDER}/${randomUUID()}-${name}`;
        await cache.write(path, await (await fetch(uri)).bytes());
        return { path, name };
      }),
    );
  }
  return {
    pickFile: async (mimeTypes) => (await choose(mimeTypes))[0] ?? null,
    pickPhotos: () => choose(['image/*'], true),
    takePhoto: async () => (await choose(['image/*']))[0] ?? null,
  };
}

export function createScenarioPicker(cache: FileStore): Picker {
  const picker = Platform.OS === 'web' ? createBrowserPicker(cache) : createExpoPicker(Paths.cache);
  const isDenied = (): boolean => scenario.get().photos === 'denied';
  return {
    pickFile: picker.pickFile,
    pickPhotos: async () => (isDenied() ? 'denied' : picker.pickPhotos()),
    takePhoto: async () => (isDenied() ? 'denied' : picker.takePhoto()),
  };
}
