const PIVOT_SAMPLE_SIZE = 31;
const MIN_SAMPLED_RANGE = 500;

/**
 * Returns the nearest-rank percentile `fraction` of the `count` smallest of
 * `values`, by quickselect. Reorders `values`.
 */
export function selectPercentile(
  values: Float64Array,
  fraction: number,
  count: number = values.length,
): number {
  const rank = Math.round(fraction * Math.max(0, count - 1));
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const pivot = choosePivot(values, low, high, rank);
    let left = low;
    let right = high;
    while (left <= right) {
      while (values[left] < pivot) {
        left++;
      }
      while (values[right] > pivot) {
        right--;
      }
      if (left <= right) {
        const swapped = values[left];
        values[left++] = values[right];
        values[right--] = swapped;
      }
    }
    if (rank <= right) {
      high = right;
    } else if (rank >= left) {
      low = left;
    } else {
      break;
    }
  }
  return values[rank];
}

/**
 * Estimates a value slightly nearer the median than `rank`. For a rank in a tail,
 * one partition then discards most of the range with few swaps.
 */
function choosePivot(
  values: Float64Array,
  low: number,
  high: number,
  rank: number,
): number {
  const range = high - low;
  if (range < MIN_SAMPLED_RANGE) {
    return values[rank];
  }
  const sample = new Float64Array(PIVOT_SAMPLE_SIZE);
  for (let index = 0; index < PIVOT_SAMPLE_SIZE; index++) {
    const offset = Math.floor((range * (index + 0.5)) / PIVOT_SAMPLE_SIZE);
    sample[index] = values[low + offset];
  }
  return selectPercentile(sample, 0.05 + (0.9 * (rank - low)) / range);
}
