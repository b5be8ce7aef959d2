import fc from 'fast-check';
import { PLANET_IDS, solarReading, utcMsAtLocalDayCount } from '@/astronomy';
import { formatClock } from '@/format/clock';
import { findModifier } from '../../dev/preview/ios/viewNode';
import { files } from '../standIns/expoFileSystem';
import { evaluateStoredLayout, iosState } from '../standIns/expoWidgets';
import { createIphone, flushPromises } from './iphone';
import { listButtonLabels, listNodes, listProps, listTexts } from './viewQueries';

const HOME_FAMILIES = ['systemSmall', 'systemMedium'];
const LOCK_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
const THREE_WEEKS_MS = 21 * 86_400_000;
/** Mars24's first worked example: 23:59:39 at the prime meridian. */
const MARS24_UTC = '2000-01-06T00:00:00Z';

describe.each([...HOME_FAMILIES, ...LOCK_FAMILIES])('dial, %s', (family) => {
  test('shows the Mars24 reference time', async () => {
    const iphone = await createIphone(MARS24_UTC);
    await iphone.saveWidgets();
    expect(listTexts(iphone.renderWidget('Dial 1', family)).join()).toContain('23:59');
  });

  test('is correct three weeks after the app last ran', async () => {
    const iphone = await createIphone(MARS24_UTC);
    await iphone.saveWidgets();
    iphone.device.advance(THREE_WEEKS_MS);
    // MSD 44795.99976 + 21 / 1.0274912517 = 44816.43789, and 0.43789 × 24 h = 10:30:33.
    expect(listTexts(iphone.renderWidget('Dial 1', family)).join()).toContain('10:30');
  });

  test('names an empty slot', async () => {
    const iphone = await createIphone();
    await iphone.saveWidgets();
    expect(listTexts(iphone.renderWidget('Dial 8', family))).toContain('Set up Dial 8');
  });
});

