import { hasUnsavedWork } from '../../utils/scene/document';
import { createIdentitySource } from '../../utils/scene/identity';
import type { StoredScene } from '../../utils/storage/sceneRepository';
import { sceneSaved } from '../editor/editorSlice';
import { selectScene } from '../editor/selectors';
import { indexLoaded } from '../librarySlice';
import type { Flow } from '../store';
import { failedSaveChanged } from '../uiSlice';
import { askUser, reportSaveFailure } from './messages';

/** Writes to the library. Resolves to false, after a notice, on failure. */
export function writeScene(storedScene: StoredScene): Flow<Promise<boolean>> {
  return async (dispatch, _getState, { sceneRepository }) => {
    try {
      dispatch(indexLoaded(await sceneRepository.writeScene(storedScene)));
      return true;
    } catch {
      dispatch(reportSaveFailure());
      return false;
    }
  };
}

/** Updates the current scene under its own name, or else saves a new one. */
export function saveSceneAs(name: string): Flow<Promise<boolean>> {
  return async (dispatch, getState, { renderThumbnail }) => {
    const source = selectScene(getState());
    const { createId, now } = createIdentitySource();
    const scene =
      name === source.name.trim()
        ? { ...source, updatedAt: now }
        : { ...source, id: createId(), name, createdAt: now, updatedAt: now };
    const thumbnail = renderThumbnail(scene);
    const isWritten = await dispatch(writeScene({ scene, thumbnail }));
    if (isWritten) {
      dispatch(sceneSaved({ sourceId: source.id, scene }));
    }
    dispatch(
      failedSaveChanged(isWritten ? null : { sceneId: source.id, name }),
    );
    return isWritten;
  };
}

/** Asks for a name and saves. Resolves to true once the write succeeded. */
export function saveCurrentScene(): Flow<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { id, name } = selectScene(getState());
    const { failedSave } = getState().ui;
    const sceneName = failedSave?.sceneId === id ? failedSave.name : name;
    const answer = await dispatch(askUser({ kind: 'save', sceneName }));
    return answer.choice === 'confirm' && dispatch(saveSceneAs(answer.text));
  };
}

/** The Save / Discard / Cancel guard. Resolves to true if it is safe to go on. */
export function guardUnsavedWork(): Flow<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { document } = getState().editor;
    if (!hasUnsavedWork(document)) {
      return true;
    }
    const { choice } = await dispatch(
      askUser({ kind: 'unsavedChanges', sceneName: document.scene.name }),
    );
    return choice === 'confirm'
      ? dispatch(saveCurrentScene())
      : choice === 'discard';
  };
}
