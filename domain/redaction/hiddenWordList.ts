export const MAX_HIDDEN_WORDS = 200;

const SEPARATOR = /[,;\n，；、]/;

/** The list with the typed words or phrases added, each once whatever its case. */
export function withHiddenWords(list: readonly string[], typed: string): string[] {
  const words = new Map(list.map((word) => [word.toLowerCase(), word]));
  for (const entry of typed.split(SEPARATOR)) {
    const word = entry.trim().replace(/\s+/g, ' ');
    if (word && !words.has(word.toLowerCase())) words.set(word.toLowerCase(), word);
  }
  return [...words.values()];
}
