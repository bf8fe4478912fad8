import { StrokeCap } from '@shopify/react-native-skia';
import type { Viewport } from '../interaction/viewport';
import { clamp, type Point } from '../physics/geometry';
import type { Arrowhead, Contour, LineBatch } from '../physics/layers';
import type { PaintContext } from './paintContext';
import { paintPolylines } from './polylines';
import { drawSegments, paintInWorld } from './primitives';

// Lengths are in points on a phone-sized canvas.
const LINE_WIDTH = 1.15;
const CONTOUR_WIDTH = 0.9;
const ARROWHEAD_HALF_LENGTH = 2.4;
const ARROWHEAD_HALF_WIDTH = 2.5;

/** Larger canvases get slightly heavier strokes. */
function getStrokeScale({ width, height }: Viewport): number {
  return clamp(Math.min(width, height) / 600, 1, 1.3);
}

function createChevrons(arrowheads: Arrowhead[], unit: number): Point[] {
  const halfLength = ARROWHEAD_HALF_LENGTH * unit;
  const halfWidth = ARROWHEAD_HALF_WIDTH * unit;
  const points: Point[] = [];
  for (const { x, y, directionX, directionY } of arrowheads) {
    const tip = {
      x: x + directionX * halfLength,
      y: y + directionY * halfLength,
    };
    const baseX = x - directionX * halfLength;
    const baseY = y - directionY * halfLength;
    points.push(
      { x: baseX - directionY * halfWidth, y: baseY + directionX * halfWidth },
      tip,
      { x: baseX + directionY * halfWidth, y: baseY - directionX * halfWidth },
      tip,
    );
  }
  return points;
}

export function paintFieldLines(
  context: PaintContext,
  { lines, arrowheads }: LineBatch,
): void {
  const { canvas, viewport, palette } = context;
  const color = palette.fieldLine;
  const strokeScale = getStrokeScale(viewport);
  const unit = strokeScale / viewport.scale;
  paintPolylines(context, lines, { color, width: LINE_WIDTH * strokeScale });
  paintInWorld(canvas, viewport, () => {
    drawSegments(canvas, createChevrons(arrowheads, unit), {
      color,
      width: LINE_WIDTH * unit,
      cap: StrokeCap.Square,
    });
  });
}

export function paintContours(
  context: PaintContext,
  contours: readonly Contour[],
): void {
  const { viewport, palette } = context;
  const width = CONTOUR_WIDTH * getStrokeScale(viewport);
  const groups = [
    { sign: -1, color: palette.negativeContour },
    { sign: 0, color: palette.zeroContour },
    { sign: 1, color: palette.positiveContour },
  ];
  for (const { sign, color } of groups) {
    const polylines = contours
      .filter(contour => Math.sign(contour.level) === sign)
      .flatMap(contour => contour.polylines);
    paintPolylines(context, polylines, { color, width });
  }
}
