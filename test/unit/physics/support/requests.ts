import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { PointCharge } from '../../../../src/utils/physics/field';
import type {
  LayerRequest,
  LayerSettings,
} from '../../../../src/utils/physics/layers';

export const UNIT_SQUARE = { minX: 0, maxX: 1, minY: 0, maxY: 1 };
export const PHONE_BOUNDS = { minX: 0, maxX: 1, minY: -0.582, maxY: 1.582 };
export const WIDE_BOUNDS = { minX: -10, maxX: 11, minY: -10, maxY: 11 };

export function createCharge(q: number, x = 0.5, y = 0.5): PointCharge {
  return { x, y, q };
}

export function createPair(leftQ: number, rightQ: number) {
  return [createCharge(leftQ, 0.35), createCharge(rightQ, 0.65)];
}

/** Returns 30 charges on a skewed lattice, cycling through `strengths`. */
export function createLattice(...strengths: number[]) {
  return Array.from({ length: 30 }, (_, index) =>
    createCharge(
      strengths[index % strengths.length],
      0.1 + 0.17 * (index % 5) + 0.003 * index,
      0.1 + 0.13 * Math.floor(index / 5) + 0.005 * index,
    ),
  );
}

export function createRequest(
  charges: PointCharge[],
  overrides: Partial<LayerRequest> = {},
): LayerRequest {
  return {
    charges,
    law: 'point',
    bounds: UNIT_SQUARE,
    activeChargeIndex: null,
    settings: {
      showFieldLines: true,
      showEquipotentials: true,
      showHeatmap: true,
      lineDensity: 'medium',
      equipotentialLevels: 12,
      heatScale: 'linear',
    },
    ...overrides,
  };
}

export function loadRequest(sceneName: string) {
  const filePath = path.join(
    __dirname,
    `../../../fixtures/scenes/${sceneName}.efield.json`,
  );
  const { scene } = JSON.parse(readFileSync(filePath, 'utf8'));
  return createRequest(scene.charges, { law: scene.law ?? 'point' });
}

export function changeSettings(
  request: LayerRequest,
  settings: Partial<LayerSettings>,
): LayerRequest {
  return { ...request, settings: { ...request.settings, ...settings } };
}

/** Returns a frame of a gesture that changes the first charge. */
export function changeFirstCharge(
  request: LayerRequest,
  change: Partial<PointCharge>,
): LayerRequest {
  const [first, ...others] = request.charges;
  return {
    ...request,
    charges: [{ ...first, ...change }, ...others],
    activeChargeIndex: 0,
  };
}

export function createDragFrames(request: LayerRequest, frameCount: number) {
  return Array.from({ length: frameCount }, (_, index) =>
    changeFirstCharge(request, {
      x: request.charges[0].x + 0.002 * (index + 1),
    }),
  );
}

export function endGesture(request: LayerRequest): LayerRequest {
  return { ...request, activeChargeIndex: null };
}
