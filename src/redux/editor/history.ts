import { current, original } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import type { SceneDocument } from '../../utils/scene/document';
import type { Scene } from '../../utils/scene/types';

/** A continuous input whose edits share one undo step. */
export type EditGroup = 'slider' | 'typing';

export interface EditorState {
  document: SceneDocument;
  past: SceneDocument[];
  future: SceneDocument[];
  editGroup: EditGroup | null;
  /** The charge that the inspector shows. */
  selectedChargeId: string | null;
  /** Increments whenever another scene replaces the current one. */
  replacementCount: number;
}

const MAX_HISTORY_LENGTH = 100;

export function createEditorState(document: SceneDocument): EditorState {
  return {
    document,
    past: [],
    future: [],
    editGroup: null,
    selectedChargeId: null,
    replacementCount: 0,
  };
}

/** Pushes the document, as it was before this action, onto the undo stack. */
export function pushHistory(state: EditorState): void {
  state.past.push(original(state.document));
  if (state.past.length > MAX_HISTORY_LENGTH) {
    state.past.shift();
  }
  state.future = [];
}

/** Applies `editScene` as an undo step, unless it changes nothing. */
export function applyEdit(
  state: EditorState,
  editScene: (scene: Scene) => void,
  group: EditGroup | null = null,
): void {
  const { scene } = state.document;
  editScene(scene);
  if (isEqual(current(scene), original(scene))) {
    return;
  }
  if (group === null || group !== state.editGroup) {
    pushHistory(state);
  }
  state.editGroup = group;
}

/** Ends the edit group, and drops its undo step if it had no net effect. */
export function endEditGroup(state: EditorState): void {
  const { past, document, editGroup } = current(state);
  if (editGroup !== null && isEqual(past.at(-1), document)) {
    state.past.pop();
  }
  state.editGroup = null;
}

export function replaceDocument(
  state: EditorState,
  document: SceneDocument,
): void {
  state.document = document;
  state.editGroup = null;
  state.selectedChargeId = null;
  state.replacementCount++;
}

/** Restores the last document of `source`. The current one goes to `target`. */
export function restoreDocument(
  state: EditorState,
  source: SceneDocument[],
  target: SceneDocument[],
): void {
  const restored = source.pop();
  if (!restored) {
    return;
  }
  const previous = state.document;
  target.push(previous);
  if (restored.scene.id !== previous.scene.id) {
    replaceDocument(state, restored);
    return;
  }
  // Opening, starting and stopping the emitter are not edits, so they persist.
  const { emitter, charges } = restored.scene;
  emitter.running = emitter.mode === 'auto' && previous.scene.emitter.running;
  restored.isEmitterOpened = previous.isEmitterOpened;
  state.document = restored;
  state.editGroup = null;
  if (!charges.some(charge => charge.id === state.selectedChargeId)) {
    state.selectedChargeId = null;
  }
}

/** Returns the current and historical documents of one scene. */
export function findDocuments(
  state: EditorState,
  sceneId: string,
): SceneDocument[] {
  return [...state.past, state.document, ...state.future].filter(
    document => document.scene.id === sceneId,
  );
}
