import { type Field, isSameField } from '../field';
import { type Bounds, isSameBounds } from '../geometry';
import type { Contour, HeatGrid, HeatScale } from '../layers';
import { type Clock, runTask, type Task } from '../task';
import { traceContours } from './contours';
import {
  computeFieldGrid,
  type FieldGrid,
  type GridOptions,
} from './fieldGrid';
import {
  COARSE_RESOLUTION,
  createGridLayout,
  FINE_RESOLUTION,
} from './gridLayout';
import { computeHeat } from './heat';
import { chooseLevels } from './levels';

export interface GridInput {
  field: Field;
  bounds: Bounds;
  /** The charges that the current gesture leaves alone. Null outside a gesture. */
  stillField: Field | null;
  /** Null blanks the equipotentials. */
  levelCount: number | null;
  /** Null blanks the heatmap. */
  heatScale: HeatScale | null;
}

/** Keeps each grid layer until its replacement is ready. */
export interface GridSolver {
  setInput(input: GridInput): void;
  solveUntil(deadlineMs: number): void;
  getContours(): readonly Contour[];
  getHeat(): HeatGrid | null;
  isComplete(): boolean;
}

interface Solved<Layer> {
  input: GridInput;
  layer: Layer;
}

type LayerSetting = 'levelCount' | 'heatScale';

const NO_CONTOURS: readonly Contour[] = [];

export function createGridSolver(getTimeMs: Clock): GridSolver {
  let latestInput: GridInput | null = null;
  let job: { input: GridInput; task: Task } | null = null;
  let contours: Solved<readonly Contour[]> | null = null;
  let heat: Solved<HeatGrid> | null = null;
  let stillGrid: FieldGrid | null = null;
  let coarseGrid: FieldGrid | null = null;
  let fineGrid: FieldGrid | null = null;

  function* updateCoarseGrid(input: GridInput): Task<FieldGrid> {
    const { field, stillField } = input;
    const options = createGridOptions(input, COARSE_RESOLUTION);
    let base = coarseGrid;
    if (stillField) {
      const isCached = stillGrid && isSameField(stillGrid.field, stillField);
      const stillBase = isCached ? stillGrid : coarseGrid;
      stillGrid = yield* computeFieldGrid(stillField, options, stillBase);
      base = stillGrid;
    }
    coarseGrid = yield* computeFieldGrid(field, options, base);
    return coarseGrid;
  }

  function* updateFineGrid(input: GridInput): Task<FieldGrid> {
    const options = createGridOptions(input, FINE_RESOLUTION);
    fineGrid = yield* computeFieldGrid(input.field, options, fineGrid);
    return fineGrid;
  }

  function* updateLayers(input: GridInput): Task {
    // Percentiles always come from the coarse grid, so release changes no level.
    const sample = yield* updateCoarseGrid(input);
    const grid = input.stillField ? sample : yield* updateFineGrid(input);
    const { levelCount, heatScale } = input;
    if (levelCount !== null && !isCurrent(contours, input, 'levelCount')) {
      const levels = chooseLevels(sample, levelCount);
      const layer = yield* traceContours(grid.layout, grid.potential, levels);
      contours = { input, layer };
    }
    if (heatScale !== null && !isCurrent(heat, input, 'heatScale')) {
      heat = { input, layer: yield* computeHeat(grid, sample, heatScale) };
    }
  }

  function setInput(input: GridInput): void {
    latestInput = input;
    if (job && !canContinue(job.input, input)) {
      job = null;
    }
    if (input.levelCount === null) {
      contours = null;
    }
    if (input.heatScale === null) {
      heat = null;
    }
  }

  function isComplete(): boolean {
    return (
      latestInput === null ||
      (job === null &&
        isCurrent(contours, latestInput, 'levelCount') &&
        isCurrent(heat, latestInput, 'heatScale'))
    );
  }

  function solveUntil(deadlineMs: number): void {
    while (latestInput && !isComplete()) {
      job ??= { input: latestInput, task: updateLayers(latestInput) };
      if (!runTask(job.task, deadlineMs, getTimeMs)) {
        return;
      }
      job = null;
    }
  }

  return {
    setInput,
    solveUntil,
    getContours: () => contours?.layer ?? NO_CONTOURS,
    getHeat: () => heat?.layer ?? null,
    isComplete,
  };
}

function createGridOptions(input: GridInput, resolution: number): GridOptions {
  return {
    layout: createGridLayout(input.bounds, resolution),
    hasPotential: input.levelCount !== null,
    hasVectors: input.heatScale !== null,
  };
}

/** Reports whether `solved`, a layer that depends on `setting`, satisfies `input`. */
function isCurrent(
  solved: Solved<unknown> | null,
  input: GridInput,
  setting: LayerSetting,
): boolean {
  if (solved === null) {
    return input[setting] === null;
  }
  const isFineEnough =
    solved.input.stillField === null || input.stillField !== null;
  return (
    isFineEnough &&
    solved.input[setting] === input[setting] &&
    isSameBounds(solved.input.bounds, input.bounds) &&
    isSameField(solved.input.field, input.field)
  );
}

/**
 * During a gesture a running job finishes for its older position. Restarting it
 * on every move would starve these layers on a device that needs several frames.
 */
function canContinue(running: GridInput, next: GridInput): boolean {
  if (
    running.levelCount !== next.levelCount ||
    running.heatScale !== next.heatScale
  ) {
    return false;
  }
  const isGesture = running.stillField !== null && next.stillField !== null;
  return (
    isGesture ||
    (isSameBounds(running.bounds, next.bounds) &&
      isSameField(running.field, next.field))
  );
}
