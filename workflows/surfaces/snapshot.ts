import { addDays, instantAt, localTime } from '@/domain/calendar';
import { SIGNALS } from '@/domain/health/types';
import type { Read } from '@/domain/reads/read';
import type { Face, Snapshot } from '@/domain/surfaces/snapshot';
import type { Wording } from '@/locales/wording';
import type { Services } from '@/services/types';
import { loadCurrentRead } from '@/workflows/reads/currentRead';
import { describeRead } from '@/workflows/reads/describeRead';
import { loadSettings } from '@/workflows/settings';
import { wordingFor } from '@/workflows/wording';

type Ring = Pick<Face, 'ringSegments' | 'litSegments' | 'ringText'>;

/** With no Vitality to show, the ring is the app's mark. */
const UNLIT_RING: Ring = { ringSegments: SIGNALS.length, litSegments: 0, ringText: '•' };

function vitalityOf({ t }: Wording, read: Read): Ring & Pick<Face, 'shortLine'> {
  const { state, vitalityIn: inside, vitalityTotal: total } = read;
  if (state === 'building' || state === 'waiting') {
    return { ...UNLIT_RING, shortLine: t(`surfaces.shortLines.${state}`) };
  }
  return {
    ringSegments: total,
    litSegments: inside,
    ringText: `${inside}/${total}`,
    shortLine: t('reads.vitalityInRange', { inside, total }),
  };
}

function staleFace({ t, format }: Wording, read: Read): Face {
  return {
    ...UNLIT_RING,
    caption: t('surfaces.stale.caption', { date: format.date(read.date, 'day') }),
    headline: t('surfaces.stale.headline'),
    body: '',
    shortLine: t('surfaces.shortLines.stale'),
  };
}

export function emptySnapshot({ t }: Wording): Snapshot {
  const face = {
    ...UNLIT_RING,
    caption: t('common.appName'),
    headline: t('reads.empty.headline'),
    body: t('reads.empty.body'),
    shortLine: t('surfaces.openApp'),
  };
  return { fresh: face, stale: face, staleAt: 0 };
}

/** Worded from the read's numbers, so it never holds the cycle or anything that an AI wrote. */
export async function loadSnapshot(services: Services): Promise<Snapshot> {
  const { clock } = services;
  const { language, glucoseUnit, readTimes } = await loadSettings(services);
  const wording = wordingFor(services, language);
  const read = await loadCurrentRead(services);
  if (read.state === 'empty') return emptySnapshot(wording);

  const kind = wording.t(`reads.kinds.${read.kind}`);
  const time = wording.format.time(localTime(clock.now(), clock.zone));
  return {
    fresh: {
      caption: `${kind} · ${time}`,
      ...describeRead({ ...wording, glucoseUnit }, read),
      ...vitalityOf(wording, read),
    },
    stale: staleFace(wording, read),
    // The system may not refresh for hours, and a read that shows its time holds for its own day.
    staleAt: instantAt(addDays(read.date, 1), readTimes.morning, clock.zone).getTime(),
  };
}
