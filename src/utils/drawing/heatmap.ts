import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkRect,
} from '@shopify/react-native-skia';
import { convertToScreen } from '../interaction/viewport';
import type { HeatGrid } from '../physics/layers';
import { CHANNEL_COUNT, createImage } from './images';
import type { PaintContext } from './paintContext';
import type { Palette } from './palette';
import { getFillPaint } from './primitives';

const MAX_COLOR_INDEX = 255;

const colorTables = new Map<Palette, Uint32Array>();

/** Interpolates `ramp` into RGBA pixels. */
function createColorTable(ramp: readonly string[]): Uint32Array {
  const stops = ramp.map(color => Skia.Color(color));
  const bytes = new Uint8ClampedArray(CHANNEL_COUNT * (MAX_COLOR_INDEX + 1));
  for (let index = 0; index <= MAX_COLOR_INDEX; index++) {
    const position = (index / MAX_COLOR_INDEX) * (stops.length - 1);
    const lower = stops[Math.floor(position)];
    const upper = stops[Math.ceil(position)];
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      const range = upper[channel] - lower[channel];
      const value = lower[channel] + (position % 1) * range;
      bytes[CHANNEL_COUNT * index + channel] = 255 * value;
    }
  }
  return new Uint32Array(bytes.buffer);
}

function getColorTable(palette: Palette): Uint32Array {
  const table = colorTables.get(palette) ?? createColorTable(palette.heatRamp);
  colorTables.set(palette, table);
  return table;
}

/** Draws `values` as an image whose outer nodes lie on the edges of `rect`. */
export function drawHeatValues(
  canvas: SkCanvas,
  palette: Palette,
  { columnCount, rowCount, values }: Omit<HeatGrid, 'bounds'>,
  rect: SkRect,
): void {
  const colors = getColorTable(palette);
  const pixelCount = values.length;
  const pixels = new Uint32Array(pixelCount);
  const maxIndex = MAX_COLOR_INDEX;
  for (let index = 0; index < pixelCount; index++) {
    // eslint-disable-next-line no-bitwise -- Math.floor is a slow call on Hermes.
    pixels[index] = colors[(values[index] * maxIndex) | 0];
  }
  const image = createImage(pixels.buffer, columnCount, rowCount);
  canvas.drawImageRectOptions(
    image,
    { x: 0.5, y: 0.5, width: columnCount - 1, height: rowCount - 1 },
    rect,
    FilterMode.Linear,
    MipmapMode.None,
    getFillPaint(palette.background),
  );
  image.dispose();
}

export function paintHeatmap(
  { canvas, viewport, palette }: PaintContext,
  heat: HeatGrid,
): void {
  const { minX, maxX, minY, maxY } = heat.bounds;
  drawHeatValues(canvas, palette, heat, {
    ...convertToScreen(viewport, { x: minX, y: minY }),
    width: (maxX - minX) * viewport.scale,
    height: (maxY - minY) * viewport.scale,
  });
}
