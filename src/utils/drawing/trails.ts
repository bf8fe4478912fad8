import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Particle } from '../physics/particles/particleSystem';
import { CHANNEL_COUNT, createImage } from './images';
import type { PaintContext } from './paintContext';
import { getParticleRadius } from './particles';
import { paintInWorld } from './primitives';
import { createTrailMesh, TEXTURE_HEIGHT, TEXTURE_WIDTH } from './trailMesh';

const MAX_ALPHA = 0.85;

const trailPaints = new Map<string, SkPaint>();

/** The texture fades along x, and its edge rows anti-alias the mesh. */
function createTrailPaint(color: string): SkPaint {
  const [red, green, blue] = Skia.Color(color);
  const bytes = new Uint8ClampedArray(
    CHANNEL_COUNT * TEXTURE_WIDTH * TEXTURE_HEIGHT,
  );
  for (let row = 0; row < TEXTURE_HEIGHT; row++) {
    const coverage = Math.sin((Math.PI * row) / (TEXTURE_HEIGHT - 1));
    for (let column = 0; column < TEXTURE_WIDTH; column++) {
      const alpha = (MAX_ALPHA * coverage * column) / (TEXTURE_WIDTH - 1);
      const pixel = [red, green, blue, alpha].map(channel => 255 * channel);
      bytes.set(pixel, CHANNEL_COUNT * (row * TEXTURE_WIDTH + column));
    }
  }
  const texture = createImage(bytes.buffer, TEXTURE_WIDTH, TEXTURE_HEIGHT);
  const paint = Skia.Paint();
  paint.setShader(
    texture.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
    ),
  );
  return paint;
}

/** Draws every trail, tapering and fading, in one Skia call. */
export function paintTrails(
  { canvas, viewport, palette }: PaintContext,
  particles: readonly Particle[],
): void {
  if (particles.length === 0) {
    return;
  }
  const color = palette.amberStroke;
  const paint = trailPaints.get(color) ?? createTrailPaint(color);
  trailPaints.set(color, paint);
  const halfWidth = (0.55 * getParticleRadius(viewport)) / viewport.scale;
  const mesh = createTrailMesh(particles, halfWidth);
  const vertices = Skia.MakeVertices(
    VertexMode.TriangleStrip,
    mesh.positions,
    mesh.textureCoordinates,
  );
  paintInWorld(canvas, viewport, () => {
    canvas.drawVertices(vertices, BlendMode.Modulate, paint);
  });
  vertices.dispose();
}
