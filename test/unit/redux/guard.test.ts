import {
  chargeRemoved,
  displayChanged,
  emitterChanged,
} from '../../../src/redux/editor/editorSlice';
import { addCharge } from '../../../src/redux/flows/editing';
import { openScene } from '../../../src/redux/flows/library';
import {
  clearScene,
  loadPreset,
  startDemonstration,
} from '../../../src/redux/flows/newScenes';
import { saveCurrentScene } from '../../../src/redux/flows/saving';
import { DEMONSTRATIONS } from '../../../src/utils/scene/demonstrations';
import { PRESETS } from '../../../src/utils/scene/presets';
import {
  CANCEL,
  CONFIRM,
  DISCARD,
  enterName,
  launchApp,
  type TestApp,
} from '../../support/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
  await app.runFlow(loadPreset(PRESETS[0]));
});

describe('the guard is silent', () => {
  test('for an untouched preset', async () => {
    expect(await app.runFlow(clearScene())).toEqual([]);
  });

  test('for an empty canvas', async () => {
    app.dispatch(chargeRemoved(app.getScene().charges[0].id));
    expect(await app.runFlow(clearScene())).toEqual([]);
  });

  test('when only layers and the playback speed changed', async () => {
    app.dispatch(
      displayChanged({ changes: { showHeatmap: true, showLabels: true } }),
    );
    app.dispatch(emitterChanged({ changes: { timeScale: 1 } }));
    expect(await app.runFlow(clearScene())).toEqual([]);
  });
});

describe('with unsaved work', () => {
  beforeEach(() => app.dispatch(addCharge(-1)));

  test.each([
    ['Open', openScene('any')],
    ['a preset', loadPreset(PRESETS[1])],
    ['a demonstration', startDemonstration(DEMONSTRATIONS[0], jest.fn())],
    ['Clear', clearScene()],
  ])('%s asks first, and Cancel keeps the scene', async (_, flow) => {
    const expected = app.getScene();
    expect(await app.runFlow(flow, CANCEL)).toMatchObject([
      { kind: 'unsavedChanges' },
    ]);
    expect(app.getScene()).toBe(expected);
  });

  test('Discard proceeds without saving', async () => {
    await app.runFlow(clearScene(), DISCARD);
    expect(app.getScene().charges).toEqual([]);
    expect(await app.listNames()).toEqual([]);
  });

  test('Save writes the scene and proceeds', async () => {
    await app.runFlow(clearScene(), CONFIRM, enterName('Lab 1'));
    expect(app.getScene().charges).toEqual([]);
    expect(await app.listNames()).toEqual(['Lab 1']);
  });

  test('cancelling the name keeps the scene', async () => {
    await app.runFlow(clearScene(), CONFIRM, CANCEL);
    expect(app.getScene().charges).toHaveLength(2);
  });

  test('a failed write stops the waiting command and keeps the scene unsaved', async () => {
    app.storage.shouldFail = method => method === 'setMany';
    await app.runFlow(clearScene(), CONFIRM, enterName('Lab 1'));
    expect(app.getScene().charges).toHaveLength(2);
    expect(app.isUnsaved()).toBe(true);
    expect(app.getNotice()).toBe('Could not save');
  });

  test('the name typed for a failed write is offered again', async () => {
    app.storage.shouldFail = method => method === 'setMany';
    await app.runFlow(saveCurrentScene(), enterName('Lab 1'));
    expect(await app.runFlow(saveCurrentScene())).toMatchObject([
      { sceneName: 'Lab 1' },
    ]);
  });
});
