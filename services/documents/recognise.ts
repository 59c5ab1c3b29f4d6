import MlKit, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { boxOfCorners } from '@/domain/documents/corners';
import { recogniseAnyScript, type Script } from '@/domain/documents/scripts';
import type { TextBox } from '@/domain/documents/types';
import { documentVision } from '@/modules/document-vision';

const ML_KIT_SCRIPTS: Record<Script, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

export async function recogniseWithVision(uri: string): Promise<TextBox[]> {
  const words = await documentVision().recogniseText(uri);
  return words.map(({ text, corners, confidence }) => boxOfCorners(text, corners, confidence));
}

export function recogniseWithMlKit(uri: string): Promise<TextBox[]> {
  return recogniseAnyScript(async (script) => {
    const { blocks } = await MlKit.recognize(uri, ML_KIT_SCRIPTS[script]);
    return blocks
      .flatMap((block) => block.lines)
      .flatMap((line) => line.elements)
      .flatMap(({ text, cornerPoints }) =>
        cornerPoints ? [boxOfCorners(text, cornerPoints)] : [],
      );
  });
}
