import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { translucent } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

// Android tints without blurring, so it needs a denser wash to keep the bar's words clear.
const WASH_OPACITY = Platform.OS === 'android' ? 0.94 : 0.78;

/** Frosted glass that fills its parent. */
export function Frost(): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <>
      <BlurView intensity={60} tint={scheme} style={StyleSheet.absoluteFill} />
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: translucent(colors.frost, WASH_OPACITY) },
        ]}
      />
    </>
  );
}
