import {
  CAPTURE_RADIUS,
  evaluateField,
  evaluatePotential,
  type Field,
} from '../field';
import {
  clamp,
  containsPoint,
  expandBounds,
  type Bounds,
  type Point,
} from '../geometry';
import type { EmitterSettings } from './emitter';

export type Sign = 1 | -1;
export type Fate = 'alive' | 'captured' | 'escaped' | 'expired';

/** A test charge of unit mass and unit magnitude. */
export interface ParticleState extends Point {
  vx: number;
  vy: number;
  sign: Sign;
  ageTicks: number;
}

/** Everything that acts on a particle in flight. */
export interface Environment {
  field: Field;
  escapeBounds: Bounds;
  damping: number;
  isForceLimited: boolean;
  /** Simulated seconds per tick. */
  tickDuration: number;
}

export interface Energy {
  kinetic: number;
  potential: number;
}

export const TICKS_PER_SECOND = 120;
const MAX_AGE_TICKS = 20 * TICKS_PER_SECOND;
const ESCAPE_MARGIN_RATIO = 0.2;
const FORCE_LIMIT = 50;
const MAX_PHASE_PER_STEP = 0.05;
const MAX_STEPS_PER_TICK = 256;

export function createEnvironment(
  field: Field,
  emitter: EmitterSettings,
  viewBounds: Bounds,
): Environment {
  return {
    field,
    escapeBounds: expandBounds(
      viewBounds,
      ESCAPE_MARGIN_RATIO * (viewBounds.maxX - viewBounds.minX),
      ESCAPE_MARGIN_RATIO * (viewBounds.maxY - viewBounds.minY),
    ),
    damping: emitter.damped ? emitter.damping : 0,
    isForceLimited: emitter.limited,
    tickDuration: emitter.timeScale / TICKS_PER_SECOND,
  };
}

/** Writes the electric force on `particle` to `result`. */
export function evaluateForce(
  particle: ParticleState,
  environment: Environment,
  result: Point,
): void {
  evaluateField(environment.field, particle.x, particle.y, result);
  let factor: number = particle.sign;
  if (environment.isForceLimited) {
    factor *= Math.min(1, FORCE_LIMIT / Math.hypot(result.x, result.y));
  }
  result.x *= factor;
  result.y *= factor;
}

export function evaluateEnergy(particle: ParticleState, field: Field): Energy {
  return {
    kinetic: (particle.vx ** 2 + particle.vy ** 2) / 2,
    potential: particle.sign * evaluatePotential(field, particle.x, particle.y),
  };
}

/** Returns the distance to the nearest capture circle, negative inside it. */
function measureClearance({ x, y }: Point, { charges }: Field): number {
  let minDistanceSquared = Infinity;
  for (let index = 0; index < charges.length; index++) {
    const charge = charges[index];
    const dx = x - charge.x;
    const dy = y - charge.y;
    const distanceSquared = dx * dx + dy * dy;
    if (distanceSquared < minDistanceSquared) {
      minDistanceSquared = distanceSquared;
    }
  }
  return Math.sqrt(minDistanceSquared) - CAPTURE_RADIUS;
}

/** Returns how many integration steps the next tick of `particle` needs. */
export function countSteps(
  { x, y, vx, vy }: ParticleState,
  { field: { charges }, tickDuration }: Environment,
): number {
  const sqrt = Math.sqrt;
  const minRadius = CAPTURE_RADIUS;
  const speed = sqrt(vx * vx + vy * vy);
  const travel = speed * tickDuration;
  let maxFrequency = 0;
  // Comparisons replace Math.max and Math.abs, which are slow calls on Hermes.
  for (let index = 0; index < charges.length; index++) {
    const charge = charges[index];
    const dx = x - charge.x;
    const dy = y - charge.y;
    const approach = sqrt(dx * dx + dy * dy) - travel;
    const radius = approach > minRadius ? approach : minRadius;
    const strength = charge.q > 0 ? charge.q : -charge.q;
    const frequency = (speed + sqrt(strength / radius)) / radius;
    if (frequency > maxFrequency) {
      maxFrequency = frequency;
    }
  }
  const stepCount = (maxFrequency * tickDuration) / MAX_PHASE_PER_STEP;
  return clamp(Math.ceil(stepCount), 1, MAX_STEPS_PER_TICK);
}

/** Advances `particle` in place by one tick of kick-drift-kick steps. */
export function advanceParticle(
  particle: ParticleState,
  environment: Environment,
): Fate {
  particle.ageTicks++;
  let clearance = measureClearance(particle, environment.field);
  if (clearance < 0) {
    return 'captured';
  }
  const stepCount = countSteps(particle, environment);
  const step = environment.tickDuration / stepCount;
  const halfStep = step / 2;
  const decay = Math.exp(-environment.damping * halfStep);
  const force = { x: 0, y: 0 };
  evaluateForce(particle, environment, force);

  for (let index = 0; index < stepCount; index++) {
    const vx = particle.vx * decay + force.x * halfStep;
    const vy = particle.vy * decay + force.y * halfStep;
    particle.x += vx * step;
    particle.y += vy * step;
    evaluateForce(particle, environment, force);
    particle.vx = (vx + force.x * halfStep) * decay;
    particle.vy = (vy + force.y * halfStep) * decay;

    // `clearance` is a lower bound, so it is remeasured only when exhausted.
    clearance -= Math.sqrt(vx * vx + vy * vy) * step;
    if (clearance < 0) {
      clearance = measureClearance(particle, environment.field);
      if (clearance < 0) {
        return 'captured';
      }
    }
  }

  if (!containsPoint(environment.escapeBounds, particle)) {
    return 'escaped';
  }
  return particle.ageTicks > MAX_AGE_TICKS ? 'expired' : 'alive';
}
