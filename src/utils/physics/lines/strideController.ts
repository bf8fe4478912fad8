/** Leaves one line on the strongest charge at the highest density. */
export const MAX_STRIDE = 128;

/** Drawing more lines each frame would lag even where tracing them is fast. */
const MAX_SUBSET_LINE_COUNT = 300;
/** Consecutive overruns that raise the stride. Fewer may be garbage collection. */
const OVERRUN_LIMIT = 2;
/** Below this share of the available time, twice as many lines fit with a margin. */
const LOW_USAGE = 0.38;
const INITIAL_RECOVERY_FRAME_COUNT = 4;

/**
 * Chooses the power of two by which lines are thinned so that they fit a frame.
 * It has hysteresis, because each change of the subset is visible.
 */
export interface StrideController {
  getStride(): number;
  /** Sets the number of lines before thinning, which bounds the stride below. */
  setLineCount(lineCount: number): void;
  /** Records a subset that took the fraction `usage` of the available time. */
  recordFit(usage: number): void;
  /** Records a frame that traced only the fraction `progress` of its subset. */
  recordOverrun(progress: number): void;
}

export function createStrideController(): StrideController {
  let stride = 1;
  let minStride = 1;
  let hasFitted = false;
  let overrunCount = 0;
  let lowUsageCount = 0;
  let recoveryFrameCount = INITIAL_RECOVERY_FRAME_COUNT;

  function setLineCount(lineCount: number): void {
    const excessRatio = Math.max(1, lineCount / MAX_SUBSET_LINE_COUNT);
    minStride = 2 ** Math.ceil(Math.log2(excessRatio));
    stride = Math.max(stride, minStride);
  }

  function recordFit(usage: number): void {
    hasFitted = true;
    overrunCount = 0;
    lowUsageCount = usage < LOW_USAGE ? lowUsageCount + 1 : 0;
    if (stride > minStride && lowUsageCount >= recoveryFrameCount) {
      stride /= 2;
      lowUsageCount = 0;
      // Exponential backoff ends any oscillation between two strides.
      recoveryFrameCount *= 2;
    }
  }

  function recordOverrun(progress: number): void {
    overrunCount++;
    lowUsageCount = 0;
    const isConclusive = !hasFitted && (stride > 1 || progress < 0.25);
    if (overrunCount >= OVERRUN_LIMIT || isConclusive) {
      const doublingCount = Math.max(1, Math.ceil(-Math.log2(progress)));
      stride = Math.min(MAX_STRIDE, stride * 2 ** doublingCount);
    }
  }

  return { getStride: () => stride, setLineCount, recordFit, recordOverrun };
}
