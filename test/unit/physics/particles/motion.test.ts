import {
  createField,
  type FieldLaw,
  type PointCharge,
} from '../../../../src/utils/physics/field';
import {
  createLaunchState,
  type EmitterSettings,
} from '../../../../src/utils/physics/particles/emitter';
import { simulateFlight } from '../../../../src/utils/physics/particles/flight';
import {
  createEnvironment,
  type ParticleState,
} from '../../../../src/utils/physics/particles/motion';
import { SPEED_VALUES } from '../../../../src/utils/scene/controlValues';
import { DEFAULT_EMITTER } from '../../../../src/utils/scene/defaults';
import { TIME_SCALES } from '../../../../src/utils/scene/limits';
import { readReferenceScene } from '../../../support/sceneFiles';

const UNIT_SQUARE = { minX: 0, maxX: 1, minY: 0, maxY: 1 };

function createCharge(q: number, x = 0.5) {
  return { x, y: 0.5, q };
}

function simulatePulse(
  charges: PointCharge[],
  settings: Partial<EmitterSettings>,
  seconds = 20,
  law: FieldLaw = 'point',
) {
  const emitter = { ...DEFAULT_EMITTER, ...settings };
  const environment = createEnvironment(
    createField(charges, law),
    emitter,
    UNIT_SQUARE,
  );
  const flight = simulateFlight(
    createLaunchState(emitter, 0),
    environment,
    state => state.ageTicks < seconds * 120,
  );
  return { ...flight, finalState: flight.states.at(-1)! };
}

function getKineticEnergy({ vx, vy }: ParticleState) {
  return (vx * vx + vy * vy) / 2;
}

function getPotentialEnergy(
  state: ParticleState,
  charges: PointCharge[],
  law: FieldLaw = 'point',
) {
  return charges.reduce((sum, { x, y, q }) => {
    const distance = Math.hypot(state.x - x, state.y - y, 0.01);
    return (
      sum +
      state.sign * q * (law === 'rod' ? Math.log(2 / distance) : 1 / distance)
    );
  }, 0);
}

/** Returns each state's change in total energy, relative to the peak kinetic energy. */
function listEnergyChanges(
  states: ParticleState[],
  charges: PointCharge[],
  law: FieldLaw = 'point',
) {
  const totals = states.map(
    state => getKineticEnergy(state) + getPotentialEnergy(state, charges, law),
  );
  const peakKineticEnergy = Math.max(...states.map(getKineticEnergy));
  return totals.map(total => (total - totals[0]) / peakKineticEnergy);
}

/** An independent Euler integration with a tiny step. Returns the final heading. */
function integrateFinely(
  { x, y, vx, vy }: ParticleState,
  charge: PointCharge,
  duration: number,
) {
  const step = 2e-6;
  for (let time = 0; time < duration; time += step) {
    const weight =
      charge.q / ((x - charge.x) ** 2 + (y - charge.y) ** 2 + 1e-4) ** 1.5;
    vx += weight * (x - charge.x) * step;
    vy += weight * (y - charge.y) * step;
    x += vx * step;
    y += vy * step;
  }
  return Math.atan2(vy, vx);
}

describe('energy', () => {
  const cases = TIME_SCALES.flatMap(timeScale =>
    (['point', 'rod'] as const).map(law => ({ timeScale, law })),
  );

  test.each(cases)(
    'holds to 0.1% over a 20 s orbit ($law, $timeScale)',
    ({ timeScale, law }) => {
      const { charges, emitter } = readReferenceScene('Orbit');
      const { states, fate } = simulatePulse(
        charges,
        { ...emitter, speed: 1.2, timeScale },
        20,
        law,
      );
      expect(fate).toBe('alive');
      expect(
        Math.max(...listEnergyChanges(states, charges, law).map(Math.abs)),
      ).toBeLessThan(0.001);
    },
  );

  test('equals the drop in potential beside +10, to 1%', () => {
    const charges = [createCharge(10)];
    const [first, ...states] = simulatePulse(charges, {
      x: 0.6,
      y: 0.5,
    }).states;
    const errors = states.map(state => {
      const drop =
        getPotentialEnergy(first, charges) - getPotentialEnergy(state, charges);
      return Math.abs(getKineticEnergy(state) / drop - 1);
    });
    expect(errors.length).toBeGreaterThan(10);
    expect(Math.max(...errors)).toBeLessThan(0.01);
  });

  test.each(['Dipole', 'Orbit', 'Trap'])(
    'never rises under damping in %s',
    name => {
      const { charges, emitter } = readReferenceScene(name);
      const changes = listEnergyChanges(
        simulatePulse(charges, { ...emitter, damped: true }).states,
        charges,
      );
      const rises = changes
        .slice(1)
        .map((change, index) => change - changes[index]);
      expect(Math.max(...rises)).toBeLessThan(0.001);
      expect(changes.at(-1)).toBeLessThan(-0.01);
    },
  );
});

