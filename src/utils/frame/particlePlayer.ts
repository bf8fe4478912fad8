import { isSameField, type Field } from '../physics/field';
import type { Bounds } from '../physics/geometry';
import {
  isStreaming,
  type EmitterSettings,
} from '../physics/particles/emitter';
import {
  createEnvironment,
  type Environment,
} from '../physics/particles/motion';
import {
  ParticleSystem,
  type Particle,
} from '../physics/particles/particleSystem';
import {
  createReadout,
  estimateReadoutScale,
  type Readout,
  type ReadoutScale,
} from '../physics/particles/readout';
import { TickClock } from '../physics/particles/tickClock';
import type { Clock } from '../physics/task';

/** Everything that determines how particles launch and move. */
export interface ParticleConditions {
  field: Field;
  emitter: EmitterSettings;
  bounds: Bounds;
}

/** A twentieth of a second: the shortest step that visibly moves a particle. */
const TICKS_PER_MANUAL_STEP = 6;
/** Past this, playback slows down. Catching up would make each frame later. */
const TICK_BUDGET_MS = 16;

/** Plays a particle system against the display's clock. */
export class ParticlePlayer {
  readonly system = new ParticleSystem();

  private readonly clock = new TickClock();
  private emitter: EmitterSettings;
  private environment: Environment;
  private scaleCache: {
    particle: Particle;
    scale: ReadoutScale;
  } | null = null;
  private isScaleStale = false;

  constructor(
    { field, emitter, bounds }: ParticleConditions,
    private readonly getTimeMs: Clock,
  ) {
    this.emitter = emitter;
    this.environment = createEnvironment(field, emitter, bounds);
  }

  setConditions({ field, emitter, bounds }: ParticleConditions): void {
    this.emitter = emitter;
    if (!isSameField(field, this.environment.field)) {
      this.system.clearPaths();
      this.isScaleStale = true;
    }
    this.environment = createEnvironment(field, emitter, bounds);
  }

  firePulse(): void {
    this.system.firePulse(this.emitter);
  }

  advanceOneStep(): void {
    this.advanceTicks(TICKS_PER_MANUAL_STEP);
  }

  /** Advances to the frame at `timeMs`. Returns whether anything still moves. */
  advanceFrame(timeMs: number, isPlaying: boolean): boolean {
    if (isPlaying) {
      this.advanceTicks(this.clock.consumeTicks(timeMs));
    }
    const isMoving =
      isPlaying && (isStreaming(this.emitter) || this.system.hasParticles());
    if (!isMoving) {
      this.suspendClock();
    }
    return isMoving;
  }

  suspendClock(): void {
    this.clock.suspendClock();
  }

  /** `isFieldChanging` defers the rescaling, which simulates ahead. */
  getReadout(isFieldChanging: boolean): Readout | null {
    const { environment } = this;
    const particle = this.system.trackedParticle;
    if (!particle) {
      return null;
    }
    if (
      this.scaleCache?.particle !== particle ||
      (this.isScaleStale && !isFieldChanging)
    ) {
      const scale = estimateReadoutScale(particle.state, environment);
      this.scaleCache = { particle, scale };
      this.isScaleStale = false;
    }
    return createReadout(particle.state, environment, this.scaleCache.scale);
  }

  private advanceTicks(tickCount: number): void {
    const deadlineMs = this.getTimeMs() + TICK_BUDGET_MS;
    for (let index = 0; index < tickCount; index++) {
      this.system.advanceTick(this.emitter, this.environment);
      if (this.getTimeMs() >= deadlineMs) {
        break;
      }
    }
  }
}
