import type { OverlayContent } from '../drawing/overlay';
import type { DragPreview } from '../interaction/drag';
import type { CanvasInput } from './canvasState';
import type { ParticlePlayer } from './particlePlayer';

/** With `isClean` the result has no editing aids, as a shared image requires. */
export function createOverlayContent(
  input: CanvasInput,
  preview: DragPreview,
  player: ParticlePlayer,
  isClean: boolean,
): Omit<OverlayContent, 'cardCorner'> {
  const { scene, keepPaths, selectedChargeId, isEmitterVisible } = input;
  const { system } = player;
  const hasEmitted =
    system.hasParticles() || (keepPaths && system.finishedPaths.length > 0);
  const isFieldChanging = preview.draggedChargeId !== null || input.isSliding;
  const selectedCharge =
    preview.charges.find(({ id }) => id === selectedChargeId) ?? null;
  return {
    emitter: preview.emitter,
    showEmitterMarker: isClean ? hasEmitted : isEmitterVisible,
    showEmitterHandle: !isClean && isEmitterVisible,
    isAiming: preview.isAiming,
    selectedCharge: isClean ? null : selectedCharge,
    pendingRemovals: preview.pendingRemovals,
    showHeatLegend: scene.display.showHeatmap && preview.charges.length > 0,
    showRodCaption: scene.law === 'rod',
    particleSystem: system.hasParticles() ? system : null,
    keepPaths,
    readout: input.showVectors ? player.getReadout(isFieldChanging) : null,
  };
}
