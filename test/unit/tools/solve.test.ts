import { spawnSync } from 'node:child_process';

const DIPOLE_PATH = 'test/fixtures/scenes/dipole.efield.json';

function runSolve(...parameters: string[]) {
  const { status, stdout } = spawnSync(
    'npm',
    ['run', '-s', 'solve', '--', ...parameters],
    {
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  return {
    status,
    results: stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  };
}

test('prints every layer and the flight', () => {
  const { status, results } = runSolve(
    DIPOLE_PATH,
    '--size',
    '400x800',
    '--seconds',
    '1',
  );
  const [{ bounds, lines, contours, heat, flight }] = results;
  expect(status).toBe(0);
  expect(bounds).toEqual({ minX: 0, maxX: 1, minY: -0.5, maxY: 1.5 });
  expect(lines).toHaveLength(8);
  expect(contours).toContainEqual(expect.objectContaining({ level: 0 }));
  expect(heat.values).toHaveLength(heat.cols * heat.rows);
  expect(flight.states).toHaveLength(121);
  expect(flight.states[120][0]).toBeCloseTo(0.25);
});

test('reports a refused file, continues and exits with 1', () => {
  const { status, results } = runSolve('package.json', DIPOLE_PATH);
  expect(status).toBe(1);
  expect(results).toMatchObject([
    {
      error: expect.stringMatching(/^This file is not a valid scene.*"format"/),
    },
    { scene: { name: 'Dipole' } },
  ]);
});
