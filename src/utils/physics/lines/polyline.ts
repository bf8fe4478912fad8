import type { Point } from '../geometry';
import type { FieldSample } from './fieldSample';

/** Largest gap between a visible segment and its curve: 0.2 pt at 1000 pt a unit. */
const FLATNESS = 2e-4;
/** Largest angle between visible segments, in radians. */
const MAX_SEGMENT_TURN = 0.17;
/** Extra gap allowed for each unit of distance outside the view. */
const FLATNESS_PER_CLEARANCE = 0.01;

/**
 * Appends the cubic Hermite curve from `start` (exclusive) to `end` in as few
 * segments as look smooth. The curve has the arc length `length` and stays at
 * least `clearance` outside the view.
 */
export function appendCurve(
  points: Point[],
  start: FieldSample,
  end: FieldSample,
  length: number,
  clearance: number,
): void {
  const { abs, ceil, max, sqrt } = Math;
  const turn = length * max(abs(start.curvature), abs(end.curvature));
  const flatness = FLATNESS + FLATNESS_PER_CLEARANCE * clearance;
  const segmentCount = ceil(
    max(
      sqrt((turn * length) / (8 * flatness)),
      clearance > 0 ? 0 : turn / MAX_SEGMENT_TURN,
    ),
  );
  if (segmentCount > 1) {
    const { x, y } = start;
    const linearX = length * start.directionX;
    const linearY = length * start.directionY;
    const cubicX = linearX + length * end.directionX - 2 * (end.x - x);
    const cubicY = linearY + length * end.directionY - 2 * (end.y - y);
    const quadraticX = end.x - x - linearX - cubicX;
    const quadraticY = end.y - y - linearY - cubicY;
    for (let index = 1; index < segmentCount; index++) {
      const t = index / segmentCount;
      points.push({
        x: x + t * (linearX + t * (quadraticX + t * cubicX)),
        y: y + t * (linearY + t * (quadraticY + t * cubicY)),
      });
    }
  }
  points.push({ x: end.x, y: end.y });
}

export interface CircleEntry extends Point {
  /** Index of the first vertex after the entry. */
  index: number;
}

/**
 * Returns where a polyline that ends inside a circle last enters it, or null if
 * it ends outside the circle or lies entirely inside.
 */
export function findCircleEntry(
  points: readonly Point[],
  center: Point,
  radius: number,
): CircleEntry | null {
  for (let index = points.length; index > 0; index--) {
    const { x, y } = points[index - 1];
    const offsetX = x - center.x;
    const offsetY = y - center.y;
    const excess = offsetX * offsetX + offsetY * offsetY - radius * radius;
    if (excess <= 0) {
      continue;
    }
    if (index === points.length) {
      return null;
    }
    const dx = points[index].x - x;
    const dy = points[index].y - y;
    const approach = -(offsetX * dx + offsetY * dy);
    const discriminant = approach * approach - (dx * dx + dy * dy) * excess;
    const t = excess / (approach + Math.sqrt(Math.max(0, discriminant)));
    return { x: x + t * dx, y: y + t * dy, index };
  }
  return null;
}
