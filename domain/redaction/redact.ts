import { findChineseNames } from './chinese/names';
import { findChinesePlaces } from './chinese/places';
import { findDates } from './dates/dates';
import { BLANK, blankOut, joinNeighbours, mergeByPriority } from './merge';
import { findNames } from './names/names';
import { findIds } from './numbers/ids';
import { findPhones } from './numbers/phones';
import { findOnlineAddresses } from './online';
import { findOwnWords } from './ownWords';
import { findAddresses } from './places/addresses';
import { findPlaces } from './places/towns';
import { fold, sourceRange } from './text/fold';
import { languagesOf } from './text/languages';
import { readPassage } from './text/passage';
import { HAS_HAN } from './text/patterns';
import type { Finding, RedactionOptions, Span } from './types';

const BETWEEN_TEXTS = `\n${BLANK}\n`;
/** The parts of an address are one span across a comma and a space. */
const ADDRESS_GAP = 2;

/** What every detector finds, the surest first. */
function detect(cased: string, { language, today, hiddenWords }: RedactionOptions): Span[] {
  const text = cased.toLowerCase();
  const languages = languagesOf(text, language);

  // Each of these is blanked for the next, so that a date's digits can't join a phone number's.
  const online = findOnlineAddresses(text);
  const dates = findDates(blankOut(text, online), languages, today);
  const passage = readPassage(blankOut(cased, [...online, ...dates]), languages);

  const hasChinese = HAS_HAN.test(text);
  return [
    ...online,
    ...dates,
    ...findPhones(passage.text),
    ...joinNeighbours(findAddresses(passage), ADDRESS_GAP),
    ...findIds(passage),
    ...(hasChinese ? joinNeighbours(findChinesePlaces(passage.text), 0) : []),
    ...findPlaces(passage),
    ...findNames(passage),
    ...(hasChinese ? findChineseNames(passage.text) : []),
    ...findOwnWords(text, hiddenWords),
  ];
}

/**
 * What to hide in each text of one request. They are read together, so a name that is found in one
 * is hidden in all. The findings of a text are in order and never overlap.
 */
export function findIdentifiers(texts: readonly string[], options: RedactionOptions): Finding[][] {
  const source = texts.join(BETWEEN_TEXTS);
  const folded = fold(source);
  const found = detect(folded.cased, options).map((span) => ({
    ...span,
    ...sourceRange(folded, span),
    identity: span.identity ?? folded.cased.slice(span.start, span.end).toLowerCase(),
  }));
  const findings = mergeByPriority(source, found);

  let nextStart = 0;
  return texts.map((text) => {
    const from = nextStart;
    nextStart += text.length + BETWEEN_TEXTS.length;
    return findings
      .filter(({ start }) => start >= from && start < from + text.length)
      .map((finding) => ({
        ...finding,
        start: finding.start - from,
        end: Math.min(finding.end - from, text.length),
      }));
  });
}
