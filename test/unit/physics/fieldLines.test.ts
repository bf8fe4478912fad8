import { createField } from '../../../src/utils/physics/field';
import { solveLayers } from '../../../src/utils/physics/fieldSolver';
import {
  containsPoint,
  getDistance,
} from '../../../src/utils/physics/geometry';
import { traceLine } from '../../../src/utils/physics/lines/traceLine';
import {
  findLinesFrom,
  findLinesTo,
  getAngle,
  getArrowheads,
  getLast,
  getLines,
  getSegments,
  isOnSeedCircle,
  measureLineError,
} from './support/inspection';
import { measureDistanceToPolyline } from './support/reference';
import {
  changeSettings,
  createCharge,
  createPair,
  createRequest,
  loadRequest,
  PHONE_BOUNDS,
  UNIT_SQUARE,
  WIDE_BOUNDS,
} from './support/requests';

const CENTER = { x: 0.5, y: 0.5 };

describe('seeds', () => {
  test.each([
    [1, 'low', 4],
    [1, 'medium', 8],
    [1, 'high', 12],
    [4, 'medium', 32],
    [-0.5, 'low', 2],
    [-1, 'medium', 8],
  ] as const)(
    'a charge of %d at %s density has %d lines',
    (q, lineDensity, expected) => {
      const request = createRequest([createCharge(q)]);
      const layers = solveLayers(changeSettings(request, { lineDensity }));
      expect(getLines(layers)).toHaveLength(expected);
    },
  );

  test('straddle the direction of the field of the other charges', () => {
    const positive = createCharge(0.5);
    const negative = createCharge(-0.5, 0.8, 0.6);
    const layers = solveLayers(createRequest([positive, negative]));
    const offsets = findLinesFrom(layers, positive)
      .map(line => getAngle(positive, line[0]) - getAngle(positive, negative))
      .sort((first, second) => first - second);
    expect(offsets).toEqual(
      [-3, -1, 1, 3].map(count => expect.closeTo((count * Math.PI) / 4, 9)),
    );
  });

  test('of coincident charges are those of their sum', () => {
    const stacked = createRequest([createCharge(3), createCharge(-1)]);
    const summed = createRequest([createCharge(2)]);
    expect(getLines(solveLayers(stacked))).toEqual(
      getLines(solveLayers(summed)),
    );
  });
});

test('the arrowheads of a lone negative charge point inward', () => {
  const layers = solveLayers(createRequest([createCharge(-1)]));
  const alignments = getArrowheads(layers).map(arrowhead =>
    Math.cos(
      Math.atan2(arrowhead.directionY, arrowhead.directionX) -
        getAngle(arrowhead, CENTER),
    ),
  );
  expect(alignments).toEqual(Array(8).fill(expect.closeTo(1, 9)));
});

describe('two equal charges', () => {
  const layers = solveLayers(createRequest(createPair(1, 1)));

  test('draw a mirror-symmetric picture', () => {
    const lines = getLines(layers);
    const mirrorDistances = lines
      .flat()
      .map(({ x, y }) =>
        Math.min(
          ...lines.map(line =>
            measureDistanceToPolyline({ x: 1 - x, y }, line),
          ),
        ),
      );
    expect(lines).toHaveLength(16);
    expect(Math.max(...mirrorDistances)).toBeLessThan(1e-6);
  });

  test('have no line that stalls before the escape radius', () => {
    const escaped = getLines(layers).filter(
      line => getDistance(getLast(line), CENTER) >= 50,
    );
    expect(escaped).toHaveLength(16);
  });

  test('have no arrowhead on the null point', () => {
    const clear = getArrowheads(layers).filter(
      arrowhead => getDistance(arrowhead, CENTER) > 0.05,
    );
    expect(clear).toHaveLength(16);
  });
});

