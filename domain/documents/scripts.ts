import type { TextBox } from './types';

export type Script = 'latin' | 'chinese' | 'devanagari';

const SCRIPTS = [
  { script: 'chinese', letters: /[\u4e00-\u9fff]/g, usualWords: /结果|项目|参考|姓名|医院|患者/ },
  { script: 'devanagari', letters: /[\u0900-\u097f]/g, usualWords: /परिणाम|रिपोर्ट|नाम|दिनांक|रोगी/ },
] as const;

/** A recogniser sees a few letters of its own script in any picture. */
const MIN_SHARE = 0.08;

/** For a recogniser that takes one script a call. Its Chinese and Devanagari also read Latin. */
export async function recogniseAnyScript(
  recognise: (script: Script) => Promise<TextBox[]>,
): Promise<TextBox[]> {
  let likely: TextBox[] | undefined;
  for (const { script, letters, usualWords } of SCRIPTS) {
    const boxes = await recognise(script);
    const text = boxes.map((box) => box.text).join('');
    // Another script can be misread as these letters, but not as these words.
    if (usualWords.test(text)) return boxes;
    if ((text.match(letters)?.length ?? 0) > text.length * MIN_SHARE) likely ??= boxes;
  }
  return likely ?? recognise('latin');
}
