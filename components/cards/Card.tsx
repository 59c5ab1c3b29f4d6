import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { translucent, WASH_STRENGTH } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { CardLabel, type CardLabelProps } from './CardLabel';
import { nextEntrance } from './entrance';
import { cardSurface } from './surface';

interface Props extends Partial<CardLabelProps> {
  /** The card that leads its screen, washed with the accent. */
  lead?: boolean;
  /** A top edge other than the accent: amber for what needs a look, red for an error. */
  edge?: 'outside' | 'danger';
  children: ReactNode;
}

export function Card({ label, icon, info, lead, edge, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [entrance] = useState(nextEntrance);
  const edgeColor = colors[edge ?? 'glow'];
  return (
    <Animated.View entering={entrance} style={[styles.card, cardSurface(colors, edgeColor)]}>
      {lead && (
        <LinearGradient
          colors={[translucent(edgeColor, WASH_STRENGTH), translucent(edgeColor, 0)]}
          style={styles.wash}
        />
      )}
      {label !== undefined && <CardLabel label={label} icon={icon} info={info} />}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: 10 },
  wash: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 64,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
    pointerEvents: 'none',
  },
});
