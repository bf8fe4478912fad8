import type { Point } from '../physics/geometry';
import { MAX_CHARGE_COUNT } from '../scene/limits';
import {
  completeDrag,
  moveDrag,
  previewDrags,
  startDrag,
  type Drag,
  type DragPreview,
  type GestureResult,
} from './drag';
import {
  findTarget,
  type DragTarget,
  type InteractionContext,
} from './hitTest';

/** A touch id on the canvas, or the name of a toolbar button. */
export type PointerId = number | string;

function getTargetKey(target: DragTarget | null): string | undefined {
  return target && 'charge' in target ? `#${target.charge.id}` : target?.kind;
}

/** Tracks simultaneous drags, one per pointer. */
export class DragTracker {
  private readonly drags = new Map<PointerId, Drag>();
  private preview: DragPreview | null = null;

  constructor(
    private context: InteractionContext,
    private readonly onPreviewChange: () => void,
    private readonly onComplete: (result: GestureResult) => void,
  ) {}

  setContext(context: InteractionContext): void {
    this.context = context;
    this.invalidatePreview();
  }

  /** Returns the same object until a drag or the context changes. */
  getPreview(): DragPreview {
    this.preview ??= previewDrags(this.drags.values(), this.context);
    return this.preview;
  }

  pressPointer(id: PointerId, point: Point): void {
    this.cancelPointer(id);
    const target = findTarget(this.context, point);
    const isAlreadyHeld = Array.from(this.drags.values()).some(
      drag => getTargetKey(drag.target) === getTargetKey(target),
    );
    if (!isAlreadyHeld) {
      this.drags.set(id, startDrag(target, point));
    }
  }

  /** Starts dragging a charge in. Returns false at the charge limit. */
  startNewCharge(id: PointerId, q: number, point: Point): boolean {
    const pendingCount = Array.from(this.drags.values()).filter(
      drag => drag.target?.kind === 'newCharge',
    ).length;
    if (this.context.scene.charges.length + pendingCount >= MAX_CHARGE_COUNT) {
      return false;
    }
    const charge = { id: `pending:${id}`, x: 0, y: 0, q, label: null };
    const target: DragTarget = { kind: 'newCharge', center: point, charge };
    this.drags.set(id, startDrag(target, point));
    this.invalidatePreview();
    return true;
  }

  movePointer(id: PointerId, point: Point): void {
    const drag = this.drags.get(id);
    if (!drag) {
      return;
    }
    const movedDrag = moveDrag(drag, point);
    this.drags.set(id, movedDrag);
    if (movedDrag.target && movedDrag.hasMoved) {
      this.invalidatePreview();
    }
  }

  releasePointer(id: PointerId, point: Point): void {
    const drag = this.drags.get(id);
    const result = drag && completeDrag(moveDrag(drag, point), this.context);
    this.cancelPointer(id);
    if (result) {
      this.onComplete(result);
    }
  }

  cancelPointer(id: PointerId): void {
    if (this.drags.delete(id)) {
      this.invalidatePreview();
    }
  }

  cancelAll(): void {
    this.drags.clear();
    this.invalidatePreview();
  }

  private invalidatePreview(): void {
    this.preview = null;
    this.onPreviewChange();
  }
}
