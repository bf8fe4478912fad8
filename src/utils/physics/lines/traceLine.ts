import { CAPTURE_RADIUS, type Field } from '../field';
import type { Bounds, Point } from '../geometry';
import { createFieldSample, sampleField } from './fieldSample';
import { takeStep } from './lineStep';
import { appendCurve, findCircleEntry } from './polyline';
import {
  adaptStepLength,
  DRAWING_PRECISION,
  FIRST_STEP_LENGTH,
  getAllowedError,
  limitStepLength,
  MIN_STEP_LENGTH,
  type Precision,
  PROBING_PRECISION,
  tightenPrecision,
} from './stepLength';

const { exp, max, min, sqrt } = Math;

export interface Trace {
  points: Point[];
  /** Index of the negative charge that ends the line, or null. */
  sinkIndex: number | null;
  /** Estimate of the largest distance from the true line within the bounds. */
  visibleError: number;
}

const ESCAPE_CENTER = 0.5;
const ESCAPE_RADIUS = 50;
/** How far a step may reach past the escape radius. */
const ESCAPE_OVERSHOOT = 4;
/** Just inside the capture circle, so that rounding cannot leave an end outside. */
const END_RADIUS = CAPTURE_RADIUS - 1e-5;
const MAX_STEP_COUNT = 2000;

/** The estimate usually overstates the error, which leaves room for flattening. */
const MAX_VISIBLE_ERROR = 0.0008;
const RETRY_VISIBLE_ERROR = 0.0002;
/** In a view longer than this, lines fan out further and need a tighter tolerance. */
const MAX_ORDINARY_VIEW_LENGTH = 3;

const EMPTY_BOUNDS: Bounds = {
  minX: Infinity,
  maxX: -Infinity,
  minY: Infinity,
  maxY: -Infinity,
};

/**
 * Follows E from `seed` to a negative charge, a null point or the escape radius.
 * To trace against E, pass the negated field.
 */
export function traceLine(field: Field, bounds: Bounds, seed: Point): Trace {
  const viewLength = max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const precision = tightenPrecision(
    DRAWING_PRECISION,
    (MAX_ORDINARY_VIEW_LENGTH / viewLength) ** 2,
  );
  const trace = integrateLine(field, bounds, seed, precision);
  if (trace.visibleError <= MAX_VISIBLE_ERROR) {
    return trace;
  }
  // A few lines fan out enough to magnify their early errors. Tracing those
  // twice is cheaper than a tight tolerance for all.
  const factor = RETRY_VISIBLE_ERROR / trace.visibleError;
  return integrateLine(
    field,
    bounds,
    seed,
    tightenPrecision(precision, factor),
  );
}

/** Reports whether the line from `seed` ends on a negative charge. */
export function reachesSink(field: Field, seed: Point): boolean {
  const trace = integrateLine(field, EMPTY_BOUNDS, seed, PROBING_PRECISION);
  return trace.sinkIndex !== null;
}

function integrateLine(
  field: Field,
  { minX, maxX, minY, maxY }: Bounds,
  seed: Point,
  precision: Precision,
): Trace {
  const points = [seed];
  let start = createFieldSample();
  let end = createFieldSample();
  let startOutside = 0;
  let totalError = 0;
  let visibleError = 0;
  let proposedLength = FIRST_STEP_LENGTH;
  sampleField(field, seed.x, seed.y, start);

  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    const length = limitStepLength(proposedLength, start, precision);
    const error = takeStep(field, start, length, end);
    const errorRatio = error / getAllowedError(start, precision);
    proposedLength = adaptStepLength(length, errorRatio);
    if (errorRatio > 1) {
      if (length > MIN_STEP_LENGTH) {
        continue;
      }
      const isAtNullPoint = error === Infinity;
      if (isAtNullPoint) {
        break;
      }
    }

    const { x, y } = end;
    const endOutside = max(minX - x, x - maxX, minY - y, y - maxY);
    const clearance = (startOutside + endOutside - length) / 2;
    appendCurve(points, start, end, length, clearance);
    // An error grows and shrinks with the gap between neighbouring lines.
    const spread = (length * (start.divergence + end.divergence)) / 2;
    totalError = totalError * exp(spread) + error;
    if (totalError > visibleError && clearance <= 0) {
      visibleError = totalError;
    }

    if (end.sinkDistance < END_RADIUS) {
      const sinkIndex = findNearestSink(field, end);
      trimEnd(points, field.charges[sinkIndex]);
      return { points, sinkIndex, visibleError };
    }
    if (endOutside > 0) {
      const dx = x - ESCAPE_CENTER;
      const dy = y - ESCAPE_CENTER;
      const remaining = ESCAPE_RADIUS - sqrt(dx * dx + dy * dy);
      if (remaining < 0) {
        break;
      }
      proposedLength = min(proposedLength, remaining + ESCAPE_OVERSHOOT);
    }
    const reusable = start;
    start = end;
    end = reusable;
    startOutside = endOutside;
  }
  return { points, sinkIndex: null, visibleError };
}

function findNearestSink({ charges }: Field, point: Point): number {
  let nearestIndex = 0;
  let nearestSquared = Infinity;
  for (let index = 0; index < charges.length; index++) {
    const { x, y, q } = charges[index];
    const dx = point.x - x;
    const dy = point.y - y;
    if (q < 0 && dx * dx + dy * dy < nearestSquared) {
      nearestIndex = index;
      nearestSquared = dx * dx + dy * dy;
    }
  }
  return nearestIndex;
}

function trimEnd(points: Point[], sink: Point): void {
  const entry = findCircleEntry(points, sink, END_RADIUS);
  if (entry) {
    points.length = entry.index;
    points.push({ x: entry.x, y: entry.y });
  }
}
