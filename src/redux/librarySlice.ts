import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SceneSummary } from '../utils/storage/sceneRepository';

export interface LibraryState {
  status: 'loading' | 'loaded' | 'failed';
  scenes: SceneSummary[];
}

const initialState: LibraryState = { status: 'loading', scenes: [] };

const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    indexLoaded(state, { payload: scenes }: PayloadAction<SceneSummary[]>) {
      state.status = 'loaded';
      state.scenes = scenes;
    },
    indexLoadFailed(state) {
      state.status = 'failed';
    },
    sceneDeleted(state, { payload: id }: PayloadAction<string>) {
      state.scenes = state.scenes.filter(scene => scene.id !== id);
    },
  },
});

export const libraryReducer = librarySlice.reducer;
export const { indexLoaded, indexLoadFailed, sceneDeleted } =
  librarySlice.actions;
