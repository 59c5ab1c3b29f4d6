import { saveRead } from '@/db/reads';
import { readId } from '@/domain/reads/read';
import type { Services } from '@/services/types';
import { loadSettings } from '@/workflows/settings';
import { timestamp } from '@/workflows/time';
import { wordingFor } from '@/workflows/wording';
import { loadCurrentRead } from './currentRead';
import { describeLook } from './describeLook';
import { describeRead } from './describeRead';
import { loadNinetyDayLook } from './ninetyDayLook';

/** Keeps the current read, to look back on, and the 90-day look, whose date starts its week. */
export async function recordReads(services: Services): Promise<void> {
  const { language, glucoseUnit } = await loadSettings(services);
  const wording = { ...wordingFor(services, language), glucoseUnit };
  const computed = {
    createdAt: timestamp(services),
    aiGenerated: false,
    writer: 'device',
  } as const;

  const read = await loadCurrentRead(services);
  if (read.state === 'ready') {
    const { id, date, kind, vitalityIn, vitalityTotal } = read;
    await saveRead(services.db, {
      ...computed,
      ...describeRead(wording, read),
      id,
      date,
      kind,
      vitalityIn,
      vitalityTotal,
      inputs: read,
    });
  }

  const look = await loadNinetyDayLook(services);
  if (look.state === 'ready') {
    await saveRead(services.db, {
      ...computed,
      ...describeLook(wording, look.trends),
      id: readId(look.date, 'ninetyDay'),
      date: look.date,
      kind: 'ninetyDay',
      vitalityIn: 0,
      vitalityTotal: 0,
      inputs: look.trends.map(({ type, change }) => ({ type, change })),
    });
  }
}
