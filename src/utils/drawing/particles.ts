import { convertToScreen, type Viewport } from '../interaction/viewport';
import { clamp, type Point } from '../physics/geometry';
import {
  FADE_DURATION_TICKS,
  type Particle,
} from '../physics/particles/particleSystem';
import type { PaintContext } from './paintContext';
import { paintPolylines } from './polylines';
import {
  addAlpha,
  createSignGlyph,
  drawDiscs,
  drawSegments,
  getStrokePaint,
} from './primitives';

const PATH_WIDTH = 2;

export function getParticleRadius({ width, height }: Viewport): number {
  return clamp(Math.min(width, height) / 110, 4.5, 6.5);
}

export function paintParticles(
  { canvas, viewport, palette }: PaintContext,
  particles: readonly Particle[],
): void {
  const radius = getParticleRadius(viewport);
  const centers: Point[] = [];
  const glyphs: Point[] = [];
  for (const { state } of particles) {
    const center = convertToScreen(viewport, state);
    centers.push(center);
    glyphs.push(...createSignGlyph(center, state.sign, 0.6 * radius));
  }
  drawDiscs(canvas, centers, radius + 0.75, palette.onAmber);
  drawDiscs(canvas, centers, radius, palette.amber);
  drawSegments(canvas, glyphs, {
    color: palette.onAmber,
    width: 0.28 * radius,
  });
}

/** Draws an expanding ring where each particle was just captured. */
export function paintCaptureFlashes(
  { canvas, viewport, palette }: PaintContext,
  fadingParticles: readonly Particle[],
): void {
  for (const { state, fate, ticksSinceRemoval } of fadingParticles) {
    if (fate === 'captured') {
      const progress = ticksSinceRemoval / FADE_DURATION_TICKS;
      const { x, y } = convertToScreen(viewport, state);
      const radius =
        getParticleRadius(viewport) * (1 + 4 * Math.sqrt(progress));
      const color = addAlpha(palette.amberStroke, (1 - progress) ** 2);
      const paint = getStrokePaint({ color, width: 1 + 4 * (1 - progress) });
      canvas.drawCircle(x, y, radius, paint);
    }
  }
}

export function paintPaths(
  context: PaintContext,
  paths: readonly Point[][],
): void {
  const color = context.palette.amberStroke;
  paintPolylines(context, paths, { color, width: PATH_WIDTH });
}
