import { CAPTURE_RADIUS } from '../field';
import type { FieldSample } from './fieldSample';

const { abs, max, min, sqrt } = Math;

export interface Precision {
  /** Error allowed in a step, per unit of distance from a positive charge. */
  tolerance: number;
  /** Limit on a step's length times the curvature. */
  maxBend: number;
  /** Limit on a step's length times the rate at which lines converge. */
  maxConvergence: number;
}

export const DRAWING_PRECISION: Precision = {
  tolerance: 2.3e-4,
  maxBend: 0.36,
  maxConvergence: 0.45,
};

/** For a line of which only the end matters. */
export const PROBING_PRECISION: Precision = {
  tolerance: 2e-3,
  maxBend: 0.6,
  maxConvergence: 0.7,
};

export const FIRST_STEP_LENGTH = 0.009;
export const MIN_STEP_LENGTH = 0.0005;

/** How far a step may reach into a capture circle. */
const CAPTURE_OVERSHOOT = 0.003;
/** Steps that cover more of the way to a negative charge are mostly rejected. */
const MAX_SINK_APPROACH = 0.47;
const TOLERANCE_DISTANCE_OFFSET = 0.06;
const MIN_TOLERANCE = 2e-7;
const SAFETY_FACTOR = 0.9;
const MIN_GROWTH = 0.3;
const MAX_GROWTH = 3;

/** Multiplies the tolerance by `factor`, if that is below 1. */
export function tightenPrecision(
  precision: Precision,
  factor: number,
): Precision {
  return factor < 1
    ? {
        ...precision,
        tolerance: max(MIN_TOLERANCE, precision.tolerance * factor),
      }
    : precision;
}

/** Lines fan out from positive charges, so an error near one counts most. */
export function getAllowedError(
  start: FieldSample,
  { tolerance }: Precision,
): number {
  return tolerance * (start.sourceDistance + TOLERANCE_DISTANCE_OFFSET);
}

/** Returns the length to try after a step with `errorRatio` times the allowed error. */
export function adaptStepLength(length: number, errorRatio: number): number {
  const growth = SAFETY_FACTOR / sqrt(sqrt(errorRatio));
  if (growth > MAX_GROWTH) {
    return length * MAX_GROWTH;
  }
  return length * (growth > MIN_GROWTH ? growth : MIN_GROWTH);
}

/** Keeps a step from passing a charge, or a bend that its error estimate could miss. */
export function limitStepLength(
  proposedLength: number,
  { curvature, divergence, sourceDistance, sinkDistance }: FieldSample,
  { maxBend, maxConvergence }: Precision,
): number {
  const length = min(
    proposedLength,
    sourceDistance,
    sinkDistance * MAX_SINK_APPROACH,
    sinkDistance - CAPTURE_RADIUS + CAPTURE_OVERSHOOT,
    maxBend / abs(curvature),
    divergence < 0 ? maxConvergence / -divergence : proposedLength,
  );
  return length > MIN_STEP_LENGTH ? length : MIN_STEP_LENGTH;
}
