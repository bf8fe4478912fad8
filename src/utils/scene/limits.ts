import type { Bounds, Point } from '../physics/geometry';

export interface Range {
  min: number;
  max: number;
}

export const MAX_CHARGE_COUNT = 30;
export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 12;
export const MAX_FILE_BYTE_COUNT = 1024 * 1024;

export const WORLD_CENTER: Point = { x: 0.5, y: 0.5 };
export const POSITION_RANGE: Range = { min: -9.5, max: 10.5 };
export const WORLD_BOUNDS: Bounds = {
  minX: POSITION_RANGE.min,
  maxX: POSITION_RANGE.max,
  minY: POSITION_RANGE.min,
  maxY: POSITION_RANGE.max,
};

export const STRENGTH_STEP = 0.5;
export const STRENGTH_RANGE: Range = { min: -10, max: 10 };
export const LEVEL_COUNT_RANGE: Range = { min: 4, max: 24 };
export const RATE_RANGE: Range = { min: 1, max: 20 };
export const DAMPING_RANGE: Range = { min: 0.1, max: 5 };
export const SPEED_RANGE: Range = { min: 0, max: 40 };
export const SPREAD_RANGE: Range = { min: 0, max: 0.4 };
export const TIME_SCALES: readonly number[] = [1, 1 / 4, 1 / 16, 1 / 64];
