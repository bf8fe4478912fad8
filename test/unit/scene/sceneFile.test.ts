import fc from 'fast-check';
import {
  DEFAULT_DISPLAY,
  DEFAULT_EMITTER,
} from '../../../src/utils/scene/defaults';
import { createIdentitySource } from '../../../src/utils/scene/identity';
import {
  createFileName,
  parseSceneFile,
  readSceneFile,
  serializeSceneFile,
} from '../../../src/utils/scene/sceneFile';
import {
  createFileText,
  parseValidFile,
  readFixture,
} from '../../support/sceneFiles';

const DIPOLE_TEXT = readFixture('scenes/dipole.efield.json');
const DIPOLE = JSON.parse(DIPOLE_TEXT).scene;
const CHARGE = { x: 0.5, y: 0.5, q: 1 };

function parseText(text: string) {
  return parseSceneFile(text, createIdentitySource());
}

function createTextWithSecondCharge(changes: object) {
  return createFileText({ charges: [CHARGE, { ...CHARGE, ...changes }] });
}

describe('a file as people save it', () => {
  test.each([
    ['a byte-order mark', `\uFEFF${DIPOLE_TEXT}`],
    ['CRLF line endings', DIPOLE_TEXT.replaceAll('\n', '\r\n')],
    [
      'another key order',
      createFileText(Object.fromEntries(Object.entries(DIPOLE).reverse())),
    ],
    ['unknown keys', createFileText({ ...DIPOLE, notes: [1] })],
    ['a thumbnail', createFileText({ ...DIPOLE, thumbnail: 'AAAA' })],
    [
      'enum values in another case',
      DIPOLE_TEXT.replace('medium', 'Medium').replace('pulse', 'PULSE'),
    ],
  ])('reads the same with %s', (_, text) => {
    expect(parseValidFile(text)).toEqual(parseValidFile(DIPOLE_TEXT));
  });

  test('takes defaults for everything except the charges', () => {
    expect(parseValidFile(createFileText({ charges: [CHARGE] }))).toEqual({
      id: expect.any(String),
      name: 'Untitled',
      law: 'point',
      charges: [{ ...CHARGE, id: expect.any(String), label: null }],
      display: DEFAULT_DISPLAY,
      emitter: DEFAULT_EMITTER,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  test('gets distinct ids for charges that share one', () => {
    const charge = { ...CHARGE, id: 'c1' };
    const [first, second] = parseValidFile(
      createFileText({ charges: [charge, charge] }),
    ).charges;
    expect(first.id).not.toBe(second.id);
  });

  test('has its label length counted in code points', () => {
    const label = '🧲'.repeat(12);
    expect(
      parseValidFile(createTextWithSecondCharge({ label })).charges[1].label,
    ).toBe(label);
  });
});

describe('a refusal names its cause', () => {
  test.each([
    ['an empty file', '', /empty/],
    ['broken JSON', DIPOLE_TEXT.slice(0, 80), /not valid JSON/],
    ['a list', '[]', /content must be an object/],
    [
      'a wrong format',
      DIPOLE_TEXT.replace('efield-scene', 'other'),
      /"format".*"other"/,
    ],
    [
      'a newer version',
      JSON.stringify({ ...JSON.parse(DIPOLE_TEXT), version: 2 }),
      /"version".*it is 2/,
    ],
    ['missing charges', createFileText({}), /"charges".*missing/],
    [
      '31 charges',
      createFileText({ charges: Array(31).fill(CHARGE) }),
      /at most 30.*31/,
    ],
    ['q of 0', createTextWithSecondCharge({ q: 0 }), /Charge 2: "q".*it is 0/],
    [
      'q off its step',
      createTextWithSecondCharge({ q: 0.3 }),
      /Charge 2: "q".*multiple of 0.5.*0.3/,
    ],
    [
      'q out of range',
      createTextWithSecondCharge({ q: 11 }),
      /Charge 2: "q".*-10 to 10.*11/,
    ],
    [
      'a number in quotes',
      createTextWithSecondCharge({ x: '0,5' }),
      /Charge 2: "x".*the text "0,5"/,
    ],
    [
      'an infinite number',
      createTextWithSecondCharge({ y: 7 }).replace('7', '1e999'),
      /Charge 2: "y".*Infinity/,
    ],
    [
      'a distant position',
      createTextWithSecondCharge({ x: 10.6 }),
      /Charge 2: "x".*10.6/,
    ],
    [
      'a long label',
      createTextWithSecondCharge({ label: 'a'.repeat(13) }),
      /Charge 2: "label".*12/,
    ],
    [
      'a long name',
      createFileText({ name: 'a'.repeat(41), charges: [] }),
      /"name".*40/,
    ],
    [
      'a rate out of range',
      createFileText({ charges: [], emitter: { rate: 21 } }),
      /"emitter.rate".*21/,
    ],
    [
      'an unknown playback speed',
      createFileText({ charges: [], emitter: { timeScale: 0.5 } }),
      /"emitter.timeScale"/,
    ],
    [
      'a fractional level count',
      createFileText({ charges: [], display: { equipotentialLevels: 4.5 } }),
      /whole number.*4.5/,
    ],
    [
      'an unknown law',
      createFileText({ charges: [], law: 'plane' }),
      /"law".*"plane"/,
    ],
  ])('for %s', (_, text, cause) => {
    expect(parseText(text)).toEqual({
      isValid: false,
      cause: expect.stringMatching(cause),
    });
  });

  test('for a file over the size limit', async () => {
    const result = await readSceneFile(
      { readText: async () => null },
      createIdentitySource(),
    );
    expect(result).toEqual({
      isValid: false,
      cause: expect.stringContaining('1 MB'),
    });
  });
});

test('any corrupted value yields either a refusal or a scene that reads back', () => {
  const keys = [...new Set(DIPOLE_TEXT.match(/(?<=")\w+(?=":)/g))];
  const replacement = fc.oneof(
    fc.jsonValue(),
    fc.double(),
    fc.integer({ min: -12, max: 12 }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...keys),
      replacement,
      (corruptedKey, corruptedValue) => {
        let isReplaced = false;
        const text = JSON.stringify(JSON.parse(DIPOLE_TEXT), (key, value) => {
          if (key !== corruptedKey || isReplaced) {
            return value;
          }
          isReplaced = true;
          return corruptedValue;
        });
        const result = parseText(text);
        if (result.isValid) {
          expect(parseValidFile(serializeSceneFile(result.value))).toEqual(
            result.value,
          );
        } else {
          expect(result.cause).toMatch(/ must .+, but it is /);
        }
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['../a/b: 100%?#', 'a b 100.png'],
  ['..', 'Scene.png'],
  ['Заряд q₁', 'Заряд q₁.png'],
])('the name %s gives the file name %s', (name, expected) => {
  expect(createFileName(name, '.png')).toBe(expected);
});
