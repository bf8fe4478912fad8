import {
  clampPoint,
  containsPoint,
  getDistance,
  getPolarPoint,
  type Point,
} from '../physics/geometry';
import { WORLD_BOUNDS, WORLD_CENTER } from './limits';

const OVERLAP_OFFSET = 0.02;
/** A finger cannot hit a point exactly, so this distance counts as a hit. */
const OVERLAP_TOLERANCE = 0.01;
const DIRECTION_COUNT = 24;

/** Searches rings around `origin`, innermost first, for an unoccupied point. */
function searchRings(
  origin: Point,
  occupied: readonly Point[],
  search: { ringSpacing: number; ringCount: number; clearance: number },
): Point | null {
  for (let ringIndex = 0; ringIndex <= search.ringCount; ringIndex++) {
    for (let index = 0; index < DIRECTION_COUNT; index++) {
      const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
      const point = getPolarPoint(
        origin,
        angle,
        ringIndex * search.ringSpacing,
      );
      const isFree = occupied.every(
        other => getDistance(point, other) >= search.clearance,
      );
      if (isFree && containsPoint(WORLD_BOUNDS, point)) {
        return point;
      }
    }
  }
  return null;
}

/** Returns a position near the centre, with as much clearance as is left. */
export function findFreePosition(occupied: readonly Point[]): Point {
  for (const clearance of [0.24, 0.12, 0.06]) {
    const search = { ringSpacing: 0.05, ringCount: 7, clearance };
    const position = searchRings(WORLD_CENTER, occupied, search);
    if (position) {
      return position;
    }
  }
  return WORLD_CENTER;
}

/** Limits `target` to the world and offsets it from a charge that it hits. */
export function resolveDropPosition(
  target: Point,
  otherCharges: readonly Point[],
): Point {
  const position = clampPoint(target, WORLD_BOUNDS);
  const overlapped = otherCharges.find(
    other => getDistance(position, other) < OVERLAP_TOLERANCE,
  );
  if (!overlapped) {
    return position;
  }
  const search = {
    ringSpacing: OVERLAP_OFFSET,
    ringCount: otherCharges.length,
    clearance: OVERLAP_TOLERANCE,
  };
  return searchRings(overlapped, otherCharges, search) ?? position;
}
