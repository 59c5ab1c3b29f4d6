import type { ReactNode } from 'react';
import { CardLabel } from '@/components/cards/CardLabel';
import { Divider } from '@/components/cards/Rows';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { addDays } from '@/domain/calendar';
import type { Read } from '@/domain/reads/read';
import { Bars } from './Bars';

function ReadPicture({ read: { kind, date, comparisons } }: { read: Read }): ReactNode {
  const { t, format } = useWording();
  if (comparisons.length === 0) return null;
  if (kind === 'midday') {
    return (
      <Bars
        bars={comparisons}
        caption={t('today.bars.steps')}
        first={format.time('00:00')}
        last={format.time('23:00')}
      />
    );
  }
  const firstNight = addDays(date, 1 - comparisons.length);
  return (
    <Bars
      bars={comparisons}
      caption={t('today.bars.sleep')}
      first={format.date(firstNight, 'day')}
      last={format.date(date, 'day')}
    />
  );
}

/** The morning's words follow on from its headline. The later reads turn to a subject of their own. */
export function ReadBody({ read, body }: { read: Read; body: string }): ReactNode {
  const { t } = useWording();
  const words = body !== '' && <Text variant="voice">{body}</Text>;
  if (read.state !== 'ready' || read.kind === 'morning') return words;
  return (
    <>
      <Divider />
      <CardLabel label={t(`today.subjects.${read.kind}`)} />
      {words}
      <ReadPicture read={read} />
    </>
  );
}
