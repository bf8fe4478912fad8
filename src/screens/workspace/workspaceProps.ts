import type { FrameLoop } from '../../utils/frame/frameLoop';
import type { WorkspaceLayout } from '../../utils/interaction/workspaceLayout';

/** What the workspace screen passes to each of its parts. */
export interface WorkspaceProps {
  layout: WorkspaceLayout;
  frameLoop: FrameLoop;
}
