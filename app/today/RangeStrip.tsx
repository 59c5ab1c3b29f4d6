import type { ReactNode } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { isInside, type JudgedSignal } from '@/domain/reads/signals';
import { useTheme } from '@/theme/theme';

const WIDTH = 84;
const DOT_RADIUS = 5;

/** The strip runs this many SDs either side of the mean. */
const REACH = 3;

function xOf(z: number): number {
  const withinReach = Math.min(Math.max(z, -REACH), REACH);
  return WIDTH / 2 + (withinReach / REACH) * (WIDTH / 2 - DOT_RADIUS);
}

/** A value as a dot, on a track whose middle is the usual range. */
export function RangeStrip({ signal }: { signal: JudgedSignal }): ReactNode {
  const { colors } = useTheme();
  const level = { y1: DOT_RADIUS, y2: DOT_RADIUS, strokeLinecap: 'round' } as const;
  return (
    <Svg width={WIDTH} height={2 * DOT_RADIUS}>
      <Line {...level} x1={xOf(-REACH)} x2={xOf(REACH)} stroke={colors.track} strokeWidth={4} />
      <Line
        {...level}
        x1={xOf(-1)}
        x2={xOf(1)}
        stroke={colors.inRange}
        strokeOpacity={0.3}
        strokeWidth={7}
      />
      <Circle
        cx={xOf(signal.z)}
        cy={DOT_RADIUS}
        r={DOT_RADIUS}
        fill={isInside(signal) ? colors.inRange : colors.outside}
      />
    </Svg>
  );
}
