import type { TextShaper } from '../drawing/text';
import { chooseCardCorner, type Corner } from '../interaction/cardPlacement';
import {
  isSceneReachable,
  type DragPreview,
  type GestureResult,
} from '../interaction/drag';
import { DragTracker } from '../interaction/dragTracker';
import type { InteractionContext } from '../interaction/hitTest';
import { fitViewport, type Viewport } from '../interaction/viewport';
import { createField } from '../physics/field';
import { createFieldSolver, FRAME_BUDGET_MS } from '../physics/fieldSolver';
import type { Unsubscribe } from '../platform/services';
import { CanvasRenderer, type CanvasOutput } from './canvasRenderer';
import type { CanvasInput, CanvasStatus } from './canvasState';
import { createOverlayContent } from './overlayContent';
import { ParticlePlayer } from './particlePlayer';

export interface FrameLoopCallbacks {
  onGesture: (result: GestureResult) => void;
  onError: (error: unknown) => void;
}

// React Native provides this global, but its type definitions omit it.
declare const performance: { now: () => number };

/** A picture passes through the UI thread and the compositor to the screen. */
const PRESENTATION_FRAME_COUNT = 4;

function getTimeMs(): number {
  return performance.now();
}

function waitForFrame(): Promise<number> {
  return new Promise(resolve => requestAnimationFrame(resolve));
}

/**
 * Drives the drag previews, the solver and the particles, outside React.
 * It requests a frame only while something changes.
 */
export class FrameLoop {
  readonly drags: DragTracker;
  /** True for the duration of `captureCleanFrame`. */
  isCapturing = false;

  private readonly solver = createFieldSolver(getTimeMs);
  private readonly player: ParticlePlayer;
  private readonly statusListeners = new Set<() => void>();
  private viewport: Viewport;
  private canvas: { renderer: CanvasRenderer; textShaper: TextShaper } | null =
    null;
  private appliedPreview: DragPreview | null = null;
  private isFrameRequested = false;
  private cardCorner: Corner = 'bottomLeft';

  constructor(
    private input: CanvasInput,
    private readonly callbacks: FrameLoopCallbacks,
  ) {
    const { scene, layout } = input;
    this.viewport = fitViewport(scene, layout, layout.freeArea);
    this.drags = new DragTracker(
      this.getInteractionContext(),
      () => this.requestFrame(),
      callbacks.onGesture,
    );
    this.player = new ParticlePlayer(
      {
        field: createField(scene.charges, scene.law),
        emitter: scene.emitter,
        bounds: this.viewport.bounds,
      },
      getTimeMs,
    );
  }

  /** Draws to `output` until the returned function is called. */
  attachCanvas(output: CanvasOutput, textShaper: TextShaper): Unsubscribe {
    const renderer = new CanvasRenderer(output);
    this.canvas = { renderer, textShaper };
    this.requestFrame();
    return () => {
      renderer.releasePictures();
      this.canvas = null;
    };
  }

  setInput(input: CanvasInput): void {
    const { scene, layout, replacementCount } = input;
    const isReplaced = replacementCount !== this.input.replacementCount;
    const isResized = layout !== this.input.layout;
    this.input = input;
    // Without the emitter bar, leftover particles could not be cleared.
    if (isReplaced || !input.isEmitterVisible) {
      this.player.system.clearParticles();
    }
    if (
      isReplaced ||
      isResized ||
      !isSceneReachable(this.getInteractionContext())
    ) {
      this.viewport = fitViewport(scene, layout, layout.freeArea);
      this.drags.cancelAll();
    }
    if (!input.isVisible) {
      this.player.suspendClock();
      this.drags.cancelAll();
    }
    const context = this.getInteractionContext();
    this.cardCorner = chooseCardCorner(context);
    this.drags.setContext(context);
  }

  firePulse(): void {
    this.applyPreview();
    this.player.firePulse();
    this.requestFrame();
  }

