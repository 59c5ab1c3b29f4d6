import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/cards/Row';
import { Stack } from '@/components/Stack';
import { useWording } from '@/components/wording';
import type { Conversation } from '@/domain/ai/conversation';
import { space } from '@/theme/layout';

interface Props {
  conversation: Conversation;
  onOptions: () => void;
}

export function ConversationRow({ conversation, onOptions }: Props): ReactNode {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { id, title, draft, updatedAt } = conversation;
  return (
    <Stack gap="xs" style={styles.row}>
      <Stack style={styles.opener}>
        <Row
          title={title}
          subtitle={format.moment(updatedAt)}
          right={draft ? <Badge label={t('ask.draft')} tone="outside" /> : null}
          onPress={() => navigation.navigate('Chat', { conversationId: id })}
        />
      </Stack>
      <Button
        label={t('ask.options')}
        icon="ellipsis-horizontal"
        iconOnly
        bare
        tone="muted"
        onPress={onOptions}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  opener: { flex: 1 },
});
