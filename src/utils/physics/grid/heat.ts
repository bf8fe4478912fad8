import type { Point } from '../geometry';
import type { HeatGrid, HeatScale } from '../layers';
import type { Task } from '../task';
import type { FieldGrid } from './fieldGrid';
import type { GridLayout } from './gridLayout';
import { selectPercentile } from './percentile';

/** Nodes this close to a charge would push the clip far above the rest of the field. */
const EXCLUSION_RADIUS = 0.05;
const CLIP_PERCENTILE = 0.98;
const LOG_FLOOR_PERCENTILE = 0.02;

/** Maps |E| on `grid` to 0…1, between percentiles taken from `sample`. */
export function* computeHeat(
  grid: FieldGrid,
  sample: FieldGrid,
  scale: HeatScale,
): Task<HeatGrid> {
  const ranked = computeMagnitudes(sample);
  yield;
  const values = grid === sample ? ranked.slice() : computeMagnitudes(grid);
  yield;

  let includedCount = ranked.length;
  for (const charge of sample.field.charges) {
    includedCount -= excludeNodesNear(charge, sample.layout, ranked);
  }
  const clip = selectPercentile(ranked, CLIP_PERCENTILE, includedCount);
  yield;
  const isLog = scale === 'log';
  const floor = isLog
    ? selectPercentile(ranked, LOG_FLOOR_PERCENTILE, includedCount)
    : 0;
  normalizeMagnitudes(values, floor, clip, isLog && floor > 0);

  const { columnCount, rowCount, bounds } = grid.layout;
  return { columnCount, rowCount, bounds, values };
}

function computeMagnitudes({ fieldX, fieldY }: FieldGrid): Float64Array {
  const sqrt = Math.sqrt;
  const nodeCount = fieldX.length;
  const magnitudes = new Float64Array(nodeCount);
  for (let node = 0; node < nodeCount; node++) {
    const x = fieldX[node];
    const y = fieldY[node];
    magnitudes[node] = sqrt(x * x + y * y);
  }
  return magnitudes;
}

/** Sets the nodes near `center` to Infinity and returns how many it changed. */
function excludeNodesNear(
  center: Point,
  { bounds, columnCount, rowCount, cellWidth, cellHeight }: GridLayout,
  values: Float64Array,
): number {
  const { ceil, floor, max, min, sqrt } = Math;
  const radius = EXCLUSION_RADIUS;
  const x = center.x - bounds.minX;
  const y = center.y - bounds.minY;
  const firstRow = max(0, ceil((y - radius) / cellHeight));
  const lastRow = min(rowCount - 1, floor((y + radius) / cellHeight));
  let excludedCount = 0;
  for (let row = firstRow; row <= lastRow; row++) {
    const dy = row * cellHeight - y;
    const halfChord = sqrt(max(0, radius * radius - dy * dy));
    const rowStart = row * columnCount;
    const first = rowStart + max(0, ceil((x - halfChord) / cellWidth));
    const last =
      rowStart + min(columnCount - 1, floor((x + halfChord) / cellWidth));
    for (let node = first; node <= last; node++) {
      if (values[node] !== Infinity) {
        values[node] = Infinity;
        excludedCount++;
      }
    }
  }
  return excludedCount;
}

function normalizeMagnitudes(
  values: Float64Array,
  floor: number,
  clip: number,
  isLog: boolean,
): void {
  const log = Math.log;
  const range = isLog ? log(clip / floor) : clip;
  for (let node = 0, nodeCount = values.length; node < nodeCount; node++) {
    const value = values[node];
    if (value <= floor) {
      values[node] = 0;
    } else if (value >= clip) {
      values[node] = 1;
    } else {
      values[node] = (isLog ? log(value / floor) : value) / range;
    }
  }
}
