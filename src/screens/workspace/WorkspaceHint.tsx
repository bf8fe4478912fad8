import type { ReactElement } from 'react';
import { EmptyHint } from '../../component/workspace/EmptyHint';
import { selectIsEmpty } from '../../redux/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { panelOpened } from '../../redux/uiSlice';
import { useCanvasStatus } from './useFrameLoop';
import type { WorkspaceProps } from './workspaceProps';

export function WorkspaceHint({
  layout,
  frameLoop,
}: WorkspaceProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const isEmpty = useAppSelector(selectIsEmpty);
  const isPanelOpen = useAppSelector(state => state.ui.panel !== null);
  const isBlank = useCanvasStatus(
    frameLoop,
    status => isEmpty && !status.isDraggingCharge,
  );
  if (!isBlank || isPanelOpen) {
    return null;
  }
  return (
    <EmptyHint
      region={layout.freeArea}
      onOpenPresets={() => dispatch(panelOpened('presets'))}
    />
  );
}
