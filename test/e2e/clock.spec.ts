import { expect, openAt, openPausedAt, openTab, setAppVisible, shown, test } from './fixtures';

const REFERENCE = '2000-01-06T00:00:00Z';

async function typeLongitude(page, text) {
  await shown(page, 'longitude-input').fill(text);
  await page.keyboard.press('Enter');
}

test('check 1: Mars reference time', async ({ page }) => {
  await openPausedAt(page, '/', REFERENCE);
  await shown(page, 'planet-mars').click();
  await expect(shown(page, 'mean-time')).toHaveText('23:59:39');
  await expect(shown(page, 'day-count')).toHaveText('44795.9998');
  await expect(shown(page, 'true-time')).toHaveText('23:38:54');
  await expect(shown(page, 'equation-of-time')).toHaveText('−0:21');
  await expect(shown(page, 'solar-longitude')).toHaveText('277.2°');
  await expect(page.getByText('Northern winter')).toBeVisible();
  await expect(page.getByText('Mars Year 24')).toBeVisible();
});

test('check 3: Mercury Earth-second maximum', async ({ page }) => {
  await openAt(page, '/clock', REFERENCE);
  await shown(page, 'planet-mercury').click();
  await page.getByRole('radio', { name: 'Earth seconds' }).click();
  await expect(shown(page, 'day-length')).toHaveText('4222:28');
});

test('tapping the time switches the hour mode', async ({ page }) => {
  await openPausedAt(page, '/clock', REFERENCE);
  await shown(page, 'mean-time').click();
  await expect(shown(page, 'mean-time')).toHaveText('24:39:13');
  await expect(page.getByRole('radio', { name: 'Earth seconds' })).toBeChecked();
});

test('a swipe across the globe goes to the next world, and a giant is labelled', async ({
  page,
}) => {
  await openAt(page, '/clock', REFERENCE);
  await expect(shown(page, 'clock-globe')).toBeVisible();
  await page.mouse.move(300, 260);
  await page.mouse.down();
  await page.mouse.move(100, 262, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Jupiter' })).toBeVisible();
  await expect(page.getByText('System III')).toBeVisible();
  await expect(page.getByText('1 s lasts 0.414 s')).toBeVisible();
});

/** Records the clock and the day count after every change to the page. */
async function framesDuring(page, durationMs) {
  const frames = await page.evaluateHandle(() => {
    const seen = [];
    const read = (id) => document.querySelector(`[data-testid="${id}"]`).textContent;
    new MutationObserver(() =>
      seen.push({ time: read('mean-time'), day: read('day-count') }),
    ).observe(document.body, { subtree: true, characterData: true, childList: true });
    return seen;
  });
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 200) await page.clock.runFor(200);
  return frames.jsonValue();
}

test('the clock and the whole sol change in the same frame', async ({ page }) => {
  await openPausedAt(page, '/clock', '2000-01-06T00:00:15Z');
  const frames = await framesDuring(page, 10_000);
  const pairs = new Set(frames.map(({ time, day }) => `${time.slice(0, 5)} ${day.slice(0, 5)}`));
  expect([...pairs]).toEqual(['23:59 44795', '00:00 44796']);
});

test('Jupiter’s clock shows every one of its short seconds', async ({ page }) => {
  await openPausedAt(page, '/clock', REFERENCE);
  await shown(page, 'planet-jupiter').click();
  const seconds = [
    ...new Set((await framesDuring(page, 4200)).map(({ time }) => Number(time.slice(-2)))),
  ];
  expect(seconds.length).toBeGreaterThanOrEqual(10);
  expect(seconds).toEqual(seconds.map((_, index) => (seconds[0] + index) % 60));
});

test('a tick does not modify the planet drawings', async ({ page }) => {
  await openPausedAt(page, '/clock', REFERENCE);
  await expect(shown(page, 'clock-globe')).toBeVisible();
  const mutations = await page.evaluateHandle(() => {
    const records: MutationRecord[] = [];
    const observer = new MutationObserver((batch) => records.push(...batch));
    const selector = '[data-testid^=planet-] svg, [data-testid=clock-globe] svg:first-of-type';
    for (const svg of document.querySelectorAll(selector)) {
      observer.observe(svg, { subtree: true, childList: true, attributes: true });
    }
    return records;
  });
  await page.clock.runFor(5000);
  await expect(shown(page, 'mean-time')).toHaveText('23:59:44');
  expect(await mutations.evaluate((records) => records.length)).toBe(0);
});

