import type { Point } from '../geometry';
import {
  createLaunchState,
  isStreaming,
  type EmitterSettings,
} from './emitter';
import {
  advanceParticle,
  TICKS_PER_SECOND,
  type Environment,
  type Fate,
  type ParticleState,
} from './motion';
import {
  createTrailPoint,
  needsTrailPoint,
  trimTrail,
  type TrailPoint,
} from './trail';

export const MAX_PARTICLE_COUNT = 200;
const MAX_PATH_COUNT = 20;
export const FADE_DURATION_TICKS = 60;

export interface Particle {
  state: ParticleState;
  trail: TrailPoint[];
  /** The whole flight, recorded for the most recent pulses only. */
  path: Point[] | null;
  fate: Fate;
  ticksSinceRemoval: number;
}

/** Owns the particles and advances them by whole ticks. */
export class ParticleSystem {
  /** Live particles, oldest first. */
  particles: Particle[] = [];
  /** Removed particles whose trails are still fading. */
  fadingParticles: Particle[] = [];
  /** The paths of removed pulses. The array is replaced when it changes. */
  finishedPaths: readonly Point[][] = [];
  /** The particle that carries the arrows and energy bars. */
  trackedParticle: Particle | null = null;

  private recordedPulses: Particle[] = [];
  private launchCount = 0;
  /** Gains `rate` per tick. One emission costs TICKS_PER_SECOND. */
  private emissionCredit = TICKS_PER_SECOND;

  firePulse(emitter: EmitterSettings): void {
    if (this.particles.length >= MAX_PARTICLE_COUNT) {
      this.removeParticle(this.particles[0], 'expired');
    }
    const particle = this.launchParticle(emitter);
    particle.path = [...particle.trail];
    this.trackedParticle = particle;
    this.recordedPulses.push(particle);
    this.discardOldestPaths(this.recordedPulses.length - MAX_PATH_COUNT);
  }

  advanceTick(emitter: EmitterSettings, environment: Environment): void {
    this.emitStream(emitter);
    for (const particle of this.fadingParticles) {
      particle.ticksSinceRemoval++;
    }
    this.fadingParticles = this.fadingParticles.filter(
      particle => particle.ticksSinceRemoval < FADE_DURATION_TICKS,
    );
    for (const particle of this.particles) {
      const { state, trail } = particle;
      const fate = advanceParticle(state, environment);
      if (fate !== 'alive') {
        this.removeParticle(particle, fate);
        continue;
      }
      if (needsTrailPoint(trail[trail.length - 1], state)) {
        const point = createTrailPoint(state);
        trail.push(point);
        particle.path?.push(point);
      }
      trimTrail(trail, state.ageTicks);
    }
    this.trackedParticle ??= this.particles.at(-1) ?? null;
  }

  /** Discards recorded paths. Pulses in flight record on from where they are. */
  clearPaths(): void {
    this.recordedPulses = this.recordedPulses.filter(
      pulse => pulse.fate === 'alive',
    );
    for (const pulse of this.recordedPulses) {
      pulse.path = [createTrailPoint(pulse.state)];
    }
    this.updateFinishedPaths();
  }

  clearParticles(): void {
    this.particles = [];
    this.fadingParticles = [];
    this.trackedParticle = null;
    this.launchCount = 0;
    this.emissionCredit = TICKS_PER_SECOND;
    this.discardOldestPaths(this.recordedPulses.length);
  }

  hasParticles(): boolean {
    return this.particles.length > 0 || this.fadingParticles.length > 0;
  }

  private emitStream(emitter: EmitterSettings): void {
    if (!isStreaming(emitter)) {
      this.emissionCredit = TICKS_PER_SECOND;
      return;
    }
    if (this.emissionCredit >= TICKS_PER_SECOND) {
      if (this.particles.length >= MAX_PARTICLE_COUNT) {
        return;
      }
      this.emissionCredit -= TICKS_PER_SECOND;
      this.launchParticle(emitter);
    }
    this.emissionCredit += emitter.rate;
  }

  private launchParticle(emitter: EmitterSettings): Particle {
    const state = createLaunchState(emitter, this.launchCount);
    // The offset sequence starts at the centre when the beam is first widened.
    this.launchCount = emitter.spread > 0 ? this.launchCount + 1 : 0;
    const particle: Particle = {
      state,
      trail: [createTrailPoint(state)],
      path: null,
      fate: 'alive',
      ticksSinceRemoval: 0,
    };
    this.particles.push(particle);
    return particle;
  }

  private removeParticle(particle: Particle, fate: Fate): void {
    particle.fate = fate;
    this.particles = this.particles.filter(other => other !== particle);
    this.fadingParticles.push(particle);
    if (this.trackedParticle === particle) {
      this.trackedParticle = null;
    }
    if (particle.path) {
      particle.path.push(createTrailPoint(particle.state));
      this.updateFinishedPaths();
    }
  }

  private discardOldestPaths(pathCount: number): void {
    if (pathCount <= 0) {
      return;
    }
    for (const pulse of this.recordedPulses.splice(0, pathCount)) {
      pulse.path = null;
    }
    this.updateFinishedPaths();
  }

  private updateFinishedPaths(): void {
    this.finishedPaths = this.recordedPulses.flatMap(({ fate, path }) =>
      fate !== 'alive' && path ? [path] : [],
    );
  }
}
