import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  FieldCanvas,
  type FieldCanvasHandle,
} from '../../component/canvas/FieldCanvas';
import { SlidingView } from '../../component/canvas/SlidingView';
import { TouchSurface } from '../../component/canvas/TouchSurface';
import { selectIsEmitterVisible } from '../../redux/editor/selectors';
import { useAppSelector } from '../../redux/hooks';
import { getSlideOffset } from '../../utils/interaction/screenRegions';
import { computeWorkspaceLayout } from '../../utils/interaction/workspaceLayout';
import { useFrameLoop } from './useFrameLoop';
import { useImageSharing } from './useImageSharing';
import { usePanelSubject } from './usePanelSubject';
import { WorkspaceAccessibility } from './WorkspaceAccessibility';
import { WorkspaceEmitterBar } from './WorkspaceEmitterBar';
import { WorkspaceHeader } from './WorkspaceHeader';
import { WorkspaceHint } from './WorkspaceHint';
import { WorkspacePanel } from './WorkspacePanel';
import { WorkspaceToolbar } from './WorkspaceToolbar';

export function WorkspaceScreen(): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const layout = useMemo(
    () =>
      computeWorkspaceLayout({ width, height }, { top, right, bottom, left }),
    [width, height, top, right, bottom, left],
  );
  const frameLoop = useFrameLoop(layout);
  const canvasRef = useRef<FieldCanvasHandle>(null);
  const shareCanvas = useImageSharing(frameLoop, canvasRef);
  const isEmitterVisible = useAppSelector(selectIsEmitterVisible);
  const isEmitterPanelOpen = useAppSelector(
    state => state.ui.panel === 'emitter',
  );
  const [coveredHeight, setCoveredHeight] = useState(0);
  const subject = usePanelSubject(frameLoop);
  const slideOffset = subject
    ? getSlideOffset(layout, coveredHeight, subject, isEmitterPanelOpen)
    : 0;
  const workspace = { layout, frameLoop };

  return (
    <View style={styles.screen}>
      <SlidingView offset={slideOffset}>
        <FieldCanvas ref={canvasRef} frameLoop={frameLoop} />
      </SlidingView>
      <WorkspaceAccessibility {...workspace} />
      <TouchSurface drags={frameLoop.drags} />
      <WorkspaceHint {...workspace} />
      <WorkspaceHeader layout={layout} />
      {isEmitterVisible && <WorkspaceEmitterBar {...workspace} />}
      <WorkspaceToolbar {...workspace} onShare={shareCanvas} />
      <WorkspacePanel {...workspace} onCoveredHeightChange={setCoveredHeight} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
