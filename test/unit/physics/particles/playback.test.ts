import { ParticlePlayer } from '../../../../src/utils/frame/particlePlayer';
import {
  createField,
  type PointCharge,
} from '../../../../src/utils/physics/field';
import type { EmitterSettings } from '../../../../src/utils/physics/particles/emitter';
import { DEFAULT_EMITTER } from '../../../../src/utils/scene/defaults';
import { readReferenceScene } from '../../../support/sceneFiles';

const STREAM = { mode: 'auto', running: true, rate: 20 } as const;
const ORBIT = readReferenceScene('Orbit');
const TRAP = readReferenceScene('Trap');

function createConditions(
  settings: Partial<EmitterSettings>,
  charges: PointCharge[] = [],
) {
  return {
    field: createField(charges, 'point'),
    emitter: { ...DEFAULT_EMITTER, ...settings },
    bounds: { minX: 0, maxX: 1, minY: 0, maxY: 1 },
  };
}

function createPlayer(
  settings: Partial<EmitterSettings>,
  charges?: PointCharge[],
) {
  return new ParticlePlayer(createConditions(settings, charges), () => 0);
}

function playSeconds(player: ParticlePlayer, seconds: number, frameRate = 60) {
  player.suspendClock();
  for (let frame = 0; frame <= seconds * frameRate; frame++) {
    player.advanceFrame((1000 * frame) / frameRate, true);
  }
}

function firePulses(player: ParticlePlayer, count: number) {
  for (let index = 0; index < count; index++) {
    player.firePulse();
  }
}

describe('time', () => {
  test('flights are identical at 30, 60 and 120 frames a second', () => {
    const [slow, normal, fast] = [30, 60, 120].map(frameRate => {
      const player = createPlayer(
        { ...ORBIT.emitter, ...STREAM },
        ORBIT.charges,
      );
      playSeconds(player, 2, frameRate);
      return player.system.particles.map(particle => particle.state);
    });
    expect(normal).toHaveLength(40);
    expect(slow).toEqual(normal);
    expect(fast).toEqual(normal);
  });

  test.each([1, 7, 13, 19])('a rate of %d is exact', rate => {
    const player = createPlayer({ ...STREAM, rate });
    playSeconds(player, 10);
    expect(player.system.particles).toHaveLength(10 * rate);
  });

  test('a late frame catches up by a quarter of a second at most', () => {
    const player = createPlayer({});
    player.firePulse();
    player.advanceFrame(0, true);
    player.advanceFrame(5000, true);
    expect(player.system.particles[0].state.ageTicks).toBe(30);
  });

  test('an overloaded device slows playback instead of falling behind', () => {
    let timeMs = 0;
    const player = new ParticlePlayer(
      createConditions({}),
      () => (timeMs += 10),
    );
    player.firePulse();
    player.advanceFrame(0, true);
    player.advanceFrame(200, true);
    expect(player.system.particles[0].state.ageTicks).toBe(2);
  });

  test('no time passes during a pause', () => {
    const player = createPlayer({});
    player.firePulse();
    player.advanceFrame(0, true);
    player.advanceFrame(100, false);
    player.advanceFrame(5000, true);
    expect(player.system.particles[0].state.ageTicks).toBe(0);
  });

  test('motion ends once the last trail has faded', () => {
    const player = createPlayer({ speed: 40 });
    player.firePulse();
    expect(player.advanceFrame(0, true)).toBe(true);
    playSeconds(player, 1);
    expect(player.advanceFrame(1000, true)).toBe(false);
  });
});

describe('the cap', () => {
  test('pauses a stream at 200', () => {
    const player = createPlayer(STREAM);
    const counts = Array.from({ length: 120 }, () => {
      playSeconds(player, 0.25);
      return player.system.particles.length;
    });
    expect(Math.max(...counts)).toBe(200);
  });

  test('makes Fire replace the oldest particle', () => {
    const player = createPlayer({});
    firePulses(player, 200);
    const secondOldest = player.system.particles[1];
    player.firePulse();
    expect(player.system.particles).toHaveLength(200);
    expect(player.system.particles[0]).toBe(secondOldest);
  });
});

