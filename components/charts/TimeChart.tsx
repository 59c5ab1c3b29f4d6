import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { space } from '@/theme/layout';
import { playHaptic } from '../haptics';
import { Stack } from '../Stack';
import { useWording } from '../wording';
import { ChartAxes, ChartCallout, LABEL_HEIGHT } from './ChartLabels';
import { ChartGround, ChartLines } from './ChartLayers';
import { layOutChart, type ChartData, type ChartLayout } from './chartLayout';
import { ChartLegend, type LegendProps } from './ChartLegend';

/** The page's margins and a card's padding: a first guess, until the chart has been measured. */
const USUAL_MARGINS = 4 * space.lg;
const SLIDE_SLOP = 10;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props extends ChartData, LegendProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** A short form of a value, for the axis. */
  formatValue: (value: number) => string;
  height?: number;
}

/** Chinese characters are about twice as wide as digits. */
const labelWidth = (label: string): number => 7.5 * label.replace(/\p{Script=Han}/gu, '00').length;

function fitChart(
  data: ChartData,
  width: number,
  height: number,
  formatValue: Props['formatValue'],
): ChartLayout {
  const box = {
    left: 0,
    right: width,
    top: data.marks?.length ? LABEL_HEIGHT : 0,
    bottom: height - LABEL_HEIGHT - space.xs,
  };
  const labels = layOutChart(data, box).valueTicks.map((value) => formatValue(value));
  return layOutChart(data, { ...box, left: Math.max(...labels.map(labelWidth)) + space.md });
}

/** Readings over time. Tap or slide for a callout; a screen reader steps through the points. */
export function TimeChart({
  summary,
  formatValue,
  height = 180,
  bandName,
  trendName,
  ...data
}: Props): ReactNode {
  const { format } = useWording();
  const [width, setWidth] = useState(useWindowDimensions().width - USUAL_MARGINS);
  const [chosenIndex, setChosenIndex] = useState(-1);
  const { points, marks } = data;
  if (points.length === 0) return null;

  const layout = fitChart(data, width, height, formatValue);
  const chosen = points[chosenIndex];

  function indexNearest(touchX: number): number {
    const distances = points.map(({ date }) => Math.abs(layout.x(date) - touchX));
    return distances.lastIndexOf(Math.min(...distances));
  }

  function choose(index: number): void {
    if (index !== chosenIndex) playHaptic('select');
    setChosenIndex(index);
  }

  function step(by: number): void {
    const latest = points.length - 1;
    choose(chosen ? Math.min(Math.max(chosenIndex + by, 0), latest) : latest);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => choose(indexNearest(x) === chosenIndex ? -1 : indexNearest(x)));
  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLIDE_SLOP, SLIDE_SLOP])
    .failOffsetY([-SLIDE_SLOP, SLIDE_SLOP])
    .onUpdate(({ x }) => choose(indexNearest(x)));

  return (
    <Stack gap="sm">
      <GestureDetector gesture={Gesture.Race(slide, tap)} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuetext={chosen && `${format.date(chosen.date, 'long')}, ${chosen.label}`}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            step(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          // A screen that lies under another measures as nothing.
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          style={{ height }}
        >
          <ChartGround data={data} layout={layout} />
          <ChartLines data={data} layout={layout} />
          <ChartAxes layout={layout} marks={marks} formatValue={formatValue} />
          {chosen && <ChartCallout point={chosen} layout={layout} />}
        </View>
      </GestureDetector>
      <ChartLegend bandName={bandName} trendName={trendName} marks={marks} />
    </Stack>
  );
}
