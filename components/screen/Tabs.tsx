import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOULDING, translucent } from '@/theme/colors';
import { radius } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export const TAB_HEIGHT = 64;
const DOME_SIZE = 56;

export interface Tab {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  selected: boolean;
  onPress: () => void;
}

export function FlatTab({ label, icon, selectedIcon, selected, onPress }: Tab): ReactNode {
  const tone = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={selected ? selectedIcon : icon} size={22} tone={tone} />
      {/* Five labels share the width, so as in the system's own bars they keep their size. */}
      <Text
        variant="badge"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function DomedTab({ label, selectedIcon, selected, onPress }: Tab): ReactNode {
  const { colors } = useTheme();
  const look = selected
    ? { backgroundColor: colors.accent, boxShadow: `0 2px 14px ${translucent(colors.glow, 0.5)}` }
    : {
        backgroundColor: colors.dialog,
        borderWidth: 1,
        borderColor: translucent(colors.accent, 0.6),
      };
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.dome, look]}>
        {selected && <LinearGradient colors={MOULDING} style={styles.moulding} />}
        <Icon name={selectedIcon} size={24} tone={selected ? 'onAccent' : 'accent'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, height: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11 },
  dome: {
    width: DOME_SIZE,
    height: DOME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  moulding: { position: 'absolute', inset: 0, borderRadius: radius.round },
});
