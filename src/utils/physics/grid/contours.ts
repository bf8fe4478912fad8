/* eslint-disable no-bitwise -- Each edge has one visited bit per level. */
import type { Point } from '../geometry';
import type { Contour } from '../layers';
import { processRows, type Task } from '../task';
import type { GridLayout } from './gridLayout';

/** A saddle's mean equals the level if it is this close, relative to its corners. */
const SADDLE_TOLERANCE = 1e-6;
const SLICE_ROW_COUNT = 4;

interface ContourGrid extends GridLayout {
  values: Float64Array;
  contours: Contour[];
  /** The levels between -Infinity and Infinity. */
  bandEdges: number[];
  /** Indexed by the sum of an edge's nodes, unique for an even column count. */
  visitedLevels: Uint32Array;
}

/**
 * Marching squares for all `levels` (ascending, at most 32). One pass finds the
 * crossed edges, and each contour is followed from its first one.
 */
export function* traceContours(
  layout: GridLayout,
  values: Float64Array,
  levels: readonly number[],
): Task<Contour[]> {
  const grid: ContourGrid = {
    ...layout,
    values,
    contours: levels.map(level => ({ level, polylines: [] })),
    bandEdges: [-Infinity, ...levels, Infinity],
    visitedLevels: new Uint32Array(2 * values.length),
  };
  const { columnCount, rowCount } = layout;
  // A contour that crosses no row runs from the first column to the last.
  scanNodes(grid, 0, columnCount, rowCount);
  yield* processRows(rowCount, SLICE_ROW_COUNT, row =>
    scanNodes(grid, row * columnCount, 1, columnCount),
  );
  return grid.contours;
}

/** Scans a row or column. A node's band is the number of levels at or below it. */
function scanNodes(
  grid: ContourGrid,
  firstNode: number,
  nodeStride: number,
  nodeCount: number,
): void {
  const { values, bandEdges } = grid;
  const endNode = firstNode + nodeCount * nodeStride;
  let band = 0;
  while (values[firstNode] >= bandEdges[band + 1]) {
    band++;
  }
  let lowerEdge = bandEdges[band];
  let upperEdge = bandEdges[band + 1];
  for (let node = firstNode; node < endNode; node += nodeStride) {
    const value = values[node];
    while (value < lowerEdge || value >= upperEdge) {
      const isRising = value >= upperEdge;
      addPolyline(grid, isRising ? band : band - 1, node - nodeStride, node);
      band += isRising ? 1 : -1;
      lowerEdge = bandEdges[band];
      upperEdge = bandEdges[band + 1];
    }
  }
}

/** Adds the contour through the edge between two nodes, unless it is traced. */
function addPolyline(
  grid: ContourGrid,
  levelIndex: number,
  firstNode: number,
  secondNode: number,
): void {
  if (grid.visitedLevels[firstNode + secondNode] & (1 << levelIndex)) {
    return;
  }
  const points: Point[] = [];
  const isClosed = followContour(
    grid,
    levelIndex,
    firstNode,
    secondNode,
    points,
  );
  if (!isClosed) {
    // The walk in the opposite direction adds the starting point again.
    points.reverse().pop();
    followContour(grid, levelIndex, secondNode, firstNode, points);
  }
  grid.contours[levelIndex].polylines.push(points);
}

/**
 * Walks from cell to cell with `leftNode` on its left, and appends each crossing
 * to `points`. Returns true at its starting edge and false at the grid's border.
 */
function followContour(
  grid: ContourGrid,
  levelIndex: number,
  leftNode: number,
  rightNode: number,
  points: Point[],
): boolean {
  const {
    values,
    visitedLevels,
    columnCount,
    rowCount,
    cellWidth,
    cellHeight,
  } = grid;
  const { minX, minY } = grid.bounds;
  const { level } = grid.contours[levelIndex];
  const startEdge = leftNode + rightNode;
  // The position of the left node, and the step from it to the right node.
  let column = leftNode % columnCount;
  let row = (leftNode - column) / columnCount;
  let sideX = (rightNode % columnCount) - column;
  let sideY = (rightNode - leftNode - sideX) / columnCount;
  let edge = startEdge;
  let pointCount = points.length;

  for (let stepCount = 0; stepCount < 2 || edge !== startEdge; stepCount++) {
    const node = row * columnCount + column;
    const side = sideY * columnCount + sideX;
    const left = values[node] - level;
    const right = values[node + side] - level;
    const t = left / (left - right);
    points[pointCount++] = {
      x: minX + (column + t * sideX) * cellWidth,
      y: minY + (row + t * sideY) * cellHeight,
    };
    edge = 2 * node + side;
    visitedLevels[edge] |= 1 << levelIndex;

    const forwardX = sideY;
    const forwardY = -sideX;
    const nextColumn = column + forwardX;
    const nextRow = row + forwardY;
    if (
      nextColumn < 0 ||
      nextColumn >= columnCount ||
      nextRow < 0 ||
      nextRow >= rowCount
    ) {
      return false;
    }
    const nextNode = nextRow * columnCount + nextColumn;
    const nextLeft = values[nextNode] - level;
    const nextRight = values[nextNode + side] - level;
    let turnsLeft = left < 0 !== nextLeft < 0;
    let turnsRight = right < 0 !== nextRight < 0;
    if (turnsLeft && turnsRight) {
      const mean = (left + right + nextLeft + nextRight) / 4;
      const isCross =
        Math.abs(mean) <=
        SADDLE_TOLERANCE * Math.abs(left - right + nextRight - nextLeft);
      turnsLeft = !isCross && mean < 0 !== left < 0;
      turnsRight = !isCross && !turnsLeft;
    }

    if (turnsLeft) {
      sideX = forwardX;
      sideY = forwardY;
    } else if (turnsRight) {
      column = nextColumn + sideX;
      row = nextRow + sideY;
      sideX = -forwardX;
      sideY = -forwardY;
    } else {
      column = nextColumn;
      row = nextRow;
    }
  }
  return true;
}
