import type { ReactElement } from 'react';
import { CaptionCard } from '../../component/workspace/CaptionCard';
import { TitleStrip } from '../../component/workspace/TitleStrip';
import { editRedone, editUndone } from '../../redux/editor/editorSlice';
import { selectIsUnsaved, selectScene } from '../../redux/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { playbackChanged } from '../../redux/playbackSlice';
import type { RootState } from '../../redux/store';
import type { WorkspaceLayout } from '../../utils/interaction/workspaceLayout';
import { hasUnsavedWork } from '../../utils/scene/document';

/** The caption describes the demonstration only until it is edited. */
function selectCaption(state: RootState): string | null {
  const { caption } = state.playback;
  const isCurrent =
    caption?.sceneId === selectScene(state).id &&
    !hasUnsavedWork(state.editor.document);
  return isCurrent ? caption.text : null;
}

export function WorkspaceHeader({
  layout,
}: {
  layout: WorkspaceLayout;
}): ReactElement {
  const dispatch = useAppDispatch();
  const sceneName = useAppSelector(state => selectScene(state).name);
  const isUnsaved = useAppSelector(selectIsUnsaved);
  const canUndo = useAppSelector(state => state.editor.past.length > 0);
  const canRedo = useAppSelector(state => state.editor.future.length > 0);
  const caption = useAppSelector(selectCaption);
  return (
    <>
      <TitleStrip
        region={layout.titleStrip}
        sceneName={sceneName}
        isUnsaved={isUnsaved}
        canUndo={canUndo}
        canRedo={canRedo}
        onUndo={() => dispatch(editUndone())}
        onRedo={() => dispatch(editRedone())}
      />
      {caption !== null && (
        <CaptionCard
          layout={layout}
          text={caption}
          onDismiss={() => dispatch(playbackChanged({ caption: null }))}
        />
      )}
    </>
  );
}
