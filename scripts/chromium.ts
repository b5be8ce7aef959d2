import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((found) => found !== null);

if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');

export const launchOptions: LaunchOptions = { executablePath };
