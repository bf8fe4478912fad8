import {
  createField,
  type Field,
  negateField,
  SOFTENING_SQUARED,
} from '../field';
import { isSameBounds } from '../geometry';
import { processRows, type Task } from '../task';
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

/** The number of node and charge pairs that one slice sums. */
const SLICE_PAIR_COUNT = 3000;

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
  const { columnCount, rowCount } = grid.layout;
  const rowPairCount = columnCount * field.charges.length;
  if (rowPairCount > 0) {
    const sliceRowCount = Math.ceil(SLICE_PAIR_COUNT / rowPairCount);
    yield* processRows(rowCount, sliceRowCount, row =>
      addFieldToRow(field, grid, row),
    );
  }
  return grid;
}

/**
 * On Hermes, calls and property loads cost more than arithmetic. So the field law
 * is inlined, and each load of a charge serves two neighbouring nodes.
 */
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
  for (let column = 0; column < columnCount; column += 2) {
    const x = minX + column * cellWidth;
    let leftPotential = 0;
    let leftFieldX = 0;
    let leftFieldY = 0;
    let rightPotential = 0;
    let rightFieldX = 0;
    let rightFieldY = 0;
    let index = 0;
    do {
      const { x: chargeX, y: chargeY, q } = charges[index];
      const dy = y - chargeY;
      const leftDx = x - chargeX;
      const rightDx = leftDx + cellWidth;
      const rowSoftened = dy * dy + softening;
      const leftSoftened = leftDx * leftDx + rowSoftened;
      const rightSoftened = rightDx * rightDx + rowSoftened;
      let leftWeight = q;
      let rightWeight = q;
      if (!isRod) {
        leftWeight /= sqrt(leftSoftened);
        rightWeight /= sqrt(rightSoftened);
        leftPotential += leftWeight;
        rightPotential += rightWeight;
      } else if (hasPotential) {
        leftPotential += 0.5 * q * log(4 / leftSoftened);
        rightPotential += 0.5 * q * log(4 / rightSoftened);
      }
      if (hasVectors) {
        leftWeight /= leftSoftened;
        rightWeight /= rightSoftened;
        leftFieldX += leftWeight * leftDx;
        leftFieldY += leftWeight * dy;
        rightFieldX += rightWeight * rightDx;
        rightFieldY += rightWeight * dy;
      }
    } while (++index < chargeCount);

    const left = row * columnCount + column;
    const right = left + 1;
    if (hasPotential) {
      potential[left] += leftPotential;
      potential[right] += rightPotential;
    }
    if (hasVectors) {
      fieldX[left] += leftFieldX;
      fieldY[left] += leftFieldY;
      fieldX[right] += rightFieldX;
      fieldY[right] += rightFieldY;
    }
  }
}
