import type { TextBox } from './types';

export type Script = 'latin' | 'chinese' | 'devanagari';

const OWN_LETTERS = [
  ['chinese', /[\u4e00-\u9fff]/g],
  ['devanagari', /[\u0900-\u097f]/g],
] as const;

/** A recogniser sees a few letters of its own script in any picture. */
const MIN_SHARE = 0.08;

/** For a recogniser that takes one script a call. Its Chinese and Devanagari also read Latin. */
export async function recogniseAnyScript(
  recognise: (script: Script) => Promise<TextBox[]>,
): Promise<TextBox[]> {
  for (const [script, letters] of OWN_LETTERS) {
    const boxes = await recognise(script);
    const text = boxes.map((box) => box.text).join('');
    if ((text.match(letters)?.length ?? 0) > text.length * MIN_SHARE) return boxes;
  }
  return recognise('latin');
}
