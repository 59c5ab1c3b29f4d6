import type { Bounds, LabFlag, LabReading } from './types';

type Flaggable = Bounds & Pick<LabReading, 'value' | 'comparator'>;

/** A number, or a value as close under (-1) or over (1) it as can be. */
interface Point {
  at: number;
  side: -1 | 0 | 1;
}

/** The least and the greatest value that a result could stand for. */
function extremes(value: number, comparator: Flaggable['comparator']): [Point, Point] {
  const exactly: Point = { at: value, side: 0 };
  // A concentration under the limit of detection is still not under zero.
  const least: Point = { at: value > 0 ? 0 : -Infinity, side: 0 };
  const greatest: Point = { at: Infinity, side: 0 };
  switch (comparator) {
    case '<':
      return [least, { at: value, side: -1 }];
    case '<=':
      return [least, exactly];
    case '>':
      return [{ at: value, side: 1 }, greatest];
    case '>=':
      return [exactly, greatest];
    default:
      return [exactly, exactly];
  }
}

/** Negative under the bound, positive over it and zero on it. */
const offsetFrom = (bound: number, { at, side }: Point): number => at - bound || side;

function place(point: Point, bounds: Bounds): LabFlag {
  if (bounds.rangeLow !== null) {
    const offset = offsetFrom(bounds.rangeLow, point);
    if (offset < 0 || (offset === 0 && bounds.rangeLowStrict)) return 'low';
  }
  if (bounds.rangeHigh !== null) {
    const offset = offsetFrom(bounds.rangeHigh, point);
    if (offset > 0 || (offset === 0 && bounds.rangeHighStrict)) return 'high';
  }
  return 'in';
}

/** A result such as "<5" has a flag only when every value that it could be has the same one. */
export function flagOf(reading: Flaggable): LabFlag | null {
  if (reading.value === null) return null;
  if (reading.rangeLow === null && reading.rangeHigh === null) return null;
  const [least, greatest] = extremes(reading.value, reading.comparator);
  const flag = place(least, reading);
  return flag === place(greatest, reading) ? flag : null;
}
