import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createWorker, OEM, type Line } from 'tesseract.js';
import { recogniseAnyScript, type Script } from '@/domain/documents/scripts';
import type { TextBox } from '@/domain/documents/types';

const LANGUAGES: Record<Script, string[]> = {
  latin: ['eng', 'fra', 'deu', 'spa'],
  chinese: ['chi_sim'],
  devanagari: ['hin', 'eng'],
};

const LANGUAGE_FOLDER = join(__dirname, '../.expo/tesseract');

/** Tesseract wants its languages in one folder, and npm installs each in its own. */
function gatherLanguages(languages: string[]): void {
  mkdirSync(LANGUAGE_FOLDER, { recursive: true });
  for (const language of languages) {
    const name = `${language}.traineddata.gz`;
    const installed = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${name}`);
    copyFileSync(installed, join(LANGUAGE_FOLDER, name));
  }
}

function boxesOf({ words, baseline }: Line): TextBox[] {
  const angle = Math.atan2(baseline.y1 - baseline.y0, baseline.x1 - baseline.x0);
  return words.map(({ text, bbox, confidence }) => ({
    text,
    x: (bbox.x0 + bbox.x1) / 2,
    y: (bbox.y0 + bbox.y1) / 2,
    width: bbox.x1 - bbox.x0,
    height: bbox.y1 - bbox.y0,
    angle,
    confidence: confidence / 100,
  }));
}

/** Stands in for Vision and ML Kit, which run only on a phone. */
export function recogniseWithTesseract(picture: Uint8Array): Promise<TextBox[]> {
  return recogniseAnyScript(async (script) => {
    gatherLanguages(LANGUAGES[script]);
    const worker = await createWorker(LANGUAGES[script], OEM.LSTM_ONLY, {
      langPath: LANGUAGE_FOLDER,
      cacheMethod: 'none',
      // A failed job rejects its promise. Without a handler it would also end the process.
      errorHandler: () => {},
    });
    try {
      const { data } = await worker.recognize(Buffer.from(picture), {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap(boxesOf);
    } finally {
      await worker.terminate();
    }
  });
}
