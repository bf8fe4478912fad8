import type { AppDriver } from '../../dev/driver/appDriver';
import { getDistance, getPolarPoint } from '../../src/utils/physics/geometry';
import { EMPTY_HINT, expect, test } from './support/fixtures';
import {
  captureScreen,
  findCanvasPixels,
  isFieldLine,
  isInk,
  isPositiveContour,
} from './support/pixels';

async function countLinesAt(app: AppDriver, x: number, radius = 40) {
  return (await captureScreen(app)).countLinesAround(
    app.getScreenPoint(x, 0.5),
    radius,
  );
}

test('a fresh install shows the hint on an empty canvas', async ({ app }) => {
  await expect(app.page.getByText(EMPTY_HINT)).toBeVisible();
  await expect(
    app.page.getByRole('img', { name: 'Field canvas, empty' }),
  ).toBeAttached();
  expect(await countLinesAt(app, 0.5, 170)).toBe(0);
});

test('a charge dragged to the centre radiates eight lines', async ({ app }) => {
  await app.dragChargeIn('positive', app.getScreenPoint(0.5, 0.5));
  expect(await countLinesAt(app, 0.5)).toBe(8);
});

test('a lone charge has circular equipotentials', async ({ app }) => {
  const center = app.getScreenPoint(0.5, 0.5);
  await app.dragChargeIn('positive', center);
  const screen = await captureScreen(app);
  const [rightRadii, ...otherRadii] = [0, Math.PI / 2, Math.PI].map(angle => {
    const ray = Array.from({ length: 160 }, (_, index) =>
      getPolarPoint(center, angle, 30 + index),
    );
    return screen
      .findCrossings(ray, isPositiveContour)
      .slice(0, 3)
      .map(point => getDistance(point, center));
  });
  expect(rightRadii).toHaveLength(3);
  for (const radii of otherRadii) {
    rightRadii.forEach((radius, index) =>
      expect(Math.abs(radii[index] - radius)).toBeLessThan(2.5),
    );
  }
});

test('the field shows while a charge is still being dragged in', async ({
  app,
}) => {
  await app.startDrag(
    await app.getCenter(app.getButton('Add negative charge')),
    app.getScreenPoint(0.5, 0.5),
  );
  expect(await countLinesAt(app, 0.5)).toBe(8);
});

test('the lines of a dipole join both charges', async ({ app }) => {
  await app.loadPreset('Dipole');
  await app.tapControl('switch', 'Equipotentials');
  const midline = Array.from({ length: 2000 }, (_, index) =>
    app.getScreenPoint(0.47, 0.28 + index * 0.00022),
  );
  expect(
    (await captureScreen(app)).findCrossings(midline, isFieldLine),
  ).toHaveLength(4);
  expect([
    await countLinesAt(app, 0.35),
    await countLinesAt(app, 0.65),
  ]).toEqual([8, 8]);
});

test('the field lines hide when toggled off', async ({ app }) => {
  await app.loadPreset('Dipole');
  await app.tapControl('switch', 'Field lines');
  expect(await countLinesAt(app, 0.35)).toBe(0);
});

test('a charge of +4 has four times the lines', async ({ app }) => {
  await app.tapButton('Add positive charge');
  await app.tapPoint(app.getScreenPoint(0.5, 0.5));
  for (let step = 0; step < 6; step++) {
    await app.tapButton('Increase strength');
  }
  await expect(app.page.getByText('+4', { exact: true })).toBeVisible();
  expect(await countLinesAt(app, 0.5, 60)).toBe(32);
});

test('the heatmap of the capacitor is strongest between the plates', async ({
  app,
}) => {
  await app.loadPreset('Capacitor');
  for (const layer of ['Field lines', 'Equipotentials', 'Heatmap']) {
    await app.tapControl('switch', layer);
  }
  const screen = await captureScreen(app);
  // The green channel rises along the whole colour ramp.
  const getHeat = (x: number, y: number) =>
    screen.getColor(app.getScreenPoint(x, y))[1];
  const gapHeat = [0.3, 0.4, 0.5, 0.6, 0.7].map(x => getHeat(x, 0.5));
  const outsideHeat = [
    getHeat(0.5, 0.2),
    getHeat(0.5, 0.8),
    getHeat(0.1, 0.5),
    getHeat(0.9, 0.5),
  ];
  expect(Math.min(...gapHeat)).toBeGreaterThan(Math.max(...outsideHeat));
});

test('Clear leaves nothing but the hint', async ({ app }) => {
  await app.page.evaluate(() => document.fonts.ready);
  const expectedCount = (await findCanvasPixels(app, isInk)).length;
  await app.loadPreset('Dipole');
  await app.tapControl('switch', 'Heatmap');
  await app.runCommand('Labels');
  await app.tapButton('Fire');
  await app.runCommand('Clear');
  await expect(app.getButton('Fire')).toBeHidden();
  expect((await findCanvasPixels(app, isInk)).length).toBe(expectedCount);
});
