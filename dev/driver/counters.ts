import { join } from 'node:path';
import type { Page } from '@playwright/test';

export interface Counters {
  reactCommitCount: number;
  drawnFrameCount: number;
  lastDrawTimeMs: number;
}

const IDLE_FRAME_COUNT = 6;

/** Call before the page loads the app. */
export async function installCounters(page: Page): Promise<void> {
  await page.addInitScript({ path: join(__dirname, 'pageCounters.js') });
}

export function readCounters(page: Page): Promise<Counters> {
  return page.evaluate<Counters>('window.counters');
}

export async function waitForFrames(
  page: Page,
  frameCount: number,
): Promise<void> {
  await page.evaluate(async count => {
    for (let index = 0; index < count; index++) {
      await new Promise(requestAnimationFrame);
    }
  }, frameCount);
}

/** Resolves once the canvas has stopped drawing. */
export async function waitUntilIdle(page: Page): Promise<Counters> {
  let previous = await readCounters(page);
  for (;;) {
    await waitForFrames(page, IDLE_FRAME_COUNT);
    const current = await readCounters(page);
    if (current.drawnFrameCount === previous.drawnFrameCount) {
      return current;
    }
    previous = current;
  }
}
