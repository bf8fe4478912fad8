import type { KeyValueStorage } from '../platform/services';
import { DEFAULT_DISPLAY } from '../scene/defaults';
import { parseJson } from '../scene/parseJson';
import { createEnumSchema, displaySchema } from '../scene/sceneSchema';
import type { DisplaySettings } from '../scene/types';
import { createTaskQueue } from './taskQueue';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  /** The display settings of a fresh start. */
  display: DisplaySettings;
  theme: ThemePreference;
}

export const DEFAULT_SETTINGS: Settings = {
  display: DEFAULT_DISPLAY,
  theme: 'system',
};

const SETTINGS_KEY = 'settings';

const settingsSchema = displaySchema
  .extend({
    theme: createEnumSchema(['system', 'light', 'dark']).default('system'),
  })
  .transform(({ theme, ...display }): Settings => ({ display, theme }));

export class SettingsRepository {
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly storage: KeyValueStorage) {}

  async readSettings(): Promise<Settings> {
    const text = await this.storage.getItem(SETTINGS_KEY).catch(() => null);
    const parsed = parseJson(text ?? '{}', settingsSchema);
    return parsed.isValid ? parsed.value : DEFAULT_SETTINGS;
  }

  writeSettings({ display, theme }: Settings): Promise<void> {
    return this.enqueueTask(() =>
      this.storage.setItem(SETTINGS_KEY, JSON.stringify({ ...display, theme })),
    );
  }
}
