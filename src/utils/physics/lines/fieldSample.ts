import { type Field, SOFTENING_SQUARED } from '../field';
import type { Point } from '../geometry';

/** A point and the local shape of the field line through it. */
export interface FieldSample extends Point {
  /** The unit vector along E, or (0, 0) where E is zero. */
  directionX: number;
  directionY: number;
  /** Rotation of the direction, in radians per unit of length along the line. */
  curvature: number;
  /** Change of the curvature along the line, estimated by the step that ends here. */
  curvatureSlope: number;
  /** Rotation per unit across the line. Positive where neighbouring lines diverge. */
  divergence: number;
  /** Softened distance to the nearest positive charge. */
  sourceDistance: number;
  /** Distance to the nearest negative charge, or Infinity if there is none. */
  sinkDistance: number;
}

export function createFieldSample(): FieldSample {
  return {
    x: 0,
    y: 0,
    directionX: 0,
    directionY: 0,
    curvature: 0,
    curvatureSlope: 0,
    divergence: 0,
    sourceDistance: Infinity,
    sinkDistance: Infinity,
  };
}

/**
 * Writes the sample at (x, y) to `result`. One pass over the charges sums E and
 * its Jacobian, because loading a charge costs more than the extra arithmetic.
 * The field must have a charge.
 */
export function sampleField(
  { charges, law }: Field,
  x: number,
  y: number,
  result: FieldSample,
): void {
  const sqrt = Math.sqrt;
  const softening = SOFTENING_SQUARED;
  const isRod = law === 'rod';
  let fieldX = 0;
  let fieldY = 0;
  let weightSum = 0;
  let momentXX = 0;
  let momentXY = 0;
  let momentYY = 0;
  let nearestSource = Infinity;
  let nearestSink = Infinity;
  const chargeCount = charges.length;
  let index = 0;
  do {
    const { x: chargeX, y: chargeY, q } = charges[index];
    const dx = x - chargeX;
    const dy = y - chargeY;
    const dxSquared = dx * dx;
    const dySquared = dy * dy;
    const softened = dxSquared + dySquared + softening;
    // Hermes copies every sum at a branch that follows it, so this comes first.
    if (q > 0) {
      if (softened < nearestSource) {
        nearestSource = softened;
      }
    } else if (softened < nearestSink) {
      nearestSink = softened;
    }
    const weight = q / (isRod ? softened : softened * sqrt(softened));
    const momentWeight = weight / softened;
    fieldX += weight * dx;
    fieldY += weight * dy;
    weightSum += weight;
    momentXX += momentWeight * dxSquared;
    momentXY += momentWeight * dx * dy;
    momentYY += momentWeight * dySquared;
  } while (++index < chargeCount);

  const magnitude = sqrt(fieldX * fieldX + fieldY * fieldY);
  const scale = magnitude > 0 ? 1 / magnitude : 0;
  const unitX = fieldX * scale;
  const unitY = fieldY * scale;
  const exponent = isRod ? 2 : 3;
  const jacobianXX = weightSum - exponent * momentXX;
  const jacobianXY = -exponent * momentXY;
  const jacobianYY = weightSum - exponent * momentYY;
  // The gradient of the direction's angle: the Jacobian times the normal, over |E|.
  const gradientX = (jacobianXY * unitX - jacobianXX * unitY) * scale;
  const gradientY = (jacobianYY * unitX - jacobianXY * unitY) * scale;
  result.x = x;
  result.y = y;
  result.directionX = unitX;
  result.directionY = unitY;
  result.curvature = gradientX * unitX + gradientY * unitY;
  result.divergence = gradientY * unitX - gradientX * unitY;
  result.sourceDistance = sqrt(nearestSource);
  result.sinkDistance = sqrt(nearestSink - softening);
}
