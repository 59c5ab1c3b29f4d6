/** A word's runs of three letters, with its start and end marked: "^an", "ana", "na$". */
export function trigramsOf(key: string): string[] {
  const marked = `^${key}$`;
  return Array.from(key, (_, index) => marked.slice(index, index + 3));
}
