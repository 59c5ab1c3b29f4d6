import type { FileStore } from '@/services/files/types';
import { PICKED_FOLDER, type Picker } from '@/services/picker/types';

type Contents = string | Uint8Array;

/** A user who chooses what `willPick` was given, and otherwise backs out. */
export function createFakePicker(cache: FileStore) {
  const waiting: [name: string, contents: Contents][] = [];
  let denied = false;
  let copies = 0;

  async function copy([name, contents]: [string, Contents]) {
    copies += 1;
    const path = `${PICKED_FOLDER}/${copies}-${name}`;
    await cache.write(path, typeof contents === 'string' ? Buffer.from(contents) : contents);
    return { path, name };
  }

  const copyPhoto = async (photo: [string, Contents]) => ({ ...(await copy(photo)), name: null });

  const picker: Picker = {
    async pickFile() {
      const file = waiting.shift();
      return file ? copy(file) : null;
    },
    pickPhotos: async () => (denied ? 'denied' : Promise.all(waiting.splice(0).map(copyPhoto))),
    async takePhoto() {
      if (denied) return 'denied';
      const photo = waiting.shift();
      return photo ? copyPhoto(photo) : null;
    },
  };
  return {
    ...picker,
    willPick: (name: string, contents: Contents) => void waiting.push([name, contents]),
    denyPhotos() {
      denied = true;
    },
  };
}
