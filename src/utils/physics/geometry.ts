export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the point at `distance` from `origin` in the direction `angle`. */
export function getPolarPoint(
  origin: Point,
  angle: number,
  distance: number,
): Point {
  return {
    x: origin.x + distance * Math.cos(angle),
    y: origin.y + distance * Math.sin(angle),
  };
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  return (
    x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY
  );
}

export function clampPoint(point: Point, bounds: Bounds): Point {
  return {
    x: clamp(point.x, bounds.minX, bounds.maxX),
    y: clamp(point.y, bounds.minY, bounds.maxY),
  };
}

/** Moves each side outward by its margin. A negative margin shrinks `bounds`. */
export function expandBounds(
  bounds: Bounds,
  marginX: number,
  marginY: number = marginX,
): Bounds {
  return {
    minX: bounds.minX - marginX,
    maxX: bounds.maxX + marginX,
    minY: bounds.minY - marginY,
    maxY: bounds.maxY + marginY,
  };
}

export function isSameBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minX === second.minX &&
    first.maxX === second.maxX &&
    first.minY === second.minY &&
    first.maxY === second.maxY
  );
}
