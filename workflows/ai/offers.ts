/** Turns what is stored into the summaries that a preview offers. */
import { readPreviousResults, type StoredResult } from '@/db/labResults';
import type { NoteTags } from '@/db/notes';
import type { Offer } from '@/domain/ai/context';
import { outcomeOf, summariseLab } from '@/domain/ai/labSummaries';
import { summariseSignals } from '@/domain/ai/signalSummaries';
import { addDays, daysBetween, type IsoDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { TAGS } from '@/domain/journal/tags';
import { changeSince } from '@/domain/labs/timeline/change';
import type { LabCandidate } from '@/domain/labs/types';
import { LOOK_DAYS } from '@/domain/reads/trends';
import { resultName } from '@/locales/labResults';
import type { Wording } from '@/locales/wording';
import type { Services } from '@/services/types';
import { loadCurrentRead } from '../reads/currentRead';
import { loadNinetyDayLook, loadTrends } from '../reads/ninetyDayLook';
import { loadDaySignals, loadSignalDays } from '../reads/signalDays';
import { signalName } from '../reads/signalWords';
import { today } from '../time';

const RECENT_DAYS = 7;

/** Each signal's recent days and weeks and its 90-day change. `alsoOn` adds days, such as a note's. */
export async function signalOffers(
  services: Services,
  wording: Wording,
  alsoOn: IsoDate[] = [],
): Promise<Offer[]> {
  const date = today(services);
  const weekStart = addDays(date, 1 - RECENT_DAYS);
  const olderDates = [...new Set(alsoOn)].filter((day) => day < weekStart);
  const older = await Promise.all(olderDates.map((day) => loadDaySignals(services, day)));
  const recent = await loadSignalDays(services, weekStart, date);
  const read = await loadCurrentRead(services);
  const readings = [...older.flat(), ...recent.flatMap(({ signals }) => signals), ...read.signals];

  // The changes are the 90-day look's own, so that the AI never contradicts that screen.
  const look = await loadNinetyDayLook(services);
  const shown = look.state === 'ready' ? look.trends : [];
  const trends = (await loadTrends(services, addDays(date, -LOOK_DAYS), addDays(date, -1))).map(
    (trend) => ({
      ...trend,
      change: shown.find(({ type }) => type === trend.type)?.change ?? null,
    }),
  );
  return summariseSignals(readings, trends, date).map((item) => ({
    ...item,
    // A lab test of the same name may be offered beside it.
    label:
      item.summary.type === 'glucose'
        ? wording.t('ai.dailyGlucose')
        : signalName(wording, item.summary.type),
  }));
}

/** One offer for each biomarker among the confirmed results, which come newest first. */
export async function labOffers(
  services: Services,
  wording: Wording,
  results: StoredResult[],
): Promise<Offer[]> {
  const confirmed = results.filter((result) => result.confirmed);
  const idsOf = (some: StoredResult[]): string[] => some.map(({ id }) => id);
  const previous = await readPreviousResults(services.db, idsOf(confirmed));

  return [...groupBy(confirmed, ({ biomarker }) => biomarker).values()].flatMap((timeline) => {
    const [latest] = timeline;
    if (!latest) return [];
    const outcomes = timeline.map((result) => {
      const change = changeSince(result, previous.get(result.id));
      return outcomeOf(result, change?.direction ?? null, today(services));
    });
    return {
      label: resultName(latest, wording),
      summary: summariseLab(latest.biomarkerId, outcomes),
      source: { kind: 'lab', ids: idsOf(timeline) },
    };
  });
}

/** For the lab rows of a document, which are not stored. */
export function documentRowOffers(
  services: Services,
  wording: Wording,
  rows: LabCandidate[],
): Offer[] {
  return rows.map((row) => ({
    label: resultName(row, wording),
    summary: summariseLab(row.biomarkerId, [outcomeOf(row, null, today(services))]),
    source: { kind: 'lab', ids: [] },
  }));
}

/** One offer for each tag, so that the user sees every tag that would go and can remove any. */
export function tagOffers(services: Services, { t }: Wording, notes: NoteTags[]): Offer[] {
  return TAGS.flatMap((tag) => {
    const tagged = notes.filter(({ tags }) => tags.includes(tag));
    if (tagged.length === 0) return [];
    const daysAgo = [...new Set(tagged.map(({ date }) => daysBetween(date, today(services))))];
    return {
      label: t(`journal.tags.${tag}`),
      summary: { kind: 'tag', tag, daysAgo },
      source: { kind: 'tag', tag, ids: tagged.map(({ id }) => id) },
    };
  });
}
