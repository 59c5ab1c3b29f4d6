import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import { space } from '@/theme/layout';
import type { Covered } from './ScreenFrame';

/** Keeps a scroll view's content, and its focused field, clear of the bars and the keyboard. */
export function clearOf({ top, bottom }: Covered, gap: number): KeyboardAwareScrollViewProps {
  return {
    bottomOffset: bottom + space.lg,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    contentContainerStyle: {
      gap,
      paddingTop: top + space.md,
      paddingBottom: bottom + space.xl,
      paddingHorizontal: space.lg,
    },
  };
}

/** A column of cards that scrolls under the bars. */
export function ScrollingContent({
  covered,
  ...rest
}: ScrollViewProps & { covered: Covered }): ReactNode {
  return <KeyboardAwareScrollView {...clearOf(covered, space.md)} {...rest} />;
}
