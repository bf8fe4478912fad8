import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { recordPicture } from '../drawing/primitives';

/** Keeps one recorded picture per source object for as long as it is used. */
export class PictureCache {
  private previousPictures = new Map<object, SkPicture>();
  private pictures = new Map<object, SkPicture>();

  /** Returns the picture of `source`. Calls `paint` only if there is none. */
  getPicture(source: object, paint: (canvas: SkCanvas) => void): SkPicture {
    const picture = this.previousPictures.get(source) ?? recordPicture(paint);
    this.previousPictures.delete(source);
    this.pictures.set(source, picture);
    return picture;
  }

  /** Disposes the pictures that were not requested since the previous call. */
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
