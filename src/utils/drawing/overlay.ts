import type { DragPreview } from '../interaction/drag';
import type { ParticleSystem } from '../physics/particles/particleSystem';
import type { Readout } from '../physics/particles/readout';
import type { SceneContent } from '../scene/types';
import {
  paintCharges,
  paintPendingRemoval,
  paintSelectionRing,
} from './charges';
import { paintEmitterHandle, paintEmitterMarker } from './emitter';
import { paintLabels } from './labels';
import { LEGEND_HEIGHT, paintHeatLegend, paintRodCaption } from './legends';
import type { AnnotationContext } from './paintContext';
import { paintCaptureFlashes, paintParticles, paintPaths } from './particles';
import { ENERGY_CARD_HEIGHT, paintEnergyBars, paintVectors } from './readout';
import { paintTrails } from './trails';

/** The objects of a scene. They change with edits and drags, not with time. */
export interface SceneObjects {
  scene: SceneContent;
  preview: DragPreview;
  selectedChargeId: string | null;
  showEmitterMarker: boolean;
  showEmitterHandle: boolean;
}

const CARD_MARGIN = 8;

/** Lists the painters of the legends in the bottom left corner, lowest first. */
function listLegends({
  charges,
  display,
  law,
}: SceneContent): (typeof paintHeatLegend)[] {
  return [
    ...(display.showHeatmap && charges.length > 0 ? [paintHeatLegend] : []),
    ...(law === 'rod' ? [paintRodCaption] : []),
  ];
}

export function paintSceneObjects(
  context: AnnotationContext,
  objects: SceneObjects,
): void {
  const { scene, preview, selectedChargeId } = objects;
  listLegends(scene).forEach((paintLegend, index) => {
    paintLegend(context, {
      x: context.freeArea.minX + CARD_MARGIN,
      y: context.freeArea.maxY - (index + 1) * (LEGEND_HEIGHT + CARD_MARGIN),
    });
  });
  if (objects.showEmitterHandle) {
    paintEmitterHandle(context, preview.emitter, preview.isAiming);
  }
  const selected = preview.charges.find(({ id }) => id === selectedChargeId);
  if (selected) {
    paintSelectionRing(context, selected);
  }
  paintCharges(context, preview.charges);
  if (objects.showEmitterMarker) {
    paintEmitterMarker(context, preview.emitter);
  }
  if (scene.display.showLabels) {
    paintLabels(context, preview.charges);
  }
  for (const charge of preview.pendingRemovals) {
    paintPendingRemoval(context, charge);
  }
}

/** Draws what particles leave behind. It goes beneath the scene objects. */
export function paintParticleTraces(
  context: AnnotationContext,
  { particles, fadingParticles }: ParticleSystem,
  keepPaths: boolean,
): void {
  if (keepPaths) {
    paintPaths(
      context,
      particles.flatMap(({ path, state }) => (path ? [[...path, state]] : [])),
    );
  }
  paintTrails(context, [...fadingParticles, ...particles]);
}

/** Draws the particles and their readout. They go above the scene objects. */
export function paintParticleBodies(
  context: AnnotationContext,
  { particles, fadingParticles }: ParticleSystem,
  readout: Readout | null,
  scene: SceneContent,
): void {
  paintCaptureFlashes(context, fadingParticles);
  paintParticles(context, particles);
  if (readout) {
    const { minX, maxY } = context.freeArea;
    const legendsHeight =
      listLegends(scene).length * (LEGEND_HEIGHT + CARD_MARGIN);
    paintVectors(context, readout);
    paintEnergyBars(context, readout, {
      x: minX + CARD_MARGIN,
      y: maxY - legendsHeight - ENERGY_CARD_HEIGHT - CARD_MARGIN,
    });
  }
}
