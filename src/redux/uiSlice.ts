import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type PanelName = 'presets' | 'emitter';

export type Prompt =
  | { kind: 'unsavedChanges' | 'save' | 'rename' | 'delete'; sceneName: string }
  | { kind: 'import'; sceneName: string; chargeCount: number }
  | { kind: 'error'; title: string; cause: string };

export interface PromptAnswer {
  choice: 'confirm' | 'discard' | 'cancel';
  /** The typed name. Empty for a prompt without a text field. */
  text: string;
}

export interface Notice {
  message: string;
  detail?: string;
}

export interface UiState {
  /** Null while the inspector of a selected charge is open. */
  panel: PanelName | null;
  /** A queue, because a file can arrive while another prompt is open. */
  prompts: { id: string; prompt: Prompt }[];
  notice: Notice | null;
  /** The name typed for a save that failed, offered again on the next try. */
  failedSave: { sceneId: string; name: string } | null;
}

const initialState: UiState = {
  panel: null,
  prompts: [],
  notice: null,
  failedSave: null,
};

const uiSlice = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    panelOpened(state, { payload: panel }: PayloadAction<PanelName>) {
      state.panel = panel;
    },
    panelClosed(state) {
      state.panel = null;
    },
    promptOpened(
      state,
      { payload }: PayloadAction<UiState['prompts'][number]>,
    ) {
      // A sheet is a native modal, so it would cover the prompt.
      state.panel = null;
      state.notice = null;
      state.prompts.push(payload);
    },
    promptAnswered(
      state,
      { payload }: PayloadAction<{ id: string; answer: PromptAnswer }>,
    ) {
      state.prompts = state.prompts.filter(({ id }) => id !== payload.id);
    },
    noticeShown(state, { payload: notice }: PayloadAction<Notice>) {
      state.notice = notice;
    },
    noticeDismissed(state) {
      state.notice = null;
    },
    failedSaveChanged(
      state,
      { payload }: PayloadAction<UiState['failedSave']>,
    ) {
      state.failedSave = payload;
    },
  },
});

export const uiReducer = uiSlice.reducer;
export const {
  failedSaveChanged,
  noticeDismissed,
  noticeShown,
  panelClosed,
  panelOpened,
  promptAnswered,
  promptOpened,
} = uiSlice.actions;
