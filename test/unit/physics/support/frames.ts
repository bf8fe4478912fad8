import { createFieldSolver } from '../../../../src/utils/physics/fieldSolver';
import type { LayerRequest } from '../../../../src/utils/physics/layers';

export const BUDGET_MS = 16;
const MAX_FRAME_COUNT = 1000;

/** Drives a solver whose clock advances by `sliceMs` at each reading. */
export function createFrameDriver(sliceMs = 0.1) {
  let timeMs = 0;
  const frameDurationsMs: number[] = [];
  const solver = createFieldSolver(() => (timeMs += sliceMs));

  function runFrame(request: LayerRequest, budgetMs = BUDGET_MS) {
    const startMs = timeMs;
    solver.setRequest(request);
    const layers = solver.solveFrame(budgetMs);
    frameDurationsMs.push(timeMs - startMs);
    return layers;
  }

  function runUntilComplete(request: LayerRequest) {
    const frames = [runFrame(request)];
    while (!solver.isComplete()) {
      if (frames.length === MAX_FRAME_COUNT) {
        throw new Error(
          `The solver is incomplete after ${MAX_FRAME_COUNT} frames.`,
        );
      }
      frames.push(runFrame(request));
    }
    return frames;
  }

  return {
    solver,
    frameDurationsMs,
    runFrame,
    runUntilComplete,
    runFrames: (requests: LayerRequest[]) =>
      requests.map(request => runFrame(request)),
    solveCompletely: (request: LayerRequest) => runFrame(request, Infinity),
  };
}
