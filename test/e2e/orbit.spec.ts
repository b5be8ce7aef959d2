import { expect, openAt, openPausedAt, openTab, setAppVisible, shown, test } from './fixtures';

const SPEED_OF_LIGHT_KM_PER_SEC = 299_792.458;
// Mercury is 0.944220905 AU from Earth at this instant (test/fixtures/readings.json).
const REFERENCE_UTC = '2013-02-16T18:47:05Z';
// The conjunction of Mars is at 04:01:00 (test/fixtures/events.json).
const BEFORE_CONJUNCTION_UTC = '2021-10-08T03:50:00Z';

async function getCentre(page, testId) {
  const { x, y, width, height } = await shown(page, testId).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The drawn orbit's semi-major axis, and its centre's distance from the Sun, in pixels. */
function measureOrbit(page, body) {
  return shown(page, `orbit-path-${body}`).evaluate((path) => {
    const sunDistances = Array.from({ length: 180 }, (_, index) => {
      const { x, y } = path.getPointAtLength((path.getTotalLength() * index) / 180);
      return Math.hypot(x, y);
    });
    const [perihelion, aphelion] = [Math.min(...sunDistances), Math.max(...sunDistances)];
    return { radius: (aphelion + perihelion) / 2, offset: (aphelion - perihelion) / 2 };
  });
}

/** The planet's orbit radius divided by Earth's: the semi-major axis in AU at true scale. */
async function measureOrbitRatio(page) {
  return (await measureOrbit(page, 'planet')).radius / (await measureOrbit(page, 'earth')).radius;
}

async function expectOrbitRatio(page, expected, digits = 2) {
  await expect.poll(() => measureOrbitRatio(page)).toBeCloseTo(expected, digits);
}

/** Presses on Venus, and returns a function that drags a fraction of the way to Mercury. */
async function startDragFromVenus(page) {
  await openAt(page, '/orbit', REFERENCE_UTC);
  await shown(page, 'planet-mercury').click();
  await expectOrbitRatio(page, 0.387);
  const end = await getCentre(page, 'planet-mercury');
  await shown(page, 'planet-venus').click();
  await expectOrbitRatio(page, 0.723);
  const start = await getCentre(page, 'planet-venus');
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 20, start.y, { steps: 4 });
  return (fraction) =>
    page.mouse.move(start.x + fraction * (end.x - start.x), start.y, { steps: 4 });
}

test('check 8: Orbit diagram and light time', async ({ page }) => {
  await openAt(page, '/orbit', '2013-02-16T18:40:00Z');
  await shown(page, 'planet-mercury').click();
  await expectOrbitRatio(page, 0.387, 3);
  const { radius, offset } = await measureOrbit(page, 'planet');
  expect(offset / radius).toBeCloseTo(0.206, 2);
  expect(offset).toBeGreaterThan(10);

  await page.clock.pauseAt(new Date(REFERENCE_UTC));
  await expect(shown(page, 'light-time')).toHaveText('7:51.2');
  await expect(shown(page, 'distance-au')).toHaveText('0.944 AU');
  const distanceKm = Number((await shown(page, 'distance-km').innerText()).replace(/\D/g, ''));
  expect(Math.abs(distanceKm / SPEED_OF_LIGHT_KM_PER_SEC - (7 * 60 + 51.2))).toBeLessThan(0.1);
});

test('check 9: Strip drag', async ({ page }) => {
  const dragTo = await startDragFromVenus(page);
  for (const fraction of [0.2, 0.4, 0.7]) {
    await dragTo(fraction);
    await expect
      .poll(async () => (0.723 - (await measureOrbitRatio(page))) / (0.723 - 0.387))
      .toBeCloseTo(fraction, 1);
  }
  await page.mouse.up();
  await expectOrbitRatio(page, 0.387);
  await expect(shown(page, 'planet-mercury')).toBeChecked();
});

test('the figures belong to the nearest planet during a drag', async ({ page }) => {
  const dragTo = await startDragFromVenus(page);
  await dragTo(0.7);
  await expect(shown(page, 'distance-au')).toHaveText('0.944 AU');
  await dragTo(0.3);
  await expect(page.getByText('Earth–Sun–Venus angle')).toBeVisible();
});

test('with reduced motion a drag switches the diagram without interpolating', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const dragTo = await startDragFromVenus(page);
  await dragTo(0.7);
  await expectOrbitRatio(page, 0.387);
  await dragTo(0.3);
  await expectOrbitRatio(page, 0.723);
});

test('arrow keys move the selection and the focus along the strip', async ({ page }) => {
  await openAt(page, '/orbit', REFERENCE_UTC);
  await shown(page, 'planet-mars').press('ArrowRight');
  await expect(shown(page, 'planet-jupiter')).toBeChecked();
  await expect(shown(page, 'planet-jupiter')).toBeFocused();
});

