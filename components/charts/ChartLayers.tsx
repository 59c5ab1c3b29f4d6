import type { ReactNode } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/theme';
import type { ChartData, ChartLayout } from './chartLayout';
import { DrawIn } from './DrawIn';
import { pathThrough, unbrokenRuns } from './series';

export const BAND_OPACITY = 0.14;

/** With more points than this, dots would hide the line, and only the latest gets one. */
const MOST_DOTS = 31;

interface Props {
  data: ChartData;
  layout: ChartLayout;
}

export function ChartGround({ data, layout: { x, y, plot } }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={plot.right} height={plot.bottom}>
      {data.bands?.map(({ from, to, low, high }, index) => {
        const left = from ? x(from) : plot.left;
        const right = to ? x(to) : plot.right;
        const top = high === null ? plot.top : y(high);
        const bottom = low === null ? plot.bottom : y(low);
        return (
          <Rect
            key={index}
            testID={`band ${low ?? ''}–${high ?? ''}`}
            x={left}
            y={top}
            width={right - left}
            height={bottom - top}
            fill={colors.inRange}
            opacity={BAND_OPACITY}
          />
        );
      })}
      {data.marks?.map(({ date }, index) => (
        <Line
          key={index}
          x1={x(date)}
          x2={x(date)}
          y1={plot.top}
          y2={plot.bottom}
          stroke={colors.muted}
          strokeDasharray="2 3"
        />
      ))}
    </Svg>
  );
}

export function ChartLines({ data: { points, trend, maxGapDays }, layout }: Props): ReactNode {
  const { colors } = useTheme();
  const { x, y, plot } = layout;
  const sparse = points.length <= MOST_DOTS;
  return (
    <DrawIn width={plot.right}>
      <Svg width={plot.right} height={plot.bottom}>
        {trend && (
          <Path
            d={pathThrough([trend], layout)}
            fill="none"
            stroke={colors.muted}
            strokeWidth={1.2}
            strokeDasharray="4 4"
          />
        )}
        <Path
          d={pathThrough(unbrokenRuns(points, maxGapDays), layout)}
          fill="none"
          stroke={colors.glow}
          strokeWidth={sparse ? 2.5 : 1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {(sparse ? points : points.slice(-1)).map(({ date, value, outside }, index) => (
          <Circle
            key={index}
            cx={x(date)}
            cy={y(value)}
            r={4.5}
            fill={outside ? colors.outside : colors.glow}
            stroke={colors.dialog}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </DrawIn>
  );
}