test('on Venus something moves between its slow seconds', async ({ page }) => {
  await openPausedAt(page, '/clock', REFERENCE);
  await shown(page, 'planet-venus').click();
  const before = await page.getByText(/^Next second in/).textContent();
  await page.clock.runFor(2000);
  await expect(page.getByText(/^Next second in/)).not.toHaveText(before);
});

test('after six hours in the background the first frame is current', async ({ page }) => {
  await openPausedAt(page, '/clock', REFERENCE);
  await shown(page, 'planet-earth').click();
  await setAppVisible(page, false);
  await page.clock.fastForward('06:00:00');
  expect(await shown(page, 'mean-time').textContent()).toBe('00:00:00');
  await setAppVisible(page, true);
  // The device clock is stopped, so no timer can have caught up.
  expect(await shown(page, 'mean-time').textContent()).toBe('06:00:00');
  expect(await shown(page, 'day-count').textContent()).toBe('51549.2500');
});

test('a hidden Clock does not tick, and is current on return', async ({ page }) => {
  await openPausedAt(page, '/clock', REFERENCE);
  await shown(page, 'planet-earth').click();
  await openTab(page, 'Settings');
  await page.clock.runFor(5000);
  await expect(page.getByTestId('mean-time')).toHaveText('00:00:00');
  await openTab(page, 'Clock');
  await expect(shown(page, 'mean-time')).toHaveText('00:00:05');
});

test('a typed longitude moves the clock, and is remembered for its own world', async ({ page }) => {
  await openPausedAt(page, '/clock', REFERENCE);
  await typeLongitude(page, '90,0 e');
  await expect(shown(page, 'mean-time')).toHaveText('05:59:39');
  await shown(page, 'planet-earth').click();
  await expect(shown(page, 'longitude-input')).toHaveValue('0°');
  await shown(page, 'planet-mars').click();
  await expect(shown(page, 'longitude-input')).toHaveValue('90° E');
});

test('a longitude past 180 is refused, and its equivalent is offered', async ({ page }) => {
  await openPausedAt(page, '/clock', '2000-01-06T01:00:00Z');
  await typeLongitude(page, '234.25');
  await expect(page.getByRole('alert')).toContainText('between −180 and 180');
  await expect(shown(page, 'longitude-input')).toHaveValue('234.25');
  await page.getByRole('button', { name: 'Use 125.75° W' }).click();
  await expect(shown(page, 'mean-time')).toHaveText('16:35:02');
});

test('the stepper steps on a tap, repeats while held and stops on release', async ({ page }) => {
  await openPausedAt(page, '/clock', REFERENCE);
  await page.getByRole('button', { name: 'One degree west' }).click();
  await expect(shown(page, 'longitude-input')).toHaveValue('1° W');
  await page.mouse.down();
  for (let step = 0; step < 15; step++) await page.clock.runFor(100);
  await page.mouse.up();
  await page.clock.runFor(50);
  await expect(shown(page, 'longitude-input')).toHaveValue(/^\d\d° W$/);
  const released = await shown(page, 'longitude-input').inputValue();
  await page.clock.runFor(1000);
  await expect(shown(page, 'longitude-input')).toHaveValue(released);
});

test('a named place sets the longitude', async ({ page }) => {
  await openAt(page, '/clock', REFERENCE);
  await page.getByRole('button', { name: 'Choose a place' }).click();
  await page.getByRole('radio', { name: /Olympus Mons/ }).click();
  await expect(shown(page, 'longitude-input')).toHaveValue('133.8° W');
});

test('tapping a reading explains it', async ({ page }) => {
  await openAt(page, '/clock', REFERENCE);
  await shown(page, 'equation-of-time').click();
  await expect(page.getByRole('dialog', { name: 'Equation of time' })).toContainText(
    'true time minus mean time',
  );
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('accuracy is reduced from the first second of 2052', async ({ page }) => {
  await openPausedAt(page, '/clock', '2051-12-31T23:59:58Z');
  await expect(page.getByText('Accuracy reduced')).toBeHidden();
  await page.clock.runFor(3000);
  await expect(page.getByText('Accuracy reduced')).toBeVisible();
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('the next noon at Greenwich is given in the user’s own time', async ({ page }) => {
    await openAt(page, '/clock', '2026-11-03T00:00:00Z');
    await shown(page, 'planet-earth').click();
    await expect(shown(page, 'next-noon')).toHaveText('20:43');
  });
});
