import type { AppDriver } from '../../dev/driver/appDriver';
import { waitUntilIdle } from '../../dev/driver/counters';
import { getDistance, getPolarPoint } from '../../src/utils/physics/geometry';
import { DEMONSTRATIONS } from '../../src/utils/scene/demonstrations';
import { expect, rotateDevice, test } from './support/fixtures';
import { findCanvasPixels, getCentroid, isAmber } from './support/pixels';

/** Returns the amber pixels outside the marker at the given world position. */
async function findParticlePixels(
  app: AppDriver,
  markerX: number,
  markerY: number,
) {
  const marker = app.getScreenPoint(markerX, markerY);
  return (await findCanvasPixels(app, isAmber)).filter(
    point => getDistance(point, marker) > 15,
  );
}

async function expectParticleCount(app: AppDriver, count: number) {
  await expect(app.page.getByLabel('Live particles')).toHaveValue(
    `${count}/200`,
  );
}

async function startFastestStream(app: AppDriver) {
  await app.tapButton('Emitter');
  await app.tapControl('radio', 'Automatic');
  const { x, y } = await app.getCenter(
    app.page.getByRole('slider', { name: 'Rate' }),
  );
  await app.dragPointer({ x, y }, { x: x + 120, y });
  await expect(app.page.getByText('20 per s')).toBeVisible();
  await app.tapButton('Start');
  await app.tapButton('Close');
}

test('Fire releases one particle, which moves away from a like charge', async ({
  app,
}) => {
  await app.loadPreset('Single charge');
  await app.tapButton(/Playback speed/);
  await app.tapControl('menuitem', '1/64×');
  await app.tapButton('Fire');
  await expectParticleCount(app, 1);
  await app.page.waitForTimeout(4500);
  await app.tapButton('Pause');
  const charge = app.getScreenPoint(0.5, 0.5);
  const particle = getCentroid(await findParticlePixels(app, 0.58, 0.38));
  expect(getDistance(particle, charge)).toBeGreaterThan(
    getDistance(app.getScreenPoint(0.58, 0.38), charge) + 10,
  );
});

test('an undamped particle beside a dipole still flies after 10 s', async ({
  app,
}) => {
  await app.loadPreset('Dipole');
  await app.tapButton('Fire');
  await app.page.waitForTimeout(10000);
  await app.tapButton('Pause');
  const before = getCentroid(await findCanvasPixels(app, isAmber));
  for (let step = 0; step < 5; step++) {
    await app.tapButton('Step');
  }
  expect(getCentroid(await findCanvasPixels(app, isAmber))).not.toEqual(before);
  await expectParticleCount(app, 1);
});

test('a damped particle beside a dipole settles on the negative charge', async ({
  app,
}) => {
  await app.loadPreset('Dipole');
  await app.tapButton('Emitter');
  await app.tapControl('tab', 'Motion');
  await app.tapControl('switch', 'Damping');
  await app.tapControl('switch', 'Keep paths');
  await app.tapButton('Close');
  await app.tapButton('Fire');
  await expectParticleCount(app, 1);
  await expect(app.page.getByLabel('Live particles')).toHaveValue('0/200', {
    timeout: 15000,
  });
  const charge = app.getScreenPoint(0.65, 0.5);
  const distances = (await findParticlePixels(app, 0.55, 0.24)).map(point =>
    getDistance(point, charge),
  );
  expect(Math.min(...distances)).toBeLessThan(
    getDistance(charge, app.getScreenPoint(0.69, 0.5)),
  );
});

test('a stream of 20 a second never exceeds 200 particles in 30 s', async ({
  app,
}) => {
  await startFastestStream(app);
  const maxCount = await app.page
    .getByLabel('Live particles')
    .evaluate(async (counter: HTMLInputElement) => {
      const endTime = performance.now() + 30000;
      let count = 0;
      while ((await new Promise(requestAnimationFrame)) < endTime) {
        count = Math.max(count, parseInt(counter.value, 10));
      }
      return count;
    });
  expect(maxCount).toBe(200);
});

