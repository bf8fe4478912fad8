import { solveLayers } from '../../../src/utils/physics/fieldSolver';
import { BUDGET_MS, createFrameDriver } from './support/frames';
import {
  findLinesFrom,
  findLinesTo,
  getLast,
  getLines,
  measureDifference,
} from './support/inspection';
import {
  changeSettings,
  createCharge,
  createDragFrames,
  createLattice,
  createPair,
  createRequest,
  endGesture,
  loadRequest,
} from './support/requests';

function createDenseRequest(...strengths: number[]) {
  return changeSettings(createRequest(createLattice(...strengths)), {
    lineDensity: 'high',
  });
}

describe('30 charges of +10 at high density', () => {
  const request = createDenseRequest(10);
  const dragRequests = createDragFrames(request, 30);
  const finalRequest = endGesture(getLast(dragRequests));
  const driver = createFrameDriver();
  driver.runUntilComplete(request);
  const dragFrames = driver.runFrames(dragRequests);
  const releaseFrames = driver.runUntilComplete(finalRequest);

  test('no frame of the load, the drag or the release exceeds the budget', () => {
    expect(Math.max(...driver.frameDurationsMs)).toBeLessThan(BUDGET_MS + 1);
  });

  test('from the second drag frame on, every charge has the same constant share', () => {
    const counts = dragFrames
      .slice(1)
      .flatMap((layers, index) =>
        dragRequests[index + 1].charges.map(
          charge => findLinesFrom(layers, charge).length,
        ),
      );
    expect(new Set(counts)).toEqual(new Set([4]));
  });

  test('release keeps the batch that the drag traced', () => {
    expect(getLast(releaseFrames).lineBatches[0]).toBe(
      getLast(dragFrames).lineBatches[0],
    );
  });

  test('all 3,600 lines are there soon after release', () => {
    expect(getLines(getLast(releaseFrames))).toHaveLength(3600);
    expect(releaseFrames.length).toBeLessThan(30);
  });
});

describe('a thinned drag with both signs', () => {
  const request = createDenseRequest(2, -3);
  const dragRequests = createDragFrames(request, 6);
  const lastRequest = getLast(dragRequests);

  function startDrag() {
    const driver = createFrameDriver();
    return { ...driver, layers: getLast(driver.runFrames(dragRequests)) };
  }

  test('leaves lines on every negative charge', () => {
    const { layers, solver } = startDrag();
    const counts = lastRequest.charges
      .filter(charge => charge.q < 0)
      .map(charge => findLinesTo(layers, charge).length);
    expect(solver.isComplete()).toBe(false);
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(3);
  });

  test('adds no lines in a frame that touch events skip', () => {
    const { layers, runFrame } = startDrag();
    expect(runFrame(lastRequest).lineBatches).toBe(layers.lineBatches);
  });

  test.each([
    ['rests', lastRequest],
    ['lifts', endGesture(lastRequest)],
  ])('reaches the one-shot result when the finger %s', (_, finalRequest) => {
    const layers = getLast(startDrag().runUntilComplete(finalRequest));
    expect(measureDifference(layers, solveLayers(finalRequest))).toBeLessThan(
      1e-9,
    );
  });

  test('returns to the same subset when a new gesture interrupts the release', () => {
    const { layers, runFrame } = startDrag();
    runFrame(endGesture(lastRequest));
    const resumed = runFrame(dragRequests[0]);
    const stillCharge = request.charges[2];
    expect(findLinesFrom(resumed, stillCharge)).toHaveLength(
      findLinesFrom(layers, stillCharge).length,
    );
  });

  test('leaves nothing behind when a preset replaces it', () => {
    const preset = loadRequest('dipole');
    const layers = getLast(startDrag().runUntilComplete(preset));
    expect(measureDifference(layers, solveLayers(preset))).toBe(0);
  });
});

describe('a drag that fits the budget', () => {
  const request = loadRequest('hollow-sphere');

  test('draws every line in every frame', () => {
    const driver = createFrameDriver();
    driver.runUntilComplete(request);
    const frames = driver.runFrames(createDragFrames(request, 5));
    expect(frames.map(layers => getLines(layers).length)).toEqual(
      Array(5).fill(96),
    );
    expect(new Set(frames.map(layers => layers.lineBatches)).size).toBe(5);
  });

  test('is not thinned by one slow frame', () => {
    const { runFrame } = createFrameDriver();
    const [first, second, third] = createDragFrames(request, 3);
    const frames = [
      runFrame(first, Infinity),
      runFrame(second, 2),
      runFrame(third),
    ];
    expect(frames.map(layers => getLines(layers).length)).toEqual([96, 96, 96]);
  });
});

describe('on a device that needs several frames for the grid', () => {
  const request = createRequest(createPair(1, -2));

  test('the previous layers stay until their replacements are ready', () => {
    const driver = createFrameDriver(2);
    const before = driver.solveCompletely(request);
    const { contours, heat } = driver.runFrame(loadRequest('capacitor'));
    expect(contours).toBe(before.contours);
    expect(heat).toBe(before.heat);
  });

  test.each(['contours', 'heat'] as const)(
    'a continuous drag still updates the %s',
    layerName => {
      const frames = createFrameDriver(2).runFrames(
        createDragFrames(request, 40),
      );
      const versionCount = new Set(frames.map(layers => layers[layerName]))
        .size;
      expect(versionCount).toBeGreaterThan(5);
      expect(versionCount).toBeLessThan(20);
    },
  );

  test('a drag of two charges at once still updates the contours', () => {
    const requests = createDragFrames(request, 40).map((frame, index) => ({
      ...frame,
      charges: [frame.charges[0], createCharge(-2, 0.65, 0.5 + 0.002 * index)],
    }));
    const frames = createFrameDriver(2).runFrames(requests);
    expect(new Set(frames.map(layers => layers.contours)).size).toBeGreaterThan(
      5,
    );
  });
});
