import { addCharge } from '../../../src/redux/flows/editing';
import {
  deleteScene,
  duplicateScene,
  readScene,
  renameScene,
} from '../../../src/redux/flows/library';
import { clearScene } from '../../../src/redux/flows/newScenes';
import { saveSceneAs } from '../../../src/redux/flows/saving';
import {
  CANCEL,
  CONFIRM,
  enterName,
  launchApp,
  type TestApp,
} from '../../support/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

async function readStoredScene(id: string) {
  return (await app.dispatch(readScene(id)))?.scene;
}

test('saving under the same name updates the scene', async () => {
  const { id } = await app.editAndSave('Lab 1');
  await app.editAndSave('Lab 1');
  expect(await app.listNames()).toEqual(['Lab 1']);
  expect((await readStoredScene(id))?.charges).toHaveLength(2);
});

test('saving under a new name leaves the original unchanged', async () => {
  const original = await app.editAndSave('Lab 1');
  await app.editAndSave('Lab 2');
  expect(await app.listNames()).toEqual(['Lab 1', 'Lab 2']);
  expect(await readStoredScene(original.id)).toEqual(original);
});

test('saving never overwrites another scene with the same name', async () => {
  const original = await app.editAndSave('Lab 1');
  await app.runFlow(clearScene());
  await app.editAndSave('Lab 1');
  expect(await app.listNames()).toEqual(['Lab 1', 'Lab 1']);
  expect(await readStoredScene(original.id)).toEqual(original);
});

test('an edit made during a save stays unsaved', async () => {
  const save = app.dispatch(saveSceneAs('Lab 1'));
  app.dispatch(addCharge(1));
  await save;
  expect(app.isUnsaved()).toBe(true);
});

test('renaming the open scene renames it in the workspace', async () => {
  await app.runFlow(
    renameScene(await app.editAndSave('Lab 1')),
    enterName('Lab 2'),
  );
  expect(await app.listNames()).toEqual(['Lab 2']);
  expect(app.getScene().name).toBe('Lab 2');
});

test('deleting the open scene makes it unsaved', async () => {
  await app.runFlow(deleteScene(await app.editAndSave('Lab 1')), CONFIRM);
  expect(await app.listNames()).toEqual([]);
  expect(app.isUnsaved()).toBe(true);
});

test('cancelling a deletion keeps the scene', async () => {
  await app.runFlow(deleteScene(await app.editAndSave('Lab 1')), CANCEL);
  expect(await app.listNames()).toEqual(['Lab 1']);
});

test('a duplicate of a 40-character name reads back', async () => {
  await app.runFlow(
    duplicateScene((await app.editAndSave('🧲'.repeat(40))).id),
  );
  const duplicate = await readStoredScene(app.getState().library.scenes[0].id);
  expect(duplicate?.name).toBe(`${'🧲'.repeat(33)} (copy)`);
});
