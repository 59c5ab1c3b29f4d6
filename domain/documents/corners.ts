import type { TextBox } from './types';

interface Point {
  x: number;
  y: number;
}

/** Clockwise from the text's own top left. */
type Corners = readonly [Point, Point, Point, Point];

export function boxOfCorners(text: string, corners: Corners, confidence = 1): TextBox {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return {
    text,
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    angle: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
    confidence,
  };
}
