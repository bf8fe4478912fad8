import fc from 'fast-check';
import { addCharge } from '../../../src/redux/flows/editing';
import {
  deleteScene,
  duplicateScene,
  loadLibrary,
  openScene,
  renameScene,
} from '../../../src/redux/flows/library';
import { saveSceneAs } from '../../../src/redux/flows/saving';
import type { Scene } from '../../../src/utils/scene/types';
import { MemoryStorage } from '../../support/memoryStorage';
import { omitIdsAndDates } from '../../support/sceneFiles';
import { CONFIRM, DISCARD, enterName, launchApp } from '../../support/testApp';

const OPERATIONS = [
  'save',
  'saveAs',
  'open',
  'rename',
  'duplicate',
  'delete',
  'relaunch',
  'corruptIndex',
] as const;

/** Returns the scenes as the app confirmed them to the user, by id. */
async function runOperations(
  storage: MemoryStorage,
  operations: (typeof OPERATIONS)[number][],
) {
  const confirmedScenes = new Map<string, Scene>();
  let app = await launchApp(storage);
  for (const [index, operation] of operations.entries()) {
    const target = [...confirmedScenes.values()][index % confirmedScenes.size];
    if (operation === 'relaunch') {
      app = await launchApp(storage);
    } else if (operation === 'corruptIndex') {
      storage.entries.set('scenes:index', '[{');
    } else if (operation === 'save' || operation === 'saveAs' || !target) {
      app.dispatch(addCharge(1));
      const name =
        operation === 'save' ? app.getScene().name : `Scene ${index}`;
      if (await app.dispatch(saveSceneAs(name))) {
        confirmedScenes.set(app.getScene().id, app.getScene());
      }
    } else if (operation === 'open') {
      await app.runFlow(openScene(target.id), DISCARD);
    } else if (operation === 'duplicate') {
      await app.runFlow(duplicateScene(target.id));
    } else if (operation === 'rename') {
      await app.runFlow(renameScene(target), enterName(`Renamed ${index}`));
      if (!app.getNotice()) {
        confirmedScenes.set(target.id, { ...target, name: `Renamed ${index}` });
      }
    } else {
      await app.runFlow(deleteScene(target), CONFIRM);
      if (!app.getNotice()) {
        confirmedScenes.delete(target.id);
      }
    }
  }
  return confirmedScenes;
}

async function expectScenesToOpen(
  storage: MemoryStorage,
  scenes: Iterable<Scene>,
) {
  const app = await launchApp(storage);
  await app.dispatch(loadLibrary());
  const listedIds = app.getState().library.scenes.map(summary => summary.id);
  for (const expected of scenes) {
    expect(listedIds).toContain(expected.id);
    await app.runFlow(openScene(expected.id));
    expect(omitIdsAndDates(app.getScene())).toEqual(omitIdsAndDates(expected));
  }
}

test('every confirmed scene opens whole, whichever storage call fails', async () => {
  const arbitraryOperations = fc.array(fc.constantFrom(...OPERATIONS), {
    minLength: 4,
    maxLength: 9,
  });
  await fc.assert(
    fc.asyncProperty(arbitraryOperations, async operations => {
      const healthyStorage = new MemoryStorage();
      await runOperations(healthyStorage, operations);
      for (
        let callNumber = 1;
        callNumber <= healthyStorage.calls.length;
        callNumber++
      ) {
        const storage = new MemoryStorage();
        storage.shouldFail = () => storage.calls.length === callNumber;
        const confirmedScenes = await runOperations(storage, operations);
        storage.shouldFail = () => false;
        await expectScenesToOpen(storage, confirmedScenes.values());
      }
    }),
    { seed: 4, numRuns: 25 },
  );
}, 60000);
