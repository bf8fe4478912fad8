import { getDistance, type Point } from '../physics/geometry';
import type { Charge, SceneContent } from '../scene/types';
import { getHandlePoint } from './emitterHandle';
import { convertToScreen, getChargeRadius, type Viewport } from './viewport';
import type { WorkspaceLayout } from './workspaceLayout';

/** What a gesture needs to know about the canvas. */
export interface InteractionContext {
  scene: SceneContent;
  isEmitterVisible: boolean;
  viewport: Viewport;
  layout: WorkspaceLayout;
}

/** A draggable object. `center` is its screen position when it was grabbed. */
export type DragTarget =
  | { kind: 'charge' | 'newCharge'; center: Point; charge: Charge }
  | { kind: 'emitter'; center: Point }
  | { kind: 'handle'; center: Point };

const MIN_HIT_RADIUS = 24;

function listTargets(context: InteractionContext): DragTarget[] {
  const { scene, viewport, layout } = context;
  const targets: DragTarget[] = scene.charges.map(charge => ({
    kind: 'charge',
    center: convertToScreen(viewport, charge),
    charge,
  }));
  if (context.isEmitterVisible) {
    const marker = convertToScreen(viewport, scene.emitter);
    const handle = getHandlePoint(marker, scene.emitter, layout.freeArea);
    targets.push(
      { kind: 'emitter', center: marker },
      { kind: 'handle', center: handle },
    );
  }
  return targets;
}

/** Returns the nearest object in range. In a tie, the topmost one wins. */
export function findTarget(
  context: InteractionContext,
  pointer: Point,
): DragTarget | null {
  let nearestTarget: DragTarget | null = null;
  let nearestDistance = Infinity;
  for (const target of listTargets(context)) {
    const radius =
      target.kind === 'charge'
        ? getChargeRadius(context.viewport, target.charge.q)
        : 0;
    const distance = getDistance(target.center, pointer);
    const isInRange = distance <= Math.max(radius, MIN_HIT_RADIUS);
    if (isInRange && distance <= nearestDistance) {
      nearestTarget = target;
      nearestDistance = distance;
    }
  }
  return nearestTarget;
}
