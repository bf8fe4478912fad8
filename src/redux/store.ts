import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../utils/platform/services';
import type { SceneContent } from '../utils/scene/types';
import type { SceneRepository } from '../utils/storage/sceneRepository';
import { editorReducer } from './editor/editorSlice';
import { libraryReducer } from './librarySlice';
import { playbackReducer } from './playbackSlice';
import { settingsReducer } from './settingsSlice';
import { uiReducer } from './uiSlice';

export interface FlowDependencies {
  services: Services;
  sceneRepository: SceneRepository;
  /** Returns a base64 PNG, or null if no drawing surface is available. */
  renderThumbnail: (scene: SceneContent) => string | null;
}

const rootReducer = combineReducers({
  editor: editorReducer,
  library: libraryReducer,
  playback: playbackReducer,
  settings: settingsReducer,
  ui: uiReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  FlowDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type Flow<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  FlowDependencies,
  UnknownAction
>;

export function createStore(
  dependencies: FlowDependencies,
  preloadedState: Partial<RootState>,
): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These checks would traverse the whole undo history on every action.
        immutableCheck: false,
        serializableCheck: { ignoreState: true },
      }).prepend(createListenerMiddleware().middleware),
  });
}
