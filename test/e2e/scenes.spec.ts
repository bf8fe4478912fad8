import type { AppDriver } from '../../dev/driver/appDriver';
import { writeStoredValues } from '../../dev/driver/storage';
import { omitIdsAndDates, readFixture } from '../support/sceneFiles';
import { expect, getCharges, test } from './support/fixtures';

const EMPTY_STATE = 'No saved scenes yet. Build a layout and tap Save.';

async function savePreset(
  app: AppDriver,
  presetName: string,
  sceneName: string,
) {
  await app.loadPreset(presetName);
  await app.runCommand('Scenes');
  await app.tapButton('Save current');
  await app.submitName(sceneName);
}

async function runSceneAction(
  app: AppDriver,
  sceneName: string,
  action: string,
) {
  await app.tapButton(`Actions for ${sceneName}`);
  await app.tapControl('menuitem', action);
}

test('a fresh install has an empty list', async ({ app }) => {
  await app.runCommand('Scenes');
  await expect(app.page.getByText(EMPTY_STATE)).toBeVisible();
});

test('a modified scene prompts before another opens, and reopens as saved', async ({
  app,
}) => {
  await savePreset(app, 'Quadrupole', 'Other');
  await app.goBack();
  await savePreset(app, 'Dipole', 'Lab 1');
  await app.goBack();
  await app.dragPointer(
    app.getScreenPoint(0.35, 0.5),
    app.getScreenPoint(0.2, 0.7),
  );

  await app.runCommand('Scenes');
  await app.tapRow('Open Other');
  await expect(app.page.getByRole('alertdialog')).toContainText(
    '“Lab 1” has unsaved changes',
  );
  await app.tapButton('Discard');
  await expect(getCharges(app)).toHaveCount(4);

  await app.runCommand('Scenes');
  await app.tapRow('Open Lab 1');
  await expect(getCharges(app).first()).toHaveAccessibleName(/x 0.35, y 0.5$/);
});

test('a deleted scene leaves the list', async ({ app }) => {
  await savePreset(app, 'Dipole', 'Lab 1');
  await runSceneAction(app, 'Lab 1', 'Delete');
  await app.tapButton('Delete');
  await expect(app.page.getByText(EMPTY_STATE)).toBeVisible();
});

test('a duplicate can be renamed', async ({ app }) => {
  await savePreset(app, 'Dipole', 'Lab 1');
  await runSceneAction(app, 'Lab 1', 'Duplicate');
  await runSceneAction(app, 'Lab 1 (copy)', 'Rename');
  await app.submitName('Lab 2', 'Rename');
  await expect(app.page.getByRole('button', { name: /^Open / })).toContainText([
    'Lab 2',
    'Lab 1',
  ]);
});

test('an overlong name is refused and stays in its field', async ({ app }) => {
  await savePreset(app, 'Dipole', 'n'.repeat(41));
  await expect(app.page.getByRole('alert')).toHaveText(
    'Use at most 40 characters.',
  );
  await expect(app.page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'n'.repeat(41),
  );
});

test('a shared file imports with new ids', async ({ app }) => {
  const shareScene = (name: string) =>
    app.receiveSharedFile(() => runSceneAction(app, name, 'Share scene file'));
  await savePreset(app, 'Dipole', 'Lab 1');
  const file = await shareScene('Lab 1');
  await app.pickFile(file.content, file.fileName);
  await expect(app.page.getByText('Import this scene?')).toBeVisible();
  await app.tapButton('Import');

  const original = JSON.parse(file.content.toString()).scene;
  const imported = JSON.parse(
    (await shareScene('Lab 1 (imported)')).content.toString(),
  ).scene;
  expect(imported.id).not.toBe(original.id);
  expect(omitIdsAndDates(imported)).toEqual({
    ...omitIdsAndDates(original),
    name: 'Lab 1 (imported)',
  });
});

test('a corrupted file is refused', async ({ app }) => {
  await app.runCommand('Scenes');
  await app.pickFile(readFixture('scenes/dipole.efield.json').slice(0, 200));
  await expect(app.page.getByRole('alertdialog')).toContainText(
    'This file is not a valid scene',
  );
});

test('a file opened by the system leads to Scenes', async ({ app }) => {
  await app.page.evaluate(text => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text], 'scene.efield (1).json'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, readFixture('scenes/trap.efield.json'));
  await expect(app.page.getByText('Import this scene?')).toBeVisible();
  await app.tapButton('Import');
  await expect(app.getButton(/^Open Trap/)).toBeVisible();
});

test('the draft survives an immediate reload, still unsaved', async ({
  app,
}) => {
  await app.tapButton('Add negative charge');
  await expect(getCharges(app)).toHaveCount(1);
  await app.page.reload();
  await expect(getCharges(app)).toHaveAccessibleName(/−1/);
  await expect(app.page.getByText('Unsaved')).toBeVisible();
});

test('a list of 500 scenes mounts only the rows near the screen', async ({
  app,
}) => {
  const { scene } = JSON.parse(readFixture('scenes/dipole.efield.json'));
  const scenes = Array.from({ length: 500 }, (_, index) => ({
    ...scene,
    id: `${index}`,
  }));
  await writeStoredValues(
    app.page,
    Object.fromEntries(
      scenes.map(copy => [`scene:${copy.id}`, JSON.stringify(copy)]),
    ),
  );
  await app.runCommand('Scenes');
  const rows = app.page.getByRole('button', { name: 'Open Dipole' });
  await expect(rows.first()).toBeVisible();
  await app.page.waitForTimeout(1000);
  expect(await rows.count()).toBeLessThan(40);
});
