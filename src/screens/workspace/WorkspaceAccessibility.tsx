import type { ReactElement } from 'react';
import { AccessibleCanvas } from '../../component/canvas/AccessibleCanvas';
import { selectScene } from '../../redux/editor/selectors';
import { inspectCharge } from '../../redux/flows/editing';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import type { RootState } from '../../redux/store';
import type { Scene } from '../../utils/scene/types';
import { useCanvasStatus } from './useFrameLoop';
import type { WorkspaceProps } from './workspaceProps';

/** Skips a slider's intermediate values, which would render every charge. */
function selectSettledScene(state: RootState): Scene {
  const { editGroup, past } = state.editor;
  const sceneBeforeSweep = editGroup === 'slider' ? past.at(-1)?.scene : null;
  return sceneBeforeSweep ?? selectScene(state);
}

export function WorkspaceAccessibility({
  layout,
  frameLoop,
}: WorkspaceProps): ReactElement {
  const dispatch = useAppDispatch();
  const scene = useAppSelector(selectSettledScene);
  const viewport = useCanvasStatus(frameLoop, status => status.viewport);
  return (
    <AccessibleCanvas
      scene={scene}
      viewport={viewport}
      freeArea={layout.freeArea}
      onSelectCharge={id => dispatch(inspectCharge(id))}
    />
  );
}
