import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { createScales, pathThrough, type Point } from './series';

const DOT_RADIUS = 3.5;

interface Props {
  /** Oldest first. */
  points: Point[];
  /** The colour of the latest point. */
  endTone?: Tone;
  width?: number;
  height?: number;
}

/** A glimpse of a trend inside a row. The row says it in words, so screen readers skip this. */
export function Sparkline({
  points,
  endTone = 'accent',
  width = 56,
  height = 24,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;

  const box = {
    left: DOT_RADIUS,
    right: width - DOT_RADIUS,
    top: DOT_RADIUS,
    bottom: height - DOT_RADIUS,
  };
  const scales = createScales(
    first.date,
    last.date,
    points.map(({ value }) => value),
    box,
  );
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={pathThrough([points], scales)}
          fill="none"
          stroke={colors.glow}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={scales.x(last.date)}
          cy={scales.y(last.value)}
          r={DOT_RADIUS}
          fill={colors[endTone]}
        />
      </Svg>
    </View>
  );
}
