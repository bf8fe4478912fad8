import {
  createField,
  evaluateField,
  evaluatePotential,
} from '../../../src/utils/physics/field';
import { createCharge, createPair, loadRequest } from './support/requests';

const SOFTENED_DISTANCE = Math.hypot(0.3, 0.4, 0.01);

describe.each([
  { law: 'point', exponent: 3, potential: 2 / SOFTENED_DISTANCE },
  { law: 'rod', exponent: 2, potential: 2 * Math.log(2 / SOFTENED_DISTANCE) },
] as const)('the $law law', ({ law, exponent, potential }) => {
  const single = createField([createCharge(2, 0, 0)], law);

  test('gives the closed form of E for one charge', () => {
    const result = { x: 0, y: 0 };
    evaluateField(single, 0.3, 0.4, result);
    expect(result.x).toBeCloseTo(0.6 / SOFTENED_DISTANCE ** exponent, 10);
    expect(result.y).toBeCloseTo(0.8 / SOFTENED_DISTANCE ** exponent, 10);
  });

  test('gives the closed form of V for one charge', () => {
    expect(evaluatePotential(single, 0.3, 0.4)).toBeCloseTo(potential, 10);
  });

  test('has E equal to the negative gradient of V', () => {
    const field = createField(createPair(3, -1), law);
    const result = { x: 0, y: 0 };
    evaluateField(field, 0.45, 0.3, result);
    const drop =
      evaluatePotential(field, 0.45 - 1e-6, 0.3) -
      evaluatePotential(field, 0.45 + 1e-6, 0.3);
    expect(result.x).toBeCloseTo(drop / 2e-6, 5);
  });
});

test('a ring of rods shields its interior', () => {
  const { charges, law } = loadRequest('hollow-sphere');
  const result = { x: 0, y: 0 };
  evaluateField(createField(charges, law), 0.625, 0.5, result);
  expect(Math.hypot(result.x, result.y)).toBeCloseTo(0.07, 2);
});

describe('createField', () => {
  test('sums coincident charges', () => {
    const field = createField([createCharge(3), createCharge(-1)], 'point');
    expect(field.charges).toEqual([createCharge(2)]);
  });

  test('drops charges that cancel up to rounding', () => {
    const charges = [0.1, 0.2, -0.3].map(q => createCharge(q));
    expect(createField(charges, 'point').charges).toEqual([]);
  });

  test('does not modify its input', () => {
    const charges = [createCharge(3), createCharge(-1)];
    createField(charges, 'point');
    expect(charges).toEqual([createCharge(3), createCharge(-1)]);
  });
});
