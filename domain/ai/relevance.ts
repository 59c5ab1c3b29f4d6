/** Which stored things bear on a question. Only those are offered in its preview. */
import { GROUP_WORDS, GROUPS_BY_TAG, LAB_WORDS } from '@/data/ai/labTopics';
import { BIOMARKER_GROUPS, type BiomarkerGroup } from '@/data/biomarkers/types';
import { daysBetween, type IsoDate } from '../calendar';
import { foldText } from '../journal/foldText';
import type { Tag } from '../journal/tags';
import { allNames, findBiomarker } from '../labs/catalogue';
import { fold, wordsOf } from '../labs/text';
import type { LabResult } from '../labs/types';
import { isOutOfRange, outOfRangeFirst } from './labSummaries';
import { anyPhrase } from './phrases';

const MOST_LABS = 12;
const MOST_NOTES = 14;
const RECENT_NOTE_DAYS = 7;

/** "Na", "Ca" and "Mg" are also ordinary words and units. */
const TOO_SHORT_TO_TELL = /^[a-z]{0,2}$/;
const CHINESE = /[\u3400-\u9fff]/;

export interface Topic {
  question: string;
  tags: Tag[];
  /** The results that went with the message before, which a follow-up is likely to be about. */
  earlierIds: string[];
}

const spaced = (text: string): string => wordsOf(fold(text)).join(' ');

function isNamedIn(spacedQuestion: string, result: LabResult): boolean {
  const biomarker = findBiomarker(result.biomarkerId);
  return [result.name, ...(biomarker ? allNames(biomarker) : [])]
    .map(spaced)
    .filter((name) => !TOO_SHORT_TO_TELL.test(name))
    .some((name) => ` ${spacedQuestion} `.includes(CHINESE.test(name) ? name : ` ${name} `));
}

/** Of each biomarker's latest result, those that bear on the topic, the likeliest first. */
export function relevantLabs<Result extends LabResult>(latest: Result[], topic: Topic): Result[] {
  const folded = foldText(topic.question);
  const words = spaced(topic.question);
  const inGroups = (groups: BiomarkerGroup[]): Result[] =>
    latest.filter(({ biomarkerId }) => groups.some((g) => g === findBiomarker(biomarkerId)?.group));

  const named = [
    ...latest.filter((result) => isNamedIn(words, result)),
    ...inGroups(BIOMARKER_GROUPS.filter((group) => anyPhrase(GROUP_WORDS[group]).test(folded))),
  ];
  const aboutAllLabs = named.length === 0 && anyPhrase(LAB_WORDS).test(folded);
  const chosen = new Set([
    ...named,
    ...latest.filter(({ id }) => topic.earlierIds.includes(id)).sort(outOfRangeFirst),
    ...inGroups(topic.tags.flatMap((tag) => GROUPS_BY_TAG[tag] ?? [])).filter(isOutOfRange),
    ...(aboutAllLabs ? [...latest].sort(outOfRangeFirst) : []),
  ]);
  return [...chosen].slice(0, MOST_LABS);
}

/** The past week's tags, and older ones only where the question speaks of them. */
export function relevantNotes<Note extends { date: IsoDate; tags: Tag[] }>(
  newestFirst: Note[],
  topic: Topic,
  today: IsoDate,
): Note[] {
  return newestFirst
    .map((note) =>
      daysBetween(note.date, today) < RECENT_NOTE_DAYS
        ? note
        : { ...note, tags: note.tags.filter((tag) => topic.tags.includes(tag)) },
    )
    .filter(({ tags }) => tags.length > 0)
    .slice(0, MOST_NOTES);
}
