import axe from 'axe-core';
import type { AppDriver } from '../../dev/driver/appDriver';
import { expect, getCharges, test } from './support/fixtures';

const SCREENS: Record<string, (app: AppDriver) => Promise<void>> = {
  'empty workspace': app => app.runCommand('Clear'),
  'workspace with a particle': async app => {
    await app.tapButton('Fire');
    await app.tapButton('Pause');
  },
  inspector: app => app.tapPoint(app.getScreenPoint(0.35, 0.5)),
  presets: app => app.runCommand('Presets'),
  'launch controls': app => app.tapButton('Emitter'),
  'motion controls': async app => {
    await app.tapButton('Emitter');
    await app.tapControl('tab', 'Motion');
  },
  'playback menu': app => app.tapButton(/Playback speed/),
  'unsaved changes prompt': async app => {
    await app.tapButton('Add positive charge');
    await app.runCommand('Clear');
  },
  'scene list': async app => {
    await app.runCommand('Scenes');
    await app.tapButton('Save current');
    await app.submitName('Lab 1');
  },
  settings: app => app.runCommand('Settings'),
  'about page': async app => {
    await app.runCommand('Settings');
    await app.tapButton('About Fieldloom');
  },
};

async function listSeriousViolations({ page }: AppDriver) {
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}

test.use({ reducedMotion: 'reduce' });

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(`axe finds nothing serious in the ${name}`, async ({ app }) => {
    await app.loadPreset('Dipole');
    await openScreen(app);
    await app.page.evaluate(axe.source);
    for (const colorScheme of ['dark', 'light'] as const) {
      await app.page.emulateMedia({ colorScheme });
      await app.page.waitForTimeout(400);
      expect(await listSeriousViolations(app)).toEqual([]);
    }
  });
}

test('the canvas has a one-line summary', async ({ app }) => {
  await app.loadPreset('Dipole');
  await expect(
    app.page.getByRole('img', { name: /^Field canvas/ }),
  ).toHaveAccessibleName(
    'Field canvas, 2 charges: 1 positive, 1 negative. Showing field lines, equipotentials',
  );
});

test('a charge can be selected and moved without a pointer', async ({
  app,
}) => {
  await app.getButton('Add positive charge').press('Enter');
  await getCharges(app).press('Enter');
  await app.getButton('Move right').press('Enter');
  await expect(getCharges(app)).toHaveAccessibleName(
    'Charge 1, +1, at x 0.55, y 0.5',
  );
});

test('a device without WebGL gets an explanation', async ({ page }) => {
  await page.addInitScript(
    'HTMLCanvasElement.prototype.getContext = () => null',
  );
  await page.goto('/');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expect(page.getByText('WebGL')).toBeVisible();
});
