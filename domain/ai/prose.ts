/** A paragraph or a list item. Its pieces alternate, plain first and then bold. */
interface Block {
  marker: string | null;
  pieces: string[];
}

const LINK_OR_IMAGE = /!?\[([^[\]\n]*)\]\([a-z]+:[^()\s]*\)/gi;
const FENCE_OR_RULE = /^(```.*|[-*_]{3,})$/;
const HEADING = /^#{1,6} +/;
const LIST_MARKER = /^(?:[-*•]|(\d{1,2}[.)])) +/;
const ITALICS = /(?<![*\w])\*([^*\s][^*]*)\*(?!\*)/g;

function blockOf(line: string): Block {
  if (HEADING.test(line)) {
    return { marker: null, pieces: ['', line.replace(HEADING, '').replaceAll('**', '')] };
  }
  const listed = LIST_MARKER.exec(line);
  const text = line.slice(listed?.[0].length).replace(ITALICS, '$1');
  return { marker: listed ? (listed[1] ?? '•') : null, pieces: text.split('**') };
}

/** Models write some Markdown whatever they are told. A link or an image keeps only its words. */
export function blocksOf(reply: string): Block[] {
  return reply
    .replace(LINK_OR_IMAGE, '$1')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !FENCE_OR_RULE.test(line))
    .map(blockOf);
}

/** The words alone, for a text that is edited and printed. */
export function plainText(reply: string): string {
  return blocksOf(reply)
    .map(({ pieces }) => pieces.join(''))
    .join('\n');
}
