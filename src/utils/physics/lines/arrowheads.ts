import type { Bounds, Point } from '../geometry';
import type { Arrowhead } from '../layers';

/** A range of a segment's parameter, or of arc length along a polyline. */
interface Interval {
  start: number;
  end: number;
}

/** Returns an arrowhead at the middle, by length, of each stretch inside `bounds`. */
export function placeArrowheads(
  points: readonly Point[],
  bounds: Bounds,
): Arrowhead[] {
  const sqrt = Math.sqrt;
  const { minX, maxX, minY, maxY } = bounds;
  const arcLengths = [0];
  const stretches: Interval[] = [];
  let { x: fromX, y: fromY } = points[0];
  let wasInside =
    fromX >= minX && fromX <= maxX && fromY >= minY && fromY <= maxY;
  let stretchStart = 0;
  let arcLength = 0;
  for (let index = 1, count = points.length; index < count; index++) {
    const { x, y } = points[index];
    const dx = x - fromX;
    const dy = y - fromY;
    const length = sqrt(dx * dx + dy * dy);
    const isInside = x >= minX && x <= maxX && y >= minY && y <= maxY;
    const mayCrossEdge =
      !(wasInside && isInside) &&
      (x >= minX || fromX >= minX) &&
      (x <= maxX || fromX <= maxX) &&
      (y >= minY || fromY >= minY) &&
      (y <= maxY || fromY <= maxY);
    if (mayCrossEdge) {
      const rangeX = clipAxis(fromX, dx, minX, maxX);
      const rangeY = clipAxis(fromY, dy, minY, maxY);
      const entry = Math.max(rangeX.start, rangeY.start);
      const exit = Math.min(rangeX.end, rangeY.end);
      if (!wasInside) {
        stretchStart = arcLength + entry * length;
      }
      if (!isInside) {
        stretches.push({ start: stretchStart, end: arcLength + exit * length });
      }
    }
    arcLength += length;
    arcLengths[index] = arcLength;
    fromX = x;
    fromY = y;
    wasInside = isInside;
  }
  if (wasInside) {
    stretches.push({ start: stretchStart, end: arcLength });
  }
  return stretches
    .filter(({ start, end }) => end > start)
    .map(({ start, end }) =>
      createArrowhead(points, arcLengths, (start + end) / 2),
    );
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

function createArrowhead(
  points: readonly Point[],
  arcLengths: readonly number[],
  arcLength: number,
): Arrowhead {
  let index = 1;
  while (arcLengths[index] < arcLength) {
    index++;
  }
  const from = points[index - 1];
  const to = points[index];
  const length = arcLengths[index] - arcLengths[index - 1];
  const directionX = (to.x - from.x) / length;
  const directionY = (to.y - from.y) / length;
  const offset = arcLength - arcLengths[index - 1];
  return {
    x: from.x + offset * directionX,
    y: from.y + offset * directionY,
    directionX,
    directionY,
  };
}
