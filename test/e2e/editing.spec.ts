import type { AppDriver } from '../../dev/driver/appDriver';
import { readCounters, waitUntilIdle } from '../../dev/driver/counters';
import { readStoredValue } from '../../dev/driver/storage';
import { getDistance } from '../../src/utils/physics/geometry';
import {
  createChargeGrid,
  expect,
  getCharges,
  rotateDevice,
  test,
} from './support/fixtures';
import {
  captureScreen,
  findCanvasPixels,
  getCentroid,
  getRegionAround,
  isPositiveCharge,
} from './support/pixels';

test.describe('with one charge', () => {
  test.beforeEach(({ app }) => app.tapButton('Add positive charge'));

  test('the field follows a drag without a React render', async ({ app }) => {
    const end = app.getScreenPoint(0.3, 0.7);
    await app.startDrag(
      app.getScreenPoint(0.5, 0.5),
      app.getScreenPoint(0.6, 0.6),
    );
    const { reactCommitCount } = await waitUntilIdle(app.page);
    await app.movePointer(end);
    expect((await captureScreen(app)).countLinesAround(end, 40)).toBe(8);
    expect(
      getDistance(
        getCentroid(await findCanvasPixels(app, isPositiveCharge)),
        end,
      ),
    ).toBeLessThan(2);
    expect((await readCounters(app.page)).reactCommitCount).toBe(
      reactCommitCount,
    );
  });

  test('Undo restores a charge that was dragged off the edge', async ({
    app,
  }) => {
    const start = app.getScreenPoint(0.5, 0.5);
    await app.dragPointer(start, { x: app.getLayout().width - 5, y: start.y });
    await expect(getCharges(app)).toHaveCount(0);
    await app.tapButton('Undo');
    await expect(getCharges(app)).toHaveAccessibleName(/x 0.5, y 0.5/);
  });

  test('rotation keeps an outlying charge visible and unmoved', async ({
    app,
  }) => {
    const { maxX, minY } = app.getLayout().freeArea;
    const corner = { x: maxX - 40, y: minY + 40 };
    await app.dragPointer(app.getScreenPoint(0.5, 0.5), corner);
    await rotateDevice(app);
    await expect
      .poll(async () => (await findCanvasPixels(app, isPositiveCharge)).length)
      .toBeGreaterThan(80);
    await rotateDevice(app);
    await expect
      .poll(async () =>
        getDistance(
          getCentroid(await findCanvasPixels(app, isPositiveCharge)),
          corner,
        ),
      )
      .toBeLessThan(2);
  });

  test.describe('in the inspector', () => {
    test.beforeEach(async ({ app }) => {
      await app.tapPoint(app.getScreenPoint(0.5, 0.5));
      await app.getButton('Close').click({ trial: true });
    });

    test('the stepper skips zero', async ({ app }) => {
      await app.tapButton('Decrease strength');
      await app.tapButton('Decrease strength');
      await expect(app.page.getByText('−0.5', { exact: true })).toBeVisible();
    });

    test('a slider sweep is one undo step', async ({ app }) => {
      const { x, y } = await app.getCenter(app.page.getByRole('slider'));
      await app.dragPointer({ x, y }, { x: x + 120, y });
      await expect(app.page.getByText('+10', { exact: true })).toBeVisible();
      await app.tapButton('Close');
      await app.tapButton('Undo');
      await expect(getCharges(app)).toHaveAccessibleName(/\+1,/);
    });

    test('Flip sign negates the charge', async ({ app }) => {
      await app.tapButton('Flip sign');
      await expect(app.page.getByText('−1', { exact: true })).toBeVisible();
    });

    test('a label holds 12 code points', async ({ app }) => {
      const field = app.page.getByRole('textbox', { name: 'Label' });
      await field.fill('🧲'.repeat(13));
      await expect(field).toHaveValue('🧲'.repeat(12));
    });

    test('a hidden label can be shown from its field', async ({ app }) => {
      await app.page.getByRole('textbox', { name: 'Label' }).fill('A');
      await app.tapButton('Show labels');
      await expect
        .poll(() => readStoredValue(app.page, 'draft'))
        .toContain('"showLabels":true');
    });

    test('Delete removes the charge', async ({ app }) => {
      await app.tapButton('Delete');
      await expect(getCharges(app)).toHaveCount(0);
    });

    test('a tap on the field closes it', async ({ app }) => {
      await app.tapPoint(app.getScreenPoint(0.2, 0.2));
      await expect(app.getButton('Flip sign')).toBeHidden();
    });
  });
});

