import type { Point } from '../physics/geometry';
import {
  FADE_DURATION_TICKS,
  type Particle,
} from '../physics/particles/particleSystem';
import {
  MAX_TRAIL_POINT_COUNT,
  TRAIL_DURATION_TICKS,
  type TrailPoint,
} from '../physics/particles/trail';

/** One triangle strip. Texture x is the intensity, and y crosses the trail. */
export interface TrailMesh {
  positions: Point[];
  textureCoordinates: Point[];
}

export const TEXTURE_WIDTH = 64;
export const TEXTURE_HEIGHT = 8;

// Shared by all vertices, so that a frame allocates only positions.
const LEFT_COORDINATES = Array.from({ length: TEXTURE_WIDTH }, (_, x) => ({
  x: x + 0.5,
  y: 0.5,
}));
const RIGHT_COORDINATES = LEFT_COORDINATES.map(({ x }) => ({
  x,
  y: TEXTURE_HEIGHT - 0.5,
}));

/** Appends the two vertices at `point`. `intensity` scales width and alpha. */
function appendCrossSection(
  { positions, textureCoordinates }: TrailMesh,
  { x, y, vx, vy }: TrailPoint,
  intensity: number,
  halfWidth: number,
): void {
  const speed = Math.sqrt(vx * vx + vy * vy);
  const factor =
    speed > 0 ? (halfWidth * (0.35 + 0.65 * intensity)) / speed : 0;
  positions.push(
    { x: x - vy * factor, y: y + vx * factor },
    { x: x + vy * factor, y: y - vx * factor },
  );
  const column = Math.round(intensity * (TEXTURE_WIDTH - 1));
  textureCoordinates.push(LEFT_COORDINATES[column], RIGHT_COORDINATES[column]);
}

/** Two coincident vertices join trails with triangles of zero area. */
function appendSeparator(mesh: TrailMesh, point: Point): void {
  const { textureCoordinates } = mesh;
  mesh.positions.push(point, point);
  textureCoordinates.push(LEFT_COORDINATES[0], LEFT_COORDINATES[0]);
}

function interpolatePoint(
  older: TrailPoint,
  newer: TrailPoint,
  ageTicks: number,
): TrailPoint {
  const ratio = (ageTicks - older.ageTicks) / (newer.ageTicks - older.ageTicks);
  return {
    x: older.x + ratio * (newer.x - older.x),
    y: older.y + ratio * (newer.y - older.y),
    vx: newer.vx,
    vy: newer.vy,
    ageTicks,
  };
}

function appendTrail(
  mesh: TrailMesh,
  { state, trail, ticksSinceRemoval }: Particle,
  halfWidth: number,
): void {
  const isTruncated = trail.length >= MAX_TRAIL_POINT_COUNT - 1;
  const tailAge = Math.max(
    state.ageTicks - TRAIL_DURATION_TICKS,
    isTruncated ? trail[0].ageTicks : -Infinity,
  );
  const tail =
    trail[0].ageTicks < tailAge
      ? interpolatePoint(trail[0], trail[1] ?? state, tailAge)
      : trail[0];
  const headIntensity = 1 - ticksSinceRemoval / FADE_DURATION_TICKS;
  const intensityPerTick = headIntensity / (state.ageTicks - tailAge);

  appendSeparator(mesh, tail);
  for (let index = 0; index < trail.length; index++) {
    const point = index === 0 ? tail : trail[index];
    const intensity = (point.ageTicks - tailAge) * intensityPerTick;
    appendCrossSection(mesh, point, intensity, halfWidth);
  }
  appendCrossSection(mesh, state, headIntensity, halfWidth);
  appendSeparator(mesh, state);
}

/** Builds the trails of `particles` in world units. */
export function createTrailMesh(
  particles: readonly Particle[],
  halfWidth: number,
): TrailMesh {
  const mesh: TrailMesh = { positions: [], textureCoordinates: [] };
  for (const particle of particles) {
    appendTrail(mesh, particle, halfWidth);
  }
  return mesh;
}
