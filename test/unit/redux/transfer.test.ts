import fc from 'fast-check';
import {
  importSceneFile,
  pickAndImportFile,
} from '../../../src/redux/flows/importing';
import { readScene } from '../../../src/redux/flows/library';
import { saveSceneAs } from '../../../src/redux/flows/saving';
import { shareImage, shareSceneFile } from '../../../src/redux/flows/sharing';
import { arbitraryEdits } from '../../support/arbitraryEdits';
import { createFileText, omitIdsAndDates } from '../../support/sceneFiles';
import {
  CANCEL,
  CONFIRM,
  createTextFile,
  launchApp,
  type TestApp,
} from '../../support/testApp';

async function exportOpenScene(app: TestApp) {
  await app.dispatch(saveSceneAs(app.getScene().name));
  await app.dispatch(shareSceneFile(app.getScene().id));
  return app.services.share.shareFile.mock.lastCall[0];
}

async function importText(app: TestApp, text: string) {
  await app.runFlow(importSceneFile(createTextFile(text)), CONFIRM);
  const stored = await app.dispatch(
    readScene(app.getState().library.scenes[0].id),
  );
  return stored!.scene;
}

test('export then import changes nothing but ids and dates', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryEdits, async edits => {
      const sender = await launchApp();
      for (const applyEdit of edits) {
        await applyEdit(sender);
      }
      const imported = await importText(
        await launchApp(),
        (await exportOpenScene(sender)).content,
      );
      expect(omitIdsAndDates(imported)).toEqual(
        omitIdsAndDates(sender.getScene()),
      );
    }),
    { seed: 2, numRuns: 60 },
  );
});

test('an imported scene gets new ids', async () => {
  const app = await launchApp();
  const original = await app.editAndSave('Lab 1');
  const imported = await importText(app, (await exportOpenScene(app)).content);
  expect(imported.id).not.toBe(original.id);
  expect(imported.charges[0].id).not.toBe(original.charges[0].id);
});

test('a name with path syntax gets a safe file name and survives the round trip', async () => {
  const app = await launchApp();
  await app.editAndSave('../a/b: 100%?#');
  const file = await exportOpenScene(app);
  expect(file.fileName).toBe('a b 100.efield.json');
  expect((await importText(await launchApp(), file.content)).name).toBe(
    '../a/b: 100%?#',
  );
});

test('a 40-character name imported twice ends in "(imported)" within the limit', async () => {
  const app = await launchApp();
  const text = createFileText({ name: 'n'.repeat(40), charges: [] });
  await importText(app, text);
  expect((await importText(app, text)).name).toBe(
    `${'n'.repeat(29)} (imported)`,
  );
});

test('a declined import stores nothing', async () => {
  const app = await launchApp();
  await app.runFlow(
    importSceneFile(createTextFile(createFileText({ charges: [] }))),
    CANCEL,
  );
  expect(app.storage.entries.size).toBe(0);
});

test('an invalid file is reported and stores nothing', async () => {
  const app = await launchApp();
  const prompts = await app.runFlow(
    importSceneFile(createTextFile('{')),
    CONFIRM,
  );
  expect(prompts).toMatchObject([{ title: 'This file is not a valid scene' }]);
  expect(app.storage.entries.size).toBe(0);
});

test('a cancelled picker shows nothing', async () => {
  const app = await launchApp();
  app.services.files.pickFile.mockResolvedValue(null);
  expect(await app.runFlow(pickAndImportFile())).toEqual([]);
  expect(app.getNotice()).toBeUndefined();
});

test('a failed capture is reported and shares nothing', async () => {
  const app = await launchApp();
  await app.dispatch(
    shareImage(() => Promise.reject(new Error('Injected capture failure'))),
  );
  expect(app.getNotice()).toBe('Could not create image');
  expect(app.services.share.shareFile).not.toHaveBeenCalled();
});