test('the inspector never covers its charge', async ({ app }) => {
  const { maxX, maxY } = app.getLayout().freeArea;
  const corner = { x: maxX - 60, y: maxY - 30 };
  await app.dragChargeIn('positive', corner);
  await app.tapPoint(corner);
  await app.getButton('Close').click({ trial: true });
  await expect
    .poll(async () => (await findCanvasPixels(app, isPositiveCharge)).length)
    .toBeGreaterThan(150);
});

test('at 30 charges adding is disabled and a drag is refused with a hint', async ({
  app,
}) => {
  await app.openScene({ name: 'Full', charges: createChargeGrid(30, 0.5) });
  await expect(app.getButton('Add positive charge')).toBeDisabled();
  await expect(app.getButton('Add negative charge')).toBeDisabled();
  await app.dragChargeIn('positive', app.getScreenPoint(0.3, 0.1));
  await expect(app.page.getByRole('alert')).toContainText(
    '30 charges is the limit',
  );
  await expect(getCharges(app)).toHaveCount(30);
});

test('either of two coincident charges can be dragged away', async ({
  app,
}) => {
  await app.openScene({
    name: 'Pair',
    charges: [1, -1].map(q => ({ x: 0.35, y: 0.5, q })),
  });
  const start = app.getScreenPoint(0.35, 0.5);
  expect((await captureScreen(app)).countLinesAround(start, 40)).toBe(0);
  await app.dragPointer(start, app.getScreenPoint(0.65, 0.5));
  expect((await captureScreen(app)).countLinesAround(start, 40)).toBe(8);
});

test('among 3,600 lines a dragged charge follows the pointer', async ({
  app,
}) => {
  await app.openScene({
    name: 'Dense',
    charges: createChargeGrid(30, 10),
    display: { lineDensity: 'high' },
  });
  const end = app.getScreenPoint(0.2, 0.15);
  await app.startDrag(app.getScreenPoint(0.2, 0.4), end);
  const disc = (await captureScreen(app)).findPixels(
    isPositiveCharge,
    getRegionAround(end, 30),
  );
  expect(getDistance(getCentroid(disc), end)).toBeLessThan(2);
});

test.describe('with two fingers', () => {
  test.use({ hasTouch: true });

  async function dragBothChargesIn(app: AppDriver) {
    const buttons = [
      app.getButton('Add positive charge'),
      app.getButton('Add negative charge'),
    ];
    await app.sendTouches(
      'touchStart',
      await Promise.all(buttons.map(button => app.getCenter(button))),
    );
    for (const y of [0.3, 0.2, 0.1]) {
      await app.sendTouches('touchMove', [
        app.getScreenPoint(0.2, y),
        app.getScreenPoint(0.4, y),
      ]);
    }
    await app.sendTouches('touchEnd', []);
  }

  test('both signs can be dragged in at once', async ({ app }) => {
    await dragBothChargesIn(app);
    await expect(getCharges(app)).toHaveCount(2);
  });

  test('29 charges become exactly 30', async ({ app }) => {
    await app.openScene({
      name: 'Nearly full',
      charges: createChargeGrid(29, 0.5),
    });
    await dragBothChargesIn(app);
    await expect(getCharges(app)).toHaveCount(30);
  });

  test('two charges move at once', async ({ app }) => {
    await app.loadPreset('Dipole');
    const getPoints = (y: number) => [
      app.getScreenPoint(0.35, y),
      app.getScreenPoint(0.65, y),
    ];
    await app.sendTouches('touchStart', getPoints(0.5));
    await app.sendTouches('touchMove', getPoints(0.6));
    await app.sendTouches('touchMove', getPoints(0.7));
    await app.sendTouches('touchEnd', []);
    await expect(app.page.getByRole('button', { name: /y 0.7$/ })).toHaveCount(
      2,
    );
  });
});
