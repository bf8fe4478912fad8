import type { FieldLaw, PointCharge } from '../physics/field';
import type { LayerSettings } from '../physics/layers';
import type { EmitterSettings } from '../physics/particles/emitter';

export interface Charge extends PointCharge {
  id: string;
  label: string | null;
}

export interface DisplaySettings extends LayerSettings {
  showLabels: boolean;
}

export interface Scene {
  id: string;
  name: string;
  law: FieldLaw;
  charges: Charge[];
  display: DisplaySettings;
  emitter: EmitterSettings;
  createdAt: string;
  updatedAt: string;
}

/** The part of a scene that determines its picture. */
export type SceneContent = Pick<
  Scene,
  'law' | 'charges' | 'display' | 'emitter'
>;

/** Supplies ids and the current ISO time, so that scene functions stay pure. */
export interface IdentitySource {
  createId: () => string;
  now: string;
}
