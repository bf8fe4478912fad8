import { z } from 'zod';
import type { KeyValueStorage } from '../platform/services';
import type { SceneDocument } from '../scene/document';
import { createId, createIdentitySource } from '../scene/identity';
import { parseJson } from '../scene/parseJson';
import { completeScene, sceneSchema } from '../scene/sceneSchema';
import { createTaskQueue } from './taskQueue';

const DRAFT_KEY = 'draft';
const BACKUP_KEY_PREFIX = 'draft:backup:';

const draftSchema = sceneSchema
  .extend({
    // Without a baseline the draft counts as unsaved, which is the safe state.
    baseline: sceneSchema.nullable().catch(null),
    isEmitterOpened: z.boolean().catch(false),
  })
  .transform(({ baseline, isEmitterOpened, ...scene }): SceneDocument => {
    const identity = createIdentitySource();
    return {
      scene: completeScene(scene, identity),
      baseline: baseline && completeScene(baseline, identity),
      isEmitterOpened,
    };
  });

/** Stores the document that the next launch restores. */
export class DraftRepository {
  /** True from a failed `readDraft` until the next successful write. */
  hasUnloadedDraft = false;

  private unparseableText: string | null = null;
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly storage: KeyValueStorage) {}

  async readDraft(): Promise<SceneDocument | null> {
    let text: string | null;
    try {
      text = await this.storage.getItem(DRAFT_KEY);
    } catch {
      this.hasUnloadedDraft = true;
      return null;
    }
    if (text === null) {
      return null;
    }
    const parsed = parseJson(text, draftSchema);
    if (parsed.isValid) {
      return parsed.value;
    }
    this.hasUnloadedDraft = true;
    this.unparseableText = text;
    return null;
  }

  /** Moves a draft that failed to load to a backup key in the same batch. */
  writeDraft({ scene, ...documentState }: SceneDocument): Promise<void> {
    return this.enqueueTask(async () => {
      const entries: Record<string, string> = {
        [DRAFT_KEY]: JSON.stringify({ ...scene, ...documentState }),
      };
      if (this.hasUnloadedDraft) {
        const previousText =
          this.unparseableText ??
          (await this.storage.getItem(DRAFT_KEY).catch(() => null));
        if (previousText !== null) {
          entries[BACKUP_KEY_PREFIX + createId()] = previousText;
        }
      }
      await this.storage.setMany(entries);
      this.hasUnloadedDraft = false;
    });
  }
}