describe('closed forms', () => {
  test('a circular orbit has its period to 0.5%', () => {
    const radius = 0.3;
    const speed = radius / (radius ** 2 + 1e-4) ** 0.75;
    const { states } = simulatePulse([createCharge(-1)], {
      x: 0.5,
      y: 0.5 - radius,
      speed,
    });
    const index = states.findIndex(
      (state, tick) => tick > 0 && states[tick - 1].x < 0.5 && state.x >= 0.5,
    );
    const period =
      (index * DEFAULT_EMITTER.timeScale) / 120 -
      (states[index].x - 0.5) / speed;
    expect(
      Math.abs(period / ((2 * Math.PI * radius) / speed) - 1),
    ).toBeLessThan(0.005);
  });

  test('damping decays the speed exponentially', () => {
    const { finalState } = simulatePulse(
      [],
      { speed: 0.5, damped: true, damping: 2, timeScale: 1 },
      1,
    );
    expect(finalState.vx).toBeCloseTo(0.5 * Math.exp(-2), 10);
  });

  test('the limit caps the acceleration at 50', () => {
    const { states } = simulatePulse([createCharge(10)], {
      x: 0.6,
      y: 0.5,
      limited: true,
      timeScale: 1,
    });
    expect(states[1].vx).toBeCloseTo(50 / 120, 10);
  });
});

test.each([0.002, 0.01, 0.03, 0.08, 0.15])(
  'scattering at impact parameter %d is within 1° of a fine integration',
  offset => {
    const charge = createCharge(1, 0.6);
    const { states, finalState } = simulatePulse([charge], {
      x: 0.08,
      y: 0.5 + offset,
      speed: 5,
      timeScale: 1,
    });
    const expected = integrateFinely(
      states[0],
      charge,
      finalState.ageTicks / 120,
    );
    expect(
      Math.abs(Math.atan2(finalState.vy, finalState.vx) - expected),
    ).toBeLessThan(Math.PI / 180);
  },
);

test.each([-10, -0.5, 0.5, 10])(
  'no head-on particle passes through a charge of %d',
  q => {
    for (const speed of SPEED_VALUES) {
      const { states } = simulatePulse([createCharge(q)], {
        x: 0.1,
        y: 0.5,
        speed,
        timeScale: 1,
      });
      expect(Math.max(...states.map(state => state.x))).toBeLessThan(0.5);
    }
  },
);

test('a particle on the null point between equal charges stays there', () => {
  const { finalState } = simulatePulse(
    [createCharge(1, 0.35), createCharge(1, 0.65)],
    { x: 0.5, y: 0.5 },
    1,
  );
  expect(Math.hypot(finalState.x - 0.5, finalState.y - 0.5)).toBeLessThan(1e-6);
});

test('a particle comes to rest in the trap', () => {
  const { charges, emitter } = readReferenceScene('Trap');
  const { finalState } = simulatePulse(charges, emitter);
  expect(
    Math.hypot(
      finalState.x - 0.5,
      finalState.y - 0.5,
      finalState.vx,
      finalState.vy,
    ),
  ).toBeLessThan(1e-3);
});

describe('fate', () => {
  const dipole = readReferenceScene('Dipole').charges;

  test.each([
    ['fired on +10', [createCharge(10)], { x: 0.5, y: 0.5 }, 20, 'captured'],
    [
      'attracted by -10',
      [createCharge(-10)],
      { x: 0.1, y: 0.5 },
      20,
      'captured',
    ],
    ['repelled by +1', [createCharge(1)], {}, 20, 'escaped'],
    ['undamped beside a dipole', dipole, {}, 20, 'alive'],
    ['damped beside a dipole', dipole, { damped: true }, 10, 'captured'],
    ['older than 20 s', [], {}, 21, 'expired'],
  ])('of a particle %s', (_, charges, settings, seconds, expected) => {
    expect(simulatePulse(charges, settings, seconds).fate).toBe(expected);
  });

  test('a particle escapes 20% beyond the canvas', () => {
    expect(simulatePulse([], { speed: 1 }).finalState.x).toBeCloseTo(1.2, 2);
  });
});
