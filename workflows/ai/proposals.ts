import { listMessages } from '@/db/ai/conversations';
import { readImportResults, readRecentResults, readTimeline } from '@/db/labResults';
import { noteTagsBetween } from '@/db/notes';
import { recordIdsOf } from '@/domain/ai/context';
import { titleFor } from '@/domain/ai/conversation';
import type { ChatJob, Proposal } from '@/domain/ai/jobs';
import { outOfRangeFirst } from '@/domain/ai/labSummaries';
import { relevantLabs, relevantNotes } from '@/domain/ai/relevance';
import { addDays, daysBetween } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { deriveTags } from '@/domain/journal/deriveTags';
import { LOOK_DAYS } from '@/domain/reads/trends';
import type { Wording } from '@/locales/wording';
import type { Services } from '@/services/types';
import { timestamp, today } from '../time';
import { labOffers, signalOffers, tagOffers } from './offers';

const RESULTS_IN_CHAT = 3;
const RESULTS_IN_EXPLAIN = 6;
const MOST_EXPLAINED = 200;

export type ExplainSubject = { biomarker: string } | { sourceDocId: string };

function questionNow(services: Services, text: string): ChatJob['question'] {
  return { id: services.cipher.newId(), text, askedAt: timestamp(services) };
}

export async function proposeQuestion(
  services: Services,
  wording: Wording,
  conversationId: string,
  question: string,
): Promise<Proposal> {
  const { db } = services;
  const date = today(services);
  const lastExchange = await listMessages(db, conversationId, 2);
  const topic = {
    question,
    tags: deriveTags(question, wording.language),
    earlierIds: recordIdsOf(lastExchange.flatMap(({ sources }) => sources)),
  };

  const timelines = await readRecentResults(db, RESULTS_IN_CHAT);
  const latest = timelines.flatMap((timeline) => timeline.slice(0, 1));
  const results = relevantLabs(latest, topic).flatMap(
    (result) => timelines.find(([first]) => first === result) ?? [],
  );
  const notes = relevantNotes(
    await noteTagsBetween(db, addDays(date, -LOOK_DAYS), date),
    topic,
    date,
  );
  const noteDates = notes.map((note) => note.date);

  return {
    texts: [{ text: question }],
    offers: [
      ...(await signalOffers(services, wording, noteDates)),
      ...(await labOffers(services, wording, results)),
      ...tagOffers(services, wording, notes),
    ],
    toJob: (context, confirmed) => ({
      kind: 'chat',
      targetId: conversationId,
      title: titleFor(question),
      question: questionNow(services, question),
      text: confirmed(0),
      context,
    }),
  };
}

/** A biomarker's last few results, or the latest of each biomarker in an import, flagged first. */
async function resultsToExplain(
  { db }: Services,
  subject: ExplainSubject,
): ReturnType<typeof readTimeline> {
  if ('biomarker' in subject) {
    return (await readTimeline(db, subject.biomarker)).slice(0, RESULTS_IN_EXPLAIN);
  }
  const results = await readImportResults(db, subject.sourceDocId);
  const newestFirst = results.sort((a, b) => daysBetween(a.collectedOn, b.collectedOn));
  return [...groupBy(newestFirst, ({ biomarker }) => biomarker).values()]
    .flatMap((timeline) => timeline.slice(0, 1))
    .sort(outOfRangeFirst)
    .slice(0, MOST_EXPLAINED);
}

export async function proposeExplanation(
  services: Services,
  wording: Wording,
  subject: ExplainSubject,
): Promise<Proposal> {
  const { t, format } = wording;
  const results = await resultsToExplain(services, subject);
  const offers = await labOffers(services, wording, results);
  const date = format.date(results[0]?.collectedOn ?? today(services));
  const name = offers.length === 1 ? offers[0]?.label : undefined;

  return {
    texts: [],
    offers,
    toJob: (context) => ({
      kind: 'labs',
      targetId: services.cipher.newId(),
      title: titleFor(name ?? t('ai.explain.importTitle', { date })),
      question: questionNow(services, t('ai.explain.question', { count: context.length })),
      context,
    }),
  };
}
