import { z } from 'zod';
import type { KeyValueStorage } from '../platform/services';
import { createIdentitySource } from '../scene/identity';
import { parseJson, type ParseResult } from '../scene/parseJson';
import { completeScene, sceneSchema } from '../scene/sceneSchema';
import type { Scene } from '../scene/types';
import { createTaskQueue } from './taskQueue';

export type SceneSummary = Pick<Scene, 'id' | 'name' | 'updatedAt'>;

export interface StoredScene {
  scene: Scene;
  /** A base64 PNG. */
  thumbnail: string | null;
}

const INDEX_KEY = 'scenes:index';
const SCENE_KEY_PREFIX = 'scene:';

const indexSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    updatedAt: z.iso.datetime({ offset: true }),
  }),
);

const storedSceneSchema = sceneSchema
  .extend({ thumbnail: z.string().nullable().catch(null) })
  .transform(({ thumbnail, ...scene }) => ({
    scene: completeScene(scene, createIdentitySource()),
    thumbnail,
  }));

function summarizeScene({ id, name, updatedAt }: Scene): SceneSummary {
  return { id, name, updatedAt };
}

function sortNewestFirst(summaries: SceneSummary[]): SceneSummary[] {
  // ISO dates sort as plain strings, and localeCompare is slow on Hermes.
  return summaries.sort((first, second) => {
    if (first.updatedAt === second.updatedAt) {
      return 0;
    }
    return first.updatedAt < second.updatedAt ? 1 : -1;
  });
}

/** Stores scenes and their index. Index operations never interleave. */
export class SceneRepository {
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly storage: KeyValueStorage) {}

  listScenes(): Promise<SceneSummary[]> {
    return this.enqueueTask(() => this.loadIndex());
  }

  async readScene(id: string): Promise<ParseResult<StoredScene>> {
    const key = SCENE_KEY_PREFIX + id;
    const text = await this.storage.getItem(key).catch(() => null);
    if (text === null) {
      return {
        isValid: false,
        cause: 'It could not be read from this device.',
      };
    }
    return parseJson(text, storedSceneSchema);
  }

  /** Writes the scene and its index entry atomically. Returns the new index. */
  writeScene({ scene, thumbnail }: StoredScene): Promise<SceneSummary[]> {
    return this.enqueueTask(async () => {
      const others = (await this.loadIndex()).filter(
        ({ id }) => id !== scene.id,
      );
      const index = [summarizeScene(scene), ...others];
      await this.storage.setMany({
        [SCENE_KEY_PREFIX + scene.id]: JSON.stringify({ ...scene, thumbnail }),
        [INDEX_KEY]: JSON.stringify(index),
      });
      return index;
    });
  }

  deleteScene(id: string): Promise<void> {
    return this.enqueueTask(async () => {
      await this.storage.removeItem(SCENE_KEY_PREFIX + id);
      // The scene is gone. If this fails, the next load drops its index entry.
      await this.loadIndex().catch(() => undefined);
    });
  }

  /**
   * Reconciles the index with the `scene:` keys, which are authoritative.
   * Only scenes that the index lacks are read.
   */
  private async loadIndex(): Promise<SceneSummary[]> {
    const [text, keys] = await Promise.all([
      this.storage.getItem(INDEX_KEY).catch(() => null),
      this.storage.getAllKeys(),
    ]);
    const parsed = parseJson(text ?? '[]', indexSchema);
    const storedIndex = parsed.isValid ? parsed.value : [];
    const unlistedIds = new Set(
      keys
        .filter(key => key.startsWith(SCENE_KEY_PREFIX))
        .map(key => key.slice(SCENE_KEY_PREFIX.length)),
    );
    const listed: SceneSummary[] = [];
    for (const summary of storedIndex) {
      if (unlistedIds.delete(summary.id)) {
        listed.push(summary);
      }
    }
    const results = await Promise.all(
      Array.from(unlistedIds, id => this.readScene(id)),
    );
    const recovered = results.flatMap(result =>
      result.isValid ? [summarizeScene(result.value.scene)] : [],
    );
    const index = sortNewestFirst([...listed, ...recovered]);
    if (recovered.length > 0 || listed.length < storedIndex.length) {
      // The index is only a cache, so a failure here loses nothing.
      await this.storage
        .setItem(INDEX_KEY, JSON.stringify(index))
        .catch(() => undefined);
    }
    return index;
  }
}
