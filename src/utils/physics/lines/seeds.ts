import { evaluateField, type Field, type PointCharge } from '../field';
import type { LineDensity } from '../layers';

export const SEED_RADIUS = 0.02;
export const FULL_TURN = 2 * Math.PI;

const LINES_PER_UNIT_CHARGE: Record<LineDensity, number> = {
  low: 4,
  medium: 8,
  high: 12,
};
const MIN_ALIGNING_FIELD = 1e-6;

/** The evenly spaced seeds around one charge. */
export interface SeedRing {
  charge: PointCharge;
  seedCount: number;
  /** Direction of the other charges' field, which keeps mirror symmetry. */
  phase: number;
}

function getSeedCount({ q }: PointCharge, density: LineDensity): number {
  return Math.round(Math.abs(q) * LINES_PER_UNIT_CHARGE[density]);
}

/** Most lines join a positive charge to a negative one and count for both. */
export function estimateLineCount(
  { charges }: Field,
  density: LineDensity,
  stride: number,
): number {
  const countSeeds = (sign: number): number =>
    charges
      .filter(charge => charge.q * sign > 0)
      .reduce(
        (sum, charge) =>
          sum + Math.ceil(getSeedCount(charge, density) / stride),
        0,
      );
  return Math.max(countSeeds(1), countSeeds(-1));
}

export function createSeedRings(
  field: Field,
  density: LineDensity,
): SeedRing[] {
  const external = { x: 0, y: 0 };
  return field.charges.map(charge => {
    // A softened charge has no field at its own position.
    evaluateField(field, charge.x, charge.y, external);
    const isAligned = Math.hypot(external.x, external.y) >= MIN_ALIGNING_FIELD;
    return {
      charge,
      seedCount: getSeedCount(charge, density),
      phase: isAligned ? Math.atan2(external.y, external.x) : 0,
    };
  });
}

export function getSeedAngle(ring: SeedRing, seedIndex: number): number {
  return ring.phase + (FULL_TURN * (seedIndex + 0.5)) / ring.seedCount;
}
