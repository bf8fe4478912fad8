import type { Point } from '../geometry';
import type { ParticleState } from './motion';

export interface TrailPoint extends Point {
  vx: number;
  vy: number;
  ageTicks: number;
}

export const MAX_TRAIL_POINT_COUNT = 60;
export const TRAIL_DURATION_TICKS = 180;

/** The largest distance between a trail segment and the true path. */
const MAX_CHORD_ERROR = 0.0005;
const MAX_SEGMENT_TICKS = 45;

export function createTrailPoint(state: ParticleState): TrailPoint {
  const { x, y, vx, vy, ageTicks } = state;
  return { x, y, vx, vy, ageTicks };
}

/** Samples curves densely and straight runs sparsely. */
export function needsTrailPoint(
  previous: TrailPoint,
  state: ParticleState,
): boolean {
  const { vx, vy } = previous;
  const hasReversed = vx * state.vx + vy * state.vy <= 0;
  if (hasReversed || state.ageTicks - previous.ageTicks >= MAX_SEGMENT_TICKS) {
    return true;
  }
  // An arc deviates from its chord by a quarter of its offset from the tangent.
  const cross = (state.x - previous.x) * vy - (state.y - previous.y) * vx;
  const maxOffset = 4 * MAX_CHORD_ERROR;
  return cross * cross > maxOffset * maxOffset * (vx * vx + vy * vy);
}

/** Drops surplus points, keeping one expired point to interpolate the tail. */
export function trimTrail(trail: TrailPoint[], ageTicks: number): void {
  // The particle's own position is the last point of the drawn trail.
  while (
    trail.length >= MAX_TRAIL_POINT_COUNT ||
    (trail.length > 1 && ageTicks - trail[1].ageTicks >= TRAIL_DURATION_TICKS)
  ) {
    trail.shift();
  }
}
