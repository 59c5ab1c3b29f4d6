import { ADDRESS_LABELS, DWELLINGS } from '@/data/redaction/places';
import { meansNothingElse } from '../names/likeness';
import { isCapitalised, type Passage, type Word } from '../text/passage';
import { spanOf } from '../text/patterns';
import { isFieldName, isFieldValue, phrases } from '../text/phrases';
import type { Span } from '../types';
import { firstBeforePostcode, firstOfAddress, isAddressNumber, lastOfAddress } from './extent';
import { numberAfter, type Stretch } from './houseNumber';
import { nameThenStreet } from './nameThenStreet';
import { findMarkedPostcodes, postcodeWithTown } from './postcodes';
import { streetThenName } from './streetThenName';
import { RESIDENCE } from './towns';

const LABELS = phrases(ADDRESS_LABELS);
const DWELLING_WORDS = phrases(DWELLINGS);
const MOST_WORDS_IN_A_FIELD = 14;
const INSIDE_A_FIELD = /^[ .,#'/°()-]+$/;

/** All of a form's address field, up to the end of its line or the next field. */
function field(first: Word): Stretch | undefined {
  if (!LABELS.endingAt(first.previous) || !isFieldValue(first) || isFieldName(first))
    return undefined;
  let last = first;
  for (let count = 1; count < MOST_WORDS_IN_A_FIELD; count += 1) {
    const { next } = last;
    if (!next || !INSIDE_A_FIELD.test(next.gap) || isFieldName(next)) break;
    if (next.gap.includes('. ') && next.entry.isFunction && next.shape === 'capital' && count > 1)
      break;
    last = next;
  }
  return [first, last];
}

/** "Apt. 4", "PO Box 12", "Sector 15". */
function dwelling(passage: Passage, word: Word): Stretch | undefined {
  const end = DWELLING_WORDS.startingAt(word);
  const number = end && numberAfter(passage, end);
  return number && [firstOfAddress(passage, word), number];
}

/** After "I live at", anything with a house number. */
function residence(passage: Passage, first: Word): Stretch | undefined {
  if (!RESIDENCE.endingAt(first.previous)) return undefined;
  if (!isAddressNumber(passage, first) && !isCapitalised(first) && !meansNothingElse(first))
    return undefined;
  const last = lastOfAddress(passage, first);
  return last !== first && /\d/.test(passage.text.slice(first.start, last.end))
    ? [first, last]
    : undefined;
}

export function findAddresses(passage: Passage): Span[] {
  const spans = findMarkedPostcodes(passage).map((range) => spanOf('address', range));
  const postcodeStarts = new Set(spans.map(({ start }) => start));
  for (const word of passage.words) {
    const endsAnAddress = postcodeStarts.has(word.start) && !/^\d/.test(word.key);
    if (endsAnAddress) spans.push(spanOf('address', firstBeforePostcode(passage, word), word));
    const filled = field(word);
    if (filled) spans.push(spanOf('address', ...filled));
    const found =
      nameThenStreet(passage, word) ??
      streetThenName(passage, word) ??
      dwelling(passage, word) ??
      postcodeWithTown(passage, word) ??
      residence(passage, word);
    if (found) spans.push(spanOf('address', found[0], lastOfAddress(passage, found[1])));
  }
  return spans;
}
