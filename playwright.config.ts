import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/driver/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    colorScheme: 'dark',
    actionTimeout: 30000,
  },
  projects: [
    {
      name: 'phone',
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
    },
    { name: 'tablet', use: { viewport: { width: 1024, height: 768 } } },
  ],
  webServer: {
    command:
      'npm run -s build:browser -- --logLevel error && vite preview --config dev/vite.config.mts',
    env: { NO_COLOR: '1', FORCE_COLOR: '0' },
    // Vite picks a free port. The named group becomes the tests' base URL.
    wait: { stdout: /Local:\s+(?<playwright_test_base_url>http\S+)/ },
    timeout: 180000,
  },
});
