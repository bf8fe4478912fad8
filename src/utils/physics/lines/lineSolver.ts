import { isSameField } from '../field';
import { isSameBounds } from '../geometry';
import type { LineBatch } from '../layers';
import { type Clock, runTask } from '../task';
import { createLineSet, type LineInput, type LineSet } from './lineSet';
import { estimateLineCount } from './seeds';
import { createStrideController } from './strideController';

/** Decides which field lines are traced and shown in each frame. */
export interface LineSolver {
  /** A null `input` blanks the layer. */
  setInput(input: LineInput | null, isGesture: boolean): void;
  solveUntil(deadlineMs: number): void;
  getBatches(): readonly LineBatch[];
  isThinned(): boolean;
  isComplete(): boolean;
}

/**
 * Frames without a change before a gesture counts as resting. Touch events can
 * skip frames, and lines added in such a frame would vanish in the next.
 */
const REST_FRAME_COUNT = 8;
const NO_BATCHES: readonly LineBatch[] = [];

export function createLineSolver(getTimeMs: Clock): LineSolver {
  let input: LineInput | null = null;
  let isGesture = false;
  let strideController = createStrideController();
  let lineSet: LineSet | null = null;
  let isFinished = true;
  let unchangedFrameCount = 0;
  let batches = NO_BATCHES;
  let areBatchesStale = false;

  function setInput(nextInput: LineInput | null, nextIsGesture: boolean): void {
    if (isFinished && !isGesture) {
      strideController = createStrideController();
    }
    isGesture = nextIsGesture;
    if (input && nextInput && isSameInput(input, nextInput)) {
      return;
    }
    input = nextInput;
    lineSet = null;
    isFinished = nextInput === null;
    unchangedFrameCount = 0;
    if (nextInput === null) {
      batches = NO_BATCHES;
    }
  }

  function publishLines(source: LineSet): void {
    batches = source.collectBatches();
    areBatchesStale = false;
  }

  /** Tries to trace a whole subset within the first frame of an input. */
  function startLineSet(lineInput: LineInput, deadlineMs: number): void {
    const startMs = getTimeMs();
    strideController.setLineCount(
      estimateLineCount(lineInput.field, lineInput.density, 1),
    );
    const stride = deadlineMs === Infinity ? 1 : strideController.getStride();
    const started = createLineSet(lineInput, stride);
    const hasSubset = runTask(started.subsetTask, deadlineMs, getTimeMs);
    if (hasSubset) {
      strideController.recordFit(
        (getTimeMs() - startMs) / (deadlineMs - startMs),
      );
    } else {
      strideController.recordOverrun(started.getSubsetProgress());
    }

    // Lines that lag by one frame are less visible than a partial subset.
    if (hasSubset || areBatchesStale || batches.length === 0) {
      publishLines(started);
    } else {
      areBatchesStale = true;
    }
    const shouldRestart = isGesture && strideController.getStride() > stride;
    lineSet = shouldRestart ? null : started;
    isFinished = hasSubset && started.remainderTask === null;
  }

  function continueLineSet(current: LineSet, deadlineMs: number): void {
    unchangedFrameCount++;
    const isMoving =
      isGesture &&
      unchangedFrameCount < REST_FRAME_COUNT &&
      deadlineMs !== Infinity;
    const { subsetTask, remainderTask } = current;
    isFinished =
      runTask(subsetTask, deadlineMs, getTimeMs) &&
      (remainderTask === null ||
        (!isMoving && runTask(remainderTask, deadlineMs, getTimeMs)));
    publishLines(current);
  }

  function solveUntil(deadlineMs: number): void {
    if (isFinished || input === null) {
      return;
    }
    if (lineSet === null) {
      startLineSet(input, deadlineMs);
    } else {
      continueLineSet(lineSet, deadlineMs);
    }
  }

  return {
    setInput,
    solveUntil,
    getBatches: () => batches,
    isThinned: () => strideController.getStride() > 1,
    isComplete: () => isFinished,
  };
}

function isSameInput(first: LineInput, second: LineInput): boolean {
  return (
    first.density === second.density &&
    isSameBounds(first.bounds, second.bounds) &&
    isSameField(first.field, second.field)
  );
}
