import { createScene } from '../../utils/scene/defaults';
import { createIdentitySource } from '../../utils/scene/identity';
import { appendNameSuffix } from '../../utils/scene/text';
import type {
  SceneSummary,
  StoredScene,
} from '../../utils/storage/sceneRepository';
import { sceneOpened, sceneRenamed } from '../editor/editorSlice';
import { indexLoaded, indexLoadFailed, sceneDeleted } from '../librarySlice';
import type { Flow } from '../store';
import { noticeShown } from '../uiSlice';
import { askUser } from './messages';
import { guardUnsavedWork, writeScene } from './saving';

export function loadLibrary(): Flow {
  return async (dispatch, _getState, { sceneRepository }) => {
    try {
      dispatch(indexLoaded(await sceneRepository.listScenes()));
    } catch {
      dispatch(indexLoadFailed());
    }
  };
}

export function loadThumbnail(id: string): Flow<Promise<string | null>> {
  return async (_dispatch, _getState, { sceneRepository }) => {
    const result = await sceneRepository.readScene(id);
    return result.isValid ? result.value.thumbnail : null;
  };
}

/** Reads a saved scene. Resolves to null, after a notice, on failure. */
export function readScene(id: string): Flow<Promise<StoredScene | null>> {
  return async (dispatch, _getState, { sceneRepository }) => {
    const result = await sceneRepository.readScene(id);
    if (result.isValid) {
      return result.value;
    }
    const message = 'Could not open this scene';
    dispatch(noticeShown({ message, detail: result.cause }));
    return null;
  };
}

/** Resolves to true if the scene is now open. */
export function openScene(id: string): Flow<Promise<boolean>> {
  return async dispatch => {
    // The guard runs first, because it may save the scene that is being opened.
    const stored =
      (await dispatch(guardUnsavedWork())) && (await dispatch(readScene(id)));
    if (!stored) {
      return false;
    }
    dispatch(sceneOpened(stored.scene));
    return true;
  };
}

export function renameScene({ id, name: sceneName }: SceneSummary): Flow {
  return async dispatch => {
    const answer = await dispatch(askUser({ kind: 'rename', sceneName }));
    if (answer.choice !== 'confirm' || answer.text === sceneName) {
      return;
    }
    const stored = await dispatch(readScene(id));
    if (!stored) {
      return;
    }
    const { now } = createIdentitySource();
    const scene = { ...stored.scene, name: answer.text, updatedAt: now };
    if (await dispatch(writeScene({ ...stored, scene }))) {
      dispatch(sceneRenamed({ id, name: scene.name }));
    }
  };
}

export function duplicateScene(id: string): Flow {
  return async dispatch => {
    const stored = await dispatch(readScene(id));
    if (stored) {
      const name = appendNameSuffix(stored.scene.name, '(copy)');
      const scene = createScene(name, stored.scene, createIdentitySource());
      await dispatch(writeScene({ ...stored, scene }));
    }
  };
}

export function deleteScene({ id, name: sceneName }: SceneSummary): Flow {
  return async (dispatch, _getState, { sceneRepository }) => {
    const { choice } = await dispatch(askUser({ kind: 'delete', sceneName }));
    if (choice !== 'confirm') {
      return;
    }
    try {
      await sceneRepository.deleteScene(id);
      dispatch(sceneDeleted(id));
    } catch {
      const detail = 'The scene is still saved. Try again.';
      dispatch(noticeShown({ message: 'Could not delete', detail }));
    }
  };
}
