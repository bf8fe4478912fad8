import { createField } from './field';
import { createGridSolver } from './grid/gridSolver';
import type { FieldLayers, LayerRequest } from './layers';
import { createLineSolver } from './lines/lineSolver';

export interface FieldSolver {
  /**
   * Replaces the input and abandons unfinished work. Cheap. An unchanged input
   * invalidates nothing, and a changed setting only the layers that depend on it.
   */
  setRequest(request: LayerRequest): void;
  /**
   * Does one frame of work within about `budgetMs` (Infinity finishes
   * everything) and returns the layers to draw now. Returns the same object if
   * nothing changed.
   */
  solveFrame(budgetMs: number): FieldLayers;
  /** False while further `solveFrame` calls would add something. */
  isComplete(): boolean;
}

/** The time that the solver may take from each frame. */
export const FRAME_BUDGET_MS = 16;

/**
 * The part of a frame's budget that lines cannot take from the grid layers. It is
 * small at first, since contours that lag by a frame show less than missing lines.
 */
const GRID_SHARE_WITH_ALL_LINES = 0.12;
const GRID_SHARE_WITH_THINNED_LINES = 0.4;

export function createFieldSolver(getTimeMs: () => number): FieldSolver {
  const lineSolver = createLineSolver(getTimeMs);
  const gridSolver = createGridSolver(getTimeMs);
  let layers = collectLayers();

  function collectLayers(): FieldLayers {
    return {
      lineBatches: lineSolver.getBatches(),
      contours: gridSolver.getContours(),
      heat: gridSolver.getHeat(),
    };
  }

  function hasNewLayers(): boolean {
    const { lineBatches, contours, heat } = collectLayers();
    return (
      lineBatches !== layers.lineBatches ||
      contours !== layers.contours ||
      heat !== layers.heat
    );
  }

  function setRequest(request: LayerRequest): void {
    const { charges, law, settings, activeChargeIndex } = request;
    const field = createField(charges, law);
    const bounds = { ...request.bounds };
    const hasContent =
      field.charges.length > 0 &&
      bounds.maxX > bounds.minX &&
      bounds.maxY > bounds.minY;
    const isGesture = activeChargeIndex !== null;
    const stillCharges = charges.filter(
      (_, index) => index !== activeChargeIndex,
    );

    lineSolver.setInput(
      hasContent && settings.showFieldLines
        ? { field, bounds, density: settings.lineDensity }
        : null,
      isGesture,
    );
    gridSolver.setInput({
      field,
      bounds,
      stillField: isGesture ? createField(stillCharges, law) : null,
      levelCount:
        hasContent && settings.showEquipotentials
          ? settings.equipotentialLevels
          : null,
      heatScale: hasContent && settings.showHeatmap ? settings.heatScale : null,
    });
  }

  function solveFrame(budgetMs: number): FieldLayers {
    const startMs = getTimeMs();
    const gridShare = lineSolver.isThinned()
      ? GRID_SHARE_WITH_THINNED_LINES
      : GRID_SHARE_WITH_ALL_LINES;
    gridSolver.solveUntil(startMs + budgetMs * gridShare);
    lineSolver.solveUntil(startMs + budgetMs);
    gridSolver.solveUntil(startMs + budgetMs);

    if (hasNewLayers()) {
      layers = collectLayers();
    }
    return layers;
  }

  function isComplete(): boolean {
    return (
      lineSolver.isComplete() && gridSolver.isComplete() && !hasNewLayers()
    );
  }

  return { setRequest, solveFrame, isComplete };
}

/** Solves `request` completely in one call. */
export function solveLayers(request: LayerRequest): FieldLayers {
  const solver = createFieldSolver(() => 0);
  solver.setRequest(request);
  return solver.solveFrame(Infinity);
}
