import {
  selectEmitter,
  selectSelectedCharge,
} from '../../redux/editor/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { RootState } from '../../redux/store';
import type { FrameLoop } from '../../utils/frame/frameLoop';
import { convertToScreen } from '../../utils/interaction/viewport';
import type { Point } from '../../utils/physics/geometry';
import { useCanvasStatus } from './useFrameLoop';

function selectSubject(state: RootState): Point | null {
  return state.ui.panel === 'emitter'
    ? selectEmitter(state)
    : selectSelectedCharge(state);
}

function isSamePosition(first: Point | null, second: Point | null): boolean {
  return first?.x === second?.x && first?.y === second?.y;
}

/** Returns the screen position of the object that the open panel edits. */
export function usePanelSubject(frameLoop: FrameLoop): Point | null {
  const subject = useAppSelector(selectSubject, isSamePosition);
  const viewport = useCanvasStatus(frameLoop, status => status.viewport);
  return subject && convertToScreen(viewport, subject);
}
