import {
  clamp,
  expandBounds,
  getDistance,
  getPolarPoint,
  type Bounds,
  type Point,
} from '../physics/geometry';
import type { EmitterSettings } from '../physics/particles/emitter';
import { findNearestIndex, SPEED_VALUES } from '../scene/controlValues';

export type Aim = Pick<EmitterSettings, 'angle' | 'speed'>;

// All lengths are in screen points.
const MIN_ARROW_LENGTH = 56;
const MAX_ARROW_LENGTH = 96;
const HANDLE_MARGIN = 12;
const DEAD_ZONE = 36;
const PULL_PER_SPEED_STEP = 2;
/** The direction to a pointer this close to the marker is unreliable. */
const MIN_AIM_DISTANCE = 12;

function getArrowLength(speed: number): number {
  const ratio = findNearestIndex(SPEED_VALUES, speed) / SPEED_VALUES.length;
  return MIN_ARROW_LENGTH + ratio * (MAX_ARROW_LENGTH - MIN_ARROW_LENGTH);
}

/** Returns the arrow's tip. The arrow shortens to stay inside `freeArea`. */
export function getHandlePoint(
  marker: Point,
  { angle, speed }: Aim,
  freeArea: Bounds,
): Point {
  const { minX, maxX, minY, maxY } = expandBounds(freeArea, -HANDLE_MARGIN);
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const length = Math.min(
    getArrowLength(speed),
    Math.abs(((cos < 0 ? minX : maxX) - marker.x) / cos),
    Math.abs(((sin < 0 ? minY : maxY) - marker.y) / sin),
  );
  return getPolarPoint(marker, angle, length);
}

function getPulledSpeed(
  startSpeed: number,
  startLength: number,
  length: number,
): number {
  const startIndex = findNearestIndex(SPEED_VALUES, startSpeed);
  const innerLimit = startLength - DEAD_ZONE;
  const outerLimit = getArrowLength(startSpeed) + DEAD_ZONE;
  if (length > outerLimit) {
    const stepCount = Math.ceil((length - outerLimit) / PULL_PER_SPEED_STEP);
    const lastIndex = SPEED_VALUES.length - 1;
    return SPEED_VALUES[Math.min(startIndex + stepCount, lastIndex)];
  }
  if (length < innerLimit) {
    // The remaining distance to the marker spans every lower speed.
    const span = Math.max(innerLimit - MIN_AIM_DISTANCE, 1);
    const ratio = clamp((length - MIN_AIM_DISTANCE) / span, 0, 1);
    return SPEED_VALUES[Math.floor(startIndex * ratio)];
  }
  return startSpeed;
}

/** Returns the aim after the handle moved from `startHandle` to `handle`. */
export function getDraggedAim(
  startAim: Aim,
  marker: Point,
  startHandle: Point,
  handle: Point,
): Aim {
  const length = getDistance(marker, handle);
  const startLength = getDistance(marker, startHandle);
  return {
    angle:
      length < MIN_AIM_DISTANCE
        ? startAim.angle
        : Math.atan2(handle.y - marker.y, handle.x - marker.x),
    speed: getPulledSpeed(startAim.speed, startLength, length),
  };
}
