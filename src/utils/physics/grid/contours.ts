import type { Point } from '../geometry';
import type { Contour } from '../layers';
import { processRows, type Task } from '../task';
import type { GridLayout } from './gridLayout';

/** A saddle's mean equals the level if it is this close, relative to its corners. */
const SADDLE_TOLERANCE = 1e-6;
const SLICE_ROW_COUNT = 8;

/**
 * Marching squares for all `levels` (ascending) in one pass. A node's band is
 * the number of levels at or below its value, so a cell whose corners share a
 * band has no contour.
 */
export function* traceContours(
  layout: GridLayout,
  values: Float64Array,
  levels: readonly number[],
): Task<Contour[]> {
  const contours = levels.map((level): Contour => ({ level, segments: [] }));
  const bandEdges = [-Infinity, ...levels, Infinity];
  const bands = new Uint8Array(layout.columnCount);
  yield* processRows(layout.rowCount, SLICE_ROW_COUNT, row =>
    marchRow(layout, values, row, bandEdges, bands, contours),
  );
  return contours;
}

/**
 * Adds the segments of the cells above `row`. `bands` holds the bands of the
 * previous row on entry, and those of `row` on return.
 */
function marchRow(
  layout: GridLayout,
  values: Float64Array,
  row: number,
  bandEdges: readonly number[],
  bands: Uint8Array,
  contours: readonly Contour[],
): void {
  const { max, min } = Math;
  const { bounds, columnCount, cellWidth, cellHeight } = layout;
  const { minX, minY } = bounds;
  const bottomY = minY + row * cellHeight;
  const topY = minY + (row - 1) * cellHeight;
  const rowStart = row * columnCount;
  let band = 0;
  let topBand = 0;
  for (let column = 0; column < columnCount; column++) {
    const node = rowStart + column;
    const value = values[node];
    const leftBand = band;
    const topLeftBand = topBand;
    while (value >= bandEdges[band + 1]) {
      band++;
    }
    while (value < bandEdges[band]) {
      band--;
    }
    topBand = bands[column];
    bands[column] = band;

    if (row > 0 && column > 0) {
      const firstIndex = min(band, leftBand, topBand, topLeftBand);
      const endIndex = max(band, leftBand, topBand, topLeftBand);
      for (let index = firstIndex; index < endIndex; index++) {
        const { level, segments } = contours[index];
        marchCell(
          segments,
          minX + (column - 1) * cellWidth,
          minX + column * cellWidth,
          topY,
          bottomY,
          values[node - columnCount - 1] - level,
          values[node - columnCount] - level,
          values[node - 1] - level,
          value - level,
        );
      }
    }

    if (band === topBand) {
      column = findRunEnd(values, rowStart, column, bandEdges, bands);
    }
  }
}

/**
 * Returns the last column up to which this row and the previous one stay in the
 * band of `column`. Most cells lie in such runs, which a tight loop skips.
 */
function findRunEnd(
  values: Float64Array,
  rowStart: number,
  column: number,
  bandEdges: readonly number[],
  bands: Uint8Array,
): number {
  const band = bands[column];
  const lowerEdge = bandEdges[band];
  const upperEdge = bandEdges[band + 1];
  let next = column + 1;
  // Past the last column, `bands[next]` is undefined.
  while (bands[next] === band) {
    const value = values[rowStart + next];
    if (value < lowerEdge || value >= upperEdge) {
      break;
    }
    next++;
  }
  return next - 1;
}

/** Adds one cell's segments. The corner values are relative to the level. */
export function marchCell(
  segments: Point[],
  leftX: number,
  rightX: number,
  topY: number,
  bottomY: number,
  topLeft: number,
  topRight: number,
  bottomLeft: number,
  bottomRight: number,
): void {
  const width = rightX - leftX;
  const height = bottomY - topY;
  const startLength = segments.length;
  // On Hermes an indexed store is faster than `push`.
  let length = startLength;
  if (topLeft < 0 !== topRight < 0) {
    const t = topLeft / (topLeft - topRight);
    segments[length++] = { x: leftX + t * width, y: topY };
  }
  if (topRight < 0 !== bottomRight < 0) {
    const t = topRight / (topRight - bottomRight);
    segments[length++] = { x: rightX, y: topY + t * height };
  }
  if (bottomLeft < 0 !== bottomRight < 0) {
    const t = bottomLeft / (bottomLeft - bottomRight);
    segments[length++] = { x: leftX + t * width, y: bottomY };
  }
  if (topLeft < 0 !== bottomLeft < 0) {
    const t = topLeft / (topLeft - bottomLeft);
    segments[length++] = { x: leftX, y: topY + t * height };
  }

  const isSaddle = length - startLength === 4;
  if (isSaddle) {
    const [top, right, bottom, left] = segments.splice(startLength);
    const mean = (topLeft + topRight + bottomLeft + bottomRight) / 4;
    if (Math.abs(mean) <= SADDLE_TOLERANCE * Math.abs(topLeft - topRight)) {
      segments.push(top, bottom, left, right);
    } else if (mean < 0 === topLeft < 0) {
      segments.push(top, right, bottom, left);
    } else {
      segments.push(top, left, bottom, right);
    }
  }
}
