import type { Point } from '../geometry';
import { simulateFlight } from './flight';
import {
  countSteps,
  evaluateEnergy,
  evaluateForce,
  type Environment,
  type ParticleState,
} from './motion';

/** Units that stay fixed for a flight, so that a constant total draws still. */
export interface ReadoutScale {
  energy: number;
  force: number;
  speed: number;
  /** The potential energy that the bars treat as zero. */
  potentialOrigin: number;
  hasNegativeEnergy: boolean;
}

/** A particle's vectors and energies, as multiples of a `ReadoutScale`. */
export interface Readout {
  position: Point;
  force: Point;
  velocity: Point;
  kinetic: number;
  potential: number;
  isOriginShifted: boolean;
  hasNegativeEnergy: boolean;
}

/** Bounds the look-ahead to a few milliseconds on an interpreter. */
const MAX_LOOKAHEAD_COST = 12000;
const STEP_OVERHEAD_COST = 10;
const MAX_SAMPLE_COUNT = 100;
const MIN_UNIT = 1e-9;

/** Returns the maximum of `values`, disregarding brief spikes near a charge. */
function getRobustMaximum(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const percentile90 = sorted[Math.floor(0.9 * (sorted.length - 1))];
  const maximum = sorted[sorted.length - 1];
  return Math.max(Math.min(maximum, 1.5 * percentile90), MIN_UNIT);
}

function sampleFutureStates(
  particle: ParticleState,
  environment: Environment,
): ParticleState[] {
  const stepCost = environment.field.charges.length + STEP_OVERHEAD_COST;
  // Long ticks cover the flight in few samples. They are subdivided as needed.
  const coarseEnvironment = {
    ...environment,
    tickDuration: 8 * environment.tickDuration,
  };
  let cost = 0;
  const { states } = simulateFlight(particle, coarseEnvironment, state => {
    cost += (countSteps(state, coarseEnvironment) + 3) * stepCost;
    const sampleCount = state.ageTicks - particle.ageTicks;
    return cost < MAX_LOOKAHEAD_COST && sampleCount < MAX_SAMPLE_COUNT;
  });
  return states;
}

/** Simulates ahead to choose units in which the flight fills the readout. */
export function estimateReadoutScale(
  particle: ParticleState,
  environment: Environment,
): ReadoutScale {
  const states = sampleFutureStates(particle, environment);
  const energies = states.map(state =>
    evaluateEnergy(state, environment.field),
  );
  const maxKinetic = Math.max(...energies.map(energy => energy.kinetic));
  const minPotential = Math.min(...energies.map(energy => energy.potential));
  // Far from V = 0, the exchange of energy would be too small to see.
  const potentialOrigin =
    Math.abs(minPotential) > 4 * maxKinetic ? minPotential : 0;
  // An attracting charge can make the energy negative beyond the look-ahead.
  const isAttracted = environment.field.charges.some(
    ({ q }) => q * particle.sign < 0,
  );
  const force = { x: 0, y: 0 };
  return {
    potentialOrigin,
    hasNegativeEnergy: minPotential < potentialOrigin || isAttracted,
    energy: getRobustMaximum(
      energies.map(({ kinetic, potential }) => {
        const relative = potential - potentialOrigin;
        return Math.max(kinetic, Math.abs(relative), kinetic + relative);
      }),
    ),
    speed: getRobustMaximum(states.map(({ vx, vy }) => Math.hypot(vx, vy))),
    force: getRobustMaximum(
      states.map(state => {
        evaluateForce(state, environment, force);
        return Math.hypot(force.x, force.y);
      }),
    ),
  };
}

export function createReadout(
  particle: ParticleState,
  environment: Environment,
  scale: ReadoutScale,
): Readout {
  const force = { x: 0, y: 0 };
  evaluateForce(particle, environment, force);
  const { kinetic, potential } = evaluateEnergy(particle, environment.field);
  return {
    position: particle,
    force: { x: force.x / scale.force, y: force.y / scale.force },
    velocity: { x: particle.vx / scale.speed, y: particle.vy / scale.speed },
    kinetic: kinetic / scale.energy,
    potential: (potential - scale.potentialOrigin) / scale.energy,
    isOriginShifted: scale.potentialOrigin !== 0,
    hasNegativeEnergy: scale.hasNegativeEnergy,
  };
}
