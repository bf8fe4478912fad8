import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Point } from '../physics/geometry';
import { CHANNEL_COUNT, createImage } from './images';
import type { PaintContext } from './paintContext';
import { paintInWorld, type Stroke } from './primitives';

/**
 * Many strokes as one triangle strip in world units, which rasterises several
 * times faster than stroked segments. A texture supplies the opacity along
 * its x axis and the anti-aliased edges along its y axis.
 */
export interface StripMesh {
  positions: Point[];
  textureCoordinates: Point[];
}

export const MAX_OPACITY_INDEX = 63;
const TEXTURE_WIDTH = MAX_OPACITY_INDEX + 1;

// Indexed by opacity and shared by all meshes, which allocate only positions.
export const LEFT_COORDINATES: Point[] = Array.from(
  { length: TEXTURE_WIDTH },
  (_, x) => ({ x, y: 0 }),
);
export const RIGHT_COORDINATES: Point[] = LEFT_COORDINATES.map(({ x }) => ({
  x,
  y: 1,
}));

const paints = new Map<string, SkPaint>();

/** The texture has `pixelWidth` covered rows between two transparent ones. */
function createStripPaint(color: string, pixelWidth: number): SkPaint {
  const [red, green, blue, alpha] = Skia.Color(color);
  const rowCount = pixelWidth + 2;
  const bytes = new Uint8ClampedArray(CHANNEL_COUNT * TEXTURE_WIDTH * rowCount);
  for (let row = 0; row < rowCount; row++) {
    // Transparent rows keep the colour, or filtering would darken the edges.
    const coverage = row === 0 || row === rowCount - 1 ? 0 : alpha;
    for (let column = 0; column < TEXTURE_WIDTH; column++) {
      const pixel = [red, green, blue, (coverage * column) / MAX_OPACITY_INDEX];
      bytes.set(
        pixel.map(channel => 255 * channel),
        CHANNEL_COUNT * (row * TEXTURE_WIDTH + column),
      );
    }
  }
  // Maps the centres of the first and last rows to y = 0 and y = 1.
  const matrix = Skia.Matrix()
    .scale(1, 1 / (rowCount - 1))
    .translate(-0.5, -0.5);
  const paint = Skia.Paint();
  paint.setShader(
    createImage(bytes.buffer, TEXTURE_WIDTH, rowCount).makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
      matrix,
    ),
  );
  return paint;
}

/** Returns half of `width` in world units, plus the anti-aliased edge. */
export function getStripHalfWidth(
  { viewport, pixelRatio }: PaintContext,
  width: number,
): number {
  return (width + 1 / pixelRatio) / 2 / viewport.scale;
}

/** Starts or ends a stroke. Coincident vertices give triangles of zero area. */
export function appendSeparator(mesh: StripMesh, point: Point): void {
  mesh.positions.push(point, point);
  mesh.textureCoordinates.push(LEFT_COORDINATES[0], LEFT_COORDINATES[0]);
}

export function drawStripMesh(
  { canvas, viewport, pixelRatio }: PaintContext,
  { positions, textureCoordinates }: StripMesh,
  { color, width }: Stroke,
): void {
  if (positions.length === 0) {
    return;
  }
  const pixelWidth = Math.max(1, Math.round(width * pixelRatio));
  const key = `${color} ${pixelWidth}`;
  const paint = paints.get(key) ?? createStripPaint(color, pixelWidth);
  paints.set(key, paint);
  const vertices = Skia.MakeVertices(
    VertexMode.TriangleStrip,
    positions,
    textureCoordinates,
  );
  paintInWorld(canvas, viewport, () => {
    canvas.drawVertices(vertices, BlendMode.Modulate, paint);
  });
  vertices.dispose();
}
