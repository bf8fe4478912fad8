import isEqual from 'fast-deep-equal';
import {
  createEmptyContent,
  createScene,
  DEFAULT_SCENE_NAME,
} from './defaults';
import type {
  DisplaySettings,
  IdentitySource,
  Scene,
  SceneContent,
} from './types';

/** The scene being edited, with the state that Undo and the draft restore. */
export interface SceneDocument {
  scene: Scene;
  /** The scene as last loaded or written. Null once that copy is deleted. */
  baseline: Scene | null;
  /** Shows the emitter even while the scene has no charges. */
  isEmitterOpened: boolean;
}

export function createDocument(scene: Scene): SceneDocument {
  return { scene, baseline: scene, isEmitterOpened: false };
}

export function createEmptyDocument(
  display: DisplaySettings,
  identity: IdentitySource,
): SceneDocument {
  const content = createEmptyContent(display);
  return createDocument(createScene(DEFAULT_SCENE_NAME, content, identity));
}

/** Normalises `running`, because starting the emitter is not an edit. */
function getEditableContent(scene: SceneContent): SceneContent {
  const { law, charges, display, emitter } = scene;
  return { law, charges, display, emitter: { ...emitter, running: false } };
}

export function isUnsaved({ scene, baseline }: SceneDocument): boolean {
  return (
    baseline === null ||
    !isEqual(getEditableContent(scene), getEditableContent(baseline))
  );
}

/** Like `isUnsaved`, but ignores layer visibility and the playback speed. */
export function hasUnsavedWork(document: SceneDocument): boolean {
  const { scene, baseline } = document;
  if (scene.charges.length === 0) {
    return false;
  }
  if (baseline === null) {
    return true;
  }
  const { lineDensity, equipotentialLevels, heatScale } = scene.display;
  return isUnsaved({
    ...document,
    scene: {
      ...scene,
      display: {
        ...baseline.display,
        lineDensity,
        equipotentialLevels,
        heatScale,
      },
      emitter: { ...scene.emitter, timeScale: baseline.emitter.timeScale },
    },
  });
}

export function isEmitterVisible({
  scene,
  isEmitterOpened,
}: SceneDocument): boolean {
  return isEmitterOpened || scene.emitter.running || scene.charges.length > 0;
}
