import type { SkRect } from '@shopify/react-native-skia';
import type { Point } from '../physics/geometry';
import { drawHeatValues } from './heatmap';
import type { AnnotationContext, PaintContext } from './paintContext';
import { drawRoundedRect, getFillPaint, getStrokePaint } from './primitives';
import { drawCenteredText } from './text';

export const LEGEND_HEIGHT = 26;
const PADDING = 10;
const GAP = 6;
const RAMP_WIDTH = 64;
const RAMP_HEIGHT = 8;
const RAMP_VALUES = {
  columnCount: 9,
  rowCount: 2,
  values: Array.from({ length: 18 }, (_, index) => (index % 9) / 8),
};

export function paintCard(
  { canvas, palette }: PaintContext,
  rect: SkRect,
): void {
  const outline = getStrokePaint({ color: palette.outline, width: 1 });
  drawRoundedRect(canvas, rect, 8, getFillPaint(palette.surface));
  drawRoundedRect(canvas, rect, 8, outline);
}

export function paintHeatLegend(
  context: AnnotationContext,
  origin: Point,
): void {
  const { canvas, palette, textShaper } = context;
  const weak = textShaper.shapeText('Weak', 12, palette.secondaryText);
  const strong = textShaper.shapeText('Strong', 12, palette.secondaryText);
  const rampX = origin.x + PADDING + weak.width + GAP;
  const strongX = rampX + RAMP_WIDTH + GAP;
  const textY = origin.y + (LEGEND_HEIGHT - weak.height) / 2;
  const width = strongX + strong.width + PADDING - origin.x;

  paintCard(context, { ...origin, width, height: LEGEND_HEIGHT });
  weak.paragraph.paint(canvas, origin.x + PADDING, textY);
  strong.paragraph.paint(canvas, strongX, textY);
  drawHeatValues(canvas, palette, RAMP_VALUES, {
    x: rampX,
    y: origin.y + (LEGEND_HEIGHT - RAMP_HEIGHT) / 2,
    width: RAMP_WIDTH,
    height: RAMP_HEIGHT,
  });
}

export function paintRodCaption(
  context: AnnotationContext,
  origin: Point,
): void {
  const { canvas, palette, textShaper } = context;
  const text = textShaper.shapeText('Cross-section (1/r)', 12, palette.text);
  const width = text.width + 2 * PADDING;
  paintCard(context, { ...origin, width, height: LEGEND_HEIGHT });
  drawCenteredText(canvas, text, {
    x: origin.x + width / 2,
    y: origin.y + LEGEND_HEIGHT / 2,
  });
}
