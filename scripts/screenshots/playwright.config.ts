import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  use: { ...testConfig.use, deviceScaleFactor: 1.5, permissions: ['notifications'] },
});