test('Clear particles removes particles and kept paths', async ({ app }) => {
  await app.startDemonstration('Deflection');
  await expectParticleCount(app, 1);
  await expectParticleCount(app, 0);
  const countPathPixels = async () =>
    (await findCanvasPixels(app, isAmber)).filter(
      point => point.x > app.getScreenPoint(0.5, 0).x,
    ).length;
  expect(await countPathPixels()).toBeGreaterThan(100);
  await app.tapButton('Fire');
  await app.tapButton('Clear particles');
  expect(await countPathPixels()).toBe(0);
});

test('the kept path of a head-on particle reaches its turning point', async ({
  app,
}) => {
  await app.openScene({
    name: 'Head-on',
    charges: [{ x: 0.8, y: 0.5, q: 1 }],
    emitter: { x: 0.2, y: 0.5, speed: 3 },
  });
  await app.tapButton('Emitter');
  await app.tapControl('tab', 'Motion');
  await app.tapControl('switch', 'Keep paths');
  await app.tapButton('Close');
  await app.tapButton('Fire');
  // Energy conservation: 1 / turningDistance = 1 / 0.6 + 3² / 2.
  const expected = app.getScreenPoint(0.8 - 1 / (1 / 0.6 + 4.5), 0.5);
  const pixels = await findCanvasPixels(app, isAmber);
  const maxX = Math.max(...pixels.map(point => point.x));
  expect(Math.abs(maxX - expected.x)).toBeLessThan(3);
});

for (const { name, description } of DEMONSTRATIONS) {
  test(`the ${name} demonstration starts by itself`, async ({ app }) => {
    await app.startDemonstration(name);
    await expect(app.page.getByLabel('Live particles')).not.toHaveValue(
      '0/200',
    );
    await expect(app.page.getByText(description)).toBeVisible();
  });
}

test('time stops in the background', async ({ app }) => {
  await startFastestStream(app);
  await app.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await waitUntilIdle(app.page);
  const expectedCount = await app.getParticleCount();
  await app.page.waitForTimeout(500);
  expect(await app.getParticleCount()).toBe(expectedCount);
});

test('a stream resumes after a rotation and a visit to Settings', async ({
  app,
}) => {
  await startFastestStream(app);
  await rotateDevice(app);
  await app.runCommand('Settings');
  await waitUntilIdle(app.page);
  const suspendedCount = await app.getParticleCount();
  await app.goBack();
  await expect
    .poll(() => app.getParticleCount())
    .toBeGreaterThan(suspendedCount);
});

test.describe('the handle', () => {
  async function dragHandle(app: AppDriver, angle: number, length: number) {
    await app.loadPreset('Dipole');
    const marker = app.getScreenPoint(0.55, 0.24);
    await app.dragPointer(
      getPolarPoint(marker, 0, 56),
      getPolarPoint(marker, angle, length),
    );
    await app.tapButton('Emitter');
  }

  test('aims without launching when it is turned', async ({ app }) => {
    await dragHandle(app, -Math.PI / 2, 70);
    await expect(app.page.getByText(/^(89|90|91)°$/)).toBeVisible();
    await expect(app.page.getByText('particles start from rest')).toBeVisible();
  });

  test('sets the speed when it is pulled', async ({ app }) => {
    await dragHandle(app, Math.PI, 131);
    await expect(
      app.page.getByRole('slider', { name: 'Launch speed' }),
    ).toHaveAttribute('aria-valuetext', '2');
  });
});

test('the emitter can be grabbed after a drag past the edge and a rotation', async ({
  app,
}) => {
  await app.loadPreset('Dipole');
  await app.dragPointer(app.getScreenPoint(0.55, 0.24), {
    x: app.getLayout().width - 1,
    y: 1,
  });
  await rotateDevice(app);
  await expect(async () => {
    await app.tapPoint(getCentroid(await findCanvasPixels(app, isAmber)));
    await expect(
      app.page.getByRole('heading', { name: 'Emitter' }),
    ).toBeVisible({ timeout: 3000 });
  }).toPass();
});
