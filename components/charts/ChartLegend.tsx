import type { ReactNode } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/theme';
import { Inline } from '../Stack';
import { Text } from '../Text';
import { BAND_OPACITY } from './ChartLayers';
import type { Mark } from './chartLayout';

export interface LegendProps {
  /** What the shaded band is. */
  bandName?: string;
  /** What the dashed line is. */
  trendName?: string;
  marks?: Mark[];
}

export function ChartLegend({ bandName, trendName, marks }: LegendProps): ReactNode {
  const { colors } = useTheme();
  const keys = [
    {
      name: bandName,
      swatch: (
        <Rect width={16} height={10} rx={2} fill={colors.inRange} opacity={1.5 * BAND_OPACITY} />
      ),
    },
    {
      name: trendName,
      swatch: (
        <Line x2={16} y1={5} y2={5} stroke={colors.muted} strokeWidth={1.5} strokeDasharray="4 2" />
      ),
    },
  ].filter(({ name }) => name !== undefined);
  return (
    <>
      {keys.length > 0 && (
        <Inline gap="lg">
          {keys.map(({ name, swatch }) => (
            <Inline key={name} gap="xs" style={{ maxWidth: '100%', flexWrap: 'nowrap' }}>
              <Svg width={16} height={10}>
                {swatch}
              </Svg>
              <Text variant="hint" style={{ flexShrink: 1 }}>
                {name}
              </Text>
            </Inline>
          ))}
        </Inline>
      )}
      {marks?.map(({ label }, index) => (
        <Text key={index} variant="hint">{`${index + 1} · ${label}`}</Text>
      ))}
    </>
  );
}
