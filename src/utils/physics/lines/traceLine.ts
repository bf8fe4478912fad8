import { CAPTURE_RADIUS, type Field } from '../field';
import type { Bounds, Point } from '../geometry';
import { createFieldSample, sampleField } from './fieldSample';
import { takeStep } from './lineStep';
import { appendCurve, findCircleEntry } from './polyline';

export interface Trace {
  points: Point[];
  /** Index of the negative charge that ends the line, or null. */
  sinkIndex: number | null;
}

const WORLD_CENTER = 0.5;
const ESCAPE_RADIUS = 50;
const MAX_STEP_COUNT = 2000;
const FIRST_STEP = 0.006;
const MIN_STEP = 0.0005;
/** How far a step may reach into a capture circle, so that none is skipped. */
const CAPTURE_OVERSHOOT = 0.002;
/** Just inside the capture circle, so that rounding cannot leave an end outside. */
const END_RADIUS = CAPTURE_RADIUS - 0.0001;
const MAX_STEP_TURN = 0.5;
const MAX_STEP_GROWTH = 3;
const MIN_STEP_GROWTH = 0.3;
/** Error allowed in a step, as a fraction of the distance to the nearest charge. */
const RELATIVE_TOLERANCE = 1e-4;

/**
 * Follows E from `seed` to a negative charge, a null point or the escape radius.
 * To trace against E, pass the negated field.
 */
export function traceLine(field: Field, bounds: Bounds, seed: Point): Trace {
  const { abs, hypot, max, min, sqrt } = Math;
  const { minX, maxX, minY, maxY } = bounds;
  const points = [seed];
  let start = createFieldSample();
  let end = createFieldSample();
  let startOutside = 0;
  let proposedLength = FIRST_STEP;
  sampleField(field, seed.x, seed.y, start);

  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    const { sourceDistance, sinkDistance } = start;
    const length = max(
      MIN_STEP,
      min(
        proposedLength,
        sourceDistance,
        sinkDistance - CAPTURE_RADIUS + CAPTURE_OVERSHOOT,
        MAX_STEP_TURN / abs(start.curvature),
      ),
    );
    const error = takeStep(field, start, length, end);
    const tolerance = RELATIVE_TOLERANCE * min(sourceDistance, sinkDistance);
    const growth = 0.85 * sqrt(sqrt(tolerance / error));
    proposedLength =
      length * min(MAX_STEP_GROWTH, max(MIN_STEP_GROWTH, growth));
    if (error > tolerance && length > MIN_STEP) {
      continue;
    }
    if (error === Infinity) {
      break;
    }

    const { x, y } = end;
    const endOutside = max(minX - x, x - maxX, minY - y, y - maxY);
    const clearance = max(0, (startOutside + endOutside - length) / 2);
    appendCurve(points, start, end, length, clearance);
    if (end.sinkDistance < END_RADIUS) {
      trimEnd(points, field.charges[end.sinkIndex]);
      return { points, sinkIndex: end.sinkIndex };
    }
    if (
      endOutside > 0 &&
      hypot(x - WORLD_CENTER, y - WORLD_CENTER) > ESCAPE_RADIUS
    ) {
      break;
    }
    const reusable = start;
    start = end;
    end = reusable;
    startOutside = endOutside;
  }
  return { points, sinkIndex: null };
}

function trimEnd(points: Point[], sink: Point): void {
  const entry = findCircleEntry(points, sink, END_RADIUS);
  if (entry) {
    points.length = entry.index;
    points.push({ x: entry.x, y: entry.y });
  }
}
