import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Text } from '../Text';
import { useWording } from '../wording';
import type { ChartLayout, ChartPoint, Mark } from './chartLayout';
import { spacedApart } from './series';

export const LABEL_HEIGHT = 18;
const MARK_WIDTH = 16;

/** From this span on, the time axis names months and years in place of days. */
const MONTHS_FROM_DAYS = 180;

/** These have a fixed place on the chart, so they keep their size. The callout is what grows. */
function AxisText({
  style,
  children,
}: {
  style?: TextStyle;
  children: string | number;
}): ReactNode {
  return (
    <Text variant="hint" numberOfLines={1} maxFontSizeMultiplier={1} style={style}>
      {children}
    </Text>
  );
}

interface AxesProps {
  layout: ChartLayout;
  marks?: Mark[];
  formatValue: (value: number) => string;
}

export function ChartAxes({ layout, marks = [], formatValue }: AxesProps): ReactNode {
  const { format } = useWording();
  const { x, y, plot, valueTicks, dateTicks, spanDays } = layout;
  const numbered = marks.map(({ date }, index) => ({
    left: x(date) - MARK_WIDTH / 2,
    number: index + 1,
  }));
  const justifyContent = dateTicks.length > 1 ? 'space-between' : 'center';
  return (
    <>
      {valueTicks.map((value) => (
        <AxisText
          key={value}
          style={{ ...styles.value, top: y(value) - LABEL_HEIGHT / 2, width: plot.left - 6 }}
        >
          {formatValue(value)}
        </AxisText>
      ))}
      {spacedApart(numbered, ({ left }) => left, MARK_WIDTH / 2).map(({ left, number }) => (
        <AxisText key={number} style={{ ...styles.mark, left }}>
          {number}
        </AxisText>
      ))}
      <View style={[styles.dates, { left: plot.left, justifyContent }]}>
        {dateTicks.map((date) => (
          <AxisText key={date}>
            {format.date(date, spanDays < MONTHS_FROM_DAYS ? 'day' : 'month')}
          </AxisText>
        ))}
      </View>
    </>
  );
}

export function ChartCallout({
  point,
  layout: { x, plot },
}: {
  point: ChartPoint;
  layout: ChartLayout;
}): ReactNode {
  const { format } = useWording();
  const { colors } = useTheme();
  const at = x(point.date);
  const beside =
    at > plot.right / 2 ? { right: plot.right - at + space.sm } : { left: at + space.sm };
  return (
    <>
      <View
        style={[styles.guide, { left: at, height: plot.bottom, backgroundColor: colors.border }]}
      />
      <View
        style={[
          styles.callout,
          beside,
          { backgroundColor: colors.dialog, borderColor: colors.border },
        ]}
      >
        <Text variant="strong">{point.label}</Text>
        <Text variant="hint">{format.date(point.date)}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  value: { position: 'absolute', left: 0, textAlign: 'right' },
  mark: { position: 'absolute', top: 0, width: MARK_WIDTH, textAlign: 'center' },
  dates: { position: 'absolute', right: 0, bottom: 0, flexDirection: 'row' },
  guide: { position: 'absolute', top: 0, width: 1 },
  callout: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.control,
  },
});
