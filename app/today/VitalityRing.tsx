import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { useTheme } from '@/theme/theme';

const SIZE = 114;
const CENTRE = SIZE / 2;
const THICKNESS = 11;
const RADIUS = CENTRE - THICKNESS / 2;

/** The share of a full turn left free at each end of a segment, for its round cap and a gap. */
const END_GAP = 0.025;

function pointAt(turn: number): string {
  const angle = 2 * Math.PI * turn;
  return `${CENTRE + RADIUS * Math.sin(angle)} ${CENTRE - RADIUS * Math.cos(angle)}`;
}

/** Clockwise from the top. */
function segmentPath(index: number, total: number): string {
  const start = pointAt(index / total + END_GAP);
  const end = pointAt((index + 1) / total - END_GAP);
  const overHalfTurn = total === 1 ? 1 : 0;
  return `M ${start} A ${RADIUS} ${RADIUS} 0 ${overHalfTurn} 1 ${end}`;
}

/** A segment for each signal that counts, filled for those in range. It grows with the text. */
export function VitalityRing({ inside, total }: { inside: number; total: number }): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  return (
    <View style={styles.ring}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
          {Array.from({ length: total }, (_, index) => (
            <Path
              key={index}
              d={segmentPath(index, total)}
              fill="none"
              stroke={index < inside ? colors.glow : colors.track}
              strokeWidth={THICKNESS}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
      <Text variant="figure" style={styles.count}>
        {t('reads.vitalityCount', { inside, total })}
      </Text>
      <Text variant="hint" centered style={styles.caption}>
        {t('today.vitality.inRange')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    minWidth: SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2 * THICKNESS,
  },
  count: { fontSize: 28, lineHeight: 36 },
  caption: { marginTop: -5, marginBottom: 5 },
});
