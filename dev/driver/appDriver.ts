import { readFile } from 'node:fs/promises';
import type { CDPSession, Locator, Page } from '@playwright/test';
import {
  convertToScreen,
  fitViewport,
} from '../../src/utils/interaction/viewport';
import {
  computeWorkspaceLayout,
  type WorkspaceLayout,
} from '../../src/utils/interaction/workspaceLayout';
import type { Point } from '../../src/utils/physics/geometry';
import {
  createEmptyContent,
  DEFAULT_DISPLAY,
} from '../../src/utils/scene/defaults';

export interface SharedFile {
  fileName: string;
  content: Buffer;
}

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const DRAG_STEP_COUNT = 4;

/** Operates the app as a user does, by touch or by mouse. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly devTools: CDPSession,
    readonly hasTouch: boolean,
  ) {}

  static async openApp(
    page: Page,
    url: string,
    hasTouch: boolean,
  ): Promise<AppDriver> {
    const app = new AppDriver(
      page,
      await page.context().newCDPSession(page),
      hasTouch,
    );
    await page.goto(url);
    await app.getButton('Emitter').waitFor();
    return app;
  }

  getLayout(): WorkspaceLayout {
    return computeWorkspaceLayout(this.page.viewportSize()!, NO_INSETS);
  }

  /** Valid while the view is fitted to the unit square. */
  getScreenPoint(x: number, y: number): Point {
    const layout = this.getLayout();
    const scene = createEmptyContent(DEFAULT_DISPLAY);
    return convertToScreen(fitViewport(scene, layout, layout.freeArea), {
      x,
      y,
    });
  }

  /** Returns the topmost match, since a panel can repeat a button of a bar. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  async getCenter(locator: Locator): Promise<Point> {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  async tapElement(locator: Locator): Promise<void> {
    await (this.hasTouch ? locator.tap() : locator.click());
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.tapElement(this.getButton(name));
  }

  /** Taps a list row, whose accessible name continues after `title`. */
  async tapRow(title: string): Promise<void> {
    await this.tapElement(this.page.getByRole('button', { name: `${title},` }));
  }

  async tapControl(
    role: 'switch' | 'radio' | 'tab' | 'menuitem',
    name: string,
  ): Promise<void> {
    await this.tapElement(this.page.getByRole(role, { name, exact: true }));
  }

  async tapPoint({ x, y }: Point): Promise<void> {
    await (this.hasTouch
      ? this.page.touchscreen.tap(x, y)
      : this.page.mouse.click(x, y));
  }

  /** Runs a command that phones keep in the More menu. */
  async runCommand(name: string): Promise<void> {
    if (this.getLayout().formFactor === 'tablet') {
      await this.tapElement(
        this.page.getByLabel('Tools').getByLabel(name, { exact: true }),
      );
    } else {
      await this.tapButton('More');
      await this.tapControl('menuitem', name);
    }
  }

  async sendTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async movePointer(point: Point): Promise<void> {
    await (this.hasTouch
      ? this.sendTouches('touchMove', [point])
      : this.page.mouse.move(point.x, point.y));
  }

  /** Presses at `start` and moves to `end` without releasing. */
  async startDrag(start: Point, end: Point): Promise<void> {
    if (this.hasTouch) {
      await this.sendTouches('touchStart', [start]);
    } else {
      await this.page.mouse.move(start.x, start.y);
      await this.page.mouse.down();
    }
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const ratio = step / DRAG_STEP_COUNT;
      await this.movePointer({
        x: start.x + ratio * (end.x - start.x),
        y: start.y + ratio * (end.y - start.y),
      });
    }
  }

  async releasePointer(): Promise<void> {
    await (this.hasTouch
      ? this.sendTouches('touchEnd', [])
      : this.page.mouse.up());
  }

  async dragPointer(start: Point, end: Point): Promise<void> {
    await this.startDrag(start, end);
    await this.releasePointer();
  }

  async dragChargeIn(
    signName: 'positive' | 'negative',
    end: Point,
  ): Promise<void> {
    const start = await this.getCenter(
      this.getButton(`Add ${signName} charge`),
    );
    await this.dragPointer(start, end);
  }

  async loadPreset(name: string): Promise<void> {
    await this.runCommand('Presets');
    await this.tapRow(name);
  }

  async startDemonstration(name: string): Promise<void> {
    await this.tapButton('Emitter');
    await this.tapControl('tab', 'Demonstrations');
    await this.tapRow(name);
  }

  async goBack(): Promise<void> {
    await this.tapElement(
      this.page.getByLabel(/(Go|,) back$/).filter({ visible: true }),
    );
  }

  async submitName(name: string, buttonName = 'Save'): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.tapButton(buttonName);
  }

  /** Chooses a file with `content` through the Import button on Scenes. */
  async pickFile(
    content: string | Buffer,
    name = 'scene.efield.json',
  ): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapButton('Import');
    const file = {
      name,
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    };
    await (await chooser).setFiles(file);
  }

  /** Imports `scene`, as typed in a file, and opens it in the workspace. */
  async openScene<FileScene extends { name: string }>(
    scene: FileScene,
  ): Promise<void> {
    await this.runCommand('Scenes');
    await this.pickFile(
      JSON.stringify({ format: 'efield-scene', version: 1, scene }),
    );
    await this.page.getByText('Import this scene?').waitFor();
    await this.tapButton('Import');
    await this.tapRow(`Open ${scene.name}`);
    await this.page.getByRole('heading', { name: scene.name }).waitFor();
  }

  async receiveSharedFile(share: () => Promise<void>): Promise<SharedFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      share(),
    ]);
    return {
      fileName: download.suggestedFilename(),
      content: await readFile(await download.path()),
    };
  }

  async getParticleCount(): Promise<number> {
    return parseInt(
      await this.page.getByLabel('Live particles').inputValue(),
      10,
    );
  }
}
