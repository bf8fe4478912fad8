import type { Bounds, Point } from '../physics/geometry';
import type { PaintContext } from './paintContext';
import type { Stroke } from './primitives';
import {
  appendSeparator,
  drawStripMesh,
  getStripHalfWidth,
  LEFT_COORDINATES,
  MAX_OPACITY_INDEX,
  RIGHT_COORDINATES,
  type StripMesh,
} from './stripMesh';

/** A point this close to its chord, in half stroke widths, is not drawn. */
const SIMPLIFICATION_TOLERANCE = 0.15;

/** Appends the points from `firstIndex` to `lastIndex` as one stroke. */
function appendStroke(
  mesh: StripMesh,
  points: Point[],
  firstIndex: number,
  lastIndex: number,
  halfWidth: number,
): void {
  if (lastIndex <= firstIndex) {
    return;
  }
  const { positions, textureCoordinates } = mesh;
  const left = LEFT_COORDINATES[MAX_OPACITY_INDEX];
  const right = RIGHT_COORDINATES[MAX_OPACITY_INDEX];
  const sqrt = Math.sqrt;
  appendSeparator(mesh, points[firstIndex]);
  const tolerance = SIMPLIFICATION_TOLERANCE * halfWidth;
  let { x: previousX, y: previousY } = points[firstIndex];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const { x, y } = points[index];
    const next = points[index < lastIndex ? index + 1 : index];
    const dx = next.x - previousX;
    const dy = next.y - previousY;
    const length = sqrt(dx * dx + dy * dy) || 1;
    const offset = ((x - previousX) * dy - (y - previousY) * dx) / length;
    const isRedundant = offset < tolerance && offset > -tolerance;
    if (isRedundant && index > firstIndex && index < lastIndex) {
      continue;
    }
    previousX = x;
    previousY = y;
    const factor = halfWidth / length;
    positions.push(
      { x: x - dy * factor, y: y + dx * factor },
      { x: x + dy * factor, y: y - dx * factor },
    );
    textureCoordinates.push(left, right);
  }
  appendSeparator(mesh, points[lastIndex]);
}

/**
 * Omits segments outside `bounds`, since each vertex costs a native read. A
 * reversal starts a new stroke, or its collinear apex would be simplified away.
 */
function appendVisibleStrokes(
  mesh: StripMesh,
  points: Point[],
  { minX, maxX, minY, maxY }: Bounds,
  halfWidth: number,
): void {
  let firstIndex = 0;
  let previousDx = 0;
  let previousDy = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const { x, y } = points[index];
    const dx = x - start.x;
    const dy = y - start.y;
    const isReversal = dx * previousDx + dy * previousDy < 0;
    previousDx = dx;
    previousDy = dy;
    const isOutside =
      (x < minX && start.x < minX) ||
      (x > maxX && start.x > maxX) ||
      (y < minY && start.y < minY) ||
      (y > maxY && start.y > maxY);
    if (isOutside || isReversal) {
      appendStroke(mesh, points, firstIndex, index - 1, halfWidth);
      firstIndex = isOutside ? index : index - 1;
    }
  }
  appendStroke(mesh, points, firstIndex, points.length - 1, halfWidth);
}

/** Strokes smooth world-unit `polylines` with a width in screen points. */
export function paintPolylines(
  context: PaintContext,
  polylines: readonly Point[][],
  stroke: Stroke,
): void {
  const mesh: StripMesh = { positions: [], textureCoordinates: [] };
  const halfWidth = getStripHalfWidth(context, stroke.width);
  for (const points of polylines) {
    appendVisibleStrokes(mesh, points, context.viewport.bounds, halfWidth);
  }
  drawStripMesh(context, mesh, stroke);
}
