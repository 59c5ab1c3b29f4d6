import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { dayNumber, daysBetween, type IsoDate } from '@/domain/calendar';

export interface Point {
  date: IsoDate;
  value: number;
}

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Scales {
  x: (date: IsoDate) => number;
  y: (value: number) => number;
}

/** A true time axis from `from` to `to`, and a value axis that holds all the values. */
export function createScales(from: IsoDate, to: IsoDate, values: number[], box: Box): Scales {
  const x = scaleLinear([dayNumber(from), dayNumber(to)], [box.left, box.right]).clamp(true);
  const y = scaleLinear([Math.min(...values), Math.max(...values)], [box.bottom, box.top]);
  return { x: (date) => x(dayNumber(date)), y };
}

/** Splits points, oldest first, wherever more than `maxGapDays` lie between two of them. */
export function unbrokenRuns<P extends Point>(points: P[], maxGapDays = Infinity): P[][] {
  const runs: P[][] = [];
  for (const point of points) {
    const run = runs.at(-1) ?? [];
    const previous = run.at(-1);
    if (previous && daysBetween(previous.date, point.date) <= maxGapDays) run.push(point);
    else runs.push([point]);
  }
  return runs;
}

/** An SVG path. With round line caps, a run of one point shows as a dot. */
export function pathThrough(runs: Point[][], { x, y }: Scales): string {
  const draw = line<Point>(
    ({ date }) => x(date),
    ({ value }) => y(value),
  );
  return runs.map((run) => draw(run)).join('');
}

/** Keeps each item that lies at least `gap` from those kept before it, so labels never overlap. */
export function spacedApart<Item>(
  items: Item[],
  position: (item: Item) => number,
  gap: number,
): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    if (kept.every((other) => Math.abs(position(other) - position(item)) >= gap)) kept.push(item);
  }
  return kept;
}
