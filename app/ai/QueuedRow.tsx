import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { useToast } from '@/components/dialogs/Overlays';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { QueuedJob } from '@/db/ai/queue';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { space } from '@/theme/layout';
import { cancelQueued, nextToSend, releaseJob } from '@/workflows/ai/queue';
import { WritingDots } from './prose/WritingDots';
import { useAi } from './useAi';
import { useFailureText } from './useFailureText';
import { useQueue } from './useQueue';

/** Where a queued job stands, and what can be done about it. */
export function QueuedStatus({ item }: { item: QueuedJob }): ReactNode {
  const services = useServices();
  const { t, format } = useWording();
  const toast = useToast();
  const textOf = useFailureText();
  const { ready, connection } = useAi();
  const isNext = nextToSend(useQueue())?.id === item.id;
  const release = useAction(() => releaseJob(services, item.id));
  const cancel = useAction(async () => {
    await cancelQueued(services, item);
    toast(t('ai.queue.cancelled'));
  });

  function status({ heldBy, recipient, approvedAt }: QueuedJob): string {
    if (heldBy === 'otherRecipient') return t('ai.queue.otherRecipient', { recipient });
    return heldBy ? textOf(heldBy) : t('ai.queue.waiting', { time: format.moment(approvedAt) });
  }

  if (ready && isNext) return <WritingDots />;
  return (
    <>
      <Text variant="hint" tone={item.heldBy ? 'outside' : 'secondary'}>
        {status(item)}
      </Text>
      <Inline>
        {item.heldBy && connection && (
          <Button
            label={t('ai.queue.sendTo', { recipient: connection.recipient })}
            onPress={release.run}
          />
        )}
        <Button label={t('ai.queue.cancel')} icon="close" tone="secondary" onPress={cancel.run} />
      </Inline>
    </>
  );
}

export function QueuedRow({ item }: { item: QueuedJob }): ReactNode {
  return (
    <Stack gap="xs" style={styles.row}>
      <Text variant="rowTitle">{item.job.title}</Text>
      <QueuedStatus item={item} />
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
