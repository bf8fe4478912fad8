import { solveLayers } from '../../../src/utils/physics/fieldSolver';
import { getDistance } from '../../../src/utils/physics/geometry';
import type { LayerRequest } from '../../../src/utils/physics/layers';
import { getHeatNodes, getLevels } from './support/inspection';
import { computePercentile, computePotential } from './support/reference';
import {
  changeSettings,
  createCharge,
  createPair,
  createRequest,
  loadRequest,
} from './support/requests';

function computePotentialRange(request: LayerRequest) {
  const coarseNodes = getHeatNodes(
    solveLayers({ ...request, activeChargeIndex: 0 }),
  );
  const potentials = coarseNodes.map(node => computePotential(request, node));
  return [0.05, 0.95].map(fraction => computePercentile(potentials, fraction));
}

/** Returns the two ends of each segment. */
function solveZeroContour(request: LayerRequest) {
  return solveLayers(request)
    .contours.find(({ level }) => Object.is(level, 0))!
    .polylines.flatMap(points =>
      points.slice(1).flatMap((end, index) => [points[index], end]),
    );
}

describe.each(['point', 'rod'] as const)('levels under the %s law', law => {
  test.each([4, 24])(
    'with one sign, %d levels divide p5 to p95',
    levelCount => {
      const request = changeSettings(
        createRequest(createPair(-1, -3), { law }),
        { equipotentialLevels: levelCount },
      );
      const [low, high] = computePotentialRange(request);
      expect(getLevels(solveLayers(request))).toEqual(
        Array.from({ length: levelCount }, (_, index) =>
          expect.closeTo(low + ((index + 0.5) * (high - low)) / levelCount, 8),
        ),
      );
    },
  );

  test('a dipole has six levels on each side of zero', () => {
    const request = createRequest(createPair(1, -1), { law });
    const [low, high] = computePotentialRange(request);
    expect(getLevels(solveLayers(request))).toEqual(
      Array.from({ length: 13 }, (_, index) =>
        expect.closeTo(((index - 6) * (high - low)) / 12, 8),
      ),
    );
  });

  test('a weak negative charge still has a negative level', () => {
    const layers = solveLayers(createRequest(createPair(10, -0.5), { law }));
    expect(getLevels(layers).map(Math.sign)).toEqual([
      -1,
      0,
      ...Array(12).fill(1),
    ]);
  });
});

test('the contours of one charge are circles of the closed-form radius', () => {
  const charge = createCharge(1);
  const errors = solveLayers(createRequest([charge])).contours.map(
    ({ level, polylines }) => {
      const radius = Math.sqrt(1 / level ** 2 - 1e-4);
      return Math.max(
        ...polylines
          .flat()
          .map(point => Math.abs(getDistance(point, charge) - radius)),
      );
    },
  );
  expect(errors).toEqual(Array(12).fill(expect.closeTo(0, 3)));
});

test('V = 0 of +2 and −1 is the circle of radius 0.2 about x 0.75', () => {
  const errors = solveZeroContour(createRequest(createPair(2, -1))).map(point =>
    Math.abs(getDistance(point, { x: 0.75, y: 0.5 }) - 0.2),
  );
  expect(errors.length).toBeGreaterThan(300);
  expect(Math.max(...errors)).toBeLessThan(0.003);
});

test.each([null, 0])(
  'V = 0 of the quadrupole is a full cross with activeChargeIndex %p',
  activeChargeIndex => {
    const points = solveZeroContour({
      ...loadRequest('quadrupole'),
      activeChargeIndex,
    });
    const armLengths = (['x', 'y'] as const).map(axis => {
      let length = 0;
      for (let index = 0; index < points.length; index += 2) {
        const ends = points.slice(index, index + 2);
        if (ends.every(end => Math.abs(end[axis] - 0.5) < 1e-9)) {
          length += getDistance(ends[0], ends[1]);
        }
      }
      return length;
    });
    expect(armLengths).toEqual([expect.closeTo(1, 6), expect.closeTo(1, 6)]);
  },
);
