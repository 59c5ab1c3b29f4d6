import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/cards/Rows';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { Message } from '@/domain/ai/conversation';
import { ContextChip } from '../ai/context/ContextChip';
import { Bubble } from './Bubble';
import { EmergencyNotice } from './EmergencyNotice';

type Props = Pick<Message, 'text' | 'redactedSent' | 'sources'> & { queued?: boolean };

/** A question as it was typed, with what left the phone in its place and along with it. */
export function Question({ text, redactedSent, sources, queued }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Stack gap="sm">
      <View style={styles.atEnd}>
        <Bubble from="user">
          <Text variant="row" selectable>
            {text}
          </Text>
          {redactedSent !== null && redactedSent !== text && (
            <>
              <Divider />
              <View>
                <Text variant="badge">{t(queued ? 'redaction.willBeSent' : 'ask.sentAs')}</Text>
                <Text>{redactedSent}</Text>
              </View>
            </>
          )}
        </Bubble>
        <ContextChip sources={sources} />
      </View>
      <EmergencyNotice text={text} />
    </Stack>
  );
}

const styles = StyleSheet.create({ atEnd: { alignItems: 'flex-end' } });
