import { createField } from '../physics/field';
import type { Point } from '../physics/geometry';
import { createLaunchState } from '../physics/particles/emitter';
import { simulateFlight } from '../physics/particles/flight';
import { createEnvironment } from '../physics/particles/motion';
import { createEmptyContent, DEFAULT_DISPLAY } from '../scene/defaults';
import type { Demonstration } from '../scene/demonstrations';
import { applyPreset, type Preset } from '../scene/presets';
import type { Palette } from './palette';
import { renderThumbnail } from './thumbnail';

export type Template = Preset | Demonstration;

const UNIT_SQUARE = { minX: 0, maxX: 1, minY: 0, maxY: 1 };
const BEAM_PATH_COUNT = 8;
const PATH_TICK_COUNT = 110;
const PATH_SPEEDUP = 5;

const thumbnails = new Map<string, string | null>();

function simulatePaths({ charges, law, emitter }: Demonstration): Point[][] {
  const environment = createEnvironment(
    createField(charges, law),
    { ...emitter, timeScale: PATH_SPEEDUP * emitter.timeScale },
    UNIT_SQUARE,
  );
  const pathCount = emitter.spread > 0 ? BEAM_PATH_COUNT : 1;
  return Array.from(
    { length: pathCount },
    (_, index) =>
      simulateFlight(
        createLaunchState(emitter, index),
        environment,
        state => state.ageTicks < PATH_TICK_COUNT,
      ).states,
  );
}

function renderTemplate(template: Template, palette: Palette): string | null {
  if ('display' in template) {
    return renderThumbnail(template, palette, simulatePaths(template));
  }
  const scene = applyPreset(template, createEmptyContent(DEFAULT_DISPLAY));
  return renderThumbnail(scene, palette);
}

/** Renders each template once per palette. */
export function getTemplateThumbnail(
  template: Template,
  palette: Palette,
): string | null {
  const key = `${palette.background} ${template.name}`;
  const thumbnail = thumbnails.get(key) ?? renderTemplate(template, palette);
  thumbnails.set(key, thumbnail);
  return thumbnail;
}
