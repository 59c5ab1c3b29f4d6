/** Stands for a glyph of a word whose text the PDF doesn't give. */
export const LOST_GLYPH = '\ufffd';

const PLAIN_ASCII = /^[ -~]*$/;

/** Radicals, compatibility ideographs, ligatures and full-width forms. NFKC on all else would turn 10⁹ into 109. */
const LOOK_ALIKES = /[\u2e80-\u2fdf\u3300-\u33ff\uf900-\ufb06\uff01-\uff5e]/g;
/** Fonts draw these radicals and their characters with one glyph, and NFKC does not know them. */
const RADICALS = '⺠⻁⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻬⻮⻰⻳';
const CHARACTERS = '民虎西见角贝车长门青韦页风飞食马骨鬼鱼鸟卤麦黄齐齿龙龟';
const INVISIBLE = /[\p{Cc}\p{Co}\u200b\ufeff]/gu;
/** pdf.js gives a null character for a glyph to which the PDF assigns no text. */
const NULLS_IN_WORD = /(?<=[\p{L}\p{M}])\0+|\0+(?=[\p{L}\p{M}])/gu;
const SPACE_INSIDE_CHINESE = /(?<=[\u4e00-\u9fff]) (?=[\u4e00-\u9fff])/g;

/** Gives each character its everyday code point, and each gap one space. */
export function cleanText(text: string): string {
  const spaced = text.replace(/\s+/g, ' ');
  if (PLAIN_ASCII.test(spaced)) return spaced.trim();
  return spaced
    .replace(NULLS_IN_WORD, (nulls) => LOST_GLYPH.repeat(nulls.length))
    .replace(INVISIBLE, '')
    .replace(
      LOOK_ALIKES,
      (character) => CHARACTERS[RADICALS.indexOf(character)] ?? character.normalize('NFKC'),
    )
    .replace(SPACE_INSIDE_CHINESE, '')
    .normalize('NFC')
    .trim();
}

const SHORT_I_FIRST = /\u093f((?:[\u0915-\u0939]\u093c?\u094d)*[\u0915-\u0939]\u093c?)/g;
const SHORT_I_WITHOUT_CONSONANT = /(?<![\u0915-\u0939\u093c])\u093f/;

/** Hindi draws its short i before the consonant that it follows, and many PDFs store it as drawn. */
export function isInDrawnOrder(text: string): boolean {
  return text.includes('\u093f') && SHORT_I_WITHOUT_CONSONANT.test(text);
}

export function toSpokenOrder(text: string): string {
  return text.replace(SHORT_I_FIRST, '$1\u093f');
}
