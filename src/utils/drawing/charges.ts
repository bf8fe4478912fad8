import { StrokeCap } from '@shopify/react-native-skia';
import { convertToScreen, getChargeRadius } from '../interaction/viewport';
import type { PointCharge } from '../physics/field';
import { clampPoint, expandBounds, type Point } from '../physics/geometry';
import { paintTooltip } from './labels';
import type { AnnotationContext, PaintContext } from './paintContext';
import {
  createSignGlyph,
  drawSegments,
  getFillPaint,
  getStrokePaint,
} from './primitives';

const SELECTION_GAP = 6;

export function paintCharges(
  { canvas, viewport, palette }: PaintContext,
  charges: readonly PointCharge[],
  magnification = 1,
): void {
  const unitRadius = magnification * getChargeRadius(viewport, 1);
  const glyphs: Point[] = [];
  for (const charge of charges) {
    const center = convertToScreen(viewport, charge);
    const radius = magnification * getChargeRadius(viewport, charge.q);
    const outline = getFillPaint(palette.background);
    const fill = getFillPaint(
      charge.q > 0 ? palette.positive : palette.negative,
    );
    canvas.drawCircle(center.x, center.y, radius + 0.08 * unitRadius, outline);
    canvas.drawCircle(center.x, center.y, radius, fill);
    glyphs.push(...createSignGlyph(center, charge.q, 0.46 * unitRadius));
  }
  drawSegments(canvas, glyphs, {
    color: palette.chargeGlyph,
    width: 0.2 * unitRadius,
  });
}

export function paintSelectionRing(
  { canvas, viewport, palette }: PaintContext,
  charge: PointCharge,
): void {
  const { x, y } = convertToScreen(viewport, charge);
  const radius = getChargeRadius(viewport, charge.q) + SELECTION_GAP;
  const halo = getStrokePaint({ color: palette.background, width: 5 });
  canvas.drawCircle(x, y, radius, halo);
  canvas.drawCircle(
    x,
    y,
    radius,
    getStrokePaint({ color: palette.text, width: 2 }),
  );
}

/** Draws a crossed-out ghost, moved inward so that the finger cannot hide it. */
export function paintPendingRemoval(
  context: AnnotationContext,
  charge: PointCharge,
): void {
  const { canvas, viewport, palette, freeArea } = context;
  const radius = 16;
  const arm = 6;
  const { x, y } = clampPoint(
    convertToScreen(viewport, charge),
    expandBounds(freeArea, -(radius + 8)),
  );
  const color = charge.q > 0 ? palette.positive : palette.negative;
  canvas.drawCircle(x, y, radius, getFillPaint(palette.surface));
  canvas.drawCircle(x, y, radius, getStrokePaint({ color, width: 2 }));
  const cross = [
    { x: x - arm, y: y - arm },
    { x: x + arm, y: y + arm },
    { x: x - arm, y: y + arm },
    { x: x + arm, y: y - arm },
  ];
  drawSegments(canvas, cross, {
    color: palette.text,
    width: 2,
    cap: StrokeCap.Round,
  });
  paintTooltip(context, 'Release to remove', { x, y });
}
