import { createCharge, createPlates, createRing } from './chargeLayouts';
import { DEFAULT_DISPLAY, DEFAULT_EMITTER } from './defaults';
import type { SceneContent } from './types';

export interface Demonstration extends SceneContent {
  name: string;
  /** Tells the user what to watch. */
  description: string;
}

const EQUIPOTENTIALS_ONLY = { ...DEFAULT_DISPLAY, showFieldLines: false };
const FIELD_LINES_ONLY = { ...DEFAULT_DISPLAY, showEquipotentials: false };

export const DEMONSTRATIONS: readonly Demonstration[] = [
  {
    name: 'Orbit',
    description:
      'Like a planet, the particle traces an ellipse and is fastest when closest.',
    law: 'point',
    charges: [createCharge(0.5, 0.5, 1)],
    display: EQUIPOTENTIALS_ONLY,
    emitter: { ...DEFAULT_EMITTER, x: 0.5, y: 0.15, testSign: -1, speed: 1.4 },
  },
  {
    name: 'Scattering',
    description:
      'The closer the aim, the sharper the turn. Head-on particles bounce back.',
    law: 'point',
    charges: [createCharge(0.6, 0.5, 1)],
    display: EQUIPOTENTIALS_ONLY,
    emitter: {
      ...DEFAULT_EMITTER,
      x: 0.08,
      y: 0.5,
      mode: 'auto',
      running: true,
      rate: 20,
      speed: 5,
      spread: 0.3,
      timeScale: 1 / 16,
    },
  },
  {
    name: 'Deflection',
    description:
      'Between the plates the path bends into a parabola, like a thrown ball.',
    law: 'point',
    charges: createPlates(0.5),
    display: FIELD_LINES_ONLY,
    emitter: {
      ...DEFAULT_EMITTER,
      x: 0.08,
      y: 0.45,
      speed: 24,
      timeScale: 1 / 64,
    },
  },
  {
    name: 'Trap',
    description:
      'Damping drains the particle’s energy until it comes to rest in the middle.',
    law: 'point',
    charges: createRing(6, 0.4, 0.5),
    display: EQUIPOTENTIALS_ONLY,
    emitter: {
      ...DEFAULT_EMITTER,
      x: 0.5,
      y: 0.36,
      damped: true,
      damping: 1,
      speed: 0.4,
      timeScale: 1,
    },
  },
];
