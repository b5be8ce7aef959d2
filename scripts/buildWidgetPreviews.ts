// Renders the Android widget layouts to the images that the launcher's widget picker shows.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import { WIDGET_KINDS } from '@/models/widget';
import androidWidgetOptions from '../plugins/androidWidgetOptions';
import { launchOptions } from './chromium';

function createFontFaceRule(fontPath: string): string {
  const fileName = path.parse(fontPath).name;
  const fontFamily = fileName === 'icons' ? 'othernoon-icons' : fileName;
  const source = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `@font-face { font-family: ${fontFamily}; src: url(${source}); }`;
}

function bundlePage(): string {
  const { outputFiles } = buildSync({
    entryPoints: ['dev/preview/android/pickerPreviews.tsx'],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    define: { global: 'globalThis' },
    // Only required on Android.
    external: ['*/NativeAndroidWidget'],
  });
  return outputFiles.map((file) => file.text).join('');
}

async function buildWidgetPreviews(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ deviceScaleFactor: 2, timezoneId: 'UTC' });
    await page.setContent('<div id="root"></div>');
    await page.addStyleTag({
      content: androidWidgetOptions.fonts.map(createFontFaceRule).join(''),
    });
    await page.addScriptTag({ content: bundlePage() });
    for (const kind of WIDGET_KINDS) {
      const outputPath = `assets/widgetPreviews/${kind}.png`;
      await page.locator(`#${kind}`).screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void buildWidgetPreviews();
