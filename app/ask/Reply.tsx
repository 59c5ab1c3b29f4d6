import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AiTag } from '@/components/AiTag';
import { Button } from '@/components/buttons/Button';
import { useToast } from '@/components/dialogs/Overlays';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { wholeText, type Message } from '@/domain/ai/conversation';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { space } from '@/theme/layout';
import { Prose } from '../ai/prose/Prose';
import { Bubble } from './Bubble';
import { ExplainedResults } from './ExplainedResults';

export function Reply({ message }: { message: Message }): ReactNode {
  const { device } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const copy = useAction(async () => {
    await device.copyText(`${wholeText(message)}\n\n(${t('common.aiGenerated')})`);
    toast(t('ask.copied'));
  });
  const explains = message.explained.length > 0;

  return (
    <Bubble from="ai" wide={explains}>
      <Prose text={message.text} />
      {explains && <ExplainedResults explained={message.explained} />}
      {message.stopped && <Text variant="hint">{t('ask.stopped')}</Text>}
      {message.withdrawn && <Text variant="hint">{t('ask.withdrawn')}</Text>}
      <Inline gap="lg" style={styles.foot}>
        <AiTag />
        <Button label={t('ask.copy')} icon="copy-outline" bare tone="muted" onPress={copy.run} />
      </Inline>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  // The button's full-size target overhangs, so that it doesn't pad the bubble.
  foot: { justifyContent: 'space-between', marginVertical: -space.sm },
});
