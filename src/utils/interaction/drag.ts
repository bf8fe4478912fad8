import { clampPoint, getDistance, type Point } from '../physics/geometry';
import type { EmitterSettings } from '../physics/particles/emitter';
import { WORLD_BOUNDS } from '../scene/limits';
import type { Charge } from '../scene/types';
import { getDraggedAim } from './emitterHandle';
import type { DragTarget, InteractionContext } from './hitTest';
import { convertToScreen, convertToWorld } from './viewport';
import {
  getReachableMarkerPoint,
  getReachablePoint,
  isInRemovalZone,
} from './screenRegions';

/** One pointer from press to release. Points are in screen coordinates. */
export interface Drag {
  target: DragTarget | null;
  startPointer: Point;
  pointer: Point;
  /** False while the gesture can still be a tap. */
  hasMoved: boolean;
}

/** The single edit or selection that a completed gesture requests. */
export type GestureResult =
  | { kind: 'chargeTapped' | 'chargeRemoved'; chargeId: string }
  | { kind: 'chargeMoved'; chargeId: string; position: Point }
  | { kind: 'chargeDropped'; q: number; position: Point }
  | { kind: 'emitterChanged'; changes: Partial<EmitterSettings> }
  | { kind: 'emitterTapped' | 'backgroundTapped' };

/** The scene as it appears while drags are in progress. */
export interface DragPreview {
  charges: readonly Charge[];
  emitter: EmitterSettings;
  /** Charges that a release would remove. They contribute no field. */
  pendingRemovals: readonly Charge[];
  draggedChargeId: string | null;
  isAiming: boolean;
}

const TAP_SLOP = 6;
/** A shared instance, because the renderer compares by reference. */
const NO_CHARGES: readonly Charge[] = [];

export function startDrag(target: DragTarget | null, pointer: Point): Drag {
  const hasMoved = target?.kind === 'newCharge';
  return { target, startPointer: pointer, pointer, hasMoved };
}

export function moveDrag(drag: Drag, pointer: Point): Drag {
  const hasMoved =
    drag.hasMoved || getDistance(drag.startPointer, pointer) > TAP_SLOP;
  return { ...drag, pointer, hasMoved };
}

/** Start plus delta, which preserves the grab offset. */
function getDraggedCenter(drag: Drag, { center }: DragTarget): Point {
  return {
    x: center.x + drag.pointer.x - drag.startPointer.x,
    y: center.y + drag.pointer.y - drag.startPointer.y,
  };
}

function getEmitterChanges(
  target: DragTarget,
  center: Point,
  { scene, viewport, layout }: InteractionContext,
): Partial<EmitterSettings> {
  if (target.kind === 'handle') {
    const marker = convertToScreen(viewport, scene.emitter);
    return getDraggedAim(scene.emitter, marker, target.center, center);
  }
  const position = convertToWorld(
    viewport,
    getReachableMarkerPoint(layout, center),
  );
  return clampPoint(position, WORLD_BOUNDS);
}

export function previewDrags(
  drags: Iterable<Drag>,
  context: InteractionContext,
): DragPreview {
  const preview: DragPreview = {
    charges: context.scene.charges,
    emitter: context.scene.emitter,
    pendingRemovals: NO_CHARGES,
    draggedChargeId: null,
    isAiming: false,
  };
  for (const drag of drags) {
    const { target } = drag;
    if (!target || !drag.hasMoved) {
      continue;
    }
    const center = getDraggedCenter(drag, target);
    if (target.kind === 'emitter' || target.kind === 'handle') {
      const changes = getEmitterChanges(target, center, context);
      preview.emitter = { ...preview.emitter, ...changes };
      preview.isAiming ||= target.kind === 'handle';
      continue;
    }
    const position = convertToWorld(context.viewport, center);
    const charge = { ...target.charge, ...clampPoint(position, WORLD_BOUNDS) };
    if (!isInRemovalZone(context.layout, drag.pointer)) {
      preview.draggedChargeId = charge.id;
      preview.charges =
        target.kind === 'newCharge'
          ? [...preview.charges, charge]
          : preview.charges.map(other =>
              other.id === charge.id ? charge : other,
            );
    } else if (target.kind === 'charge') {
      preview.charges = preview.charges.filter(({ id }) => id !== charge.id);
      preview.pendingRemovals = [...preview.pendingRemovals, charge];
    }
  }
  return preview;
}

function completeTap(target: DragTarget | null): GestureResult {
  if (target === null) {
    return { kind: 'backgroundTapped' };
  }
  return target.kind === 'charge'
    ? { kind: 'chargeTapped', chargeId: target.charge.id }
    : { kind: 'emitterTapped' };
}

export function completeDrag(
  drag: Drag,
  context: InteractionContext,
): GestureResult | null {
  const { target } = drag;
  if (!drag.hasMoved) {
    return completeTap(target);
  }
  if (target === null) {
    return null;
  }
  const center = getDraggedCenter(drag, target);
  if (target.kind === 'emitter' || target.kind === 'handle') {
    const changes = getEmitterChanges(target, center, context);
    return { kind: 'emitterChanged', changes };
  }
  const { layout, viewport } = context;
  const { id: chargeId, q } = target.charge;
  if (isInRemovalZone(layout, drag.pointer)) {
    return target.kind === 'charge'
      ? { kind: 'chargeRemoved', chargeId }
      : null;
  }
  const position = convertToWorld(viewport, getReachablePoint(layout, center));
  return target.kind === 'charge'
    ? { kind: 'chargeMoved', chargeId, position }
    : { kind: 'chargeDropped', q, position };
}

/** True if every object lies where a drag could have left it. */
export function isSceneReachable(context: InteractionContext): boolean {
  const { scene, viewport, layout } = context;
  const tolerance = 1;
  const marker = convertToScreen(viewport, scene.emitter);
  return (
    getDistance(marker, getReachableMarkerPoint(layout, marker)) < tolerance &&
    scene.charges.every(charge => {
      const center = convertToScreen(viewport, charge);
      return getDistance(center, getReachablePoint(layout, center)) < tolerance;
    })
  );
}