test('strip captions neither overlap nor leave a 320 px viewport', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openAt(page, '/orbit', REFERENCE_UTC);
  const cells = page.getByRole('radio');
  const measureMinGap = () =>
    cells.getByText(/\w/).evaluateAll((captions) => {
      const boxes = captions.map((caption) => {
        const range = document.createRange();
        range.selectNodeContents(caption);
        return range.getBoundingClientRect();
      });
      const gaps = boxes.map((box, index) => (boxes[index + 1]?.left ?? 320) - box.right);
      return Math.min(boxes[0].left, ...gaps);
    });
  await expect(cells).toHaveCount(8);
  for (const cell of await cells.all()) {
    await cell.click();
    await page.clock.runFor(100);
    expect(await measureMinGap()).toBeGreaterThan(2);
  }
});

test('a giant is compressed by default and can be shown at true scale', async ({ page }) => {
  await openAt(page, '/orbit', REFERENCE_UTC);
  await shown(page, 'planet-jupiter').click();
  await expectOrbitRatio(page, Math.cbrt(5.203));
  await page.getByRole('button', { name: 'Compressed' }).click();
  await expectOrbitRatio(page, 5.203, 1);
  await expect(page.getByRole('button', { name: 'True scale' })).toBeVisible();
});

test("the 0.5 AU scale bar is half the radius of Earth's orbit", async ({ page }) => {
  await openAt(page, '/orbit', REFERENCE_UTC);
  await expect(page.getByText('0.5 AU', { exact: true })).toBeVisible();
  const { width } = await shown(page, 'scale-bar').boundingBox();
  expect(Math.abs(width - (await measureOrbit(page, 'earth')).radius / 2)).toBeLessThan(1);
});

test('Earth shows "You are here" instead of a light time and alignments', async ({ page }) => {
  await openAt(page, '/orbit', REFERENCE_UTC);
  await shown(page, 'planet-earth').click();
  await expect(page.getByText('You are here')).toBeVisible();
  await expect(shown(page, 'light-time')).toHaveCount(0);
  await expect(shown(page, 'alignment')).toHaveCount(0);
});

test('Mars from 2019-01-01 lists its conjunction and its opposition', async ({ page }) => {
  await openAt(page, '/orbit', '2019-01-01T00:00:00Z');
  await expect(shown(page, 'alignment')).toHaveText([
    /^2Sep 2019ConjunctionIn 244 days/,
    /^13Oct 2020OppositionIn 651 days/,
  ]);
});

test('Venus from 2020-02-01 lists two conjunctions and no opposition', async ({ page }) => {
  await openAt(page, '/orbit', '2020-02-01T00:00:00Z');
  await shown(page, 'planet-venus').click();
  await expect(shown(page, 'alignment')).toHaveText([
    /^3Jun 2020Inferior conjunction/,
    /^26Mar 2021Superior conjunction/,
  ]);
});

test('a conjunction that passes with the tab open is replaced', async ({ page }) => {
  await openPausedAt(page, '/orbit', BEFORE_CONJUNCTION_UTC);
  await expect(shown(page, 'alignment')).toHaveText([/^8Oct 2021ConjunctionToday/, /^8Dec 2022/]);
  await page.clock.fastForward('15:00');
  await expect(shown(page, 'alignment')).toHaveText([/^8Dec 2022/, /^18Nov 2023Conjunction/]);
});

test('a conjunction that passes in the background is replaced on return', async ({ page }) => {
  await openPausedAt(page, '/orbit', BEFORE_CONJUNCTION_UTC);
  await setAppVisible(page, false);
  await page.clock.fastForward('15:00');
  await setAppVisible(page, true);
  await expect(shown(page, 'alignment')).toHaveText([/^8Dec 2022/, /^18Nov 2023Conjunction/]);
});

test('Mars is reported close to the Sun three days after its conjunction', async ({ page }) => {
  await openAt(page, '/orbit', '2021-10-11T00:00:00Z');
  await expect(page.getByText('Mars is close to the Sun')).toBeVisible();
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('the opposition of 2020-10-13 23:26 UTC is dated 14 October', async ({ page }) => {
    await openAt(page, '/orbit', '2020-10-01T00:00:00Z');
    await expect(shown(page, 'alignment').first()).toHaveText(
      /^14Oct 2020OppositionIn 13 days · 08:2/,
    );
  });
});

test('a planet selected on Orbit is shown on return to the Clock tab', async ({ page }) => {
  await openAt(page, '/clock', REFERENCE_UTC);
  await openTab(page, 'Orbit');
  await page.getByRole('radio', { name: 'Mercury' }).click();
  await openTab(page, 'Clock');
  await expect(shown(page, 'day-length')).toHaveText('4222:28');
});

test('a planet link selects that planet without opening the time travel panel', async ({
  page,
}) => {
  await openAt(page, '/orbit?planet=saturn', REFERENCE_UTC);
  await expect(shown(page, 'planet-saturn')).toBeChecked();
  await expect(shown(page, 'travel-status')).toHaveCount(0);
});
