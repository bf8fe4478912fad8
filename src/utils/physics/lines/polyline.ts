import type { Point } from '../geometry';
import type { FieldSample } from './fieldSample';

const { ceil, max, sqrt } = Math;

/** Largest gap between a visible segment and its curve: 0.25 pt at 1000 pt a unit. */
const FLATNESS = 2.5e-4;
/** Largest angle between visible segments, in radians. */
const MAX_SEGMENT_TURN = 0.17;
/** Curvature is unbounded at a null point, where steps are shorter than this. */
const MIN_DIVIDED_LENGTH = 0.001;
/** Extra gap allowed for each unit of distance outside the view. */
const FLATNESS_PER_CLEARANCE = 0.02;

/**
 * Appends the cubic Hermite curve from `start` (exclusive) to `end` in as few
 * segments as look smooth. `length` is its chord, and `clearance` is positive
 * only if the curve stays that far outside the view.
 */
export function appendCurve(
  points: Point[],
  start: FieldSample,
  end: FieldSample,
  length: number,
  clearance: number,
): void {
  const { curvature: startCurvature } = start;
  const { curvature: endCurvature } = end;
  const turn =
    length * max(startCurvature, -startCurvature, endCurvature, -endCurvature);
  const sagitta = (turn * length) / 8;
  const requiredCount =
    clearance > 0
      ? sqrt(sagitta / (FLATNESS + FLATNESS_PER_CLEARANCE * clearance))
      : max(sqrt(sagitta / FLATNESS), turn / MAX_SEGMENT_TURN);
  let pointCount = points.length;
  if (requiredCount > 1 && length > MIN_DIVIDED_LENGTH) {
    const segmentCount = ceil(requiredCount);
    const { x, y, directionX: startX, directionY: startY } = start;
    const { directionX: endX, directionY: endY } = end;
    // With tangents of this length, the cubic fits a circular arc.
    const tangent = (length * (9 - startX * endX - startY * endY)) / 8;
    const linearX = tangent * startX;
    const linearY = tangent * startY;
    const cubicX = linearX + tangent * endX - 2 * (end.x - x);
    const cubicY = linearY + tangent * endY - 2 * (end.y - y);
    const quadraticX = end.x - x - linearX - cubicX;
    const quadraticY = end.y - y - linearY - cubicY;
    for (let index = 1; index < segmentCount; index++) {
      const t = index / segmentCount;
      points[pointCount++] = {
        x: x + t * (linearX + t * (quadraticX + t * cubicX)),
        y: y + t * (linearY + t * (quadraticY + t * cubicY)),
      };
    }
  }
  points[pointCount] = { x: end.x, y: end.y };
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
    const t = excess / (approach + sqrt(max(0, discriminant)));
    return { x: x + t * dx, y: y + t * dy, index };
  }
  return null;
}
