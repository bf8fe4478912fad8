import type { EmitterSettings } from '../physics/particles/emitter';
import type { ParticleSystem } from '../physics/particles/particleSystem';
import type { Readout } from '../physics/particles/readout';
import type { Charge } from '../scene/types';
import { paintPendingRemoval, paintSelectionRing } from './charges';
import { paintEmitterHandle, paintEmitterMarker } from './emitter';
import { LEGEND_HEIGHT, paintHeatLegend, paintRodCaption } from './legends';
import type { AnnotationContext } from './paintContext';
import { paintCaptureFlashes, paintParticles, paintPaths } from './particles';
import { ENERGY_CARD_HEIGHT, paintEnergyBars, paintVectors } from './readout';
import { paintTrails } from './trails';

/** Everything that can change while the field stays the same. */
export interface OverlayContent {
  emitter: EmitterSettings;
  showEmitterMarker: boolean;
  showEmitterHandle: boolean;
  isAiming: boolean;
  selectedCharge: Charge | null;
  pendingRemovals: readonly Charge[];
  showHeatLegend: boolean;
  showRodCaption: boolean;
  /** Null while there is no particle or trail. */
  particleSystem: ParticleSystem | null;
  keepPaths: boolean;
  readout: Readout | null;
}

const CARD_MARGIN = 8;

/** Stacks the cards upward from the bottom left corner. */
function paintCards(context: AnnotationContext, content: OverlayContent): void {
  const x = context.freeArea.minX + CARD_MARGIN;
  let y = context.freeArea.maxY;
  if (content.showHeatLegend) {
    y -= LEGEND_HEIGHT + CARD_MARGIN;
    paintHeatLegend(context, { x, y });
  }
  if (content.showRodCaption) {
    y -= LEGEND_HEIGHT + CARD_MARGIN;
    paintRodCaption(context, { x, y });
  }
  if (content.readout) {
    y -= ENERGY_CARD_HEIGHT + CARD_MARGIN;
    paintEnergyBars(context, content.readout, { x, y });
  }
}

export function paintOverlay(
  context: AnnotationContext,
  content: OverlayContent,
): void {
  const particles = content.particleSystem?.particles ?? [];
  const fadingParticles = content.particleSystem?.fadingParticles ?? [];
  if (content.keepPaths) {
    paintPaths(
      context,
      particles.flatMap(({ path, state }) => (path ? [[...path, state]] : [])),
    );
  }
  paintTrails(context, [...fadingParticles, ...particles]);
  if (content.showEmitterHandle) {
    paintEmitterHandle(context, content.emitter, content.isAiming);
  }
  if (content.showEmitterMarker) {
    paintEmitterMarker(context, content.emitter);
  }
  if (content.selectedCharge) {
    paintSelectionRing(context, content.selectedCharge);
  }
  paintCaptureFlashes(context, fadingParticles);
  paintParticles(context, particles);
  if (content.readout) {
    paintVectors(context, content.readout);
  }
  paintCards(context, content);
  for (const charge of content.pendingRemovals) {
    paintPendingRemoval(context, charge);
  }
}
