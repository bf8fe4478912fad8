import type { Field } from '../field';
import { type FieldSample, sampleField } from './fieldSample';

const { atan, cos, sin, sqrt } = Math;

/** Weights of the error estimate's terms, fitted on random layouts. */
const TURN_ERROR_WEIGHT = 0.026;
const CORRECTION_ERROR_WEIGHT = 0.035;
const BEND_ERROR_WEIGHT = 0.0085;
/** Curvature tends to level off, so its slope is only partly extrapolated. */
const EXTRAPOLATION_FACTOR = 0.6;

/**
 * Advances along the field line through `start` by a chord of `length`, writes
 * the result to `end`, and returns an estimate of its distance from the line.
 * Returns Infinity if the step reaches a null point.
 *
 * With direction θ and curvature κ at each end, the fourth-order Hermite rule
 * gives the chord's direction as (θ₀ + θ₁)/2 + length·(κ₀ − κ₁)/12. The rule is
 * implicit, so the end is extrapolated and then corrected by one Newton
 * iteration. That takes one pass over the charges where RK4 takes four.
 */
export function takeStep(
  field: Field,
  start: FieldSample,
  length: number,
  end: FieldSample,
): number {
  // Angles are measured from the start's direction. A bend is the length times
  // a curvature, and a spread is the length times a divergence.
  const { x, y, directionX: startX, directionY: startY } = start;
  const startBend = length * start.curvature;
  const chordAngle =
    startBend / 2 +
    (EXTRAPOLATION_FACTOR * start.curvatureSlope * length * length) / 6;
  const along = length * cos(chordAngle);
  const across = length * sin(chordAngle);
  const chordX = along * startX - across * startY;
  const chordY = along * startY + across * startX;
  sampleField(field, x + chordX, y + chordY, end);

  const { directionX: endX, directionY: endY } = end;
  const turnCosine = startX * endX + startY * endY;
  const endSpread = length * end.divergence;
  if (turnCosine <= 0 || endSpread > 1) {
    return Infinity;
  }
  const turn = atan((startX * endY - startY * endX) / turnCosine);
  const startSpread = length * start.divergence;
  const predictedBend = length * end.curvature;

  // Derivatives by the chord's direction. The second follows from the identity
  // ∂κ/∂n = ∂λ/∂s + λ² + κ² of any direction field, where λ is its divergence.
  const turnSlope = endSpread + predictedBend * (turn - chordAngle);
  const squaredRates = startSpread * endSpread + startBend * predictedBend;
  const bendSlope = endSpread - startSpread + squaredRates;
  const correction =
    (6 * turn + startBend - predictedBend - 12 * chordAngle) /
    (12 - 6 * turnSlope + bendSlope);

  const rotation = turnSlope * correction;
  const endBend = predictedBend + bendSlope * correction;
  // The part of the turn that a linearly changing curvature does not explain.
  const excessTurn =
    turn + rotation - (startBend + endBend) * (0.5 + (turn * turn) / 48);
  const scale = 1 / sqrt(1 + rotation * rotation);
  end.x = x + chordX - correction * chordY;
  end.y = y + chordY + correction * chordX;
  end.directionX = (endX - rotation * endY) * scale;
  end.directionY = (endY + rotation * endX) * scale;
  end.curvature = endBend / length;
  end.curvatureSlope =
    (endBend - startBend - 6 * excessTurn) / (length * length);

  const turnError = TURN_ERROR_WEIGHT * excessTurn;
  const correctionError = CORRECTION_ERROR_WEIGHT * correction;
  const bendError = BEND_ERROR_WEIGHT * (endBend - startBend) * squaredRates;
  return (
    length *
    sqrt(
      turnError * turnError +
        correctionError * correctionError +
        bendError * bendError,
    )
  );
}
