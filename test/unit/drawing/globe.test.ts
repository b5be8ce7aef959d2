import fc from 'fast-check';
import { sinDeg } from '@/astronomy/math';
import { drawGlobe, drawNightSide } from '@/drawing/globe';
import { svgMarkup } from '@/drawing/svg';
import { anyLongitudeDeg } from '../../arbitraries';
import { anyGlobeView, createView, getSaturnPoint, GLOBE_RADIUS, rasterize } from './raster';

describe('for any view and any position of the Sun, the markup', () => {
  const anySunlight = fc.record({
    subsolarLongitudeEastDeg: anyLongitudeDeg,
    subsolarLatitudeDeg: fc.integer({ min: -90, max: 90 }),
  });

  function assertMarkup(assertion: (markup: string) => void) {
    fc.assert(
      fc.property(anyGlobeView, anySunlight, (view, sunlight) => {
        assertion(svgMarkup(drawGlobe(view)) + svgMarkup(drawNightSide(view, sunlight)));
      }),
      { numRuns: 80 },
    );
  }

  test('uses only elements that phones and widgets support', () => {
    const unsupportedTag =
      /<(?!\/|(svg|defs|g|path|circle|ellipse|rect|clipPath|linearGradient|radialGradient|stop)\b)/;
    assertMarkup((markup) => expect(markup).not.toMatch(unsupportedTag));
  });

  test('contains only finite numbers', () => {
    assertMarkup((markup) => expect(markup).not.toMatch(/NaN|Infinity|undefined/));
  });

  test('keeps gradient offsets between 0 and 1', () => {
    assertMarkup((markup) => {
      const offsets = [...markup.matchAll(/offset="(.*?)"/g)].map((match) => Number(match[1]));
      expect(offsets.filter((offset) => offset < 0 || offset > 1)).toEqual([]);
    });
  });
});

// Coordinates are the IAU's, as [longitude east, latitude].
describe('surface features', () => {
  const VIEW_LATITUDES_DEG = { mercury: 8, venus: 18, earth: 18, mars: 11 };

  function sampleSurface(
    planet: keyof typeof VIEW_LATITUDES_DEG,
    [longitudeDeg, latitudeDeg]: readonly number[],
    choice = {},
  ) {
    const view = createView(planet, longitudeDeg, { venusFace: 'radar', ...choice });
    const getPixel = rasterize(drawGlobe(view));
    return getPixel(0, -GLOBE_RADIUS * sinDeg(latitudeDeg - VIEW_LATITUDES_DEG[planet]));
  }

  test.each([
    ['Arabia Terra', 'Syrtis Major', 'mars', [5.7, 21.2], [70, 9.9]],
    ['Arabia Terra', 'Mare Acidalium', 'mars', [5.7, 21.2], [-30, 44.7]],
    ['Arabia Terra', 'Sinus Meridiani', 'mars', [5.7, 21.2], [0, -4.9]],
    ['Hellas', 'Mare Cimmerium', 'mars', [70.5, -42.4], [140, -19.8]],
    ['Olympus Mons', 'Mare Sirenum', 'mars', [-133.8, 18.6], [-155, -29.7]],
    ['Isidis', 'Valles Marineris', 'mars', [88.4, 13.9], [-58.6, -14]],
    ['the north polar cap', 'Arabia Terra', 'mars', [0, 83], [5.7, 21.2]],
    ['Ovda Regio', 'Guinevere Planitia', 'venus', [85.6, -2.8], [-35, 21.9]],
    ['Maxwell Montes', 'Sedna Planitia', 'venus', [3.3, 65.2], [-19.3, 42.7]],
    ['Beta Regio', 'Atalanta Planitia', 'venus', [-77.2, 25.3], [165.8, 45.6]],
    ['Debussy', 'Homer', 'mercury', [12.5, -34], [-36.6, -1.3]],
  ] as const)('%s is brighter than %s', (_brightName, _darkName, planet, bright, dark) => {
    expect(sampleSurface(planet, bright).brightness).toBeGreaterThan(
      1.25 * sampleSurface(planet, dark).brightness,
    );
  });

  test('Caloris is tan on a grey Mercury', () => {
    const caloris = sampleSurface('mercury', [162, 31.6]);
    const homer = sampleSurface('mercury', [-36.6, -1.3]);
    expect(caloris.red - caloris.blue).toBeGreaterThan(1.5 * (homer.red - homer.blue));
  });

  test.each([
    ['Madrid', 'land', [-3.7, 40.4]],
    ['Manaus', 'land', [-60, -3.1]],
    ['Alice Springs', 'land', [133.9, -23.7]],
    ['the Gulf of Guinea', 'water', [0, 0]],
    ['the Caspian Sea', 'water', [51, 38.5]],
    ['the central Pacific', 'water', [180, 10]],
  ] as const)('%s is %s', (_name, expected, coordinates) => {
    const { green, blue } = sampleSurface('earth', coordinates);
    expect(blue > green ? 'water' : 'land').toBe(expected);
  });

  test('Cairo outshines the Sahara at night', () => {
    const choice = { earthFace: 'faceC' };
    expect(sampleSurface('earth', [31.2, 30], choice).red).toBeGreaterThan(
      4 * sampleSurface('earth', [20, 23], choice).red,
    );
  });
});

