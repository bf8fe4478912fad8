import type { Point } from './geometry';

/** `point`: E falls as 1/r². `rod`: long rods seen end on, E falls as 1/r. */
export type FieldLaw = 'point' | 'rod';

export interface PointCharge extends Point {
  q: number;
}

/** The sources of a field. No two charges coincide, and no `q` is 0. */
export interface Field {
  readonly charges: readonly PointCharge[];
  readonly law: FieldLaw;
}

export const SOFTENING_SQUARED = 0.01 * 0.01;

/** Field lines and particles terminate within this distance of a charge. */
export const CAPTURE_RADIUS = 0.015;

/** A sum of charges below this is rounding error. */
const MIN_NET_CHARGE = 1e-12;

/** Sums coincident charges and drops those that cancel. */
export function createField(
  charges: readonly PointCharge[],
  law: FieldLaw,
): Field {
  const merged: PointCharge[] = [];
  for (const { x, y, q } of charges) {
    const coincident = merged.find(other => other.x === x && other.y === y);
    if (coincident) {
      coincident.q += q;
    } else {
      merged.push({ x, y, q });
    }
  }
  return {
    charges: merged.filter(charge => Math.abs(charge.q) > MIN_NET_CHARGE),
    law,
  };
}

/** Returns the field with every sign flipped, in which E points the other way. */
export function negateField({ charges, law }: Field): Field {
  return { charges: charges.map(({ x, y, q }) => ({ x, y, q: -q })), law };
}

export function isSameField(first: Field, second: Field): boolean {
  return (
    first.law === second.law &&
    first.charges.length === second.charges.length &&
    first.charges.every(({ x, y, q }, index) => {
      const other = second.charges[index];
      return x === other.x && y === other.y && q === other.q;
    })
  );
}

/** Writes E(x, y) to `result`, so that hot loops do not allocate. */
export function evaluateField(
  { charges, law }: Field,
  x: number,
  y: number,
  result: Point,
): void {
  const sqrt = Math.sqrt;
  const isRod = law === 'rod';
  let fieldX = 0;
  let fieldY = 0;
  for (let index = 0; index < charges.length; index++) {
    const charge = charges[index];
    const dx = x - charge.x;
    const dy = y - charge.y;
    const softened = dx * dx + dy * dy + SOFTENING_SQUARED;
    const weight = charge.q / (isRod ? softened : softened * sqrt(softened));
    fieldX += weight * dx;
    fieldY += weight * dy;
  }
  result.x = fieldX;
  result.y = fieldY;
}

export function evaluatePotential(
  { charges, law }: Field,
  x: number,
  y: number,
): number {
  let potential = 0;
  for (const charge of charges) {
    const dx = x - charge.x;
    const dy = y - charge.y;
    const distance = Math.sqrt(dx * dx + dy * dy + SOFTENING_SQUARED);
    potential +=
      law === 'rod' ? charge.q * Math.log(2 / distance) : charge.q / distance;
  }
  return potential;
}
