import type { EmitterSettings } from '../physics/particles/emitter';
import type {
  DisplaySettings,
  IdentitySource,
  Scene,
  SceneContent,
} from './types';

export const DEFAULT_SCENE_NAME = 'Untitled';

export const DEFAULT_DISPLAY: DisplaySettings = {
  showFieldLines: true,
  showEquipotentials: true,
  showHeatmap: false,
  showLabels: false,
  lineDensity: 'medium',
  equipotentialLevels: 12,
  heatScale: 'linear',
};

export const DEFAULT_EMITTER: EmitterSettings = {
  x: 0.55,
  y: 0.24,
  angle: 0,
  testSign: 1,
  mode: 'pulse',
  rate: 5,
  damped: false,
  damping: 2,
  running: false,
  speed: 0,
  spread: 0,
  timeScale: 1 / 4,
  limited: false,
};

export function createEmptyContent(display: DisplaySettings): SceneContent {
  return { law: 'point', charges: [], display, emitter: DEFAULT_EMITTER };
}

/** Copies `content` into a scene with new ids and dates. */
export function createScene(
  name: string,
  { law, charges, display, emitter }: SceneContent,
  { createId, now }: IdentitySource,
): Scene {
  return {
    id: createId(),
    name,
    law,
    charges: charges.map(charge => ({ ...charge, id: createId() })),
    display,
    emitter,
    createdAt: now,
    updatedAt: now,
  };
}
