import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Button } from '../buttons/Button';
import { cardSurface } from '../cards/surface';
import { Title } from '../Title';
import { useWording } from '../wording';

const APPEAR = FadeIn.duration(160);

export interface DialogFrameProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Fills the screen, for content as long as a document. */
  fullScreen?: boolean;
  children: ReactNode;
}

/** The look of a dialog. `above` is drawn over it, inside the same native window. */
export function DialogFrame({
  title,
  onClose,
  footer,
  fullScreen,
  children,
  above,
  covered,
}: DialogFrameProps & { above?: ReactNode; covered?: boolean }): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const shape = fullScreen
    ? { flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }
    : [
        styles.card,
        cardSurface(colors),
        { marginTop: insets.top + space.md, marginBottom: insets.bottom + space.md },
      ];
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.window, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView aria-hidden={covered} behavior="padding" style={styles.window}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            entering={APPEAR}
            onAccessibilityEscape={onClose}
            style={[shape, { backgroundColor: colors.dialog }]}
          >
            {!fullScreen && <View style={[styles.handle, { backgroundColor: colors.hairline }]} />}
            <View style={styles.header}>
              <View style={styles.title}>
                <Title variant="dialogTitle">{title}</Title>
              </View>
              <Button
                label={t('common.close')}
                icon="close"
                iconOnly
                bare
                tone="text"
                onPress={onClose}
              />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
        {above}
      </GestureHandlerRootView>
    </Modal>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'center' },
  card: { flexShrink: 1, alignSelf: 'center', width: '90%', maxWidth: 440 },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: 10, borderRadius: radius.round },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PADDING,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: PADDING,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footer: {
    gap: space.xs,
    paddingHorizontal: PADDING,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
