import { fitViewport, type Size } from '../../src/utils/interaction/viewport';
import { createField } from '../../src/utils/physics/field';
import { solveLayers } from '../../src/utils/physics/fieldSolver';
import type { Bounds, Point } from '../../src/utils/physics/geometry';
import { createLaunchState } from '../../src/utils/physics/particles/emitter';
import { simulateFlight } from '../../src/utils/physics/particles/flight';
import {
  createEnvironment,
  TICKS_PER_SECOND,
  type Fate,
} from '../../src/utils/physics/particles/motion';
import type { Scene } from '../../src/utils/scene/types';

export interface Solution {
  scene: Scene;
  bounds: Bounds;
  lines: number[][];
  contours: { level: number; segments: number[] }[];
  heat: { cols: number; rows: number; values: number[] };
  flight: { states: number[][]; fate: Fate };
}

/** A scene with no field has no grid. Its corner nodes describe it fully. */
const BLANK_HEAT = { columnCount: 2, rowCount: 2, values: [0, 0, 0, 0] };

function flattenPoints(points: Point[]): number[] {
  return points.flatMap(({ x, y }) => [x, y]);
}

function flattenSegments(points: Point[]): number[] {
  return points
    .slice(1)
    .flatMap((end, index) => flattenPoints([points[index], end]));
}

function solveFlight(
  { charges, law, emitter }: Scene,
  bounds: Bounds,
  seconds: number,
): Solution['flight'] {
  const field = createField(charges, law);
  const environment = createEnvironment(field, emitter, bounds);
  const tickCount = Math.round(seconds * TICKS_PER_SECOND);
  const { states, fate } = simulateFlight(
    createLaunchState(emitter, 0),
    environment,
    state => state.ageTicks < tickCount,
  );
  return {
    states: states.map(({ ageTicks, x, y, vx, vy }) => {
      const time = ageTicks * environment.tickDuration;
      return [time, x, y, vx, vy];
    }),
    fate,
  };
}

/** Computes every layer of `scene`, and one pulse over `seconds` on screen. */
export function solveScene(
  scene: Scene,
  size: Size,
  seconds: number,
): Solution {
  const { bounds } = fitViewport(scene, size);
  const layers = solveLayers({
    charges: scene.charges,
    law: scene.law,
    bounds,
    settings: {
      ...scene.display,
      showFieldLines: true,
      showEquipotentials: true,
      showHeatmap: true,
    },
    activeChargeIndex: null,
  });
  const heat = layers.heat ?? BLANK_HEAT;
  return {
    scene,
    bounds,
    lines: layers.lineBatches.flatMap(batch => batch.lines.map(flattenPoints)),
    contours: layers.contours.map(({ level, polylines }) => ({
      level,
      segments: polylines.flatMap(flattenSegments),
    })),
    heat: {
      cols: heat.columnCount,
      rows: heat.rowCount,
      values: Array.from(heat.values),
    },
    flight: solveFlight(scene, bounds, seconds),
  };
}
