import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Backdrop } from './Backdrop';
import { Frost } from './Frost';

/** The header's height at the usual text size, used until it has been measured. */
const USUAL_HEADER_HEIGHT = 72;

/** How much of the screen the bars cover. Content scrolls under them and starts clear of them. */
export interface Covered {
  top: number;
  bottom: number;
}

interface Props {
  header: ReactNode;
  /** A frosted bar at the bottom that rides above the keyboard. */
  footer?: ReactNode;
  children: (covered: Covered) => ReactNode;
}

/** The page and its frosted bars. Most screens use it through `Screen` or `ListScreen`. */
export function ScreenFrame({ header, footer, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [headerHeight, setHeaderHeight] = useState(insets.top + USUAL_HEADER_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <Backdrop />
      <View
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: insets.top + 10, borderColor: colors.hairline }]}
      >
        <Frost />
        {header}
      </View>
      {children({
        top: headerHeight,
        bottom: footer ? footerHeight : (tabBarHeight ?? insets.bottom),
      })}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            { paddingBottom: insets.bottom + space.md, borderColor: colors.hairline },
          ]}
        >
          <Frost />
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const bar = { position: 'absolute', left: 0, right: 0, paddingHorizontal: space.lg } as const;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...bar,
    top: 0,
    zIndex: 1,
    paddingBottom: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  footer: {
    ...bar,
    bottom: 0,
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
