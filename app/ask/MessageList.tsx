import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/buttons/Button';
import type { Covered } from '@/components/screen/ScreenFrame';
import { useWording } from '@/components/wording';
import { listMessages, type StoredMessage } from '@/db/ai/conversations';
import { messages } from '@/db/schema/ai';
import { MESSAGES_A_PAGE } from '@/domain/ai/conversation';
import { useServices } from '@/hooks/useServices';
import { useStoredPages } from '@/hooks/useStored';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { ChatEnd } from './ChatEnd';
import { Question } from './Question';
import { Reply } from './Reply';
import type { Chat } from './useChat';

/** Scrolled further than this, the user is reading something earlier and new words must not move it. */
const NEAR_LATEST = 120;

/** Typing in the field redraws the screen, but no message. */
const MessageRow = memo(function MessageRow({ message }: { message: StoredMessage }): ReactNode {
  return (
    <View style={styles[message.role]}>
      {message.role === 'user' ? <Question {...message} /> : <Reply message={message} />}
    </View>
  );
});

/** Upside down, so that it opens on the latest message and loads earlier pages only when reached. */
export function MessageList({ chat, covered }: { chat: Chat; covered: Covered }): ReactNode {
  const { db } = useServices();
  const { t } = useWording();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const list = useRef<FlatList<StoredMessage>>(null);
  const [readingEarlier, setReadingEarlier] = useState(false);
  const [touched, setTouched] = useState(false);
  const { items, loadMore } = useStoredPages<StoredMessage>({
    key: ['messages', chat.id],
    tables: [messages],
    pageSize: MESSAGES_A_PAGE,
    load: (last) => listMessages(db, chat.id, MESSAGES_A_PAGE, last),
  });

  const sending = chat.running !== undefined;
  useEffect(() => {
    if (sending) list.current?.scrollToOffset({ offset: 0 });
  }, [sending]);

  // A fresh explanation can be several screens long, and is read from its start.
  const onlyExplanation = items?.length === 2 && items.some(({ explained }) => explained.length);
  function showStart(_width: number, height: number): void {
    if (!onlyExplanation || touched || sending || chat.text) return;
    list.current?.scrollToOffset({ offset: height, animated: false });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View style={styles.fill} onTouchStart={() => setTouched(true)}>
        <FlatList
          ref={list}
          inverted
          data={items}
          renderItem={({ item }) => <MessageRow message={item} />}
          ListHeaderComponent={items && <ChatEnd chat={chat} messages={items} />}
          onEndReached={loadMore}
          onContentSizeChange={showStart}
          onScroll={({ nativeEvent }) =>
            setReadingEarlier(nativeEvent.contentOffset.y > NEAR_LATEST)
          }
          maintainVisibleContentPosition={
            readingEarlier && sending ? { minIndexForVisible: 0 } : undefined
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[
            styles.content,
            { paddingTop: covered.bottom + space.md, paddingBottom: covered.top + space.md },
          ]}
        />
        {readingEarlier && (
          <View
            style={[
              styles.toLatest,
              { bottom: covered.bottom + space.sm, backgroundColor: colors.dialog },
            ]}
          >
            <Button
              label={t('ask.toLatest')}
              icon="arrow-down"
              iconOnly
              bare
              onPress={() => list.current?.scrollToOffset({ offset: 0 })}
            />
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: space.lg },
  user: { paddingBottom: space.sm },
  ai: { paddingBottom: space.lg },
  toLatest: { position: 'absolute', alignSelf: 'center', borderRadius: radius.round },
});
