import type { Bounds } from '../geometry';

/** Row-major nodes. The first and last of each row and column lie on `bounds`. */
export interface GridLayout {
  bounds: Bounds;
  columnCount: number;
  rowCount: number;
  cellWidth: number;
  cellHeight: number;
}

export const FINE_RESOLUTION = 120;
export const COARSE_RESOLUTION = 80;

/**
 * Returns about `resolution`² nodes in nearly square cells. Both counts are even,
 * so no node lies on a centre line, where symmetric layouts have V = 0 exactly.
 */
export function createGridLayout(
  bounds: Bounds,
  resolution: number,
): GridLayout {
  const width = bounds.maxX - bounds.minX;
  const height = bounds.maxY - bounds.minY;
  const aspect = Math.max(width / height, height / width);
  const shortCount = roundToEven(resolution / Math.sqrt(aspect));
  const longCount = roundToEven((shortCount - 1) * aspect + 1);
  const columnCount = width > height ? longCount : shortCount;
  const rowCount = width > height ? shortCount : longCount;
  return {
    bounds,
    columnCount,
    rowCount,
    cellWidth: width / (columnCount - 1),
    cellHeight: height / (rowCount - 1),
  };
}

function roundToEven(value: number): number {
  return Math.max(2, 2 * Math.round(value / 2));
}
