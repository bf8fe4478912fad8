import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  runningChanged,
  sceneOpened,
  sceneStarted,
} from './editor/editorSlice';

/** How particles are shown. None of it is stored with a scene. */
export interface PlaybackState {
  isPaused: boolean;
  keepPaths: boolean;
  showVectors: boolean;
  /** A demonstration's line on what to watch, shown while its scene is open. */
  caption: { sceneId: string; text: string } | null;
}

const initialState: PlaybackState = {
  isPaused: false,
  keepPaths: false,
  showVectors: false,
  caption: null,
};

const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    playbackChanged(state, { payload }: PayloadAction<Partial<PlaybackState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(runningChanged, (state, { payload: isRunning }) => {
        state.isPaused &&= !isRunning;
      })
      .addMatcher(isAnyOf(sceneOpened, sceneStarted), state => {
        state.isPaused = false;
        state.caption = null;
      });
  },
});

export const playbackReducer = playbackSlice.reducer;
export const { playbackChanged } = playbackSlice.actions;
