import fc from 'fast-check';
import { chooseCardCorner } from '../../../src/utils/interaction/cardPlacement';
import { isSceneReachable } from '../../../src/utils/interaction/drag';
import { placeLabels } from '../../../src/utils/interaction/labelPlacement';
import { fitViewport } from '../../../src/utils/interaction/viewport';
import { getSlideOffset } from '../../../src/utils/interaction/screenRegions';
import { computeWorkspaceLayout } from '../../../src/utils/interaction/workspaceLayout';
import { createCharge } from '../../../src/utils/scene/chargeLayouts';
import { readReferenceScene } from '../../support/sceneFiles';

const DIPOLE = readReferenceScene('Dipole');
const INSETS = { top: 24, right: 20, bottom: 20, left: 20 };

test('a square canvas shows exactly the unit square', () => {
  expect(fitViewport(DIPOLE, { width: 800, height: 800 }).bounds).toEqual({
    minX: 0,
    maxX: 1,
    minY: 0,
    maxY: 1,
  });
});

test('a distant charge gets 32 pt in a view that stays centred', () => {
  const scene = { ...DIPOLE, charges: [createCharge(2.5, 0.5, 1)] };
  const { bounds, scale } = fitViewport(scene, { width: 800, height: 800 });
  expect((bounds.maxX - 2.5) * scale).toBeCloseTo(32);
  expect(bounds.minX + bounds.maxX).toBeCloseTo(1);
});

test('a fitted view leaves every object reachable on any device', () => {
  const side = fc.integer({ min: 320, max: 1400 });
  const coordinate = fc.double({ min: -9.5, max: 10.5, noNaN: true });
  const point = fc.record({ x: coordinate, y: coordinate });
  fc.assert(
    fc.property(
      side,
      side,
      point,
      fc.array(point),
      (width, height, emitterPosition, positions) => {
        const scene = {
          ...DIPOLE,
          emitter: { ...DIPOLE.emitter, ...emitterPosition },
          charges: positions.map(({ x, y }) => createCharge(x, y, 1)),
        };
        const layout = computeWorkspaceLayout({ width, height }, INSETS);
        const viewport = fitViewport(scene, layout, layout.freeArea);
        expect(
          isSceneReachable({ scene, layout, viewport, isEmitterVisible: true }),
        ).toBe(true);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});

test.each([
  [200, 0],
  [700, 204],
])(
  'a charge at y = %d under a 300 pt sheet slides the view by %d',
  (y, expected) => {
    const layout = computeWorkspaceLayout({ width: 390, height: 844 }, INSETS);
    expect(getSlideOffset(layout, 300, { x: 100, y }, false)).toBe(expected);
  },
);

test('the legends leave a corner that holds a charge', () => {
  const scene = { ...DIPOLE, charges: [createCharge(0.2, 0.9, 1)] };
  const layout = computeWorkspaceLayout({ width: 320, height: 568 }, INSETS);
  const viewport = fitViewport(scene, layout, layout.freeArea);
  expect(
    chooseCardCorner({ scene, layout, viewport, isEmitterVisible: true }),
  ).toBe('bottomRight');
});

describe('labels', () => {
  const area = { minX: 0, maxX: 400, minY: 0, maxY: 400 };
  const size = { anchorRadius: 10, width: 80, height: 20 };

  test('of neighbouring charges do not overlap', () => {
    const [first, second] = placeLabels(
      [200, 224].map(x => ({ ...size, anchor: { x, y: 200 } })),
      area,
    );
    expect(
      Math.abs(first.x - second.x) >= 80 || Math.abs(first.y - second.y) >= 20,
    ).toBe(true);
  });

  test('stay on screen beside an edge', () => {
    const [center] = placeLabels(
      [{ ...size, anchor: { x: 16, y: 200 } }],
      area,
    );
    expect(center.x).toBeGreaterThanOrEqual(40);
  });
});