  advanceOneStep(): void {
    this.applyPreview();
    this.player.advanceOneStep();
    this.requestFrame();
  }

  clearParticles(): void {
    this.player.system.clearParticles();
    this.requestFrame();
  }

  getStatus(): CanvasStatus {
    const { particles, finishedPaths } = this.player.system;
    return {
      viewport: this.viewport,
      particleCount: particles.length,
      hasKeptPaths: this.input.keepPaths && finishedPaths.length > 0,
      isDraggingCharge: this.drags.getPreview().draggedChargeId !== null,
    };
  }

  /** Calls `listener` after every frame. */
  subscribeToStatus = (listener: () => void): Unsubscribe => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  /** Calls `capture` while the canvas is still, complete and free of editing aids. */
  async captureCleanFrame<Result>(
    capture: () => Promise<Result>,
  ): Promise<Result> {
    this.isCapturing = true;
    this.drags.cancelAll();
    try {
      do {
        await waitForFrame();
      } while (this.isFrameRequested);
      for (let index = 0; index < PRESENTATION_FRAME_COUNT; index++) {
        await waitForFrame();
      }
      if (!this.input.isVisible) {
        throw new Error('The canvas was hidden before it could be captured.');
      }
      return await capture();
    } finally {
      this.isCapturing = false;
      this.requestFrame();
    }
  }

  private getInteractionContext(): InteractionContext {
    const { scene, isEmitterVisible, layout } = this.input;
    return { scene, isEmitterVisible, layout, viewport: this.viewport };
  }

  private requestFrame(): void {
    if (this.isFrameRequested || !this.input.isVisible) {
      return;
    }
    this.isFrameRequested = true;
    requestAnimationFrame(timeMs => {
      this.isFrameRequested = false;
      try {
        this.runFrame(timeMs);
      } catch (error) {
        this.callbacks.onError(error);
      }
    });
  }

  private getActiveChargeId({ draggedChargeId }: DragPreview): string | null {
    const { isSliding, selectedChargeId } = this.input;
    return draggedChargeId ?? (isSliding ? selectedChargeId : null);
  }

  /** Passes the scene, as the drags show it, to the solver and the particles. */
  private applyPreview(): DragPreview {
    const preview = this.drags.getPreview();
    if (preview === this.appliedPreview) {
      return preview;
    }
    this.appliedPreview = preview;
    const { charges, emitter } = preview;
    const { law, display } = this.input.scene;
    const { bounds } = this.viewport;
    const activeChargeId = this.getActiveChargeId(preview);
    const index = charges.findIndex(charge => charge.id === activeChargeId);
    this.solver.setRequest({
      charges,
      law,
      bounds,
      settings: display,
      activeChargeIndex: index < 0 ? null : index,
    });
    this.player.setConditions({
      field: createField(charges, law),
      emitter,
      bounds,
    });
    return preview;
  }

  private runFrame(timeMs: number): void {
    const { input, canvas, player, isCapturing } = this;
    if (!canvas || !input.isVisible) {
      return;
    }
    const preview = this.applyPreview();
    const isMoving = player.advanceFrame(
      timeMs,
      !input.isPaused && !isCapturing,
    );
    const layers = this.solver.solveFrame(FRAME_BUDGET_MS);

    canvas.renderer.renderFrame({
      style: {
        viewport: this.viewport,
        palette: input.palette,
        pixelRatio: input.pixelRatio,
        textShaper: canvas.textShaper,
        freeArea: input.layout.freeArea,
      },
      layers,
      areLayersComplete: this.solver.isComplete(),
      objects: {
        charges: preview.charges,
        showLabels: input.scene.display.showLabels,
        paths: input.keepPaths ? player.system.finishedPaths : null,
      },
      overlay: {
        ...createOverlayContent(input, preview, player, isCapturing),
        cardCorner: this.cardCorner,
      },
    });
    this.statusListeners.forEach(listener => listener());
    if (isMoving || !this.solver.isComplete()) {
      this.requestFrame();
    }
  }
}
