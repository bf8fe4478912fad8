/**
 * Resumable work. A task yields after each slice, typically under a millisecond,
 * so that its runner can stop at a deadline.
 */
export type Task<Result = void> = Generator<void, Result, void>;

export type Clock = () => number;

/**
 * Runs `task` until it returns or `getTimeMs` reaches `deadlineMs`, and reports
 * whether it returned. At least one slice runs, so that every call progresses.
 */
export function runTask(
  task: Task,
  deadlineMs: number,
  getTimeMs: Clock,
): boolean {
  while (!task.next().done) {
    if (getTimeMs() >= deadlineMs) {
      return false;
    }
  }
  return true;
}

/** Calls `processRow` for each row, and yields after every `sliceRowCount` rows. */
export function* processRows(
  rowCount: number,
  sliceRowCount: number,
  processRow: (row: number) => void,
): Task {
  for (let row = 0; row < rowCount; row++) {
    processRow(row);
    if ((row + 1) % sliceRowCount === 0) {
      yield;
    }
  }
}
