import { saveReadProse } from '@/db/ai/readProse';
import { sourcesIn, summariesIn } from '@/domain/ai/context';
import type { Proposal } from '@/domain/ai/jobs';
import { writePrompt } from '@/domain/ai/prompts';
import { summariseSignals } from '@/domain/ai/signalSummaries';
import type { Language } from '@/domain/language';
import type { Read } from '@/domain/reads/read';
import type { Wording } from '@/locales/wording';
import type { Services } from '@/services/types';
import { signalName } from '../reads/signalWords';
import { loadSettings } from '../settings';

const contextOf = (read: Read): ReturnType<typeof summariseSignals> =>
  summariseSignals(read.signals, [], read.date);

/** Changes exactly when the request for this read's prose would. */
export function fingerprintOf(read: Read, language: Language): string {
  return JSON.stringify([language, summariesIn(contextOf(read))]);
}

export function proposeRead(wording: Wording, read: Read): Proposal {
  return {
    texts: [],
    offers: contextOf(read).map((item) => ({
      ...item,
      label: signalName(wording, item.summary.type),
    })),
    toJob: (context) => ({
      kind: 'read',
      targetId: read.id,
      title: wording.t(`reads.kinds.${read.kind}`),
      readKind: read.kind,
      fingerprint: fingerprintOf(read, wording.language),
      context,
    }),
  };
}

/** A model that is off or still downloading counts, so that its user's reads never go to the cloud. */
export async function readsStayOnDevice(services: Services): Promise<boolean> {
  const { onDeviceShort, language } = await loadSettings(services);
  if (!onDeviceShort) return false;
  return (await services.onDeviceModel.availability(language)) !== 'unsupportedDevice';
}

/** False when the model wrote nothing, which leaves the read with its computed text. */
export async function writeReadOnDevice(services: Services, read: Read): Promise<boolean> {
  const { db, onDeviceModel } = services;
  const { language } = await loadSettings(services);
  if ((await onDeviceModel.availability(language)) !== 'available') return false;

  const context = contextOf(read);
  const material = { summaries: summariesIn(context) };
  const { instructions, messages } = writePrompt(material, read.kind, language);
  const prompt = messages.map(({ content }) => content).join('\n');
  const text = (await onDeviceModel.write({ instructions, prompt }).catch(() => '')).trim();
  // Delete all may have run while the model was writing.
  const { disclaimerAcceptedAt } = await loadSettings(services);
  if (!text || !disclaimerAcceptedAt) return false;

  await saveReadProse(db, {
    readId: read.id,
    fingerprint: fingerprintOf(read, language),
    text,
    writer: 'onDeviceModel',
    sources: sourcesIn(context),
  });
  return true;
}
