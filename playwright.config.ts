import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium';

const port = Number(process.env.TEST_PORT ?? 8790);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    launchOptions,
  },
  webServer: {
    command: `npx sirv dist/web --single --quiet --host 127.0.0.1 --port ${port}`,
    cwd: __dirname,
    port,
  },
});
