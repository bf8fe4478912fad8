import { solveLayers } from '../../../src/utils/physics/fieldSolver';
import {
  clamp,
  containsPoint,
  getDistance,
} from '../../../src/utils/physics/geometry';
import { createGridLayout } from '../../../src/utils/physics/grid/gridLayout';
import { getHeatNodes } from './support/inspection';
import { computePercentile, computeStrength } from './support/reference';
import {
  changeSettings,
  createCharge,
  createRequest,
  loadRequest,
  PHONE_BOUNDS,
  UNIT_SQUARE,
} from './support/requests';

describe('the grid', () => {
  test.each([
    [null, 120],
    [0, 80],
  ])(
    'with activeChargeIndex %p has %d nodes a side',
    (activeChargeIndex, count) => {
      const { heat } = solveLayers({
        ...loadRequest('dipole'),
        activeChargeIndex,
      });
      expect(heat).toMatchObject({
        columnCount: count,
        rowCount: count,
        bounds: UNIT_SQUARE,
      });
    },
  );

  test.each([0.2, 0.462, 1.01, 1.333, 21])(
    'has even counts of nearly square cells at aspect %d',
    aspect => {
      const { columnCount, rowCount, cellWidth, cellHeight } = createGridLayout(
        { ...UNIT_SQUARE, maxX: aspect },
        120,
      );
      expect([columnCount % 2, rowCount % 2]).toEqual([0, 0]);
      expect(Math.abs(cellWidth / cellHeight - 1)).toBeLessThan(0.01);
      expect(Math.abs((columnCount * rowCount) / 120 ** 2 - 1)).toBeLessThan(
        0.06,
      );
    },
  );
});

describe.each(['point', 'rod'] as const)('under the %s law', law => {
  const charges = [
    createCharge(4, 0.02, 0.3),
    createCharge(1, 0.06, 0.33),
    createCharge(-2, 0.7, 0.9),
  ];
  const request = createRequest(charges, { law, bounds: PHONE_BOUNDS });
  const strengths = getHeatNodes(
    solveLayers({ ...request, activeChargeIndex: 0 }),
  )
    .filter(node => charges.every(charge => getDistance(node, charge) > 0.05))
    .map(node => computeStrength(request, node));
  const floor = computePercentile(strengths, 0.02);
  const clip = computePercentile(strengths, 0.98);

  test.each([
    ['linear', (strength: number) => strength / clip],
    [
      'log',
      (strength: number) => Math.log(strength / floor) / Math.log(clip / floor),
    ],
  ] as const)(
    'the %s scale matches a plain calculation',
    (heatScale, scaleStrength) => {
      const errors = getHeatNodes(
        solveLayers(changeSettings(request, { heatScale })),
      ).map(node =>
        Math.abs(
          node.value -
            clamp(scaleStrength(computeStrength(request, node)), 0, 1),
        ),
      );
      expect(Math.max(...errors)).toBeCloseTo(0, 9);
    },
  );
});

test('the capacitor is hot between its plates and cool elsewhere', () => {
  const nodes = getHeatNodes(solveLayers(loadRequest('capacitor')));
  const gap = { minX: 0.26, maxX: 0.74, minY: 0.35, maxY: 0.65 };
  const means = [true, false].map(isInGap => {
    const region = nodes.filter(node => containsPoint(gap, node) === isInGap);
    return region.reduce((sum, node) => sum + node.value, 0) / region.length;
  });
  expect(means).toEqual([expect.closeTo(0.82, 1), expect.closeTo(0.21, 1)]);
});
