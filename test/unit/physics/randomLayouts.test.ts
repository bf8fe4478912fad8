import fc from 'fast-check';
import { createField } from '../../../src/utils/physics/field';
import { solveLayers } from '../../../src/utils/physics/fieldSolver';
import {
  containsPoint,
  getDistance,
  type Point,
} from '../../../src/utils/physics/geometry';
import { selectPercentile } from '../../../src/utils/physics/grid/percentile';
import type { LayerRequest } from '../../../src/utils/physics/layers';
import {
  findLinesFrom,
  findLinesTo,
  findNonFiniteNumbers,
  getArrowheads,
  getLines,
  getSegments,
  measureLineError,
} from './support/inspection';
import {
  computeDirection,
  computePercentile,
  computePotential,
  computeStrength,
} from './support/reference';
import {
  changeSettings,
  createRequest,
  PHONE_BOUNDS,
  UNIT_SQUARE,
} from './support/requests';

const LINES_ONLY = { showEquipotentials: false, showHeatmap: false };

const offsetArbitrary = fc.integer({ min: -1000, max: 1000 });
const chargeArbitrary = fc.record({
  offsetX: offsetArbitrary,
  offsetY: offsetArbitrary,
  halfUnitCount: fc.integer({ min: -20, max: 20 }).filter(count => count !== 0),
});

/** Layouts that range from overlapping charges to charges across the canvas. */
const requestArbitrary = fc
  .record({
    charges: fc.array(chargeArbitrary, { minLength: 1, maxLength: 8 }),
    extent: fc.constantFrom(0.45, 0.15, 0.03),
    law: fc.constantFrom('point', 'rod'),
    bounds: fc.constantFrom(UNIT_SQUARE, PHONE_BOUNDS),
    heatScale: fc.constantFrom('linear', 'log'),
  })
  .map(({ charges, extent, law, bounds, heatScale }) => {
    const placed = charges.map(({ offsetX, offsetY, halfUnitCount }) => ({
      x: 0.5 + (extent * offsetX) / 1000,
      y: 0.5 + (extent * offsetY) / 1000,
      q: halfUnitCount / 2,
    }));
    const merged = [...createField(placed, law).charges];
    return changeSettings(createRequest(merged, { law, bounds }), {
      heatScale,
      lineDensity: 'low',
    });
  });

function checkLayouts(
  runCount: number,
  check: (request: LayerRequest) => void,
) {
  fc.assert(fc.property(requestArbitrary, check), {
    seed: 2027,
    numRuns: runCount,
  });
}

/** Reports whether E turns by more than 25° within one fixed step of `point`. */
function isNearNullPoint(request: LayerRequest, point: Point) {
  const direction = computeDirection(request, point);
  return [
    { x: point.x + 0.005, y: point.y },
    { x: point.x, y: point.y + 0.005 },
  ].some(neighbor => {
    const { x, y } = computeDirection(request, neighbor);
    return x * direction.x + y * direction.y < 0.9;
  });
}

function measureAlignment(request: LayerRequest, point: Point, angle: number) {
  const { x, y } = computeDirection(request, point);
  return x * Math.cos(angle) + y * Math.sin(angle);
}

test('every charge has its lines', () => {
  checkLayouts(100, request => {
    const layers = solveLayers(changeSettings(request, LINES_ONLY));
    const miscounted = request.charges.filter(charge =>
      charge.q > 0
        ? findLinesFrom(layers, charge).length !== 4 * charge.q
        : findLinesTo(layers, charge).length < -4 * charge.q,
    );
    expect(miscounted).toEqual([]);
  });
});

test('visible segments follow E', () => {
  checkLayouts(40, request => {
    const misaligned = getLines(
      solveLayers(changeSettings(request, LINES_ONLY)),
    )
      .flatMap(getSegments)
      .filter(
        ({ middle, angle }) =>
          containsPoint(request.bounds, middle) &&
          measureAlignment(request, middle, angle) < 0.995 &&
          !isNearNullPoint(request, middle),
      );
    expect(misaligned).toEqual([]);
  });
});

test('arrowheads point along E', () => {
  checkLayouts(40, request => {
    const layers = solveLayers(changeSettings(request, LINES_ONLY));
    const misaligned = getArrowheads(layers).filter(arrowhead => {
      const angle = Math.atan2(arrowhead.directionY, arrowhead.directionX);
      return measureAlignment(request, arrowhead, angle) < 0.99;
    });
    expect(misaligned).toEqual([]);
  });
});

test('lines that graze no null point stay within 0.001 of fixed-step RK4', () => {
  checkLayouts(40, request => {
    const layers = solveLayers(changeSettings(request, LINES_ONLY));
    const inaccurate = getLines(layers).filter(
      line =>
        measureLineError(request, line) > 0.001 &&
        !line.some(point => isNearNullPoint(request, point)),
    );
    expect(inaccurate).toEqual([]);
  });
});

test('contours lie on their level', () => {
  checkLayouts(25, request => {
    const { contours } = solveLayers(
      changeSettings(request, { showFieldLines: false }),
    );
    const misplaced = contours.flatMap(({ level, polylines }) =>
      polylines.flat().filter(point => {
        // Where E vanishes, a tiny error in V is a large distance.
        const tolerance =
          0.002 * computeStrength(request, point) +
          0.02 * (contours[1].level - contours[0].level);
        return (
          Math.abs(computePotential(request, point) - level) > tolerance &&
          request.charges.every(charge => getDistance(charge, point) > 0.05)
        );
      }),
    );
    expect(misplaced).toEqual([]);
  });
});

test('every number in every layer is finite', () => {
  checkLayouts(40, request => {
    expect(findNonFiniteNumbers(solveLayers(request))).toEqual([]);
  });
});

test('selection finds the same percentile as sorting', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: -300, max: 300 }), {
      minLength: 1,
      maxLength: 2000,
      size: 'max',
    }),
    fc.constantFrom(0, 0.02, 0.5, 0.95, 1),
    (values, fraction) => {
      expect(selectPercentile(Float64Array.from(values), fraction)).toBe(
        computePercentile(values, fraction),
      );
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 60 });
});
