/** Names that their place in a letter gives away: in a signature, or before an age or birth date. */
import * as cues from '@/data/redaction/nameCues';
import { isCapitalised, wordBefore, type Passage, type Word } from '../text/passage';
import { anyOf, followedBy } from '../text/patterns';
import { isFieldName, phrases } from '../text/phrases';
import { actsLikeAPerson, NAME_LABELS } from './cues';
import {
  capitalsTell,
  couldBeName,
  isInitial,
  isParticle,
  looksLikeName,
  meansNothingElse,
} from './likeness';

const MOST_WORDS = 5;
const CLOSINGS = phrases(cues.CLOSINGS);
const ROLES = phrases(cues.ROLES, cues.RELATIVES);
const INSIDE_A_NAME = /^(?:[ '-]|, )$/;
const AFTER_AN_INITIAL = /^\.[ -]?$/;
const BEFORE_A_ROLE = /^(?:,? ?\n|, | - | \()$/;

/** By now a date is blanked, and German puts a star before a birth date. */
const hasAgeOrBirthAfter = followedBy(`,? \\(?(?:\\* ?\\0|\\d{1,3}[ -]?${anyOf(cues.AGE_WORDS)})`);

const fitsName = (word: Word): boolean =>
  isInitial(word) || (couldBeName(word) && !word.entry.isMedical);

function wordsWithCapitals(first: Word): Word[] {
  const words = [first];
  let word = first.next;
  for (let count = 1; word && count < MOST_WORDS; count += 1, word = word.next) {
    const gap =
      word.previous?.key.length === 1 && word.gap.includes('.') ? AFTER_AN_INITIAL : INSIDE_A_NAME;
    if (!gap.test(word.gap) || (word.gap === ', ' && count > 1) || ROLES.startingAt(word)) break;
    if (fitsName(word)) words.push(word);
    else if (!isParticle(word)) break;
  }
  return words;
}

/** As on a form that has no colons: "Subscriber Yuki Hoshino". */
function isCued(passage: Passage, first: Word): boolean {
  const label = NAME_LABELS.endingAt(wordBefore(first), passage.languages);
  return label !== undefined && label.key.length > 3 && capitalsTell(passage);
}

function hasRoleAfter({ next }: Word): boolean {
  const role = ROLES.startingAt(next);
  return role !== undefined && BEFORE_A_ROLE.test(next?.gap ?? '') && !isFieldName(role);
}

/** The words of such a name, if one starts at `first`. */
export function signedNameAt(passage: Passage, first: Word): Word[] {
  if (!isCapitalised(first) || !fitsName(first)) return [];
  const words = wordsWithCapitals(first);
  const last = words.at(-1) ?? first;
  if (last === first || isInitial(last)) return [];

  const endsLine = last.next?.gap !== ' ';
  if (endsLine && first.gap.includes('\n') && CLOSINGS.endingAt(first.previous)) return words;
  if (isCued(passage, first) && words.some(meansNothingElse)) return words;
  if (!isInitial(first) && (!looksLikeName(first) || first.entry.isFunction)) return [];
  if (!words.some((word) => word.entry.isListed || isInitial(word))) return [];
  const isPerson =
    hasRoleAfter(last) ||
    actsLikeAPerson(passage, last) ||
    hasAgeOrBirthAfter(passage.text, last.end);
  return isPerson ? words : [];
}
