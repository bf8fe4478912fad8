import {
  FADE_DURATION_TICKS,
  type Particle,
} from '../physics/particles/particleSystem';
import {
  MAX_TRAIL_POINT_COUNT,
  TRAIL_DURATION_TICKS,
  type TrailPoint,
} from '../physics/particles/trail';
import type { PaintContext } from './paintContext';
import { getParticleRadius } from './particles';
import {
  appendSeparator,
  drawStripMesh,
  getStripHalfWidth,
  LEFT_COORDINATES,
  MAX_OPACITY_INDEX,
  RIGHT_COORDINATES,
  type StripMesh,
} from './stripMesh';

const HEAD_OPACITY_INDEX = 0.8 * MAX_OPACITY_INDEX;

/** Appends the two vertices at `point`. `intensity` scales width and alpha. */
function appendCrossSection(
  { positions, textureCoordinates }: StripMesh,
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
  const column = Math.round(intensity * HEAD_OPACITY_INDEX);
  textureCoordinates.push(LEFT_COORDINATES[column], RIGHT_COORDINATES[column]);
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
  mesh: StripMesh,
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

/** Draws every trail, tapering and fading, as one mesh. */
export function paintTrails(
  context: PaintContext,
  particles: readonly Particle[],
): void {
  const width = 0.7 * getParticleRadius(context.viewport);
  const halfWidth = getStripHalfWidth(context, width);
  const mesh: StripMesh = { positions: [], textureCoordinates: [] };
  for (const particle of particles) {
    appendTrail(mesh, particle, halfWidth);
  }
  drawStripMesh(context, mesh, { color: context.palette.amberStroke, width });
}
