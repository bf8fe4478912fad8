import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { FieldLaw } from '../../utils/physics/field';
import type { Point } from '../../utils/physics/geometry';
import type { EmitterSettings } from '../../utils/physics/particles/emitter';
import { DEFAULT_DISPLAY } from '../../utils/scene/defaults';
import {
  createDocument,
  createEmptyDocument,
} from '../../utils/scene/document';
import { createIdentitySource } from '../../utils/scene/identity';
import { MAX_CHARGE_COUNT } from '../../utils/scene/limits';
import {
  findFreePosition,
  resolveDropPosition,
} from '../../utils/scene/placement';
import { normalizeLabel } from '../../utils/scene/text';
import type { Charge, DisplaySettings, Scene } from '../../utils/scene/types';
import { sceneDeleted } from '../librarySlice';
import { panelClosed, panelOpened, promptOpened } from '../uiSlice';
import {
  applyEdit,
  createEditorState,
  endEditGroup,
  findDocuments,
  pushHistory,
  replaceDocument,
  restoreDocument,
  type EditGroup,
  type EditorState,
} from './history';

type EditAction<Payload> = PayloadAction<Payload & { isSliding?: boolean }>;

function getEditGroup({
  isSliding,
}: {
  isSliding?: boolean;
}): EditGroup | null {
  return isSliding ? 'slider' : null;
}

function editCharge(
  state: EditorState,
  id: string,
  changes: Partial<Charge>,
  group: EditGroup | null = null,
): void {
  applyEdit(
    state,
    scene => {
      const charge = scene.charges.find(candidate => candidate.id === id);
      if (charge) {
        Object.assign(charge, changes);
      }
    },
    group,
  );
}

function selectCharge(state: EditorState, id: string | null): void {
  endEditGroup(state);
  state.selectedChargeId = id;
}

const editorSlice = createSlice({
  name: 'editor',
  initialState: () =>
    createEditorState(
      createEmptyDocument(DEFAULT_DISPLAY, createIdentitySource()),
    ),
  reducers: {
    /** Without a `position` the charge lands near the centre. */
    chargeAdded(
      state,
      { payload }: PayloadAction<{ id: string; q: number; position?: Point }>,
    ) {
      // The search reads each charge many times, which is slow through a draft.
      const { charges, emitter } = original(state.document.scene);
      if (charges.length >= MAX_CHARGE_COUNT) {
        return;
      }
      const { x, y } = payload.position
        ? resolveDropPosition(payload.position, charges)
        : findFreePosition([...charges, emitter]);
      applyEdit(state, scene => {
        scene.charges.push({ id: payload.id, x, y, q: payload.q, label: null });
      });
    },
    chargeMoved(
      state,
      { payload }: PayloadAction<{ id: string; position: Point }>,
    ) {
      const { charges } = state.document.scene;
      const others = charges.filter(charge => charge.id !== payload.id);
      editCharge(
        state,
        payload.id,
        resolveDropPosition(payload.position, others),
      );
    },
    strengthChanged(state, { payload }: EditAction<{ id: string; q: number }>) {
      editCharge(state, payload.id, { q: payload.q }, getEditGroup(payload));
    },
    labelTyped(
      state,
      { payload }: PayloadAction<{ id: string; text: string }>,
    ) {
      const label = normalizeLabel(payload.text);
      editCharge(state, payload.id, { label }, 'typing');
    },
    chargeRemoved(state, { payload: id }: PayloadAction<string>) {
      applyEdit(state, scene => {
        scene.charges = scene.charges.filter(charge => charge.id !== id);
      });
      if (state.selectedChargeId === id) {
        state.selectedChargeId = null;
      }
    },
    chargeSelected(state, { payload: id }: PayloadAction<string>) {
      selectCharge(state, id);
    },
    displayChanged(
      state,
      { payload }: EditAction<{ changes: Partial<DisplaySettings> }>,
    ) {
      applyEdit(
        state,
        scene => Object.assign(scene.display, payload.changes),
        getEditGroup(payload),
      );
    },
    lawChanged(state, { payload: law }: PayloadAction<FieldLaw>) {
      applyEdit(state, scene => {
        scene.law = law;
      });
    },
    emitterChanged(
      state,
      { payload }: EditAction<{ changes: Partial<EmitterSettings> }>,
    ) {
      applyEdit(
        state,
        ({ emitter }) => {
          const previousMode = emitter.mode;
          Object.assign(emitter, payload.changes);
          emitter.running &&= emitter.mode === previousMode;
        },
        getEditGroup(payload),
      );
    },
    runningChanged(state, { payload: isRunning }: PayloadAction<boolean>) {
      state.document.scene.emitter.running = isRunning;
    },
    editGroupEnded: endEditGroup,
    editUndone(state) {
      restoreDocument(state, state.past, state.future);
    },
    editRedone(state) {
      restoreDocument(state, state.future, state.past);
    },
    /** A preset, a demonstration or Clear. It can be undone. */
    sceneStarted(state, { payload: scene }: PayloadAction<Scene>) {
      pushHistory(state);
      replaceDocument(state, createDocument(scene));
    },
    sceneOpened(state, { payload: scene }: PayloadAction<Scene>) {
      state.past = [];
      state.future = [];
      replaceDocument(state, createDocument(scene));
    },
    /** `scene` was written from the scene `sourceId`, possibly under a new id. */
    sceneSaved(
      state,
      { payload }: PayloadAction<{ sourceId: string; scene: Scene }>,
    ) {
      const { id, name, createdAt, updatedAt } = payload.scene;
      for (const document of findDocuments(state, payload.sourceId)) {
        Object.assign(document.scene, { id, name, createdAt, updatedAt });
        document.baseline = payload.scene;
      }
    },
    sceneRenamed(
      state,
      { payload }: PayloadAction<{ id: string; name: string }>,
    ) {
      for (const document of findDocuments(state, payload.id)) {
        document.scene.name = payload.name;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sceneDeleted, (state, { payload: id }) => {
        for (const document of findDocuments(state, id)) {
          document.baseline = null;
        }
      })
      .addCase(panelOpened, (state, { payload: panel }) => {
        selectCharge(state, null);
        state.document.isEmitterOpened ||= panel === 'emitter';
      })
      .addCase(panelClosed, state => selectCharge(state, null))
      .addCase(promptOpened, state => selectCharge(state, null));
  },
});

export const editorReducer = editorSlice.reducer;
export const {
  chargeAdded,
  chargeMoved,
  chargeRemoved,
  chargeSelected,
  displayChanged,
  editGroupEnded,
  editRedone,
  editUndone,
  emitterChanged,
  labelTyped,
  lawChanged,
  runningChanged,
  sceneOpened,
  sceneRenamed,
  sceneSaved,
  sceneStarted,
  strengthChanged,
} = editorSlice.actions;
