import { createIdentitySource } from '../../../src/utils/scene/identity';
import { createScene } from '../../../src/utils/scene/defaults';
import { SceneRepository } from '../../../src/utils/storage/sceneRepository';
import { MemoryStorage } from '../../support/memoryStorage';
import { readReferenceScene } from '../../support/sceneFiles';
import { launchApp } from '../../support/testApp';

const DIPOLE = readReferenceScene('Dipole');

let storage: MemoryStorage;
let repository: SceneRepository;

beforeEach(() => {
  storage = new MemoryStorage();
  repository = new SceneRepository(storage);
});

async function writeScene(name: string) {
  const scene = createScene(name, DIPOLE, createIdentitySource());
  await repository.writeScene({ scene, thumbnail: 'thumbnail' });
  return `scene:${scene.id}`;
}

async function listNames() {
  return (await repository.listScenes()).map(summary => summary.name).sort();
}

function readIndexedNames() {
  return JSON.parse(storage.entries.get('scenes:index')!)
    .map((entry: { name: string }) => entry.name)
    .sort();
}

test('a scene and its index entry are written in one batch', async () => {
  const key = await writeScene('A');
  expect(storage.calls.filter(call => call.method.startsWith('set'))).toEqual([
    { method: 'setMany', keys: [key, 'scenes:index'] },
  ]);
});

test('overlapping saves lose no index entry', async () => {
  await Promise.all(['A', 'B', 'C'].map(writeScene));
  expect(readIndexedNames()).toEqual(['A', 'B', 'C']);
});

test.each(['{"broken', '{}', '[{"id": 1}]', '[]'])(
  'the index %s is rebuilt by the next save',
  async text => {
    await writeScene('A');
    storage.entries.set('scenes:index', text);
    await writeScene('B');
    expect(readIndexedNames()).toEqual(['A', 'B']);
  },
);

test('an index that fails to read hides no scene', async () => {
  await writeScene('A');
  storage.shouldFail = (_, keys) => keys[0] === 'scenes:index';
  expect(await listNames()).toEqual(['A']);
});

test('a corrupt scene hides no others and is not deleted', async () => {
  const key = await writeScene('A');
  await writeScene('B');
  storage.entries.set(key, '{"broken');
  storage.entries.delete('scenes:index');
  expect(await listNames()).toEqual(['B']);
  expect(storage.entries.get(key)).toBe('{"broken');
});

test('a scene that failed to read during a rebuild is listed afterwards', async () => {
  const key = await writeScene('A');
  storage.entries.delete('scenes:index');
  storage.shouldFail = (_, keys) => keys[0] === key;
  await writeScene('B');
  storage.shouldFail = () => false;
  expect(await listNames()).toEqual(['A', 'B']);
});

test('start-up, listing and saving read no stored scene', async () => {
  await Promise.all(['A', 'B', 'C'].map(writeScene));
  storage.calls = [];
  const app = await launchApp(storage);
  await app.editAndSave('D');
  await app.listNames();
  const readKeys = storage.calls
    .filter(call => call.method === 'getItem')
    .map(call => call.keys[0]);
  expect(new Set(readKeys)).toEqual(
    new Set(['draft', 'settings', 'scenes:index']),
  );
});
