import {
  PaintStyle,
  PointMode,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';
import type { Viewport } from '../interaction/viewport';
import { getDistance, getPolarPoint, type Point } from '../physics/geometry';

export interface Stroke {
  color: string;
  width: number;
  cap?: StrokeCap;
}

// One paint per palette colour and alpha, kept for the life of the app.
const fillPaints = new Map<string, SkPaint>();
const strokePaints = new Map<string, SkPaint>();

function getPaint(color: string, style: PaintStyle): SkPaint {
  const paints = style === PaintStyle.Fill ? fillPaints : strokePaints;
  let paint = paints.get(color);
  if (!paint) {
    paint = Skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(color));
    paint.setStyle(style);
    paints.set(color, paint);
  }
  return paint;
}

export function getFillPaint(color: string): SkPaint {
  return getPaint(color, PaintStyle.Fill);
}

/** The paint is shared. It is valid until the next call with this colour. */
export function getStrokePaint({ color, width, cap }: Stroke): SkPaint {
  const paint = getPaint(color, PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(cap ?? StrokeCap.Butt);
  return paint;
}

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function addAlpha(color: string, alpha: number): string {
  return (
    color +
    Math.round(255 * alpha)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The caller disposes the picture. */
export function recordPicture(paint: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  paint(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Calls `paint` with the canvas transformed to world units. */
export function paintInWorld(
  canvas: SkCanvas,
  { origin, scale }: Viewport,
  paint: () => void,
): void {
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.scale(scale, scale);
  paint();
  canvas.restore();
}

/** Strokes each consecutive pair of `points`, in one Skia call. */
export function drawSegments(
  canvas: SkCanvas,
  points: Point[],
  stroke: Stroke,
): void {
  if (points.length > 0) {
    canvas.drawPoints(PointMode.Lines, points, getStrokePaint(stroke));
  }
}

/** Fills a disc at each of `centers`, in one Skia call. */
export function drawDiscs(
  canvas: SkCanvas,
  centers: Point[],
  radius: number,
  color: string,
): void {
  if (centers.length > 0) {
    const stroke = { color, width: 2 * radius, cap: StrokeCap.Round };
    canvas.drawPoints(PointMode.Points, centers, getStrokePaint(stroke));
  }
}

/** Returns the segments of a + or − glyph. */
export function createSignGlyph(
  { x, y }: Point,
  sign: number,
  armLength: number,
): Point[] {
  const points = [
    { x: x - armLength, y },
    { x: x + armLength, y },
  ];
  if (sign > 0) {
    points.push({ x, y: y - armLength }, { x, y: y + armLength });
  }
  return points;
}

export function drawPolygon(
  canvas: SkCanvas,
  corners: Point[],
  color: string,
): void {
  const builder = Skia.PathBuilder.Make();
  const path = builder.addPoly(corners, true).build();
  canvas.drawPath(path, getFillPaint(color));
  path.dispose();
  builder.dispose();
}

export function drawArrow(
  canvas: SkCanvas,
  start: Point,
  tip: Point,
  stroke: Stroke,
): void {
  const angle = Math.atan2(start.y - tip.y, start.x - tip.x);
  const headLength = Math.min(4 * stroke.width, getDistance(start, tip));
  const base = getPolarPoint(tip, angle, headLength);
  const corners = [
    tip,
    getPolarPoint(base, angle + Math.PI / 2, headLength / 2),
    getPolarPoint(base, angle - Math.PI / 2, headLength / 2),
  ];
  drawSegments(canvas, [start, base], stroke);
  drawPolygon(canvas, corners, stroke.color);
}

export function drawRoundedRect(
  canvas: SkCanvas,
  rect: SkRect,
  radius: number,
  paint: SkPaint,
): void {
  canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
}
