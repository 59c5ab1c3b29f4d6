import { Directory, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PAPER_SIZES } from '@/domain/handout/page';
import type { Printer } from './types';

/** Both systems report a dismissed picker as an error that says so. */
async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && /cancelled/i.test(error.message)) return null;
    throw error;
  }
}

function freeFileName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let fileName = `${name}.pdf`;
  for (let copy = 2; taken.has(fileName); copy += 1) fileName = `${name}-${copy}.pdf`;
  return fileName;
}

export const expoPrinter: Printer = {
  async toPdf(html, paper) {
    // Without a zoom of its own, Android prints at the phone's text size.
    const { uri } = await printToFileAsync({ html, ...PAPER_SIZES[paper], textZoom: 100 });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
  async savePdf(pdf, name) {
    const folder = await pickFolder();
    if (!folder) return false;
    folder.createFile(freeFileName(folder, name), 'application/pdf').write(pdf);
    return true;
  },
};
