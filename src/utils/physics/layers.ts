import type { FieldLaw, PointCharge } from './field';
import type { Bounds, Point } from './geometry';

export type LineDensity = 'low' | 'medium' | 'high';
export type HeatScale = 'linear' | 'log';

export interface LayerSettings {
  showFieldLines: boolean;
  showEquipotentials: boolean;
  showHeatmap: boolean;
  lineDensity: LineDensity;
  equipotentialLevels: number;
  heatScale: HeatScale;
}

/** The solver's input. All coordinates are in world units. */
export interface LayerRequest {
  charges: readonly PointCharge[];
  law: FieldLaw;
  /** The region that the canvas shows. */
  bounds: Bounds;
  settings: LayerSettings;
  /** Index in `charges` of the charge that a gesture is changing, or null. */
  activeChargeIndex: number | null;
}

/** A position on a field line and the unit vector along E there. */
export interface Arrowhead extends Point {
  directionX: number;
  directionY: number;
}

/** The field lines traced in one frame. Each polyline runs along E. */
export interface LineBatch {
  lines: Point[][];
  arrowheads: Arrowhead[];
}

export interface Contour {
  level: number;
  /** A closed polyline repeats its first point. */
  polylines: Point[][];
}

/** Row-major values from 0 to 1, on nodes that span `bounds`. */
export interface HeatGrid {
  columnCount: number;
  rowCount: number;
  bounds: Bounds;
  values: ArrayLike<number>;
}

/**
 * The solver's output. A batch, the contour list and the heat grid keep their
 * identity until their content changes, so painters cache by reference.
 */
export interface FieldLayers {
  lineBatches: readonly LineBatch[];
  contours: readonly Contour[];
  heat: HeatGrid | null;
}

export function countLines({ lineBatches }: FieldLayers): number {
  return lineBatches.reduce((count, batch) => count + batch.lines.length, 0);
}
