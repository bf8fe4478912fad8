import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { recordPicture } from '../drawing/primitives';

/** Keeps one recorded picture per source object for as long as it is drawn. */
export class PictureCache {
  private previousPictures = new Map<object, SkPicture>();
  private pictures = new Map<object, SkPicture>();

  /** Draws the picture of `source`. Calls `paint` only if there is none. */
  drawPicture(
    canvas: SkCanvas,
    source: object,
    paint: (recordingCanvas: SkCanvas) => void,
  ): void {
    const picture = this.previousPictures.get(source) ?? recordPicture(paint);
    this.previousPictures.delete(source);
    this.pictures.set(source, picture);
    canvas.drawPicture(picture);
  }

  /** Disposes the pictures that were not drawn since the previous call. */
  evictUnused(): void {
    this.previousPictures.forEach(picture => picture.dispose());
    this.previousPictures = this.pictures;
    this.pictures = new Map();
  }

  evictAll(): void {
    this.pictures.forEach(picture => picture.dispose());
    this.pictures.clear();
    this.evictUnused();
  }
}
