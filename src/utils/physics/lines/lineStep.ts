import type { Field } from '../field';
import { type FieldSample, sampleField } from './fieldSample';

/** Weights of the two terms of the error estimate, fitted on random layouts. */
const TURN_ERROR_WEIGHT = 0.03;
const PREDICTION_ERROR_WEIGHT = 0.01;

/**
 * Advances by the arc length `length` along the field line through `start`,
 * writes the result to `end`, and returns an estimate of its position error.
 * Returns Infinity if the step reaches a null point.
 *
 * This is the fourth-order Hermite rule, with direction t and normal n:
 *
 *     p₁ = p₀ + h(t₀ + t₁)/2 + h²(κ₀n₀ − κ₁n₁)/12
 *
 * It is implicit, so a circular arc predicts p₁ and one Newton iteration
 * corrects it. That takes one pass over the charges where RK4 takes four.
 */
export function takeStep(
  field: Field,
  start: FieldSample,
  length: number,
  end: FieldSample,
): number {
  const { directionX: startX, directionY: startY } = start;
  const startTurn = start.curvature * length;
  const along = length * (1 - (startTurn * startTurn) / 6);
  const across = length * startTurn * (0.5 - (startTurn * startTurn) / 24);
  const chordX = along * startX - across * startY;
  const chordY = along * startY + across * startX;
  sampleField(field, start.x + chordX, start.y + chordY, end);

  const { directionX: endX, directionY: endY, curvature, divergence } = end;
  const halfLength = length / 2;
  const turnCosine = startX * endX + startY * endY;
  const newtonSlope = 1 - halfLength * divergence;
  if (turnCosine <= 0 || newtonSlope < 0.5) {
    return Infinity;
  }

  const endTurn = curvature * length;
  const residualX =
    halfLength * (startX + endX - (startTurn * startY - endTurn * endY) / 6) -
    chordX;
  const residualY =
    halfLength * (startY + endY + (startTurn * startX - endTurn * endX) / 6) -
    chordY;
  const residualAlong = residualX * endX + residualY * endY;
  const residualAcross = residualY * endX - residualX * endY;
  const rotation =
    (curvature * residualAlong + divergence * residualAcross) / newtonSlope;
  const { abs, sqrt, atan } = Math;
  const scale = 1 / sqrt(1 + rotation * rotation);
  end.x += residualX - halfLength * rotation * endY;
  end.y += residualY + halfLength * rotation * endX;
  end.directionX = (endX - rotation * endY) * scale;
  end.directionY = (endY + rotation * endX) * scale;

  const turn = atan((startX * endY - startY * endX) / turnCosine) + rotation;
  return (
    TURN_ERROR_WEIGHT * length * abs(turn - (startTurn + endTurn) / 2) +
    PREDICTION_ERROR_WEIGHT * abs(residualAcross)
  );
}
