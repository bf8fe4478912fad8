import { DragTracker } from '../../../src/utils/interaction/dragTracker';
import {
  getDraggedAim,
  getHandlePoint,
} from '../../../src/utils/interaction/emitterHandle';
import {
  convertToScreen,
  fitViewport,
} from '../../../src/utils/interaction/viewport';
import { computeWorkspaceLayout } from '../../../src/utils/interaction/workspaceLayout';
import {
  containsPoint,
  getDistance,
  getPolarPoint,
  type Point,
} from '../../../src/utils/physics/geometry';
import { readReferenceScene } from '../../support/sceneFiles';

const scene = readReferenceScene('Dipole');
const layout = computeWorkspaceLayout(
  { width: 400, height: 800 },
  { top: 47, right: 0, bottom: 34, left: 0 },
);
const viewport = fitViewport(scene, layout, layout.freeArea);
const [positive, negative] = scene.charges.map(charge =>
  convertToScreen(viewport, charge),
);
const marker = convertToScreen(viewport, scene.emitter);

function createTracker(charges = scene.charges) {
  const onComplete = jest.fn();
  const context = {
    scene: { ...scene, charges },
    layout,
    viewport,
    isEmitterVisible: true,
  };
  return {
    tracker: new DragTracker(context, jest.fn(), onComplete),
    onComplete,
  };
}

function performDrag(start: Point, end: Point) {
  const { tracker, onComplete } = createTracker();
  tracker.pressPointer(0, start);
  tracker.movePointer(0, end);
  tracker.releasePointer(0, end);
  return onComplete.mock.lastCall?.[0];
}

describe('a charge', () => {
  test('is selected by a slightly unsteady tap', () => {
    expect(performDrag(positive, getPolarPoint(positive, 1, 4))).toEqual({
      kind: 'chargeTapped',
      chargeId: 'c1',
    });
  });

  test('keeps its grab offset', () => {
    const { position } = performDrag(
      getPolarPoint(positive, 0, 15),
      getPolarPoint(positive, 0, 55),
    );
    expect(position.x).toBeCloseTo(0.45, 9);
  });

  test.each([
    ['the edge band', { x: 10, y: 400 }],
    ['the toolbar', { x: 200, y: layout.toolbar.minY + 5 }],
  ])('is removed in %s', (_, end) => {
    expect(performDrag(positive, end)).toEqual({
      kind: 'chargeRemoved',
      chargeId: 'c1',
    });
  });

  test.each([
    ['the title strip', { x: 200, y: layout.titleStrip.minY + 5 }],
    ['the emitter bar', { x: 350, y: layout.emitterBar.minY + 5 }],
    ['the status bar', { x: 200, y: 30 }],
  ])('cannot be left under %s', (_, end) => {
    const { position } = performDrag(positive, end);
    expect(
      containsPoint(layout.freeArea, convertToScreen(viewport, position)),
    ).toBe(true);
  });

  test('is removed beyond the toolbar', () => {
    expect(
      performDrag(positive, { x: 200, y: layout.toolbar.maxY + 5 }).kind,
    ).toBe('chargeRemoved');
  });

  test('previews its removal before the release', () => {
    const { tracker } = createTracker();
    tracker.pressPointer(0, positive);
    tracker.movePointer(0, { x: 5, y: 400 });
    expect(tracker.getPreview()).toMatchObject({
      charges: [{ id: 'c2' }],
      pendingRemovals: [{ id: 'c1' }],
    });
  });

  test('is unchanged by a cancelled drag', () => {
    const { tracker, onComplete } = createTracker();
    tracker.pressPointer(0, positive);
    tracker.movePointer(0, marker);
    tracker.cancelAll();
    tracker.releasePointer(0, marker);
    expect(onComplete).not.toHaveBeenCalled();
  });

  test('wins over a neighbour when it is nearer', () => {
    const { tracker, onComplete } = createTracker([
      scene.charges[0],
      { ...scene.charges[1], x: 0.38 },
    ]);
    tracker.pressPointer(0, positive);
    tracker.releasePointer(0, positive);
    expect(onComplete).toHaveBeenCalledWith({
      kind: 'chargeTapped',
      chargeId: 'c1',
    });
  });
});

test('two fingers move two charges', () => {
  const { tracker } = createTracker();
  [positive, negative].forEach((start, id) => {
    tracker.pressPointer(id, start);
    tracker.movePointer(id, { x: start.x, y: start.y + 40 });
  });
  expect(tracker.getPreview().charges).toMatchObject([
    { y: expect.closeTo(0.6) },
    { y: expect.closeTo(0.6) },
  ]);
});

test('the emitter stops short of the edge', () => {
  const { changes } = performDrag(marker, { x: 900, y: marker.y });
  expect(convertToScreen(viewport, changes).x).toBeCloseTo(400 - 32);
});

describe('the emitter handle', () => {
  function dragHandle(speed: number, angle: number, pull: number) {
    const aim = { angle: 0, speed };
    const start = getHandlePoint(marker, aim, layout.freeArea);
    return getDraggedAim(
      aim,
      marker,
      start,
      getPolarPoint(marker, angle, getDistance(marker, start) + pull),
    );
  }

  test.each([-30, 0, 30])(
    'aims without changing the speed at a radial error of %d pt',
    pull => {
      expect(dragHandle(1.45, 2, pull)).toEqual({
        angle: expect.closeTo(2),
        speed: 1.45,
      });
    },
  );

  test('reaches the top speed with a long outward pull', () => {
    expect(dragHandle(0, 0, 190).speed).toBe(40);
  });

  test('returns to rest when pushed into the marker', () => {
    expect(dragHandle(24, 0, -80).speed).toBe(0);
  });

  test('stays on screen when it points at an edge', () => {
    const handle = getHandlePoint(
      { x: 368, y: 400 },
      { angle: 0, speed: 40 },
      layout.freeArea,
    );
    expect(handle).toEqual({ x: 388, y: 400 });
  });
});
