import type { AppDriver } from '../../dev/driver/appDriver';
import { waitUntilIdle } from '../../dev/driver/counters';
import { createChargeGrid, expect, test } from './support/fixtures';
import { Bitmap, isAmber, isFieldLine, isText } from './support/pixels';

async function shareImage(app: AppDriver) {
  const { content } = await app.receiveSharedFile(() =>
    app.runCommand('Share'),
  );
  return Bitmap.decodePng(content);
}

test.describe('a labelled charge', () => {
  async function typeLabel(app: AppDriver, label: string) {
    await app.tapPoint(app.getScreenPoint(0.5, 0.5));
    await app.page.getByRole('textbox', { name: 'Label' }).fill(label);
    await app.tapButton('Close');
  }

  async function findLabelPixels(app: AppDriver) {
    const { x, y } = app.getScreenPoint(0.5, 0.47);
    return (await shareImage(app)).findPixels(isText, {
      minX: x - 40,
      maxX: x + 40,
      minY: y - 35,
      maxY: y,
    });
  }

  test.beforeEach(async ({ app }) => {
    await app.tapButton('Add positive charge');
    await app.tapControl('switch', 'Field lines');
    await app.runCommand('Labels');
  });

  test('shows its label in the image only while labels are on', async ({
    app,
  }) => {
    await typeLabel(app, 'A');
    expect((await findLabelPixels(app)).length).toBeGreaterThan(15);
    await app.runCommand('Labels');
    expect(await findLabelPixels(app)).toEqual([]);
  });

  test('has a real glyph for subscripts, Greek, accents and Cyrillic', async ({
    app,
  }) => {
    // The private-use character has no glyph, so it shows the replacement box.
    const labels = ['\u{10FFFD}', '₁', 'Ω', 'é', 'я'];
    const renderings = new Set<string>();
    for (const label of labels) {
      await typeLabel(app, label);
      renderings.add(JSON.stringify(await findLabelPixels(app)));
    }
    expect(renderings.size).toBe(labels.length);
  });
});

test('the image has no selection ring', async ({ app }) => {
  // Only a tablet offers Share while the inspector is open.
  await app.page.setViewportSize({ width: 820, height: 1180 });
  await app.loadPreset('Dipole');
  const expected = await shareImage(app);
  await app.tapPoint(app.getScreenPoint(0.35, 0.5));
  await expect(app.getButton('Flip sign')).toBeVisible();
  expect((await shareImage(app)).bytes.equals(expected.bytes)).toBe(true);
});

test('the image shows the emitter only with particles', async ({ app }) => {
  await app.loadPreset('Dipole');
  expect((await shareImage(app)).findPixels(isAmber)).toEqual([]);
  await app.tapButton('Fire');
  expect((await shareImage(app)).findPixels(isAmber).length).toBeGreaterThan(
    200,
  );
});

test('an image shared right after a drag has every line', async ({ app }) => {
  await app.openScene({
    name: 'Dense',
    charges: createChargeGrid(30, 10),
    display: { lineDensity: 'high' },
  });
  await app.dragPointer(
    app.getScreenPoint(0.2, 0.4),
    app.getScreenPoint(0.2, 0.2),
  );
  const immediateCount = (await shareImage(app)).findPixels(isFieldLine).length;
  await app.tapControl('switch', 'Field lines');
  await app.tapControl('switch', 'Field lines');
  await waitUntilIdle(app.page);
  const settledCount = (await shareImage(app)).findPixels(isFieldLine).length;
  expect(immediateCount / settledCount).toBeCloseTo(1, 2);
});

test.describe('on a 2× screen', () => {
  test.use({ deviceScaleFactor: 2 });

  test('the image has device resolution', async ({ app }) => {
    await app.loadPreset('Dipole');
    const { width, height } = await shareImage(app);
    expect({ width: width / 2, height: height / 2 }).toEqual(
      app.page.viewportSize(),
    );
  });
});