test('a dial agrees with the Clock for any planet, hour mode, longitude and instant', async () => {
  const inputs = fc.record({
    planet: fc.constantFrom(...PLANET_IDS),
    hourMode: fc.constantFrom('stretched', 'earthSecond'),
    longitudeEastDeg: fc.integer({ min: -180, max: 180 }),
    elapsedMs: fc.integer({ min: 0, max: THREE_WEEKS_MS }),
  });
  const property = fc.asyncProperty(
    inputs,
    async ({ planet, hourMode, longitudeEastDeg, elapsedMs }) => {
      const iphone = await createIphone();
      const settings = { longitudesDeg: { [planet]: longitudeEastDeg } };
      await iphone.saveWidgets({ widget: { planet, hourMode }, settings });
      iphone.device.advance(elapsedMs);

      const { meanHours } = solarReading(planet, iphone.device.clock(), longitudeEastDeg);
      const clockTime = formatClock(meanHours, { planet, hourMode, clock24: true });
      expect(listTexts(iphone.renderWidget('Dial 1'))).toContain(clockTime.replace(/:\d\d$/, ''));
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

test('a Mercury dial in Earth seconds reaches 4222:27', async () => {
  const iphone = await createIphone(
    new Date(utcMsAtLocalDayCount('mercury', 55, 0) - 60_000).toISOString(),
  );
  await iphone.saveWidgets({ widget: { planet: 'mercury', hourMode: 'earthSecond' } });
  expect(listTexts(iphone.renderWidget('Dial 1', 'systemSmall'))).toContain('4222:27');
});

test('a dial follows the 12-hour setting', async () => {
  const iphone = await createIphone(MARS24_UTC);
  await iphone.saveWidgets({ settings: { clock24: false } });
  expect(listTexts(iphone.renderWidget('Dial 1')).join(' ')).toContain('11:59 PM');
});

describe.each(HOME_FAMILIES)('%s', (family) => {
  let iphone;
  beforeEach(async () => {
    iphone = await createIphone();
    await iphone.saveWidgets();
  });

  test.each(['Dial 1', 'Orbit 1', 'Timer 1'])(
    '%s renders a placeholder from empty props',
    (name) => {
      expect(listTexts(iphone.renderWidget(name, family, {}))).toContain(`Set up ${name}`);
    },
  );

  test.each([
    ['Dial 1', 'othernoon://clock?planet=mars'],
    ['Orbit 1', 'othernoon://orbit?planet=mars'],
    ['Timer 1', 'othernoon://timer'],
    ['Timer 2', 'othernoon://settings/widgets'],
  ])('%s opens %s', (name, expectedUrl) => {
    expect(findModifier(iphone.renderWidget(name, family), 'widgetURL').url).toBe(expectedUrl);
  });

  test('an orbit shows the 0.3727 AU of the 2003 close approach of Mars', () => {
    iphone.device.advance(Date.parse('2003-08-27T09:51:00Z') - iphone.device.clock());
    expect(listTexts(iphone.renderWidget('Orbit 1', family))).toContain('0.373 AU');
  });

  test('the orbit of Mercury is off-centre by its eccentricity', async () => {
    await iphone.saveWidgets({ widget: { planet: 'mercury' } });
    const ellipse = listNodes(iphone.renderWidget('Orbit 1', family)).find(
      ({ type }) => type === 'EllipseView',
    );
    const { x, y } = findModifier(ellipse, 'offset');
    expect(Math.hypot(x, y) / (findModifier(ellipse, 'frame').width / 2)).toBeCloseTo(0.206, 3);
  });

  test('the orbit of Earth has no distance', async () => {
    await iphone.saveWidgets({ widget: { planet: 'earth' } });
    expect(listTexts(iphone.renderWidget('Orbit 1', family))).toContain('You are here');
  });

  test('an idle timer shows both lengths and Start', () => {
    const expectedTexts = ['Deep work', '25 Mars minutes', '26 min on Earth', 'Start'];
    expect(listTexts(iphone.renderWidget('Timer 1', family))).toEqual(expectedTexts);
  });

  test('a running timer gives its interval to the countdown and the progress bar', () => {
    iphone.tapButton('Start', iphone.renderWidget('Timer 1', family));
    const interval = { lower: iphone.device.clock(), upper: iphone.device.clock() + 1_541_237 };
    expect(listProps(iphone.renderWidget('Timer 1', family), 'timerInterval')).toEqual([
      interval,
      interval,
    ]);
  });

  test('a running timer replaces Start with Pause and Cancel', () => {
    iphone.tapButton('Start');
    expect(listButtonLabels(iphone.renderWidget('Timer 1', family))).toEqual(['Pause', 'Cancel']);
  });

  test('a paused timer keeps its remaining time', () => {
    iphone.tapButton('Start');
    iphone.device.advance(600_000);
    iphone.tapButton('Pause');
    iphone.device.advance(THREE_WEEKS_MS);
    expect(listTexts(iphone.renderWidget('Timer 1', family))).toContain('15:41');
  });

  test('a finished timer names the planet', () => {
    iphone.tapButton('Start');
    iphone.device.advance(1_541_237);
    expect(listTexts(iphone.renderWidget('Timer 1', family))).toContain('Session on Mars complete');
  });

  test('a timer without a preset asks for one', async () => {
    await iphone.saveWidgets({ widget: { presetId: null } });
    expect(listTexts(iphone.renderWidget('Timer 1', family))).toContain('Choose a preset');
  });
});

test('a changed setting reloads every widget kind', async () => {
  const iphone = await createIphone();
  const { settings, widgetPublisher } = iphone.launchApp();
  await flushPromises();
  iosState.reloadedWidgetNames.clear();
  await settings.change({ clock24: false });
  await widgetPublisher.publishSnapshot();
  expect([...iosState.reloadedWidgetNames]).toEqual(['DialWidget', 'OrbitWidget', 'TimerWidget']);
});

describe('planet images', () => {
  test('a dial uses the chosen face', async () => {
    const iphone = await createIphone();
    await iphone.saveWidgets({ widget: { planet: 'venus' }, settings: { venusFace: 'radar' } });
    expect(listProps(iphone.renderWidget('Dial 1'), 'uiImage')).toEqual([
      'file:///group/ExpoWidgets/venus-radar-large.png',
    ]);
  });

  test.each(PLANET_IDS)(
    'a launch installs every image that the widgets of %s use',
    async (planet) => {
      const iphone = await createIphone();
      await iphone.saveWidgets({ widget: { planet } });
      const uris = ['Dial 1', 'Orbit 1'].flatMap((name) =>
        listProps(iphone.renderWidget(name), 'uiImage'),
      );
      expect(uris.length).toBeGreaterThanOrEqual(2);
      expect([...files.keys()]).toEqual(expect.arrayContaining(uris));
    },
  );

  test('a launch replaces the images of an earlier release', async () => {
    const iphone = await createIphone();
    files.set('file:///group/ExpoWidgets/planets.hash', 'earlier hash');
    files.set('file:///group/ExpoWidgets/mars-large.png', 'earlier image');
    iphone.launchApp();
    await flushPromises();
    expect(files.get('file:///group/ExpoWidgets/mars-large.png')).toBe('file:///bundle/asset');
  });
});

describe.each(HOME_FAMILIES)('orbit scale, %s', (family) => {
  test.each([
    ['mars', false],
    ['jupiter', true],
  ])('%s is labelled as compressed: %s', async (planet, isLabelExpected) => {
    const iphone = await createIphone();
    await iphone.saveWidgets({ widget: { planet } });
    const texts = listTexts(iphone.renderWidget('Orbit 1', family));
    expect(texts.includes('Compressed scale')).toBe(isLabelExpected);
  });
});

test.each([
  ['fullColor', 'opaque gold', /^#FFC857$/],
  ['accented', 'under 50% opaque', /^#\w{6}[0-7]\w$/],
])('in %s mode the fill of Start is %s', async (widgetRenderingMode, _name, expectedFill) => {
  const iphone = await createIphone();
  await iphone.saveWidgets();
  const widget = evaluateStoredLayout('TimerWidget', {
    timestamp: iphone.device.clock(),
    widgetFamily: 'systemSmall',
    widgetRenderingMode,
    configuration: { slot: 'timer_1' },
  });
  const [, capsule] = listNodes(listNodes(widget).find(({ type }) => type === 'Button'));
  expect(findModifier(capsule, 'background').style.color).toMatch(expectedFill);
});
