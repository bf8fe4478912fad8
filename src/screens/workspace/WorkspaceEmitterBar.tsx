import { useEffect, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { EmitterBar } from '../../component/workspace/EmitterBar';
import { emitterChanged } from '../../redux/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { playbackChanged } from '../../redux/playbackSlice';
import { isStreaming } from '../../utils/physics/particles/emitter';
import { useCanvasStatus } from './useFrameLoop';
import { useLaunch } from './useLaunch';
import type { WorkspaceProps } from './workspaceProps';

export function WorkspaceEmitterBar({
  layout,
  frameLoop,
}: WorkspaceProps): ReactElement {
  const dispatch = useAppDispatch();
  const launch = useLaunch(frameLoop);
  const isPaused = useAppSelector(state => state.playback.isPaused);
  const isActive = useCanvasStatus(
    frameLoop,
    status => isStreaming(launch.emitter) || status.particleCount > 0,
  );
  const hasKeptPaths = useCanvasStatus(
    frameLoop,
    status => status.hasKeptPaths,
  );
  const particleCount = useSharedValue(frameLoop.getStatus().particleCount);
  useEffect(() => {
    // On phones each `set` posts to the UI thread, even for an equal value.
    let previousCount: number | null = null;
    return frameLoop.subscribeToStatus(() => {
      const count = frameLoop.getStatus().particleCount;
      if (count !== previousCount) {
        previousCount = count;
        particleCount.set(count);
      }
    });
  }, [frameLoop, particleCount]);

  return (
    <EmitterBar
      layout={layout}
      launch={launch}
      particleCount={particleCount}
      isActive={isActive}
      hasKeptPaths={hasKeptPaths}
      isPaused={isPaused}
      onPausedChange={value => dispatch(playbackChanged({ isPaused: value }))}
      onStep={() => frameLoop.advanceOneStep()}
      onClear={() => frameLoop.clearParticles()}
      onTimeScaleChange={timeScale =>
        dispatch(emitterChanged({ changes: { timeScale } }))
      }
    />
  );
}
