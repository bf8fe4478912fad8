import { clamp, expandBounds, type Bounds } from '../physics/geometry';
import type { Size } from './viewport';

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
const MIN_TOOLBAR_LENGTH = 316;
const MAX_TOOLBAR_LENGTH = 460;
const RAIL_WIDTH = 72;
const MAX_RAIL_LENGTH = 720;
const EMITTER_BAR_WIDTH = 330;
const MIN_TITLE_STRIP_WIDTH = 170;
const MAX_TITLE_STRIP_WIDTH = 430;

function centerSpan(
  min: number,
  max: number,
  length: number,
): [number, number] {
  const margin = (max - min - length) / 2;
  return [min + margin, max - margin];
}

function getTitleStrip(area: Bounds): Bounds {
  const maxX = Math.min(area.maxX, area.minX + MAX_TITLE_STRIP_WIDTH);
  return { ...area, maxX, maxY: area.minY + BAR_HEIGHT };
}

/** Puts the title strip at the top of `area` and the emitter bar below. */
function stackBars(area: Bounds, toolbar: Bounds): ControlRegions {
  const titleStrip = getTitleStrip(area);
  const emitterBar = {
    ...area,
    minX: Math.max(area.minX, area.maxX - EMITTER_BAR_WIDTH),
    minY: area.maxY - BAR_HEIGHT,
  };
  const freeArea = expandBounds(area, GAP, -BAR_HEIGHT);
  return { titleStrip, toolbar, emitterBar, freeArea };
}

/** On the smallest phones the toolbar overhangs the margins to fit its buttons. */
function getPhoneToolbarSpan(min: number, max: number): [number, number] {
  return centerSpan(
    min,
    max,
    clamp(max - min, MIN_TOOLBAR_LENGTH, MAX_TOOLBAR_LENGTH),
  );
}

function arrangePhonePortrait(area: Bounds): ControlRegions {
  const [minX, maxX] = getPhoneToolbarSpan(area.minX, area.maxX);
  const toolbar = { ...area, minX, maxX, minY: area.maxY - TOOLBAR_THICKNESS };
  return stackBars({ ...area, maxY: toolbar.minY - GAP }, toolbar);
}

function arrangeTablet(area: Bounds): ControlRegions {
  const [minY, maxY] = centerSpan(
    area.minY,
    area.maxY,
    Math.min(area.maxY - area.minY, MAX_RAIL_LENGTH),
  );
  const toolbar = { minX: area.minX, maxX: area.minX + RAIL_WIDTH, minY, maxY };
  return stackBars({ ...area, minX: toolbar.maxX + GAP }, toolbar);
}

/** Height is scarce, so the emitter bar shares a row with the title strip. */
function arrangePhoneLandscape(area: Bounds): ControlRegions {
  const [minY, maxY] = getPhoneToolbarSpan(area.minY, area.maxY);
  const toolbar = { ...area, minX: area.maxX - TOOLBAR_THICKNESS, minY, maxY };
  const row = {
    ...area,
    maxX: toolbar.minX - GAP,
    maxY: area.minY + BAR_HEIGHT,
  };
  const barMinX = Math.max(
    row.maxX - EMITTER_BAR_WIDTH,
    row.minX + MIN_TITLE_STRIP_WIDTH + GAP,
  );
  return {
    toolbar,
    titleStrip: getTitleStrip({ ...row, maxX: barMinX - GAP }),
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
