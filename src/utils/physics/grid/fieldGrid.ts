import {
  createField,
  type Field,
  negateField,
  SOFTENING_SQUARED,
} from '../field';
import { isSameBounds } from '../geometry';
import type { Task } from '../task';
import type { GridLayout } from './gridLayout';

/** Where a field is sampled, and which quantities the visible layers need. */
export interface GridOptions {
  layout: GridLayout;
  hasPotential: boolean;
  hasVectors: boolean;
}

/** V and E at each node. The arrays of a quantity that is not needed are empty. */
export interface FieldGrid extends GridOptions {
  field: Field;
  potential: Float64Array;
  fieldX: Float64Array;
  fieldY: Float64Array;
}

/**
 * Samples `field`. Fields superpose, so where `base` (a grid of the same
 * resolution) differs by few charges, only that difference is summed.
 */
export function* computeFieldGrid(
  field: Field,
  options: GridOptions,
  base: FieldGrid | null,
): Task<FieldGrid> {
  if (base && isCompatible(base, field, options)) {
    const difference = createField(
      [...field.charges, ...negateField(base.field).charges],
      field.law,
    );
    if (difference.charges.length === 0) {
      return base;
    }
    if (difference.charges.length < field.charges.length) {
      return yield* addField(difference, {
        ...options,
        field,
        potential: base.potential.slice(),
        fieldX: base.fieldX.slice(),
        fieldY: base.fieldY.slice(),
      });
    }
  }
  const { layout, hasPotential, hasVectors } = options;
  const nodeCount = layout.columnCount * layout.rowCount;
  return yield* addField(field, {
    ...options,
    field,
    potential: new Float64Array(hasPotential ? nodeCount : 0),
    fieldX: new Float64Array(hasVectors ? nodeCount : 0),
    fieldY: new Float64Array(hasVectors ? nodeCount : 0),
  });
}

function isCompatible(
  base: FieldGrid,
  field: Field,
  options: GridOptions,
): boolean {
  return (
    base.field.law === field.law &&
    base.hasPotential === options.hasPotential &&
    base.hasVectors === options.hasVectors &&
    isSameBounds(base.layout.bounds, options.layout.bounds)
  );
}

function* addField(field: Field, grid: FieldGrid): Task<FieldGrid> {
  for (let row = 0; row < grid.layout.rowCount; row++) {
    addFieldToRow(field, grid, row);
    yield;
  }
  return grid;
}

/** The field law is inlined, since on Hermes a call costs more than a charge. */
function addFieldToRow(
  { charges, law }: Field,
  grid: FieldGrid,
  row: number,
): void {
  const { log, sqrt } = Math;
  const { potential, fieldX, fieldY, hasPotential, hasVectors } = grid;
  const { bounds, columnCount, cellWidth, cellHeight } = grid.layout;
  const softening = SOFTENING_SQUARED;
  const isRod = law === 'rod';
  const chargeCount = charges.length;
  const minX = bounds.minX;
  const y = bounds.minY + row * cellHeight;
  for (let column = 0; column < columnCount; column++) {
    const x = minX + column * cellWidth;
    let sum = 0;
    let sumX = 0;
    let sumY = 0;
    for (let index = 0; index < chargeCount; index++) {
      const charge = charges[index];
      const dx = x - charge.x;
      const dy = y - charge.y;
      const softened = dx * dx + dy * dy + softening;
      let strength = charge.q;
      if (!isRod) {
        strength /= sqrt(softened);
        sum += strength;
      } else if (hasPotential) {
        sum += 0.5 * strength * log(4 / softened);
      }
      if (hasVectors) {
        const weight = strength / softened;
        sumX += weight * dx;
        sumY += weight * dy;
      }
    }
    const node = row * columnCount + column;
    if (hasPotential) {
      potential[node] += sum;
    }
    if (hasVectors) {
      fieldX[node] += sumX;
      fieldY[node] += sumY;
    }
  }
}
