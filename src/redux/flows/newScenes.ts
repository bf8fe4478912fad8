import {
  createEmptyContent,
  createScene,
  DEFAULT_SCENE_NAME,
} from '../../utils/scene/defaults';
import type { Demonstration } from '../../utils/scene/demonstrations';
import { createIdentitySource } from '../../utils/scene/identity';
import { applyPreset, type Preset } from '../../utils/scene/presets';
import type { SceneContent } from '../../utils/scene/types';
import { sceneStarted } from '../editor/editorSlice';
import { selectScene } from '../editor/selectors';
import { playbackChanged } from '../playbackSlice';
import type { Flow } from '../store';
import { panelClosed } from '../uiSlice';
import { guardUnsavedWork } from './saving';

/** Resolves to false if the guard kept the current scene. */
function startScene(
  name: string,
  createContent: (current: SceneContent) => SceneContent,
): Flow<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (!(await dispatch(guardUnsavedWork()))) {
      return false;
    }
    const content = createContent(selectScene(getState()));
    dispatch(panelClosed());
    dispatch(sceneStarted(createScene(name, content, createIdentitySource())));
    return true;
  };
}

export function loadPreset(preset: Preset): Flow<Promise<boolean>> {
  return startScene(preset.name, current => applyPreset(preset, current));
}

export function clearScene(): Flow<Promise<boolean>> {
  return startScene(DEFAULT_SCENE_NAME, current =>
    createEmptyContent(current.display),
  );
}

export function startDemonstration(
  demonstration: Demonstration,
  firePulse: () => void,
): Flow {
  return async (dispatch, getState) => {
    if (
      !(await dispatch(startScene(demonstration.name, () => demonstration)))
    ) {
      return;
    }
    const sceneId = selectScene(getState()).id;
    const caption = { sceneId, text: demonstration.description };
    dispatch(playbackChanged({ caption }));
    if (demonstration.emitter.mode === 'pulse') {
      dispatch(playbackChanged({ keepPaths: true }));
      firePulse();
    }
  };
}
