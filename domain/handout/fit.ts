import type { Page, Section } from './page';
import { entryTexts } from './text';

/** On a crowded page, the sections get lines in these proportions. The trends always fit. */
const SHARES = { reason: 3, questions: 5, summary: 3, labs: 12, medications: 12 };
const CHARACTERS_A_LINE = 120;
/** An entry of more lines waits until all the others have their place. */
const MAX_USUAL_LINES = 8;
/** More than any sheet holds, so that a huge list is never laid out whole. */
const MAX_ENTRIES = 128;

type ShortenedName = keyof typeof SHARES;

/** Words "and n more" for the entries of a section that found no room. */
export type MoreWords = { [Name in ShortenedName]: (left: Page[Name]['entries']) => string };

interface Claim {
  name: ShortenedName;
  index: number;
}

/** Every entry, in the order in which they are given room. */
function claimsOf(page: Page): Claim[] {
  const texts = entryTexts(page);
  const claims = (Object.keys(SHARES) as ShortenedName[]).flatMap((name) => {
    let linesSoFar = 0;
    return texts[name].map(({ title, body }, index) => {
      const lines = Math.ceil((title + body).length / CHARACTERS_A_LINE);
      if (lines > MAX_USUAL_LINES) return { name, index, turn: Number.MAX_VALUE };
      linesSoFar += lines;
      return { name, index, turn: linesSoFar / SHARES[name] };
    });
  });
  return claims.sort((one, other) => one.turn - other.turn);
}

function shorten(page: Page, granted: Claim[], more: MoreWords): Page {
  function section<Entry>(
    name: ShortenedName,
    whole: Section<Entry>,
    wordsFor: (left: Entry[]) => string,
  ): Section<Entry> {
    const kept = new Set(granted.filter((claim) => claim.name === name).map(({ index }) => index));
    const left = whole.entries.filter((_, index) => !kept.has(index));
    const entries = whole.entries.filter((_, index) => kept.has(index));
    return { ...whole, entries, more: left.length > 0 ? wordsFor(left) : '' };
  }
  return {
    ...page,
    reason: section('reason', page.reason, more.reason),
    questions: section('questions', page.questions, more.questions),
    summary: section('summary', page.summary, more.summary),
    labs: section('labs', page.labs, more.labs),
    medications: section('medications', page.medications, more.medications),
  };
}

/**
 * The most of a page that `printOneSheet` accepts, found by halving. Only a real print can tell,
 * since each phone has its own fonts and layout engine.
 */
export async function fitOnOneSheet(
  whole: Page,
  more: MoreWords,
  printOneSheet: (page: Page) => Promise<Uint8Array | null>,
): Promise<{ page: Page; pdf: Uint8Array }> {
  const claims = claimsOf(whole).slice(0, MAX_ENTRIES);
  let best = null;
  let [fewest, most] = [0, claims.length];
  // Most handouts fit whole, so that is tried first.
  for (let count = most; fewest <= most; count = Math.floor((fewest + most) / 2)) {
    const page = shorten(whole, claims.slice(0, count), more);
    const pdf = await printOneSheet(page);
    if (pdf) {
      best = { page, pdf };
      fewest = count + 1;
    } else {
      most = count - 1;
    }
  }
  if (!best) throw new Error('Not even the headings fit on one sheet.');
  return best;
}
