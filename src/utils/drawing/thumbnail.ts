import { Skia } from '@shopify/react-native-skia';
import { fitViewport, getScreenBounds } from '../interaction/viewport';
import { solveLayers } from '../physics/fieldSolver';
import type { Bounds, Point } from '../physics/geometry';
import type { FieldLayers } from '../physics/layers';
import type { SceneContent } from '../scene/types';
import { paintCharges } from './charges';
import { paintContours, paintFieldLines } from './curves';
import { paintHeatmap } from './heatmap';
import { DARK_PALETTE, type Palette } from './palette';
import { paintPaths } from './particles';

const PIXEL_SIZE = 192;
/** The canvas size, in points, that a thumbnail shows in miniature. */
const LOGICAL_SIZE = 110;
/** Discs at their true size would be too small to tell apart by colour. */
const DISC_MAGNIFICATION = 2;
const MAX_MAGNIFIED_CHARGE_COUNT = 8;
const OBJECT_MARGIN = 8;
const MAX_TOTAL_STRENGTH = 24;

function solveThumbnail(scene: SceneContent, bounds: Bounds): FieldLayers {
  const { charges, law, display } = scene;
  const totalStrength = charges.reduce((sum, { q }) => sum + Math.abs(q), 0);
  // Scaling all charges alike keeps the geometry and reduces the line count.
  const factor = Math.min(1, MAX_TOTAL_STRENGTH / totalStrength);
  return solveLayers({
    charges: charges.map(charge => ({ ...charge, q: charge.q * factor })),
    law,
    bounds,
    settings: { ...display, lineDensity: totalStrength > 8 ? 'low' : 'medium' },
    activeChargeIndex: null,
  });
}

/** Returns a base64 PNG, or null if Skia cannot allocate a surface. */
export function renderThumbnail(
  scene: SceneContent,
  palette: Palette = DARK_PALETTE,
  paths: Point[][] = [],
): string | null {
  const surface = Skia.Surface.Make(PIXEL_SIZE, PIXEL_SIZE);
  if (!surface) {
    return null;
  }
  const size = { width: LOGICAL_SIZE, height: LOGICAL_SIZE };
  const viewport = fitViewport(
    scene,
    size,
    getScreenBounds(size),
    OBJECT_MARGIN,
  );
  const layers = solveThumbnail(scene, viewport.bounds);
  const canvas = surface.getCanvas();
  const pixelRatio = PIXEL_SIZE / LOGICAL_SIZE;
  const context = { canvas, viewport, palette, pixelRatio };

  canvas.clear(Skia.Color(palette.background));
  canvas.scale(pixelRatio, pixelRatio);
  if (layers.heat) {
    paintHeatmap(context, layers.heat);
  }
  paintContours(context, layers.contours);
  for (const { lines } of layers.lineBatches) {
    paintFieldLines(context, { lines, arrowheads: [] });
  }
  paintPaths(context, paths);
  const isSparse = scene.charges.length <= MAX_MAGNIFIED_CHARGE_COUNT;
  paintCharges(context, scene.charges, isSparse ? DISC_MAGNIFICATION : 1);

  surface.flush();
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return base64;
}
