import { notableTrends, type Trend } from '@/domain/reads/trends';
import type { ReadWords } from './describeRead';
import { signalText, type SignalWording } from './signalWords';

/** The 90-day look leads with its largest notable change. */
export function describeLook(wording: SignalWording, trends: Trend[]): ReadWords {
  const { t } = wording;
  const [largest, ...others] = notableTrends(trends);
  if (!largest) {
    const state = trends.some(({ change }) => change) ? 'steady' : 'sparse';
    return { headline: t(`reads.look.${state}.headline`), body: t(`reads.look.${state}.body`) };
  }

  const { type, change } = largest;
  const averages = t('reads.look.averages', {
    from: signalText(wording, type, change.from),
    to: signalText(wording, type, change.to),
  });
  const rest =
    others.length > 0 ? t('reads.look.others', { count: others.length }) : t('reads.look.only');
  return {
    headline: t(`reads.look.${change.direction}.${type}`),
    body: [averages, rest].join(t('reads.betweenSentences')),
  };
}
