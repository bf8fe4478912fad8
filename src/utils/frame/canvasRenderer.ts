import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { paintCharges } from '../drawing/charges';
import { paintContours, paintFieldLines } from '../drawing/curves';
import { paintHeatmap } from '../drawing/heatmap';
import { paintLabels } from '../drawing/labels';
import { paintOverlay, type OverlayContent } from '../drawing/overlay';
import type { AnnotationContext } from '../drawing/paintContext';
import { paintPaths } from '../drawing/particles';
import { recordPicture } from '../drawing/primitives';
import type { Point } from '../physics/geometry';
import { countLines, type FieldLayers } from '../physics/layers';
import type { Charge } from '../scene/types';
import { PictureCache } from './pictureCache';

/** The two stacked canvases. Each takes ownership of the pictures it gets. */
export interface CanvasOutput {
  showField: (picture: SkPicture) => void;
  showOverlay: (picture: SkPicture) => void;
}

export interface FrameContent {
  style: Omit<AnnotationContext, 'canvas'>;
  layers: FieldLayers;
  areLayersComplete: boolean;
  /** What the field canvas shows above the layers. */
  objects: {
    charges: readonly Charge[];
    showLabels: boolean;
    paths: readonly Point[][] | null;
  };
  overlay: OverlayContent;
}

function hasChanged<Value extends object>(
  previous: Value | undefined,
  next: Value,
): boolean {
  const keys = Object.keys(next) as (keyof Value)[];
  return !previous || keys.some(key => previous[key] !== next[key]);
}

/**
 * Each update rasterises every line again. While lines are being added, only
 * a doubling is shown, which bounds the total work to twice the final frame.
 */
function shouldShowLayers(
  shown: FieldLayers,
  { layers, areLayersComplete }: FrameContent,
): boolean {
  const hasOnlyGainedLines =
    layers.heat === shown.heat &&
    layers.contours === shown.contours &&
    layers.lineBatches[0] === shown.lineBatches[0];
  if (hasOnlyGainedLines && !areLayersComplete) {
    return countLines(layers) > 2 * countLines(shown);
  }
  return layers !== shown;
}

/** Records frames. A drag updates only the field, and particles only the overlay. */
export class CanvasRenderer {
  private readonly cache = new PictureCache();
  private previousFrame: FrameContent | undefined;
  private shownLayers: FieldLayers = {
    lineBatches: [],
    contours: [],
    heat: null,
  };

  constructor(private readonly output: CanvasOutput) {}

  renderFrame(frame: FrameContent): void {
    const previous = this.previousFrame;
    this.previousFrame = frame;
    const hasStyleChanged = hasChanged(previous?.style, frame.style);
    if (hasStyleChanged) {
      this.releasePictures();
    }
    // Recording happens every frame, so that its cost is spread like the solver's.
    const layerPictures = this.recordLayers(frame);
    if (
      hasStyleChanged ||
      hasChanged(previous?.objects, frame.objects) ||
      shouldShowLayers(this.shownLayers, frame)
    ) {
      this.shownLayers = frame.layers;
      this.output.showField(this.recordField(frame, layerPictures));
    }
    const { style, overlay } = frame;
    if (
      hasStyleChanged ||
      overlay.particleSystem ||
      hasChanged(previous?.overlay, overlay)
    ) {
      this.output.showOverlay(
        recordPicture(canvas => paintOverlay({ ...style, canvas }, overlay)),
      );
    }
  }

  releasePictures(): void {
    this.cache.evictAll();
  }

  /** Returns the pictures beneath the charges, back to front. */
  private recordLayers({
    style,
    layers,
    objects: { paths },
  }: FrameContent): SkPicture[] {
    const { heat, contours, lineBatches } = layers;
    const pictures: SkPicture[] = [];
    const addPicture = <Source extends object>(
      source: Source | null,
      paint: (context: AnnotationContext, source: Source) => void,
    ): void => {
      if (source) {
        pictures.push(
          this.cache.getPicture(source, canvas =>
            paint({ ...style, canvas }, source),
          ),
        );
      }
    };
    addPicture(heat, paintHeatmap);
    addPicture(contours, paintContours);
    lineBatches.forEach(batch => addPicture(batch, paintFieldLines));
    addPicture(paths, paintPaths);
    this.cache.evictUnused();
    return pictures;
  }

  private recordField(
    { style, objects }: FrameContent,
    layerPictures: SkPicture[],
  ): SkPicture {
    return recordPicture(canvas => {
      const context = { ...style, canvas };
      canvas.clear(Skia.Color(style.palette.background));
      layerPictures.forEach(picture => canvas.drawPicture(picture));
      paintCharges(context, objects.charges);
      if (objects.showLabels) {
        paintLabels(context, objects.charges);
      }
    });
  }
}
