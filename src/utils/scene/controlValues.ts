import {
  DAMPING_RANGE,
  LEVEL_COUNT_RANGE,
  RATE_RANGE,
  SPEED_RANGE,
  SPREAD_RANGE,
  STRENGTH_RANGE,
  STRENGTH_STEP,
  type Range,
} from './limits';

function listValues({ min, max }: Range, step: number): number[] {
  const valueCount = Math.round((max - min) / step) + 1;
  return Array.from({ length: valueCount }, (_, index) =>
    Number((min + index * step).toFixed(2)),
  );
}

// The values that sliders, steppers and the emitter handle select, ascending.
export const STRENGTH_VALUES = listValues(STRENGTH_RANGE, STRENGTH_STEP).filter(
  strength => strength !== 0,
);
export const LEVEL_COUNT_VALUES = listValues(LEVEL_COUNT_RANGE, 1);
export const RATE_VALUES = listValues(RATE_RANGE, 1);
export const DAMPING_VALUES = listValues(DAMPING_RANGE, 0.1);
export const SPREAD_VALUES = listValues(SPREAD_RANGE, 0.02);
export const DEGREE_VALUES = listValues({ min: -180, max: 180 }, 5);
export const SPEED_VALUES = [
  ...listValues({ min: SPEED_RANGE.min, max: 3 }, 0.1),
  ...listValues({ min: 3.5, max: 10 }, 0.5),
  ...listValues({ min: 11, max: SPEED_RANGE.max }, 1),
];

export function findNearestIndex(
  values: readonly number[],
  target: number,
): number {
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}
