import type { FieldGrid } from './fieldGrid';
import { selectPercentile } from './percentile';

/** Returns the equipotential levels in ascending order. */
export function chooseLevels(sample: FieldGrid, levelCount: number): number[] {
  const values = sample.potential.slice();
  const low = selectPercentile(values, 0.05);
  const high = selectPercentile(values, 0.95);
  const { charges } = sample.field;
  const hasBothSigns =
    charges.some(({ q }) => q > 0) && charges.some(({ q }) => q < 0);
  if (!hasBothSigns) {
    return Array.from(
      { length: levelCount },
      (_, index) => low + ((index + 0.5) * (high - low)) / levelCount,
    );
  }

  const spacing = (Math.max(high, 0) - Math.min(low, 0)) / levelCount;
  if (spacing === 0) {
    // Opposite charges a rounding error apart cancel at every node.
    return [];
  }
  const positiveCount = Math.max(1, Math.floor(high / spacing + 0.25));
  const negativeCount = Math.max(1, Math.floor(-low / spacing + 0.25));
  return Array.from(
    { length: negativeCount + 1 + positiveCount },
    (_, index) => (index - negativeCount) * spacing,
  );
}
