import type { SkRect } from '@shopify/react-native-skia';
import { convertToScreen } from '../interaction/viewport';
import { clamp, getPolarPoint, type Point } from '../physics/geometry';
import type { Readout } from '../physics/particles/readout';
import { paintCard } from './legends';
import type { AnnotationContext } from './paintContext';
import { getParticleRadius } from './particles';
import {
  addAlpha,
  drawArrow,
  drawSegments,
  getFillPaint,
  getStrokePaint,
} from './primitives';
import { drawCenteredText } from './text';

const CARD_PADDING = 10;
const ROW_HEIGHT = 17;
const NAME_COLUMN_WIDTH = 56;
const BAR_THICKNESS = 9;
export const ENERGY_CARD_HEIGHT = 4 * ROW_HEIGHT + 12;

function paintVector(
  { canvas, viewport, palette, textShaper }: AnnotationContext,
  center: Point,
  vector: Point,
  symbol: string,
  color: string,
): void {
  const radius = getParticleRadius(viewport);
  // Proportional for small magnitudes and bounded for large ones.
  const length = 18 * radius * Math.tanh(Math.hypot(vector.x, vector.y));
  if (length < 1) {
    return;
  }
  const angle = Math.atan2(vector.y, vector.x);
  const start = getPolarPoint(center, angle, radius + 3);
  const tip = getPolarPoint(start, angle, length);
  const label = getPolarPoint(tip, angle, 10);
  const halo = getFillPaint(addAlpha(palette.background, 0.8));
  canvas.drawCircle(label.x, label.y, 8, halo);
  drawArrow(canvas, start, tip, { color, width: 2.5 });
  drawCenteredText(canvas, textShaper.shapeText(symbol, 15, color), label);
}

/** Rings the tracked particle and draws its force and velocity. */
export function paintVectors(
  context: AnnotationContext,
  readout: Readout,
): void {
  const { canvas, viewport, palette } = context;
  const center = convertToScreen(viewport, readout.position);
  const ring = getStrokePaint({ color: palette.text, width: 1.5 });
  canvas.drawCircle(center.x, center.y, getParticleRadius(viewport) + 3, ring);
  paintVector(context, center, readout.velocity, 'v', palette.velocity);
  paintVector(context, center, readout.force, 'F', palette.force);
}

/** Draws signed energy bars about a zero line. */
export function paintEnergyBars(
  context: AnnotationContext,
  { kinetic, potential, isOriginShifted, hasNegativeEnergy }: Readout,
  rect: SkRect,
): void {
  const { canvas, palette, textShaper } = context;
  const left = rect.x + CARD_PADDING;
  const top = rect.y + 5;
  const axisLength = rect.width - 2 * CARD_PADDING - NAME_COLUMN_WIDTH;
  const negativeLength = axisLength * (hasNegativeEnergy ? 0.5 : 0.1);
  const positiveLength = axisLength - negativeLength;
  const zeroX = left + NAME_COLUMN_WIDTH + negativeLength;
  const title = isOriginShifted ? 'Energy above lowest point' : 'Energy';
  const rows = [
    { name: 'Kinetic', value: kinetic, color: palette.velocity },
    { name: 'Potential', value: potential, color: palette.force },
    { name: 'Total', value: kinetic + potential, color: palette.text },
  ];

  paintCard(context, rect);
  textShaper
    .shapeText(title, 12, palette.text)
    .paragraph.paint(canvas, left, top);
  rows.forEach(({ name, value, color }, index) => {
    const rowTop = top + (index + 1) * ROW_HEIGHT;
    const y = rowTop + ROW_HEIGHT / 2;
    const text = textShaper.shapeText(name, 12, palette.secondaryText);
    text.paragraph.paint(canvas, left, rowTop);
    const bar = [
      { x: zeroX, y },
      {
        x:
          zeroX +
          clamp(value * positiveLength, -negativeLength, positiveLength),
        y,
      },
    ];
    drawSegments(canvas, bar, { color, width: BAR_THICKNESS });
  });
  const axis = [
    { x: zeroX, y: top + ROW_HEIGHT },
    { x: zeroX, y: top + 4 * ROW_HEIGHT },
  ];
  drawSegments(canvas, axis, { color: palette.secondaryText, width: 1 });
}
