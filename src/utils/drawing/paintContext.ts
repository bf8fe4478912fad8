import type { SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '../interaction/viewport';
import type { Bounds } from '../physics/geometry';
import type { Palette } from './palette';
import type { TextShaper } from './text';

/** A canvas in screen points, on the screen or for a thumbnail. */
export interface PaintContext {
  canvas: SkCanvas;
  viewport: Viewport;
  palette: Palette;
  /** Device pixels per point. */
  pixelRatio: number;
}

/** Adds what painters of text and handles need. */
export interface AnnotationContext extends PaintContext {
  textShaper: TextShaper;
  freeArea: Bounds;
}
