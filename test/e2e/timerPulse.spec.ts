import { expect, openPausedAt, openTab, setAppVisible, shown, test } from './fixtures';
import { startSession } from './timerSteps';

/** At its closest approach of 2020, Mars was 62.07 million km (207 light seconds) away. */
const MARS_APPROACH_UTC = '2020-10-06T14:18:00Z';

async function getMarkerFraction(page) {
  const track = await shown(page, 'pulse-track').boundingBox();
  const marker = await shown(page, 'pulse-marker').boundingBox();
  return (marker.x + marker.width / 2 - track.x) / track.width;
}

/** Advances the clock, then runs the animation frames that apply the result. */
async function advanceClock(page, durationSec) {
  await page.clock.fastForward(durationSec * 1000 - 100);
  await page.clock.runFor(100);
}

/** The number of one-second intervals, of `durationSec`, in which the element's HTML changed. */
async function countChanges(page, testId, durationSec) {
  const snapshots = new Set();
  for (let second = 0; second <= durationSec; second++) {
    await page.clock.runFor(second === 0 ? 3000 : 1000);
    snapshots.add(await page.getByTestId(testId).innerHTML());
  }
  return snapshots.size - 1;
}

test.beforeEach(({ page }) => openPausedAt(page, '/timer', MARS_APPROACH_UTC));

test('the pulse travels towards the planet', async ({ page }) => {
  await startSession(page, 'Mars', '25');
  await advanceClock(page, 53);
  await expect(page.getByText('Your light is 25% of the way to Mars')).toBeVisible();
  expect(await getMarkerFraction(page)).toBeCloseTo(53 / 207, 2);
});

test('the pulse reflects at the planet', async ({ page }) => {
  await startSession(page, 'Mars', '25');
  await advanceClock(page, 207 + 53);
  await expect(page.getByText('77.9 million km travelled · 1 crossing')).toBeVisible();
  expect(await getMarkerFraction(page)).toBeCloseTo(1 - 53 / 207, 2);
});

test('an Earth session says "You are here" and has no pulse', async ({ page }) => {
  await startSession(page, 'Earth', '25');
  await expect(page.getByText('You are here')).toBeVisible();
  await expect(shown(page, 'pulse-track')).toHaveCount(0);
});

// Light needs over 4 h for the 270-point track, so it moves half a point in 27 s.
test('the pulse to Neptune redraws once in 30 s', async ({ page }) => {
  await startSession(page, 'Neptune', '25');
  expect(await countChanges(page, 'pulse-track', 30)).toBe(1);
});

test('the countdown does not tick behind another tab', async ({ page }) => {
  await startSession(page, 'Neptune', '25');
  await openTab(page, 'Settings');
  expect(await countChanges(page, 'session-earth-remaining', 5)).toBe(0);
});

test('the countdown does not tick in the background', async ({ page }) => {
  await startSession(page, 'Neptune', '25');
  await setAppVisible(page, false);
  expect(await countChanges(page, 'session-earth-remaining', 5)).toBe(0);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the pulse is a static marker without a trail', async ({ page }) => {
    await startSession(page, 'Mars', '25');
    await advanceClock(page, 104);
    expect(await countChanges(page, 'pulse-track', 5)).toBe(0);
    expect(await getMarkerFraction(page)).toBeCloseTo(0.5, 2);
    await expect(shown(page, 'pulse-trail')).toHaveCount(0);
  });
});