describe('a beam', () => {
  function listOffsets() {
    const player = createPlayer({ y: 0.5, spread: 0.4 });
    firePulses(player, 20);
    return player.system.particles.map(particle => particle.state.y - 0.5);
  }

  test('starts at its centre', () => {
    expect(listOffsets()[0]).toBe(0);
  });

  test('fills its width evenly', () => {
    const offsets = [
      -0.2,
      ...listOffsets().sort((first, second) => first - second),
      0.2,
    ];
    const gaps = offsets
      .slice(1)
      .map((offset, index) => offset - offsets[index]);
    expect(Math.min(...gaps)).toBeGreaterThan(0);
    expect(Math.max(...gaps)).toBeLessThan(0.04);
  });
});

test('a particle keeps its sign when the emitter changes', () => {
  const player = createPlayer({});
  player.firePulse();
  player.setConditions(createConditions({ testSign: -1 }));
  player.firePulse();
  expect(player.system.particles.map(particle => particle.state.sign)).toEqual([
    1, -1,
  ]);
});

test('a particle feels a charge that appears during its flight', () => {
  const player = createPlayer({ x: 0.5, y: 0.5 });
  player.firePulse();
  player.setConditions(createConditions({}, [{ x: 0.2, y: 0.5, q: 1 }]));
  player.advanceOneStep();
  expect(player.system.particles[0].state.vx).toBeGreaterThan(0);
});

test('a trail and its particle make at most 60 points', () => {
  const player = createPlayer(
    { ...ORBIT.emitter, timeScale: 1 },
    ORBIT.charges,
  );
  player.firePulse();
  playSeconds(player, 5);
  expect(player.system.particles[0].trail).toHaveLength(59);
});

describe('kept paths', () => {
  function createPlayerWithPaths() {
    const player = createPlayer({ speed: 40 });
    firePulses(player, 25);
    playSeconds(player, 1);
    return player;
  }

  test('are those of the last 20 pulses', () => {
    expect(createPlayerWithPaths().system.finishedPaths).toHaveLength(20);
  });

  test('stay when the emitter changes', () => {
    const player = createPlayerWithPaths();
    player.setConditions(createConditions({ x: 0.1, damped: true }));
    expect(player.system.finishedPaths).toHaveLength(20);
  });

  test('are discarded when the charges change', () => {
    const player = createPlayerWithPaths();
    player.setConditions(createConditions({}, ORBIT.charges));
    expect(player.system.finishedPaths).toEqual([]);
  });

  test('are discarded when particles are cleared', () => {
    const player = createPlayerWithPaths();
    player.system.clearParticles();
    expect(player.system.finishedPaths).toEqual([]);
  });
});

describe('the readout', () => {
  function listTotals({ emitter, charges }: typeof ORBIT) {
    const player = createPlayer(emitter, charges);
    player.firePulse();
    return Array.from({ length: 10 }, () => {
      const { kinetic, potential } = player.getReadout(false)!;
      playSeconds(player, 0.5);
      return kinetic + potential;
    });
  }

  test('follows the latest pulse', () => {
    const player = createPlayer({});
    firePulses(player, 2);
    expect(player.system.trackedParticle).toBe(player.system.particles[1]);
  });

  test('stays on one particle of a stream', () => {
    const player = createPlayer(STREAM);
    playSeconds(player, 2);
    expect(player.system.trackedParticle).toBe(player.system.particles[0]);
  });

  test('shows a constant, negative total for an orbit', () => {
    const totals = listTotals(ORBIT);
    expect(totals[0]).toBeLessThan(-0.2);
    expect(Math.max(...totals) - Math.min(...totals)).toBeLessThan(0.001);
  });

  test('keeps its scale when the playback speed changes', () => {
    const player = createPlayer(ORBIT.emitter, ORBIT.charges);
    player.firePulse();
    const expected = player.getReadout(false);
    player.setConditions(
      createConditions({ ...ORBIT.emitter, timeScale: 1 / 64 }, ORBIT.charges),
    );
    expect(player.getReadout(false)).toEqual(expected);
  });

  test('shows the total draining visibly in the trap', () => {
    const totals = listTotals(TRAP);
    expect(totals[0]).toBeGreaterThan(0.8);
    expect(totals.at(-1)).toBeLessThan(0.05);
  });
});
