import { readLatestResults } from '@/db/labResults';
import { acceptOffers } from '@/domain/ai/context';
import type { Proposal } from '@/domain/ai/jobs';
import { isOutOfRange } from '@/domain/ai/labSummaries';
import type { ConfirmedText } from '@/domain/redaction/confirmedText';
import type { Services } from '@/services/types';
import { disconnect, saveAccount } from '@/workflows/ai/connection';
import { runJob } from '@/workflows/ai/jobs/runJob';
import { proposeExplanation, proposeQuestion } from '@/workflows/ai/proposals';
import { loadSettings } from '@/workflows/settings';
import { wordingFor } from '@/workflows/wording';
import { scenario } from '../scenario';
import { SAMPLE_ACCOUNT, STAND_IN_MODELS } from '../standIns/ai';
import { instantAi } from '../standIns/aiAnswers';

/** Connects the sample account afresh, which lifts any pause, or removes it to make room for a key. */
export async function connectScenarioAi(services: Services): Promise<void> {
  const { ai } = scenario.get();
  if (ai === 'noKey' || ai === 'real') await disconnect(services);
  else await saveAccount(services, SAMPLE_ACCOUNT, STAND_IN_MODELS[0]);
}

/** Conversations about the sample data, made by the app's own workflows. Fill the rest first. */
export async function fillAi(services: Services): Promise<void> {
  const wording = wordingFor(services, (await loadSettings(services)).language);
  function answer({ texts, offers, toJob }: Proposal): Promise<void> {
    const job = toJob(acceptOffers(offers), (index) => texts[index]?.text as ConfirmedText);
    const network = { ...services.network, isOnline: (): boolean => true };
    return runJob({ ...services, network, ai: instantAi }, job);
  }

  await saveAccount(services, SAMPLE_ACCOUNT, STAND_IN_MODELS[0]);
  const flagged = (await readLatestResults(services.db)).find(isOutOfRange);
  if (flagged?.biomarkerId) {
    await answer(await proposeExplanation(services, wording, { biomarker: flagged.biomarker }));
  }
  for (const topic of ['labs', 'recovery'] as const) {
    const question = wording.t(`ask.suggestions.${topic}`);
    await answer(await proposeQuestion(services, wording, services.cipher.newId(), question));
  }
}
