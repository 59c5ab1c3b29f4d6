/** A text under review in the preview, and what a tap or an edit does to it. */
import { mergeByPriority } from './merge';
import type { Range } from './types';

export interface Mark extends Range {
  placeholder: string;
  /** False once the user has restored it. A later check then leaves it alone. */
  hidden: boolean;
}

export interface Draft {
  /** The words before anything is hidden. */
  source: string;
  /** In order, and never overlapping. */
  marks: Mark[];
}

const hiddenMarks = (draft: Draft): Mark[] => draft.marks.filter((mark) => mark.hidden);

/** What will be sent. */
export function outputOf(draft: Draft): string {
  let output = '';
  let position = 0;
  for (const { start, end, placeholder } of hiddenMarks(draft)) {
    output += draft.source.slice(position, start) + placeholder;
    position = end;
  }
  return output + draft.source.slice(position);
}

/** Adds marks where the draft has none, so that the user's earlier choices stand. */
export function addMarks({ source, marks }: Draft, added: Mark[]): Draft {
  return { source, marks: mergeByPriority(source, [...marks, ...added]) };
}

/** How many characters two texts share at their start and, after those, at their end. */
function sharedEnds(before: string, after: string): { head: number; tail: number } {
  const most = Math.min(before.length, after.length);
  let head = 0;
  while (head < most && before[head] === after[head]) head += 1;
  let tail = 0;
  while (head + tail < most && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  return { head, tail };
}

/**
 * The draft whose output is `edited`. A placeholder outside the changed stretch still stands for
 * its words. One inside it becomes plain text, so an edit never brings hidden words back.
 */
export function editDraft(draft: Draft, edited: string): Draft {
  const output = outputOf(draft);
  const { head, tail } = sharedEnds(output, edited);
  const marks: Mark[] = [];
  let source = '';
  let copied = 0;
  let drift = 0;

  for (const mark of draft.marks) {
    const words = draft.source.slice(mark.start, mark.end);
    const shown = mark.hidden ? mark.placeholder : words;
    const shownAt = mark.start + drift;
    drift += shown.length - words.length;
    const inHead = shownAt + shown.length <= head;
    if (!inHead && shownAt < output.length - tail) continue;

    const editedAt = inHead ? shownAt : shownAt + edited.length - output.length;
    source += edited.slice(copied, editedAt);
    marks.push({ ...mark, start: source.length, end: source.length + words.length });
    source += words;
    copied = editedAt + shown.length;
  }
  return { source: source + edited.slice(copied), marks };
}
