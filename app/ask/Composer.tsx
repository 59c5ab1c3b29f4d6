import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Touchable } from '@/components/buttons/Touchable';
import { Disclaimer } from '@/components/Disclaimer';
import { TextBox } from '@/components/fields/TextBox';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { MAX_QUESTION_LENGTH } from '@/domain/ai/conversation';
import { radius, space, TOUCH_TARGET } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { useAi } from '../ai/useAi';
import { EmergencyNotice } from './EmergencyNotice';
import type { Chat } from './useChat';

const TALLEST_FIELD = 132;

export function Composer({ chat }: { chat: Chat }): ReactNode {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const { ready, canQueue } = useAi();
  const { text, running } = chat;
  const tooLong = text.length > MAX_QUESTION_LENGTH;
  const sendable = text.trim() !== '' && !tooLong;
  const send = (): void => chat.ask(text);

  return (
    <>
      <EmergencyNotice text={text.slice(0, MAX_QUESTION_LENGTH)} />
      {tooLong && (
        <Text variant="hint" tone="danger" role="alert">
          {t('ask.tooLong', { limit: format.number(MAX_QUESTION_LENGTH) })}
        </Text>
      )}
      {canQueue && sendable && (
        <Button label={t('redaction.sendWhenOnline')} icon="time-outline" onPress={send} />
      )}
      <View style={styles.row}>
        <TextBox
          aria-label={t('ask.field')}
          placeholder={t('ask.field')}
          multiline
          value={text}
          onChangeText={chat.setText}
          outline={tooLong ? 'danger' : undefined}
          style={styles.field}
        />
        <Touchable
          aria-label={t(running ? 'ai.stop' : 'ask.send')}
          disabled={!running && !(ready && sendable)}
          onPress={running ? () => running.controller.abort() : send}
          style={[styles.button, { backgroundColor: colors.accent }]}
        >
          <Icon name={running ? 'stop' : 'arrow-up'} size={running ? 16 : 22} tone="onAccent" />
        </Touchable>
      </View>
      <Disclaimer />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: {
    flex: 1,
    maxHeight: TALLEST_FIELD,
    paddingHorizontal: space.lg,
    borderRadius: TOUCH_TARGET / 2,
  },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
