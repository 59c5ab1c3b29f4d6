import { listMessages, saveDraft, saveExchange, type NewMessage } from '@/db/ai/conversations';
import { recordIdsOf, sourcesIn, summariesIn } from '@/domain/ai/context';
import type { Conversation } from '@/domain/ai/conversation';
import { historyToSend, MAX_HISTORY_MESSAGES } from '@/domain/ai/history';
import { inputIdsOf, recordsBehind, type ChatJob, type LabsJob } from '@/domain/ai/jobs';
import type { Turn } from '@/domain/ai/requests';
import type { Summary } from '@/domain/ai/summaries';
import { daysBetween, localDate, type Timestamp } from '@/domain/calendar';
import { chunk } from '@/domain/collections';
import type { AiCall, AiClient } from '@/services/ai/types';
import type { Services } from '@/services/types';
import { timestamp, today } from '@/workflows/time';
import { callAi, type Watcher } from '../door';

/** As many explanations as fit one reply in any language. */
const LABS_A_REQUEST = 20;

type Reply = Pick<NewMessage, 'text' | 'stopped' | 'explained' | 'followUps'>;

function conversationFor(services: Services, job: ChatJob | LabsJob, draft = ''): Conversation {
  const now = timestamp(services);
  return { id: job.targetId, title: job.title, draft, createdAt: now, updatedAt: now };
}

/** Stores the typed question before it is sent, so that no failure or crash can lose it. */
export function keepDraft(services: Services, job: ChatJob, draft: string): Promise<void> {
  return saveDraft(services.db, conversationFor(services, job, draft));
}

function saveReply(
  services: Services,
  job: ChatJob | LabsJob,
  reply: Reply,
  inputIds: string[],
): Promise<void> {
  const { id, text, askedAt } = job.question;
  const redactedSent = job.kind === 'chat' ? job.text : null;
  const sources = sourcesIn(job.context);
  const both = { conversationId: job.targetId, inputIds };
  return saveExchange(
    services.db,
    conversationFor(services, job),
    { ...both, id, role: 'user', text, redactedSent, sources, createdAt: askedAt },
    { ...both, ...reply, id: services.cipher.newId(), role: 'ai', createdAt: timestamp(services) },
  );
}

/** When the user stops a reply, the part that has arrived is the reply. */
async function chatUntilStopped(
  client: AiClient,
  call: AiCall,
  turns: Turn[],
  summaries: Summary[],
): Promise<Reply> {
  let soFar = '';
  function onText(text: string): void {
    soFar = text.trim();
    call.onText(text);
  }
  try {
    return { text: await client.chat(turns, summaries, { ...call, onText }) };
  } catch (error) {
    if (call.signal?.aborted && soFar) return { text: soFar, stopped: true };
    throw error;
  }
}

export async function answerQuestion(
  services: Services,
  job: ChatJob,
  watcher: Watcher,
): Promise<void> {
  const ageOf = (at: Timestamp): number =>
    daysBetween(localDate(new Date(at), services.clock.zone), today(services));
  const earlier = await listMessages(services.db, job.targetId, MAX_HISTORY_MESSAGES);
  const history = historyToSend(earlier, ageOf);
  const question: Turn = { role: 'user', text: job.text, daysAgo: ageOf(job.question.askedAt) };

  // A reply can repeat what an earlier turn said, so it rests on that turn's records too.
  const records = [...new Set([...recordsBehind(job), ...history.inputIds])];
  const errand = { ...watcher, kind: job.kind, inputIds: [job.targetId, ...records] };
  const reply = await callAi(services, errand, (client, call) =>
    chatUntilStopped(client, call, [...history.turns, question], summariesIn(job.context)),
  );
  await saveReply(services, job, reply, records);
}

export async function explainLabs(
  services: Services,
  job: LabsJob,
  watcher: Watcher,
): Promise<void> {
  const labs = job.context.flatMap(({ summary, source }) => {
    const [resultId] = recordIdsOf([source]);
    return summary.kind === 'lab' && resultId ? { summary, resultId } : [];
  });
  const errand = { ...watcher, kind: job.kind, inputIds: inputIdsOf(job) };
  const replies = await callAi(services, errand, async (client, call) => {
    const parts = [];
    for (const some of chunk(labs, LABS_A_REQUEST)) {
      const items = some.map(({ summary }) => summary);
      parts.push(await client.explain({ kind: 'labs', items }, call));
    }
    return parts;
  });

  const texts = replies.flatMap(({ explanations }) => explanations);
  const reply = {
    text: replies.map(({ summary }) => summary).join('\n\n'),
    followUps: replies[0]?.questions,
    explained: labs.map(({ resultId, summary }, index) => ({
      resultId,
      flag: summary.outcomes[0]?.flag ?? null,
      text: texts[index] ?? '',
    })),
  };
  await saveReply(services, job, reply, recordsBehind(job));
}
