import type { IncomingFile, Unsubscribe } from '../../utils/platform/services';
import { createScene } from '../../utils/scene/defaults';
import { createIdentitySource } from '../../utils/scene/identity';
import {
  INVALID_SCENE_MESSAGE,
  readSceneFile,
} from '../../utils/scene/sceneFile';
import { appendNameSuffix } from '../../utils/scene/text';
import type { Flow } from '../store';
import { noticeShown, panelClosed } from '../uiSlice';
import { loadLibrary } from './library';
import { askUser } from './messages';
import { writeScene } from './saving';

/** Validates `file`, asks for confirmation and adds its scene to the library. */
export function importSceneFile(file: IncomingFile): Flow {
  return async (dispatch, getState, { renderThumbnail }) => {
    const result = await readSceneFile(file, createIdentitySource());
    if (!result.isValid) {
      const title = INVALID_SCENE_MESSAGE;
      await dispatch(askUser({ kind: 'error', title, cause: result.cause }));
      return;
    }
    const source = result.value;
    const { choice } = await dispatch(
      askUser({
        kind: 'import',
        sceneName: source.name,
        chargeCount: source.charges.length,
      }),
    );
    if (choice !== 'confirm') {
      return;
    }
    await dispatch(loadLibrary());
    const isNameTaken = getState().library.scenes.some(
      summary => summary.name === source.name,
    );
    const name = isNameTaken
      ? appendNameSuffix(source.name, '(imported)')
      : source.name;
    const scene = createScene(name, source, createIdentitySource());
    await dispatch(writeScene({ scene, thumbnail: renderThumbnail(scene) }));
  };
}

export function pickAndImportFile(): Flow {
  return async (dispatch, _getState, { services }) => {
    const file = await services.files.pickFile().catch(() => {
      dispatch(noticeShown({ message: 'Could not open the file' }));
      return null;
    });
    if (file) {
      await dispatch(importSceneFile(file));
    }
  };
}

/** Imports each file that the system opens with the app. */
export function importIncomingFiles(
  showLibrary: () => void,
): Flow<Unsubscribe> {
  return (dispatch, _getState, { services }) =>
    services.files.subscribeToIncomingFiles(file => {
      dispatch(panelClosed());
      showLibrary();
      dispatch(importSceneFile(file));
    });
}
