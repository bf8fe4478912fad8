import fc from 'fast-check';
import {
  addCharge,
  changeDisplaySetting,
} from '../../../src/redux/flows/editing';
import { themeChanged } from '../../../src/redux/settingsSlice';
import { panelOpened } from '../../../src/redux/uiSlice';
import { arbitraryEdits } from '../../support/arbitraryEdits';
import { MemoryStorage } from '../../support/memoryStorage';
import { launchApp, type TestApp } from '../../support/testApp';

jest.useFakeTimers();

async function launchWithAutosave(storage?: MemoryStorage) {
  const app = await launchApp(storage);
  app.startPersistence();
  return app;
}

async function relaunchApp(app: TestApp) {
  app.enterBackground();
  await jest.advanceTimersByTimeAsync(0);
  return launchApp(app.storage);
}

test('the draft is written half a second after an edit', async () => {
  const app = await launchWithAutosave();
  app.dispatch(addCharge(1));
  await jest.advanceTimersByTimeAsync(499);
  expect(app.storage.entries.has('draft')).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(app.storage.entries.has('draft')).toBe(true);
});

test('an unnamed draft is restored as unsaved', async () => {
  const app = await launchWithAutosave();
  app.dispatch(addCharge(1));
  const relaunched = await relaunchApp(app);
  expect(relaunched.getScene()).toEqual(app.getScene());
  expect(relaunched.isUnsaved()).toBe(true);
});

test('a saved scene is restored as saved', async () => {
  const app = await launchWithAutosave();
  await app.editAndSave('Lab 1');
  const relaunched = await relaunchApp(app);
  expect(relaunched.getScene().name).toBe('Lab 1');
  expect(relaunched.isUnsaved()).toBe(false);
});

test('every reachable document reads back from the draft', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryEdits, async edits => {
      const app = await launchWithAutosave();
      app.dispatch(addCharge(1));
      for (const applyEdit of edits) {
        await applyEdit(app);
      }
      const relaunched = await relaunchApp(app);
      expect(relaunched.getState().editor.document).toEqual(
        app.getState().editor.document,
      );
    }),
    { seed: 3, numRuns: 100 },
  );
});

test('a failed draft write is reported', async () => {
  const app = await launchWithAutosave();
  app.storage.shouldFail = () => true;
  app.dispatch(addCharge(1));
  await jest.advanceTimersByTimeAsync(500);
  expect(app.getNotice()).toBe('Could not save');
});

test('a failed draft write is retried in the background', async () => {
  const app = await launchWithAutosave();
  app.storage.shouldFail = () => true;
  app.dispatch(addCharge(1));
  await jest.advanceTimersByTimeAsync(500);
  app.storage.shouldFail = () => false;
  expect((await relaunchApp(app)).getScene().charges).toHaveLength(1);
});

describe.each([
  ['unparseable', false],
  ['unreadable', true],
])('an %s draft', (_, isReadFailing) => {
  async function launchWithBadDraft() {
    const storage = new MemoryStorage({ draft: '{"charges": [' });
    storage.shouldFail = () => isReadFailing;
    const app = await launchWithAutosave(storage);
    storage.shouldFail = () => false;
    return app;
  }

  test('is not overwritten before an edit', async () => {
    const app = await launchWithBadDraft();
    app.dispatch(panelOpened('emitter'));
    await relaunchApp(app);
    expect(app.storage.entries.get('draft')).toBe('{"charges": [');
  });

  test('moves to a backup key at the first edit', async () => {
    const app = await launchWithBadDraft();
    app.dispatch(addCharge(1));
    expect((await relaunchApp(app)).getScene().charges).toHaveLength(1);
    expect([...app.storage.entries]).toContainEqual([
      expect.stringMatching(/^draft:backup:/),
      '{"charges": [',
    ]);
  });
});

test('a fresh start uses the stored settings', async () => {
  const app = await launchWithAutosave();
  app.dispatch(changeDisplaySetting({ lineDensity: 'high' }));
  app.dispatch(themeChanged('dark'));
  await jest.advanceTimersByTimeAsync(500);
  app.storage.entries.delete('draft');
  const relaunched = await launchApp(app.storage);
  expect(relaunched.getScene().display.lineDensity).toBe('high');
  expect(relaunched.getState().settings.theme).toBe('dark');
});
