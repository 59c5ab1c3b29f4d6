import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { documentVision } from '@/modules/document-vision';
import { readBundledCMap } from './bundledCMaps';
import { createPdfOpener } from './pdfOpener';
import { recogniseWithMlKit, recogniseWithVision } from './recognise';
import type { Documents } from './types';

const recognise = Platform.OS === 'ios' ? recogniseWithVision : recogniseWithMlKit;

/** A camera stores its picture sideways, with a tag that says so. Saving it again applies the tag. */
async function uprightCopy(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  try {
    return new File((await image.saveAsync()).uri);
  } finally {
    image.release();
    context.release();
  }
}

export const phoneDocuments: Documents = {
  openPdf: createPdfOpener(readBundledCMap),
  async drawPdfPage({ store, path }, { page, longSide, password }) {
    return documentVision().drawPdfPage(await store.uri(path), page, longSide, password ?? null);
  },
  async recogniseText({ store, path }) {
    const copy = await uprightCopy(await store.uri(path));
    try {
      return await recognise(copy.uri);
    } finally {
      copy.delete();
    }
  },
};
