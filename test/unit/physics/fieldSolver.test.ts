import { solveLayers } from '../../../src/utils/physics/fieldSolver';
import { createFrameDriver } from './support/frames';
import {
  getLevels,
  getLines,
  measureDifference,
  measureHeatClip,
} from './support/inspection';
import {
  changeFirstCharge,
  changeSettings,
  createCharge,
  createRequest,
  endGesture,
  PHONE_BOUNDS,
  UNIT_SQUARE,
} from './support/requests';

const BLANK_LAYERS = { lineBatches: [], contours: [], heat: null };
const LAYER_NAMES = ['lineBatches', 'contours', 'heat'] as const;

const request = createRequest([
  createCharge(2, 0.21, 0.33),
  createCharge(-3, 0.72, 0.41),
  createCharge(1, 0.44, 0.83),
  createCharge(-0.5, 0.55, 0.12),
]);
const dragged = changeFirstCharge(request, { x: 0.27 });

describe('blank layers', () => {
  const cancelling = createRequest([createCharge(1), createCharge(-1)]);

  test.each([
    ['no charges', createRequest([])],
    ['a cancelling pair', cancelling],
    [
      'bounds with no area',
      { ...request, bounds: { ...UNIT_SQUARE, maxX: 0 } },
    ],
  ])('replace the picture in one frame for %s', (_, blankRequest) => {
    const driver = createFrameDriver();
    driver.solveCompletely(request);
    expect(driver.runFrame(blankRequest, 0)).toEqual(BLANK_LAYERS);
    expect(driver.solver.isComplete()).toBe(true);
  });

  test('end when one charge of a cancelling pair is dragged away', () => {
    const driver = createFrameDriver();
    driver.solveCompletely(cancelling);
    const layers = driver.runFrame(changeFirstCharge(cancelling, { x: 0.2 }));
    expect(getLines(layers)).toHaveLength(8);
  });
});

describe.each([
  ['showFieldLines', 'lineBatches'],
  ['showEquipotentials', 'contours'],
  ['showHeatmap', 'heat'],
] as const)('with %s off', (setting, layerName) => {
  const hidden = changeSettings(request, { [setting]: false });

  test('only that layer is blank', () => {
    const expected = {
      ...solveLayers(request),
      [layerName]: BLANK_LAYERS[layerName],
    };
    expect(measureDifference(solveLayers(hidden), expected)).toBe(0);
  });

  test('fewer slices of work run', () => {
    const [shownMs, hiddenMs] = [request, hidden].map(input => {
      const driver = createFrameDriver(1);
      driver.solveCompletely(input);
      return driver.frameDurationsMs[0];
    });
    expect(hiddenMs).toBeLessThan(shownMs);
  });

  test('turning it on gives the whole picture', () => {
    const driver = createFrameDriver();
    driver.solveCompletely(hidden);
    expect(
      measureDifference(driver.solveCompletely(request), solveLayers(request)),
    ).toBe(0);
  });
});

describe('invalidation', () => {
  test('an equal request returns the same object', () => {
    const driver = createFrameDriver();
    const layers = driver.solveCompletely(request);
    expect(driver.runFrame(JSON.parse(JSON.stringify(request)))).toBe(layers);
  });

  test.each([
    [{ lineDensity: 'high' }, 'lineBatches'],
    [{ equipotentialLevels: 6 }, 'contours'],
    [{ heatScale: 'log' }, 'heat'],
    [{ showHeatmap: false }, 'heat'],
  ] as const)('%j replaces only %s', (settings, layerName) => {
    const driver = createFrameDriver();
    const before = driver.solveCompletely(request);
    const after = driver.solveCompletely(changeSettings(request, settings));
    expect(LAYER_NAMES.filter(name => before[name] !== after[name])).toEqual([
      layerName,
    ]);
  });

  test('the solver is incomplete until a frame has returned a blanked layer', () => {
    const { solver, solveCompletely } = createFrameDriver();
    solveCompletely(request);
    solver.setRequest(createRequest([]));
    expect(solver.isComplete()).toBe(false);
  });

  test('a gesture that has not moved its charge changes nothing', () => {
    const driver = createFrameDriver();
    const layers = driver.solveCompletely(request);
    expect(driver.runFrame(changeFirstCharge(request, {}))).toBe(layers);
  });
});

describe('cached grids', () => {
  test.each([
    ['a further move', changeFirstCharge(request, { x: 0.31, y: 0.5 })],
    ['a strength change', changeFirstCharge(dragged, { q: -4 })],
    ['release', endGesture(dragged)],
    ['a cancelled drag', request],
    [
      'an appended charge',
      {
        ...dragged,
        charges: [...dragged.charges, createCharge(1, 0.9)],
        activeChargeIndex: 4,
      },
    ],
    ['a removed charge', { ...request, charges: request.charges.slice(1) }],
    ['new bounds', { ...dragged, bounds: PHONE_BOUNDS }],
    ['a new law', { ...dragged, law: 'rod' as const }],
  ])('give the one-shot result after %s', (_, next) => {
    const driver = createFrameDriver();
    driver.solveCompletely(request);
    driver.solveCompletely(dragged);
    expect(
      measureDifference(driver.solveCompletely(next), solveLayers(next)),
    ).toBeLessThan(1e-9);
  });
});

describe('release at an unchanged position', () => {
  const driver = createFrameDriver();
  const held = driver.solveCompletely(dragged);
  const released = driver.solveCompletely(endGesture(dragged));

  test('keeps the lines', () => {
    expect(released.lineBatches).toBe(held.lineBatches);
  });

  test('keeps the levels', () => {
    expect(released.contours).not.toBe(held.contours);
    expect(getLevels(released)).toEqual(getLevels(held));
  });

  test('keeps the heat clip', () => {
    expect(released.heat).not.toBe(held.heat);
    expect(measureHeatClip(dragged, released)).toBeCloseTo(
      measureHeatClip(dragged, held),
      6,
    );
  });
});
