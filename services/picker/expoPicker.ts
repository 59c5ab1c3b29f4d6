import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { PICKED_FOLDER, type PickedFile, type Picker } from './types';

/** Small print stays sharp at this quality, in about a third of the bytes. */
const CAMERA_QUALITY = 0.85;

/** `cache` is the folder behind `services.cache`. */
export function createExpoPicker(cache: Directory): Picker {
  /** Each library leaves its copy in a place of its own. In one folder, leftovers can be cleared. */
  async function collect(uri: string, name: string | null): Promise<PickedFile> {
    const folder = new Directory(cache, PICKED_FOLDER);
    folder.create({ idempotent: true });
    const copy = new File(uri);
    await copy.move(folder);
    return { path: `${PICKED_FOLDER}/${copy.name}`, name };
  }

  return {
    async pickFile(mimeTypes) {
      const [file] = (await getDocumentAsync({ type: mimeTypes })).assets ?? [];
      return file ? collect(file.uri, file.name) : null;
    },
    // The system's photo picker hands over only what was chosen, so it needs no permission.
    async pickPhotos() {
      const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
        // JPEG in place of HEIC, which not every phone can show after a backup is restored.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return Promise.all((assets ?? []).map(({ uri }) => collect(uri, null)));
    },
    async takePhoto() {
      if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
      const [photo] = (await launchCameraAsync({ quality: CAMERA_QUALITY })).assets ?? [];
      return photo ? collect(photo.uri, null) : null;
    },
  };
}
