interface Point {
  x: number;
  y: number;
}

/** The points of one touch, from finger down to finger up. */
export type Stroke = readonly [Point, ...Point[]];

/** Not every renderer draws the round caps of a line of length 0. */
const DOT_LENGTH = 0.1;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/**
 * Returns SVG path data for a smooth line. Each touch point is the control point of a curve that
 * ends halfway to the next one, so consecutive curves meet without a corner.
 */
export function buildStrokePath([firstPoint, ...otherPoints]: Stroke): string {
  let path = `M${formatPoint(firstPoint)}`;
  let controlPoint = firstPoint;
  for (const point of otherPoints) {
    const midpoint = { x: (controlPoint.x + point.x) / 2, y: (controlPoint.y + point.y) / 2 };
    path += `Q${formatPoint(controlPoint)} ${formatPoint(midpoint)}`;
    controlPoint = point;
  }
  return `${path}L${formatPoint({ x: controlPoint.x + DOT_LENGTH, y: controlPoint.y })}`;
}
