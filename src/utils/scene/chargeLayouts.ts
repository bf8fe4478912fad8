import { getPolarPoint } from '../physics/geometry';
import { WORLD_CENTER } from './limits';
import type { Charge } from './types';

/** Creates a template charge. `createScene` assigns its id. */
export function createCharge(x: number, y: number, q: number): Charge {
  // Rounding keeps floating-point noise out of exported files.
  return {
    id: '',
    x: Number(x.toFixed(12)),
    y: Number(y.toFixed(12)),
    q,
    label: null,
  };
}

/** Two rows of nine charges: `q` above and `-q` below. */
export function createPlates(q: number): Charge[] {
  const columns = Array.from({ length: 9 }, (_, index) => 0.26 + 0.06 * index);
  return columns.flatMap(x => [
    createCharge(x, 0.35, q),
    createCharge(x, 0.65, -q),
  ]);
}

export function createRing(
  chargeCount: number,
  radius: number,
  q: number,
): Charge[] {
  return Array.from({ length: chargeCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / chargeCount;
    const { x, y } = getPolarPoint(WORLD_CENTER, angle, radius);
    return createCharge(x, y, q);
  });
}
