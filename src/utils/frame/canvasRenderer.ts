import type { SkPicture } from '@shopify/react-native-skia';
import { paintContours, paintFieldLines } from '../drawing/curves';
import { paintHeatmap } from '../drawing/heatmap';
import {
  paintParticleBodies,
  paintParticleTraces,
  paintSceneObjects,
  type SceneObjects,
} from '../drawing/overlay';
import type { AnnotationContext } from '../drawing/paintContext';
import { paintPaths } from '../drawing/particles';
import { getFillPaint, recordPicture } from '../drawing/primitives';
import type { Point } from '../physics/geometry';
import type { FieldLayers } from '../physics/layers';
import type { ParticleSystem } from '../physics/particles/particleSystem';
import type { Readout } from '../physics/particles/readout';
import { PictureCache } from './pictureCache';

/** The two stacked canvases. Each takes ownership of the pictures it gets. */
export interface CanvasOutput {
  showField: (picture: SkPicture) => void;
  showOverlay: (picture: SkPicture) => void;
}

export type CanvasStyle = Omit<AnnotationContext, 'canvas'>;

export interface FieldContent {
  layers: FieldLayers;
  paths: readonly Point[][] | null;
}

export interface FrameContent {
  style: CanvasStyle;
  field: FieldContent;
  objects: SceneObjects;
  particleSystem: ParticleSystem;
  readout: Readout | null;
}

/** Returns `previous` if it has the same members as `next`. */
function reuseIfEqual<Value extends object>(
  previous: Value | undefined,
  next: Value,
): Value {
  const keys = Object.keys(next) as (keyof Value)[];
  return previous && keys.every(key => previous[key] === next[key])
    ? previous
    : next;
}

/** Records frames, and repaints only the parts whose input changed. */
export class CanvasRenderer {
  private readonly fieldCache = new PictureCache();
  private readonly overlayCache = new PictureCache();
  private previousFrame: FrameContent | undefined;

  constructor(private readonly output: CanvasOutput) {}

  renderFrame(content: FrameContent): void {
    const previous = this.previousFrame;
    const frame = {
      ...content,
      style: reuseIfEqual(previous?.style, content.style),
      field: reuseIfEqual(previous?.field, content.field),
      objects: reuseIfEqual(previous?.objects, content.objects),
    };
    if (frame.style !== previous?.style) {
      this.releasePictures();
    }
    if (frame.style !== previous?.style || frame.field !== previous.field) {
      this.output.showField(this.recordField(frame));
    }
    this.output.showOverlay(this.recordOverlay(frame));
    this.previousFrame = frame;
  }

  releasePictures(): void {
    this.fieldCache.evictAll();
    this.overlayCache.evictAll();
  }

  private recordField({ style, field }: FrameContent): SkPicture {
    const { heat, contours, lineBatches } = field.layers;
    const { paths } = field;
    const cache = this.fieldCache;
    return recordPicture(target => {
      target.drawPaint(getFillPaint(style.palette.background));
      if (heat) {
        cache.drawPicture(target, heat, canvas =>
          paintHeatmap({ ...style, canvas }, heat),
        );
      }
      cache.drawPicture(target, contours, canvas =>
        paintContours({ ...style, canvas }, contours),
      );
      for (const batch of lineBatches) {
        cache.drawPicture(target, batch, canvas =>
          paintFieldLines({ ...style, canvas }, batch),
        );
      }
      if (paths) {
        cache.drawPicture(target, paths, canvas =>
          paintPaths({ ...style, canvas }, paths),
        );
      }
      cache.evictUnused();
    });
  }

  private recordOverlay(frame: FrameContent): SkPicture {
    const { style, objects, particleSystem, readout } = frame;
    return recordPicture(target => {
      const context = { ...style, canvas: target };
      paintParticleTraces(context, particleSystem, frame.field.paths !== null);
      this.overlayCache.drawPicture(target, objects, canvas =>
        paintSceneObjects({ ...style, canvas }, objects),
      );
      this.overlayCache.evictUnused();
      paintParticleBodies(context, particleSystem, readout, objects.scene);
    });
  }
}