describe('Jupiter', () => {
  const POLAR_RADIUS = GLOBE_RADIUS * (66_854 / 71_492);
  const getPixel = rasterize(drawGlobe(createView('jupiter')));

  test.each([12, -9])(
    'the belt at latitude %d° is darker than the equatorial zone',
    (latitudeDeg) => {
      expect(getPixel(0, -POLAR_RADIUS * sinDeg(latitudeDeg)).brightness).toBeLessThan(
        0.8 * getPixel(0, 0).brightness,
      );
    },
  );

  test('the Great Red Spot shows at 22° S in the default view', () => {
    const row = Array.from({ length: 140 }, (_, index) =>
      getPixel(index - 70, POLAR_RADIUS * sinDeg(22)),
    );
    expect(row.filter(({ red, blue }) => red > 2.5 * blue).length).toBeGreaterThan(8);
  });

  test('is flattened to its polar radius', () => {
    expect(getPixel(0, POLAR_RADIUS - 1).alpha).toBe(255);
    expect(getPixel(0, POLAR_RADIUS + 1).alpha).toBeLessThan(64);
  });
});

describe('Saturn', () => {
  const getPixel = rasterize(drawGlobe(createView('saturn')));
  const getRingMatchedPixel = rasterize(
    drawGlobe(createView('saturn', 0, { saturnStyle: 'rings' })),
  );

  test.each([
    ['B', 1.8],
    ['A', 2.1],
  ])('the %s ring is brighter than the Cassini Division', (_name, radii) => {
    expect(getPixel(...getSaturnPoint(radii, 0)).brightness).toBeGreaterThan(
      4 * getPixel(...getSaturnPoint(1.99, 0)).brightness,
    );
  });

  test('the near side of the B ring hides the globe', () => {
    const point = getSaturnPoint(0, 0.62);
    expect(Math.abs(getPixel(...point).blue - getRingMatchedPixel(...point).blue)).toBeLessThan(3);
  });

  test('the globe hides the far side of the B ring', () => {
    const point = getSaturnPoint(0, -0.62);
    expect(Math.abs(getPixel(...point).blue - getRingMatchedPixel(...point).blue)).toBeGreaterThan(
      3,
    );
  });
});

describe.each(['small', 'large'] as const)('at %s detail', (detail) => {
  test.each([
    ['venus', [{ venusFace: 'clouds' }, { venusFace: 'radar' }]],
    ['earth', [{ earthFace: 'faceA' }, { earthFace: 'faceB' }, { earthFace: 'faceC' }]],
    ['saturn', [{ saturnStyle: 'planet' }, { saturnStyle: 'rings' }]],
  ] as const)('the faces of %s differ', (planet, choices) => {
    const markups = choices.map((choice) =>
      svgMarkup(drawGlobe({ ...createView(planet, 0, choice), detail })),
    );
    expect(new Set(markups).size).toBe(choices.length);
  });
});
