import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tint } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Frost } from './Frost';
import { DomedTab, FlatTab, TAB_HEIGHT, type Tab } from './Tabs';

const PILL_INSET = 2;

/** The middle tab is the dome. A pill slides behind whichever other one is selected. */
export function TabBar({ tabs }: { tabs: Tab[] }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const tabWidth = useWindowDimensions().width / tabs.length;
  const middle = Math.floor(tabs.length / 2);
  const selected = tabs.findIndex((tab) => tab.selected);

  const slide = useAnimatedStyle(() => ({
    opacity: withTiming(selected === middle ? 0 : 1),
    transform: [{ translateX: withSpring(selected * tabWidth) }],
  }));

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom, borderColor: colors.hairline }]}
    >
      <Frost />
      <Animated.View
        style={[
          styles.pill,
          { width: tabWidth - 2 * PILL_INSET, backgroundColor: tint(colors.text) },
          slide,
        ]}
      />
      {tabs.map((tab, index) =>
        index === middle ? (
          <DomedTab key={tab.icon} {...tab} />
        ) : (
          <FlatTab key={tab.icon} {...tab} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  pill: {
    position: 'absolute',
    top: 6,
    left: PILL_INSET,
    height: TAB_HEIGHT - space.md,
    borderRadius: radius.round,
  },
});
