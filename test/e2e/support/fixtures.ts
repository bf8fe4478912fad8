import { test as base, expect } from '@playwright/test';
import { AppDriver } from '../../../dev/driver/appDriver';
import { installCounters } from '../../../dev/driver/counters';

export const EMPTY_HINT = 'Drag a + or − charge here, or pick a preset';

/** Provides a fresh install. Any uncaught error or foreign request fails the test. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL, hasTouch }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', error => violations.push(`Uncaught: ${error.stack}`));
    page.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== new URL(baseURL!).origin) {
        violations.push(`Request: ${url}`);
      }
    });
    await installCounters(page);
    await runTest(await AppDriver.openApp(page, '/', hasTouch));
    expect(violations).toEqual([]);
  },
});

export function getCharges(app: AppDriver) {
  return app.page.getByRole('button', { name: /^Charge / });
}

export function createChargeGrid(count: number, q: number) {
  return Array.from({ length: count }, (_, index) => ({
    x: 0.2 + 0.12 * (index % 6),
    y: 0.4 + 0.12 * Math.floor(index / 6),
    q,
  }));
}

export async function rotateDevice({ page }: AppDriver) {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
}

export { expect };
