import { importSceneFile } from '../../../src/redux/flows/importing';
import {
  loadLibrary,
  loadThumbnail,
  openScene,
} from '../../../src/redux/flows/library';
import { MemoryStorage } from '../../support/memoryStorage';
import { omitIdsAndDates, readFixture } from '../../support/sceneFiles';
import {
  CONFIRM,
  createTextFile,
  DISCARD,
  launchApp,
} from '../../support/testApp';

// Each release wrote its own fixtures. Add a directory per release; never edit one.
describe.each(['1.0.0'])('data written by release %s', version => {
  const entries: Record<string, string> = JSON.parse(
    readFixture(`release-${version}/storage.json`),
  );
  const [summary] = JSON.parse(entries['scenes:index']);
  const { thumbnail, ...storedScene } = JSON.parse(
    entries[`scene:${summary.id}`],
  );

  test('lists its scene with the thumbnail', async () => {
    const app = await launchApp(new MemoryStorage(entries));
    await app.dispatch(loadLibrary());
    expect(app.getState().library.scenes).toMatchObject([summary]);
    expect(await app.dispatch(loadThumbnail(summary.id))).toBe(thumbnail);
  });

  test('opens its scene whole', async () => {
    const app = await launchApp(new MemoryStorage(entries));
    await app.runFlow(openScene(summary.id), DISCARD);
    expect(app.getScene()).toMatchObject(storedScene);
  });

  test('restores its draft', async () => {
    const app = await launchApp(new MemoryStorage(entries));
    const { baseline, isEmitterOpened, ...scene } = JSON.parse(entries.draft);
    expect(app.getState().editor.document).toMatchObject({
      scene,
      baseline,
      isEmitterOpened,
    });
  });

  test('restores its settings', async () => {
    const app = await launchApp(new MemoryStorage(entries));
    const { theme, ...display } = JSON.parse(entries.settings);
    expect(app.getState().settings).toMatchObject({ theme, display });
  });

  test('imports its exported file', async () => {
    const app = await launchApp();
    const text = readFixture(`release-${version}/exported.efield.json`);
    await app.runFlow(importSceneFile(createTextFile(text)), CONFIRM);
    await app.runFlow(openScene(app.getState().library.scenes[0].id));
    expect(app.getScene()).toMatchObject(omitIdsAndDates(storedScene));
  });
});
