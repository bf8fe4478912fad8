import type { EmitterSettings } from '../../utils/physics/particles/emitter';
import { isEmitterVisible, isUnsaved } from '../../utils/scene/document';
import { MAX_CHARGE_COUNT } from '../../utils/scene/limits';
import type { Charge, DisplaySettings, Scene } from '../../utils/scene/types';
import type { RootState } from '../store';

export function selectScene(state: RootState): Scene {
  return state.editor.document.scene;
}

export function selectDisplay(state: RootState): DisplaySettings {
  return selectScene(state).display;
}

export function selectEmitter(state: RootState): EmitterSettings {
  return selectScene(state).emitter;
}

export function selectSelectedCharge(state: RootState): Charge | null {
  const { selectedChargeId } = state.editor;
  const { charges } = selectScene(state);
  return charges.find(charge => charge.id === selectedChargeId) ?? null;
}

export function selectIsEmpty(state: RootState): boolean {
  return selectScene(state).charges.length === 0;
}

export function selectIsAtChargeLimit(state: RootState): boolean {
  return selectScene(state).charges.length >= MAX_CHARGE_COUNT;
}

export function selectIsUnsaved(state: RootState): boolean {
  return isUnsaved(state.editor.document);
}

export function selectIsEmitterVisible(state: RootState): boolean {
  return isEmitterVisible(state.editor.document);
}