describe('line ends', () => {
  function traceAlongAxis(...charges: ReturnType<typeof createPair>) {
    return traceLine(createField(charges, 'point'), UNIT_SQUARE, {
      x: 0.37,
      y: 0.5,
    });
  }

  test('a line aimed at a null point ends there', () => {
    const { points } = traceAlongAxis(...createPair(1, 1));
    expect(getDistance(getLast(points), CENTER)).toBeLessThan(0.002);
    expect(points.length).toBeLessThan(30);
  });

  test('a seed on a null point gives no segment', () => {
    const field = createField(
      [createCharge(1, 0.25), createCharge(1, 0.75)],
      'point',
    );
    expect(traceLine(field, UNIT_SQUARE, CENTER).points).toEqual([CENTER]);
  });

  test('a charge of the opposite sign ends a line at the capture radius', () => {
    const { points, sinkIndex } = traceAlongAxis(...createPair(1, -1));
    expect(sinkIndex).toBe(1);
    expect(getLast(points).x).toBeCloseTo(0.635, 4);
  });

  test('a charge of the same sign does not end a line', () => {
    const { points } = traceAlongAxis(
      createCharge(10, 0.35),
      createCharge(0.5, 0.39),
    );
    expect(getLast(points).x).toBeGreaterThan(50);
  });

  test('the lines of a dipole that leave the view come back', () => {
    const request = loadRequest('dipole');
    const layers = solveLayers(request);
    expect(getLines(layers)).toHaveLength(8);
    expect(findLinesTo(layers, request.charges[1])).toHaveLength(8);
  });
});

describe.each(['point', 'rod'] as const)('completion under the %s law', law => {
  test('gives −10 beside +0.5 its 80 lines', () => {
    const request = createRequest(createPair(0.5, -10), { law });
    expect(findLinesTo(solveLayers(request), request.charges[1])).toHaveLength(
      80,
    );
  });

  test('adds lines only in the open gap', () => {
    const request = createRequest(createPair(1, -5), { law });
    const addedFromAfar = getLines(solveLayers(request)).filter(
      line =>
        isOnSeedCircle(getLast(line), request.charges[1]) &&
        getDistance(line[0], CENTER) >= 50,
    );
    expect(addedFromAfar).toHaveLength(32);
  });
});

describe('accuracy', () => {
  test('the lines of two opposite rods are circles through both', () => {
    const charges = [createCharge(1, -1.5), createCharge(-1, 2.5)];
    const layers = solveLayers(
      createRequest(charges, { law: 'rod', bounds: WIDE_BOUNDS }),
    );
    const errors = getLines(layers).map(line => {
      const dx = line[0].x - 0.5;
      const dy = line[0].y - 0.5;
      const center = { x: 0.5, y: 0.5 + (dx * dx + dy * dy - 4) / (2 * dy) };
      const radius = getDistance(center, charges[0]);
      return Math.max(
        ...line.map(point => Math.abs(getDistance(point, center) / radius - 1)),
      );
    });
    // Softening bends the lines slightly where they start.
    expect(errors).toEqual(Array(8).fill(expect.closeTo(0, 2)));
  });

  test.each(['single', 'dipole', 'quadrupole', 'capacitor', 'hollow-sphere'])(
    'the %s preset stays within 0.001 of fixed-step RK4',
    name => {
      const request = { ...loadRequest(name), bounds: PHONE_BOUNDS };
      const errors = getLines(solveLayers(request)).map(line =>
        measureLineError(request, line),
      );
      expect(errors.length).toBeGreaterThanOrEqual(8);
      expect(Math.max(...errors)).toBeLessThan(0.001);
    },
  );

  test('lines stay within 0.001 across the widest view', () => {
    const charges = [
      ...createPair(2, -1),
      createCharge(0.5, 0.4, 0.8),
      createCharge(-0.5, 9, -6),
    ];
    const request = createRequest(charges, { bounds: WIDE_BOUNDS });
    const errors = getLines(solveLayers(request)).map(line =>
      measureLineError(request, line),
    );
    expect(errors.length).toBeGreaterThanOrEqual(20);
    expect(Math.max(...errors)).toBeLessThan(0.001);
  });

  test('visible segments meet at no more than 11°', () => {
    const turns = getLines(solveLayers(loadRequest('capacitor'))).flatMap(
      line => {
        const segments = getSegments(line);
        return segments
          .slice(1)
          .map(({ angle }, index) =>
            Math.acos(Math.cos(angle - segments[index].angle)),
          )
          .filter((_, index) => containsPoint(UNIT_SQUARE, line[index + 1]));
      },
    );
    expect(turns.length).toBeGreaterThan(72);
    expect(Math.max(...turns)).toBeLessThan((11 * Math.PI) / 180);
  });
});
