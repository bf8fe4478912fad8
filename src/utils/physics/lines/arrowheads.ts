import type { Bounds, Point } from '../geometry';
import type { Arrowhead } from '../layers';

interface Interval {
  start: number;
  end: number;
}

/** Returns an arrowhead at the middle, by length, of each stretch inside `bounds`. */
export function placeArrowheads(
  points: readonly Point[],
  { minX, maxX, minY, maxY }: Bounds,
): Arrowhead[] {
  const sqrt = Math.sqrt;
  const arrowheads: Arrowhead[] = [];
  let { x: fromX, y: fromY } = points[0];
  let wasInside =
    fromX >= minX && fromX <= maxX && fromY >= minY && fromY <= maxY;
  // The current stretch, as arc lengths from the vertex `originIndex`.
  let originIndex = 0;
  let stretchStart = 0;
  let stretchEnd = 0;
  for (let index = 1, count = points.length; index < count; index++) {
    const { x, y } = points[index];
    const dx = x - fromX;
    const dy = y - fromY;
    const isInside = x >= minX && x <= maxX && y >= minY && y <= maxY;
    if (wasInside && isInside) {
      stretchEnd += sqrt(dx * dx + dy * dy);
    } else if (
      (x >= minX || fromX >= minX) &&
      (x <= maxX || fromX <= maxX) &&
      (y >= minY || fromY >= minY) &&
      (y <= maxY || fromY <= maxY)
    ) {
      const length = sqrt(dx * dx + dy * dy);
      const rangeX = clipAxis(fromX, dx, minX, maxX);
      const rangeY = clipAxis(fromY, dy, minY, maxY);
      if (!wasInside) {
        originIndex = index - 1;
        stretchStart = length * Math.max(rangeX.start, rangeY.start);
        stretchEnd = 0;
      }
      stretchEnd += length * Math.min(rangeX.end, rangeY.end, 1);
      if (!isInside && stretchEnd > stretchStart) {
        const middle = (stretchStart + stretchEnd) / 2;
        arrowheads.push(createArrowhead(points, originIndex, middle));
      }
    }
    fromX = x;
    fromY = y;
    wasInside = isInside;
  }
  if (wasInside && stretchEnd > stretchStart) {
    const middle = (stretchStart + stretchEnd) / 2;
    arrowheads.push(createArrowhead(points, originIndex, middle));
  }
  return arrowheads;
}

/** Returns the range of t for which `origin + t * delta` is within `min` and `max`. */
function clipAxis(
  origin: number,
  delta: number,
  min: number,
  max: number,
): Interval {
  if (delta === 0) {
    return { start: 0, end: 1 };
  }
  const atMin = (min - origin) / delta;
  const atMax = (max - origin) / delta;
  return delta > 0
    ? { start: atMin, end: atMax }
    : { start: atMax, end: atMin };
}

/** Returns the arrowhead at `arcLength` past the vertex `originIndex`. */
function createArrowhead(
  points: readonly Point[],
  originIndex: number,
  arcLength: number,
): Arrowhead {
  const sqrt = Math.sqrt;
  let { x, y } = points[originIndex];
  let remaining = arcLength;
  for (let index = originIndex + 1; ; index++) {
    const { x: nextX, y: nextY } = points[index];
    const dx = nextX - x;
    const dy = nextY - y;
    const length = sqrt(dx * dx + dy * dy);
    if (remaining <= length) {
      const t = remaining / length;
      return {
        x: x + t * dx,
        y: y + t * dy,
        directionX: dx / length,
        directionY: dy / length,
      };
    }
    remaining -= length;
    x = nextX;
    y = nextY;
  }
}
