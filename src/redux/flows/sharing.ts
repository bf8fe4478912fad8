import type {
  CaptureService,
  OutgoingFile,
} from '../../utils/platform/services';
import {
  createFileName,
  SCENE_FILE_EXTENSION,
  serializeSceneFile,
} from '../../utils/scene/sceneFile';
import { selectScene } from '../editor/selectors';
import type { Flow } from '../store';
import { noticeShown } from '../uiSlice';
import { readScene } from './library';

function shareFile(file: OutgoingFile): Flow {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.share.shareFile(file);
    } catch {
      const detail = 'Free some storage and try again.';
      dispatch(noticeShown({ message: 'Could not share', detail }));
    }
  };
}

export function shareSceneFile(id: string): Flow {
  return async dispatch => {
    const stored = await dispatch(readScene(id));
    if (!stored) {
      return;
    }
    await dispatch(
      shareFile({
        fileName: createFileName(stored.scene.name, SCENE_FILE_EXTENSION),
        mimeType: 'application/json',
        content: serializeSceneFile(stored.scene),
        encoding: 'utf8',
      }),
    );
  };
}

/** `captureCleanCanvas` resolves to a base64 PNG without editing aids. */
export function shareImage(
  captureCleanCanvas: (capture: CaptureService) => Promise<string>,
): Flow {
  return async (dispatch, getState, { services }) => {
    let content: string;
    try {
      content = await captureCleanCanvas(services.capture);
    } catch {
      dispatch(noticeShown({ message: 'Could not create image' }));
      return;
    }
    await dispatch(
      shareFile({
        fileName: createFileName(selectScene(getState()).name, '.png'),
        mimeType: 'image/png',
        content,
        encoding: 'base64',
      }),
    );
  };
}
