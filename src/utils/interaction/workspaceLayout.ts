import {
  clampPoint,
  containsPoint,
  expandBounds,
  type Bounds,
  type Point,
} from '../physics/geometry';
import { getScreenBounds, type Size } from './viewport';

export type FormFactor = 'phonePortrait' | 'phoneLandscape' | 'tablet';

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The screen regions of the workspace, in points. */
export interface WorkspaceLayout extends Size {
  formFactor: FormFactor;
  titleStrip: Bounds;
  toolbar: Bounds;
  emitterBar: Bounds;
  /** The region that no control covers. */
  freeArea: Bounds;
}

type ControlRegions = Pick<
  WorkspaceLayout,
  'titleStrip' | 'toolbar' | 'emitterBar' | 'freeArea'
>;

const MIN_TABLET_SIDE = 600;
const GAP = 8;
const BAR_HEIGHT = 48;
const TOOLBAR_THICKNESS = 62;
const MAX_TOOLBAR_LENGTH = 460;
const RAIL_WIDTH = 72;
const MAX_RAIL_LENGTH = 720;
const EMITTER_BAR_WIDTH = 340;
const HISTORY_BUTTONS_WIDTH = 92;
const EDGE_BAND_WIDTH = 16;

function centerSpan(
  min: number,
  max: number,
  maxLength: number,
): [number, number] {
  const margin = Math.max(0, (max - min - maxLength) / 2);
  return [min + margin, max - margin];
}

/** Puts the title strip at the top of `area` and the emitter bar below. */
function stackBars(area: Bounds, toolbar: Bounds): ControlRegions {
  const titleStrip = { ...area, maxY: area.minY + BAR_HEIGHT };
  const emitterBar = {
    ...area,
    minX: Math.max(area.minX, area.maxX - EMITTER_BAR_WIDTH),
    minY: area.maxY - BAR_HEIGHT,
  };
  const freeArea = expandBounds(area, GAP, -BAR_HEIGHT);
  return { titleStrip, toolbar, emitterBar, freeArea };
}

function arrangePhonePortrait(area: Bounds): ControlRegions {
  const [minX, maxX] = centerSpan(area.minX, area.maxX, MAX_TOOLBAR_LENGTH);
  // On the narrowest phones the toolbar needs the margins for 44 pt buttons.
  const overhang = maxX - minX < 320 ? GAP - 2 : 0;
  const toolbar = {
    minX: minX - overhang,
    maxX: maxX + overhang,
    minY: area.maxY - TOOLBAR_THICKNESS,
    maxY: area.maxY,
  };
  return stackBars({ ...area, maxY: toolbar.minY - GAP }, toolbar);
}

function arrangeTablet(area: Bounds): ControlRegions {
  const [minY, maxY] = centerSpan(area.minY, area.maxY, MAX_RAIL_LENGTH);
  const toolbar = { minX: area.minX, maxX: area.minX + RAIL_WIDTH, minY, maxY };
  return stackBars({ ...area, minX: toolbar.maxX + GAP }, toolbar);
}

/** Height is scarce, so the emitter bar shares a row with the title strip. */
function arrangePhoneLandscape(area: Bounds): ControlRegions {
  const [minY, maxY] = centerSpan(area.minY, area.maxY, MAX_TOOLBAR_LENGTH);
  const toolbar = { ...area, minX: area.maxX - TOOLBAR_THICKNESS, minY, maxY };
  const row = {
    ...area,
    maxX: toolbar.minX - GAP,
    maxY: area.minY + BAR_HEIGHT,
  };
  const barMinX = Math.max(
    row.maxX - EMITTER_BAR_WIDTH,
    row.minX + HISTORY_BUTTONS_WIDTH + GAP,
  );
  return {
    toolbar,
    titleStrip: { ...row, maxX: barMinX - GAP },
    emitterBar: { ...row, minX: barMinX },
    freeArea: { ...area, maxX: toolbar.minX, minY: row.maxY },
  };
}

const ARRANGEMENTS: Record<FormFactor, (area: Bounds) => ControlRegions> = {
  phonePortrait: arrangePhonePortrait,
  phoneLandscape: arrangePhoneLandscape,
  tablet: arrangeTablet,
};

function getFormFactor({ width, height }: Size): FormFactor {
  if (Math.min(width, height) >= MIN_TABLET_SIDE) {
    return 'tablet';
  }
  // A nearly square split-screen window is too narrow for the shared row.
  return width > height && width >= 540 ? 'phoneLandscape' : 'phonePortrait';
}

export function computeWorkspaceLayout(
  { width, height }: Size,
  insets: Insets,
): WorkspaceLayout {
  const formFactor = getFormFactor({ width, height });
  const area = {
    minX: insets.left + GAP,
    maxX: width - insets.right - GAP,
    minY: insets.top + GAP,
    maxY: height - Math.max(insets.bottom, GAP),
  };
  return { width, height, formFactor, ...ARRANGEMENTS[formFactor](area) };
}

/** True where a dragged charge counts as having left the canvas. */
export function isInRemovalZone(
  layout: WorkspaceLayout,
  point: Point,
): boolean {
  const interior = expandBounds(getScreenBounds(layout), -EDGE_BAND_WIDTH);
  return (
    !containsPoint(interior, point) || containsPoint(layout.toolbar, point)
  );
}

/** Returns `point`, moved if necessary to where a finger can grab it. */
export function getReachablePoint(
  layout: WorkspaceLayout,
  point: Point,
): Point {
  const interior = expandBounds(getScreenBounds(layout), -EDGE_BAND_WIDTH);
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
