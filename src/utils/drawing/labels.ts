import {
  convertToScreen,
  getChargeRadius,
  getScreenBounds,
  type Size,
} from '../interaction/viewport';
import { placeLabels } from '../interaction/labelPlacement';
import { clampPoint, expandBounds, type Point } from '../physics/geometry';
import { formatStrength } from '../scene/text';
import type { Charge } from '../scene/types';
import type { AnnotationContext } from './paintContext';
import { addAlpha, drawRoundedRect, getFillPaint } from './primitives';
import { drawCenteredText, type TextBlock } from './text';

const TOOLTIP_DISTANCE = 52;

function paintTextBox(
  { canvas }: AnnotationContext,
  text: TextBlock,
  center: Point,
  { width, height }: Size,
  color: string,
): void {
  const rect = {
    x: center.x - width / 2,
    y: center.y - height / 2,
    width,
    height,
  };
  drawRoundedRect(canvas, rect, height / 3, getFillPaint(color));
  drawCenteredText(canvas, text, center);
}

/** Draws each charge's label, or its strength where it has none. */
export function paintLabels(
  context: AnnotationContext,
  charges: readonly Charge[],
): void {
  const { viewport, palette, textShaper } = context;
  const strengthFontSize = viewport.scale < 500 ? 11 : 15;
  const texts = charges.map(({ label, q }) =>
    label === null
      ? textShaper.shapeText(formatStrength(q), strengthFontSize, palette.text)
      : textShaper.shapeText(label, strengthFontSize + 4, palette.text),
  );
  const requests = charges.map((charge, index) => ({
    anchor: convertToScreen(viewport, charge),
    anchorRadius: getChargeRadius(viewport, charge.q),
    width: texts[index].width + 6,
    height: texts[index].height,
  }));
  const centers = placeLabels(requests, getScreenBounds(viewport));
  const color = addAlpha(palette.background, 0.88);
  texts.forEach((text, index) => {
    paintTextBox(context, text, centers[index], requests[index], color);
  });
}

/** Draws `message` near `anchor`, clear of the finger that is on it. */
export function paintTooltip(
  context: AnnotationContext,
  message: string,
  anchor: Point,
): void {
  const { palette, textShaper, freeArea } = context;
  const text = textShaper.shapeText(message, 14, palette.background);
  const size = { width: text.width + 20, height: text.height + 8 };
  const area = expandBounds(freeArea, -size.width / 2 - 8, -size.height / 2);
  const fitsAbove = anchor.y - TOOLTIP_DISTANCE >= area.minY;
  const y = anchor.y + (fitsAbove ? -TOOLTIP_DISTANCE : TOOLTIP_DISTANCE);
  const center = clampPoint({ x: anchor.x, y }, area);
  paintTextBox(context, text, center, size, palette.text);
}
