/** A spelling that a name has in common in Devanagari and Latin letters: सुनीता, Sunita, Suneeta. */

// prettier-ignore
const LATIN: Record<string, string> = {
  क: 'k', ख: 'kh', ग: 'g', घ: 'gh', ङ: 'n', च: 'ch', छ: 'chh', ज: 'j', झ: 'jh', ञ: 'n', ट: 't',
  ठ: 'th', ड: 'd', ढ: 'dh', ण: 'n', त: 't', थ: 'th', द: 'd', ध: 'dh', न: 'n', प: 'p', फ: 'f',
  ब: 'b', भ: 'bh', म: 'm', य: 'y', र: 'r', ल: 'l', व: 'v', श: 'sh', ष: 'sh', स: 's', ह: 'h',
  अ: 'a', आ: 'a', इ: 'i', ई: 'i', उ: 'u', ऊ: 'u', ऋ: 'ri', ए: 'e', ऐ: 'ai', ओ: 'o', औ: 'au', ऑ: 'o',
  'ा': 'a', 'ि': 'i', 'ी': 'i', 'ु': 'u', 'ू': 'u', 'ृ': 'ri', 'े': 'e', 'ै': 'ai', 'ो': 'o',
  'ौ': 'au', 'ॉ': 'o', 'ं': 'n',
};

// prettier-ignore
const SAME_SOUNDS: Record<string, string> = {
  ee: 'i', oo: 'u', ai: 'E', au: 'O', ph: 'f', w: 'v', z: 'j', q: 'k', x: 'ksh',
  ngh: 'nh', erj: 'rj', mb: 'nb', mp: 'np',
};
const VARIANT = new RegExp(Object.keys(SAME_SOUNDS).join('|'), 'g');
const DOUBLED = /(.)\1/g;
/** Devanagari doesn't write the short "a" inside a word, and Latin doesn't tell it from the long. */
const INNER_A = /(?!^)a(?!$)/g;

export function isDevanagari(word: string): boolean {
  return word >= '\u0900' && word < '\u0980';
}

export function soundOf(word: string): string {
  const latin = isDevanagari(word) ? Array.from(word, (sign) => LATIN[sign] ?? '').join('') : word;
  return latin
    .replace(/ey$/, 'e')
    .replace(/(?<![aeiou])y$/, (ending) => (isDevanagari(word) ? ending : 'i'))
    .replace(VARIANT, (variant) => SAME_SOUNDS[variant] ?? variant)
    .replace(INNER_A, '')
    .replace(DOUBLED, '$1');
}
