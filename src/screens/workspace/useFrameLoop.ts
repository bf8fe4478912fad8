import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppTheme } from '../../component/theme/theme';
import {
  selectIsEmitterVisible,
  selectScene,
} from '../../redux/editor/selectors';
import { subscribeToActivity } from '../../redux/flows/appActivity';
import { applyGesture } from '../../redux/flows/editing';
import { useAppStore } from '../../redux/hooks';
import type { RootState } from '../../redux/store';
import type { CanvasInput, CanvasStatus } from '../../utils/frame/canvasState';
import { FrameLoop } from '../../utils/frame/frameLoop';
import type { WorkspaceLayout } from '../../utils/interaction/workspaceLayout';

type ScreenInput = Pick<
  CanvasInput,
  'layout' | 'palette' | 'pixelRatio' | 'isVisible'
>;

function selectCanvasInput(
  state: RootState,
  screenInput: ScreenInput,
): CanvasInput {
  const { editor, playback } = state;
  return {
    ...screenInput,
    scene: selectScene(state),
    replacementCount: editor.replacementCount,
    selectedChargeId: editor.selectedChargeId,
    isSliding: editor.editGroup === 'slider',
    isEmitterVisible: selectIsEmitterVisible(state),
    isPaused: playback.isPaused,
    keepPaths: playback.keepPaths,
    showVectors: playback.showVectors,
  };
}

/** Creates the frame loop and feeds it from the store without rendering. */
export function useFrameLoop(layout: WorkspaceLayout): FrameLoop {
  const store = useAppStore();
  const { palette } = useAppTheme();
  const [isAppActive, setIsAppActive] = useState(true);
  const isVisible = useIsFocused() && isAppActive;
  const { scale: pixelRatio } = useWindowDimensions();
  const screenInput = useMemo(
    () => ({ layout, palette, pixelRatio, isVisible }),
    [layout, palette, pixelRatio, isVisible],
  );
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const [frameLoop] = useState(
    () =>
      new FrameLoop(selectCanvasInput(store.getState(), screenInput), {
        onGesture: result => store.dispatch(applyGesture(result)),
        onError: error => setFailure({ error }),
      }),
  );

  useEffect(() => store.dispatch(subscribeToActivity(setIsAppActive)), [store]);

  useLayoutEffect(() => {
    let previousInput: CanvasInput | null = null;
    function updateInput(): void {
      const input = selectCanvasInput(store.getState(), screenInput);
      if (!shallowEqual(input, previousInput)) {
        previousInput = input;
        frameLoop.setInput(input);
      }
    }
    updateInput();
    return store.subscribe(updateInput);
  }, [store, frameLoop, screenInput]);

  // Error boundaries catch only errors that are thrown during a render.
  if (failure) {
    throw failure.error;
  }
  return frameLoop;
}

/** Renders again only when the selected part of the status changes. */
export function useCanvasStatus<Value>(
  frameLoop: FrameLoop,
  selectValue: (status: CanvasStatus) => Value,
): Value {
  return useSyncExternalStore(frameLoop.subscribeToStatus, () =>
    selectValue(frameLoop.getStatus()),
  );
}
