import fc from 'fast-check';
import * as editor from '../../src/redux/editor/editorSlice';
import { addCharge } from '../../src/redux/flows/editing';
import {
  clearScene,
  loadPreset,
  startDemonstration,
} from '../../src/redux/flows/newScenes';
import { saveSceneAs } from '../../src/redux/flows/saving';
import { convertDegreesToAngle } from '../../src/utils/scene/angles';
import * as values from '../../src/utils/scene/controlValues';
import { DEMONSTRATIONS } from '../../src/utils/scene/demonstrations';
import { TIME_SCALES } from '../../src/utils/scene/limits';
import { PRESETS } from '../../src/utils/scene/presets';
import { getNameError } from '../../src/utils/scene/text';
import { DISCARD, type TestApp } from './testApp';

type Edit = (app: TestApp) => unknown;

function mapToEdit<Value>(
  arbitrary: fc.Arbitrary<Value>,
  applyEdit: (app: TestApp, value: Value) => unknown,
): fc.Arbitrary<Edit> {
  return arbitrary.map(value => app => applyEdit(app, value));
}

function getFirstChargeId(app: TestApp) {
  return app.getScene().charges[0]?.id;
}

const coordinate = fc.oneof(
  fc.constant(0.5),
  fc.integer({ min: -30000, max: 30000 }).map(value => value / 997),
);
const position = fc.record({ x: coordinate, y: coordinate });

const sceneName = fc
  .oneof(
    fc.string({ unit: 'binary', maxLength: 40 }),
    fc.constant('🧲'.repeat(40)),
  )
  .map(text => text.trim())
  .filter(name => getNameError(name) === null);

const emitterChanges = fc.record(
  {
    angle: fc.constantFrom(...values.DEGREE_VALUES).map(convertDegreesToAngle),
    testSign: fc.constantFrom(1, -1),
    mode: fc.constantFrom('auto', 'pulse'),
    rate: fc.constantFrom(...values.RATE_VALUES),
    damped: fc.boolean(),
    damping: fc.constantFrom(...values.DAMPING_VALUES),
    speed: fc.constantFrom(...values.SPEED_VALUES),
    spread: fc.constantFrom(...values.SPREAD_VALUES),
    timeScale: fc.constantFrom(...TIME_SCALES),
    limited: fc.boolean(),
  },
  { requiredKeys: [] },
);

const displayChanges = fc.record({
  showHeatmap: fc.boolean(),
  showLabels: fc.boolean(),
  lineDensity: fc.constantFrom('low', 'medium', 'high'),
  heatScale: fc.constantFrom('linear', 'log'),
  equipotentialLevels: fc.constantFrom(...values.LEVEL_COUNT_VALUES),
});

/** Sequences of everything that the controls can do to the open scene. */
export const arbitraryEdits = fc.array(
  fc.oneof(
    mapToEdit(fc.option(position, { nil: undefined }), (app, point) =>
      app.dispatch(addCharge(-1, point)),
    ),
    mapToEdit(position, (app, point) =>
      app.dispatch(
        editor.chargeMoved({ id: getFirstChargeId(app), position: point }),
      ),
    ),
    mapToEdit(fc.constantFrom(...values.STRENGTH_VALUES), (app, q) =>
      app.dispatch(editor.strengthChanged({ id: getFirstChargeId(app), q })),
    ),
    mapToEdit(
      fc.string({ unit: 'binary', maxLength: 20, size: 'max' }),
      (app, text) =>
        app.dispatch(editor.labelTyped({ id: getFirstChargeId(app), text })),
    ),
    mapToEdit(emitterChanges, (app, changes) =>
      app.dispatch(editor.emitterChanged({ changes })),
    ),
    mapToEdit(displayChanges, (app, changes) =>
      app.dispatch(editor.displayChanged({ changes })),
    ),
    mapToEdit(fc.constantFrom(...PRESETS), (app, preset) =>
      app.runFlow(loadPreset(preset), DISCARD),
    ),
    mapToEdit(fc.constantFrom(...DEMONSTRATIONS), (app, demonstration) =>
      app.runFlow(startDemonstration(demonstration, jest.fn()), DISCARD),
    ),
    mapToEdit(sceneName, (app, name) => app.dispatch(saveSceneAs(name))),
    fc.constantFrom<Edit>(
      app => app.dispatch(editor.chargeRemoved(getFirstChargeId(app))),
      app => app.dispatch(editor.lawChanged('rod')),
      app => app.dispatch(editor.editUndone()),
      app => app.dispatch(editor.editRedone()),
      app => app.runFlow(clearScene(), DISCARD),
    ),
  ),
  { maxLength: 25, size: 'max' },
);
