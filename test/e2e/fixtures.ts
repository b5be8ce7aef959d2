import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** Every test fails on a console error, or on a request for anything but the app's own files. */
export const test = base.extend<{ faults: string[] }>({
  faults: [
    async ({ context, baseURL }, provide) => {
      const faults: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error')
          faults.push(`console: ${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (error) => faults.push(`uncaught: ${error.error().stack}`));
      context.on('request', (request) => {
        const { origin, pathname, protocol } = new URL(request.url());
        const isOwnFile =
          origin === baseURL &&
          request.method() === 'GET' &&
          (request.isNavigationRequest() || /^\/(_expo\/|assets\/|favicon)/.test(pathname));
        if (!isOwnFile && !['data:', 'blob:'].includes(protocol))
          faults.push(`request: ${request.url()}`);
      });
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens a route with the device clock starting at `utc` and running on from there. */
export async function openAt(page: Page, route: string, utc: string) {
  await page.clock.install({ time: new Date(utc) });
  await page.goto(route);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Opens a route and stops the device clock at `utc`. Move it with `page.clock.runFor`. */
export async function openPausedAt(page: Page, route: string, utc: string) {
  await openAt(page, route, new Date(Date.parse(utc) - 120_000).toISOString());
  await page.clock.pauseAt(new Date(utc));
}

/** Other tabs and covered screens stay mounted, so look only at what shows. */
export function shown(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function clickButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function selectRadio(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function setAppVisible(page: Page, isVisible: boolean) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isVisible ? 'visible' : 'hidden',
  );
}

/** Waits for `route` before reloading, because the URL updates after the screen has changed. */
export async function reloadRoute(page: Page, route: string) {
  await expect(page).toHaveURL(route);
  await page.reload();
}
