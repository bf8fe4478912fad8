import type { LaunchButtonProps } from '../../component/workspace/LaunchButton';
import { runningChanged } from '../../redux/editor/editorSlice';
import { selectEmitter } from '../../redux/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import type { FrameLoop } from '../../utils/frame/frameLoop';

export function useLaunch(frameLoop: FrameLoop): LaunchButtonProps {
  const dispatch = useAppDispatch();
  return {
    emitter: useAppSelector(selectEmitter),
    onFire: () => frameLoop.firePulse(),
    onRunningChange: isRunning => dispatch(runningChanged(isRunning)),
  };
}
