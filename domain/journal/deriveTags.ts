import type { Language } from '../language';
import { foldText } from './foldText';
import { TAGS, type Tag } from './tags';
import { findTerms, type Meaning, type Term } from './terms';

const SENTENCE_END = /[.!?;\n।。]/;
const WORD_OR_CHINESE_CHARACTER = /[a-z0-9\u0900-\u0963]+|[\u4e00-\u9fff]/g;

/** How many other words may stand between a denial and what it denies. */
const REACH_FORWARD = 4;
const REACH_BACK = 2;

/** A term, and what lies between it and the term before. */
interface Step {
  meanings: Meaning[];
  wordsBefore: number;
  afterComma: boolean;
}

const means = (step: Step | undefined, meaning: Meaning): boolean =>
  step?.meanings.includes(meaning) ?? false;

/** "Bauchschmerzen" is both pain and digestion, and the more exact tag wins. */
function tagOf(step: Step | undefined): Tag | undefined {
  const tags = TAGS.filter((tag) => means(step, tag));
  return means(step, 'ignore') ? undefined : (tags.find((tag) => tag !== 'pain') ?? tags[0]);
}

/** A denial never crosses the end of a sentence or a word such as "but". */
function splitIntoClauses(terms: Term[], text: string): Step[][] {
  const clauses: Step[][] = [];
  terms.forEach(({ start, meanings }, index) => {
    const between = text.slice(terms[index - 1]?.end ?? 0, start);
    if (index === 0 || SENTENCE_END.test(between) || meanings.includes('breaks')) clauses.push([]);
    const wordsBefore = between.match(WORD_OR_CHINESE_CHARACTER)?.length ?? 0;
    clauses.at(-1)?.push({ meanings, wordsBefore, afterComma: between.includes(',') });
  });
  return clauses;
}

/** A comma ends a denial, except in a list that closes with "or". */
function deniedFromBefore(clause: Step[]): Step[] {
  const lastOr = clause.findLastIndex((step) => means(step, 'or') && step.wordsBefore === 0);
  let denying = false;
  return clause.filter((step, index) => {
    const inList = index <= lastOr && step.wordsBefore === 0;
    if (step.wordsBefore > REACH_FORWARD || (step.afterComma && !inList)) denying = false;
    if (means(step, 'denyNext')) denying = true;
    return denying;
  });
}

function deniedFromAfter(clause: Step[]): Step[] {
  const denied: Step[] = [];
  let candidates: Step[] = [];
  clause.forEach((step, index) => {
    const next = clause[index + 1];
    const deniesNextInstead = means(step, 'denyNext') && tagOf(next) && !next?.afterComma;
    if (step.wordsBefore > REACH_BACK || step.afterComma) candidates = [];
    if (means(step, 'denyPrevious') && !deniesNextInstead) denied.push(...candidates);

    if (tagOf(step)) candidates = means(clause[index - 1], 'or') ? [...candidates, step] : [step];
    else if (!means(step, 'or')) candidates = [];
  });
  return denied;
}

/** The tags that a note speaks of and does not deny. It may be in any of the six languages. */
export function deriveTags(text: string, appLanguage: Language): Tag[] {
  const folded = foldText(text);
  const clauses = splitIntoClauses(findTerms(folded, appLanguage), folded);
  const denied = new Set(
    clauses.flatMap((clause) => [...deniedFromBefore(clause), ...deniedFromAfter(clause)]),
  );
  const affirmed = new Set(
    clauses
      .flat()
      .filter((step) => !denied.has(step))
      .map(tagOf),
  );
  return TAGS.filter((tag) => affirmed.has(tag));
}
