import type { Task } from '../task';
import { FULL_TURN } from './seeds';

/** The arc between two neighbouring lines that arrive at a negative charge. */
interface Gap {
  startAngle: number;
  width: number;
  assignedCount: number;
}

/**
 * Returns seed angles for the `missingCount` lines that a negative charge lacks,
 * in the open gaps between `arrivalAngles`, or in all gaps if none is open.
 */
export function* fillGaps(
  arrivalAngles: readonly number[],
  missingCount: number,
  isOpenAt: (angle: number) => boolean,
): Task<number[]> {
  const gaps = createGaps(arrivalAngles);
  // Each test traces a line, and only the widest open gaps can receive one.
  const openGaps: Gap[] = [];
  for (const gap of gaps) {
    if (isOpenAt(gap.startAngle + gap.width / 2)) {
      openGaps.push(gap);
    }
    yield;
    if (openGaps.length === missingCount) {
      break;
    }
  }

  const candidates = openGaps.length > 0 ? openGaps : gaps;
  for (let count = 0; count < missingCount; count++) {
    findSparsestGap(candidates).assignedCount++;
    yield;
  }
  const angles: number[] = [];
  for (const { startAngle, width, assignedCount } of candidates) {
    for (let index = 1; index <= assignedCount; index++) {
      angles.push(startAngle + (width * index) / (assignedCount + 1));
    }
  }
  return angles;
}

/** Returns the gaps between `angles`, widest first. */
function createGaps(angles: readonly number[]): Gap[] {
  const sorted = [...angles].sort((first, second) => first - second);
  return sorted
    .map((startAngle, index) => ({
      startAngle,
      width: (sorted[index + 1] ?? sorted[0] + FULL_TURN) - startAngle,
      assignedCount: 0,
    }))
    .sort((first, second) => second.width - first.width);
}

function findSparsestGap(gaps: readonly Gap[]): Gap {
  let sparsest = gaps[0];
  let largestSpacing = 0;
  for (let index = 0; index < gaps.length; index++) {
    const gap = gaps[index];
    const spacing = gap.width / (gap.assignedCount + 1);
    if (spacing > largestSpacing) {
      sparsest = gap;
      largestSpacing = spacing;
    }
  }
  return sparsest;
}
