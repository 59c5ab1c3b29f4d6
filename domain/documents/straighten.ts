import type { TextBox } from './types';
import { typical } from './typical';

/** Text turned further than this from the rest is a watermark, a stamp or a note in the margin. */
const MAX_TURN = { printed: Math.PI / 36, recognised: Math.PI / 12 };

/** A tilt is searched for in passes, each this many steps to either side of the best so far. */
const SLOPE_STEPS = [0.008, 0.002, 0.0005];
const STEPS_EACH_WAY = 15;

/** Rows fall by `slope` at the page's middle. Seen at an angle, they also fan out down the page. */
interface Tilt {
  slope: number;
  fan: number;
}

/** Turns the page so that most of its text runs left to right, and drops the text that doesn't. */
export function turnUpright(boxes: readonly TextBox[], recognised: boolean): TextBox[] {
  const maxTurn = recognised ? MAX_TURN.recognised : MAX_TURN.printed;
  const angle = typical(boxes, (box) => box.angle);
  const upright = boxes.filter((box) => Math.cos(box.angle - angle) > Math.cos(maxTurn));
  if (angle === 0) return upright;

  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return upright.map((box) => ({
    ...box,
    x: box.x * cos + box.y * sin,
    y: box.y * cos - box.x * sin,
    angle: box.angle - angle,
  }));
}

/** High when the words bunch into thin rows. */
function bunching(levels: number[], textHeight: number): number {
  const reach = textHeight / 2;
  const sorted = Float64Array.from(levels).sort();
  let score = 0;
  sorted.forEach((level, index) => {
    for (let next = index + 1; (sorted[next] ?? Infinity) < level + reach; next += 1) {
      score += level + reach - (sorted[next] ?? 0);
    }
  });
  return score;
}

/** The offset, in whole steps, that scores highest. A tie goes to no offset. */
function bestOffset(step: number, score: (offset: number) => number): number {
  let best = { offset: 0, score: score(0) };
  for (let steps = -STEPS_EACH_WAY; steps <= STEPS_EACH_WAY; steps += 1) {
    const tried = { offset: steps * step, score: score(steps * step) };
    if (tried.score > best.score) best = tried;
  }
  return best.offset;
}

/**
 * Levels the rows of a photo. A recogniser's angles are too rough for that: half a degree is
 * enough to carry a name into the next row's values.
 */
export function levelRows(boxes: readonly TextBox[]): TextBox[] {
  const textHeight = typical(boxes, (box) => box.height);
  const middle = { x: typical(boxes, (box) => box.x), y: typical(boxes, (box) => box.y) };
  const reach = Math.max(textHeight, ...boxes.map((box) => Math.abs(box.y - middle.y)));
  const levelOf = (box: TextBox, { slope, fan }: Tilt): number =>
    box.y - (box.x - middle.x) * (slope + (fan * (box.y - middle.y)) / reach);
  const score = (tilt: Tilt): number =>
    bunching(
      boxes.map((box) => levelOf(box, tilt)),
      textHeight,
    );

  const tilt = { slope: 0, fan: 0 };
  for (const step of SLOPE_STEPS) {
    tilt.slope += bestOffset(step, (offset) => score({ ...tilt, slope: tilt.slope + offset }));
    tilt.fan += bestOffset(step / 2, (offset) => score({ ...tilt, fan: tilt.fan + offset }));
  }
  return boxes.map((box) => ({ ...box, y: levelOf(box, tilt) }));
}
