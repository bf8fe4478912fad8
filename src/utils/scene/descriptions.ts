import { formatChargeCount, formatNumber, formatStrength } from './text';
import type { Charge, SceneContent } from './types';

/** Returns the accessible name of the charge at `index`. */
export function describeCharge(charge: Charge, index: number): string {
  const name = `Charge ${charge.label ?? index + 1}`;
  const position = `x ${formatNumber(charge.x)}, y ${formatNumber(charge.y)}`;
  return `${name}, ${formatStrength(charge.q)}, at ${position}`;
}

/** Returns the one-line summary that a screen reader gives for the canvas. */
export function describeScene({ charges, display, law }: SceneContent): string {
  if (charges.length === 0) {
    return 'Field canvas, empty';
  }
  const positiveCount = charges.filter(charge => charge.q > 0).length;
  const negativeCount = charges.length - positiveCount;
  const total = formatChargeCount(charges.length);
  const layerNames = [
    display.showFieldLines && 'field lines',
    display.showEquipotentials && 'equipotentials',
    display.showHeatmap && 'heatmap',
  ].filter(Boolean);
  const layers = layerNames.join(', ') || 'no layers';
  const lawSuffix = law === 'rod' ? ', in cross-section' : '';
  return `Field canvas, ${total}: ${positiveCount} positive, ${negativeCount} negative. Showing ${layers}${lawSuffix}`;
}
