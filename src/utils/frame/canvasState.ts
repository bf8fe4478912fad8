import type { Palette } from '../drawing/palette';
import type { Viewport } from '../interaction/viewport';
import type { WorkspaceLayout } from '../interaction/workspaceLayout';
import type { SceneContent } from '../scene/types';

/** What the store and the screen tell the frame loop. */
export interface CanvasInput {
  scene: SceneContent;
  /** Changes whenever another scene replaces the current one. */
  replacementCount: number;
  selectedChargeId: string | null;
  /** True while a slider is being dragged. */
  isSliding: boolean;
  isEmitterVisible: boolean;
  isPaused: boolean;
  keepPaths: boolean;
  showVectors: boolean;
  /** False in the background and while another screen covers the canvas. */
  isVisible: boolean;
  layout: WorkspaceLayout;
  palette: Palette;
  pixelRatio: number;
}

/** What the frame loop tells the controls. */
export interface CanvasStatus {
  viewport: Viewport;
  particleCount: number;
  hasKeptPaths: boolean;
  isDraggingCharge: boolean;
}
