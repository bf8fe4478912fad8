import type { Bounds, Point } from '../physics/geometry';
import { WORLD_CENTER } from '../scene/limits';
import type { SceneContent } from '../scene/types';

export interface Size {
  width: number;
  height: number;
}

/** Maps world units to screen points: screen = origin + world × scale. */
export interface Viewport extends Size {
  scale: number;
  origin: Point;
  /** The world region that the whole canvas shows. */
  bounds: Bounds;
}

/** Screen points kept around each charge and the emitter. */
export const OBJECT_MARGIN = 32;
const MIN_DISC_SCALE = 290;

export function getScreenBounds({ width, height }: Size): Bounds {
  return { minX: 0, maxX: width, minY: 0, maxY: height };
}

function fitAxis(
  availableLength: number,
  centerOffsets: number[],
  margin: number,
): number {
  const maxOffset = Math.max(...centerOffsets.map(Math.abs));
  const halfLength = Math.max(availableLength / 2 - margin, 1);
  return Math.min(Math.max(availableLength, 1), halfLength / maxOffset);
}

/** Centres the unit square, the charges and the emitter in `freeArea`. */
export function fitViewport(
  { charges, emitter }: SceneContent,
  { width, height }: Size,
  freeArea: Bounds = getScreenBounds({ width, height }),
  margin: number = OBJECT_MARGIN,
): Viewport {
  const points: Point[] = [...charges, emitter];
  const scale = Math.min(
    fitAxis(
      freeArea.maxX - freeArea.minX,
      points.map(point => point.x - WORLD_CENTER.x),
      margin,
    ),
    fitAxis(
      freeArea.maxY - freeArea.minY,
      points.map(point => point.y - WORLD_CENTER.y),
      margin,
    ),
  );
  const origin = {
    x: (freeArea.minX + freeArea.maxX) / 2 - WORLD_CENTER.x * scale,
    y: (freeArea.minY + freeArea.maxY) / 2 - WORLD_CENTER.y * scale,
  };
  const bounds = {
    minX: (0 - origin.x) / scale,
    maxX: (width - origin.x) / scale,
    minY: (0 - origin.y) / scale,
    maxY: (height - origin.y) / scale,
  };
  return { width, height, scale, origin, bounds };
}

export function convertToScreen(
  { origin, scale }: Viewport,
  world: Point,
): Point {
  return { x: origin.x + world.x * scale, y: origin.y + world.y * scale };
}

export function convertToWorld(
  { origin, scale }: Viewport,
  screen: Point,
): Point {
  return { x: (screen.x - origin.x) / scale, y: (screen.y - origin.y) / scale };
}

/** Returns a disc's screen radius. It covers the field lines' seed circle. */
export function getChargeRadius(viewport: Viewport, q: number): number {
  // Discs stop shrinking when a wide scene zooms the view out.
  const minScale = Math.min(viewport.width, viewport.height, MIN_DISC_SCALE);
  const worldRadius = 0.021 + 0.004 * Math.sqrt(Math.abs(q));
  return Math.max(viewport.scale, minScale) * worldRadius;
}
