import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { translucent } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

interface Props {
  from: 'user' | 'ai';
  /** Takes the whole width, for rows of lab results. */
  wide?: boolean;
  children: ReactNode;
}

export function Bubble({ from, wide, children }: Props): ReactNode {
  const { colors } = useTheme();
  const looks = {
    user: {
      backgroundColor: translucent(colors.accent, 0.14),
      borderColor: translucent(colors.accent, 0.35),
    },
    ai: {
      backgroundColor: colors.card,
      borderColor: colors.hairline,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
  };
  return (
    <View style={[styles.bubble, styles[from], looks[from], wide && styles.wide]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.bubble,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs },
  ai: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs },
  wide: { alignSelf: 'stretch', maxWidth: '100%' },
});
