import sharp from 'sharp';
import type { AppDriver } from '../../../dev/driver/appDriver';
import { waitUntilIdle } from '../../../dev/driver/counters';
import {
  getPolarPoint,
  type Bounds,
  type Point,
} from '../../../src/utils/physics/geometry';

type Color = [red: number, green: number, blue: number];
export type ColorPredicate = (color: Color) => boolean;

// Classifiers for the dark theme.
export const isFieldLine: ColorPredicate = ([red, green, blue]) =>
  red > 105 && green >= red && blue >= green && blue - red < 45;
export const isPositiveContour: ColorPredicate = ([red, green]) =>
  red > 60 && red > green + 15;
export const isPositiveCharge: ColorPredicate = ([red, green, blue]) =>
  red > 220 && green < 100 && blue < 90;
export const isAmber: ColorPredicate = ([red, green, blue]) =>
  red > 190 && green > 140 && blue < 100;
export const isText: ColorPredicate = color => Math.min(...color) > 150;
export const isInk: ColorPredicate = color => Math.max(...color) > 70;

export class Bitmap {
  constructor(
    readonly bytes: Buffer,
    readonly width: number,
    readonly height: number,
  ) {}

  static async decodePng(png: Buffer) {
    const { data, info } = await sharp(png)
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return new Bitmap(data, info.width, info.height);
  }

  getColor({ x, y }: Point): Color {
    const offset = 3 * (Math.floor(y) * this.width + Math.floor(x));
    return [this.bytes[offset], this.bytes[offset + 1], this.bytes[offset + 2]];
  }

  findPixels(
    matches: ColorPredicate,
    region: Bounds = { minX: 0, maxX: this.width, minY: 0, maxY: this.height },
  ) {
    const points: Point[] = [];
    for (let y = Math.ceil(region.minY); y < region.maxY; y++) {
      for (let x = Math.ceil(region.minX); x < region.maxX; x++) {
        if (matches(this.getColor({ x, y }))) {
          points.push({ x: x + 0.5, y: y + 0.5 });
        }
      }
    }
    return points;
  }

  /** Returns the points of `path` at which a run of matching pixels starts. */
  findCrossings(path: Point[], matches: ColorPredicate) {
    return path.filter(
      (point, index) =>
        index > 0 &&
        matches(this.getColor(point)) &&
        !matches(this.getColor(path[index - 1])),
    );
  }

  countLinesAround(center: Point, radius: number) {
    const sampleCount = Math.round(20 * radius);
    const circle = Array.from({ length: sampleCount + 1 }, (_, index) =>
      getPolarPoint(center, (2 * Math.PI * index) / sampleCount, radius),
    );
    return this.findCrossings(circle, isFieldLine).length;
  }
}

export function getCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

export function getRegionAround({ x, y }: Point, halfSize: number): Bounds {
  return {
    minX: x - halfSize,
    maxX: x + halfSize,
    minY: y - halfSize,
    maxY: y + halfSize,
  };
}

/** Waits until the canvas is still, then takes a screenshot. */
export async function captureScreen({ page }: AppDriver) {
  await waitUntilIdle(page);
  return Bitmap.decodePng(await page.screenshot());
}

export async function findCanvasPixels(
  app: AppDriver,
  matches: ColorPredicate,
) {
  return (await captureScreen(app)).findPixels(
    matches,
    app.getLayout().freeArea,
  );
}
