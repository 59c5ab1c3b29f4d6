import type { ReactNode } from 'react';
import { Card } from '@/components/cards/Card';
import { Rows } from '@/components/cards/Rows';
import { useWording } from '@/components/wording';
import type { AiJob } from '@/domain/ai/jobs';
import { QueuedRow } from './QueuedRow';
import { useQueue } from './useQueue';

/** The jobs that wait to be sent, or only those of some kinds. Nothing when there are none. */
export function QueueCard({ kinds }: { kinds?: readonly AiJob['kind'][] }): ReactNode {
  const { t } = useWording();
  const items = useQueue().filter(({ job }) => kinds?.includes(job.kind) ?? true);
  if (items.length === 0) return null;
  return (
    <Card label={t('ai.queue.title')} icon="time">
      <Rows>
        {items.map((item) => (
          <QueuedRow key={item.id} item={item} />
        ))}
      </Rows>
    </Card>
  );
}
