import * as editor from '../../../src/redux/editor/editorSlice';
import { selectIsEmitterVisible } from '../../../src/redux/editor/selectors';
import { addCharge } from '../../../src/redux/flows/editing';
import { openScene } from '../../../src/redux/flows/library';
import { clearScene, loadPreset } from '../../../src/redux/flows/newScenes';
import { panelOpened } from '../../../src/redux/uiSlice';
import { getDistance } from '../../../src/utils/physics/geometry';
import { DEFAULT_EMITTER } from '../../../src/utils/scene/defaults';
import { PRESETS } from '../../../src/utils/scene/presets';
import { launchApp, type TestApp } from '../../support/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

function addCharges(count: number, position?: { x: number; y: number }) {
  for (let index = 0; index < count; index++) {
    app.dispatch(addCharge(1, position));
  }
  return app.getScene().charges;
}

function getMinSeparation(points: { x: number; y: number }[]) {
  return Math.min(
    ...points.flatMap((point, index) =>
      points.slice(0, index).map(other => getDistance(point, other)),
    ),
  );
}

function sweepStrength(id: string, strengths: number[]) {
  strengths.forEach(q =>
    app.dispatch(editor.strengthChanged({ id, q, isSliding: true })),
  );
  app.dispatch(editor.editGroupEnded());
}

describe('adding charges', () => {
  test('stops at 30', () => {
    expect(addCharges(31)).toHaveLength(30);
  });

  test('finds a free position for each tap', () => {
    expect(getMinSeparation(addCharges(30))).toBeGreaterThanOrEqual(0.06);
  });

  test('offsets a charge that is dropped on another by 0.02', () => {
    expect(getMinSeparation(addCharges(2, { x: 0.3, y: 0.3 }))).toBeCloseTo(
      0.02,
      9,
    );
  });

  test('separates repeated drops on one point', () => {
    expect(
      getMinSeparation(addCharges(30, { x: 10.5, y: 10.5 })),
    ).toBeGreaterThanOrEqual(0.01);
  });
});

describe('undo', () => {
  test('reaches back exactly 100 steps', () => {
    const [{ id }] = addCharges(1);
    for (let step = 1; step <= 120; step++) {
      app.dispatch(
        editor.chargeMoved({ id, position: { x: step / 100, y: 0 } }),
      );
    }
    for (let step = 1; step <= 120; step++) {
      app.dispatch(editor.editUndone());
    }
    expect(app.getScene().charges[0].x).toBe(0.2);
  });

  test('treats each slider sweep as one step', () => {
    const [{ id }] = addCharges(1);
    sweepStrength(id, [2, 3]);
    sweepStrength(id, [4, 5, 6]);
    app.dispatch(editor.editUndone());
    expect(app.getScene().charges[0].q).toBe(3);
  });

  test('skips a sweep that ends where it began', () => {
    sweepStrength(addCharges(1)[0].id, [2, 1]);
    app.dispatch(editor.editUndone());
    expect(app.getScene().charges).toEqual([]);
  });

  test('treats a typed label as one step', () => {
    const [{ id }] = addCharges(1);
    ['a', 'ab', 'abc'].forEach(text =>
      app.dispatch(editor.labelTyped({ id, text })),
    );
    app.dispatch(editor.editUndone());
    expect(app.getScene().charges[0].label).toBeNull();
  });

  test('is reversed by redo', () => {
    const expected = addCharges(2);
    app.dispatch(editor.editUndone());
    app.dispatch(editor.editRedone());
    expect(app.getScene().charges).toEqual(expected);
  });

  test('cannot be redone after a new edit', () => {
    addCharges(1);
    app.dispatch(editor.editUndone());
    app.dispatch(addCharge(-1));
    app.dispatch(editor.editRedone());
    expect(app.getScene().charges).toMatchObject([{ q: -1 }]);
  });

  test('of a preset restores the earlier scene as saved', async () => {
    const expected = await app.editAndSave('Lab 1');
    await app.runFlow(loadPreset(PRESETS[1]));
    app.dispatch(editor.editUndone());
    expect(app.getScene()).toEqual(expected);
    expect(app.isUnsaved()).toBe(false);
  });

  test('past a save keeps the name and makes the scene unsaved', async () => {
    await app.editAndSave('Lab 1');
    app.dispatch(editor.editUndone());
    expect(app.getScene().name).toBe('Lab 1');
    expect(app.isUnsaved()).toBe(true);
  });

  test('leaves a stream running', () => {
    app.dispatch(editor.emitterChanged({ changes: { mode: 'auto' } }));
    addCharges(1);
    app.dispatch(editor.runningChanged(true));
    app.dispatch(editor.editUndone());
    expect(app.getScene().emitter.running).toBe(true);
  });

  test('has no history after Open', async () => {
    await app.runFlow(openScene((await app.editAndSave('Lab 1')).id));
    expect(app.getState().editor.past).toEqual([]);
  });
});

describe('the emitter', () => {
  test('starts without making the scene unsaved', async () => {
    app.dispatch(editor.emitterChanged({ changes: { mode: 'auto' } }));
    await app.editAndSave('Lab 1');
    app.dispatch(editor.runningChanged(true));
    expect(app.isUnsaved()).toBe(false);
  });

  test('stops when its mode changes', () => {
    app.dispatch(editor.emitterChanged({ changes: { mode: 'auto' } }));
    app.dispatch(editor.runningChanged(true));
    app.dispatch(editor.emitterChanged({ changes: { mode: 'pulse' } }));
    expect(app.getScene().emitter.running).toBe(false);
  });

  test('keeps its sign but not its speed when a preset loads', async () => {
    app.dispatch(
      editor.emitterChanged({ changes: { testSign: -1, speed: 5 } }),
    );
    await app.runFlow(loadPreset(PRESETS[0]));
    expect(app.getScene().emitter).toMatchObject({ testSign: -1, speed: 0 });
  });

  test('is reset and hidden by Clear', async () => {
    app.dispatch(panelOpened('emitter'));
    app.dispatch(editor.emitterChanged({ changes: { mode: 'auto', rate: 9 } }));
    app.dispatch(editor.runningChanged(true));
    await app.runFlow(clearScene());
    expect(app.getScene().emitter).toEqual(DEFAULT_EMITTER);
    expect(selectIsEmitterVisible(app.getState())).toBe(false);
  });
});
