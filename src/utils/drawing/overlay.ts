import type { SkRect } from '@shopify/react-native-skia';
import {
  CARD_MARGIN,
  getCardRect,
  type Corner,
} from '../interaction/cardPlacement';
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
  cardCorner: Corner;
  showHeatLegend: boolean;
  showRodCaption: boolean;
  /** Null while there is no particle or trail. */
  particleSystem: ParticleSystem | null;
  keepPaths: boolean;
  readout: Readout | null;
}

/** Stacks the cards outward from their corner of the free area. */
function paintCards(context: AnnotationContext, content: OverlayContent): void {
  const { cardCorner, readout } = content;
  let offset = 0;
  function reserveCard(height: number): SkRect {
    const rect = getCardRect(context.freeArea, cardCorner, offset, height);
    offset += height + CARD_MARGIN;
    return rect;
  }
  if (content.showHeatLegend) {
    paintHeatLegend(context, reserveCard(LEGEND_HEIGHT));
  }
  if (content.showRodCaption) {
    paintRodCaption(context, reserveCard(LEGEND_HEIGHT));
  }
  if (readout) {
    paintEnergyBars(context, readout, reserveCard(ENERGY_CARD_HEIGHT));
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
