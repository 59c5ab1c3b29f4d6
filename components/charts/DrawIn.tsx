import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DRAW_MS = 650;

/** Uncovers its content from left to right, over whatever its parent holds. */
export function DrawIn({ width, children }: { width: number; children: ReactNode }): ReactNode {
  const drawn = useSharedValue(0);
  useEffect(() => drawn.set(withTiming(1, { duration: DRAW_MS })), [drawn]);
  const uncovered = useAnimatedStyle(() => ({ width: width * drawn.get() }));
  return (
    <Animated.View style={[styles.window, uncovered]}>
      <View style={{ width }}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
});
