import {
  clamp,
  clampPoint,
  containsPoint,
  expandBounds,
  type Bounds,
  type Point,
} from '../physics/geometry';
import { getScreenBounds, OBJECT_MARGIN } from './viewport';
import type { FormFactor, WorkspaceLayout } from './workspaceLayout';

const EDGE_BAND_WIDTH = 16;
const SUBJECT_CLEARANCE = 48;

/** Extends the toolbar to its edge of the screen, for a drag that overshoots. */
const TOOLBAR_EXTENSIONS: Record<FormFactor, Partial<Bounds>> = {
  phonePortrait: { maxY: Infinity },
  phoneLandscape: { maxX: Infinity },
  tablet: { minX: -Infinity },
};

function getInterior(layout: WorkspaceLayout): Bounds {
  return expandBounds(getScreenBounds(layout), -EDGE_BAND_WIDTH);
}

/** True where a dragged charge counts as having left the canvas. */
export function isInRemovalZone(
  layout: WorkspaceLayout,
  point: Point,
): boolean {
  const interior = getInterior(layout);
  const toolbar = {
    ...layout.toolbar,
    ...TOOLBAR_EXTENSIONS[layout.formFactor],
  };
  return !containsPoint(interior, point) || containsPoint(toolbar, point);
}

/** Returns `point`, moved if necessary to where a finger can grab it. */
export function getReachablePoint(
  layout: WorkspaceLayout,
  point: Point,
): Point {
  const interior = getInterior(layout);
  const onScreen = clampPoint(point, interior);
  const isCovered = [layout.titleStrip, layout.toolbar, layout.emitterBar].some(
    control => containsPoint(control, onScreen),
  );
  // System gestures own the regions beyond the controls and beside a notch.
  const isInSystemRegion =
    onScreen.y < layout.titleStrip.minY ||
    onScreen.x < layout.freeArea.minX ||
    onScreen.x > layout.freeArea.maxX;
  return isCovered || isInSystemRegion
    ? clampPoint(point, expandBounds(layout.freeArea, -EDGE_BAND_WIDTH))
    : onScreen;
}

/** The emitter's marker keeps a wider margin, which leaves room for its handle. */
export function getReachableMarkerPoint(
  { freeArea }: WorkspaceLayout,
  point: Point,
): Point {
  return clampPoint(point, expandBounds(freeArea, -OBJECT_MARGIN));
}

/**
 * Returns how far the view slides up while a sheet covers `coveredHeight`,
 * so that `subject` stays visible. `shouldCenter` also centres the field in
 * the remaining height, as far as that keeps `subject` below the title strip.
 */
export function getSlideOffset(
  { height, freeArea }: WorkspaceLayout,
  coveredHeight: number,
  subject: Point,
  shouldCenter: boolean,
): number {
  const sheetTop = height - coveredHeight;
  const requiredOffset =
    subject.y + Math.min(SUBJECT_CLEARANCE, sheetTop / 2) - sheetTop;
  const centeringOffset = Math.min(
    (freeArea.maxY - sheetTop) / 2,
    subject.y - SUBJECT_CLEARANCE - freeArea.minY,
  );
  return clamp(
    Math.max(requiredOffset, shouldCenter ? centeringOffset : 0),
    0,
    coveredHeight,
  );
}
