import type { Point } from '../geometry';
import type { Arrowhead, LineBatch } from '../layers';

export interface FieldLine {
  points: Point[];
  arrowheads: Arrowhead[];
}

/** Groups traced lines into batches that keep their identity until they change. */
export interface LineStore {
  addLine(line: FieldLine): void;
  /** Replaces the lines that stand in for one charge's final lines. */
  setProvisionalLines(chargeIndex: number, lines: FieldLine[]): void;
  /** Returns all lines so far. Those added since the last call form a new batch. */
  collectBatches(): readonly LineBatch[];
}

export function createLineStore(chargeCount: number): LineStore {
  const provisionalLines = Array.from(
    { length: chargeCount },
    (): FieldLine[] => [],
  );
  const finalBatches: LineBatch[] = [];
  let newLines: FieldLine[] = [];
  let provisionalBatch: LineBatch | null = null;
  let batches: readonly LineBatch[] = [];

  function addLine(line: FieldLine): void {
    newLines.push(line);
  }

  function setProvisionalLines(chargeIndex: number, lines: FieldLine[]): void {
    if (lines.length > 0 || provisionalLines[chargeIndex].length > 0) {
      provisionalLines[chargeIndex] = lines;
      provisionalBatch = null;
    }
  }

  function collectBatches(): readonly LineBatch[] {
    if (newLines.length > 0 || provisionalBatch === null) {
      finalBatches.push(createBatch(newLines));
      newLines = [];
      provisionalBatch ??= createBatch(provisionalLines.flat());
      batches = [...finalBatches, provisionalBatch].filter(
        batch => batch.lines.length > 0,
      );
    }
    return batches;
  }

  return { addLine, setProvisionalLines, collectBatches };
}

function createBatch(lines: readonly FieldLine[]): LineBatch {
  return {
    lines: lines.map(line => line.points),
    arrowheads: lines.flatMap(line => line.arrowheads),
  };
}
