import type { AiJob } from '@/domain/ai/jobs';
import type { Wording } from '@/locales/wording';

export function kindName(t: Wording['t'], kind: AiJob['kind']): string {
  const fromPrepare = kind === 'visit' || kind === 'medication' || kind === 'document';
  return fromPrepare ? t(`prepare.kinds.${kind}`) : t(`ai.kinds.${kind}`);
}
