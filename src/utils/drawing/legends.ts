import type { SkRect } from '@shopify/react-native-skia';
import { drawHeatValues } from './heatmap';
import type { AnnotationContext, PaintContext } from './paintContext';
import { drawRoundedRect, getFillPaint, getStrokePaint } from './primitives';
import { drawCenteredText } from './text';

export const LEGEND_HEIGHT = 26;
const PADDING = 10;
const GAP = 6;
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
  rect: SkRect,
): void {
  const { canvas, palette, textShaper } = context;
  const weak = textShaper.shapeText('Weak', 12, palette.secondaryText);
  const strong = textShaper.shapeText('Strong', 12, palette.secondaryText);
  const rampX = rect.x + PADDING + weak.width + GAP;
  const strongX = rect.x + rect.width - PADDING - strong.width;
  const textY = rect.y + (rect.height - weak.height) / 2;

  paintCard(context, rect);
  weak.paragraph.paint(canvas, rect.x + PADDING, textY);
  strong.paragraph.paint(canvas, strongX, textY);
  drawHeatValues(canvas, palette, RAMP_VALUES, {
    x: rampX,
    y: rect.y + (rect.height - RAMP_HEIGHT) / 2,
    width: strongX - GAP - rampX,
    height: RAMP_HEIGHT,
  });
}

export function paintRodCaption(
  context: AnnotationContext,
  rect: SkRect,
): void {
  const { canvas, palette, textShaper } = context;
  const text = textShaper.shapeText('Cross-section (1/r)', 12, palette.text);
  paintCard(context, rect);
  drawCenteredText(canvas, text, {
    x: rect.x + rect.width / 2,
    y: rect.y + rect.height / 2,
  });
}
