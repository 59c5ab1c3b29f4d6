import { addDays, daysBetween, type IsoDate } from '@/domain/calendar';
import { createScales, spacedApart, type Box, type Point, type Scales } from './series';

/** A shaded range. Without a date it runs to the chart's end, and without a bound to its edge. */
export interface Band {
  from?: IsoDate;
  to?: IsoDate;
  low: number | null;
  high: number | null;
}

export interface ChartPoint extends Point {
  /** The value in words with its unit, for the callout. */
  label: string;
  outside?: boolean;
}

export interface Mark {
  date: IsoDate;
  label: string;
}

export interface ChartData {
  /** Oldest first. */
  points: ChartPoint[];
  bands?: Band[];
  /** Drawn as a dashed line. */
  trend?: Point[];
  /** Numbered upright lines, explained under the chart. */
  marks?: Mark[];
  /** The time axis also reaches these dates. */
  from?: IsoDate;
  to?: IsoDate;
  /** 1 for daily readings, so that a missing day is a gap. By default all points are joined. */
  maxGapDays?: number;
}

export interface ChartLayout extends Scales {
  plot: Box;
  valueTicks: number[];
  dateTicks: IsoDate[];
  spanDays: number;
}

/** Keeps dots and open-ended bands clear of the plot's edges. */
const INSET = { x: 10, y: 12 };
const VALUE_LABEL_HEIGHT = 16;
const DATE_LABEL_WIDTH = 110;

export function layOutChart(
  { points, bands = [], trend = [], marks = [], from, to }: ChartData,
  plot: Box,
): ChartLayout {
  const dates = [...[...points, ...marks].map(({ date }) => date), from, to]
    .filter((date) => date !== undefined)
    .sort();
  const [first = '', last = ''] = [dates[0], dates.at(-1)];
  const spanDays = daysBetween(first, last);

  const values = points.map(({ value }) => value);
  // The latest range comes first, so that its bounds win a place on the axis.
  const bounds = bands
    .flatMap(({ low, high }) => [low, high])
    .filter((bound) => bound !== null)
    .reverse();

  const inner = {
    left: plot.left + INSET.x,
    right: plot.right - INSET.x,
    top: plot.top + INSET.y,
    bottom: plot.bottom - INSET.y,
  };
  const { x, y } = createScales(
    first,
    last,
    [...values, ...bounds, ...trend.map(({ value }) => value)],
    inner,
  );
  return {
    x,
    y,
    plot,
    spanDays,
    valueTicks: spacedApart(
      [...bounds.slice(0, 2), Math.max(...values), Math.min(...values)],
      y,
      VALUE_LABEL_HEIGHT,
    ),
    dateTicks: spacedApart(
      [first, last, addDays(first, Math.round(spanDays / 2))],
      x,
      DATE_LABEL_WIDTH,
    ).sort(),
  };
}
