import {
  advanceParticle,
  type Environment,
  type Fate,
  type ParticleState,
} from './motion';

export interface Flight {
  /** The initial state, then one state per tick. */
  states: ParticleState[];
  fate: Fate;
}

/** Simulates until the particle is removed or `shouldContinue` is false. */
export function simulateFlight(
  initialState: ParticleState,
  environment: Environment,
  shouldContinue: (state: ParticleState) => boolean,
): Flight {
  const particle = { ...initialState };
  const states = [{ ...particle }];
  let fate: Fate = 'alive';
  while (fate === 'alive' && shouldContinue(particle)) {
    fate = advanceParticle(particle, environment);
    states.push({ ...particle });
  }
  return { states, fate };
}
