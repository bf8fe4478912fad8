import { StrokeCap } from '@shopify/react-native-skia';
import { getHandlePoint } from '../interaction/emitterHandle';
import { convertToScreen } from '../interaction/viewport';
import { getPolarPoint, type Point } from '../physics/geometry';
import type { EmitterSettings } from '../physics/particles/emitter';
import { convertAngleToDegrees } from '../scene/angles';
import { formatNumber } from '../scene/text';
import { paintTooltip } from './labels';
import type { AnnotationContext, PaintContext } from './paintContext';
import {
  addAlpha,
  createSignGlyph,
  drawArrow,
  drawPolygon,
  drawSegments,
  getFillPaint,
  getStrokePaint,
} from './primitives';

const MARKER_RADIUS = 13;
const HANDLE_RADIUS = 12;

function createDiamond(center: Point, radius: number): Point[] {
  return [0, 1, 2, 3].map(index =>
    getPolarPoint(center, (index * Math.PI) / 2, radius),
  );
}

/** Draws the diamond with the test charge's sign, and the beam's width. */
export function paintEmitterMarker(
  { canvas, viewport, palette }: PaintContext,
  emitter: EmitterSettings,
): void {
  const center = convertToScreen(viewport, emitter);
  if (emitter.spread > 0) {
    const halfWidth = (emitter.spread * viewport.scale) / 2;
    const ends = [-halfWidth, halfWidth].map(offset =>
      getPolarPoint(center, emitter.angle + Math.PI / 2, offset),
    );
    const color = palette.amberStroke;
    drawSegments(canvas, ends, { color, width: 3, cap: StrokeCap.Round });
  }
  drawPolygon(
    canvas,
    createDiamond(center, MARKER_RADIUS + 1.5),
    palette.onAmber,
  );
  drawPolygon(canvas, createDiamond(center, MARKER_RADIUS), palette.amber);
  drawSegments(canvas, createSignGlyph(center, emitter.testSign, 4.5), {
    color: palette.onAmber,
    width: 2,
  });
}

/** Draws the aiming arrow. It is dimmed while particles start from rest. */
export function paintEmitterHandle(
  context: AnnotationContext,
  emitter: EmitterSettings,
  isAiming: boolean,
): void {
  const { canvas, viewport, palette, freeArea } = context;
  const center = convertToScreen(viewport, emitter);
  const handle = getHandlePoint(center, emitter, freeArea);
  const color = addAlpha(palette.amberStroke, emitter.speed > 0 ? 1 : 0.55);
  const knobFill = getFillPaint(addAlpha(palette.background, 0.75));
  const knobOutline = getStrokePaint({ color, width: 1 });
  canvas.drawCircle(handle.x, handle.y, HANDLE_RADIUS, knobFill);
  canvas.drawCircle(handle.x, handle.y, HANDLE_RADIUS, knobOutline);
  const tip = getPolarPoint(handle, emitter.angle, 6.5);
  drawArrow(canvas, center, tip, { color, width: 2.5 });
  if (isAiming) {
    const degrees = formatNumber(convertAngleToDegrees(emitter.angle));
    const speed =
      emitter.speed > 0
        ? `speed ${formatNumber(emitter.speed)}`
        : 'pull out for speed';
    paintTooltip(context, `${degrees}° · ${speed}`, handle);
  }
}
