import type { FieldLaw } from '../physics/field';
import type { EmitterSettings } from '../physics/particles/emitter';
import { createCharge, createPlates, createRing } from './chargeLayouts';
import type { Charge, SceneContent } from './types';

export interface Preset {
  name: string;
  description: string;
  law: FieldLaw;
  charges: Charge[];
  emitter: Pick<EmitterSettings, 'x' | 'y' | 'timeScale'>;
}

export const PRESETS: readonly Preset[] = [
  {
    name: 'Single charge',
    description: 'Straight lines out, rings around.',
    law: 'point',
    charges: [createCharge(0.5, 0.5, 1)],
    emitter: { x: 0.58, y: 0.38, timeScale: 1 / 4 },
  },
  {
    name: 'Dipole',
    description: 'Lines leave + and end on −.',
    law: 'point',
    charges: [createCharge(0.35, 0.5, 1), createCharge(0.65, 0.5, -1)],
    emitter: { x: 0.55, y: 0.24, timeScale: 1 / 4 },
  },
  {
    name: 'Quadrupole',
    description: 'Four charges, no field at the centre.',
    law: 'point',
    charges: [
      createCharge(0.35, 0.35, 1),
      createCharge(0.65, 0.35, -1),
      createCharge(0.65, 0.65, 1),
      createCharge(0.35, 0.65, -1),
    ],
    emitter: { x: 0.46, y: 0.4, timeScale: 1 / 4 },
  },
  {
    name: 'Capacitor',
    description: 'A strong, even field between plates.',
    law: 'point',
    charges: createPlates(1),
    emitter: { x: 0.5, y: 0.41, timeScale: 1 / 64 },
  },
  {
    name: 'Hollow sphere',
    description: 'A charged shell has no field inside.',
    law: 'rod',
    charges: createRing(24, 0.25, 0.5),
    emitter: { x: 0.55, y: 0.19, timeScale: 1 / 4 },
  },
];

/** Keeps the display settings of `current` and most of its emitter settings. */
export function applyPreset(
  preset: Preset,
  current: SceneContent,
): SceneContent {
  return {
    law: preset.law,
    charges: preset.charges,
    display: current.display,
    emitter: { ...current.emitter, ...preset.emitter, speed: 0, spread: 0 },
  };
}
