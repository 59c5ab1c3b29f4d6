import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Backdrop } from '@/components/screen/Backdrop';
import { space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

/** Hides the whole screen behind the app's mark. Gestures would pass through it without a colour. */
export function Cover({ children }: { children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-modal testID="cover" style={[styles.cover, { backgroundColor: colors.page }]}>
      <Backdrop />
      <Image
        source={require('@/assets/splash-light.png')}
        tintColor={colors.accent}
        style={styles.mark}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  mark: { width: 120, height: 120, alignSelf: 'center' },
});
