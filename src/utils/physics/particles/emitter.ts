import { getPolarPoint, type Point } from '../geometry';
import type { ParticleState, Sign } from './motion';

export type EmitterMode = 'auto' | 'pulse';

export interface EmitterSettings extends Point {
  /** Radians from +x toward +y. */
  angle: number;
  testSign: Sign;
  mode: EmitterMode;
  /** Particles per second on screen. */
  rate: number;
  damped: boolean;
  damping: number;
  running: boolean;
  speed: number;
  /** Beam width, perpendicular to `angle`. */
  spread: number;
  /** Simulated seconds per second on screen. */
  timeScale: number;
  limited: boolean;
}

const GOLDEN_RATIO_CONJUGATE = (Math.sqrt(5) - 1) / 2;

export function isStreaming(emitter: EmitterSettings): boolean {
  return emitter.mode === 'auto' && emitter.running;
}

/** A low-discrepancy sequence on [-0.5, 0.5) whose first term is 0. */
function getBeamOffset(launchIndex: number): number {
  return ((0.5 + launchIndex * GOLDEN_RATIO_CONJUGATE) % 1) - 0.5;
}

export function createLaunchState(
  emitter: EmitterSettings,
  launchIndex: number,
): ParticleState {
  const { angle, speed, spread, testSign } = emitter;
  const offset = spread * getBeamOffset(launchIndex);
  const { x, y } = getPolarPoint(emitter, angle + Math.PI / 2, offset);
  return {
    x,
    y,
    vx: speed * Math.cos(angle),
    vy: speed * Math.sin(angle),
    sign: testSign,
    ageTicks: 0,
  };
}
