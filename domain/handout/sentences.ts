const AFTER_A_STOP = /(?<=[.!?।]\s|[。！？\n])(?=\S)/;
/** "Dr.", "e.g." and "z. B." end no sentence. */
const ENDS_IN_ABBREVIATION = /(^|[\s.(])(\p{Lu}\p{Ll}{0,2}|\p{Ll})\. $/u;
/** Dictated text can run on with no stop at all. It is then taken in pieces, at a space if it has one. */
const PIECE = /[^]{1,400}(\s|$)|[^]{1,400}/gu;

/** The places where a text may be shortened. Joined again, the sentences are the text. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let unfinished = '';
  for (const part of text.trim().split(AFTER_A_STOP)) {
    unfinished += part;
    if (ENDS_IN_ABBREVIATION.test(part)) continue;
    sentences.push(unfinished);
    unfinished = '';
  }
  return [...sentences, unfinished].flatMap((sentence) => sentence.match(PIECE) ?? []);
}
